import type { EndpointTable } from '../../endpoint';
import { errorSchema } from '../../errors';
import { booleanField, fenField, idField, instantField, stringField } from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
  type Schema,
} from '../../schema';
import { orderRequestFields, orderStatusField, referenceTextField } from '../booking/orders';
import { quoteFields } from '../booking/quotes';

/** Keeps a request within the client's timeout even if every map call times out. */
export const MAX_ORDERS_PER_REQUEST = 25;
const MAX_BATCH_BODY_BYTES = 256 * 1024;

const batchIdField = idField.description('Chosen by the client, for all requests of one batch');

const batchItemSchema = defineObject(orderRequestFields);
export type BatchItem = Infer<typeof batchItemSchema>;

const pricedBatchItemSchema = defineObject({
  ...orderRequestFields,
  expectedTotalFen: fenField,
  allowsDuplicate: allowMissing(booleanField),
});
export type PricedBatchItem = Infer<typeof pricedBatchItemSchema>;

const bookedOrderSchema = defineObject({
  id: idField,
  requestId: idField,
  number: stringField,
  status: orderStatusField,
  quoteFen: fenField,
  createdAt: instantField,
});
export type BookedOrder = Infer<typeof bookedOrderSchema>;

const duplicateSchema = defineObject({
  cause: defineEnum(['reference', 'load']),
  order: bookedOrderSchema,
});
export type Duplicate = Infer<typeof duplicateSchema>;

const quoteResultSchema = defineObject({
  quote: allowMissing(defineObject(quoteFields)),
  error: allowMissing(errorSchema),
  duplicate: allowMissing(duplicateSchema),
});
export type BatchQuoteResult = Infer<typeof quoteResultSchema>;

const bookingResultSchema = defineObject({
  order: allowMissing(bookedOrderSchema),
  error: allowMissing(errorSchema),
});
export type BatchBookingResult = Infer<typeof bookingResultSchema>;

function defineBatch<Item>(item: Schema<Item>): Schema<{ batchId: string; orders: Item[] }> {
  const orders = defineList(item).min(1).max(MAX_ORDERS_PER_REQUEST).unique('requestId');
  return defineObject({ batchId: batchIdField, orders });
}

export const orderBatchEndpoints = {
  quoteOrderBatch: {
    summary: 'Price and check orders as booking them would. Each gets a `quote` or an `error`.',
    method: 'POST',
    path: '/v1/order-batches/quotes',
    access: 'shipper',
    permission: 'dispatch',
    maxBodyBytes: MAX_BATCH_BODY_BYTES,
    body: defineBatch(batchItemSchema),
    reply: defineObject({ results: defineList(quoteResultSchema) }),
  },
  bookOrderBatch: {
    summary: 'Submit orders, each on its own. Each gets an `order` or an `error`.',
    method: 'POST',
    path: '/v1/order-batches',
    access: 'shipper',
    permission: 'dispatch',
    maxBodyBytes: MAX_BATCH_BODY_BYTES,
    body: defineBatch(pricedBatchItemSchema),
    reply: defineObject({ results: defineList(bookingResultSchema) }),
  },
  listBatchOrders: {
    summary: 'List the orders that a batch has booked',
    method: 'GET',
    path: '/v1/order-batches',
    access: 'shipper',
    permission: 'view',
    query: defineObject({ batchId: batchIdField }),
    reply: defineList(bookedOrderSchema),
  },
  lookUpReference: {
    summary: 'Find the newest order that has a reference and is not cancelled',
    method: 'GET',
    path: '/v1/reference-lookup',
    access: 'shipper',
    permission: 'view',
    query: defineObject({ reference: referenceTextField }),
    reply: defineObject({ order: allowNull(bookedOrderSchema) }),
  },
} as const satisfies EndpointTable;
