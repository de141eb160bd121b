import { ORDER_FILTERS } from '@coldchain/domain';

import type { EndpointTable } from '../endpoint';
import {
  booleanField,
  cityCodeField,
  definePage,
  fenField,
  idField,
  instantField,
  pageQueryFields,
  stringField,
} from '../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
} from '../schema';
import { matchNoticeField, orderStatusField, referenceField } from './orders';
import { serviceTypeField, tempBandField } from './quotes';
import { readingSchema } from './telemetry';

const orderSummarySchema = defineObject({
  id: idField,
  number: stringField,
  reference: referenceField,
  status: orderStatusField,
  matchNotice: allowNull(matchNoticeField),
  hasException: booleanField,
  serviceType: serviceTypeField,
  tempBand: tempBandField,
  cityCodes: defineList(cityCodeField).description("The pickup's city, then each stop's"),
  quoteFen: fenField,
  windowStart: instantField,
  pickedUpAt: allowNull(instantField),
  createdAt: instantField,
  latestReadings: defineList(readingSchema).description('Per sensor, while goods are on board'),
});
export type OrderSummary = Infer<typeof orderSummarySchema>;

const orderListQuerySchema = defineObject({
  filter: allowMissing(defineEnum(ORDER_FILTERS)),
  ...pageQueryFields,
});
export type OrderListQuery = Infer<typeof orderListQuerySchema>;

export const orderListEndpoints = {
  listOrders: {
    summary: "List the shipper's orders, newest first",
    method: 'GET',
    path: '/v1/orders',
    access: 'shipper',
    query: orderListQuerySchema,
    reply: definePage(orderSummarySchema),
  },
} as const satisfies EndpointTable;
