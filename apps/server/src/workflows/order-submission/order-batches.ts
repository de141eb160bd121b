import {
  ApiError,
  type BatchBookingResult,
  type BatchItem,
  type BatchQuoteResult,
  type ErrorBody,
  type ErrorCode,
  type PricedBatchItem,
} from '@coldchain/contract';
import chunk from 'lodash/chunk';

import {
  findDuplicateOrder,
  planOrder,
  toBookedOrder,
  type QuoteService,
} from '../../modules/booking';
import type { ShipperContext } from '../../platform/context';
import { submitOrder } from './submit-order';

/** Overlaps the waits for the map provider, without filling its queue. */
const CONCURRENT_QUOTE_COUNT = 5;
const REQUEST_ERROR_CODES: ErrorCode[] = ['unavailable', 'unauthorized'];

interface Batch<Item> {
  batchId: string;
  orders: Item[];
}

/** Rethrows an `error` that is not a refusal of the item. */
function toItemError(error: unknown): ErrorBody {
  if (!(error instanceof ApiError) || REQUEST_ERROR_CODES.includes(error.code)) throw error;

  const { code, message, details } = error;
  return { error: { code, message, details } };
}

export async function quoteOrderBatch(
  context: ShipperContext,
  quotes: QuoteService,
  { batchId, orders }: Batch<BatchItem>,
): Promise<BatchQuoteResult[]> {
  async function quoteItem(item: BatchItem): Promise<BatchQuoteResult> {
    const result = await planOrder(context, quotes, { ...item, couponId: null }).then(
      ({ quote }) => ({ quote }),
      toItemError,
    );
    return { ...result, duplicate: await findDuplicateOrder(context, item, batchId) };
  }

  const results: BatchQuoteResult[] = [];
  for (const items of chunk(orders, CONCURRENT_QUOTE_COUNT)) {
    results.push(...(await Promise.all(items.map(quoteItem))));
  }
  return results;
}

/** Each order has its own transaction, so a repeat of an interrupted batch books only the rest. */
export async function bookOrderBatch(
  context: ShipperContext,
  quotes: QuoteService,
  { batchId, orders }: Batch<PricedBatchItem>,
): Promise<BatchBookingResult[]> {
  const results: BatchBookingResult[] = [];

  for (const { allowsDuplicate = false, ...item } of orders) {
    const request = { ...item, couponId: null };
    const booking = submitOrder(context, quotes, request, { batchId, allowsDuplicate });
    results.push(await booking.then((row) => ({ order: toBookedOrder(row) }), toItemError));
  }
  return results;
}
