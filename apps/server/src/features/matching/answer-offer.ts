import { ApiError } from '@coldchain/contract';
import { canCarryOrder } from '@coldchain/domain';

import { runInTransaction, type CarrierContext } from '../../platform/context';
import { scheduleJobs } from '../../platform/jobs/jobs';
import { sendMessage } from '../messages/messages';
import { lockOrder } from '../orders/read-order';
import type { OrderRow } from '../orders/tables';
import { MATCH_ORDER_JOB, transitionOrder } from '../orders/write-order';
import { ACTIVE_ORDERS, type LoadedVehicle } from './find-vehicles';
import { withdrawOffers } from './refresh-offers';
import { IS_OPEN_OFFER, type OfferRow } from './tables';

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

/** The vehicle's lock stops concurrent acceptances from overloading it. */
async function lockEligibleVehicle(
  transaction: CarrierContext,
  vehicleId: string,
  order: OrderRow,
): Promise<LoadedVehicle> {
  const query = transaction.db.selectFrom('vehicles').selectAll().where('id', '=', vehicleId);
  await query.forNoKeyUpdate().execute();

  // Only a second statement sees the orders that committed while the first waited for the lock.
  const vehicle = await query.select(ACTIVE_ORDERS).executeTakeFirstOrThrow();
  if (canCarryOrder(vehicle, order)) return vehicle;
  throw new ApiError('offer_closed', `Vehicle ${vehicleId} can no longer carry this order`);
}

async function setOfferState(
  { db }: CarrierContext,
  offerId: string,
  state: OfferRow['state'],
): Promise<void> {
  await db.updateTable('offers').set({ state }).where('id', '=', offerId).execute();
}

/** Lets other orders that were offered to the vehicle move on without waiting for the timeout. */
async function rematchOrdersOfferedTo(
  transaction: CarrierContext,
  vehicleId: string,
): Promise<void> {
  const offers = await transaction.db
    .selectFrom('offers')
    .select('orderId')
    .where('vehicleId', '=', vehicleId)
    .where(IS_OPEN_OFFER)
    .execute();
  await scheduleJobs(
    transaction,
    MATCH_ORDER_JOB,
    offers.map(({ orderId }) => orderId),
  );
}

/** Idempotent: accepting an accepted offer again returns the order, unless it is now cancelled. */
export function acceptOffer(context: CarrierContext, offerId: string): Promise<OrderRow> {
  return runInTransaction(context, async (transaction) => {
    const { offer, order } = await lockOffer(transaction, offerId);
    if (offer.state === 'accepted' && order.status !== 'cancelled') return order;

    const now = transaction.clock.now();
    const isOpen = offer.state === 'open' && offer.expiresAt > now && order.windowEnd > now;
    if (!isOpen || order.status !== 'pending_match') {
      throw new ApiError(
        'offer_closed',
        `Offer ${offerId} is closed; order status is ${order.status}`,
      );
    }

    const vehicle = await lockEligibleVehicle(transaction, offer.vehicleId, order);
    await setOfferState(transaction, offerId, 'accepted');
    await withdrawOffers(transaction, order.id);
    await rematchOrdersOfferedTo(transaction, vehicle.id);

    const { id: vehicleId, carrierId, driverName, driverPhone, plate } = vehicle;
    const assignment = { vehicleId, carrierId, driverName, driverPhone, plate };
    const matchedOrder = await transitionOrder(transaction, order, 'matched', assignment);
    await sendMessage(transaction, order, 'matched');
    return matchedOrder;
  });
}

export function declineOffer(context: CarrierContext, offerId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { offer } = await lockOffer(transaction, offerId);
    if (offer.state === 'accepted')
      throw new ApiError('conflict', `Offer ${offerId} is already accepted`);
    if (offer.state !== 'open') return;

    await setOfferState(transaction, offerId, 'declined');
    await scheduleJobs(transaction, MATCH_ORDER_JOB, [offer.orderId]);
  });
}
