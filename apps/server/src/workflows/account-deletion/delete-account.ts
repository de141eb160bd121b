import { ApiError } from '@coldchain/contract';
import { addMs, MINUTE, STATUSES_BY_FILTER } from '@coldchain/domain';

import { hashPhone } from '../../modules/identity';
import { getAlertSettings } from '../../modules/notifications';
import { runInTransaction, type Context } from '../../platform/context';
import { publishRevocation } from '../../platform/credentials';
import { isAnyOf } from '../../platform/database/rows';
import { scheduleJobs } from '../../platform/jobs/jobs';
import { erasePersonalData } from './erase-personal-data';

/** Erases what requests in progress stored after the deletion. The subject is the user id. */
export const REPEAT_ERASURE_JOB = 'repeat-erasure';
/** Longer than any request can take. */
const REPEAT_ERASURE_DELAY = 5 * MINUTE;

async function assertNoActiveOrders({ db }: Context, userId: string): Promise<void> {
  const order = await db
    .selectFrom('orders')
    .select(['number', 'status'])
    .where('userId', '=', userId)
    .where('status', 'in', STATUSES_BY_FILTER.active)
    .limit(1)
    .executeTakeFirst();
  if (order)
    throw new ApiError('account_has_open_orders', `Order ${order.number} is still ${order.status}`);
}

/** The subject of an SMS job is a phone number, and an abandoned job never expires. */
async function deleteAbandonedSmsJobs(
  transaction: Context,
  userId: string,
  phone: string,
): Promise<void> {
  const { secondContactPhone } = await getAlertSettings(transaction, userId);
  await transaction.db
    .deleteFrom('abandonedJobs')
    .where(isAnyOf('subjectId', [phone, secondContactPhone]))
    .execute();
}

async function revokeAllSessions(transaction: Context, userId: string): Promise<void> {
  const sessions = await transaction.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .returning('tokenHash')
    .execute();
  for (const { tokenHash } of sessions) await publishRevocation(transaction, tokenHash);
}

/** Keeps orders, payments, invoices, receipts and the temperature record, without contact data. */
export function deleteAccount(context: Context, userId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    // Conflicts with `lockActiveAccount`, so no order can be booked between the check and the commit.
    const user = await db
      .selectFrom('users')
      .select(['phone', 'deletedAt'])
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (user.deletedAt) return;

    await assertNoActiveOrders(transaction, userId);
    await deleteAbandonedSmsJobs(transaction, userId, user.phone);
    await erasePersonalData(transaction, userId);
    await scheduleJobs(
      transaction,
      REPEAT_ERASURE_JOB,
      [userId],
      addMs(clock.now(), REPEAT_ERASURE_DELAY),
    );
    await revokeAllSessions(transaction, userId);
    await db
      .updateTable('users')
      .set({ phone: hashPhone(transaction.hashKeys.current, user.phone), deletedAt: clock.now() })
      .where('id', '=', userId)
      .execute();
  });
}
