import {
  composeAlertSms,
  computeNextSmsTime,
  type Instant,
  type StoredSms,
} from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import type { LeasedJobContext } from '../../../platform/jobs/leased-jobs';
import { SEND_ALERT_SMS_JOB } from './alert-sms-jobs';
import { loadAlertSmsState } from './alert-sms-state';
import { scheduleAlertCall } from './schedule-alert-call';
import { submitSms, type SmsPreparation } from './submit-sms';

async function prepareAlertSms(
  transaction: Context,
  phone: string,
  sentSms: StoredSms[],
  jobKind: string,
): Promise<SmsPreparation> {
  const state = await loadAlertSmsState(transaction, phone, sentSms);
  const now = transaction.clock.now();
  const nextRunAt = computeNextSmsTime(state, now);
  if (nextRunAt === null || nextRunAt > now) return { nextRunAt };

  const { alertIds, isOutOfBand, params } = composeAlertSms(state, now);
  // If the request failed in the other job, its retry would queue behind the sensor alerts.
  if (isOutOfBand && jobKind !== SEND_ALERT_SMS_JOB) {
    await scheduleJobs(transaction, SEND_ALERT_SMS_JOB, [phone]);
    return { nextRunAt: null };
  }

  await scheduleAlertCall(transaction, phone, alertIds);
  return {
    sms: { template: 'temperature_alert', params },
    alertIds,
    isOutOfBand,
    hasMoreToSend: state.unreportedAlerts.length > alertIds.length,
  };
}

/** Job handler: sends `phone` one SMS for all of its open alerts, once any of them is due. */
export function sendAlertSms(
  context: LeasedJobContext,
  phone: string,
  jobKind: string,
): Promise<Instant | null> {
  return submitSms(context, { phone, isIncident: false }, (transaction, sentSms) =>
    prepareAlertSms(transaction, phone, sentSms, jobKind),
  );
}
