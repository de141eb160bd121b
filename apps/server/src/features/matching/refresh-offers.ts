import {
  addMs,
  canCarryOrder,
  computeHaversineKm,
  MAX_OPEN_OFFERS,
  OFFER_TIMEOUT,
} from '@coldchain/domain';

import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/rows';
import type { OrderRow } from '../orders/tables';
import { ACTIVE_ORDERS, findBestVehicles, type LoadedVehicle } from './find-vehicles';
import { IS_OPEN_OFFER, type OfferRow } from './tables';

export async function withdrawOffers({ db }: Context, orderId: string): Promise<void> {
  await db
    .updateTable('offers')
    .set({ state: 'withdrawn' })
    .where('orderId', '=', orderId)
    .where(IS_OPEN_OFFER)
    .execute();
}

/** Closes offers that timed out, are from an earlier round, or whose vehicle is now ineligible. */
async function closeStaleOffers(transaction: Context, order: OrderRow): Promise<void> {
  const { db, clock } = transaction;
  const offeredVehicles = await db
    .selectFrom('offers')
    .innerJoin('vehicles', 'vehicles.id', 'offers.vehicleId')
    .selectAll('vehicles')
    .select(ACTIVE_ORDERS)
    .where('orderId', '=', order.id)
    .where(IS_OPEN_OFFER)
    .execute();
  if (offeredVehicles.length === 0) return;

  const ineligibleIds = offeredVehicles
    .filter((vehicle) => !canCarryOrder(vehicle, order))
    .map(({ id }) => id);
  const openOffers = db.updateTable('offers').where('orderId', '=', order.id).where(IS_OPEN_OFFER);

  await openOffers.set({ state: 'expired' }).where('expiresAt', '<=', clock.now()).execute();
  await openOffers
    .set({ state: 'withdrawn' })
    .where((eb) =>
      eb.or([eb('matchRound', '<', order.matchRound), isAnyOf('vehicleId', ineligibleIds)]),
    )
    .execute();
}

/** The radius widens only when it has neither an open offer nor a vehicle left to ask. */
async function selectNextVehicles(
  transaction: Context,
  order: OrderRow,
  roundOffers: OfferRow[],
): Promise<LoadedVehicle[]> {
  const openOffers = roundOffers.filter(({ state }) => state === 'open');
  const excludedIds = roundOffers.map(({ vehicleId }) => vehicleId);
  const count = MAX_OPEN_OFFERS - openOffers.length;
  if (count === 0) return [];

  const maxDistanceKm = Math.min(...openOffers.map(({ pickupDistanceKm }) => pickupDistanceKm));
  return findBestVehicles(transaction, { order, maxDistanceKm, excludedIds, count });
}

/** Keeps up to `MAX_OPEN_OFFERS` offers open for `order`, and returns the open ones. */
export async function refreshOffers(transaction: Context, order: OrderRow): Promise<OfferRow[]> {
  const { db, clock } = transaction;
  const round = { orderId: order.id, matchRound: order.matchRound };
  await closeStaleOffers(transaction, order);

  const roundOffers = await db
    .selectFrom('offers')
    .selectAll()
    .where((eb) => eb.and(round))
    .where('state', '<>', 'withdrawn')
    .execute();
  const openOffers = roundOffers.filter(({ state }) => state === 'open');

  const vehicles = await selectNextVehicles(transaction, order, roundOffers);
  if (vehicles.length === 0) return openOffers;

  const newOffers = await db
    .insertInto('offers')
    .values(
      vehicles.map((vehicle) => ({
        ...round,
        carrierId: vehicle.carrierId,
        vehicleId: vehicle.id,
        pickupDistanceKm: computeHaversineKm(vehicle, order.pickup),
        state: 'open',
        expiresAt: addMs(clock.now(), OFFER_TIMEOUT),
      })),
    )
    .returningAll()
    .execute();
  return [...openOffers, ...newOffers];
}
