import type { EndpointTable } from '../../endpoint';
import { countField } from '../../fields';
import { defineList, defineObject, type Infer } from '../../schema';
import { orderFields } from './orders';

const frequentRouteSchema = defineObject({
  orderCount: countField,
  latestOrder: defineObject(orderFields),
});
export type FrequentRoute = Infer<typeof frequentRouteSchema>;

export const frequentRouteEndpoints = {
  listFrequentRoutes: {
    summary: "List the three most booked routes among the shipper's latest 200 orders",
    method: 'GET',
    path: '/v1/frequent-routes',
    access: 'shipper',
    permission: 'dispatch',
    reply: defineList(frequentRouteSchema),
  },
} as const satisfies EndpointTable;
