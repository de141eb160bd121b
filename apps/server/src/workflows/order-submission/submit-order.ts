import { ApiError, type OrderRequest } from '@coldchain/contract';

import { getAccountStanding } from '../../modules/billing';
import {
  bookOrder,
  findOrderByRequestId,
  type BatchOptions,
  type OrderRow,
  type QuoteService,
} from '../../modules/booking';
import type { ShipperContext } from '../../platform/context';

/** While overdue orders pause booking, only a repeated `request.requestId` returns an order. */
export async function submitOrder(
  context: ShipperContext,
  quotes: QuoteService,
  request: OrderRequest,
  batch?: BatchOptions,
): Promise<OrderRow> {
  const { bookingPause } = await getAccountStanding(context, context.accountId);
  if (!bookingPause) return bookOrder(context, quotes, request, batch);

  const earlierOrder = await findOrderByRequestId(context, request.requestId);
  if (earlierOrder) return earlierOrder;

  const { amountFen: overdueFen, oldestOrder } = bookingPause;
  throw new ApiError(
    'booking_paused',
    `Booking is paused until the overdue ${overdueFen} fen are paid, starting with order ${oldestOrder.number}`,
    { overdueFen },
  );
}
