import { ApiError } from '@coldchain/contract';
import { canCarryOrder } from '@coldchain/domain';
import { sql } from 'kysely';

import { runInTransaction, type CarrierContext } from '../../../platform/context';
import { lockOrder, MATCH_ORDER_JOB, scheduleOrderJobs, type OrderRow } from '../../booking';
import { sendMessage } from '../../notifications';
import { startAssignment } from '../trips/assignments';
import { schedulePickupCheck } from '../trips/no-shows';
import { stopMatching } from './refresh-offers';
import type { OfferRow } from './tables';
import { lockVehicles, updateVacancies, type VehicleState } from './vacancies';
import { closeOffers, rematchOrdersOfferedTo } from './write-offers';

/** The order's lock guards its offers, so the offer is read again once that lock is held. */
async function lockOffer(
  transaction: CarrierContext,
  offerId: string,
): Promise<{ offer: OfferRow; order: OrderRow }> {
  const query = transaction.db
    .selectFrom('offers')
    .selectAll()
    .where((eb) => eb.and({ id: offerId, carrierId: transaction.carrierId }));

  const { orderId } = await query.executeTakeFirstOrThrow(
    () => new ApiError('not_found', `Offer ${offerId} not found`),
  );
  const order = await lockOrder(transaction, orderId);
  return { order, offer: await query.executeTakeFirstOrThrow() };
}

/** The vehicle's lock stops concurrent acceptances from overloading or double-booking it. */
async function lockEligibleVehicle(
  transaction: CarrierContext,
  vehicleId: string,
  order: OrderRow,
): Promise<VehicleState> {
  const [vehicle] = await lockVehicles(transaction, [vehicleId]);
  if (vehicle?.isCarrierInactive) {
    throw new ApiError('offer_closed', `Carrier ${vehicle.carrierId} is suspended`);
  }
  if (vehicle && canCarryOrder(vehicle, order, transaction.clock.now())) return vehicle;
  throw new ApiError('offer_closed', `Vehicle ${vehicleId} can no longer carry this order`);
}

/** Idempotent: accepting an accepted offer again returns the order, unless it is now cancelled. */
export function acceptOffer(context: CarrierContext, offerId: string): Promise<OrderRow> {
  return runInTransaction(context, async (transaction) => {
    const { offer, order } = await lockOffer(transaction, offerId);
    if (offer.state === 'accepted' && order.status !== 'cancelled') return order;

    const now = transaction.clock.now();
    const isOpen = offer.state === 'open' && offer.expiresAt > now && order.windowEnd > now;
    if (!isOpen || offer.matchRound !== order.matchRound || order.status !== 'pending_match') {
      throw new ApiError(
        'offer_closed',
        `Offer ${offerId} is closed; order status is ${order.status}`,
      );
    }

    const { vehicleId } = offer;
    const vehicle = await lockEligibleVehicle(transaction, vehicleId, order);
    await closeOffers(transaction, order, 'accepted', sql`id = ${offerId}`);
    await stopMatching(transaction, order);
    await rematchOrdersOfferedTo(transaction, 'vehicleId', vehicleId);

    const matchedOrder = await startAssignment(transaction, order, vehicle);
    await updateVacancies(transaction, [vehicleId]);
    await schedulePickupCheck(transaction, order);
    await sendMessage(transaction, order, 'matched');
    return matchedOrder;
  });
}

export function declineOffer(context: CarrierContext, offerId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { offer, order } = await lockOffer(transaction, offerId);
    if (offer.state === 'accepted')
      throw new ApiError('conflict', `Offer ${offerId} is already accepted`);
    if (offer.state !== 'open') return;

    await closeOffers(transaction, order, 'declined', sql`id = ${offerId}`);
    await scheduleOrderJobs(transaction, MATCH_ORDER_JOB, [order]);
  });
}
