import compact from 'lodash/compact';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';

import { isOutOfBand, isProbeFault, type TempLimits } from '../common/temp-limits';
import { addMs, getElapsedMs, MINUTE, SECOND, type Instant } from '../common/time';
import { mergePeaks, type Peaks } from './peaks';

export interface Reading {
  sensorId: string;
  at: Instant;
  celsius: number;
}

/** One sensor's consecutive out-of-band readings. No gap ends it. */
export interface Run extends Required<Peaks> {
  sensorId: string;
  startedAt: Instant;
  lastAt: Instant;
  lastCelsius: number;
  /** The reading that took the run past ten minutes and so made it an excursion. */
  confirmedAt: Instant | null;
  /** The in-band reading that ended it. */
  recoveredAt: Instant | null;
}

export interface Excursion extends Run {
  confirmedAt: Instant;
}

export const EXCURSION_THRESHOLD = 10 * MINUTE;

export function isExcursion<Known extends Run>(run: Known): run is Known & Excursion {
  return run.confirmedAt !== null;
}

export function getDurationSeconds({
  startedAt,
  lastAt,
}: Pick<Run, 'startedAt' | 'lastAt'>): number {
  return getElapsedMs(startedAt, lastAt) / SECOND;
}

function startRun({ sensorId, at, celsius }: Reading): Run {
  return {
    sensorId,
    startedAt: at,
    lastAt: at,
    lastCelsius: celsius,
    confirmedAt: null,
    recoveredAt: null,
    peakCelsius: celsius,
    oppositePeakCelsius: null,
  };
}

/** `second` starts no earlier than `first`, and may lie inside it. */
function joinRuns(first: Run, second: Run, limits: TempLimits): Run {
  const { sensorId, startedAt } = first;
  const { lastAt, lastCelsius } = second.lastAt > first.lastAt ? second : first;
  const thresholdAt = addMs(startedAt, EXCURSION_THRESHOLD);
  const knownTimes = compact([first.confirmedAt, second.startedAt, second.confirmedAt, lastAt]);

  return {
    sensorId,
    startedAt,
    lastAt,
    lastCelsius,
    confirmedAt: min(knownTimes.filter((at) => at > thresholdAt)) ?? null,
    recoveredAt: null,
    ...mergePeaks(first, second, limits),
  };
}

function listInBandTimes(readings: readonly Reading[], limits: TempLimits): Instant[] {
  return readings
    .filter(({ celsius }) => !isProbeFault(celsius) && !isOutOfBand(celsius, limits))
    .map(({ at }) => at);
}

/** The runs that have an in-band reading inside them. `readings` are in order of measurement. */
export function findSplitRuns<Known extends Run>(
  runs: readonly Known[],
  readings: readonly Reading[],
  limits: TempLimits,
): Known[] {
  const inBandTimes = listInBandTimes(readings, limits);
  return runs.filter(
    ({ startedAt, lastAt }) =>
      sortedIndex(inBandTimes, startedAt) < sortedIndex(inBandTimes, lastAt),
  );
}

/**
 * The runs in one sensor's readings. Each of `knownRuns` stands for its own readings, so a long run
 * can grow without being read again. None of them may be split by `readings`. A run that is open
 * at one of `breakTimes` ends there, without a recovery.
 */
export function findRuns(
  readings: readonly Reading[],
  limits: TempLimits,
  knownRuns: readonly Run[] = [],
  breakTimes: readonly Instant[] = [],
): Run[] {
  const outOfBandReadings = readings.filter(({ celsius }) => isOutOfBand(celsius, limits));
  const parts = sortBy([...knownRuns, ...outOfBandReadings.map(startRun)], 'startedAt');
  const endTimes = [
    ...listInBandTimes(readings, limits),
    ...compact(knownRuns.map(({ recoveredAt }) => recoveredAt)),
    ...breakTimes,
  ].sort();

  // Parts that precede the same end belong to one run.
  const runsByEnd = new Map<Instant | null, Run>();
  for (const part of parts) {
    const endedAt = endTimes[sortedIndex(endTimes, part.lastAt)] ?? null;
    const run = runsByEnd.get(endedAt);
    runsByEnd.set(endedAt, run ? joinRuns(run, part, limits) : part);
  }
  return [...runsByEnd].map(([endedAt, run]) => ({
    ...run,
    recoveredAt: endedAt && breakTimes.includes(endedAt) ? null : endedAt,
  }));
}
