import type { ScreenDefinitions } from '../../navigation/routes';
import { requireSignIn } from '../sign-in/require-sign-in';
import { PaymentHistoryScreen } from './payment-history-screen';
import { PaymentScreen } from './payment-screen';

declare module '../../navigation/routes' {
  interface Routes {
    Payment: { orderId: string };
    PaymentHistory: undefined;
  }
}

export const PAYMENT_SCREENS: ScreenDefinitions = {
  Payment: { component: requireSignIn(PaymentScreen), linking: 'orders/:orderId/pay' },
  PaymentHistory: { component: requireSignIn(PaymentHistoryScreen), linking: 'payments' },
};
