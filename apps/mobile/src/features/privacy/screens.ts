import type { ScreenDefinitions } from '../../navigation/routes';
import { PrivacyScreen } from './privacy-screen';

declare module '../../navigation/routes' {
  interface Routes {
    Privacy: undefined;
  }
}

export const PRIVACY_SCREENS: ScreenDefinitions = {
  Privacy: { component: PrivacyScreen, linking: 'privacy' },
};
