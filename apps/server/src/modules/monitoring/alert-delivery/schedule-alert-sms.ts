import {
  ACKNOWLEDGEMENT_TIMEOUT,
  addMs,
  OUT_OF_BAND_ALERT_KINDS,
  type Instant,
} from '@coldchain/domain';
import difference from 'lodash/difference';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import { scheduleRecipientJobs, SEND_INCIDENT_SMS_JOB } from '../../notifications';
import {
  PLACE_ALERT_CALL_JOB,
  SEND_ALERT_SMS_JOB,
  SEND_SENSOR_ALERT_SMS_JOB,
} from './alert-sms-jobs';

/** Call in the transaction that has raised alerts for `accountIds`. */
export async function scheduleAlertSms(
  transaction: Context,
  accountIds: string[],
  runAt: Instant,
): Promise<void> {
  const { db, clock } = transaction;
  const outOfBandAlerts = await db
    .selectFrom('alerts')
    .select('accountId')
    .distinct()
    .where(isAnyOf('accountId', accountIds))
    .where(isAnyOf('kind', OUT_OF_BAND_ALERT_KINDS))
    .where('acknowledgedAt', 'is', null)
    .where('raisedAt', '>', addMs(clock.now(), -ACKNOWLEDGEMENT_TIMEOUT))
    .execute();
  const urgentAccountIds = outOfBandAlerts.map(({ accountId }) => accountId);
  const otherAccountIds = difference(accountIds, urgentAccountIds);

  await scheduleRecipientJobs(transaction, SEND_ALERT_SMS_JOB, urgentAccountIds, runAt);
  await scheduleRecipientJobs(transaction, SEND_SENSOR_ALERT_SMS_JOB, otherAccountIds, runAt);
}

/** Job handler: has each number of the account check again which SMS and calls it is due. */
export async function rerouteSms(transaction: Context, accountId: string): Promise<null> {
  for (const kind of [SEND_ALERT_SMS_JOB, SEND_INCIDENT_SMS_JOB, PLACE_ALERT_CALL_JOB]) {
    await scheduleRecipientJobs(transaction, kind, [accountId]);
  }
  return null;
}
