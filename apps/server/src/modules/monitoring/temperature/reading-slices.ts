import {
  SENSOR_TIMEOUT,
  type FaultPeriod,
  type Instant,
  type ReadingSlice,
  type TempLimits,
  type TimeRange,
} from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../../platform/context';
import { toInterval } from '../../../platform/database/rows';
import { IS_VALID_READING, isReadingOutOfBand } from '../telemetry/reading-predicates';

interface SliceQuery {
  sensorKey: number;
  limits: TempLimits;
  range: TimeRange;
  bucketMs: number;
}

/** The reading columns are meaningful if `readingCount` > 0, the fault columns if `faultCount` > 0. */
interface SliceRow extends ReadingSlice {
  faultCount: number;
  firstFaultAt: Instant;
  lastFaultAt: Instant;
  firstFaultValue: number;
}

/** The `Sample` at `index` of a slice's parallel arrays. */
function selectSample(index: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`json_build_object(
    'timeMs', (date_part('epoch', times[${index}]) * 1000)::bigint,
    'celsius', temperatures[${index}]
  )`;
}

function toFaultSlice(row: SliceRow): FaultPeriod {
  return {
    from: row.firstFaultAt,
    to: row.lastFaultAt,
    readingCount: row.faultCount,
    reportedValue: row.firstFaultValue,
  };
}

/**
 * Summarizes one sensor's readings in one pass over its index, with no sort.
 *
 * A slice starts at a reading, and ends with its bucket or after `SENSOR_TIMEOUT`. It therefore
 * cannot contain a gap, and the recursion skips any period that has no readings.
 */
export async function loadReadingSlices(
  { db }: Context,
  { sensorKey, limits, range, bucketMs }: SliceQuery,
): Promise<{ slices: ReadingSlice[]; faultSlices: FaultPeriod[] }> {
  const bucket = toInterval(bucketMs);

  const { rows } = await sql<SliceRow>`
    with recursive slices (start_at, end_at) as (
      select ${range.from}::timestamptz, ${range.from}::timestamptz
      union all
      select at, least(
        date_bin(${bucket}, at, ${range.from}) + ${bucket},
        at + ${toInterval(SENSOR_TIMEOUT)},
        ${range.to}::timestamptz + interval '1 millisecond'
      )
      from slices
      cross join lateral (
        select at from readings
        where sensor_key = ${sensorKey} and at between end_at and ${range.to}
        order by at
        limit 1
      ) as next_reading
    )
    select
      ${selectSample(sql`1`)} as first,
      ${selectSample(sql`cardinality(times)`)} as last,
      ${selectSample(sql`array_position(temperatures, min_celsius)`)} as min,
      ${selectSample(sql`array_position(temperatures, max_celsius)`)} as max,
      coalesce(cardinality(times), 0) as reading_count, out_of_band_count, sum_celsius,
      coalesce(cardinality(fault_times), 0) as fault_count, fault_values[1] as first_fault_value,
      fault_times[1] as first_fault_at, fault_times[cardinality(fault_times)] as last_fault_at
    from slices
    cross join lateral (
      select
        array_agg(at) filter (where is_valid) as times,
        array_agg(celsius) filter (where is_valid) as temperatures,
        min(celsius) filter (where is_valid) as min_celsius,
        max(celsius) filter (where is_valid) as max_celsius,
        sum(celsius) filter (where is_valid) as sum_celsius,
        count(*) filter (where ${isReadingOutOfBand(limits)}) as out_of_band_count,
        array_agg(at) filter (where not is_valid) as fault_times,
        array_agg(celsius) filter (where not is_valid) as fault_values
      from (
        select at, celsius, ${IS_VALID_READING} as is_valid from readings
        where sensor_key = ${sensorKey} and at >= start_at and at < end_at
        order by at
      ) as slice_readings
    ) as summary
    order by start_at
  `.execute(db);

  return {
    slices: rows.filter(({ readingCount }) => readingCount > 0),
    faultSlices: rows.filter(({ faultCount }) => faultCount > 0).map(toFaultSlice),
  };
}
