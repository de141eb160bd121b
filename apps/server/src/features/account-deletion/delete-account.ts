import { ApiError } from '@coldchain/contract';
import { addMs, MINUTE, STATUSES_BY_FILTER } from '@coldchain/domain';
import { sql } from 'kysely';

import { runInTransaction, type Context } from '../../platform/context';
import { publishRevocation } from '../../platform/credentials';
import { scheduleJobs } from '../../platform/jobs/jobs';
import { hashPhone } from '../accounts/deleted-accounts';

/** Erases what requests in progress stored after the deletion. The subject is the user id. */
export const REPEAT_ERASURE_JOB = 'repeat-erasure';
/** Longer than any request can take. */
const REPEAT_ERASURE_DELAY = 5 * MINUTE;

const PERSONAL_TABLES = [
  'addresses',
  'alertSettings',
  'invoiceTitles',
  'messages',
  'trackingLinks',
] as const;

/** Replaces these fields in each address of an order. The city and district remain. */
const ERASED_ADDRESS_FIELDS = {
  text: '',
  contactName: '',
  contactPhone: '',
  contactExtension: '',
  otherPhones: '',
  lat: 0,
  lng: 0,
};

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

export async function erasePersonalData({ db }: Context, userId: string): Promise<void> {
  await sql`
    update orders set
      pickup = pickup || ${ERASED_ADDRESS_FIELDS}::jsonb,
      stops = (
        select jsonb_agg(
          jsonb_set(stop, '{address}', (stop -> 'address') || ${ERASED_ADDRESS_FIELDS}::jsonb)
          order by stop -> 'seq'
        )
        from jsonb_array_elements(stops) as stop
      )
    where user_id = ${userId}
  `.execute(db);

  await db.updateTable('users').set({ companyName: null }).where('id', '=', userId).execute();
  await db.updateTable('invoices').set({ email: '' }).where('userId', '=', userId).execute();
  for (const table of PERSONAL_TABLES)
    await db.deleteFrom(table).where('userId', '=', userId).execute();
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
