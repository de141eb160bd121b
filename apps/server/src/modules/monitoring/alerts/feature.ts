import { alertEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { listAlertNotifications } from '../alert-delivery/list-notifications';
import { acknowledgeAlerts } from './acknowledge-alerts';
import { listOrderAlerts } from './list-alerts';

export const alertsFeature: Feature = {
  routes: defineRoutes(alertEndpoints, {
    listOrderAlerts: (context, { params }) => listOrderAlerts(context, params.orderId),
    listAlertNotifications: (context, { params }) =>
      listAlertNotifications(context, params.orderId),
    acknowledgeAlerts: (context, { params, body }) =>
      acknowledgeAlerts(context, params.orderId, body),
  }),
};
