import type { ScreenDefinitions } from '../../navigation/routes';
import { requireSignIn } from '../sign-in/require-sign-in';
import { PaymentScreen } from './payment-screen';

declare module '../../navigation/routes' {
  interface Routes {
    Payment: { orderId: string };
  }
}

export const PAYMENT_SCREENS: ScreenDefinitions = {
  Payment: { component: requireSignIn(PaymentScreen), linking: 'orders/:orderId/pay' },
};
