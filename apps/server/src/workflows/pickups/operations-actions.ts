import { ApiError, type UnassignmentRequest } from '@coldchain/contract';

import {
  cancelOrder,
  lockOrder,
  startNextMatchRound,
  updateOrder,
  type OrderRow,
} from '../../modules/booking';
import { isRepeatedUnassignment } from '../../modules/dispatch';
import { sendMessage } from '../../modules/notifications';
import { runInTransaction, type Context } from '../../platform/context';
import { removeVehicleAndNotify } from './remove-vehicle';

/** Asks the vehicles that declined again. The shipper keeps her notice and its deadline. */
function repeatOffers(transaction: Context, order: OrderRow): Promise<OrderRow> {
  const { windowEnd, matchStartedAt, matchNotice } = order;
  if (windowEnd <= transaction.clock.now()) {
    throw new ApiError(
      'conflict',
      `windowEnd (${windowEnd}) has passed; the shipper must set a new window`,
    );
  }
  return startNextMatchRound(transaction, order, { matchStartedAt, matchNotice });
}

export function rematchOrder(
  context: Context,
  orderId: string,
  request: UnassignmentRequest,
): Promise<OrderRow> {
  const rematch = { ...request, endReason: 'rematched' } as const;

  return runInTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (await isRepeatedUnassignment(transaction, order, rematch)) return order;

    return order.status === 'pending_match'
      ? repeatOffers(transaction, order)
      : removeVehicleAndNotify(transaction, order, rematch);
  });
}

export function cancelOrderForOperations(
  context: Context,
  orderId: string,
  reason: string,
): Promise<OrderRow> {
  const statusNote = { cause: 'cancelled', reason } as const;

  return runInTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (order.status === 'cancelled') return order;

    await cancelOrder(transaction, orderId);
    await sendMessage(transaction, order, 'cancelled', { statusNote });
    return updateOrder(transaction, order, { statusNote });
  });
}
