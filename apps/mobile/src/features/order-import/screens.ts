import type { ScreenDefinitions, ScreenProps } from '../../navigation/routes';
import type { StepName } from '../booking/step-names';
import { requireMember } from '../colleagues/permission-guards';
import { ImportScreen } from './import-screen';
import { PreviewScreen } from './preview/preview-screen';
import { DefaultPickupScreen } from './questions/default-pickup-screen';
import { QuestionsScreen } from './questions/questions-screen';
import { requireRow, requireSheet } from './require-sheet';
import { RowAddressScreen } from './rows/row-address-screen';
import { RowScreen } from './rows/row-screen';

declare module '../../navigation/routes' {
  interface Routes {
    Import: undefined;
    ImportQuestions: undefined;
    ImportPickup: undefined;
    ImportPreview: undefined;
    ImportRow: { requestId: string; step: StepName };
    /** `slot` is `pickup`, `mailing`, `new` or the key of a stop. */
    ImportAddress: { requestId: string; slot: string };
  }
}

export const ORDER_IMPORT_SCREENS: ScreenDefinitions = {
  Import: { component: requireMember('dispatch', ImportScreen), linking: 'import' },
  ImportQuestions: {
    component: requireMember('dispatch', requireSheet(QuestionsScreen)),
    linking: 'import/questions',
  },
  ImportPickup: {
    component: requireMember('dispatch', DefaultPickupScreen),
    linking: 'import/pickup',
  },
  ImportPreview: {
    component: requireMember('dispatch', requireSheet(PreviewScreen)),
    linking: 'import/preview',
  },
  ImportRow: {
    component: requireMember('dispatch', requireRow<ScreenProps<'ImportRow'>>(RowScreen)),
    linking: 'import/rows/:requestId/:step',
  },
  ImportAddress: {
    component: requireMember(
      'dispatch',
      requireRow<ScreenProps<'ImportAddress'>>(RowAddressScreen),
    ),
    linking: 'import/rows/:requestId/route/:slot',
  },
};
