/** The alerts about sensors that have stopped measuring. */
import maxBy from 'lodash/maxBy';
import min from 'lodash/min';

import {
  getTempLimits,
  isOutOfBand,
  isSameSide,
  type TempLimits,
  type TempTarget,
} from '../common/temp-limits';
import { addMs, HOUR, isInRange, MINUTE, type Instant } from '../common/time';
import { getGroupingRange, isDetectedLate, listAlertGroup, type Alert } from './alerts';
import { getSuspectTime, type Plateau } from './plateaus';
import { isSensorReplaced } from './sensor-absences';
import { SENSOR_TIMEOUT } from './sensors';

export const SILENCE_TIMEOUT = HOUR;
/** How often a plateau is checked while its deciding reading is awaited. */
const PLATEAU_POLL_INTERVAL = MINUTE;

/** A sensor that belongs to an order's record. */
export interface SensorStatus {
  sensorId: string;
  /** The time of its newest valid reading since pickup, or else when it was first heard from. */
  lastAt: Instant;
  /** Null if it has no valid reading since pickup. */
  lastCelsius: number | null;
  /** When that reading arrived. */
  lastReceivedAt: Instant | null;
  /** Set if it is an `OutgoingSensor`. */
  leftAt?: Instant | null;
}

interface TripSensors {
  pickedUpAt: Instant;
  unloadedAt: Instant | null;
  sensors: readonly SensorStatus[];
}

type MonitoredTrip = TripSensors & TempTarget & { alerts: readonly Alert[] };

/** An alert that is raised `timeoutMs` after `since` unless a newer reading arrives first. */
type SensorTimeout = Omit<Alert, 'id' | 'late'> & {
  timeoutMs: number;
  lastReceivedAt: Instant | null;
};

/** The alert that a condition calls for now, if any, and when to look at it again, if ever. */
interface Finding {
  alert?: Omit<Alert, 'id'>;
  nextCheckAt?: Instant;
}

/** Whether `sensorId` stayed with an earlier vehicle, and another of `sensors` has replaced it. */
export function hasReplacement(sensorId: string | null, sensors: readonly SensorStatus[]): boolean {
  const leftAt = sensors.find((sensor) => sensor.sensorId === sensorId)?.leftAt;
  if (sensorId === null || !leftAt) return false;

  const latestReadings = sensors
    .filter(({ lastCelsius }) => lastCelsius !== null)
    .map((sensor) => ({ ...sensor, at: sensor.lastAt }));
  return isSensorReplaced({ sensorId, leftAt }, latestReadings);
}

/** Sensors that stopped together with the last one have no timeout of their own. */
function listSilenceTimeouts({ pickedUpAt, sensors }: TripSensors): SensorTimeout[] {
  const sensorsWithReadings = sensors.filter(({ lastCelsius }) => lastCelsius !== null);
  const lastSensor = maxBy(sensorsWithReadings, 'lastAt') ?? {
    lastAt: pickedUpAt,
    lastReceivedAt: null,
  };
  const lastGroup = getGroupingRange(lastSensor.lastAt);

  return [
    ...sensors.filter(({ lastAt }) => lastAt < lastGroup.from),
    { ...lastSensor, sensorId: null },
  ].map(({ sensorId, lastAt, lastReceivedAt }) => ({
    kind: 'silence',
    sensorId,
    celsius: null,
    since: lastAt,
    timeoutMs: SILENCE_TIMEOUT,
    lastReceivedAt,
  }));
}

function listOfflineTimeouts(trip: MonitoredTrip): SensorTimeout[] {
  const limits = getTempLimits(trip);

  return trip.sensors
    .filter(({ lastCelsius }) => lastCelsius !== null && isOutOfBand(lastCelsius, limits))
    .map(({ sensorId, lastAt, lastCelsius, lastReceivedAt }) => ({
      kind: 'offline_out_of_band',
      sensorId,
      celsius: lastCelsius,
      since: lastAt,
      timeoutMs: SENSOR_TIMEOUT,
      lastReceivedAt,
    }));
}

/**
 * Each batch of a backfill ends with a reading that has timed out already. Once the order has had an
 * alert of that kind, such a timeout counts from the batch's arrival, so an outage alerts once.
 */
function getDueTime(timeout: SensorTimeout, alerts: readonly Alert[]): Instant {
  const { kind, since, timeoutMs, lastReceivedAt } = timeout;
  const dueAt = addMs(since, timeoutMs);
  const isBackfill = lastReceivedAt !== null && dueAt <= lastReceivedAt;
  return isBackfill && alerts.some((alert) => alert.kind === kind)
    ? addMs(lastReceivedAt, timeoutMs)
    : dueAt;
}

/** A sensor that was out of band after the transfer can be a logger with the goods, so it alerts. */
function isExplainedByTransfer(
  { kind, sensorId, since }: SensorTimeout,
  sensors: readonly SensorStatus[],
): boolean {
  const hasMeasuredAfterTransfer = sensors.some(
    (sensor) => sensor.sensorId === sensorId && sensor.leftAt && sensor.leftAt < since,
  );
  if (kind === 'offline_out_of_band' && hasMeasuredAfterTransfer) return false;
  return hasReplacement(sensorId, sensors);
}

function checkTimeouts(trip: MonitoredTrip, now: Instant): Finding[] {
  const timeouts = [...listOfflineTimeouts(trip), ...listSilenceTimeouts(trip)];

  return [
    ...timeouts.map((timeout) => {
      const dueAt = getDueTime(timeout, trip.alerts);
      if (dueAt > now) return { nextCheckAt: dueAt };

      const { kind, sensorId, celsius, since, timeoutMs } = timeout;
      const alert = { kind, sensorId, celsius, since, late: false };
      const nextCheckAt = addMs(now, timeoutMs);
      return isExplainedByTransfer(timeout, trip.sensors)
        ? { nextCheckAt }
        : { alert, nextCheckAt };
    }),
    // Any sensor can turn out to be the only one that stopped.
    ...trip.sensors.map(({ lastAt }) => ({ nextCheckAt: addMs(lastAt, SILENCE_TIMEOUT) })),
  ];
}

function checkPlateau(plateau: Plateau, trip: MonitoredTrip, now: Instant): Finding {
  const { sensorId, celsius, from: since, to } = plateau;
  const suspectAt = getSuspectTime(plateau, getTempLimits(trip));
  if (suspectAt === null) return {};

  if (suspectAt <= to) {
    const late = isDetectedLate(suspectAt, now);
    return { alert: { kind: 'suspect_probe', sensorId, celsius, since, late } };
  }

  const isOpen = trip.sensors.some((sensor) => sensor.sensorId === sensorId && sensor.lastAt <= to);
  if (trip.unloadedAt || !isOpen || addMs(to, SILENCE_TIMEOUT) <= now) return {};
  return { nextCheckAt: suspectAt > now ? suspectAt : addMs(now, PLATEAU_POLL_INTERVAL) };
}

function hasAlerted(
  alerts: readonly Alert[],
  alert: Omit<Alert, 'id'>,
  limits: TempLimits,
): boolean {
  const { celsius } = alert;
  return listAlertGroup(alerts, alert).some(
    (other) => celsius === null || isSameSide(celsius, other.celsius ?? celsius, limits),
  );
}

/** The alerts that are due at `now`, and the earliest time at which another can be. */
export function checkSensors(
  trip: MonitoredTrip & { plateaus: readonly Plateau[] },
  { now, createId }: { now: Instant; createId: () => string },
): { newAlerts: Alert[]; nextCheckAt: Instant | null } {
  const findings = [
    ...(trip.unloadedAt ? [] : checkTimeouts(trip, now)),
    ...trip.plateaus.map((plateau) => checkPlateau(plateau, trip, now)),
  ];

  const newAlerts: Alert[] = [];
  for (const { alert } of findings) {
    if (alert && !hasAlerted([...trip.alerts, ...newAlerts], alert, getTempLimits(trip))) {
      newAlerts.push({ ...alert, id: createId() });
    }
  }

  const checkTimes = findings.flatMap(({ nextCheckAt }) => nextCheckAt ?? []);
  return { newAlerts, nextCheckAt: min(checkTimes.filter((at) => at > now)) ?? null };
}

/** Whether the goods are unloaded, or every sensor that fell silent around `since` is back or replaced. */
export function hasSilenceEnded(trip: TripSensors, since: Instant): boolean {
  const group = getGroupingRange(since);
  return (
    trip.unloadedAt !== null ||
    !listSilenceTimeouts(trip).some(
      (timeout) =>
        isInRange(timeout.since, group) && !hasReplacement(timeout.sensorId, trip.sensors),
    )
  );
}

/** Whether a sensor that is still expected has had no valid reading for `SILENCE_TIMEOUT`. */
export function hasSilentSensor({ pickedUpAt, sensors }: TripSensors, now: Instant): boolean {
  const expectedSensors = sensors.filter(({ sensorId }) => !hasReplacement(sensorId, sensors));
  const oldestLastAt = min(expectedSensors.map(({ lastAt }) => lastAt)) ?? pickedUpAt;
  return addMs(oldestLastAt, SILENCE_TIMEOUT) <= now;
}
