import { timetableEndpoints } from '@coldchain/contract';
import { listDepartures } from '@coldchain/domain';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { getConfig } from '../config/platform-config';

export const timetableFeature: Feature = {
  routes: defineRoutes(timetableEndpoints, {
    listDepartures: async (context, { query }) =>
      listDepartures(await getConfig(context), query, context.clock.now()),
  }),
};
