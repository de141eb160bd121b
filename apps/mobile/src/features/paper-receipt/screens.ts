import type { ScreenDefinitions } from '../../navigation/routes';
import { requireMember } from '../colleagues/permission-guards';
import { MailingAddressScreen } from './mailing-address-screen';

declare module '../../navigation/routes' {
  interface Routes {
    MailingAddress: { orderId: string };
  }
}

export const PAPER_RECEIPT_SCREENS: ScreenDefinitions = {
  MailingAddress: {
    component: requireMember('dispatch', MailingAddressScreen),
    linking: 'orders/:orderId/mailing-address',
  },
};
