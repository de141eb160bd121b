import type { ScreenDefinitions } from '../../navigation/routes';
import { requireSignIn } from '../sign-in/require-sign-in';
import { OrderDetailScreen } from './order-detail-screen';

declare module '../../navigation/routes' {
  interface Routes {
    OrderDetail: { orderId: string };
  }
}

export const ORDER_DETAIL_SCREENS: ScreenDefinitions = {
  OrderDetail: { component: requireSignIn(OrderDetailScreen), linking: 'orders/:orderId' },
};
