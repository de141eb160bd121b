import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { addMs, MINUTE, type Instant } from '../time';
import { computeDeviation, isOutOfBand, type TempBand } from './bands';
import type { Reading } from './runs';

/** A sensor with no valid reading for this long is offline, and its chart has a gap. */
export const SENSOR_TIMEOUT = 15 * MINUTE;

/** How far a device timestamp may be ahead of the server clock. */
export const MAX_CLOCK_SKEW = 5 * MINUTE;

export function isSensorOffline(lastReadingAt: Instant, now: Instant): boolean {
  return addMs(lastReadingAt, SENSOR_TIMEOUT) <= now;
}

/** Each sensor's newest reading. For equal timestamps the first value wins, as in the database. */
export function getLatestPerSensor(readings: readonly Reading[]): Reading[] {
  const latest = new Map<string, Reading>();

  for (const reading of readings) {
    const known = latest.get(reading.sensorId);
    if (!known || reading.at > known.at) latest.set(reading.sensorId, reading);
  }
  return sortBy([...latest.values()], 'sensorId');
}

export interface CurrentTemperature {
  state: 'waiting' | 'offline' | 'in_band' | 'out_of_band';
  /** When `state` is `offline`, the newest reading from before. */
  reading: Reading | null;
}

/** The worst of the live sensors' latest readings, for goods that are on board. */
export function getCurrentTemperature(
  latest: readonly Reading[],
  trip: { tempBand: TempBand; pickedUpAt: Instant },
  now: Instant,
): CurrentTemperature {
  const live = latest.filter(({ at }) => !isSensorOffline(at, now));
  const reading = maxBy(live, ({ celsius }) => computeDeviation(celsius, trip.tempBand));

  if (reading) {
    return {
      state: isOutOfBand(reading.celsius, trip.tempBand) ? 'out_of_band' : 'in_band',
      reading,
    };
  }
  if (!isSensorOffline(trip.pickedUpAt, now)) return { state: 'waiting', reading: null };
  return { state: 'offline', reading: maxBy(latest, 'at') ?? null };
}
