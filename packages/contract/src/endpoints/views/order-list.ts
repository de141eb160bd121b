import { ATTENTION_FILTERS, ORDER_FILTERS } from '@coldchain/domain';

import { dateField, validateDateOrder } from '../../date-range';
import type { EndpointTable } from '../../endpoint';
import {
  booleanField,
  cityCodeField,
  countField,
  definePage,
  defineText,
  fenField,
  idField,
  instantField,
  pageQueryFields,
  stringField,
} from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
} from '../../schema';
import { arrivalRiskField } from '../booking/latest-arrival';
import {
  bankTransferTimeField,
  chargedFenField,
  deliveryExceptionField,
  matchNoticeField,
  orderClaimStateField,
  orderCloseOutcomeField,
  orderStatusField,
  pendingChangeKindField,
  referenceField,
} from '../booking/orders';
import { serviceTypeField } from '../booking/quotes';
import { tempTargetFields } from '../booking/temp-target';

export const MAX_ORDER_SEARCH_LENGTH = 60;
export const MAX_OVERVIEW_ORDERS = 3;

export const orderSummaryFields = {
  id: idField,
  number: stringField,
  reference: referenceField,
  status: orderStatusField,
  closeOutcome: orderCloseOutcomeField,
  matchNotice: allowNull(matchNoticeField),
  hasException: booleanField,
  arrivalRisk: arrivalRiskField,
  pendingChangeKind: pendingChangeKindField,
  deliveryException: deliveryExceptionField,
  claimState: orderClaimStateField,
  serviceType: serviceTypeField,
  ...tempTargetFields,
  cityCodes: defineList(cityCodeField).description("The pickup's city, then each stop's"),
  consigneeNames: allowMissing(defineList(stringField.allow(''))).description(
    "Each stop's `contactName`",
  ),
  plate: allowMissing(allowNull(stringField)),
  quoteFen: fenField,
  chargedFen: chargedFenField,
  bankTransferStartedAt: bankTransferTimeField,
  windowStart: instantField,
  pickedUpAt: allowNull(instantField),
  createdAt: instantField,
};
const orderSummarySchema = defineObject(orderSummaryFields);
export type OrderSummary = Infer<typeof orderSummarySchema>;
export const ORDER_SUMMARY_FIELDS = Object.keys(orderSummaryFields) as (keyof OrderSummary)[];

const pickupDateField = dateField.description(
  'Inclusive bound on the date of `windowStart` in China, as YYYY-MM-DD',
);

export const orderSearchFields = {
  search: allowMissing(
    defineText(MAX_ORDER_SEARCH_LENGTH).description(
      'A route (上海到西安), or words that each name a city or district, or are part of a number, reference, `goodsName`, street, contact, driver or plate. Exact matches come first.',
    ),
  ),
  fromDate: allowMissing(pickupDateField),
  toDate: allowMissing(pickupDateField),
  ...pageQueryFields,
};

const orderListQuerySchema = defineObject({
  filter: allowMissing(defineEnum([...ORDER_FILTERS, ...ATTENTION_FILTERS])),
  ...orderSearchFields,
}).custom(validateDateOrder);
export type OrderListQuery = Infer<typeof orderListQuerySchema>;

const orderOverviewSchema = defineObject({
  counts: defineObject({
    active: countField,
    alerts: countField,
    noShow: countField,
    weightChanges: countField,
    unmatched: countField,
    deliveryExceptions: countField.description(
      'Unpaid orders that have a `deliveryException` and no claim',
    ),
    claims: countField.description('Orders with a claim that is open or awaits its transfer'),
    unpaid: countField,
  }).description('The number of orders that each `filter` of the order list selects'),
  activeOrders: defineList(
    defineObject({ ...orderSummaryFields, hasOpenAlert: allowMissing(booleanField) }),
  ).description('Up to three, problems first'),
});
export type OrderOverview = Infer<typeof orderOverviewSchema>;

export const orderListEndpoints = {
  listOrders: {
    summary: "List or search the shipper's orders, newest first",
    method: 'GET',
    path: '/v1/orders',
    access: 'shipper',
    permission: 'view',
    query: orderListQuerySchema,
    reply: definePage(orderSummarySchema),
  },
  getOrderOverview: {
    summary: 'Count the orders that need attention, and list the most urgent active ones',
    method: 'GET',
    path: '/v1/order-overview',
    access: 'shipper',
    permission: 'view',
    reply: orderOverviewSchema,
  },
} as const satisfies EndpointTable;
