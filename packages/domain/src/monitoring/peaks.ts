import maxBy from 'lodash/maxBy';

import { computeDeviation, isSameSide, type TempBand } from '../common/bands';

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

export function mergePeaks(first: Peaks, second: Peaks, band: TempBand): Required<Peaks> {
  const getDeviation = (celsius: number): number => computeDeviation(celsius, band);
  const peaks = [...listPeaks(first), ...listPeaks(second)];
  const peakCelsius = maxBy(peaks, getDeviation) ?? first.peakCelsius;
  const oppositePeaks = peaks.filter((celsius) => !isSameSide(celsius, peakCelsius, band));

  return { peakCelsius, oppositePeakCelsius: maxBy(oppositePeaks, getDeviation) ?? null };
}
