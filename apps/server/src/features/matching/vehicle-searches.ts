import { computeMaxRadiusKm, getVacancyRequirements, MAX_OPEN_OFFERS } from '@coldchain/domain';
import { sql } from 'kysely';
import map from 'lodash/map';

import type { Context } from '../../platform/context';
import type { OrderRow } from '../orders/tables';
import { replaceRows } from './replace-rows';
import { buildDistanceKm, buildSearchPredicate, type Operands } from './search-predicate';
import type { OfferRow, VacancyRow, VehicleSearch } from './tables';
import { toVacancyRow, type VehicleState } from './vacancies';

/** `roundOffers` are the offers of the order's match round that were not withdrawn. */
export function buildVehicleSearch(order: OrderRow, roundOffers: OfferRow[]): VehicleSearch {
  const openOffers = roundOffers.filter(({ state }) => state === 'open');

  return {
    ...getVacancyRequirements(order),
    orderId: order.id,
    orderSeq: order.seq,
    userId: order.userId,
    lat: order.pickup.lat,
    lng: order.pickup.lng,
    maxRadiusKm: computeMaxRadiusKm(map(openOffers, 'pickupDistanceKm')),
    excludedVehicleIds: map(roundOffers, 'vehicleId').sort(),
    vehicleCount: MAX_OPEN_OFFERS - openOffers.length,
  };
}

/** The order must be locked in `transaction`. */
export async function saveVehicleSearch(
  transaction: Context,
  search: VehicleSearch,
): Promise<void> {
  const rows = search.vehicleCount > 0 ? [search] : [];
  await replaceRows(transaction, 'vehicleSearches', sql`order_id = ${search.orderId}`, rows);
}

export async function deleteVehicleSearch({ db }: Context, orderId: string): Promise<void> {
  await db.deleteFrom('vehicleSearches').where('orderId', '=', orderId).execute();
}

/**
 * The waiting order that `vehicle` is offered next: from the shipper with the fewest open offers to
 * it, and then the one whose pickup window ends first.
 */
export async function findWaitingOrderId(
  { db }: Context,
  vehicle: VehicleState,
): Promise<string | undefined> {
  const vacancy = toVacancyRow(vehicle);
  if (!vacancy) return undefined;

  const vacancyValues: Operands<VacancyRow> = (field) => vacancy[field];
  const searchColumns: Operands<VehicleSearch> = (field) => sql.ref(field);
  const search = await db
    .selectFrom('vehicleSearches')
    .select('orderId')
    .where(buildSearchPredicate(vacancyValues, searchColumns))
    .where('maxRadiusKm', '>=', buildDistanceKm(vacancyValues, searchColumns))
    .orderBy(sql`cardinality(array_positions(${vehicle.offerUserIds}::uuid[], user_id))`)
    .orderBy('windowEnd')
    .orderBy('orderSeq')
    .limit(1)
    .executeTakeFirst();
  return search?.orderId;
}
