import { MINUTE, toInstant } from '@coldchain/domain';
import { sql } from 'kysely';
import min from 'lodash/min';

import type { Context } from '../../platform/context';
import type { SensorChange } from './changed-sensors';

const MAX_ENTRIES_PER_BATCH = 5000;
const MAX_READINGS_PER_BATCH = 500_000;
/** Bounds how many ended runs one batch loads. An older reading is checked against its own sensor. */
const MAX_RECENT_AGE = 15 * MINUTE;

/** The readings of one commit, as parallel arrays. */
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

/** The keys of the sensors that have a run that had not ended before `fromMs`. */
async function findSensorsWithRuns({ db }: Context, fromMs: number): Promise<Set<number>> {
  const { rows } = await sql<{ sensorKeys: number[] | null }>`
    select json_agg(sensor_key) as sensor_keys from runs
    where ended_at is null or ended_at >= ${toInstant(fromMs)}
  `.execute(db);
  return new Set(rows[0]?.sensorKeys);
}

/** Most readings are recent, in band and from a sensor with no run, so they change nothing. */
async function listChanges(context: Context, entries: QueueEntry[]): Promise<SensorChange[]> {
  const oldestTimeMs = min(entries.map(({ timesMs }) => min(timesMs))) ?? 0;
  const recentFromMs = Math.max(oldestTimeMs, Date.parse(context.clock.now()) - MAX_RECENT_AGE);
  const sensorsWithRuns = await findSensorsWithRuns(context, recentFromMs);
  const changes = new Map<number, SensorChange>();

  for (const entry of entries) {
    entry.sensorKeys.forEach((sensorKey, index) => {
      const timeMs = entry.timesMs[index] as number;
      const mayStartRun = entry.mayStartRun[index] as boolean;
      if (!mayStartRun && timeMs >= recentFromMs && !sensorsWithRuns.has(sensorKey)) return;

      const change = changes.get(sensorKey) ?? { sensorKey, fromMs: timeMs, mayStartRun };
      change.fromMs = Math.min(change.fromMs, timeMs);
      change.mayStartRun ||= mayStartRun;
      changes.set(sensorKey, change);
    });
  }
  return [...changes.values()];
}

/** Removes a batch from the queue, and returns one change for each sensor that it may affect. */
export async function dequeueChanges(
  transaction: Context,
): Promise<{ changes: SensorChange[]; hasMore: boolean }> {
  const { entryIds, hasMore } = await selectBatch(transaction);
  if (entryIds.length === 0) return { changes: [], hasMore };

  const entries = await deleteEntries(transaction, entryIds);
  return { changes: await listChanges(transaction, entries), hasMore };
}
