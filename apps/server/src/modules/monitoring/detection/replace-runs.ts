import { sql } from 'kysely';
import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';

import type { Context } from '../../../platform/context';
import { toRecordSet } from '../../../platform/database/rows';
import type { RunRow } from './tables';

function getPrimaryKey({ sensorKey, startedAt }: RunRow): string {
  return `${sensorKey} ${startedAt}`;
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

/** A run that keeps its start is updated in place, which usually writes no index entry. */
export async function replaceRuns(
  transaction: Context,
  oldRuns: RunRow[],
  newRuns: RunRow[],
): Promise<void> {
  await deleteRuns(transaction, differenceBy(oldRuns, newRuns, getPrimaryKey));

  const oldRunsByKey = keyBy(oldRuns, getPrimaryKey);
  const changedRuns = newRuns.filter((run) => !isEqual(run, oldRunsByKey[getPrimaryKey(run)]));
  if (changedRuns.length === 0) return;

  await sql`
    insert into runs select * from ${toRecordSet('runs', changedRuns)}
    on conflict (sensor_key, started_at) do update set
      last_at = excluded.last_at,
      confirmed_at = excluded.confirmed_at,
      recovered_at = excluded.recovered_at,
      ended_at = excluded.ended_at,
      peak_celsius = excluded.peak_celsius,
      opposite_peak_celsius = excluded.opposite_peak_celsius,
      last_celsius = excluded.last_celsius
  `.execute(transaction.db);
}
