/** Decides when one phone number gets an SMS about unacknowledged alerts, and what it says. */
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import min from 'lodash/min';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { computeDeviation, getTempLimits } from '../common/temp-limits';
import { addMs, DAY, MINUTE, type Instant } from '../common/time';
import {
  getEscalationTime,
  getSmsPriority,
  isOutOfBandAlert,
  SMS_PRIORITIES,
  type SentSmsAlert,
  type SmsAlert,
  type SmsPriority,
} from './sms-priority';
import { computeQuotaTimes, type CountedSms } from './sms-quota';

export const ACKNOWLEDGEMENT_TIMEOUT = 5 * MINUTE;
/** An alert that could not be sent for this long is no longer sent. */
export const MAX_SMS_ALERT_AGE = 3 * DAY;
/** The delay after each SMS that did not arrive. An alert is resent once per entry. */
const RESEND_DELAYS = [MINUTE, 15 * MINUTE];
export const MAX_SMS_PER_ALERT = RESEND_DELAYS.length + 1;

export interface AlertSmsState {
  /** The unacknowledged alerts that the number is a recipient of, sent or not. */
  openAlertCount: number;
  /** The open alerts that are in no SMS, or only in SMS that did not arrive. */
  unreportedAlerts: readonly SmsAlert[];
  /** Those alerts in each of their SMS, and their orders' other alerts in the last day's SMS. */
  sentAlerts: readonly SentSmsAlert[];
  sentSms: readonly CountedSms[];
}

export interface AlertSms {
  /** The unreported alerts that this SMS reports. */
  alertIds: string[];
  isOutOfBand: boolean;
  /** `orderNumbers` is one number: the provider allows only letters and digits in it. */
  params: { orderNumbers: string; alertCount: string };
}

/** `dueAt` is when the alert triggers an SMS if the quota has room. */
type QueuedAlert = SmsAlert & { priority: SmsPriority; dueAt: Instant };

/** When an alert is resent after its SMS that did not arrive, or null if it has no resend left. */
export function computeResendTime(failedAttempts: { sentAt: Instant }[]): Instant | null {
  const lastSentAt = max(failedAttempts.map(({ sentAt }) => sentAt));
  const delayMs = RESEND_DELAYS[failedAttempts.length - 1];
  return lastSentAt && delayMs !== undefined ? addMs(lastSentAt, delayMs) : null;
}

/** Returns null if `alert` has no resend left. */
function computeDueTime(alert: SmsAlert, failedAttempts: SentSmsAlert[]): Instant | null {
  if (failedAttempts.length === 0) return addMs(alert.raisedAt, ACKNOWLEDGEMENT_TIMEOUT);

  const resendAt = computeResendTime(failedAttempts);
  return resendAt && (max([resendAt, alert.raisedAt]) ?? null);
}

function listQueuedAlerts(state: AlertSmsState, now: Instant): QueuedAlert[] {
  const sentAlertsByOrder = groupBy(state.sentAlerts, 'orderNumber');
  const dayAgo = addMs(now, -DAY);

  return state.unreportedAlerts.flatMap((alert) => {
    const [failedAttempts, otherAlerts] = partition(
      sentAlertsByOrder[alert.orderNumber],
      ({ id }) => id === alert.id,
    );
    const recentAlerts = otherAlerts.filter(({ sentAt }) => sentAt > dayAgo);
    const dueAt = computeDueTime(alert, failedAttempts);
    return dueAt ? [{ ...alert, dueAt, priority: getSmsPriority(alert, recentAlerts, now) }] : [];
  });
}

/** When to decide again, or null if no alert is left to send. An SMS is due if it is not after `now`. */
export function computeNextSmsTime(state: AlertSmsState, now: Instant): Instant | null {
  const quotaTimes = computeQuotaTimes(state.sentSms);
  const alerts = listQueuedAlerts(state, now);

  const sendTimes = alerts.map(({ dueAt, priority }) => max([dueAt, quotaTimes[priority]]));
  const escalationTimes = alerts.map(getEscalationTime).filter((time) => time && time > now);
  return min([...sendTimes, ...escalationTimes]) ?? null;
}

/** Counts all open alerts, and names the order of the most urgent unreported one. */
export function composeAlertSms(state: AlertSmsState, now: Instant): AlertSms {
  const alerts = listQueuedAlerts(state, now).filter(({ raisedAt }) => raisedAt <= now);
  const [namedAlert] = sortBy(
    alerts,
    ({ priority }) => SMS_PRIORITIES.indexOf(priority),
    (alert) =>
      alert.celsius === null ? 0 : -computeDeviation(alert.celsius, getTempLimits(alert)),
  );
  if (!namedAlert) throw new Error('state.unreportedAlerts has no alert that is left to send');

  return {
    alertIds: alerts.map(({ id }) => id),
    isOutOfBand: isOutOfBandAlert(namedAlert),
    params: { orderNumbers: namedAlert.orderNumber, alertCount: String(state.openAlertCount) },
  };
}
