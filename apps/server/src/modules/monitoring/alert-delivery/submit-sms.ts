import { addMs, MAX_SMS_ALERT_AGE, type Instant, type StoredSms } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { lockUntilCommit } from '../../../platform/database/locks';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import type { LeasedJobContext } from '../../../platform/jobs/leased-jobs';
import { isPermanentError } from '../../../platform/permanent-error';
import type { Sms } from '../../../ports';
import { CHECK_SMS_DELIVERY_JOB } from './alert-sms-jobs';
import {
  deleteAlertSms,
  insertAlertDeliveries,
  listSentSms,
  updateAlertSms,
  type SmsQuotaKey,
} from './alert-sms-records';
import { DELIVERY_CHECK_INTERVAL } from './check-sms-delivery';
import { submitAttempt } from './submit-attempt';

interface DueSms {
  sms: Sms;
  alertIds: string[];
  isOutOfBand: boolean;
  /** Set in an SMS to a driver. */
  vehicleId?: string;
  /** Whether the number may be due another SMS. This run has replaced all of its scheduled jobs. */
  hasMoreToSend: boolean;
}

/** The SMS that is due, or else when to look again. */
export type SmsPreparation = DueSms | { nextRunAt: Instant | null };

/**
 * Stores an SMS before it is sent, so that a concurrent job for its number does not repeat it. If the
 * process then dies, the delivery check finds out whether the provider got it. Returns its id.
 */
async function insertOutgoingSms(
  transaction: Context,
  key: SmsQuotaKey,
  { alertIds, isOutOfBand, vehicleId }: DueSms,
): Promise<number> {
  const sentAt = transaction.clock.now();
  const expiresAt = addMs(sentAt, MAX_SMS_ALERT_AGE);
  const { id } = await transaction.db
    .insertInto('alertSms')
    .values({ ...key, isOutOfBand, vehicleId, status: 'sending', sentAt, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  await insertAlertDeliveries(transaction, id, alertIds);

  const checkAt = addMs(sentAt, DELIVERY_CHECK_INTERVAL);
  await scheduleJobs(transaction, CHECK_SMS_DELIVERY_JOB, [String(id)], checkAt);
  return id;
}

/**
 * Stores and sends the SMS that `prepareSms` returns, if any. `prepareSms` gets the SMS of `key`, and
 * holds their lock. Returns the job's next run time.
 */
export async function submitSms(
  context: LeasedJobContext,
  key: SmsQuotaKey,
  prepareSms: (transaction: Context, sentSms: StoredSms[]) => Promise<SmsPreparation>,
): Promise<Instant | null> {
  const { phone, isIncident } = key;
  const preparation = await context.runTransaction(async (transaction) => {
    await lockUntilCommit(transaction.db, `${isIncident ? 'incident' : 'alert'} sms ${phone}`);
    const result = await prepareSms(transaction, await listSentSms(transaction, key));
    if ('nextRunAt' in result) return result;
    return { ...result, smsId: await insertOutgoingSms(transaction, key, result) };
  });
  if ('nextRunAt' in preparation) return preparation.nextRunAt;

  const { smsId, sms, hasMoreToSend } = preparation;
  await submitAttempt(context, {
    serviceName: 'The SMS provider',
    sendRequest: () => context.smsSender.send(phone, sms, smsId),
    recordAcceptance: (transaction, providerRef) =>
      updateAlertSms(transaction, smsId, { status: 'accepted', providerRef }),
    recordRefusal: (transaction, error) =>
      deleteAlertSms(transaction, smsId, { willRetry: !isPermanentError(error) }),
  });
  return hasMoreToSend ? context.clock.now() : null;
}
