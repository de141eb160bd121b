import { EARTH_RADIUS_KM, type Point } from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';

import type { VacancyRow, VehicleSearch } from './tables';

/** Returns a field of `Row` as an SQL operand: a column reference or a parameter value. */
export type Operands<Row> = (field: keyof Row & string) => unknown;

/** The haversine formula. */
export function buildDistanceKm(from: Operands<Point>, to: Operands<Point>): RawBuilder<number> {
  return sql`${sql.lit(2 * EARTH_RADIUS_KM)} * asin(sqrt(least(1,
    sin(radians(${from('lat')} - ${to('lat')}) / 2) ^ 2
      + cos(radians(${from('lat')})) * cos(radians(${to('lat')}))
        * sin(radians(${from('lng')} - ${to('lng')}) / 2) ^ 2
  )))`;
}

/** Selects what `canReceiveOffer` accepts, except the vehicles that `search` has already asked. */
export function buildSearchPredicate(
  vacancy: Operands<VacancyRow>,
  search: Operands<VehicleSearch>,
): RawBuilder<boolean> {
  return sql`
    ${vacancy('lengthM')} >= ${search('minLengthM')}
    and ${vacancy('coldestBand')} = any(${search('coldestBands')})
    and ${vacancy('sharingKey')} = any(${search('sharingKeys')})
    and ${vacancy('payloadKg')} >= ${search('weightKg')}
    and ${vacancy('volumeM3')} >= ${search('volumeM3')}
    and ${vacancy('windowStart')} < ${search('windowEnd')}
    and ${vacancy('windowEnd')} > ${search('windowStart')}
    and ${vacancy('vehicleId')} <> all(${search('excludedVehicleIds')})
    and ${search('userId')} <> all(${vacancy('excludedUserIds')})
  `;
}
