/** Loads what a change can affect, which is bounded however long the sensor's history is. */
import { getTempLimits, type Instant, type Reading, type TimeRange } from '@coldchain/domain';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import { IS_VALID_READING, isReadingOutOfBand } from '../telemetry/reading-predicates';
import type { LockedOrder } from './order-isolation';
import type { RunRow } from './tables';

/** A range in which a sensor's stored runs may not match its readings. */
export interface SensorChange extends TimeRange {
  sensorKey: number;
  sensorId: string;
  order: LockedOrder;
}

export interface LoadedChange extends SensorChange {
  /** Consecutive valid readings, from the end of a run that is open at `from` to the first after `to`. */
  readings: Reading[];
  /** The stored runs that `readings` touch. */
  runs: RunRow[];
  /** If the limit cut `readings` short, the time from which the rest must be loaded. */
  resumeAt: Instant | null;
}

const RUN_OPEN_AT_START = sql`(
  select * from (
    select * from runs where sensor_key = change.key and started_at <= change.from_at
    order by started_at desc
    limit 1
  ) as last_run
  where change.from_at <= coalesce(recovered_at, 'infinity')
) as open_run`;

async function loadReadings(
  { db }: Context,
  changes: SensorChange[],
  limit: number,
): Promise<Record<number, Reading[]>> {
  const isInRecord = sql`
    sensor_key = change.key and at between picked_up_at and unloaded_at and ${IS_VALID_READING}
  `;

  const { rows } = await sql<Reading & { sensorKey: number }>`
    select change.key as sensor_key, change.sensor_id, at, celsius
    from unnest(
      ${map(changes, 'sensorKey')}::bigint[],
      ${map(changes, 'sensorId')}::text[],
      ${map(changes, 'from')}::timestamptz[],
      ${map(changes, 'to')}::timestamptz[],
      ${changes.map(({ order }) => order.pickedUpAt)}::timestamptz[],
      ${changes.map(({ order }) => order.unloadedAt ?? 'infinity')}::timestamptz[]
    ) as change (key, sensor_id, from_at, to_at, picked_up_at, unloaded_at)
    left join lateral ${RUN_OPEN_AT_START} on true
    cross join lateral (
      select at, celsius from readings
      where ${isInRecord} and at >= least(from_at, open_run.last_at) and at <= coalesce(
        (select at from readings where ${isInRecord} and at > to_at order by at limit 1),
        to_at
      )
      order by at
      limit ${limit}
    ) as reading
    order by change.key, at
  `.execute(db);
  return groupBy(rows, 'sensorKey');
}

async function loadRuns(
  { db }: Context,
  changes: (TimeRange & { sensorKey: number })[],
): Promise<Record<number, RunRow[]>> {
  const { rows } = await sql<RunRow>`
    select run.*
    from unnest(
      ${map(changes, 'sensorKey')}::bigint[],
      ${map(changes, 'from')}::timestamptz[],
      ${map(changes, 'to')}::timestamptz[]
    ) as change (key, from_at, to_at)
    left join lateral ${RUN_OPEN_AT_START} on true
    cross join lateral (
      select * from runs
      where sensor_key = change.key and started_at between least(from_at, open_run.started_at) and to_at
      order by started_at
    ) as run
  `.execute(db);
  return groupBy(rows, 'sensorKey');
}

export async function loadChanges<Change extends SensorChange>(
  context: Context,
  changes: Change[],
  maxReadingsPerSensor: number,
): Promise<(Change & LoadedChange)[]> {
  const readingsBySensor = await loadReadings(context, changes, maxReadingsPerSensor);

  const loadedChanges = changes.map((change) => {
    const readings = readingsBySensor[change.sensorKey] ?? [];
    const lastAt = readings.at(-1)?.at ?? change.to;
    const isTruncated = readings.length === maxReadingsPerSensor && lastAt <= change.to;
    const to = lastAt > change.to ? lastAt : change.to;
    return { ...change, to, readings, resumeAt: isTruncated ? lastAt : null };
  });

  const runsBySensor = await loadRuns(
    context,
    loadedChanges.map((change) => ({ ...change, to: change.resumeAt ?? change.to })),
  );
  return loadedChanges.map((change) => ({ ...change, runs: runsBySensor[change.sensorKey] ?? [] }));
}

/**
 * The readings that stand for the part of a run in `range`: its first, last, lowest and highest, and
 * the reading at `range.to`, which may be its recovery.
 */
export async function loadKeyReadings(
  { db }: Context,
  { sensorKey, sensorId, order }: SensorChange,
  range: TimeRange,
): Promise<Reading[]> {
  const { rows } = await sql<Omit<Reading, 'sensorId'>>`
    with part as (
      select at, celsius from readings
      where sensor_key = ${sensorKey} and at between ${range.from} and ${range.to}
        and at between ${order.pickedUpAt} and ${order.unloadedAt ?? 'infinity'}
    ),
    out_of_band as (select * from part where ${isReadingOutOfBand(getTempLimits(order))})
    (select * from out_of_band order by at limit 1)
    union (select * from out_of_band order by at desc limit 1)
    union (select * from out_of_band order by celsius, at limit 1)
    union (select * from out_of_band order by celsius desc, at limit 1)
    union (select * from part where at = ${range.to})
  `.execute(db);
  return rows.map((row) => ({ ...row, sensorId }));
}
