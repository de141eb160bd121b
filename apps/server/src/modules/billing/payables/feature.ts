import { carrierPayableEndpoints } from '@coldchain/contract';

import { runFileTask } from '../../../file-tasks/run-file-task';
import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { listPayableTrips, sumPayables } from './load-payables';

export const carrierPayablesFeature: Feature = {
  routes: defineRoutes(carrierPayableEndpoints, {
    getCarrierPayables: (context, { query }) => sumPayables(context, query),
    async getCarrierPayablesWorkbook(context, { query }) {
      return runFileTask('writePayablesWorkbook', await listPayableTrips(context, query), query);
    },
  }),
};
