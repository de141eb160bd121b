import { isOutOfBand, type TempLimits } from '../common/temp-limits';
import { addMs, HOUR, type Instant, type TimeRange } from '../common/time';

/** One sensor's consecutive valid readings of exactly one value. */
export interface Plateau extends TimeRange {
  sensorId: string;
  celsius: number;
  /** The valid reading just before the first. */
  previousCelsius: number;
}

export const SUSPECT_PLATEAU_DURATION = 2 * HOUR;
const MIN_SUSPECT_STEP_MILLIDEGREES = 2000;

export function isSuspectStep(previousCelsius: number, celsius: number): boolean {
  return Math.round(Math.abs(celsius - previousCelsius) * 1000) >= MIN_SUSPECT_STEP_MILLIDEGREES;
}

/**
 * A failed probe can jump to a default such as 0 and stay there. Returns the time that `plateau` must
 * reach to count as that, or null if it did not start with a step to an in-band value.
 */
export function getSuspectTime(plateau: Plateau, limits: TempLimits): Instant | null {
  const { from, celsius, previousCelsius } = plateau;
  if (!isSuspectStep(previousCelsius, celsius) || isOutOfBand(celsius, limits)) return null;

  return addMs(from, SUSPECT_PLATEAU_DURATION);
}

export function isSuspectPlateau(plateau: Plateau, limits: TempLimits): boolean {
  const suspectAt = getSuspectTime(plateau, limits);
  return suspectAt !== null && suspectAt <= plateau.to;
}
