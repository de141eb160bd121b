import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { getElapsedMs, toInstant, type TimeRange } from '../common/time';
import type { ReadingSlice } from './reading-slices';
import { SENSOR_TIMEOUT } from './sensors';
import {
  clampRange,
  getRangeSeconds,
  type FaultPeriod,
  type Sample,
  type SensorSeries,
  type SuspectPeriod,
} from './temperature-record';

const MAX_BUCKETS_PER_SENSOR = 240;
const MAX_BUCKETS_PER_RECORD = 1920;
/** The limit on one sensor's listed gaps, and on its listed fault periods. */
export const MAX_LISTED_PERIODS = 50;

interface SeriesInput {
  sensorId: string;
  /** Oldest first, as is `faultPeriods`. */
  slices: ReadingSlice[];
  faultPeriods: FaultPeriod[];
  /** Those of the whole trip. */
  suspectPeriods: SuspectPeriod[];
  /** In these, the goods were on a vehicle that does not have the sensor. */
  excusedPeriods: TimeRange[];
  outOfBandSeconds: number;
  /**
   * The range, extended on each side to the next valid reading or else to the end of the monitoring
   * window. It reveals a gap of which the range holds only a part.
   */
  outerRange: TimeRange;
}

/** The width of the equal buckets into which thinning divides `range`. */
export function computeBucketMs({ from, to }: TimeRange, sensorCount: number): number {
  const bucketCount = Math.min(
    MAX_BUCKETS_PER_SENSOR,
    Math.floor(MAX_BUCKETS_PER_RECORD / sensorCount),
  );
  return Math.floor(getElapsedMs(from, to) / bucketCount) + 1;
}

/** The periods of more than `SENSOR_TIMEOUT` without a valid reading. */
function findSilences({ slices, outerRange }: SeriesInput): TimeRange[] {
  const startTimesMs = [Date.parse(outerRange.from), ...slices.map(({ last }) => last.timeMs)];
  const endMs = Date.parse(outerRange.to);

  return startTimesMs
    .map((fromMs, index) => ({ fromMs, toMs: slices[index]?.first.timeMs ?? endMs }))
    .filter(({ fromMs, toMs }) => toMs - fromMs > SENSOR_TIMEOUT)
    .map(({ fromMs, toMs }) => ({ from: toInstant(fromMs), to: toInstant(toMs) }));
}

/** The parts of `silences` outside `excusedPeriod` that still exceed `SENSOR_TIMEOUT`. */
function subtractPeriod(silences: TimeRange[], excusedPeriod: TimeRange): TimeRange[] {
  return silences
    .flatMap((silence) => [
      clampRange({ to: excusedPeriod.from }, silence),
      clampRange({ from: excusedPeriod.to }, silence),
    ])
    .filter(({ from, to }) => getElapsedMs(from, to) > SENSOR_TIMEOUT);
}

function clampPeriods(periods: TimeRange[], range: TimeRange): TimeRange[] {
  return periods.map((period) => clampRange(period, range)).filter(({ from, to }) => from < to);
}

function selectLongestPeriods<Period extends TimeRange>(periods: Period[]): Period[] {
  return sortBy(sortBy(periods, getRangeSeconds).slice(-MAX_LISTED_PERIODS), 'from');
}

function findExtremes(slices: ReadingSlice[]): [min?: Sample, max?: Sample] {
  return [
    minBy(slices, ({ min }) => min.celsius)?.min,
    maxBy(slices, ({ max }) => max.celsius)?.max,
  ];
}

/**
 * Keeps each bucket's minimum and maximum, one of which is out of band if any of its readings is,
 * and the readings at the ends of the series and of each listed gap.
 */
function thinSamples(
  slices: ReadingSlice[],
  listedGaps: TimeRange[],
  getBucketIndex: (slice: ReadingSlice) => number,
): Sample[] {
  const extremes = Object.values(groupBy(slices, getBucketIndex)).flatMap(findExtremes);
  const gapEndsMs = new Set(listedGaps.flatMap(({ from, to }) => [from, to]).map(Date.parse));
  const gapEnds = slices
    .flatMap(({ first, last }) => [first, last])
    .filter(({ timeMs }) => gapEndsMs.has(timeMs));

  const samples = [slices[0]?.first, slices.at(-1)?.last, ...extremes, ...gapEnds].filter(
    (sample) => sample !== undefined,
  );
  // A stored reading has further fields.
  return sortBy(uniqBy(samples, 'timeMs'), 'timeMs').map(({ timeMs, celsius }) => ({
    timeMs,
    celsius,
  }));
}

function splitAtGaps(samples: Sample[], gaps: TimeRange[]): Sample[][] {
  const gapStartsMs = gaps.map(({ from }) => Date.parse(from));
  return Object.values(groupBy(samples, ({ timeMs }) => sortedIndex(gapStartsMs, timeMs)));
}

export function buildSensorSeries(
  input: SeriesInput,
  range: TimeRange,
  bucketMs: number,
): SensorSeries {
  const { sensorId, slices, faultPeriods, outOfBandSeconds } = input;
  const outerSilences = findSilences(input);
  const silences = clampPeriods(outerSilences, range);
  const gaps = clampPeriods(input.excusedPeriods.reduce(subtractPeriod, outerSilences), range);
  const suspectPeriods = input.suspectPeriods
    .filter(({ from, to }) => from <= range.to && range.from <= to)
    .map((period) => ({ ...clampRange(period, range), celsius: period.celsius }));

  const fromMs = Date.parse(range.from);
  const samples = thinSamples(slices, selectLongestPeriods(silences), ({ first }) =>
    Math.floor((first.timeMs - fromMs) / bucketMs),
  );
  const [min, max] = findExtremes(slices);
  const readingCount = sumBy(slices, 'readingCount');
  const meanCelsius = sumBy(slices, 'sumCelsius') / readingCount;

  return {
    sensorId,
    segments: splitAtGaps(samples, silences),
    gaps: selectLongestPeriods(gaps),
    faultPeriods: selectLongestPeriods(faultPeriods),
    ...(suspectPeriods.length > 0 && { suspectPeriods }),
    statistics: {
      readingCount,
      minCelsius: min?.celsius ?? null,
      maxCelsius: max?.celsius ?? null,
      // A rounding error could put the mean of readings that are all on a limit outside it.
      meanCelsius: min && max ? clamp(meanCelsius, min.celsius, max.celsius) : null,
      outOfBandCount: sumBy(slices, 'outOfBandCount'),
      outOfBandSeconds,
      gapCount: gaps.length,
      noDataSeconds: sumBy(gaps, getRangeSeconds),
      faultCount: sumBy(faultPeriods, 'readingCount'),
      faultPeriodCount: faultPeriods.length,
    },
  };
}
