import type { ScreenDefinitions } from '../../navigation/routes';
import { requireSignIn } from '../sign-in/require-sign-in';
import { ReceiptsScreen } from './receipts-screen';

declare module '../../navigation/routes' {
  interface Routes {
    Receipts: { orderId: string };
  }
}

export const RECEIPT_SCREENS: ScreenDefinitions = {
  Receipts: { component: requireSignIn(ReceiptsScreen), linking: 'orders/:orderId/receipts' },
};
