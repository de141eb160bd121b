import { addMs, MAX_SMS_ALERT_AGE, type Instant } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { callExternalService } from '../../../platform/external-call';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import type { LeasedJobContext } from '../../../platform/jobs/leased-jobs';
import { isPermanentError } from '../../../platform/permanent-error';
import { hasUnknownOutcome } from '../../../platform/unknown-outcome-error';
import type { Sms } from '../../../ports';
import { CHECK_SMS_DELIVERY_JOB } from './alert-sms-jobs';
import { deleteAlertSms, updateAlertSms } from './alert-sms-records';
import { DELIVERY_CHECK_INTERVAL } from './check-sms-delivery';
import type { AlertSmsRow } from './tables';

interface PreparedSms {
  smsId: number;
  sms: Sms;
  /** Whether the number may be due another SMS. This run has replaced all of its scheduled jobs. */
  hasMoreToSend: boolean;
}

/** The SMS that is due, or else when to look again. */
export type SmsPreparation = PreparedSms | { nextRunAt: Instant | null };

/**
 * Stores an SMS before it is sent, so that a concurrent job for its number does not repeat it. If the
 * process then dies, the delivery check finds out whether the provider got it. Returns its id.
 */
export async function insertOutgoingSms(
  transaction: Context,
  fields: Pick<AlertSmsRow, 'phone' | 'isOutOfBand' | 'isIncident'> & { vehicleId?: string },
): Promise<number> {
  const sentAt = transaction.clock.now();
  const { id } = await transaction.db
    .insertInto('alertSms')
    .values({ ...fields, status: 'sending', sentAt, expiresAt: addMs(sentAt, MAX_SMS_ALERT_AGE) })
    .returning('id')
    .executeTakeFirstOrThrow();

  const checkAt = addMs(sentAt, DELIVERY_CHECK_INTERVAL);
  await scheduleJobs(transaction, CHECK_SMS_DELIVERY_JOB, [String(id)], checkAt);
  return id;
}

/** Sends the SMS that `prepareSms` has stored, if any. Returns the job's next run time. */
export async function submitSms(
  context: LeasedJobContext,
  phone: string,
  prepareSms: (transaction: Context) => Promise<SmsPreparation>,
): Promise<Instant | null> {
  const { smsSender, runTransaction } = context;
  const preparation = await runTransaction(prepareSms);
  if ('nextRunAt' in preparation) return preparation.nextRunAt;

  const { smsId, sms, hasMoreToSend } = preparation;
  const providerRef = await callExternalService(context, 'The SMS provider', () =>
    smsSender.send(phone, sms, smsId),
  ).catch(async (error: unknown) => {
    if (!hasUnknownOutcome(error)) {
      const willRetry = !isPermanentError(error);
      await runTransaction((transaction) => deleteAlertSms(transaction, smsId, { willRetry }));
    }
    throw error;
  });

  await runTransaction((transaction) =>
    updateAlertSms(transaction, smsId, { status: 'accepted', providerRef }),
  );
  return hasMoreToSend ? context.clock.now() : null;
}
