import {
  addMs,
  computeMatchDeadline,
  MINUTE,
  type Instant,
  type MatchNotice,
} from '@coldchain/domain';
import min from 'lodash/min';

import type { Context } from '../../platform/context';
import { sendMessage } from '../messages/messages';
import { lockOrder } from '../orders/read-order';
import type { OrderRow } from '../orders/tables';
import { updateOrder } from '../orders/write-order';
import { hasCapableVehicle } from './find-vehicles';
import { refreshOffers, withdrawOffers } from './refresh-offers';

/** How often an unmatched order looks for vehicles that have become available. */
const SEARCH_INTERVAL = MINUTE;

async function setMatchNotice(
  transaction: Context,
  order: OrderRow,
  matchNotice: MatchNotice,
): Promise<void> {
  if (order.matchNotice === matchNotice) return;

  await updateOrder(transaction, order, { matchNotice });
  await sendMessage(transaction, order, 'unmatched', { matchNotice });
}

/** Job handler: updates an order's offers and its match notice. */
export async function matchOrder(transaction: Context, orderId: string): Promise<Instant | null> {
  const order = await lockOrder(transaction, orderId);
  const now = transaction.clock.now();

  const isPending = order.status === 'pending_match';
  if (!isPending || order.windowEnd <= now) {
    await withdrawOffers(transaction, orderId);
    if (isPending) await setMatchNotice(transaction, order, 'window_passed');
    return null;
  }

  const openOffers = await refreshOffers(transaction, order);

  const deadline = computeMatchDeadline(order.matchStartedAt);
  if (deadline <= now && order.matchNotice !== 'no_taker') {
    const isCarriable = await hasCapableVehicle(transaction, order);
    await setMatchNotice(transaction, order, isCarriable ? 'no_taker' : 'no_capable_truck');
  }

  const dueTimes = [
    addMs(now, SEARCH_INTERVAL),
    deadline,
    order.windowEnd,
    ...openOffers.map(({ expiresAt }) => expiresAt),
  ];
  return min(dueTimes.filter((time) => time > now)) ?? null;
}
