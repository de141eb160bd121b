import { computeMatchDeadline, type Instant, type MatchNotice } from '@coldchain/domain';
import min from 'lodash/min';

import type { Context } from '../../../platform/context';
import { updateOrder, type OrderRow } from '../../booking';
import { sendMessage } from '../../notifications';
import { endAssignment } from '../trips/assignments';
import { findBestVehicleIds, hasCapableVehicle } from './find-vehicles';
import { refreshOffers, stopMatching, type VehicleFinder } from './refresh-offers';

async function setMatchNotice(
  transaction: Context,
  order: OrderRow,
  matchNotice: MatchNotice,
): Promise<void> {
  if (order.matchNotice === matchNotice) return;

  await updateOrder(transaction, order, { matchNotice });
  await sendMessage(transaction, order, 'unmatched', { matchNotice });
}

/**
 * Updates the offers and the match notice of `order`, which must be locked in `transaction`. Returns
 * its next deadline, or null if its matching has ended.
 */
export async function matchOrder(
  transaction: Context,
  order: OrderRow,
  findVehicleIds: VehicleFinder = findBestVehicleIds,
): Promise<Instant | null> {
  const now = transaction.clock.now();

  const isPending = order.status === 'pending_match';
  if (!isPending || order.windowEnd <= now) {
    await stopMatching(transaction, order);
    if (order.status === 'cancelled') await endAssignment(transaction, order, 'cancelled');
    if (isPending) await setMatchNotice(transaction, order, 'window_passed');
    return null;
  }

  const openOffers = await refreshOffers(transaction, order, findVehicleIds);

  const deadline = computeMatchDeadline(order.matchStartedAt);
  if (deadline <= now && order.matchNotice !== 'no_taker') {
    const isCarriable = await hasCapableVehicle(transaction, order);
    await setMatchNotice(transaction, order, isCarriable ? 'no_taker' : 'no_capable_truck');
  }

  const dueTimes = [deadline, order.windowEnd, ...openOffers.map(({ expiresAt }) => expiresAt)];
  return min(dueTimes.filter((time) => time > now)) ?? null;
}
