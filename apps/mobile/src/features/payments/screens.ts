import type { ScreenDefinitions } from '../../navigation/routes';
import { requireMember } from '../colleagues/permission-guards';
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
  Payment: { component: requireMember('billing', PaymentScreen), linking: 'orders/:orderId/pay' },
  PaymentHistory: {
    component: requireMember('billing', PaymentHistoryScreen),
    linking: 'payments',
  },
  PaymentDetail: {
    component: requireMember('billing', PaymentDetailScreen),
    linking: 'payments/:paymentId',
  },
  UnpaidOrders: {
    component: requireMember('billing', UnpaidOrdersScreen),
    linking: 'unpaid-orders',
  },
};
