import { canCarryOrder } from '@coldchain/domain';
import { sql } from 'kysely';
import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../../booking';
import { listFormerVehicleIds } from './former-vehicles';
import { IS_OPEN_OFFER, type OfferRow, type VehicleSearch } from './tables';
import { loadVehicles } from './vacancies';
import { buildVehicleSearch, deleteVehicleSearch, saveVehicleSearch } from './vehicle-searches';
import { closeOffers, createOffers } from './write-offers';

export type VehicleFinder = (
  transaction: Context,
  search: VehicleSearch,
) => string[] | Promise<string[]>;

export async function stopMatching(transaction: Context, order: OrderRow): Promise<void> {
  await closeOffers(transaction, order, 'withdrawn');
  await deleteVehicleSearch(transaction, order.id);
}

/** Closes offers that timed out, are from an earlier round, or whose vehicle is now ineligible. */
async function closeStaleOffers(transaction: Context, order: OrderRow): Promise<void> {
  const { db, clock } = transaction;
  const offers = await db
    .selectFrom('offers')
    .select('vehicleId')
    .where('orderId', '=', order.id)
    .where(IS_OPEN_OFFER)
    .execute();
  if (offers.length === 0) return;

  const vehicles = await loadVehicles(transaction, map(offers, 'vehicleId'));
  const ineligibleIds = vehicles
    .filter((vehicle) => vehicle.isCarrierInactive || !canCarryOrder(vehicle, order, clock.now()))
    .map(({ id }) => id);

  await closeOffers(transaction, order, 'expired', sql`expires_at <= ${clock.now()}`);
  await closeOffers(
    transaction,
    order,
    'withdrawn',
    sql`(match_round < ${order.matchRound} or vehicle_id = any(${ineligibleIds}))`,
  );
}

/** Keeps up to `MAX_OPEN_OFFERS` offers open for `order`, and returns the open ones. */
export async function refreshOffers(
  transaction: Context,
  order: OrderRow,
  findVehicleIds: VehicleFinder,
): Promise<OfferRow[]> {
  await closeStaleOffers(transaction, order);

  const earlierOffers = await transaction.db
    .selectFrom('offers')
    .selectAll()
    .where((eb) => eb.and({ orderId: order.id, matchRound: order.matchRound }))
    .where('state', '<>', 'withdrawn')
    .execute();
  const formerVehicleIds = await listFormerVehicleIds(transaction, order);
  const search = buildVehicleSearch(order, earlierOffers, formerVehicleIds);
  const vehicleIds = search.vehicleCount > 0 ? await findVehicleIds(transaction, search) : [];

  const roundOffers = [...earlierOffers, ...(await createOffers(transaction, order, vehicleIds))];
  await saveVehicleSearch(transaction, buildVehicleSearch(order, roundOffers, formerVehicleIds));
  return roundOffers.filter(({ state }) => state === 'open');
}
