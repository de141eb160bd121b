/** Decides when one phone number gets an SMS about unacknowledged alerts, and what it says. */
import max from 'lodash/max';
import min from 'lodash/min';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { Alert } from '../temperature/alerts';
import { computeDeviation, type TempBand } from '../temperature/bands';
import { addMs, DAY, getElapsedMs, HOUR, MINUTE, type Instant } from '../time';

export const ACKNOWLEDGEMENT_TIMEOUT = 5 * MINUTE;
/** An alert that could not be sent for this long is no longer sent. */
export const MAX_SMS_ALERT_AGE = 3 * DAY;

/** Aliyun's limit on one template variable. */
const MAX_SMS_PARAM_LENGTH = 35;
const TRUNCATION_MARK = '…';

const SMS_PRIORITIES = ['high', 'medium', 'low'] as const;
type SmsPriority = (typeof SMS_PRIORITIES)[number];

const MIN_SMS_INTERVAL = MINUTE;

/** `high` is the provider's quota per number. Lower priorities leave part of it unused. */
const SMS_QUOTAS: Record<SmsPriority, { perHour: number; perDay: number }> = {
  high: { perHour: 5, perDay: 10 },
  medium: { perHour: 4, perDay: 8 },
  low: { perHour: 3, perDay: 5 },
};

export interface SmsAlert extends Pick<Alert, 'id' | 'kind' | 'celsius' | 'late'> {
  orderNumber: string;
  tempBand: TempBand;
  raisedAt: Instant;
}

/** The alerts of one SMS share their `sentAt`. */
export type SentSmsAlert = SmsAlert & { sentAt: Instant };

export interface AlertSmsState {
  /** The unacknowledged alerts that the number is a recipient of, sent or not. */
  openAlerts: readonly SmsAlert[];
  /** The alerts that were sent to the number, acknowledged or not. */
  sentAlerts: readonly SentSmsAlert[];
}

interface AlertSms {
  /** The alerts that this SMS is the first to report. */
  alertIds: string[];
  params: { orderNumbers: string; alertCount: string };
}

/** Ranks `alert` by what it adds to the alerts sent about its order in the last day. */
function getSmsPriority(alert: SmsAlert, { sentAlerts }: AlertSmsState, now: Instant): SmsPriority {
  const { kind, orderNumber, celsius, tempBand, late } = alert;
  const sentTemperatures = sentAlerts
    .filter((sent) => sent.orderNumber === orderNumber && getElapsedMs(sent.sentAt, now) < DAY)
    .map((sent) => sent.celsius);

  // Only a silence alert has no temperature.
  if (celsius === null) return sentTemperatures.includes(null) ? 'low' : 'medium';

  const maxSentDeviation = max(
    sentTemperatures
      .filter((sent) => sent !== null)
      .map((sent) => computeDeviation(sent, tempBand)),
  );
  if (maxSentDeviation === undefined) return late ? 'medium' : 'high';

  const isWorse = kind === 'worsening' || computeDeviation(celsius, tempBand) > maxSentDeviation;
  return isWorse ? 'medium' : 'low';
}

/** The earliest time at which `alert` has timed out and the quota of its priority has room. */
function computeSendTime(alert: SmsAlert, state: AlertSmsState, now: Instant): Instant {
  const { perHour, perDay } = SMS_QUOTAS[getSmsPriority(alert, state, now)];
  const sendTimes = uniq(state.sentAlerts.map(({ sentAt }) => sentAt)).sort();
  const limits = [
    { maxCount: 1, windowMs: MIN_SMS_INTERVAL },
    { maxCount: perHour, windowMs: HOUR },
    { maxCount: perDay, windowMs: DAY },
  ];

  const timeoutAt = addMs(alert.raisedAt, ACKNOWLEDGEMENT_TIMEOUT);
  const limitResetTimes = limits.flatMap(({ maxCount, windowMs }) => {
    const oldestCountedAt = sendTimes.at(-maxCount);
    return oldestCountedAt ? [addMs(oldestCountedAt, windowMs)] : [];
  });
  return max([timeoutAt, ...limitResetTimes]) ?? timeoutAt;
}

function isUnsent({ id }: SmsAlert, { sentAlerts }: AlertSmsState): boolean {
  return !sentAlerts.some((sent) => sent.id === id);
}

/** Returns null if every open alert has been sent. The result can be in the past. */
export function computeNextSmsTime(state: AlertSmsState, now: Instant): Instant | null {
  const unsentAlerts = state.openAlerts.filter((alert) => isUnsent(alert, state));
  return min(unsentAlerts.map((alert) => computeSendTime(alert, state, now))) ?? null;
}

/** Joins as many whole order numbers as fit in one template variable. */
function formatOrderNumbers(orderNumbers: string[]): string {
  const text = orderNumbers.join(',');
  if (text.length <= MAX_SMS_PARAM_LENGTH) return text;

  const endIndex = text.lastIndexOf(',', MAX_SMS_PARAM_LENGTH - TRUNCATION_MARK.length);
  return text.slice(0, endIndex) + TRUNCATION_MARK;
}

/** Combines all open alerts. Orders with unsent alerts are named first, highest priority first. */
export function composeAlertSms(state: AlertSmsState, now: Instant): AlertSms {
  const [unsentAlerts, repeatedAlerts] = partition(state.openAlerts, (alert) =>
    isUnsent(alert, state),
  );
  const alerts = [
    ...sortBy(unsentAlerts, (alert) => SMS_PRIORITIES.indexOf(getSmsPriority(alert, state, now))),
    ...repeatedAlerts,
  ];

  return {
    alertIds: unsentAlerts.map(({ id }) => id),
    params: {
      orderNumbers: formatOrderNumbers(uniq(alerts.map(({ orderNumber }) => orderNumber))),
      alertCount: String(alerts.length),
    },
  };
}
