import clamp from 'lodash/clamp';

import type { Fen } from '../common/money';
import { addMs, DAY, getElapsedMs, HOUR, SECOND, type Instant } from '../common/time';

export const PAYMENT_STATES = ['created', 'paid', 'failed', 'refunded'] as const;
/** Why money that the gateway collected did not settle its order. */
const SURPLUS_REASONS = ['wrong_amount', 'duplicate'] as const;
export const REFUND_REASONS = [...SURPLUS_REASONS, 'adjustment'] as const;
export const REFUND_STATES = ['pending', 'succeeded', 'failed'] as const;
export const PAYMENT_FAILURES = ['declined', 'expired', 'superseded', ...SURPLUS_REASONS] as const;

export type PaymentProvider = 'alipay';
export type AllocationKind = 'settlement' | (typeof SURPLUS_REASONS)[number];
export type RefundReason = (typeof REFUND_REASONS)[number];
export type RefundState = (typeof REFUND_STATES)[number];

/** A payment's status at the gateway. `paidAt` is missing if the gateway states no time. */
export type GatewayStatus =
  | { state: 'pending' }
  | { state: 'declined' }
  | { state: 'paid'; amountFen: Fen; paidAt?: Instant };

interface PaymentProgress {
  state: (typeof PAYMENT_STATES)[number];
  failure: (typeof PAYMENT_FAILURES)[number] | null;
  amountFen: Fen;
  paidFen: Fen | null;
  paidAt: Instant | null;
  createdAt: Instant;
  expiresAt: Instant;
}

/** Gateways can report a success after a decline or after expiry, so polling outlasts both. */
const LATE_SUCCESS_WINDOW = DAY;
const MIN_POLL_INTERVAL = 3 * SECOND;
const MAX_POLL_INTERVAL = HOUR;

/** The fields that `status` changes, or null if it changes nothing. */
export function resolvePayment(
  payment: PaymentProgress,
  status: GatewayStatus,
  { isOrderSettled, chargedFen, now }: { isOrderSettled: boolean; chargedFen: Fen; now: Instant },
): Partial<PaymentProgress> | null {
  if (payment.paidFen !== null) return null;

  if (status.state === 'paid') {
    const collected = { paidFen: status.amountFen, paidAt: status.paidAt ?? now };
    const isAmountOutdated = !isOrderSettled && payment.amountFen !== chargedFen;
    if (status.amountFen !== payment.amountFen || isAmountOutdated) {
      return { ...collected, state: 'failed', failure: 'wrong_amount' };
    }
    if (isOrderSettled) return { ...collected, state: 'failed', failure: 'duplicate' };
    return { ...collected, state: 'paid', failure: null };
  }

  if (payment.state !== 'created') return null;
  if (status.state === 'declined') return { state: 'failed', failure: 'declined' };
  return payment.expiresAt <= now ? { state: 'failed', failure: 'expired' } : null;
}

/** Money that the gateway collected but that did not settle the order. */
export function getRefundDueFen({
  state,
  paidFen,
}: Pick<PaymentProgress, 'state' | 'paidFen'>): Fen {
  return state === 'failed' ? (paidFen ?? 0) : 0;
}

/** What becomes of the money of a payment that the gateway has collected. */
export function getAllocationKind({ failure }: Pick<PaymentProgress, 'failure'>): AllocationKind {
  return SURPLUS_REASONS.find((reason) => reason === failure) ?? 'settlement';
}

/** When to query the gateway again, or null if the result is final. The interval grows with age. */
export function computeNextPollTime(payment: PaymentProgress, now: Instant): Instant | null {
  if (payment.paidFen !== null || addMs(payment.expiresAt, LATE_SUCCESS_WINDOW) < now) return null;

  const ageMs = getElapsedMs(payment.createdAt, now);
  const pollAt = addMs(now, clamp(Math.round(ageMs / 4), MIN_POLL_INTERVAL, MAX_POLL_INTERVAL));

  // An expired payment blocks a new attempt until a poll marks it as failed.
  const expiresBeforePoll = now < payment.expiresAt && payment.expiresAt < pollAt;
  return expiresBeforePoll ? payment.expiresAt : pollAt;
}
