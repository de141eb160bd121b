import { temperatureEndpoints } from '@coldchain/contract';

import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { listExcursions } from './list-excursions';

export const temperatureFeature: Feature = {
  routes: defineRoutes(temperatureEndpoints, {
    listExcursions: (context, { params }) => listExcursions(context, params.orderId),
  }),
};
