/** SQL over two aliases: `vacancy`, a row of `vacancies`, and `search`, a row of `vehicle_searches`. */
import { EARTH_RADIUS_KM } from '@coldchain/domain';
import { sql } from 'kysely';

/** The haversine formula. */
export const PICKUP_DISTANCE_KM = sql<number>`${sql.lit(2 * EARTH_RADIUS_KM)} * asin(sqrt(least(1,
  sin(radians(vacancy.lat - search.lat) / 2) ^ 2
    + cos(radians(vacancy.lat)) * cos(radians(search.lat))
      * sin(radians(vacancy.lng - search.lng) / 2) ^ 2
)))`;

/** Selects what `canReceiveOffer` accepts, except the vehicles that `search` has already asked. */
export const VACANCY_MATCHES_SEARCH = sql<boolean>`
  vacancy.length_m >= search.min_length_m
  and vacancy.coldest_band = any(search.coldest_bands)
  and vacancy.sharing_key = any(search.sharing_keys)
  and vacancy.payload_kg >= search.weight_kg and vacancy.volume_m3 >= search.volume_m3
  and vacancy.window_start < search.window_end and vacancy.window_end > search.window_start
  and vacancy.vehicle_id <> all(search.excluded_vehicle_ids)
  and search.account_id <> all(vacancy.excluded_account_ids)
`;
