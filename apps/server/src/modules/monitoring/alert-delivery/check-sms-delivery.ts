import { addMs, getElapsedMs, HOUR, MINUTE, type Instant } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { callExternalService } from '../../../platform/external-call';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import type { LeasedJobContext } from '../../../platform/jobs/leased-jobs';
import type { SmsDeliveryStatus } from '../../../ports';
import { SEND_DRIVER_SMS_JOB } from '../../dispatch';
import { SEND_INCIDENT_SMS_JOB } from '../../notifications';
import { SEND_ALERT_SMS_JOB, SEND_SENSOR_ALERT_SMS_JOB } from './alert-sms-jobs';
import {
  deleteAlertSms,
  findAlertSms,
  updateAlertSms,
  type AlertSmsRow,
} from './alert-sms-records';

export const DELIVERY_CHECK_INTERVAL = MINUTE;
/** An SMS that has no delivery receipt after this long did not arrive. */
const RECEIPT_TIMEOUT = 10 * MINUTE;
/** An accepted SMS whose status cannot be queried for this long stays `accepted`. */
const MAX_QUERY_RETRY_PERIOD = HOUR;

/** Returns null if the status stays unknown for good. */
async function queryDeliveryStatus(
  context: Context,
  sms: AlertSmsRow,
): Promise<SmsDeliveryStatus | null> {
  try {
    return await callExternalService(context, 'The SMS provider', () =>
      context.smsSender.getDeliveryStatus(sms),
    );
  } catch (error) {
    // The provider may never have got this SMS, and a duplicate is better than none.
    if (sms.status === 'sending') return 'not_found';
    if (getElapsedMs(sms.sentAt, context.clock.now()) >= MAX_QUERY_RETRY_PERIOD) return null;
    throw error;
  }
}

function getSendJobKind({ isIncident, isOutOfBand, vehicleId }: AlertSmsRow): string {
  if (vehicleId) return SEND_DRIVER_SMS_JOB;
  if (isIncident) return SEND_INCIDENT_SMS_JOB;
  return isOutOfBand ? SEND_ALERT_SMS_JOB : SEND_SENSOR_ALERT_SMS_JOB;
}

function scheduleResend(transaction: Context, sms: AlertSmsRow): Promise<void> {
  return scheduleJobs(transaction, getSendJobKind(sms), [sms.phone]);
}

/** Returns when to query again. */
async function recordDeliveryStatus(
  transaction: Context,
  sms: AlertSmsRow,
  deliveryStatus: SmsDeliveryStatus,
): Promise<Instant | null> {
  const now = transaction.clock.now();

  if (deliveryStatus === 'delivered') {
    await updateAlertSms(transaction, sms.id, { status: 'delivered' });
    return null;
  }
  if (deliveryStatus === 'not_found' && sms.status === 'sending') {
    await deleteAlertSms(transaction, sms.id, { willRetry: true });
    await scheduleResend(transaction, sms);
    return null;
  }
  if (deliveryStatus === 'failed' || getElapsedMs(sms.sentAt, now) >= RECEIPT_TIMEOUT) {
    await updateAlertSms(transaction, sms.id, { status: 'failed' });
    await scheduleResend(transaction, sms);
    return null;
  }

  await updateAlertSms(transaction, sms.id, { status: 'accepted' });
  return addMs(now, DELIVERY_CHECK_INTERVAL);
}

/** Job handler: asks the provider whether an SMS arrived, and has its alerts resent if not. */
export async function checkSmsDelivery(
  context: LeasedJobContext,
  smsId: string,
): Promise<Instant | null> {
  const { runTransaction } = context;
  const sms = await runTransaction((transaction) => findAlertSms(transaction, Number(smsId)));
  if (!sms) return null;

  const deliveryStatus = await queryDeliveryStatus(context, sms);
  if (!deliveryStatus) return null;
  return runTransaction((transaction) => recordDeliveryStatus(transaction, sms, deliveryStatus));
}
