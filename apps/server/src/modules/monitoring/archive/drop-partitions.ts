/** Vacuum shrinks an emptied partition to nothing, but never its index. Dropping it frees both. */
import { sql } from 'kysely';

import { runInTransaction, type Context } from '../../../platform/context';
import type { TelemetryTable } from '../series/stored-rows';
import { getPartitionName } from '../telemetry/partitions';

/** Ingest waits behind the request for the lock. */
const LOCK_TIMEOUT_MS = 100;

function dropIfEmpty(context: Context, table: TelemetryTable, name: string): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    await sql`select set_config('lock_timeout', ${LOCK_TIMEOUT_MS}, true)`.execute(db);
    await sql`lock table only ${sql.table(table)}`.execute(db);

    const { rows } = await sql`select from ${sql.table(name)} limit 1`.execute(db);
    if (rows.length === 0) await sql`drop table ${sql.table(name)}`.execute(db);
  });
}

/** Drops the empty partitions of the months before that of `cutoffMs`. One that is in use stays. */
export async function dropEmptyPartitions(
  context: Context,
  table: TelemetryTable,
  cutoffMs: number,
): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_inherits join pg_class on oid = inhrelid
    where inhparent = ${table}::regclass and relname < ${getPartitionName(table, cutoffMs)}
      and pg_relation_size(oid) = 0
  `.execute(context.db);

  for (const { name } of rows) {
    await dropIfEmpty(context, table, name).catch((error: unknown) =>
      context.log.warn({ err: error, partition: name }, 'Empty partition was not dropped'),
    );
  }
}
