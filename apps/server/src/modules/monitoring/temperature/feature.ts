import { temperatureEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { getOrderRow } from '../../booking';
import { getExcursionHistory } from './excursion-history';
import { listExcursions } from './list-excursions';
import { getTemperatureRecord } from './temperature-record';

export const temperatureFeature: Feature = {
  routes: defineRoutes(temperatureEndpoints, {
    getTemperatureRecord: async (context, { params, query }) =>
      getTemperatureRecord(context, await getOrderRow(context, params.orderId), query),
    listExcursions: (context, { params }) => listExcursions(context, params.orderId),
    getExcursionHistory: async (context, { params }) =>
      getExcursionHistory(context, await getOrderRow(context, params.orderId)),
  }),
};
