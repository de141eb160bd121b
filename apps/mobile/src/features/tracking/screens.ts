import type { ScreenDefinitions } from '../../navigation/routes';
import { TrackingScreen } from './tracking-screen';

declare module '../../navigation/routes' {
  interface Routes {
    Tracking: { token: string };
  }
}

export const TRACKING_SCREENS: ScreenDefinitions = {
  Tracking: { component: TrackingScreen, linking: 'track/:token' },
};
