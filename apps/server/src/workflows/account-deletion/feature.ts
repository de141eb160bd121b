import { accountDeletionEndpoints } from '@coldchain/contract';

import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { defineJob } from '../../platform/jobs/jobs';
import { deleteAccount, REPEAT_ERASURE_JOB } from './delete-account';
import {
  ERASE_POSITIONS_JOB,
  erasePersonalData,
  eraseRemainingPositions,
} from './erase-personal-data';

export function createAccountDeletionFeature(serverContext: Context): Feature {
  return {
    routes: defineRoutes(accountDeletionEndpoints, {
      // The shipper role may not delete messages or change invoices, so this uses `serverContext`.
      deleteAccount: ({ userId }) => deleteAccount(serverContext, userId),
    }),
    tasks: [
      defineJob(REPEAT_ERASURE_JOB, async (transaction, userId) => {
        await erasePersonalData(transaction, userId);
        return null;
      }),
      defineJob(ERASE_POSITIONS_JOB, eraseRemainingPositions),
    ],
  };
}
