import {
  addMs,
  composeAlertSms,
  computeNextSmsTime,
  type AlertSms,
  type Instant,
} from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { lockUntilCommit } from '../../../platform/database/locks';
import { callExternalService } from '../../../platform/external-call';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import type { LeasedJobContext } from '../../../platform/jobs/leased-jobs';
import { hasUnknownOutcome } from '../../../platform/unknown-outcome-error';
import { CHECK_SMS_DELIVERY_JOB, SEND_ALERT_SMS_JOB } from './alert-sms-jobs';
import { deleteAlertSms, insertAlertSms, updateAlertSms } from './alert-sms-records';
import { loadAlertSmsState } from './alert-sms-state';
import { DELIVERY_CHECK_INTERVAL } from './check-sms-delivery';

interface PreparedSms {
  smsId: number;
  params: AlertSms['params'];
}

/**
 * Stores the SMS that is due before it is sent, so that a concurrent job for `phone` does not repeat
 * it. If the process then dies, the delivery check finds out whether the provider got it.
 */
async function prepareSms(
  transaction: Context,
  phone: string,
  jobKind: string,
): Promise<PreparedSms | { nextRunAt: Instant | null }> {
  await lockUntilCommit(transaction.db, `alert sms ${phone}`);
  const state = await loadAlertSmsState(transaction, phone);
  const now = transaction.clock.now();
  const nextRunAt = computeNextSmsTime(state, now);
  if (nextRunAt === null || nextRunAt > now) return { nextRunAt };

  const sms = composeAlertSms(state, now);
  // If the call failed in the other job, its retry would queue behind the sensor alerts.
  if (sms.isOutOfBand && jobKind !== SEND_ALERT_SMS_JOB) {
    await scheduleJobs(transaction, SEND_ALERT_SMS_JOB, [phone]);
    return { nextRunAt: null };
  }

  const smsId = await insertAlertSms(transaction, phone, sms);
  const checkAt = addMs(now, DELIVERY_CHECK_INTERVAL);
  await scheduleJobs(transaction, CHECK_SMS_DELIVERY_JOB, [String(smsId)], checkAt);
  return { smsId, params: sms.params };
}

async function submitSms(
  context: LeasedJobContext,
  phone: string,
  { smsId, params }: PreparedSms,
): Promise<void> {
  const { smsSender, runTransaction } = context;

  const providerRef = await callExternalService(context, 'The SMS provider', () =>
    smsSender.send(phone, { template: 'temperature_alert', params }, smsId),
  ).catch(async (error: unknown) => {
    if (!hasUnknownOutcome(error)) {
      await runTransaction((transaction) => deleteAlertSms(transaction, smsId));
    }
    throw error;
  });

  await runTransaction((transaction) =>
    updateAlertSms(transaction, smsId, { status: 'accepted', providerRef }),
  );
}

/** Job handler: sends `phone` one SMS for all of its open alerts, once any of them is due. */
export async function sendAlertSms(
  context: LeasedJobContext,
  phone: string,
  jobKind: string,
): Promise<Instant | null> {
  const result = await context.runTransaction((transaction) =>
    prepareSms(transaction, phone, jobKind),
  );
  if ('nextRunAt' in result) return result.nextRunAt;

  await submitSms(context, phone, result);
  return null;
}
