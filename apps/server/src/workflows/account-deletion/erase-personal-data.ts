import type { Instant } from '@coldchain/domain';

import type { Context } from '../../platform/context';
import { scheduleJobs } from '../../platform/jobs/jobs';
import { eraseOrderLocations, erasePositionBatch } from './erase-locations';

/** Erases the positions that did not fit in the first batch. The subject is the user id. */
export const ERASE_POSITIONS_JOB = 'erase-positions';

const PERSONAL_TABLES = [
  'addresses',
  'alertSettings',
  'invoiceTitles',
  'messages',
  'trackingLinks',
] as const;

/** Job handler. */
export async function eraseRemainingPositions(
  transaction: Context,
  userId: string,
): Promise<Instant | null> {
  return (await erasePositionBatch(transaction, userId)) ? transaction.clock.now() : null;
}

export async function erasePersonalData(transaction: Context, userId: string): Promise<void> {
  const { db } = transaction;
  // Answering an invoice also locks its orders, so one of the two transactions erases its email.
  await db
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  await eraseOrderLocations(transaction, userId);
  if (await erasePositionBatch(transaction, userId)) {
    await scheduleJobs(transaction, ERASE_POSITIONS_JOB, [userId]);
  }

  await db.updateTable('users').set({ companyName: null }).where('id', '=', userId).execute();
  // Operations still have to deliver a submitted invoice.
  await db
    .updateTable('invoices')
    .set({ email: '' })
    .where('userId', '=', userId)
    .where('state', '!=', 'submitted')
    .execute();
  for (const table of PERSONAL_TABLES)
    await db.deleteFrom(table).where('userId', '=', userId).execute();
}
