/** Ranks an alert by what it adds to the SMS that a number has had about the same order. */
import { getTempLimits, type TempTarget } from '../common/temp-limits';
import { addMs, MINUTE, type Instant } from '../common/time';
import type { Alert, AlertKind } from './alerts';

export const OUT_OF_BAND_ALERT_KINDS: AlertKind[] = [
  'excursion',
  'worsening',
  'offline_out_of_band',
];
/** An excursion that lasts this long is more than a door opening or a flapping probe. */
const LONG_EXCURSION_DURATION = 30 * MINUTE;

/** Most urgent first. A sensor alert is one of any kind that is not out of band. */
export const SMS_PRIORITIES = [
  'first_out_of_band',
  'escalation',
  'first_late_out_of_band',
  'repeated_out_of_band',
  'first_sensor',
  'repeated_sensor',
] as const;
export type SmsPriority = (typeof SMS_PRIORITIES)[number];

export interface SmsAlert
  extends TempTarget, Pick<Alert, 'id' | 'kind' | 'celsius' | 'since' | 'late'> {
  orderNumber: string;
  /** Includes the `delayMs` of the number's `SmsRoute`, so it can be in the future. */
  raisedAt: Instant;
  hasOngoingExcursion: boolean;
}

export interface SentSmsAlert extends Pick<SmsAlert, 'id' | 'kind' | 'celsius' | 'orderNumber'> {
  sentAt: Instant;
}

export function isOutOfBandAlert({ kind }: Pick<Alert, 'kind'>): boolean {
  return OUT_OF_BAND_ALERT_KINDS.includes(kind);
}

/** When `alert` becomes an escalation, unless its excursion ends first. */
export function getEscalationTime({ hasOngoingExcursion, since }: SmsAlert): Instant | null {
  return hasOngoingExcursion ? addMs(since, LONG_EXCURSION_DURATION) : null;
}

/** True if no alert of `sentAlerts` was as far out on the same side of the band. */
function isNewExtreme(alert: SmsAlert, sentAlerts: SentSmsAlert[]): boolean {
  const { celsius } = alert;
  if (celsius === null) return false;

  const isAboveBand = celsius > getTempLimits(alert).max;
  return sentAlerts
    .flatMap((sent) => sent.celsius ?? [])
    .every((sentCelsius) => (isAboveBand ? celsius > sentCelsius : celsius < sentCelsius));
}

/** `sentAlerts` are the order's other alerts in the last day's SMS. */
export function getSmsPriority(
  alert: SmsAlert,
  sentAlerts: SentSmsAlert[],
  now: Instant,
): SmsPriority {
  if (!isOutOfBandAlert(alert)) {
    return sentAlerts.some(({ kind }) => kind === alert.kind) ? 'repeated_sensor' : 'first_sensor';
  }

  const outOfBandAlerts = sentAlerts.filter(isOutOfBandAlert);
  if (outOfBandAlerts.length === 0) {
    return alert.late ? 'first_late_out_of_band' : 'first_out_of_band';
  }

  const escalatesAt = getEscalationTime(alert);
  const isEscalation =
    alert.kind === 'worsening' ||
    isNewExtreme(alert, outOfBandAlerts) ||
    (escalatesAt !== null && escalatesAt <= now);
  return isEscalation ? 'escalation' : 'repeated_out_of_band';
}
