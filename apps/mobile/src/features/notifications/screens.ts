import type { ScreenDefinitions } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Inbox: undefined;
  }
}

export const NOTIFICATION_SCREENS: ScreenDefinitions = {};
