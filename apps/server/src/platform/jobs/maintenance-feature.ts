import { abandonedJobEndpoints } from '@coldchain/contract';

import { auditExpiryTask } from '../audit-log';
import type { Feature } from '../feature';
import { defineRoutes } from '../http/routes';
import { listAbandonedJobs, retryAbandonedJobs } from './abandoned-jobs';
import { defineExpiryTask } from './expired-rows';

export function createMaintenanceFeature(): Feature {
  return {
    routes: defineRoutes(abandonedJobEndpoints, {
      listAbandonedJobs: (context, { query }) => listAbandonedJobs(context, query),
      retryAbandonedJobs: (context, { body }) => retryAbandonedJobs(context, body.kind),
    }),
    tasks: [auditExpiryTask, defineExpiryTask('dailyCounts'), defineExpiryTask('rateLimits')],
  };
}
