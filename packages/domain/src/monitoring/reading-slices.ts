import { isOutOfBand, isProbeFault, type TempLimits } from '../common/temp-limits';
import { toInstant } from '../common/time';
import { isSuspectStep } from './plateaus';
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

/**
 * Summarizes a series of any length without keeping its readings. A slice ends with its bucket or
 * after `SENSOR_TIMEOUT`, so it cannot contain a gap.
 */
export class ReadingSlicer {
  readonly slices: ReadingSlice[] = [];
  readonly faultPeriods: FaultPeriod[] = [];
  /** Whether a suspect plateau can start among the readings. */
  hasSuspectStep = false;
  private sliceEndMs = -Infinity;

  /** The buckets start at `fromMs`. */
  constructor(
    private readonly limits: TempLimits,
    private readonly fromMs: number,
    private readonly bucketMs: number,
  ) {}

  /** Call it with each page of one sensor's readings, oldest first. */
  addReadings(readings: readonly Sample[]): void {
    for (const reading of readings) {
      if (isProbeFault(reading.celsius)) this.addFault(reading);
      else this.addValidReading(reading);
    }
  }

  private startSlice(sample: Sample): ReadingSlice {
    const { timeMs } = sample;
    const bucketRestMs = this.bucketMs - ((timeMs - this.fromMs) % this.bucketMs);
    const slice = {
      first: sample,
      last: sample,
      min: sample,
      max: sample,
      readingCount: 0,
      outOfBandCount: 0,
      sumCelsius: 0,
    };

    this.sliceEndMs = timeMs + Math.min(bucketRestMs, SENSOR_TIMEOUT);
    this.slices.push(slice);
    return slice;
  }

  private addValidReading(sample: Sample): void {
    const { timeMs, celsius } = sample;
    const lastSlice = this.slices.at(-1);
    if (lastSlice && isSuspectStep(lastSlice.last.celsius, celsius)) this.hasSuspectStep = true;

    const slice = lastSlice && timeMs < this.sliceEndMs ? lastSlice : this.startSlice(sample);
    slice.last = sample;
    if (celsius < slice.min.celsius) slice.min = sample;
    if (celsius > slice.max.celsius) slice.max = sample;
    slice.readingCount += 1;
    slice.sumCelsius += celsius;
    if (isOutOfBand(celsius, this.limits)) slice.outOfBandCount += 1;
  }

  private addFault({ timeMs, celsius }: Sample): void {
    const at = toInstant(timeMs);
    const period = this.faultPeriods.at(-1);

    if (period && timeMs - Date.parse(period.to) <= SENSOR_TIMEOUT) {
      period.to = at;
      period.readingCount += 1;
    } else {
      this.faultPeriods.push({ from: at, to: at, readingCount: 1, reportedValue: celsius });
    }
  }
}
