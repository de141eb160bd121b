import type { ScreenDefinitions } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Temperature: { orderId: string };
  }
}

export const TEMPERATURE_SCREENS: ScreenDefinitions = {};
