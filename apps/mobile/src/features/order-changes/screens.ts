import type { ScreenDefinitions } from '../../navigation/routes';
import { requireMember } from '../colleagues/permission-guards';
import { ChangeAddressScreen } from './change-address-screen';

declare module '../../navigation/routes' {
  interface Routes {
    /** `slot` is `pickup` or the `seq` of a stop. */
    ChangeAddress: { orderId: string; slot: string };
  }
}

export const ORDER_CHANGE_SCREENS: ScreenDefinitions = {
  ChangeAddress: {
    component: requireMember('dispatch', ChangeAddressScreen),
    linking: 'orders/:orderId/address/:slot',
  },
};
