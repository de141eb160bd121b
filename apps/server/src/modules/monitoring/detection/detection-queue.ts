import { HOUR, SENSOR_TIMEOUT, toInstant, type TimeRange } from '@coldchain/domain';
import { sql } from 'kysely';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';

import type { Context } from '../../../platform/context';

const MAX_ENTRIES_PER_BATCH = 5000;
const MAX_READINGS_PER_BATCH = 100_000;
/** New readings further apart than this are examined separately, to skip the stored ones between. */
const MAX_GAP_IN_RANGE = HOUR;

/** The new readings of one sensor. */
export interface QueuedChange {
  sensorKey: number;
  /** Oldest first. */
  ranges: TimeRange[];
  readingCount: number;
  /** Whether any is out of band. */
  mayStartRun: boolean;
}

/** The valid readings of one commit, as parallel arrays. */
interface QueueEntry {
  sensorKeys: number[];
  timesMs: number[];
  mayStartRun: boolean[];
}

async function selectBatch({ db }: Context): Promise<{ entryIds: number[]; hasMore: boolean }> {
  const { rows: entries } = await sql<{ id: number; readingCount: number }>`
    select id, reading_count from detection_queue order by id limit ${MAX_ENTRIES_PER_BATCH}
  `.execute(db);

  const entryIds: number[] = [];
  let readingCount = 0;
  for (const entry of entries) {
    if (readingCount >= MAX_READINGS_PER_BATCH) return { entryIds, hasMore: true };
    entryIds.push(entry.id);
    readingCount += entry.readingCount;
  }
  return { entryIds, hasMore: entries.length === MAX_ENTRIES_PER_BATCH };
}

async function deleteEntries({ db }: Context, entryIds: number[]): Promise<QueueEntry[]> {
  // The driver parses JSON much faster than it parses arrays.
  const { rows } = await sql<QueueEntry>`
    delete from detection_queue where id = any(${entryIds})
    returning to_json(sensor_keys) as sensor_keys, to_json(times_ms) as times_ms,
      to_json(may_start_run) as may_start_run
  `.execute(db);
  return rows;
}

/** The keys of the sensors that have a backlog, or a run that had not ended before `fromMs`. */
async function findActiveSensors({ db }: Context, fromMs: number): Promise<Set<number>> {
  const { rows } = await sql<{ sensorKeys: number[] }>`
    select to_json(array(
      select sensor_key from runs where ended_at is null or ended_at >= ${toInstant(fromMs)}
      union
      select sensor_key from detection_backlog
    )) as sensor_keys
  `.execute(db);
  return new Set(rows[0]?.sensorKeys);
}

function groupIntoRanges(timesMs: number[]): TimeRange[] {
  const ranges: { fromMs: number; toMs: number }[] = [];

  for (const timeMs of sortBy(timesMs)) {
    const range = ranges.at(-1);
    if (range && timeMs - range.toMs <= MAX_GAP_IN_RANGE) range.toMs = timeMs;
    else ranges.push({ fromMs: timeMs, toMs: timeMs });
  }
  return ranges.map(({ fromMs, toMs }) => ({ from: toInstant(fromMs), to: toInstant(toMs) }));
}

/** Most readings are recent, in band and from a sensor with no run, so they change nothing. */
async function listChanges(context: Context, entries: QueueEntry[]): Promise<QueuedChange[]> {
  const oldestTimeMs = min(entries.map(({ timesMs }) => min(timesMs))) ?? 0;
  const recentFromMs = Math.max(oldestTimeMs, Date.parse(context.clock.now()) - SENSOR_TIMEOUT);
  const activeSensors = await findActiveSensors(context, recentFromMs);
  const changes = new Map<number, { timesMs: number[]; mayStartRun: boolean }>();

  for (const entry of entries) {
    entry.sensorKeys.forEach((sensorKey, index) => {
      const timeMs = entry.timesMs[index] as number;
      const mayStartRun = entry.mayStartRun[index] as boolean;
      if (!mayStartRun && timeMs >= recentFromMs && !activeSensors.has(sensorKey)) return;

      const change = changes.get(sensorKey) ?? { timesMs: [], mayStartRun };
      change.timesMs.push(timeMs);
      change.mayStartRun ||= mayStartRun;
      changes.set(sensorKey, change);
    });
  }

  return [...changes].map(([sensorKey, { timesMs, mayStartRun }]) => ({
    sensorKey,
    ranges: groupIntoRanges(timesMs),
    readingCount: timesMs.length,
    mayStartRun,
  }));
}

/** Removes a batch from the queue, and returns one change for each sensor that it may affect. */
export async function dequeueChanges(
  transaction: Context,
): Promise<{ changes: QueuedChange[]; hasMore: boolean }> {
  const { entryIds, hasMore } = await selectBatch(transaction);
  if (entryIds.length === 0) return { changes: [], hasMore };

  const entries = await deleteEntries(transaction, entryIds);
  return { changes: await listChanges(transaction, entries), hasMore };
}
