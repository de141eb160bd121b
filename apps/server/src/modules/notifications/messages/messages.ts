import { randomUUID } from 'node:crypto';

import type { AlertSettings, Message, MessageType } from '@coldchain/contract';
import {
  addMs,
  INCIDENT_MESSAGE_TYPES,
  INCIDENT_SMS_DELAY,
  TOPIC_BY_MESSAGE_TYPE,
} from '@coldchain/domain';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';

import type { Context } from '../../../platform/context';
import { isAnyOf, toRecordSet } from '../../../platform/database/rows';
import type { Row } from '../../../platform/database/tables';
import { publishShipperEvents } from '../../../platform/events/publish';
import { scheduleRecipientJobs } from '../settings/sms-recipients';

/** The alert delivery feature handles this job. Its subject is a phone number. */
export const SEND_INCIDENT_SMS_JOB = 'send-incident-sms';

export interface MessageOrder {
  id: string;
  accountId: string;
  number: string;
}

/** A message is about an order, or else about the account itself. */
export type OutgoingMessage = Pick<Message, 'type' | 'details'> &
  ({ order: MessageOrder } | { order?: never; accountId: string });

/**
 * Reserves `countsByAccountId` numbers, and returns each shipper's number before them. The counter rows
 * stay locked until commit, so a shipper's messages commit in `seq` order.
 */
async function allocateSeqs(
  { db }: Context,
  countsByAccountId: Record<string, number>,
): Promise<Map<string, number>> {
  // Inserting in key order prevents deadlocks between concurrent batches.
  const { rows } = await sql<Row<'messageCounters'>>`
    insert into message_counters (account_id, last_seq)
    select key::uuid, value::integer from json_each_text(${JSON.stringify(countsByAccountId)})
    order by key
    on conflict (account_id) do update set last_seq = message_counters.last_seq + excluded.last_seq
    returning account_id, last_seq
  `.execute(db);
  return new Map(
    rows.map(({ accountId, lastSeq }) => [
      accountId,
      lastSeq - (countsByAccountId[accountId] ?? 0),
    ]),
  );
}

function isMuted(type: MessageType, settings: AlertSettings | undefined): boolean {
  const topic = TOPIC_BY_MESSAGE_TYPE[type];
  return topic !== null && settings?.[`${topic}Enabled`] === false;
}

/** Stores each message for its shipper, and pushes it when `transaction` commits. */
export async function sendMessages(
  transaction: Context,
  outgoingMessages: OutgoingMessage[],
): Promise<void> {
  if (outgoingMessages.length === 0) return;

  const { db, clock } = transaction;
  const messagesByAccountId = groupBy(outgoingMessages, (message) =>
    message.order ? message.order.accountId : message.accountId,
  );
  const settings = await db
    .selectFrom('alertSettings')
    .selectAll()
    .where(isAnyOf('accountId', Object.keys(messagesByAccountId)))
    .execute();
  const settingsByAccountId = keyBy(settings, 'accountId');
  const previousSeqs = await allocateSeqs(transaction, mapValues(messagesByAccountId, 'length'));

  const rows = Object.entries(messagesByAccountId).flatMap(([accountId, messages]) =>
    messages.map(({ order, type, details }, index): Row<'messages'> => ({
      accountId,
      id: randomUUID(),
      seq: (previousSeqs.get(accountId) ?? 0) + index + 1,
      type,
      orderId: order?.id ?? null,
      orderNumber: order?.number ?? null,
      createdAt: clock.now(),
      readAt: null,
      muted: isMuted(type, settingsByAccountId[accountId]),
      details,
    })),
  );

  await sql`insert into messages select * from ${toRecordSet('messages', rows)}`.execute(db);
  await scheduleRecipientJobs(
    transaction,
    SEND_INCIDENT_SMS_JOB,
    rows.filter(({ type }) => INCIDENT_MESSAGE_TYPES.includes(type)).map((row) => row.accountId),
    addMs(clock.now(), INCIDENT_SMS_DELAY),
  );
  await publishShipperEvents(
    db,
    rows.map(({ accountId, ...message }) => ({ accountId, event: { type: 'message', message } })),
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
