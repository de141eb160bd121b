import type { TempTarget } from '../common/temp-limits';
import { getElapsedMs, SECOND, type Instant, type TimeRange } from '../common/time';

/** One reading of a known sensor. */
export interface Sample {
  timeMs: number;
  celsius: number;
}

/** One sensor's probe faults that are at most 15 minutes apart. */
export interface FaultPeriod extends TimeRange {
  readingCount: number;
  /** The first value that the probe reported. */
  reportedValue: number;
}

/** A plateau that suggests a failed probe. */
export type SuspectPeriod = TimeRange & { celsius: number };

/** Computed from every reading in the range, not from the thinned series. */
export interface SensorStatistics {
  /** Valid readings. The three temperatures are null if there is none. */
  readingCount: number;
  minCelsius: number | null;
  maxCelsius: number | null;
  meanCelsius: number | null;
  outOfBandCount: number;
  outOfBandSeconds: number;
  gapCount: number;
  noDataSeconds: number;
  faultCount: number;
  faultPeriodCount: number;
}

export interface SensorSeries {
  sensorId: string;
  /** The thinned readings, oldest first. A new segment starts after each gap. */
  segments: Sample[][];
  statistics: SensorStatistics;
  gaps: TimeRange[];
  faultPeriods: FaultPeriod[];
  /** Omitted if there is none. */
  suspectPeriods?: SuspectPeriod[];
}

/** The out-of-band readings between an unloading and its late report, which do not count. */
export interface ExcludedReadings extends TimeRange {
  /** Omitted, with `peakCelsius`, if all are the vehicle's reports, which the shipper may not see. */
  outOfBandCount?: number;
  /** The reading furthest from the band. */
  peakCelsius?: number;
}

export interface TemperatureRecord extends TempTarget {
  /** The requested range, clamped to the monitoring window. */
  range: TimeRange;
  series: SensorSeries[];
  /** Omitted if there is none. */
  excludedReadings?: ExcludedReadings;
  /** When the goods changed vehicles within `range`. Omitted if the order was never transferred. */
  transferTimes?: Instant[];
}

export function getRangeSeconds({ from, to }: TimeRange): number {
  return getElapsedMs(from, to) / SECOND;
}

/** Moves each end of `range` into `bounds`. A missing end defaults to that of `bounds`. */
export function clampRange(range: Partial<TimeRange>, bounds: TimeRange): TimeRange {
  function clampInstant(instant: Instant): Instant {
    if (instant < bounds.from) return bounds.from;
    return instant > bounds.to ? bounds.to : instant;
  }

  return { from: clampInstant(range.from ?? bounds.from), to: clampInstant(range.to ?? bounds.to) };
}
