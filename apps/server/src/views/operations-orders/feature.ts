import { operationsOrderEndpoints } from '@coldchain/contract';

import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { getOrderForOperations } from './get-order';
import { listOrdersForOperations } from './list-orders';
import { countQueuedOrders } from './queues';

export const operationsOrdersFeature: Feature = {
  routes: defineRoutes(operationsOrderEndpoints, {
    listOrdersForOperations: (context, { query }) => listOrdersForOperations(context, query),
    getOrderForOperations: (context, { params }) => getOrderForOperations(context, params.orderId),
    countQueuedOrders,
  }),
};
