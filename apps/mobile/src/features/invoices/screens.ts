import type { ScreenDefinitions } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    InvoiceTitles: undefined;
  }
}

export const INVOICE_SCREENS: ScreenDefinitions = {};
