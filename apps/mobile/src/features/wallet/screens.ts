import type { Month } from '@coldchain/domain';

import type { ScreenDefinitions } from '../../navigation/routes';
import { requireMember } from '../colleagues/permission-guards';
import { StatementScreen } from './statement-screen';

declare module '../../navigation/routes' {
  interface Routes {
    /** `month` defaults to the current one. */
    Statement: { month?: Month } | undefined;
  }
}

export const WALLET_SCREENS: ScreenDefinitions = {
  Statement: { component: requireMember('billing', StatementScreen), linking: 'statement' },
};
