import type { AlertNotification } from '@coldchain/contract';
import { sql } from 'kysely';
import sortBy from 'lodash/sortBy';

import type { Context } from '../../../platform/context';
import { getOrderRow } from '../../booking';
import { IS_ALERT_MESSAGE } from '../../notifications';

async function listAppMessages({ db }: Context, orderId: string): Promise<AlertNotification[]> {
  const messages = await db
    .selectFrom('messages')
    .select(['userId', 'createdAt as sentAt'])
    .select(sql<string[]>`array_agg(details -> 'alert' ->> 'id' order by seq)`.as('alertIds'))
    .where('orderId', '=', orderId)
    .where(IS_ALERT_MESSAGE)
    .groupBy(['createdAt', 'userId'])
    .orderBy('userId')
    .execute();

  return messages.map((message) => ({
    ...message,
    channel: 'app',
    recipient: 'member',
    name: null,
    status: 'accepted',
  }));
}

function listSmsAndCalls(
  { db }: Context,
  accountId: string,
  orderId: string,
): Promise<AlertNotification[]> {
  const columns = ['channel', 'recipient', 'userId', 'name', 'status', 'sentAt'] as const;

  return db
    .selectFrom('alertNotifications')
    .select(columns)
    .select(sql<string[]>`array_agg(alert_id order by alert_id)`.as('alertIds'))
    .where((eb) => eb.and({ accountId, orderId }))
    .groupBy(['attemptId', ...columns])
    .orderBy('channel', 'desc')
    .orderBy('attemptId')
    .execute();
}

/** Oldest first. */
export async function listAlertNotifications(
  context: Context,
  orderId: string,
): Promise<AlertNotification[]> {
  const { id, accountId } = await getOrderRow(context, orderId);
  const appMessages = await listAppMessages(context, id);
  const smsAndCalls = await listSmsAndCalls(context, accountId, id);
  return sortBy([...appMessages, ...smsAndCalls], 'sentAt');
}
