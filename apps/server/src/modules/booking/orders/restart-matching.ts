import { ApiError } from '@coldchain/contract';
import { getMaxRaiseFen, sumPriceLines, type Fen } from '@coldchain/domain';

import { runInTransaction, type Context, type ShipperContext } from '../../../platform/context';
import { scheduleOrderJobs, START_MATCHING_JOB } from './matching-jobs';
import { assertActionAllowed } from './order-assertions';
import { lockOrder } from './read-order';
import type { OrderRow } from './tables';
import { transitionOrder, updateOrder, type OrderChanges } from './write-order';

/** `order` must be unmatched, and locked in `transaction`. */
export async function startNextMatchRound(
  transaction: Context,
  order: OrderRow,
  changes: OrderChanges,
): Promise<OrderRow> {
  await scheduleOrderJobs(transaction, START_MATCHING_JOB, [order]);

  return updateOrder(transaction, order, {
    matchRound: order.matchRound + 1,
    matchStartedAt: transaction.clock.now(),
    matchNotice: null,
    ...changes,
  });
}

/** Clears the order's copy of its assignment. `order` must be locked in `transaction`. */
export async function returnToMatching(
  transaction: Context,
  order: OrderRow,
  changes: OrderChanges,
): Promise<OrderRow> {
  const pendingOrder = await transitionOrder(transaction, order, 'pending_match', {
    carrierId: null,
    vehicleId: null,
    plate: null,
    driverName: null,
    driverPhone: null,
    transferredAt: null,
    lateSteps: [],
  });
  return startNextMatchRound(transaction, pendingOrder, changes);
}

/** A raise clears the notice that allows it, so a repeated request cannot raise twice. */
export function raiseOffer(
  context: ShipperContext,
  orderId: string,
  amountFen: Fen,
): Promise<OrderRow> {
  return runInTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    assertActionAllowed(order, 'raise');

    const maxRaiseFen = getMaxRaiseFen(order.priceLines);
    if (amountFen > maxRaiseFen) {
      throw new ApiError('raise_too_large', `amountFen must be at most ${maxRaiseFen}`);
    }

    const priceLines = [...order.priceLines, { kind: 'raise' as const, amountFen }];
    return startNextMatchRound(transaction, order, {
      priceLines,
      quoteFen: sumPriceLines(priceLines),
    });
  });
}
