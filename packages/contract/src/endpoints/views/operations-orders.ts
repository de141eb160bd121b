import { ASSIGNMENT_END_REASONS } from '@coldchain/domain';

import { validateDateOrder } from '../../date-range';
import type { EndpointTable } from '../../endpoint';
import {
  cityCodeField,
  countField,
  definePage,
  idField,
  instantField,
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
import { claimSummarySchema } from '../billing/claim-schemas';
import { ledgerSchema } from '../billing/ledger';
import { orderFields, orderParamsSchema, orderStatusField } from '../booking/orders';
import { receiptSchema } from '../dispatch/receipts';
import { companyNameField } from '../identity/accounts';
import { alertNotificationSchema, alertRecordSchema } from '../monitoring/alerts';
import { conditionsFields } from '../monitoring/telemetry';
import { accountSummarySchema } from '../workflows/shipper-directory';
import { orderSearchFields, orderSummaryFields } from './order-list';

export const MAX_LISTED_OFFERS = 20;

const queueCountFields = {
  unmatched: countField,
  latePickup: countField,
  silent: countField,
  overdueDelivery: countField,
  overduePayment: countField,
  claims: countField,
  failedRefund: countField,
  invoiceReversal: countField,
};
export type OrderQueue = keyof typeof queueCountFields;
export const ORDER_QUEUES = Object.keys(queueCountFields) as OrderQueue[];

const operationsOrderQuerySchema = defineObject({
  queue: allowMissing(defineEnum(ORDER_QUEUES)),
  status: allowMissing(orderStatusField),
  accountId: allowMissing(idField),
  carrierId: allowMissing(idField),
  cityCode: allowMissing(cityCodeField),
  ...orderSearchFields,
}).custom(validateDateOrder);
export type OperationsOrderQuery = Infer<typeof operationsOrderQuerySchema>;

const operationsOrderSummarySchema = defineObject({
  ...orderSummaryFields,
  windowEnd: instantField,
  accountId: idField,
  shipperPhone: allowNull(stringField).description('Null if the account is deleted'),
  companyName: companyNameField,
  carrierId: orderFields.carrierId,
  carrierName: allowNull(stringField),
  driverPhone: orderFields.driverPhone,
});
export type OperationsOrderSummary = Infer<typeof operationsOrderSummarySchema>;

const vehicleFields = { carrierId: idField, carrierName: stringField, plate: stringField };

const operationsOrderSchema = defineObject({
  ...orderFields,
  queues: defineList(defineEnum(ORDER_QUEUES)),
  shipper: accountSummarySchema,
  assignments: defineList(
    defineObject({
      ...vehicleFields,
      startedAt: instantField,
      endedAt: allowNull(instantField),
      endReason: allowNull(defineEnum(ASSIGNMENT_END_REASONS)),
      endNote: allowNull(stringField),
    }),
  ).description('Each vehicle that had the order, oldest first'),
  offers: defineList(
    defineObject({
      ...vehicleFields,
      state: defineEnum(['open', 'accepted', 'declined', 'expired', 'withdrawn']),
      expiresAt: instantField,
    }),
  ).description(`The newest ${MAX_LISTED_OFFERS}, newest first`),
  conditions: defineObject(conditionsFields),
  alerts: defineList(alertRecordSchema),
  alertNotifications: defineList(alertNotificationSchema),
  receipts: defineList(receiptSchema),
  ledger: ledgerSchema,
  claims: defineList(claimSummarySchema),
});
export type OperationsOrder = Infer<typeof operationsOrderSchema>;

export const operationsOrderEndpoints = {
  listOrdersForOperations: {
    summary: "List or search all shippers' orders. `search` also takes a shipper's phone number.",
    method: 'GET',
    path: '/v1/operations/orders',
    access: 'operations',
    query: operationsOrderQuerySchema,
    reply: definePage(operationsOrderSummarySchema),
  },
  getOrderForOperations: {
    summary: 'Get an order with its shipper, vehicles, offers, alerts, receipts, ledger and claims',
    method: 'GET',
    path: '/v1/operations/orders/:orderId',
    access: 'operations',
    params: orderParamsSchema,
    reply: operationsOrderSchema,
  },
  countQueuedOrders: {
    summary: 'Count the orders in each `queue` of the order list',
    method: 'GET',
    path: '/v1/operations/queues',
    access: 'operations',
    reply: defineObject(queueCountFields),
  },
} as const satisfies EndpointTable;
