import type { StoredSms } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import type { Row } from '../../../platform/database/tables';
import {
  deleteNotifications,
  insertNotifications,
  recordRefusal,
  updateNotifications,
} from './notification-records';

export type AlertSmsRow = Row<'alertSms'>;

/** The SMS that share one quota. A driver's and a shipper's do, because both can use one template. */
export type SmsQuotaKey = Pick<AlertSmsRow, 'phone' | 'isIncident'>;

export function listSentSms({ db }: Context, key: SmsQuotaKey): Promise<StoredSms[]> {
  const driverAlertIds = sql<string[]>`array(
    select alert_id from alert_deliveries where sms_id = alert_sms.id and vehicle_id is not null
  )`;

  return db
    .selectFrom('alertSms')
    .select(['id', 'vehicleId', 'sentAt', 'isOutOfBand', driverAlertIds.as('driverAlertIds')])
    .select(sql<boolean>`status = 'failed'`.as('hasFailed'))
    .where((eb) => eb.and(key))
    .orderBy('id')
    .execute();
}

export async function insertAlertDeliveries(
  transaction: Context,
  smsId: number,
  alertIds: string[],
): Promise<void> {
  if (alertIds.length === 0) return;

  const { db } = transaction;
  // The lock makes a concurrent change of `status` wait, so that it reaches the new notifications.
  const { vehicleId, ...sms } = await db
    .selectFrom('alertSms')
    .select(['phone', 'vehicleId', 'status', 'sentAt'])
    .where('id', '=', smsId)
    .forShare()
    .executeTakeFirstOrThrow();

  await sql`
    insert into alert_deliveries (sms_id, alert_id) select ${smsId}, unnest(${alertIds}::uuid[])
  `.execute(db);
  await insertNotifications(
    transaction,
    { ...sms, channel: 'sms', attemptId: smsId, isToDriver: vehicleId !== null },
    alertIds,
  );
}

export function findAlertSms({ db }: Context, smsId: number): Promise<AlertSmsRow | undefined> {
  return db.selectFrom('alertSms').selectAll().where('id', '=', smsId).executeTakeFirst();
}

export async function updateAlertSms(
  transaction: Context,
  smsId: number,
  changes: { status: AlertSmsRow['status']; providerRef?: string | null },
): Promise<void> {
  await transaction.db.updateTable('alertSms').set(changes).where('id', '=', smsId).execute();
  await updateNotifications(transaction, { channel: 'sms', attemptId: smsId }, changes.status);
}

/**
 * For an SMS that the provider did not accept. It uses neither the quota nor a resend. Its orders list
 * it, as failed, only if no retry follows.
 */
export async function deleteAlertSms(
  transaction: Context,
  smsId: number,
  { willRetry }: { willRetry: boolean },
): Promise<void> {
  const key = { channel: 'sms', attemptId: smsId } as const;

  await transaction.db.deleteFrom('alertSms').where('id', '=', smsId).execute();
  if (willRetry) await deleteNotifications(transaction, key);
  else await recordRefusal(transaction, key);
}
