import type { Month } from '@coldchain/domain';

import type { ScreenDefinitions } from '../../navigation/routes';
import { requirePermission } from '../colleagues/permission-guards';
import { requireSignIn } from '../sign-in/require-sign-in';
import { StatementScreen } from './statement-screen';

declare module '../../navigation/routes' {
  interface Routes {
    /** `month` defaults to the current one. */
    Statement: { month?: Month } | undefined;
  }
}

export const WALLET_SCREENS: ScreenDefinitions = {
  Statement: {
    component: requireSignIn(requirePermission('billing', StatementScreen)),
    linking: 'statement',
  },
};
