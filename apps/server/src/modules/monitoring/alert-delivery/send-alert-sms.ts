import { composeAlertSms, computeNextSmsTime, type Instant } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import type { LeasedJobContext } from '../../../platform/jobs/leased-jobs';
import { SEND_ALERT_SMS_JOB } from './alert-sms-jobs';
import { insertAlertDeliveries, lockAlertSmsOf } from './alert-sms-records';
import { loadAlertSmsState } from './alert-sms-state';
import { scheduleAlertCall } from './schedule-alert-call';
import { insertOutgoingSms, submitSms, type SmsPreparation } from './submit-sms';

async function prepareAlertSms(
  transaction: Context,
  phone: string,
  jobKind: string,
): Promise<SmsPreparation> {
  await lockAlertSmsOf(transaction, phone);
  const state = await loadAlertSmsState(transaction, phone);
  const now = transaction.clock.now();
  const nextRunAt = computeNextSmsTime(state, now);
  if (nextRunAt === null || nextRunAt > now) return { nextRunAt };

  const { alertIds, isOutOfBand, params } = composeAlertSms(state, now);
  // If the call failed in the other job, its retry would queue behind the sensor alerts.
  if (isOutOfBand && jobKind !== SEND_ALERT_SMS_JOB) {
    await scheduleJobs(transaction, SEND_ALERT_SMS_JOB, [phone]);
    return { nextRunAt: null };
  }

  const smsId = await insertOutgoingSms(transaction, { phone, isOutOfBand, isIncident: false });
  await insertAlertDeliveries(transaction, smsId, alertIds);
  await scheduleAlertCall(transaction, phone, alertIds);
  return {
    smsId,
    sms: { template: 'temperature_alert', params },
    hasMoreToSend: state.unreportedAlerts.length > alertIds.length,
  };
}

/** Job handler: sends `phone` one SMS for all of its open alerts, once any of them is due. */
export function sendAlertSms(
  context: LeasedJobContext,
  phone: string,
  jobKind: string,
): Promise<Instant | null> {
  return submitSms(context, phone, (transaction) => prepareAlertSms(transaction, phone, jobKind));
}
