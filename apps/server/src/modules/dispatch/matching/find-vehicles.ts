import {
  getDegreeSpans,
  listCapableBands,
  SEARCH_RADII_KM,
  VEHICLE_LENGTHS_M,
  type MatchOrder,
} from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { toRecordSet } from '../../../platform/database/rows';
import { isCarrierInactive } from '../carriers/tables';
import { buildMatchPredicate, PICKUP_DISTANCE_KM } from './search-predicate';
import type { VehicleSearch } from './tables';

/**
 * The best vehicles by `rankVehicles`, in the smallest radius that has any. Each radius and vehicle
 * class is one index scan, and the query stops as soon as it has `search.vehicleCount` rows.
 */
export async function findBestVehicleIds(
  { db, clock }: Context,
  search: VehicleSearch,
): Promise<string[]> {
  const limit = sql.lit(search.vehicleCount);
  const classLengths = VEHICLE_LENGTHS_M.filter((lengthM) => lengthM >= search.minLengthM);
  const rings = SEARCH_RADII_KM.map((outerKm, index) => ({
    innerKm: SEARCH_RADII_KM[index - 1] ?? -1,
    outerKm,
    ...getDegreeSpans(search, outerKm),
  })).filter(({ outerKm }) => outerKm <= search.maxRadiusKm);

  const { rows } = await sql<{ vehicleId: string; outerKm: number }>`
    select vehicle_id, outer_km
    from (select * from ${toRecordSet('vehicleSearches', [search])} limit 1) as search
    cross join lateral (
      select best_in_ring.*, outer_km
      from rows from (
        json_to_recordset(${JSON.stringify(rings)})
          as ("innerKm" float8, "outerKm" float8, "latSpan" float8, "lngSpan" float8)
      ) with ordinality as ring (inner_km, outer_km, lat_span, lng_span, ring_rank)
      cross join lateral (
        select best_in_class.*, class_rank
        from unnest(${classLengths}::float8[]) with ordinality as class (length_m, class_rank)
        cross join lateral (
          select vehicle_id, vacancy.length_m, distance_km,
            -array_position(search.coldest_bands, vacancy.coldest_band) as band_rank
          from vacancies as vacancy, lateral (select ${PICKUP_DISTANCE_KM} as distance_km) as distance
          where vacancy.class_length_m = class.length_m
            and vacancy.lat between search.lat - lat_span and search.lat + lat_span
            and vacancy.lng between search.lng - lng_span and search.lng + lng_span
            and ${buildMatchPredicate(clock.now())}
            and distance_km > inner_km and distance_km <= outer_km
          order by length_m, band_rank, distance_km, vehicle_id
          limit ${limit}
        ) as best_in_class
        order by class_rank
        limit ${limit}
      ) as best_in_ring
      order by ring_rank
      limit ${limit}
    ) as best
    order by outer_km, length_m, band_rank, distance_km, vehicle_id
  `.execute(db);

  return rows.filter(({ outerKm }) => outerKm === rows[0]?.outerKm).map((row) => row.vehicleId);
}

/** Whether an active carrier's vehicle could carry `order`, ignoring location and availability. */
export async function hasCapableVehicle({ db }: Context, order: MatchOrder): Promise<boolean> {
  const vehicle = await db
    .selectFrom('vehicles')
    .select('id')
    .where(sql<boolean>`length_m >= ${order.vehicleLengthM ?? 0}`)
    .where('coldestBand', 'in', listCapableBands(order.tempBand))
    .where('payloadKg', '>=', order.weightKg)
    .where('volumeM3', '>=', order.volumeM3)
    .where((eb) => eb.not(isCarrierInactive('vehicles.carrierId')))
    .limit(1)
    .executeTakeFirst();
  return vehicle !== undefined;
}
