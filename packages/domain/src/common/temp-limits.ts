/** A band decides an order's price and vehicle. Its readings are judged by its limits alone. */
import { isTempBand, type TempBand } from './bands';

/** What a shipper sets for one order, in place of its band's limits. */
export interface TempRange {
  /** Null if no temperature is too cold. */
  minCelsius: number | null;
  maxCelsius: number;
}

/** `tempRange` is required, so that a query that selects only `tempBand` does not compile. */
export interface TempTarget {
  tempBand: TempBand;
  tempRange: TempRange | null;
}

/** A temperature from `min` to `max`, both included, is in band. */
export interface TempLimits {
  min: number;
  max: number;
}

const BAND_LIMITS: Record<TempBand, TempLimits> = {
  frozen: { min: -Infinity, max: -18 },
  chilled: { min: 0, max: 4 },
  fresh: { min: 5, max: 10 },
};

/** A band from a newer server has no limits here, so no reading counts as outside it. */
export function getTempLimits({ tempBand, tempRange }: TempTarget): TempLimits {
  if (tempRange) return { min: tempRange.minCelsius ?? -Infinity, max: tempRange.maxCelsius };
  return isTempBand(tempBand) ? BAND_LIMITS[tempBand] : { min: -Infinity, max: Infinity };
}

/** Failed probes report values such as 85, −127 or 3276.7, which no load can have. */
export const MAX_PLAUSIBLE_CELSIUS = 70;

export function isProbeFault(celsius: number): boolean {
  return Math.abs(celsius) > MAX_PLAUSIBLE_CELSIUS;
}

/** Degrees outside `limits`, on either side. Inside, it is minus the margin to the nearer one. */
export function computeDeviation(celsius: number, limits: TempLimits): number {
  return Math.max(celsius - limits.max, limits.min - celsius);
}

export function isOutOfBand(celsius: number, limits: TempLimits): boolean {
  return !isProbeFault(celsius) && computeDeviation(celsius, limits) > 0;
}

/** Whether two out-of-band temperatures are both too warm or both too cold. */
export function isSameSide(
  firstCelsius: number,
  secondCelsius: number,
  { max }: TempLimits,
): boolean {
  const isTooWarm = (celsius: number): boolean => celsius > max;
  return isTooWarm(firstCelsius) === isTooWarm(secondCelsius);
}
