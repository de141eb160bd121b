import { computeMaxRadiusKm, getVacancyRequirements, MAX_OPEN_OFFERS } from '@coldchain/domain';
import { sql } from 'kysely';
import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import { toRecordSet } from '../../../platform/database/rows';
import type { OrderRow } from '../../booking';
import { replaceRows } from './replace-rows';
import { buildMatchPredicate, PICKUP_DISTANCE_KM } from './search-predicate';
import type { OfferRow, VehicleSearch } from './tables';
import { toVacancyRows, type VehicleState } from './vacancies';

/** `roundOffers` are the offers of the order's match round that were not withdrawn. */
export function buildVehicleSearch(
  order: OrderRow,
  roundOffers: OfferRow[],
  formerVehicleIds: string[] = [],
): VehicleSearch {
  const openOffers = roundOffers.filter(({ state }) => state === 'open');

  return {
    ...getVacancyRequirements(order),
    orderId: order.id,
    orderSeq: order.seq,
    accountId: order.accountId,
    maxRadiusKm: computeMaxRadiusKm(map(openOffers, 'pickupDistanceKm')),
    excludedVehicleIds: [...map(roundOffers, 'vehicleId'), ...formerVehicleIds].sort(),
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
  { db, clock }: Context,
  vehicle: VehicleState,
): Promise<string | undefined> {
  const vacancies = toVacancyRows(vehicle);
  if (vacancies.length === 0) return undefined;

  const { rows } = await sql<{ orderId: string }>`
    select order_id
    from (
      select * from ${toRecordSet('vacancies', vacancies)} limit ${sql.lit(vacancies.length)}
    ) as vacancy
    join vehicle_searches as search
      on ${buildMatchPredicate(clock.now())} and ${PICKUP_DISTANCE_KM} <= max_radius_km
    order by cardinality(array_positions(${vehicle.offerAccountIds}::uuid[], account_id)),
      search.window_end, order_seq
    limit 1
  `.execute(db);
  return rows[0]?.orderId;
}
