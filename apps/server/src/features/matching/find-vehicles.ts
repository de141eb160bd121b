import {
  computeHaversineKm,
  EARTH_RADIUS_KM,
  getDegreeSpans,
  listCapableBands,
  listVehicleTypesByRank,
  rankVehicles,
  SEARCH_RADII_KM,
  type MatchOrder,
  type MatchVehicle,
  type Point,
} from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import type { VehicleRow } from '../carriers/tables';
import { IS_ASSIGNED } from '../orders/read-order';

export type LoadedVehicle = VehicleRow & MatchVehicle;

interface VehicleSearch {
  order: MatchOrder & { pickup: Point };
  /** The radius widens no further once it includes this distance. */
  maxDistanceKm: number;
  excludedIds: readonly string[];
  count: number;
}

/** Selected beside the columns of `vehicles`, it makes a row a `LoadedVehicle`. */
export const ACTIVE_ORDERS = sql<MatchVehicle['activeOrders']>`to_json(array(
  select json_build_object(
    'serviceType', service_type, 'vehicleLengthM', vehicle_length_m, 'cityCodes', city_codes,
    'tempBand', temp_band, 'weightKg', weight_kg, 'volumeM3', orders.volume_m3,
    'windowStart', to_instant(window_start), 'windowEnd', to_instant(window_end),
    'departed', status = 'in_transit'
  )
  from orders where orders.vehicle_id = vehicles.id and ${IS_ASSIGNED}
))`.as('activeOrders');

/**
 * The first `limit` vehicles that might be eligible, by radius and then by rank. Each radius and
 * vehicle type is one index scan, and the query stops as soon as it has enough rows.
 */
async function findCandidates(
  { db }: Context,
  { order, maxDistanceKm, excludedIds }: VehicleSearch,
  limit: number,
): Promise<LoadedVehicle[]> {
  const { lat, lng } = order.pickup;
  const types = listVehicleTypesByRank(order);
  const rings = SEARCH_RADII_KM.map((outerKm, index) => ({
    innerKm: SEARCH_RADII_KM[index - 1] ?? -1,
    outerKm,
    ...getDegreeSpans(order.pickup, outerKm),
  })).filter(({ innerKm }) => innerKm < maxDistanceKm);

  const { rows } = await sql<LoadedVehicle>`
    select vehicles.*, ${ACTIVE_ORDERS}
    from rows from (
      json_to_recordset(${JSON.stringify(rings)})
        as ("innerKm" float8, "outerKm" float8, "latSpan" float8, "lngSpan" float8)
    ) with ordinality as ring (inner_km, outer_km, lat_span, lng_span, rank)
    cross join lateral (
      select nearest.*
      from rows from (
        json_to_recordset(${JSON.stringify(types)}) as ("lengthM" float8, "coldestBand" text)
      ) with ordinality as type (length_m, coldest_band, rank)
      cross join lateral (
        select vehicles.*, distance_km
        from vehicles, lateral (
          select ${2 * EARTH_RADIUS_KM} * asin(sqrt(least(1,
            sin(radians(lat - ${lat}) / 2) ^ 2
              + cos(radians(lat)) * cos(radians(${lat})) * sin(radians(lng - ${lng}) / 2) ^ 2
          ))) as distance_km
        ) as distance
        where available and length_m = type.length_m and coldest_band = type.coldest_band
          and lat between ${lat} - lat_span and ${lat} + lat_span
          and lng between ${lng} - lng_span and ${lng} + lng_span
          and payload_kg >= ${order.weightKg} and volume_m3 >= ${order.volumeM3}
          and distance_km > inner_km and distance_km <= outer_km
          and id <> all(${excludedIds}::uuid[])
        order by distance_km, id
        limit ${sql.lit(limit)}
      ) as nearest
      order by type.rank
      limit ${sql.lit(limit)}
    ) as vehicles
    order by ring.rank
    limit ${sql.lit(limit)}
  `.execute(db);
  return rows;
}

/** The best of `rankVehicles` in the smallest radius that has an eligible vehicle. */
export async function findBestVehicles(
  context: Context,
  search: VehicleSearch,
): Promise<LoadedVehicle[]> {
  const { order, count } = search;

  for (let limit = count + 2; ; limit *= 4) {
    const candidates = await findCandidates(context, search, limit);
    const hasAllCandidates = candidates.length < limit;
    const farthestKm = Math.max(
      ...candidates.map((vehicle) => computeHaversineKm(vehicle, order.pickup)),
    );

    for (const radiusKm of SEARCH_RADII_KM) {
      const ranked = rankVehicles(candidates, order, radiusKm).slice(0, count);
      const isRadiusComplete = hasAllCandidates || farthestKm > radiusKm;
      if (ranked.length === count || (ranked.length > 0 && isRadiusComplete)) return ranked;
    }
    if (hasAllCandidates) return [];
  }
}

/** Whether any registered vehicle could carry `order`, ignoring location and availability. */
export async function hasCapableVehicle({ db }: Context, order: MatchOrder): Promise<boolean> {
  const vehicle = await db
    .selectFrom('vehicles')
    .select('id')
    .where(sql<boolean>`length_m >= ${order.vehicleLengthM ?? 0}`)
    .where('coldestBand', 'in', listCapableBands(order.tempBand))
    .where('payloadKg', '>=', order.weightKg)
    .where('volumeM3', '>=', order.volumeM3)
    .limit(1)
    .executeTakeFirst();
  return vehicle !== undefined;
}
