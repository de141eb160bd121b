import { SUSPECT_PLATEAU_DURATION, type Instant, type Plateau } from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../../platform/context';
import { toInterval } from '../../../platform/database/rows';
import { IS_VALID_READING } from './reading-predicates';
import type { RecordSensor } from './record-sensors';

export interface PlateauSearch {
  sensor: RecordSensor;
  /** Earlier readings are ignored. */
  from: Instant;
  /** A plateau that readings from this time on cannot have made suspect may be left out. */
  changedFrom?: Instant;
}

/**
 * Write a computed bound in `predicate` as a subquery. Under row-level security, an expression that
 * is not leakproof cannot be an index condition, and each lookup would scan the sensor's readings.
 */
function selectReading(
  predicate: RawBuilder<unknown>,
  direction: 'asc' | 'desc',
): RawBuilder<unknown> {
  return sql`(
    select at, celsius from readings
    where sensor_key = search.key and at between search.from_at and search.to_at
      and ${IS_VALID_READING} and ${predicate}
    order by at ${sql.raw(direction)}
    limit 1
  )`;
}

/**
 * Finds each sensor's last plateau and all that last `SUSPECT_PLATEAU_DURATION`, among some shorter
 * ones. It samples the series at that interval and reads outward only while the value repeats, so a
 * sensor that varies costs a few index lookups per interval.
 */
export async function findPlateaus(
  { db }: Context,
  searches: readonly PlateauSearch[],
): Promise<(Plateau & { orderId: string })[]> {
  const interval = toInterval(SUSPECT_PLATEAU_DURATION);

  const { rows } = await sql<Plateau & { orderId: string }>`
    select order_id, sensor_id, sample.celsius, previous.celsius as previous_celsius,
      first.at as "from", last.at as "to"
    from unnest(
      ${searches.map(({ sensor }) => sensor.key)}::bigint[],
      ${searches.map(({ sensor }) => sensor.orderId)}::uuid[],
      ${searches.map(({ sensor }) => sensor.sensorId)}::text[],
      ${searches.map(({ from }) => from)}::timestamptz[],
      ${searches.map(({ from, changedFrom }) => changedFrom ?? from)}::timestamptz[],
      ${searches.map(({ sensor }) => sensor.lastAt)}::timestamptz[]
    ) as search (key, order_id, sensor_id, from_at, changed_from, to_at)
    -- Counted from a reading, not from changed_from, because a plateau can span a gap of any length.
    left join lateral ${selectReading(sql`at < changed_from`, 'desc')} as last_checked on true
    cross join generate_series(to_at, coalesce(last_checked.at - ${interval}, from_at), -${interval}) as sampled_at
    cross join lateral ${selectReading(sql`at <= sampled_at and at > (select sampled_at - ${interval})`, 'desc')} as sample
    left join lateral ${selectReading(sql`at <= (select sampled_at - ${interval})`, 'desc')} as earlier_sample on true
    -- A plateau that includes the earlier sample is found from that one.
    cross join lateral ${selectReading(
      sql`at between (select coalesce(earlier_sample.at, from_at)) and sample.at and celsius <> sample.celsius`,
      'desc',
    )} as previous
    cross join lateral ${selectReading(sql`at > previous.at`, 'asc')} as first
    left join lateral ${selectReading(sql`at > sample.at and celsius <> first.celsius`, 'asc')} as next on true
    cross join lateral ${selectReading(sql`at < (select coalesce(next.at, 'infinity'))`, 'desc')} as last
    order by first.at
  `.execute(db);
  return rows;
}
