import compact from 'lodash/compact';
import max from 'lodash/max';
import min from 'lodash/min';
import minBy from 'lodash/minBy';
import reject from 'lodash/reject';
import sumBy from 'lodash/sumBy';

import type { Fen } from '../common/money';
import { addMs, DAY, type Instant } from '../common/time';
import type { AccountTerms } from '../config/account-terms';
import { BANK_TRANSFER_GRACE_PERIOD } from './bank-transfer';

export interface UnpaidOrder {
  id: string;
  number: string;
  chargedFen: Fen;
  chargedAt: Instant;
  /** An order with an open claim is never overdue. */
  hasOpenClaim: boolean;
  /** The days count again from here, because no reminder is sent during a claim. */
  claimDecidedAt?: Instant | null;
  bankTransferStartedAt?: Instant | null;
}

export interface OverdueBalance {
  orderCount: number;
  amountFen: Fen;
  oldestOrder: Pick<UnpaidOrder, 'id' | 'number'>;
}

interface SentReminder {
  sentAt: Instant;
  isPauseAnnounced: boolean;
}

/** A bank transfer defers only a deadline that it precedes, so starting it again gains nothing. */
function getDeadline(order: UnpaidOrder, dayCount: number): Instant {
  const { chargedAt, claimDecidedAt, bankTransferStartedAt } = order;
  const deadline = addMs(max([chargedAt, claimDecidedAt]) ?? chargedAt, dayCount * DAY);
  if (!bankTransferStartedAt || bankTransferStartedAt >= deadline) return deadline;

  const graceEnd = addMs(bankTransferStartedAt, BANK_TRANSFER_GRACE_PERIOD);
  return graceEnd > deadline ? graceEnd : deadline;
}

function listDeadlines(orders: readonly UnpaidOrder[], dayCounts: number[]): Instant[] {
  return reject(orders, 'hasOpenClaim').flatMap((order) =>
    dayCounts.map((dayCount) => getDeadline(order, dayCount)),
  );
}

/** Sums the orders that are unpaid for at least `dayCount` days. Null if there are none. */
export function sumOverdueOrders(
  orders: readonly UnpaidOrder[],
  dayCount: number,
  now: Instant,
): OverdueBalance | null {
  const overdueOrders = orders.filter(
    (order) => !order.hasOpenClaim && getDeadline(order, dayCount) <= now,
  );
  const oldestOrder = minBy(overdueOrders, 'chargedAt');
  if (!oldestOrder) return null;

  return {
    orderCount: overdueOrders.length,
    amountFen: sumBy(overdueOrders, 'chargedFen'),
    oldestOrder: { id: oldestOrder.id, number: oldestOrder.number },
  };
}

/** What the account must pay before it can book, or null if booking is not paused. */
export function findBookingPause(
  orders: readonly UnpaidOrder[],
  { pauseAfterDays }: AccountTerms,
  now: Instant,
): OverdueBalance | null {
  return pauseAfterDays === null ? null : sumOverdueOrders(orders, pauseAfterDays, now);
}

/** When the pause starts if nothing is paid, or null for never. */
export function getPauseTime(
  orders: readonly UnpaidOrder[],
  { pauseAfterDays }: AccountTerms,
): Instant | null {
  return min(listDeadlines(orders, compact([pauseAfterDays]))) ?? null;
}

/**
 * A reminder covers every deadline before it, and reminders are at least a day apart. Only the start
 * of a pause does not wait. Null if no further reminder is due.
 */
export function getNextReminderTime(
  orders: readonly UnpaidOrder[],
  terms: AccountTerms,
  lastReminder: SentReminder | undefined,
): Instant | null {
  const nextDeadline = min(
    listDeadlines(orders, terms.reminderDays).filter(
      (deadline) => !lastReminder || deadline > lastReminder.sentAt,
    ),
  );
  const earliestTime = lastReminder && addMs(lastReminder.sentAt, DAY);
  const reminderTime = nextDeadline && max([nextDeadline, earliestTime]);
  const pauseTime = lastReminder?.isPauseAnnounced ? null : getPauseTime(orders, terms);
  return min([reminderTime, pauseTime]) ?? null;
}
