import {
  EARTH_RADIUS_KM,
  getBoundingBox,
  listCapableBands,
  listVehicleTypesByRank,
  rankVehicles,
  type MatchOrder,
  type MatchVehicle,
  type Point,
} from '@coldchain/domain';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy';

import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/rows';
import type { VehicleRow } from '../carriers/tables';
import { IS_ASSIGNED } from '../orders/read-order';

export type LoadedVehicle = VehicleRow & MatchVehicle;

interface VehicleSearch {
  order: MatchOrder & { pickup: Point };
  radiusKm: number;
  excludedIds: readonly string[];
  count: number;
}

export async function attachActiveOrders(
  { db }: Context,
  vehicles: VehicleRow[],
): Promise<LoadedVehicle[]> {
  if (vehicles.length === 0) return [];

  const orders = await db
    .selectFrom('orders')
    .select(['vehicleId', 'serviceType', 'vehicleLengthM', 'cityCodes', 'tempBand'])
    .select(['weightKg', 'volumeM3', 'windowStart', 'windowEnd'])
    .select(sql<boolean>`status = 'in_transit'`.as('departed'))
    .where(
      isAnyOf(
        'vehicleId',
        vehicles.map(({ id }) => id),
      ),
    )
    .where(IS_ASSIGNED)
    .execute();

  const ordersByVehicleId = groupBy(orders, 'vehicleId');
  return vehicles.map((vehicle) => ({
    ...vehicle,
    activeOrders: ordersByVehicleId[vehicle.id] ?? [],
  }));
}

/**
 * The first `limit` vehicles in rank order that might be eligible. Vehicle types are searched one
 * at a time in rank order, so the query stops reading as soon as it has enough.
 */
async function findCandidates(
  { db }: Context,
  { order, radiusKm, excludedIds }: VehicleSearch,
  limit: number,
): Promise<VehicleRow[]> {
  const { lat, lng } = order.pickup;
  const box = getBoundingBox(order.pickup, radiusKm);
  const types = listVehicleTypesByRank(order);

  const { rows } = await sql<VehicleRow>`
    select nearest.*
    from unnest(
      ${types.map(({ lengthM }) => lengthM)}::float8[],
      ${types.map(({ coldestBand }) => coldestBand)}::text[]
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
        and lat between ${box.minLat} and ${box.maxLat}
        and lng between ${box.minLng} and ${box.maxLng}
        and payload_kg >= ${order.weightKg} and volume_m3 >= ${order.volumeM3}
        and id <> all(${excludedIds}::uuid[]) and distance_km <= ${radiusKm}
      order by distance_km, id
      limit ${limit}
    ) as nearest
    order by type.rank, distance_km, id
    limit ${limit}
  `.execute(db);
  return rows;
}

/** Returns what `rankVehicles` would return first over all vehicles, without loading them all. */
export async function findBestVehicles(
  context: Context,
  search: VehicleSearch,
): Promise<LoadedVehicle[]> {
  for (let limit = search.count * 2; ; limit *= 4) {
    const candidates = await findCandidates(context, search, limit);
    const vehicles = await attachActiveOrders(context, candidates);
    const ranked = rankVehicles(vehicles, search.order, search.radiusKm);

    const isExhausted = candidates.length < limit;
    if (isExhausted || ranked.length >= search.count) return ranked.slice(0, search.count);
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
