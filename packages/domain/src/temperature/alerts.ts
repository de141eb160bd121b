import { getElapsedMs, MINUTE, type Instant } from '../time';
import { computeDeviation, type TempBand } from './bands';
import type { Excursion } from './runs';
import { SENSOR_TIMEOUT } from './sensors';

export const ALERT_KINDS = ['excursion', 'worsening', 'offline_out_of_band', 'silence'] as const;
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

/**
 * The permanent record of an excursion that has alerted. Late readings can merge or split
 * excursions, so they have no stable id; overlap with this record is what prevents a second alert.
 */
export interface AlertedExcursion {
  id: string;
  alertId: string;
  sensorId: string;
  startedAt: Instant;
  lastAt: Instant;
  ongoing: boolean;
  /** The excursion's peak at its most recent alert. */
  alertedCelsius: number;
  /** Detected from late readings. This can differ from `late` of an alert that it shares. */
  late: boolean;
  /** When late readings split the excursion. */
  revisedAt: Instant | null;
}

export interface AlertHistory {
  alerts: (Alert & { acknowledgedAt?: Instant | null })[];
  alertedExcursions: AlertedExcursion[];
}

interface AlertOptions {
  band: TempBand;
  now: Instant;
  createId: () => string;
}

type Span = Pick<Excursion, 'sensorId' | 'startedAt' | 'lastAt'>;

const GROUPING_WINDOW = 15 * MINUTE;
const WORSENING_STEP_MILLIDEGREES = 3000;

export function areSpansOverlapping(first: Span, second: Span): boolean {
  return (
    first.sensorId === second.sensorId &&
    first.startedAt <= second.lastAt &&
    second.startedAt <= first.lastAt
  );
}

function containsSpan(outer: Span, inner: Span): boolean {
  return (
    outer.sensorId === inner.sensorId &&
    outer.startedAt <= inner.startedAt &&
    inner.lastAt <= outer.lastAt
  );
}

function isOneStepWorse(celsius: number, baselineCelsius: number, band: TempBand): boolean {
  const difference = computeDeviation(celsius, band) - computeDeviation(baselineCelsius, band);
  return Math.round(difference * 1000) >= WORSENING_STEP_MILLIDEGREES;
}

export function isInAlertGroup(alert: Alert, kind: AlertKind, since: Instant): boolean {
  return alert.kind === kind && Math.abs(getElapsedMs(alert.since, since)) <= GROUPING_WINDOW;
}

function isDetectedLate(measuredAt: Instant, now: Instant): boolean {
  return getElapsedMs(measuredAt, now) > SENSOR_TIMEOUT;
}

/** Records a new excursion. Excursions that start within `GROUPING_WINDOW` share one alert. */
function addExcursion(
  { alerts, alertedExcursions }: AlertHistory,
  excursion: Excursion,
  options: AlertOptions,
): AlertHistory {
  const { sensorId, startedAt, lastAt, confirmedAt, recoveredAt, peakCelsius } = excursion;
  const { band, now, createId } = options;
  const late = isDetectedLate(confirmedAt, now);
  const sharedAlert = alerts.find((alert) => isInAlertGroup(alert, 'excursion', startedAt));
  const alert: Alert = sharedAlert ?? {
    id: createId(),
    kind: 'excursion',
    sensorId,
    celsius: peakCelsius,
    since: startedAt,
    late,
  };
  const record: AlertedExcursion = {
    id: createId(),
    alertId: alert.id,
    sensorId,
    startedAt,
    lastAt,
    ongoing: recoveredAt === null,
    alertedCelsius: peakCelsius,
    late,
    revisedAt: null,
  };

  // Sharing an acknowledged alert would hide a breakdown behind a door that was left open.
  const isMasked =
    Boolean(sharedAlert?.acknowledgedAt) &&
    isOneStepWorse(peakCelsius, alert.celsius ?? peakCelsius, band);
  const allAlerts = sharedAlert ? alerts : [...alerts, alert];

  return {
    alerts: isMasked ? addWorseningAlert(alerts, excursion, options) : allAlerts,
    alertedExcursions: [...alertedExcursions, record],
  };
}

/** Returns `alerts` unchanged if another sensor has just raised an equivalent worsening alert. */
function addWorseningAlert(
  alerts: Alert[],
  { sensorId, lastAt, peakCelsius }: Excursion,
  { band, now, createId }: AlertOptions,
): Alert[] {
  const isShared = alerts.some(
    (alert) =>
      isInAlertGroup(alert, 'worsening', lastAt) &&
      alert.celsius !== null &&
      !isOneStepWorse(peakCelsius, alert.celsius, band),
  );
  if (isShared) return alerts;

  const late = isDetectedLate(lastAt, now);
  return [
    ...alerts,
    { id: createId(), kind: 'worsening', sensorId, celsius: peakCelsius, since: lastAt, late },
  ];
}

/** Extends `record` to cover `excursion`, and alerts again if the peak is 3 °C worse. */
function updateExcursion(
  { alerts, alertedExcursions }: AlertHistory,
  record: AlertedExcursion,
  excursion: Excursion,
  options: AlertOptions,
): AlertHistory {
  const ongoing = excursion.recoveredAt === null;
  const hasWorsened =
    (ongoing || record.ongoing) &&
    isOneStepWorse(excursion.peakCelsius, record.alertedCelsius, options.band);

  const updated: AlertedExcursion = {
    ...record,
    ...(excursion.startedAt < record.startedAt && { startedAt: excursion.startedAt }),
    ...(excursion.lastAt >= record.lastAt && { lastAt: excursion.lastAt, ongoing }),
    ...(hasWorsened && { alertedCelsius: excursion.peakCelsius }),
  };

  return {
    alerts: hasWorsened ? addWorseningAlert(alerts, excursion, options) : alerts,
    alertedExcursions: alertedExcursions.map((other) => (other === record ? updated : other)),
  };
}

/** Updates an order's alert history. `excursions` must be all of the order's current excursions. */
export function updateAlertHistory(
  history: AlertHistory,
  excursions: readonly Excursion[],
  options: AlertOptions,
): AlertHistory {
  let updated: AlertHistory = {
    alerts: history.alerts,
    alertedExcursions: history.alertedExcursions.map((record) => {
      const isIntact = excursions.some((excursion) => containsSpan(excursion, record));
      return isIntact || record.revisedAt ? record : { ...record, revisedAt: options.now };
    }),
  };

  for (const excursion of excursions) {
    const record = updated.alertedExcursions.find((other) => areSpansOverlapping(other, excursion));
    updated = record
      ? updateExcursion(updated, record, excursion, options)
      : addExcursion(updated, excursion, options);
  }
  return updated;
}
