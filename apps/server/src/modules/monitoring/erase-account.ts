import type { Instant } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { defineJob, scheduleJobs } from '../../platform/jobs/jobs';

/** Erases the positions that did not fit in the first batch. The subject is the account id. */
const ERASE_POSITIONS_JOB = 'erase-positions';
/** Keeps one statement far below the statement timeout. */
export const POSITION_BATCH_SIZE = 20_000;
const BLOCK_BATCH_SIZE = 2000;

/** Resolves with the time for the next batch, or null if no position is left. */
async function erasePositionBatch(
  { db, clock }: Context,
  accountId: string,
): Promise<Instant | null> {
  const orderSeqs = sql`array(select seq from orders where account_id = ${accountId})`;
  const isOwn = sql`order_seq = any(${orderSeqs})`;
  const isOwnBlock = sql`series_key = any(${orderSeqs}) and table_name = 'positions'`;

  // A join with `batch` would be quadratic when the statistics are outdated.
  await sql`
    with batch as (
      select order_seq, at from positions where ${isOwn}
      order by order_seq, at
      limit ${sql.lit(POSITION_BATCH_SIZE)}
    )
    delete from positions
    where ${isOwn} and (order_seq, at) <= (select * from batch order by order_seq desc, at desc limit 1)
  `.execute(db);
  // Blocks go second, so that this statement sees one that was made from those rows meanwhile.
  await sql`
    delete from telemetry_blocks where ctid = any(array(
      select ctid from telemetry_blocks where ${isOwnBlock} limit ${sql.lit(BLOCK_BATCH_SIZE)}
    ))
  `.execute(db);

  // A batch is also short if its rows were packed meanwhile, so its size says nothing of what is left.
  const { rows: remainingRows } = await sql`
    select where exists (select from positions where ${isOwn})
      or exists (select from telemetry_blocks where ${isOwnBlock})
  `.execute(db);
  return remainingRows.length > 0 ? clock.now() : null;
}

export const erasePositionsTask = defineJob(ERASE_POSITIONS_JOB, erasePositionBatch);

export async function eraseMonitoringData(transaction: Context, accountId: string): Promise<void> {
  await transaction.db
    .deleteFrom('alertNotifications')
    .where('accountId', '=', accountId)
    .execute();
  await transaction.db.deleteFrom('trackingLinks').where('accountId', '=', accountId).execute();
  // A vehicle's reports also serve other shippers, so they stay.
  await transaction.db
    .updateTable('onboardPeriods')
    .set({ showsPositions: false })
    .where('accountId', '=', accountId)
    .execute();
  if (await erasePositionBatch(transaction, accountId)) {
    await scheduleJobs(transaction, ERASE_POSITIONS_JOB, [accountId]);
  }
}
