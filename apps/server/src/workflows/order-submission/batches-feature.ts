import { orderBatchEndpoints } from '@coldchain/contract';

import { findOrderByReference, listBatchOrders, type QuoteService } from '../../modules/booking';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { bookOrderBatch, quoteOrderBatch } from './order-batches';

export function createOrderBatchesFeature(quotes: QuoteService): Feature {
  return {
    routes: defineRoutes(orderBatchEndpoints, {
      quoteOrderBatch: async (context, { body }) => ({
        results: await quoteOrderBatch(context, quotes, body),
      }),
      bookOrderBatch: async (context, { body }) => ({
        results: await bookOrderBatch(context, quotes, body),
      }),
      listBatchOrders: (context, { query }) => listBatchOrders(context, query.batchId),
      lookUpReference: async (context, { query }) => ({
        order: (await findOrderByReference(context, query.reference)) ?? null,
      }),
    }),
  };
}
