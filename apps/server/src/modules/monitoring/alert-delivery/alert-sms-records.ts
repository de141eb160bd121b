import { addMs, MAX_SMS_ALERT_AGE, type AlertSms } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import type { AlertSmsRow } from './tables';

export async function insertAlertSms(
  { db, clock }: Context,
  phone: string,
  { alertIds, isOutOfBand }: AlertSms,
): Promise<number> {
  const sentAt = clock.now();
  const expiresAt = addMs(sentAt, MAX_SMS_ALERT_AGE);

  const { id } = await db
    .insertInto('alertSms')
    .values({ phone, isOutOfBand, status: 'sending', sentAt, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  await sql`
    insert into alert_deliveries (sms_id, alert_id) select ${id}, unnest(${alertIds}::uuid[])
  `.execute(db);
  return id;
}

export function findAlertSms({ db }: Context, smsId: number): Promise<AlertSmsRow | undefined> {
  return db.selectFrom('alertSms').selectAll().where('id', '=', smsId).executeTakeFirst();
}

export async function updateAlertSms(
  { db }: Context,
  smsId: number,
  changes: { status: AlertSmsRow['status']; providerRef?: string | null },
): Promise<void> {
  await db.updateTable('alertSms').set(changes).where('id', '=', smsId).execute();
}

/** For an SMS that the provider did not accept. It uses neither the quota nor a resend. */
export async function deleteAlertSms({ db }: Context, smsId: number): Promise<void> {
  await db.deleteFrom('alertSms').where('id', '=', smsId).execute();
}
