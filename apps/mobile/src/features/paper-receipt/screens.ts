import type { ScreenDefinitions } from '../../navigation/routes';
import { requireSignIn } from '../sign-in/require-sign-in';
import { MailingAddressScreen } from './mailing-address-screen';

declare module '../../navigation/routes' {
  interface Routes {
    MailingAddress: { orderId: string };
  }
}

export const PAPER_RECEIPT_SCREENS: ScreenDefinitions = {
  MailingAddress: {
    component: requireSignIn(MailingAddressScreen),
    linking: 'orders/:orderId/mailing-address',
  },
};
