import type { Instant } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { defineJob, scheduleJobs } from '../../platform/jobs/jobs';

/** Erases the positions that did not fit in the first batch. The subject is the account id. */
const ERASE_POSITIONS_JOB = 'erase-positions';
/** Keeps one statement far below the statement timeout. */
export const POSITION_BATCH_SIZE = 20_000;

/** Resolves with the time for the next batch, or null if no position is left. */
async function erasePositionBatch(
  { db, clock }: Context,
  accountId: string,
): Promise<Instant | null> {
  const isOwn = sql`order_seq = any(array(select seq from orders where account_id = ${accountId}))`;

  // A join with `batch` would be quadratic when the statistics are outdated.
  const { numAffectedRows } = await sql`
    with batch as (
      select order_seq, at from positions where ${isOwn}
      order by order_seq, at
      limit ${sql.lit(POSITION_BATCH_SIZE)}
    )
    delete from positions
    where ${isOwn} and (order_seq, at) <= (select * from batch order by order_seq desc, at desc limit 1)
  `.execute(db);
  return Number(numAffectedRows) === POSITION_BATCH_SIZE ? clock.now() : null;
}

export const erasePositionsTask = defineJob(ERASE_POSITIONS_JOB, erasePositionBatch);

export async function eraseMonitoringData(transaction: Context, accountId: string): Promise<void> {
  await transaction.db.deleteFrom('trackingLinks').where('accountId', '=', accountId).execute();
  if (await erasePositionBatch(transaction, accountId)) {
    await scheduleJobs(transaction, ERASE_POSITIONS_JOB, [accountId]);
  }
}
