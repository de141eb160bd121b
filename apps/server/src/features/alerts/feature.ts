import { alertEndpoints } from '@coldchain/contract';

import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { listOrderAlerts } from './list-alerts';

export const alertsFeature: Feature = {
  routes: defineRoutes(alertEndpoints, {
    listOrderAlerts: (context, { params }) => listOrderAlerts(context, params.orderId),
  }),
};
