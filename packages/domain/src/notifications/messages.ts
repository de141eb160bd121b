import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';

import type { Instant } from '../common/time';

export const NOTIFICATION_TOPICS = ['temperature', 'matching', 'unloading', 'invoices'] as const;
type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

/** A shipper turns notifications on and off by topic. A type without one always notifies. */
export const TOPIC_BY_MESSAGE_TYPE = {
  matched: 'matching',
  unmatched: 'matching',
  address_accepted: null,
  address_declined: null,
  address_lapsed: null,
  weight_proposed: null,
  weight_withdrawn: null,
  no_show: null,
  arrival_at_risk: null,
  departure_wait: null,
  released: null,
  rematched: null,
  cancelled: null,
  colleague_cancelled: null,
  transferred: null,
  driver_changed: 'matching',
  closed: null,
  temperature_alert: 'temperature',
  unloaded: 'unloading',
  delivery_exception: null,
  paper_receipt_mailed: 'unloading',
  invoice_issued: 'invoices',
  invoice_rejected: 'invoices',
  invoice_reversed: 'invoices',
  invoice_reversal_refused: 'invoices',
  invoice_email_failed: 'invoices',
  refunded: null,
  bank_transfer_confirmed: null,
  bank_transfer_rejected: null,
  claim_updated: null,
  price_adjusted: null,
  payment_reminder: null,
  booking_paused: null,
  coupon_granted: null,
  account_suspended: null,
  account_reinstated: null,
} as const satisfies Record<string, NotificationTopic | null>;

const MAX_NOTIFICATIONS_PER_BATCH = 5;

interface NotifiableMessage {
  id: string;
  seq: number;
  type: keyof typeof TOPIC_BY_MESSAGE_TYPE;
  orderId: string | null;
  details?: { alert?: unknown };
  muted: boolean;
  readAt: Instant | null;
}

/** A message with an alert is urgent also if its type is from a newer server. */
export function isUrgentMessage({
  type,
  details,
}: Pick<NotifiableMessage, 'type' | 'details'>): boolean {
  return type === 'temperature_alert' || Boolean(details?.alert);
}

/**
 * An order has one notification per message type, so its newest alert replaces the earlier one. A
 * message without an order replaces none.
 */
export function getNotificationId({
  type,
  orderId,
  id,
}: Pick<NotifiableMessage, 'type' | 'orderId'> & { id?: string }): string {
  return `${type}-${orderId ?? id}`;
}

/**
 * Selects which of `messages`, given in `seq` order, get a notification each. Urgent messages take
 * precedence, then delivery exceptions, then newer ones. `overflowCount` is the number left for a
 * summary notification.
 */
export function selectMessagesToNotify<Message extends NotifiableMessage>(
  messages: readonly Message[],
): { selectedMessages: Message[]; overflowCount: number } {
  const notifiableMessages = messages.filter(({ muted, readAt }) => !muted && readAt === null);
  // `keyBy` keeps the last message for each key.
  const candidates = Object.values(keyBy(notifiableMessages, getNotificationId));
  const selected = sortBy(
    candidates,
    isUrgentMessage,
    ({ type }) => type === 'delivery_exception',
    'seq',
  ).slice(-MAX_NOTIFICATIONS_PER_BATCH);

  return {
    selectedMessages: sortBy(selected, 'seq'),
    overflowCount: candidates.length - selected.length,
  };
}
