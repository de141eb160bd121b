import { abandonedJobEndpoints } from '@coldchain/contract';

import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { listAbandonedJobs, retryAbandonedJobs } from './abandoned-jobs';

export const abandonedJobsFeature: Feature = {
  routes: defineRoutes(abandonedJobEndpoints, {
    listAbandonedJobs: (context, { query }) => listAbandonedJobs(context, query),
    retryAbandonedJobs: (context, { body }) => retryAbandonedJobs(context, body.kind),
  }),
};
