import maxBy from 'lodash/maxBy';

import { computeDeviation, isSameSide, type TempLimits } from '../common/temp-limits';

/** The extremes of some out-of-band readings. */
export interface Peaks {
  /** The one furthest from the band. */
  peakCelsius: number;
  /** The extreme on the other side of the band, if the readings crossed it. */
  oppositePeakCelsius?: number | null;
}

export function listPeaks({ peakCelsius, oppositePeakCelsius = null }: Peaks): number[] {
  return oppositePeakCelsius === null ? [peakCelsius] : [peakCelsius, oppositePeakCelsius];
}

export function mergePeaks(first: Peaks, second: Peaks, limits: TempLimits): Required<Peaks> {
  const getDeviation = (celsius: number): number => computeDeviation(celsius, limits);
  const peaks = [...listPeaks(first), ...listPeaks(second)];
  const peakCelsius = maxBy(peaks, getDeviation) ?? first.peakCelsius;
  const oppositePeaks = peaks.filter((celsius) => !isSameSide(celsius, peakCelsius, limits));

  return { peakCelsius, oppositePeakCelsius: maxBy(oppositePeaks, getDeviation) ?? null };
}
