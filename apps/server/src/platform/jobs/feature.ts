import { abandonedJobEndpoints } from '@coldchain/contract';

import type { Feature } from '../feature';
import { defineRoutes } from '../http/routes';
import { listAbandonedJobs, retryAbandonedJobs } from './abandoned-jobs';

export const abandonedJobsFeature: Feature = {
  routes: defineRoutes(abandonedJobEndpoints, {
    listAbandonedJobs: (context, { query }) => listAbandonedJobs(context, query),
    retryAbandonedJobs: (context, { body }) => retryAbandonedJobs(context, body.kind),
  }),
};
