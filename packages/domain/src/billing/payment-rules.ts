import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import type { Fen } from '../common/money';
import { addMs, DAY, getElapsedMs, HOUR, MINUTE, SECOND, type Instant } from '../common/time';

export const MAX_ORDERS_PER_PAYMENT = 500;

export const PAYMENT_PROVIDERS = ['alipay', 'wechat_pay', 'bank_transfer'] as const;
export const PAYMENT_PROVIDER_TERMS = {
  alipay: { en: 'Alipay', zh: '支付宝' },
  wechat_pay: { en: 'WeChat Pay', zh: '微信支付' },
  bank_transfer: { en: 'Bank transfer', zh: '对公转账' },
};
export const PAYMENT_STATES = ['created', 'paid', 'failed', 'refunded'] as const;
/** Why money that the gateway collected did not settle its order. */
const SURPLUS_REASONS = ['wrong_amount', 'duplicate'] as const;
export const ALLOCATION_KINDS = ['settlement', ...SURPLUS_REASONS] as const;
export const REFUND_REASONS = [...SURPLUS_REASONS, 'adjustment'] as const;
export const REFUND_STATES = ['pending', 'succeeded', 'failed'] as const;
export const PAYMENT_FAILURES = [
  'declined',
  'expired',
  'superseded',
  'cancelled',
  'rejected',
  ...SURPLUS_REASONS,
] as const;

export type PaymentProvider = (typeof PAYMENT_PROVIDERS)[number];
export type AllocationKind = (typeof ALLOCATION_KINDS)[number];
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
  paidFen: Fen | null;
  createdAt: Instant;
  expiresAt: Instant;
}

/** What a payment requests for one order, and what that order costs now. */
export interface PaymentItem {
  orderId: string;
  amountFen: Fen;
  /** 0 once the order is settled. */
  dueFen: Fen;
  /** Whether the order still waits for this payment. */
  isPending: boolean;
}

export interface Allocation {
  orderId: string;
  kind: AllocationKind;
  amountFen: Fen;
}

/** Gateways can report a success after a decline or after expiry, so polling outlasts both. */
const LATE_SUCCESS_WINDOW = DAY;
const MIN_POLL_INTERVAL = 3 * SECOND;
const MIN_REFUND_POLL_INTERVAL = MINUTE;
const MAX_POLL_INTERVAL = HOUR;

/** Fills the items in their order. The last one takes any excess. */
function divideWrongAmount(items: readonly PaymentItem[], paidFen: Fen): Allocation[] {
  const allocations: Allocation[] = [];
  let remainingFen = paidFen;

  for (const item of items) {
    const amountFen = item === items.at(-1) ? remainingFen : Math.min(item.amountFen, remainingFen);
    if (amountFen > 0) allocations.push({ orderId: item.orderId, kind: 'wrong_amount', amountFen });
    remainingFen -= amountFen;
  }
  return allocations;
}

function getAllocationKind({ amountFen, dueFen }: PaymentItem): AllocationKind {
  if (dueFen === 0) return 'duplicate';
  return amountFen >= dueFen ? 'settlement' : 'wrong_amount';
}

/** Divides `paidFen` among `items`. Any total but the requested one settles nothing. */
export function allocatePayment(items: readonly PaymentItem[], paidFen: Fen): Allocation[] {
  if (paidFen !== sumBy(items, 'amountFen')) return divideWrongAmount(items, paidFen);

  return items.map((item) => ({
    orderId: item.orderId,
    kind: getAllocationKind(item),
    amountFen: item.amountFen,
  }));
}

/** A payment that collected money is `paid` if it settles at least one order. */
export function getPaymentResult(
  allocations: readonly Allocation[],
): Pick<PaymentProgress, 'state' | 'failure'> {
  const kinds = new Set(allocations.map(({ kind }) => kind));
  if (kinds.has('settlement')) return { state: 'paid', failure: null };

  const isDuplicate = kinds.has('duplicate') && !kinds.has('wrong_amount');
  return { state: 'failed', failure: isDuplicate ? 'duplicate' : 'wrong_amount' };
}

/** Why a payment that collected nothing stops being pending, or null if it does not. */
export function findPaymentFailure(
  { state, expiresAt }: PaymentProgress,
  gatewayState: 'pending' | 'declined',
  now: Instant,
): 'declined' | 'expired' | null {
  if (state !== 'created') return null;
  if (gatewayState === 'declined') return 'declined';
  return expiresAt <= now ? 'expired' : null;
}

/** Money that the gateway collected but that settled no order. */
export function getRefundDueFen({
  state,
  paidFen,
}: Pick<PaymentProgress, 'state' | 'paidFen'>): Fen {
  return state === 'failed' ? (paidFen ?? 0) : 0;
}

/** The interval grows with age. */
function addPollInterval(createdAt: Instant, now: Instant, minIntervalMs: number): Instant {
  const ageMs = getElapsedMs(createdAt, now);
  return addMs(now, clamp(Math.round(ageMs / 4), minIntervalMs, MAX_POLL_INTERVAL));
}

/** When to ask again about a refund that the gateway is processing. */
export function computeRefundPollTime(createdAt: Instant, now: Instant): Instant {
  return addPollInterval(createdAt, now, MIN_REFUND_POLL_INTERVAL);
}

/** When to query the gateway again, or null if the result is final. */
export function computeNextPollTime(payment: PaymentProgress, now: Instant): Instant | null {
  if (payment.paidFen !== null || addMs(payment.expiresAt, LATE_SUCCESS_WINDOW) < now) return null;

  const pollAt = addPollInterval(payment.createdAt, now, MIN_POLL_INTERVAL);

  // An expired payment blocks a new attempt until a poll marks it as failed.
  const expiresBeforePoll = now < payment.expiresAt && payment.expiresAt < pollAt;
  return expiresBeforePoll ? payment.expiresAt : pollAt;
}
