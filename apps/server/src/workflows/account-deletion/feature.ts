import { accountDeletionEndpoints } from '@coldchain/contract';

import { erasePositionsTask } from '../../modules/monitoring';
import { createOwnerContext, type Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { defineJob } from '../../platform/jobs/jobs';
import { deleteUser, REPEAT_ERASURE_JOB } from './delete-account';
import { erasePersonalData } from './erase-personal-data';

export function createAccountDeletionFeature(serverContext: Context): Feature {
  return {
    routes: defineRoutes(accountDeletionEndpoints, {
      // The shipper role may not delete messages or change invoices, so this uses `serverContext`.
      deleteAccount: ({ userId, actor }) =>
        deleteUser(createOwnerContext(serverContext, actor), userId),
    }),
    tasks: [
      defineJob(REPEAT_ERASURE_JOB, async (transaction, accountId) => {
        await erasePersonalData(transaction, accountId);
        return null;
      }),
      erasePositionsTask,
    ],
  };
}
