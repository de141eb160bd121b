import type { Trip } from '@coldchain/contract';
import {
  addMs,
  getTempLimits,
  MINUTE,
  POSITIONS_TO_CONFIRM_JUMP,
  type Instant,
  type Point,
} from '@coldchain/domain';
import random from 'lodash/random';
import range from 'lodash/range';
import round from 'lodash/round';

const MAX_MARGIN_CELSIUS = 2;
const WARM_OFFSET_CELSIUS = 6;

export const SENSORS = [
  { sensorId: 'front', bias: -0.4, silenceControl: 'isFrontSilent' },
  { sensorId: 'rear', bias: 0.4, silenceControl: 'isRearSilent' },
] as const;

/** The switches that the control page sets for one trip. */
export interface TripControls {
  isHeld?: boolean;
  isWarm?: boolean;
  isFrontSilent?: boolean;
  isRearSilent?: boolean;
  /** Starts the id of each sensor of a spare truck. */
  sensorPrefix?: string;
}

export interface Measurement {
  at: Instant;
  /** In BD-09. */
  point: Point;
  /** In °C, by sensor id. */
  temperatures: Record<string, number>;
}

/** A truck runs just below its upper limit, and varies less within a narrow range. */
export function measureTemperatures(
  trip: Trip,
  controls: TripControls,
  at: Instant,
): Measurement['temperatures'] {
  const { min, max } = getTempLimits(trip);
  const marginCelsius = Math.min(MAX_MARGIN_CELSIUS, (max - min) / 2);
  const meanCelsius = controls.isWarm ? max + WARM_OFFSET_CELSIUS : max - marginCelsius;
  const variationScale = marginCelsius / MAX_MARGIN_CELSIUS;
  const compressorCycle = 0.5 * Math.sin(Date.parse(at) / (3 * MINUTE));

  return Object.fromEntries(
    SENSORS.filter(({ silenceControl }) => !controls[silenceControl]).map(({ sensorId, bias }) => [
      (controls.sensorPrefix ?? '') + sensorId,
      round(meanCelsius + variationScale * (compressorCycle + bias + random(-0.15, 0.15)), 1),
    ]),
  );
}

/** A simulated truck is far faster than a real one, so the server needs each place confirmed. */
export function listPositionTimes(at: Instant): Instant[] {
  return range(POSITIONS_TO_CONFIRM_JUMP).map((index) => addMs(at, -index));
}
