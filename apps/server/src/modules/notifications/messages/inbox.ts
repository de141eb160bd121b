import {
  MAX_MESSAGES_PER_REQUEST,
  MAX_UNREAD_COUNT,
  type InboxSummary,
  type Message,
  type MessageRange,
  type Page,
  type PageQuery,
} from '@coldchain/contract';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { ShipperContext } from '../../../platform/context';
import { fetchPage } from '../../../platform/database/rows';
import type { Tables } from '../../../platform/database/tables';

function selectMessages({
  db,
  accountId,
  userId,
}: ShipperContext): SelectQueryBuilder<Tables, 'messages', Message> {
  return db
    .selectFrom('messages')
    .select([
      'id',
      'seq',
      'type',
      'orderId',
      'orderNumber',
      'createdAt',
      'readAt',
      'muted',
      'details',
    ])
    .where((eb) => eb.and({ accountId, userId }));
}

export function listMessagesAfter(context: ShipperContext, afterSeq: number): Promise<Message[]> {
  return selectMessages(context)
    .where('seq', '>', afterSeq)
    .orderBy('seq')
    .limit(MAX_MESSAGES_PER_REQUEST)
    .execute();
}

export function listInbox(context: ShipperContext, query: PageQuery): Promise<Page<Message>> {
  return fetchPage(selectMessages(context), { table: 'messages', direction: 'desc' }, query);
}

export async function getInboxSummary({
  db,
  accountId,
  userId,
}: ShipperContext): Promise<InboxSummary> {
  const messages = db
    .selectFrom('messages')
    .select('seq')
    .where((eb) => eb.and({ accountId, userId }));
  const [unreadRows, lastRow] = await Promise.all([
    messages.where('readAt', 'is', null).limit(MAX_UNREAD_COUNT).execute(),
    messages.orderBy('seq', 'desc').limit(1).executeTakeFirst(),
  ]);
  return { unreadCount: unreadRows.length, lastSeq: lastRow?.seq ?? 0 };
}

export async function markMessagesRead(
  { db, clock, accountId, userId }: ShipperContext,
  { firstSeq, lastSeq }: MessageRange,
): Promise<void> {
  await db
    .updateTable('messages')
    .set({ readAt: clock.now() })
    .where((eb) => eb.and({ accountId, userId }))
    .where('readAt', 'is', null)
    .where((eb) => eb.between('seq', firstSeq, lastSeq))
    .execute();
}

/** Marks them for every member, because an acknowledged alert needs nobody else. */
export async function markAlertMessagesRead(
  { db, clock }: ShipperContext,
  orderId: string,
  alertIds: readonly string[],
): Promise<void> {
  await db
    .updateTable('messages')
    .set({ readAt: clock.now() })
    .where('orderId', '=', orderId)
    .where('readAt', 'is', null)
    .where(sql<boolean>`details -> 'alert' ->> 'id' = any(${alertIds})`)
    .execute();
}
