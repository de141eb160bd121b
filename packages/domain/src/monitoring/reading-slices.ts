import { isOutOfBand, isProbeFault, type TempLimits } from '../common/temp-limits';
import { toInstant } from '../common/time';
import { SENSOR_TIMEOUT } from './sensors';
import type { FaultPeriod, Sample } from './temperature-record';

/** Summarizes consecutive valid readings that lie in one bucket and have no gap between them. */
export interface ReadingSlice {
  first: Sample;
  last: Sample;
  min: Sample;
  max: Sample;
  readingCount: number;
  outOfBandCount: number;
  sumCelsius: number;
}

export interface ReadingSlicer {
  slices: ReadingSlice[];
  faultPeriods: FaultPeriod[];
  /** Call it with each reading of one sensor, oldest first. */
  addReading: (reading: Sample) => void;
}

/**
 * Summarizes a series of any length without keeping its readings. The buckets start at `fromMs`. A
 * slice ends with its bucket or after `SENSOR_TIMEOUT`, so it cannot contain a gap.
 */
export function createReadingSlicer(
  limits: TempLimits,
  fromMs: number,
  bucketMs: number,
): ReadingSlicer {
  const slices: ReadingSlice[] = [];
  const faultPeriods: FaultPeriod[] = [];
  let sliceEndMs = -Infinity;

  function startSlice(sample: Sample): ReadingSlice {
    const { timeMs } = sample;
    const samples = { first: sample, last: sample, min: sample, max: sample };
    const slice = { ...samples, readingCount: 0, outOfBandCount: 0, sumCelsius: 0 };

    sliceEndMs = timeMs + Math.min(bucketMs - ((timeMs - fromMs) % bucketMs), SENSOR_TIMEOUT);
    slices.push(slice);
    return slice;
  }

  function addValidReading({ timeMs, celsius }: Sample): void {
    const sample = { timeMs, celsius };
    const lastSlice = slices.at(-1);
    const slice = lastSlice && timeMs < sliceEndMs ? lastSlice : startSlice(sample);

    slice.last = sample;
    if (celsius < slice.min.celsius) slice.min = sample;
    if (celsius > slice.max.celsius) slice.max = sample;
    slice.readingCount += 1;
    slice.sumCelsius += celsius;
    if (isOutOfBand(celsius, limits)) slice.outOfBandCount += 1;
  }

  function addFault({ timeMs, celsius }: Sample): void {
    const at = toInstant(timeMs);
    const period = faultPeriods.at(-1);

    if (period && timeMs - Date.parse(period.to) <= SENSOR_TIMEOUT) {
      period.to = at;
      period.readingCount += 1;
    } else {
      faultPeriods.push({ from: at, to: at, readingCount: 1, reportedValue: celsius });
    }
  }

  return {
    slices,
    faultPeriods,
    addReading: (reading) =>
      isProbeFault(reading.celsius) ? addFault(reading) : addValidReading(reading),
  };
}
