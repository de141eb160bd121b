import { DAY, toInstant } from '@coldchain/domain';
import { sql } from 'kysely';
import partition from 'lodash/partition';

import type { Context } from '../../../platform/context';
import type { TelemetryTable } from '../series/stored-rows';

const getEpochDay = ({ timeMs }: { timeMs: number }): number => Math.floor(timeMs / DAY);

export function getPartitionName(table: TelemetryTable, timeMs: number): string {
  return `${table}_${toInstant(timeMs).slice(0, 7).replace('-', '_')}`;
}

/** Creates the partition for `epochDay`. Resolves with false if an operator has detached it. */
async function preparePartition(
  { db }: Context,
  table: TelemetryTable,
  epochDay: number,
): Promise<boolean> {
  const timeMs = epochDay * DAY;
  await sql`call create_telemetry_partitions(${toInstant(timeMs)})`.execute(db);

  const { rows: detachedTables } = await sql`
    select from pg_class left join pg_inherits on inhrelid = oid
    where oid = to_regclass(${getPartitionName(table, timeMs)}) and inhdetachpending is not false
  `.execute(db);
  return detachedTables.length === 0;
}

/** Splits `rows` by whether their month can be written. `writableDays` caches the days that can. */
export async function partitionByWritableMonth<Row extends { timeMs: number }>(
  context: Context,
  { table, writableDays }: { table: TelemetryTable; writableDays: Set<number> },
  rows: Row[],
): Promise<[writableRows: Row[], detachedRows: Row[]]> {
  const detachedDays = new Set<number>();

  for (const epochDay of new Set(rows.map(getEpochDay))) {
    const isWritable =
      writableDays.has(epochDay) || (await preparePartition(context, table, epochDay));
    (isWritable ? writableDays : detachedDays).add(epochDay);
  }
  return partition(rows, (row) => !detachedDays.has(getEpochDay(row)));
}
