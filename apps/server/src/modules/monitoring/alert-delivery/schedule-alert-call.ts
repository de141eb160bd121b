import {
  addMs,
  ALERT_CALL_DELAY,
  MAX_ALERT_CALL_AGE,
  OUT_OF_BAND_ALERT_KINDS,
} from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { PLACE_ALERT_CALL_JOB } from './alert-sms-jobs';

/** Call before the SMS about `alertIds` is submitted, so that the call follows even if it is refused. */
export async function scheduleAlertCall(
  transaction: Context,
  phone: string,
  alertIds: string[],
): Promise<void> {
  const { db, clock, voiceCaller } = transaction;
  if (!voiceCaller) return;

  const now = clock.now();
  const { numAffectedRows } = await sql`
    insert into alert_escalations (phone, alert_id, texted_at, expires_at)
    select ${phone}, id, ${now}, ${addMs(now, MAX_ALERT_CALL_AGE)} from alerts
    where id = any(${alertIds}) and kind = any(${OUT_OF_BAND_ALERT_KINDS})
    on conflict do nothing
  `.execute(db);
  if (Number(numAffectedRows) === 0) return;

  await scheduleJobs(transaction, PLACE_ALERT_CALL_JOB, [phone], addMs(now, ALERT_CALL_DELAY));
}
