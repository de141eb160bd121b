import type { ComponentType } from 'react';

import type { ScreenDefinitions, ScreenProps } from '../../navigation/routes';
import type { StepName } from '../booking/step-names';
import { requirePermission } from '../colleagues/permission-guards';
import { requireSignIn } from '../sign-in/require-sign-in';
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

function requireDispatcher<Props extends object>(
  screen: ComponentType<Props>,
): ComponentType<Props> {
  return requireSignIn(requirePermission('dispatch', screen));
}

export const ORDER_IMPORT_SCREENS: ScreenDefinitions = {
  Import: { component: requireDispatcher(ImportScreen), linking: 'import' },
  ImportQuestions: {
    component: requireDispatcher(requireSheet(QuestionsScreen)),
    linking: 'import/questions',
  },
  ImportPickup: { component: requireDispatcher(DefaultPickupScreen), linking: 'import/pickup' },
  ImportPreview: {
    component: requireDispatcher(requireSheet(PreviewScreen)),
    linking: 'import/preview',
  },
  ImportRow: {
    component: requireDispatcher(requireRow<ScreenProps<'ImportRow'>>(RowScreen)),
    linking: 'import/rows/:requestId/:step',
  },
  ImportAddress: {
    component: requireDispatcher(requireRow<ScreenProps<'ImportAddress'>>(RowAddressScreen)),
    linking: 'import/rows/:requestId/route/:slot',
  },
};
