import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { lockUntilCommit } from '../../../platform/database/locks';
import {
  deleteNotifications,
  insertNotifications,
  recordRefusal,
  updateNotifications,
} from './notification-records';
import type { AlertSmsRow } from './tables';

/** Guards the number's quota, and which alerts it has been sent. */
export function lockAlertSmsOf({ db }: Context, phone: string): Promise<void> {
  return lockUntilCommit(db, `alert sms ${phone}`);
}

export async function insertAlertDeliveries(
  transaction: Context,
  smsId: number,
  alertIds: string[],
): Promise<void> {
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
