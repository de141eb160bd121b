import { ApiError } from '@coldchain/contract';
import { getMaxRaiseFen, sumPriceLines, type Fen, type PickupWindow } from '@coldchain/domain';

import { runInTransaction, type ShipperContext } from '../../../platform/context';
import { scheduleOrderJobs, START_MATCHING_JOB } from './matching-jobs';
import { assertValidWindow } from './pickup-window';
import { lockOrder } from './read-order';
import type { OrderRow } from './tables';
import { assertActionAllowed, updateOrder, type OrderChanges } from './write-order';

async function startNextMatchRound(
  transaction: ShipperContext,
  order: OrderRow,
  changes: OrderChanges,
): Promise<OrderRow> {
  await scheduleOrderJobs(transaction, START_MATCHING_JOB, [order]);

  return updateOrder(transaction, order, {
    ...changes,
    matchRound: order.matchRound + 1,
    matchStartedAt: transaction.clock.now(),
    matchNotice: null,
  });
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

export function rescheduleOrder(
  context: ShipperContext,
  orderId: string,
  window: PickupWindow,
): Promise<OrderRow> {
  return runInTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    assertActionAllowed(order, 'reschedule');
    assertValidWindow(transaction, window);

    return startNextMatchRound(transaction, order, window);
  });
}
