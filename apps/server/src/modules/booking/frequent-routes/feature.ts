import { frequentRouteEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { listFrequentRoutes } from './list-frequent-routes';

export const frequentRoutesFeature: Feature = {
  routes: defineRoutes(frequentRouteEndpoints, { listFrequentRoutes }),
};
