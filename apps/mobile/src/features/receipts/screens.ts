import type { ScreenDefinitions } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Receipts: { orderId: string };
  }
}

export const RECEIPT_SCREENS: ScreenDefinitions = {};
