import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import type { AlertSmsRow } from './tables';

export async function insertAlertDeliveries(
  { db }: Context,
  smsId: number,
  alertIds: string[],
): Promise<void> {
  await sql`
    insert into alert_deliveries (sms_id, alert_id) select ${smsId}, unnest(${alertIds}::uuid[])
  `.execute(db);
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
