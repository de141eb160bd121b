import { randomUUID } from 'node:crypto';

import { ApiError, type CloseRequest } from '@coldchain/contract';
import type { Fen } from '@coldchain/domain';

import { adjustCharge } from '../../modules/billing';
import { getOrderRow, lockOrder, type OrderRow } from '../../modules/booking';
import { closeTrip } from '../../modules/dispatch';
import { sendMessage } from '../../modules/notifications';
import { runInTransaction, type Context } from '../../platform/context';
import { endTrip } from './end-trip';

function resolveChargeFen({ quoteFen }: OrderRow, { outcome, chargeFen }: CloseRequest): Fen {
  if (chargeFen === undefined) return outcome === 'delivered' ? quoteFen : 0;
  if (chargeFen <= quoteFen) return chargeFen;

  const message = `chargeFen (${chargeFen}) exceeds the order's price (${quoteFen})`;
  throw new ApiError('invalid_request', message);
}

function assertRepeatedClose(order: OrderRow, request: CloseRequest & { chargeFen: Fen }): void {
  const { closeOutcome, closeChargeFen, unloadedAt } = order;
  const { outcome, chargeFen, at = unloadedAt } = request;
  if (outcome === closeOutcome && chargeFen === closeChargeFen && at === unloadedAt) return;

  throw new ApiError(
    'conflict',
    `The order is already closed with outcome ${closeOutcome}, chargeFen ${closeChargeFen} and at ${unloadedAt}`,
  );
}

/** Idempotent. A charge below the price is an adjustment, so that the price lines still add up. */
export function closeOrder(
  context: Context,
  orderId: string,
  body: CloseRequest,
): Promise<OrderRow> {
  return runInTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    const request = { ...body, chargeFen: resolveChargeFen(order, body) };
    if (order.closedAt) {
      assertRepeatedClose(order, request);
      return order;
    }

    const { outcome, reason, chargeFen } = request;
    await endTrip(transaction, await closeTrip(transaction, order, request));
    if (chargeFen < order.quoteFen) {
      const amountFen = chargeFen - order.quoteFen;
      await adjustCharge(transaction, { id: randomUUID(), orderId, amountFen, reason });
    }
    await sendMessage(transaction, order, 'closed', { closure: { outcome, chargeFen } });
    return getOrderRow(transaction, orderId);
  });
}
