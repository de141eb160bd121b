import type { ScreenDefinitions } from '../../navigation/routes';
import { HelpScreen } from './help-screen';

declare module '../../navigation/routes' {
  interface Routes {
    Help: { orderId?: string } | undefined;
  }
}

export const HELP_SCREENS: ScreenDefinitions = {
  Help: { component: HelpScreen, linking: 'help' },
};
