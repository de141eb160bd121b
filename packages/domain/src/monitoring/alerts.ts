import { addMs, getElapsedMs, MINUTE, type Instant, type TimeRange } from '../common/time';
import { SENSOR_TIMEOUT } from './sensors';

export const ALERT_KINDS = [
  'excursion',
  'worsening',
  'offline_out_of_band',
  'silence',
  'suspect_probe',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export interface Alert {
  id: string;
  kind: AlertKind;
  /** Null when the alert covers all of an order's sensors. */
  sensorId: string | null;
  celsius: number | null;
  /** When the condition started, by the sensor's clock. */
  since: Instant;
  /** Detected from readings that arrived long after they were measured. */
  late: boolean;
}

const GROUPING_WINDOW = 15 * MINUTE;

/** Conditions of one kind can share an alert if they start within this range of each other. */
export function getGroupingRange(since: Instant): TimeRange {
  return { from: addMs(since, -GROUPING_WINDOW), to: addMs(since, GROUPING_WINDOW) };
}

/** The alerts that a condition of `kind`, starting at `since`, is close enough to share. */
export function listAlertGroup<Known extends Alert>(
  alerts: readonly Known[],
  { kind, since }: Pick<Alert, 'kind' | 'since'>,
): Known[] {
  const { from, to } = getGroupingRange(since);
  return alerts.filter((alert) => alert.kind === kind && from <= alert.since && alert.since <= to);
}

export function isDetectedLate(measuredAt: Instant, now: Instant): boolean {
  return getElapsedMs(measuredAt, now) > SENSOR_TIMEOUT;
}
