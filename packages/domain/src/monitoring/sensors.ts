import differenceBy from 'lodash/differenceBy';
import find from 'lodash/find';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import {
  computeDeviation,
  getTempLimits,
  isOutOfBand,
  type TempTarget,
} from '../common/temp-limits';
import { addMs, MINUTE, type Instant } from '../common/time';
import type { Reading } from './runs';
import { isSensorReplaced, type OutgoingSensor } from './sensor-absences';

/** A sensor with no valid reading for this long is offline, and its chart has a gap. */
export const SENSOR_TIMEOUT = 15 * MINUTE;

/** How far a device timestamp may be ahead of the server clock. */
export const MAX_CLOCK_SKEW = 5 * MINUTE;

export function isSensorOffline(lastReadingAt: Instant, now: Instant): boolean {
  return addMs(lastReadingAt, SENSOR_TIMEOUT) <= now;
}

/** Each sensor's newest reading. For equal timestamps the first value wins, as in the database. */
function getLatestPerSensor(readings: readonly Reading[]): Reading[] {
  const latest = new Map<string, Reading>();

  for (const reading of readings) {
    const known = latest.get(reading.sensorId);
    if (!known || reading.at > known.at) latest.set(reading.sensorId, reading);
  }
  return sortBy([...latest.values()], 'sensorId');
}

export const SENSOR_PROBLEM_KINDS = ['no_reading', 'suspect_probe'] as const;

/** What is known about the sensors of goods that are on board. */
export interface SensorConditions {
  latestReadings: Reading[];
  /** What `latestReadings` cannot show. Omitted if there is nothing. */
  sensorProblems?: { sensorId: string; kind: (typeof SENSOR_PROBLEM_KINDS)[number] }[];
  /** Omitted if there is none. */
  outgoingSensors?: OutgoingSensor[];
}

export interface CurrentTemperature {
  /** `partly_offline` and `suspect_probe` replace `in_band` while a sensor cannot be relied on. */
  state: 'waiting' | 'offline' | 'partly_offline' | 'suspect_probe' | 'in_band' | 'out_of_band';
  /** When `state` is `offline`, the newest reading from before. */
  reading: Reading | null;
}

/** A sensor that has measured since the transfer can be with the goods, so it counts while it is online. */
export function omitReplacedSensors(
  { latestReadings, sensorProblems = [], outgoingSensors = [] }: SensorConditions,
  now: Instant,
): Required<Omit<SensorConditions, 'outgoingSensors'>> {
  const isMeasuring = ({ sensorId, leftAt }: OutgoingSensor): boolean => {
    const at = find(latestReadings, { sensorId })?.at ?? leftAt;
    return at > leftAt && !isSensorOffline(at, now);
  };
  const replacedSensors = outgoingSensors.filter(
    (sensor) => isSensorReplaced(sensor, latestReadings) && !isMeasuring(sensor),
  );

  return {
    latestReadings: differenceBy(latestReadings, replacedSensors, 'sensorId'),
    sensorProblems: differenceBy(sensorProblems, replacedSensors, 'sensorId'),
  };
}

/**
 * The worst of the live sensors' latest readings, for goods that are on board. A suspect probe's
 * reading, which is always in band, counts only if there is no other.
 */
export function getCurrentTemperature(
  conditions: SensorConditions,
  trip: TempTarget & { pickedUpAt: Instant },
  now: Instant,
): CurrentTemperature {
  const { latestReadings, sensorProblems } = omitReplacedSensors(conditions, now);
  const liveReadings = latestReadings.filter(({ at }) => !isSensorOffline(at, now));
  const suspectProbes = sensorProblems.filter(({ kind }) => kind === 'suspect_probe');
  const trustedReadings = differenceBy(liveReadings, suspectProbes, 'sensorId');
  const limits = getTempLimits(trip);
  const getDeviation = ({ celsius }: Reading): number => computeDeviation(celsius, limits);
  const reading = maxBy(trustedReadings, getDeviation) ?? maxBy(liveReadings, getDeviation);

  if (!reading) {
    if (!isSensorOffline(trip.pickedUpAt, now)) return { state: 'waiting', reading: null };
    return { state: 'offline', reading: maxBy(latestReadings, 'at') ?? null };
  }
  if (isOutOfBand(reading.celsius, limits)) return { state: 'out_of_band', reading };
  if (suspectProbes.length > 0) return { state: 'suspect_probe', reading };

  const isComplete = sensorProblems.length === 0 && liveReadings.length === latestReadings.length;
  return { state: isComplete ? 'in_band' : 'partly_offline', reading };
}

/** Applies newer `readings`. A sensor's problem ends with a reading of another value. */
export function addReadings(conditions: SensorConditions, readings: Reading[]): SensorConditions {
  const latestReadings = getLatestPerSensor([...conditions.latestReadings, ...readings]);
  const sensorProblems = conditions.sensorProblems?.filter(
    ({ sensorId }) =>
      find(latestReadings, { sensorId })?.celsius ===
      find(conditions.latestReadings, { sensorId })?.celsius,
  );
  return { ...conditions, latestReadings, sensorProblems };
}
