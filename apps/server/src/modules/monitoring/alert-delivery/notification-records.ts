/** The permanent record of who got each SMS and call about an alert. */
import type { AlertNotification } from '@coldchain/contract';
import type { Instant } from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../../platform/context';
import { maskPhone } from '../../identity';

interface AttemptKey {
  channel: 'sms' | 'call';
  /** The id of the SMS or the call. */
  attemptId: number;
}

interface Attempt extends AttemptKey {
  phone: string;
  isToDriver: boolean;
  status: AlertNotification['status'];
  sentAt: Instant;
}

/** Selects `recipient`, `user_id` and `name` for a row of `alerts`. */
function selectRecipient({ phone, isToDriver }: Attempt): RawBuilder<unknown> {
  if (isToDriver) {
    return sql`select 'driver', null::uuid, driver_name from orders where id = alerts.order_id`;
  }
  return sql`
    select 'member' as recipient, user_id, null from members join users on users.id = user_id
    where account_id = alerts.account_id and phone = ${phone} and deleted_at is null
    union all
    select 'second_contact', null, ${maskPhone(phone)}
    order by recipient
    limit 1
  `;
}

export async function insertNotifications(
  { db }: Context,
  attempt: Attempt,
  alertIds: string[],
): Promise<void> {
  const { channel, attemptId, status, sentAt } = attempt;

  await sql`
    insert into alert_notifications
      (channel, attempt_id, status, sent_at, alert_id, account_id, order_id, recipient, user_id, name)
    select ${channel}, ${attemptId}, ${status}, ${sentAt}, id, account_id, order_id, recipients.*
    from alerts cross join lateral (${selectRecipient(attempt)}) as recipients
    where id = any(${alertIds})
  `.execute(db);
}

export async function updateNotifications(
  { db }: Context,
  key: AttemptKey,
  status: AlertNotification['status'],
): Promise<void> {
  await db
    .updateTable('alertNotifications')
    .set({ status })
    .where((eb) => eb.and(key))
    .where('status', '<>', status)
    .execute();
}

export async function deleteNotifications({ db }: Context, key: AttemptKey): Promise<void> {
  await db
    .deleteFrom('alertNotifications')
    .where((eb) => eb.and(key))
    .execute();
}

/** An invalid number is refused again with each new alert, but each alert lists that only once. */
export async function recordRefusal(transaction: Context, key: AttemptKey): Promise<void> {
  await sql`
    delete from alert_notifications as refused
    where channel = ${key.channel} and attempt_id = ${key.attemptId} and exists (
      select from alert_notifications
      where (account_id, order_id, alert_id) = (refused.account_id, refused.order_id, refused.alert_id)
        and (channel, recipient, user_id, name)
          is not distinct from (refused.channel, refused.recipient, refused.user_id, refused.name)
        and status = 'failed'
    )
  `.execute(transaction.db);
  await updateNotifications(transaction, key, 'failed');
}
