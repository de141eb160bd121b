import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import without from 'lodash/without';

import { computeDeviation, isSameSide, type TempLimits } from '../common/temp-limits';
import type { Instant } from '../common/time';
import { isDetectedLate, listAlertGroup, type Alert } from './alerts';
import { listPeaks, mergePeaks, type Peaks } from './peaks';
import type { Excursion } from './runs';

/**
 * The permanent record of an excursion that has alerted. Late readings can merge or split
 * excursions, so they have no stable id; overlap with this record is what prevents a second alert.
 */
export interface AlertedExcursion extends Required<Peaks> {
  id: string;
  alertId: string;
  sensorId: string;
  startedAt: Instant;
  lastAt: Instant;
  ongoing: boolean;
  /** The extremes of the temperatures that the shipper has been alerted to, then the latest one. */
  alertedTemperatures: number[];
  /** Detected from late readings. This can differ from `late` of an alert that it shares. */
  late: boolean;
  /** When late readings split the excursion. */
  revisedAt: Instant | null;
  /** The time of a backdated transfer, from which the readings were those of the emptied vehicle. */
  replacedFrom: Instant | null;
}

type RaisedAlert = Alert & { acknowledgedAt?: Instant | null };

export interface AlertHistory {
  alerts: RaisedAlert[];
  alertedExcursions: AlertedExcursion[];
}

interface AlertOptions {
  limits: TempLimits;
  now: Instant;
  createId: () => string;
}

type Span = Pick<Excursion, 'sensorId' | 'startedAt' | 'lastAt'>;

const WORSENING_STEP_MILLIDEGREES = 3000;

/** The part of `record` that a transfer replaced says nothing about the new vehicle. */
function overlapsRecord(excursion: Span, record: AlertedExcursion): boolean {
  const { sensorId, startedAt, lastAt, replacedFrom } = record;
  return (
    sensorId === excursion.sensorId &&
    startedAt <= excursion.lastAt &&
    excursion.startedAt <= lastAt &&
    (replacedFrom === null || (startedAt < replacedFrom && excursion.startedAt < replacedFrom))
  );
}

function containsSpan(outer: Span, inner: Span): boolean {
  return (
    outer.sensorId === inner.sensorId &&
    outer.startedAt <= inner.startedAt &&
    inner.lastAt <= outer.lastAt
  );
}

/** Whether `celsius` is on the side of `alertedCelsius` and less than one step worse. */
function isCoveredBy(celsius: number, alertedCelsius: number | null, limits: TempLimits): boolean {
  if (alertedCelsius === null || !isSameSide(celsius, alertedCelsius, limits)) return false;

  const difference = computeDeviation(celsius, limits) - computeDeviation(alertedCelsius, limits);
  return Math.round(difference * 1000) < WORSENING_STEP_MILLIDEGREES;
}

/** An acknowledgement says nothing about an excursion that had not begun. */
function isAcknowledgedBefore(alert: RaisedAlert | undefined, { startedAt }: Span): boolean {
  return Boolean(alert?.acknowledgedAt && alert.acknowledgedAt <= startedAt);
}

/** The peak on the side of the last reading comes last. */
function listPeaksInOrder(excursion: Excursion, limits: TempLimits): number[] {
  return sortBy(listPeaks(excursion), (peak) => isSameSide(peak, excursion.lastCelsius, limits));
}

/** An alert can stand for a sensor's next excursion only until it is acknowledged. */
function findSharedAlert(
  alerts: RaisedAlert[],
  excursion: Excursion,
  celsius: number,
  limits: TempLimits,
): RaisedAlert | undefined {
  return listAlertGroup(alerts, { kind: 'excursion', since: excursion.startedAt }).find(
    (alert) =>
      isSameSide(celsius, alert.celsius ?? celsius, limits) &&
      !isAcknowledgedBefore(alert, excursion) &&
      !(alert.acknowledgedAt && alert.sensorId === excursion.sensorId),
  );
}

/** Appends a record of `excursion` to `history`, and an alert unless it shares one. */
function addRecord(
  history: AlertHistory,
  excursion: Excursion,
  { limits, now, createId }: AlertOptions,
): AlertedExcursion {
  const { sensorId, startedAt, lastAt, peakCelsius, oppositePeakCelsius } = excursion;
  const [celsius = peakCelsius] = listPeaksInOrder(excursion, limits);
  const late = isDetectedLate(excursion.confirmedAt, now);

  let alert = findSharedAlert(history.alerts, excursion, celsius, limits);
  if (!alert) {
    alert = { id: createId(), kind: 'excursion', sensorId, celsius, since: startedAt, late };
    history.alerts.push(alert);
  }

  // An acknowledged alert covers only what it said, so that an open door cannot hide a breakdown.
  const alertedCelsius = (alert.acknowledgedAt ? alert.celsius : null) ?? celsius;
  const record: AlertedExcursion = {
    id: createId(),
    alertId: alert.id,
    sensorId,
    startedAt,
    lastAt,
    ongoing: true,
    peakCelsius,
    oppositePeakCelsius,
    alertedTemperatures: [alertedCelsius],
    late,
    revisedAt: null,
    replacedFrom: null,
  };
  history.alertedExcursions.push(record);
  return record;
}

/** A crossing of the band always alerts again. A worse peak does while the excursion is open. */
function listTemperaturesToAlert(
  { alertedTemperatures, ongoing, lastAt }: AlertedExcursion,
  excursion: Excursion,
  limits: TempLimits,
): number[] {
  const isKnown = ongoing || excursion.recoveredAt === null ? isCoveredBy : isSameSide;
  const peaks = listPeaksInOrder(excursion, limits).filter(
    (peak) => !alertedTemperatures.some((celsius) => isKnown(peak, celsius, limits)),
  );

  const { lastCelsius } = excursion;
  const lastAlertedCelsius = [...alertedTemperatures, ...peaks].at(-1) ?? lastCelsius;
  const hasCrossedBack =
    excursion.lastAt > lastAt && !isSameSide(lastCelsius, lastAlertedCelsius, limits);
  return hasCrossedBack ? [...peaks, lastCelsius] : peaks;
}

/** Appends nothing if another sensor has just raised an equivalent alert. */
function addWorseningAlert(
  { alerts }: AlertHistory,
  excursion: Excursion,
  celsius: number,
  { limits, now, createId }: AlertOptions,
): void {
  const { sensorId, lastAt: since } = excursion;
  const isShared = listAlertGroup(alerts, { kind: 'worsening', since }).some(
    (alert) =>
      isCoveredBy(celsius, alert.celsius, limits) && !isAcknowledgedBefore(alert, excursion),
  );
  if (isShared) return;

  const late = isDetectedLate(since, now);
  alerts.push({ id: createId(), kind: 'worsening', sensorId, celsius, since, late });
}

function extendRecord(record: AlertedExcursion, excursion: Excursion, limits: TempLimits): void {
  Object.assign(record, mergePeaks(record, excursion, limits));
  if (excursion.startedAt < record.startedAt) record.startedAt = excursion.startedAt;
  if (excursion.lastAt > record.lastAt) record.lastAt = excursion.lastAt;
  if (excursion.lastAt === record.lastAt || record.replacedFrom !== null) {
    record.ongoing = excursion.recoveredAt === null;
  }
}

/** Keeps the list short for a probe that crosses the band at every reading. */
function keepExtremesAndLast(temperatures: number[]): number[] {
  const extremes = uniq([Math.min(...temperatures), Math.max(...temperatures)]);
  const last = temperatures.slice(-1);
  return [...without(extremes, ...last), ...last];
}

function findRecord(
  { alerts, alertedExcursions }: AlertHistory,
  excursion: Excursion,
): AlertedExcursion | undefined {
  return alertedExcursions
    .filter((record) => overlapsRecord(excursion, record))
    .find(({ alertId }) => {
      const alert = alerts.find(({ id }) => id === alertId);
      return !isAcknowledgedBefore(alert, excursion);
    });
}

/** A copy of `record`, which is revised unless one of `excursions` still contains it. */
function reviseRecord(
  record: AlertedExcursion,
  excursions: readonly Excursion[],
  now: Instant,
): AlertedExcursion {
  if (record.revisedAt) return { ...record };

  return excursions.some((excursion) => containsSpan(excursion, record))
    ? { ...record, replacedFrom: null }
    : { ...record, revisedAt: now, ongoing: record.ongoing && record.replacedFrom === null };
}

/**
 * Returns `stored` with its entries at their indexes and new ones appended. `stored` may be a part of
 * an order's history, if `excursions` has every current excursion that overlaps its unrevised records.
 */
export function updateAlertHistory(
  stored: AlertHistory,
  excursions: readonly Excursion[],
  options: AlertOptions,
): AlertHistory {
  const history: AlertHistory = {
    alerts: [...stored.alerts],
    alertedExcursions: stored.alertedExcursions.map((record) =>
      reviseRecord(record, excursions, options.now),
    ),
  };

  for (const excursion of sortBy(excursions, 'startedAt')) {
    const record = findRecord(history, excursion) ?? addRecord(history, excursion, options);
    const temperatures = listTemperaturesToAlert(record, excursion, options.limits);

    for (const celsius of temperatures) addWorseningAlert(history, excursion, celsius, options);
    record.alertedTemperatures = keepExtremesAndLast([
      ...record.alertedTemperatures,
      ...temperatures,
    ]);
    extendRecord(record, excursion, options.limits);
  }
  return history;
}
