import { addMs, planAlertCall, type AlertCallState, type Instant } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { lockUntilCommit } from '../../../platform/database/locks';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import type { LeasedJobContext } from '../../../platform/jobs/leased-jobs';
import type { VoiceMessage } from '../../../ports';
import { loadSmsRouting } from '../../notifications';
import { insertAlertCall, updateAlertCall } from './alert-call-records';
import { CHECK_ALERT_CALL_JOB } from './alert-sms-jobs';
import { CALL_CHECK_INTERVAL } from './check-alert-call';
import { submitAttempt } from './submit-attempt';

/** The call that is due, or else when to look again. */
type CallPreparation = { callId: number; message: VoiceMessage } | { nextRunAt: Instant | null };

async function loadAlertCallState(context: Context, phone: string): Promise<AlertCallState> {
  const { db, clock } = context;
  const { findRoute } = await loadSmsRouting(context, phone);
  const calls = await db
    .selectFrom('alertCalls')
    .select(['alertIds', 'orderIds', 'status', 'sentAt'])
    .where('phone', '=', phone)
    .where('expiresAt', '>', clock.now())
    .orderBy('id')
    .execute();
  const alerts = await db
    .selectFrom('alertEscalations')
    .innerJoin('alerts', 'alerts.id', 'alertEscalations.alertId')
    .innerJoin('orders', 'orders.id', 'alerts.orderId')
    .select(['alerts.id', 'orderId', 'number as orderNumber', 'textedAt'])
    .select(['orders.accountId', 'bookedBy'])
    .where('phone', '=', phone)
    .where('expiresAt', '>', clock.now())
    .where('acknowledgedAt', 'is', null)
    .orderBy('alerts.seq')
    .execute();

  return { calls, alerts: alerts.filter(findRoute) };
}

async function prepareAlertCall(transaction: Context, phone: string): Promise<CallPreparation> {
  await lockUntilCommit(transaction.db, `alert call ${phone}`);
  const plan = planAlertCall(await loadAlertCallState(transaction, phone));
  if (!plan || plan.callAt > transaction.clock.now()) return { nextRunAt: plan?.callAt ?? null };

  return {
    callId: await insertAlertCall(transaction, phone, plan),
    message: { template: 'temperature_alert', params: plan.params },
  };
}

async function recordAcceptedCall(
  transaction: Context,
  callId: number,
  providerRef: string,
): Promise<void> {
  const checkAt = addMs(transaction.clock.now(), CALL_CHECK_INTERVAL);
  await updateAlertCall(transaction, callId, { status: 'accepted', providerRef });
  await scheduleJobs(transaction, CHECK_ALERT_CALL_JOB, [String(callId)], checkAt);
}

/**
 * Job handler: calls `phone` once for all of its texted alerts, when any of them is due. After an
 * error or a crash, the job's next run finds the stored call and waits until the redial is due.
 */
export async function placeAlertCall(
  context: LeasedJobContext,
  phone: string,
): Promise<Instant | null> {
  const { voiceCaller, runTransaction } = context;
  if (!voiceCaller) return null;

  const preparation = await runTransaction((transaction) => prepareAlertCall(transaction, phone));
  if ('nextRunAt' in preparation) return preparation.nextRunAt;

  const { callId, message } = preparation;
  await submitAttempt(context, {
    serviceName: 'The voice provider',
    sendRequest: () => voiceCaller.placeCall(phone, message, callId),
    recordAcceptance: (transaction, providerRef) =>
      recordAcceptedCall(transaction, callId, providerRef),
    recordRefusal: (transaction) => updateAlertCall(transaction, callId, { status: 'failed' }),
  });
  return null;
}
