import type { ScreenDefinitions } from '../../navigation/routes';
import { requirePermission } from '../colleagues/permission-guards';
import { requireConsent } from '../privacy/consent-prompt';
import { BookAgainScreen } from './book-again-screen';
import { DraftAddressScreen } from './draft-address-screen';
import { DraftMailingAddressScreen } from './draft-mailing-address-screen';
import { NewOrderScreen } from './new-order-screen';
import type { StepName } from './step-names';

declare module '../../navigation/routes' {
  interface Routes {
    /** With `from: 'summary'`, finishing the step returns to the summary. */
    NewOrder: { step: StepName; from?: 'summary' };
    BookAgain: undefined;
    /** `slot` is `pickup`, `new` or the key of a stop. */
    DraftAddress: { slot: string };
    DraftMailingAddress: undefined;
  }
}

export const BOOKING_SCREENS: ScreenDefinitions = {
  NewOrder: {
    component: requireConsent(requirePermission('dispatch', NewOrderScreen)),
    linking: 'book/:step',
  },
  BookAgain: {
    component: requireConsent(requirePermission('dispatch', BookAgainScreen)),
    linking: 'book-again',
  },
  DraftAddress: {
    component: requireConsent(requirePermission('dispatch', DraftAddressScreen)),
    linking: 'book/route/:slot',
  },
  DraftMailingAddress: {
    component: requireConsent(requirePermission('dispatch', DraftMailingAddressScreen)),
    linking: 'book/extras/mailing-address',
  },
};
