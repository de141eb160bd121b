import type { ScreenDefinitions } from '../../navigation/routes';
import { requirePermission } from '../colleagues/permission-guards';
import { requireSignIn } from '../sign-in/require-sign-in';
import { MailingAddressScreen } from './mailing-address-screen';

declare module '../../navigation/routes' {
  interface Routes {
    MailingAddress: { orderId: string };
  }
}

export const PAPER_RECEIPT_SCREENS: ScreenDefinitions = {
  MailingAddress: {
    component: requireSignIn(requirePermission('dispatch', MailingAddressScreen)),
    linking: 'orders/:orderId/mailing-address',
  },
};
