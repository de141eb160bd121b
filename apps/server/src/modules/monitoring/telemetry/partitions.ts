import { DAY, toInstant } from '@coldchain/domain';
import { sql } from 'kysely';
import partition from 'lodash/partition';

import type { Context } from '../../../platform/context';

export type TelemetryTable = 'readings' | 'positions';

const getEpochDay = ({ timeMs }: { timeMs: number }): number => Math.floor(timeMs / DAY);

/** Creates the partition for `epochDay`. Resolves with false if an operator has detached it. */
async function preparePartition(
  { db }: Context,
  table: TelemetryTable,
  epochDay: number,
): Promise<boolean> {
  const instant = toInstant(epochDay * DAY);
  const partitionName = `${table}_${instant.slice(0, 7).replace('-', '_')}`;
  await sql`call create_telemetry_partitions(${instant})`.execute(db);

  const { rows } = await sql<{ isAttached: boolean }>`
    select exists (
      select from pg_inherits where inhrelid = to_regclass(${partitionName}) and not inhdetachpending
    ) as is_attached
  `.execute(db);
  return rows.some(({ isAttached }) => isAttached);
}

/** Splits `rows` by whether their month can be written. `writableDays` caches the days that can. */
export async function partitionByWritableMonth<Row extends { timeMs: number }>(
  context: Context,
  { table, writableDays }: { table: TelemetryTable; writableDays: Set<number> },
  rows: Row[],
): Promise<[writableRows: Row[], archivedRows: Row[]]> {
  const archivedDays = new Set<number>();

  for (const epochDay of new Set(rows.map(getEpochDay))) {
    const isWritable =
      writableDays.has(epochDay) || (await preparePartition(context, table, epochDay));
    (isWritable ? writableDays : archivedDays).add(epochDay);
  }
  return partition(rows, (row) => !archivedDays.has(getEpochDay(row)));
}
