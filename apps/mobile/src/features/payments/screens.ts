import type { ScreenDefinitions } from '../../navigation/routes';
import { requirePermission } from '../colleagues/permission-guards';
import { requireSignIn } from '../sign-in/require-sign-in';
import { PaymentDetailScreen } from './payment-detail-screen';
import { PaymentHistoryScreen } from './payment-history-screen';
import { PaymentScreen } from './payment-screen';
import { UnpaidOrdersScreen } from './unpaid-orders/unpaid-orders-screen';

declare module '../../navigation/routes' {
  interface Routes {
    Payment: { orderId: string };
    PaymentHistory: undefined;
    PaymentDetail: { paymentId: string };
    /** `paymentId` preselects the orders of that payment. */
    UnpaidOrders: { paymentId?: string } | undefined;
  }
}

export const PAYMENT_SCREENS: ScreenDefinitions = {
  Payment: {
    component: requireSignIn(requirePermission('billing', PaymentScreen)),
    linking: 'orders/:orderId/pay',
  },
  PaymentHistory: {
    component: requireSignIn(requirePermission('billing', PaymentHistoryScreen)),
    linking: 'payments',
  },
  PaymentDetail: {
    component: requireSignIn(requirePermission('billing', PaymentDetailScreen)),
    linking: 'payments/:paymentId',
  },
  UnpaidOrders: {
    component: requireSignIn(requirePermission('billing', UnpaidOrdersScreen)),
    linking: 'unpaid-orders',
  },
};
