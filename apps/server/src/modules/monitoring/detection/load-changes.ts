/** Loads what a change can affect, which is bounded however long the sensor's history is. */
import {
  getTempLimits,
  isOutOfBand,
  toInstant,
  type Instant,
  type Reading,
  type Sample,
  type TimeRange,
} from '@coldchain/domain';
import { sql } from 'kysely';
import compact from 'lodash/compact';
import find from 'lodash/find';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sortedLastIndex from 'lodash/sortedLastIndex';
import uniq from 'lodash/uniq';

import type { Context } from '../../../platform/context';
import {
  listReadings,
  streamReadings,
  type ReadingSearch,
  type SensorSource,
} from '../series/readings';
import { intersectRanges, toMsRange } from '../series/stored-rows';
import { getTripRange } from '../telemetry/monitored-order';
import type { LockedOrder } from './order-isolation';
import { loadBreakTimes } from './run-breaks';
import type { RunRow } from './tables';

/** A range in which a sensor's stored runs may not match its readings. */
export interface SensorChange extends TimeRange {
  sensorKey: number;
  sensorId: string;
  probeId: string | null;
  order: LockedOrder;
  /** Whether a transfer has replaced the readings in the range with another vehicle's. */
  isReplacement?: boolean;
}

export interface LoadedChange extends SensorChange {
  /** Consecutive valid readings, from the end of a run that is open at `from` to the first after `to`. */
  readings: Reading[];
  /** The stored runs that `readings` touch. */
  runs: RunRow[];
  /** No run continues past one of these times. Oldest first. */
  breakTimes: Instant[];
  /** If the limit cut `readings` short, the time from which the rest must be loaded. */
  resumeAt: Instant | null;
}

const RUN_OPEN_AT_START = sql`(
  select * from (
    select * from runs where sensor_key = change.key and started_at <= change.from_at
    order by started_at desc
    limit 1
  ) as last_run
  where change.from_at <= coalesce(ended_at, 'infinity')
) as open_run`;

/** The last reading of the run that is open at each change's start, by sensor key. */
async function findOpenRunEnds(
  { db }: Context,
  changes: SensorChange[],
): Promise<Map<number, Instant>> {
  const { rows } = await sql<{ key: number; lastAt: Instant }>`
    select change.key, open_run.last_at
    from unnest(
      ${map(changes, 'sensorKey')}::bigint[],
      ${map(changes, 'from')}::timestamptz[]
    ) as change (key, from_at)
    cross join lateral ${RUN_OPEN_AT_START}
  `.execute(db);
  return new Map(rows.map(({ key, lastAt }) => [key, lastAt]));
}

function toSensorSource({ sensorKey, probeId, order }: SensorChange): SensorSource {
  return { key: sensorKey, orderId: order.id, probeId };
}

/** The valid readings of the order's record from `from` to `to`. */
function toReadingSearch(change: SensorChange, from: Instant, to: Instant | null): ReadingSearch {
  const range = intersectRanges(getTripRange(change.order), toMsRange(from, to));
  return { sensor: toSensorSource(change), ...range };
}

function toReadings({ sensorId }: SensorChange, samples: Sample[]): Reading[] {
  return samples.map(({ timeMs, celsius }) => ({ sensorId, at: toInstant(timeMs), celsius }));
}

/** `readings` of each change, at its index. */
async function loadReadings(
  context: Context,
  changes: SensorChange[],
  limit: number,
): Promise<Reading[][]> {
  const openRunEnds = await findOpenRunEnds(context, changes);
  const searches = changes.map((change) => {
    const openRunEnd = openRunEnds.get(change.sensorKey) ?? change.from;
    return toReadingSearch(change, openRunEnd < change.from ? openRunEnd : change.from, null);
  });
  const results = await listReadings(context, searches, { direction: 'asc', limit });

  return changes.map((change, index) => {
    const samples = results[index] ?? [];
    const countInRange = sortedLastIndex(map(samples, 'timeMs'), Date.parse(change.to));
    return toReadings(change, samples.slice(0, countInRange + 1));
  });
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
  const readingLists = await loadReadings(context, changes, maxReadingsPerSensor);

  const loadedChanges = changes.map((change, index) => {
    const readings = readingLists[index] ?? [];
    const lastAt = readings.at(-1)?.at ?? change.to;
    const isTruncated = readings.length === maxReadingsPerSensor && lastAt <= change.to;
    const to = lastAt > change.to ? lastAt : change.to;
    return { ...change, to, readings, resumeAt: isTruncated ? lastAt : null };
  });

  const runsBySensor = await loadRuns(
    context,
    loadedChanges.map((change) => ({ ...change, to: change.resumeAt ?? change.to })),
  );
  const breakTimesBySensor = await loadBreakTimes(
    context,
    changes
      .filter(({ probeId, order }) => probeId !== null && order.transferredAt)
      .map(toSensorSource),
  );
  return loadedChanges.map((change) => ({
    ...change,
    runs: runsBySensor[change.sensorKey] ?? [],
    breakTimes: breakTimesBySensor[change.sensorKey] ?? [],
  }));
}

/**
 * The readings that stand for the part of a run in `range`: its first, last, lowest and highest, and
 * the reading at `range.to`, which may be its recovery.
 */
export async function loadKeyReadings(
  context: Context,
  change: SensorChange,
  { from, to }: TimeRange,
): Promise<Reading[]> {
  const limits = getTempLimits(change.order);
  let keySamples: Sample[] = [];
  let endSample: Sample | undefined;

  for await (const page of streamReadings(context, [toReadingSearch(change, from, to)])) {
    const samples = [...keySamples, ...page.filter(({ celsius }) => isOutOfBand(celsius, limits))];
    const extremes = [minBy(samples, 'celsius'), maxBy(samples, 'celsius')];

    keySamples = sortBy(compact([samples[0], ...extremes, samples.at(-1)]), 'timeMs');
    endSample ??= find(page, { timeMs: Date.parse(to) });
  }
  return toReadings(change, uniq(compact([...keySamples, endSample])));
}
