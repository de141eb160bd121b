import type { Instant } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { toRecordSet } from '../../platform/database/rows';
import type { RunRow } from './tables';

/** An open run that has only grown longer, up to `newLastAt`. It can raise no alert. */
interface Extension {
  run: RunRow;
  newLastAt: Instant;
}

function isExtension(oldRun: RunRow, newRun: RunRow): boolean {
  return (
    oldRun.endedAt === null &&
    newRun.endedAt === null &&
    newRun.startedAt === oldRun.startedAt &&
    newRun.confirmedAt === oldRun.confirmedAt &&
    newRun.peakCelsius === oldRun.peakCelsius
  );
}

/** Also extends the record of each run that has alerted. Neither update changes an indexed column. */
async function extendRuns({ db }: Context, extensions: Extension[]): Promise<void> {
  if (extensions.length === 0) return;

  await sql`
    with extended as (
      update runs set last_at = new_last_at
      from unnest(
        ${extensions.map(({ run }) => run.sensorKey)}::bigint[],
        ${extensions.map(({ run }) => run.startedAt)}::timestamptz[],
        ${extensions.map(({ newLastAt }) => newLastAt)}::timestamptz[]
      ) as extension (key, start, new_last_at)
      where sensor_key = extension.key and started_at = extension.start
      returning order_id, sensor_id, started_at, last_at
    )
    update alerted_excursions as records set last_at = extended.last_at
    from extended
    where records.order_id = extended.order_id and records.sensor_id = extended.sensor_id
      and records.last_at between extended.started_at and extended.last_at
  `.execute(db);
}

async function deleteRuns({ db }: Context, runs: RunRow[]): Promise<void> {
  if (runs.length === 0) return;

  await sql`
    delete from runs
    using unnest(
      ${runs.map(({ sensorKey }) => sensorKey)}::bigint[],
      ${runs.map(({ startedAt }) => startedAt)}::timestamptz[]
    ) as old_run (key, start)
    where sensor_key = old_run.key and started_at = old_run.start
  `.execute(db);
}

async function insertRuns({ db }: Context, runs: RunRow[]): Promise<void> {
  if (runs.length === 0) return;

  await sql`insert into runs select * from ${toRecordSet('runs', runs)}`.execute(db);
}

/**
 * Returns the old and new runs that differ by more than an extension, which is the usual change.
 * Each sensor's `oldRuns` are in order of time.
 */
export async function replaceRuns(
  transaction: Context,
  oldRuns: RunRow[],
  newRuns: RunRow[],
): Promise<RunRow[]> {
  const lastRunsBySensor = new Map(oldRuns.map((run) => [run.sensorKey, run]));
  const deletedRuns = new Set(oldRuns);
  const insertedRuns: RunRow[] = [];
  const extensions: Extension[] = [];

  for (const newRun of newRuns) {
    const run = lastRunsBySensor.get(newRun.sensorKey);
    if (run && isExtension(run, newRun)) {
      deletedRuns.delete(run);
      extensions.push({ run, newLastAt: newRun.lastAt });
    } else {
      insertedRuns.push(newRun);
    }
  }

  await extendRuns(transaction, extensions);
  await deleteRuns(transaction, [...deletedRuns]);
  await insertRuns(transaction, insertedRuns);
  return [...deletedRuns, ...insertedRuns];
}
