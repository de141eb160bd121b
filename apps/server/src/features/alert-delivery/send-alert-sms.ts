import {
  addMs,
  composeAlertSms,
  computeNextSmsTime,
  MAX_SMS_ALERT_AGE,
  type Instant,
  type SentSmsAlert,
  type SmsAlert,
} from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { lockUntilCommit } from '../../platform/database/locks';
import { callExternalService } from '../../platform/external-call';
import { selectRecipients } from './recipients';

const SMS_ALERT_COLUMNS = [
  'alerts.id',
  'alerts.kind',
  'alerts.celsius',
  'alerts.late',
  'alerts.raisedAt',
  'orders.number as orderNumber',
  'orders.tempBand',
] as const;

/** Two processes can each hold a job for `phone`. The second waits, then sees what the first sent. */
function lockRecipient({ db }: Context, phone: string): Promise<void> {
  return lockUntilCommit(db, `alert sms ${phone}`);
}

function listOpenAlerts(context: Context, phone: string): Promise<SmsAlert[]> {
  return context.db
    .selectFrom(selectRecipients(context))
    .innerJoin('alerts', 'alerts.userId', 'recipients.userId')
    .innerJoin('orders', 'orders.id', 'alerts.orderId')
    .select(SMS_ALERT_COLUMNS)
    .where('recipients.phone', '=', phone)
    .where('alerts.acknowledgedAt', 'is', null)
    .where('alerts.raisedAt', '>', addMs(context.clock.now(), -MAX_SMS_ALERT_AGE))
    .orderBy('alerts.seq', 'desc')
    .execute();
}

function listSentAlerts({ db }: Context, phone: string): Promise<SentSmsAlert[]> {
  return db
    .selectFrom('alertDeliveries')
    .innerJoin('alerts', 'alerts.id', 'alertDeliveries.alertId')
    .innerJoin('orders', 'orders.id', 'alerts.orderId')
    .select([...SMS_ALERT_COLUMNS, 'alertDeliveries.sentAt'])
    .where('alertDeliveries.phone', '=', phone)
    .execute();
}

async function recordDeliveries(
  { db, clock }: Context,
  phone: string,
  alertIds: string[],
): Promise<void> {
  const sentAt = clock.now();

  await sql`
    insert into alert_deliveries (phone, alert_id, sent_at, expires_at)
    select ${phone}, unnest(${alertIds}::uuid[]), ${sentAt}, ${addMs(sentAt, MAX_SMS_ALERT_AGE)}
  `.execute(db);
}

/** Job handler: sends `phone` one SMS for all of its open alerts, once any of them is due. */
export async function sendAlertSms(transaction: Context, phone: string): Promise<Instant | null> {
  await lockRecipient(transaction, phone);

  const [openAlerts, sentAlerts] = await Promise.all([
    listOpenAlerts(transaction, phone),
    listSentAlerts(transaction, phone),
  ]);
  const now = transaction.clock.now();
  const sendAt = computeNextSmsTime({ openAlerts, sentAlerts }, now);
  if (sendAt === null || sendAt > now) return sendAt;

  const { alertIds, params } = composeAlertSms({ openAlerts, sentAlerts }, now);
  await callExternalService(transaction, 'The SMS provider', () =>
    transaction.smsSender.send(phone, { template: 'temperature_alert', params }),
  );
  await recordDeliveries(transaction, phone, alertIds);
  return null;
}
