import {
  addMs,
  DAY,
  findBookingPause,
  getNextReminderTime,
  getPauseTime,
  sumOverdueOrders,
  type AccountTerms,
  type Instant,
  type UnpaidOrder,
} from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { lockUntilCommit } from '../../../platform/database/locks';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { getAccountTerms } from '../../booking';
import { sendMessage } from '../../notifications';
import { selectUnpaidOrders } from './unpaid-orders';

/** The subject is the account id. */
export const PAYMENT_REMINDER_JOB = 'send-payment-reminder';

/** Call after each change that can start or end a pause, so that every pause is announced. */
export function schedulePaymentReminder(
  context: Context,
  accountId: string,
  runAt?: Instant,
): Promise<void> {
  return scheduleJobs(context, PAYMENT_REMINDER_JOB, [accountId], runAt);
}

/** One message covers all of `orders` that are overdue, and links to the oldest. */
async function sendReminder(
  transaction: Context,
  accountId: string,
  orders: UnpaidOrder[],
  terms: AccountTerms,
): Promise<void> {
  const now = transaction.clock.now();
  const pause = findBookingPause(orders, terms, now);
  const balance = pause ?? sumOverdueOrders(orders, Math.min(...terms.reminderDays), now);
  if (!balance) throw new Error(`Account ${accountId} has no overdue order`);

  const reminder = { sentAt: now, isPauseAnnounced: pause !== null };
  await transaction.db
    .insertInto('paymentReminders')
    .values({ accountId, ...reminder })
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet(reminder))
    .execute();

  const { oldestOrder, ...totals } = balance;
  const type = pause ? 'booking_paused' : 'payment_reminder';
  await sendMessage(transaction, { ...oldestOrder, accountId }, type, {
    overdue: { ...totals, pausesAt: getPauseTime(orders, terms) },
  });
}

async function resetPauseAnnouncement({ db }: Context, accountId: string): Promise<void> {
  await db
    .updateTable('paymentReminders')
    .set({ isPauseAnnounced: false })
    .where((eb) => eb.and({ accountId, isPauseAnnounced: true }))
    .execute();
}

/** Job handler. It runs at least daily while an order is unpaid, because claims and the config change. */
export async function sendDueReminder(
  transaction: Context,
  accountId: string,
): Promise<Instant | null> {
  const { db, clock } = transaction;
  await lockUntilCommit(db, `payment reminders of ${accountId}`);
  const now = clock.now();
  const terms = await getAccountTerms(transaction, accountId);
  const orders = await selectUnpaidOrders(transaction, accountId)
    .select(['claimDecidedAt', 'bankTransferStartedAt'])
    .execute();

  if (!findBookingPause(orders, terms, now)) await resetPauseAnnouncement(transaction, accountId);
  if (orders.length === 0) return null;

  const lastReminder = await db
    .selectFrom('paymentReminders')
    .selectAll()
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  const dueAt = getNextReminderTime(orders, terms, lastReminder);
  const nextDay = addMs(now, DAY);
  if (dueAt === null || dueAt > nextDay) return nextDay;
  if (dueAt > now) return dueAt;

  await sendReminder(transaction, accountId, orders, terms);
  return now;
}
