import { ApiError } from '@coldchain/contract';
import { addMs, MINUTE, STATUSES_BY_FILTER } from '@coldchain/domain';
import compact from 'lodash/compact';

import { assertNoActiveClaims } from '../../modules/billing';
import { markAccountDeleted } from '../../modules/identity';
import { getAlertSettings } from '../../modules/notifications';
import { runInTransaction, type Context } from '../../platform/context';
import { deleteAbandonedJobsOf } from '../../platform/jobs/abandoned-jobs';
import { scheduleJobs } from '../../platform/jobs/jobs';
import { erasePersonalData } from './erase-personal-data';

/** Erases what requests in progress stored after the deletion. The subject is the account id. */
export const REPEAT_ERASURE_JOB = 'repeat-erasure';
/** Longer than any request can take. */
const REPEAT_ERASURE_DELAY = 5 * MINUTE;

async function assertNoActiveOrders({ db }: Context, accountId: string): Promise<void> {
  const order = await db
    .selectFrom('orders')
    .select(['number', 'status'])
    .where('accountId', '=', accountId)
    .where('status', 'in', STATUSES_BY_FILTER.active)
    .limit(1)
    .executeTakeFirst();
  if (order)
    throw new ApiError('account_has_open_orders', `Order ${order.number} is still ${order.status}`);
}

/** The subject of an SMS job is a phone number, and an abandoned job never expires. */
async function deleteAbandonedSmsJobs(
  transaction: Context,
  accountId: string,
  phone: string,
): Promise<void> {
  const { secondContactPhone } = await getAlertSettings(transaction, accountId);
  await deleteAbandonedJobsOf(transaction, compact([phone, secondContactPhone]));
}

/** Keeps orders, payments, invoices, receipts and the temperature record, without contact data. */
export function deleteAccount(context: Context, accountId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    // Conflicts with `lockActiveAccount`, so no order can be booked between the check and the commit.
    await db.selectFrom('accounts').select('id').where('id', '=', accountId).forUpdate().execute();
    // Conflicts with signing in, so no session outlives the deletion.
    const user = await db
      .selectFrom('users')
      .select(['phone', 'deletedAt'])
      .where('id', '=', accountId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (user.deletedAt) return;

    await assertNoActiveOrders(transaction, accountId);
    await assertNoActiveClaims(transaction, accountId);
    await deleteAbandonedSmsJobs(transaction, accountId, user.phone);
    await erasePersonalData(transaction, accountId);
    await scheduleJobs(
      transaction,
      REPEAT_ERASURE_JOB,
      [accountId],
      addMs(clock.now(), REPEAT_ERASURE_DELAY),
    );
    await markAccountDeleted(transaction, accountId, user.phone);
  });
}
