import { ApiError } from '@coldchain/contract';
import { addMs, MINUTE, STATUSES_BY_FILTER } from '@coldchain/domain';
import compact from 'lodash/compact';

import { assertNoActiveClaims, assertNoOpenRefunds } from '../../modules/billing';
import {
  endMembership,
  listMemberships,
  markAccountDeleted,
  markUserDeleted,
} from '../../modules/identity';
import { getSecondContactPhone } from '../../modules/notifications';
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
  const secondContactPhone = await getSecondContactPhone(transaction, accountId);
  await deleteAbandonedJobsOf(transaction, compact([phone, secondContactPhone]));
}

/** Keeps orders, payments, invoices, receipts and the temperature record, without contact data. */
async function deleteAccount(
  transaction: Context,
  accountId: string,
  phone: string,
): Promise<void> {
  const repeatAt = addMs(transaction.clock.now(), REPEAT_ERASURE_DELAY);
  await assertNoActiveOrders(transaction, accountId);
  await assertNoActiveClaims(transaction, accountId);
  await assertNoOpenRefunds(transaction, accountId);
  await deleteAbandonedSmsJobs(transaction, accountId, phone);
  await erasePersonalData(transaction, accountId);
  await scheduleJobs(transaction, REPEAT_ERASURE_JOB, [accountId], repeatAt);
  await markAccountDeleted(transaction, accountId);
}

/**
 * Conflicts with `lockActiveAccount`, so no order can be booked between the check and the commit. It
 * blocks no foreign key check, because the colleagues' alerts must not wait for the deletion.
 */
async function lockUserAccounts({ db }: Context, userId: string): Promise<void> {
  await db
    .selectFrom('accounts')
    .select('id')
    .where('id', 'in', db.selectFrom('members').select('accountId').where('userId', '=', userId))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** The user leaves the accounts that have other members, and the rest are deleted with her. */
export function deleteUser(context: Context, userId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await lockUserAccounts(transaction, userId);
    // Conflicts with signing in and with joining an account, so that neither outlives the deletion.
    const user = await transaction.db
      .selectFrom('users')
      .select(['phone', 'deletedAt'])
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (user.deletedAt) return;

    for (const { accountId, memberCount } of await listMemberships(transaction, userId)) {
      if (memberCount > 1) await endMembership(transaction, { accountId, userId });
    }
    // Listed again, because leaving her own account has given her a new one.
    for (const { accountId } of await listMemberships(transaction, userId)) {
      await deleteAccount(transaction, accountId, user.phone);
    }
    await markUserDeleted(transaction, userId, user.phone);
  });
}
