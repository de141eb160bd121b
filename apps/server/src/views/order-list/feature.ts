import { orderListEndpoints } from '@coldchain/contract';

import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { listOrders } from './list-orders';
import { getOrderOverview } from './order-overview';

export const orderListFeature: Feature = {
  routes: defineRoutes(orderListEndpoints, {
    listOrders: (context, { query }) => listOrders(context, query),
    getOrderOverview,
  }),
};
