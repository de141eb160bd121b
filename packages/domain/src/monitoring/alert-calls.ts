/** Decides when one phone number is called about alerts that stay unacknowledged after its SMS. */
import map from 'lodash/map';
import max from 'lodash/max';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';

import { addMs, DAY, HOUR, MINUTE, type Instant } from '../common/time';

/** From a number's first SMS about an alert to its call. */
export const ALERT_CALL_DELAY = 10 * MINUTE;
/** The provider's longest window. An alert is not called about this long after its SMS. */
export const MAX_ALERT_CALL_AGE = DAY;

/** The delay after each call that was not answered. An alert is redialed at most once per entry. */
const REDIAL_DELAYS = [5 * MINUTE, 15 * MINUTE, 30 * MINUTE, HOUR, 2 * HOUR, 4 * HOUR];
/** Counts the calls that may have rung, which are all but the `failed` ones. */
const MAX_DIALED_CALLS_PER_ALERT = 3;

interface CallLimit {
  maxCount: number;
  windowMs: number;
}

/** The provider allows a number 1 call a minute, 5 an hour and 20 a day, and counts failed ones. */
const FIRST_CALL_LIMITS: CallLimit[] = [
  { maxCount: 1, windowMs: 5 * MINUTE },
  { maxCount: 5, windowMs: HOUR },
  { maxCount: 20, windowMs: DAY },
];
/** Lower, so that repeats leave room for the first call about another order. */
const REPEATED_CALL_LIMITS: CallLimit[] = [
  { maxCount: 1, windowMs: 5 * MINUTE },
  { maxCount: 3, windowMs: HOUR },
  { maxCount: 10, windowMs: DAY },
];

/** A call stays `sending` if the provider's reply is lost, and is `failed` if the provider refuses it. */
export type AlertCallStatus = 'sending' | 'accepted' | 'answered' | 'unanswered' | 'failed';

export interface TextedAlert {
  id: string;
  orderId: string;
  orderNumber: string;
  textedAt: Instant;
}

export interface PlacedAlertCall {
  alertIds: string[];
  orderIds: string[];
  status: AlertCallStatus;
  sentAt: Instant;
}

export interface AlertCallState {
  /** Unacknowledged, and oldest first. */
  alerts: readonly TextedAlert[];
  /** The number's calls of the last day, oldest first. */
  calls: readonly PlacedAlertCall[];
}

export interface AlertCallPlan extends Pick<PlacedAlertCall, 'alertIds' | 'orderIds'> {
  /** Can be in the past. */
  callAt: Instant;
  params: { orderNumber: string; alertCount: string };
}

/** Returns null if `alert` needs no further call. */
function computeDueTime(alert: TextedAlert, attempts: PlacedAlertCall[]): Instant | null {
  const lastAttempt = attempts.at(-1);
  if (!lastAttempt) return addMs(alert.textedAt, ALERT_CALL_DELAY);
  if (lastAttempt.status === 'accepted' || lastAttempt.status === 'answered') return null;

  const dialedCount = attempts.filter(({ status }) => status !== 'failed').length;
  const delayMs = REDIAL_DELAYS[attempts.length - 1];
  if (delayMs === undefined || dialedCount >= MAX_DIALED_CALLS_PER_ALERT) return null;
  return addMs(lastAttempt.sentAt, delayMs);
}

function listLimitResetTimes(limits: CallLimit[], calls: readonly PlacedAlertCall[]): Instant[] {
  return limits.flatMap(({ maxCount, windowMs }) => {
    const oldestCall = calls.at(-maxCount);
    return oldestCall ? addMs(oldestCall.sentAt, windowMs) : [];
  });
}

/** The next call, which covers every alert that still needs one. Returns null if none does. */
export function planAlertCall({ alerts, calls }: AlertCallState): AlertCallPlan | null {
  const calledOrderIds = new Set(calls.flatMap(({ orderIds }) => orderIds));
  const indexedCalls = calls.map((call) => ({ ...call, alertIdSet: new Set(call.alertIds) }));

  const queuedAlerts = alerts.flatMap((alert) => {
    const attempts = indexedCalls.filter(({ alertIdSet }) => alertIdSet.has(alert.id));
    const dueAt = computeDueTime(alert, attempts);
    if (!dueAt) return [];

    const limits = calledOrderIds.has(alert.orderId) ? REPEATED_CALL_LIMITS : FIRST_CALL_LIMITS;
    return [{ ...alert, callAt: max([dueAt, ...listLimitResetTimes(limits, calls)]) ?? dueAt }];
  });

  const namedAlert = minBy(queuedAlerts, 'callAt');
  if (!namedAlert) return null;
  return {
    callAt: namedAlert.callAt,
    alertIds: map(queuedAlerts, 'id'),
    orderIds: uniq(map(queuedAlerts, 'orderId')),
    params: { orderNumber: namedAlert.orderNumber, alertCount: String(alerts.length) },
  };
}
