/** Decides which members get a message, and which numbers get an order's SMS. */
import compact from 'lodash/compact';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';

import { MINUTE } from '../common/time';
import { hasPermission, type Role } from '../identity/roles';
import type { TOPIC_BY_MESSAGE_TYPE } from './messages';

/** How much later than the booker the next recipients get an SMS. */
export const NEXT_RECIPIENT_DELAY = 5 * MINUTE;

type MessageType = keyof typeof TOPIC_BY_MESSAGE_TYPE;
type Audience = 'subscribers' | 'subscribers_and_owners' | 'billing' | 'all';

const AUDIENCE_BY_MESSAGE_TYPE: Record<MessageType, Audience> = {
  matched: 'subscribers',
  address_accepted: 'subscribers',
  weight_withdrawn: 'subscribers',
  colleague_cancelled: 'subscribers',
  transferred: 'subscribers',
  driver_changed: 'subscribers',
  unloaded: 'subscribers',
  paper_receipt_mailed: 'subscribers',

  temperature_alert: 'subscribers_and_owners',
  unmatched: 'subscribers_and_owners',
  address_declined: 'subscribers_and_owners',
  address_lapsed: 'subscribers_and_owners',
  weight_proposed: 'subscribers_and_owners',
  no_show: 'subscribers_and_owners',
  arrival_at_risk: 'subscribers_and_owners',
  departure_wait: 'subscribers_and_owners',
  released: 'subscribers_and_owners',
  rematched: 'subscribers_and_owners',
  cancelled: 'subscribers_and_owners',
  closed: 'subscribers_and_owners',
  delivery_exception: 'subscribers_and_owners',

  invoice_issued: 'billing',
  invoice_rejected: 'billing',
  invoice_reversed: 'billing',
  invoice_reversal_refused: 'billing',
  invoice_email_failed: 'billing',
  refunded: 'billing',
  bank_transfer_confirmed: 'billing',
  bank_transfer_rejected: 'billing',
  price_adjusted: 'billing',
  payment_reminder: 'billing',

  claim_updated: 'all',
  booking_paused: 'all',
  coupon_granted: 'all',
  account_suspended: 'all',
  account_reinstated: 'all',
};

interface Recipient {
  userId: string;
  role: Role;
  phone: string;
  smsEnabled: boolean;
}

export interface SmsRoute {
  phone: string;
  /** An alert or an incident counts as that much newer for this number. */
  delayMs: number;
  isBooker?: boolean;
}

function listDispatchingMembers<Member extends Recipient>(members: Member[]): Member[] {
  return members.filter(({ role }) => hasPermission(role, 'dispatch'));
}

/** `subscriberIds` are the users who booked or changed the message's order, if it has one. */
export function selectMessageRecipients<Member extends Recipient>(
  members: Member[],
  type: MessageType,
  subscriberIds: string[] = [],
): Member[] {
  const subscribers = listDispatchingMembers(members).filter(({ userId }) =>
    subscriberIds.includes(userId),
  );
  const owners = members.filter(({ role }) => role === 'owner');

  switch (AUDIENCE_BY_MESSAGE_TYPE[type]) {
    case 'subscribers':
      return subscribers.length > 0 ? subscribers : owners;
    case 'subscribers_and_owners':
      return union(subscribers, owners);
    case 'billing':
      return members.filter(({ role }) => hasPermission(role, 'billing'));
    case 'all':
      return members;
  }
}

/** Empty only if the booker has turned SMS off and no other member can act on orders. */
export function listSmsRoutes(
  { members, secondContactPhone }: { members: Recipient[]; secondContactPhone: string | null },
  bookedBy: string,
): SmsRoute[] {
  const dispatchingMembers = listDispatchingMembers(members);
  const booker = dispatchingMembers.find(({ userId }) => userId === bookedBy);
  if (booker && !booker.smsEnabled && dispatchingMembers.length === 1) return [];

  const firstRecipient = booker?.smsEnabled ? booker : undefined;
  const owners = members.filter(({ role }) => role === 'owner');
  const ownerDelayMs = firstRecipient ? NEXT_RECIPIENT_DELAY : 0;
  const contactDelayMs = firstRecipient?.role === 'owner' ? 0 : ownerDelayMs;

  const routes = compact([
    firstRecipient && { phone: firstRecipient.phone, delayMs: 0, isBooker: true },
    secondContactPhone && { phone: secondContactPhone, delayMs: contactDelayMs },
    ...owners.map(({ phone, smsEnabled }) => smsEnabled && { phone, delayMs: ownerDelayMs }),
  ]);
  if (routes.length === 0) return owners.map(({ phone }) => ({ phone, delayMs: 0 }));
  return uniqBy(routes, 'phone');
}
