import { addMs, getElapsedMs, MINUTE, type Instant } from '@coldchain/domain';

import { callExternalService } from '../../../platform/external-call';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import type { LeasedJobContext } from '../../../platform/jobs/leased-jobs';
import { updateAlertCall } from './alert-call-records';
import { PLACE_ALERT_CALL_JOB } from './alert-sms-jobs';

export const CALL_CHECK_INTERVAL = MINUTE;
/** A call whose outcome is unknown for this long stays `accepted`, and is not repeated. */
const MAX_CHECK_PERIOD = 30 * MINUTE;

/** Job handler: asks the provider whether a call was answered, and has it repeated if not. */
export async function checkAlertCall(
  context: LeasedJobContext,
  callId: string,
): Promise<Instant | null> {
  const { clock, voiceCaller, runTransaction } = context;
  const call = await runTransaction(({ db }) =>
    db
      .selectFrom('alertCalls')
      .select(['id', 'phone', 'providerRef', 'sentAt'])
      .where('id', '=', Number(callId))
      .executeTakeFirst(),
  );
  if (!voiceCaller || !call?.providerRef) return null;

  const { id, phone, providerRef, sentAt } = call;
  const isLastCheck = getElapsedMs(sentAt, clock.now()) >= MAX_CHECK_PERIOD;
  const status = await callExternalService(context, 'The voice provider', () =>
    voiceCaller.getCallStatus({ providerRef, sentAt }),
  ).catch((error: unknown) => {
    if (isLastCheck) return 'pending' as const;
    throw error;
  });
  if (status === 'pending') return isLastCheck ? null : addMs(clock.now(), CALL_CHECK_INTERVAL);

  await runTransaction(async (transaction) => {
    await updateAlertCall(transaction, id, { status });
    if (status === 'unanswered') await scheduleJobs(transaction, PLACE_ALERT_CALL_JOB, [phone]);
  });
  return null;
}
