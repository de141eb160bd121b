import { randomUUID } from 'node:crypto';

import type { Message, MessageType, ShipperEvent } from '@coldchain/contract';
import {
  addMs,
  INCIDENT_MESSAGE_TYPES,
  INCIDENT_SMS_DELAY,
  selectMessageRecipients,
  TOPIC_BY_MESSAGE_TYPE,
} from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { isAnyOf, toRecordSet } from '../../../platform/database/rows';
import { getMemberTopic, publishEvents } from '../../../platform/events/publish';
import { loadRecipients, type Recipient } from '../settings/recipients';
import { scheduleRecipientJobs } from '../settings/sms-recipients';
import { assignSeqs, type UnnumberedMessage } from './assign-seqs';

/** The alert delivery feature handles this job. Its subject is a phone number. */
export const SEND_INCIDENT_SMS_JOB = 'send-incident-sms';

/** A literal, so that a prepared statement can use the partial indexes of `messages`. */
export const IS_ALERT_MESSAGE = sql<boolean>`messages.type = 'temperature_alert'`;

export interface MessageOrder {
  id: string;
  accountId: string;
  number: string;
}

/** A message is about an order, or else about the account itself. */
export type OutgoingMessage = Pick<Message, 'type' | 'details'> & {
  /** The member whose action the message reports. She does not get it. */
  actingUserId?: string;
} & ({ order: MessageOrder } | { order?: never; accountId: string });

function getAccountId(message: OutgoingMessage): string {
  return message.order ? message.order.accountId : message.accountId;
}

function isMuted(type: MessageType, recipient: Recipient): boolean {
  const topic = TOPIC_BY_MESSAGE_TYPE[type];
  return topic !== null && !recipient[`${topic}Enabled`];
}

/** By order id. */
async function loadSubscriberIds(
  { db }: Context,
  orderIds: string[],
): Promise<Map<string, string[]>> {
  const orders = await db
    .selectFrom('orders')
    .select(['id', 'bookedBy', 'changedBy'])
    .where(isAnyOf('id', orderIds))
    .execute();
  return new Map(orders.map(({ id, bookedBy, changedBy }) => [id, [bookedBy, ...changedBy]]));
}

/** One row for each message and each member whom it concerns. */
async function buildRecipientRows(
  context: Context,
  messages: OutgoingMessage[],
): Promise<UnnumberedMessage[]> {
  const createdAt = context.clock.now();
  const accountIds = messages.map(getAccountId);
  const orderIds = messages.flatMap(({ order }) => order?.id ?? []);
  const recipients = await loadRecipients(context, isAnyOf('members.accountId', accountIds));
  const subscriberIdsByOrderId = await loadSubscriberIds(context, orderIds);

  return messages.flatMap((message) => {
    const { order, type, details, actingUserId } = message;
    const id = randomUUID();
    const members = recipients[getAccountId(message)]?.members ?? [];
    const subscriberIds = order && subscriberIdsByOrderId.get(order.id);
    const audience = selectMessageRecipients(members, type, subscriberIds).filter(
      ({ userId }) => userId !== actingUserId,
    );

    return audience.map((recipient) => ({
      accountId: recipient.accountId,
      userId: recipient.userId,
      id,
      type,
      orderId: order?.id ?? null,
      orderNumber: order?.number ?? null,
      createdAt,
      readAt: null,
      muted: isMuted(type, recipient),
      details,
    }));
  });
}

/**
 * Stores each message for its recipients, and pushes it when `transaction` commits. A deleted account
 * has no recipients.
 */
export async function sendMessages(
  transaction: Context,
  messages: OutgoingMessage[],
): Promise<void> {
  if (messages.length === 0) return;

  const { db, clock } = transaction;
  const rows = await assignSeqs(transaction, await buildRecipientRows(transaction, messages));

  await sql`insert into messages select * from ${toRecordSet('messages', rows)}`.execute(db);
  await scheduleRecipientJobs(
    transaction,
    SEND_INCIDENT_SMS_JOB,
    messages.filter(({ type }) => INCIDENT_MESSAGE_TYPES.includes(type)).map(getAccountId),
    addMs(clock.now(), INCIDENT_SMS_DELAY),
  );
  await publishEvents(
    db,
    rows.map(({ accountId, userId, ...message }) => ({
      topic: getMemberTopic({ accountId, userId }),
      payload: JSON.stringify({ type: 'message', message } satisfies ShipperEvent),
    })),
  );
}

export function sendMessage(
  transaction: Context,
  order: MessageOrder,
  type: MessageType,
  details: Message['details'] = {},
): Promise<void> {
  return sendMessages(transaction, [{ order, type, details }]);
}
