/** SQL over two aliases: `vacancy`, a row of `vacancies`, and `search`, a row of `vehicle_searches`. */
import {
  DRIVING_SEC_PER_REST,
  EARTH_RADIUS_KM,
  REST_SEC,
  SECONDS_PER_STRAIGHT_LINE_KM,
  type Instant,
} from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';

/** The haversine formula. Each prefix, followed by `lat` or `lng`, names a column. */
function selectDistanceKm(fromPrefix: string, toPrefix: string): RawBuilder<number> {
  const [fromLat, fromLng] = [sql.ref(`${fromPrefix}lat`), sql.ref(`${fromPrefix}lng`)];
  const [toLat, toLng] = [sql.ref(`${toPrefix}lat`), sql.ref(`${toPrefix}lng`)];

  return sql`${sql.lit(2 * EARTH_RADIUS_KM)} * asin(sqrt(least(1,
    sin(radians(${fromLat} - ${toLat}) / 2) ^ 2
      + cos(radians(${fromLat})) * cos(radians(${toLat}))
        * sin(radians(${fromLng} - ${toLng}) / 2) ^ 2
  )))`;
}

/** The travel time of the domain's `canTravelInTime`. */
function selectTravelSec(distanceKm: RawBuilder<number>): RawBuilder<number> {
  const drivingSec = sql`${distanceKm} * ${sql.lit(SECONDS_PER_STRAIGHT_LINE_KM)}`;
  const restCount = sql`greatest(0, ceil(${drivingSec} / ${sql.lit(DRIVING_SEC_PER_REST)}) - 1)`;
  return sql`${drivingSec} + ${restCount} * ${sql.lit(REST_SEC)}`;
}

export const PICKUP_DISTANCE_KM = selectDistanceKm('vacancy.', 'search.');
const NEXT_PICKUP_DISTANCE_KM = selectDistanceKm('search.end_', 'vacancy.next_');

/** The travel conditions imply the first two, which the index can evaluate. */
const CONTAINS_PERIOD = sql<boolean>`
  vacancy.free_from <= search.window_start and vacancy.free_until >= search.end_at
  and ${selectTravelSec(PICKUP_DISTANCE_KM)}
    <= date_part('epoch', search.window_start - vacancy.free_from)
  and ${selectTravelSec(NEXT_PICKUP_DISTANCE_KM)}
    <= date_part('epoch', vacancy.free_until - search.end_at)
`;

/** Selects what `canReceiveOffer` accepts, except the vehicles that `search` has already asked. */
export function buildMatchPredicate(now: Instant): RawBuilder<boolean> {
  return sql`
    vacancy.length_m >= search.min_length_m
    and vacancy.coldest_band = any(search.coldest_bands)
    and vacancy.sharing_key = any(search.sharing_keys)
    and greatest(vacancy.min_setpoint_celsius, search.min_setpoint_celsius)
      <= least(vacancy.max_setpoint_celsius, search.max_setpoint_celsius)
    and vacancy.payload_kg >= search.weight_kg and vacancy.volume_m3 >= search.volume_m3
    and vacancy.window_start < search.window_end and vacancy.window_end > search.window_start
    and vacancy.vehicle_id <> all(search.excluded_vehicle_ids)
    and search.account_id <> all(vacancy.excluded_account_ids)
    and vacancy.expires_at > ${now} and ${CONTAINS_PERIOD}
    and ${selectTravelSec(PICKUP_DISTANCE_KM)}
      <= date_part('epoch', search.window_end - ${now}::timestamptz)
  `;
}
