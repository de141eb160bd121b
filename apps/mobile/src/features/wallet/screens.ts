import type { ScreenDefinitions } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    PaymentHistory: undefined;
  }
}

export const WALLET_SCREENS: ScreenDefinitions = {};
