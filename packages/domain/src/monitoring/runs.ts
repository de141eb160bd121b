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

/** One sensor's consecutive out-of-band readings. Only an in-band reading ends it; no gap does. */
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
 * can grow without being read again. None of them may be split by `readings`.
 */
export function findRuns(
  readings: readonly Reading[],
  limits: TempLimits,
  knownRuns: readonly Run[] = [],
): Run[] {
  const outOfBandReadings = readings.filter(({ celsius }) => isOutOfBand(celsius, limits));
  const parts = sortBy([...knownRuns, ...outOfBandReadings.map(startRun)], 'startedAt');
  const recoveryTimes = [
    ...listInBandTimes(readings, limits),
    ...compact(knownRuns.map(({ recoveredAt }) => recoveredAt)),
  ].sort();

  // Parts that precede the same in-band reading belong to one run.
  const runsByRecovery = new Map<Instant | null, Run>();
  for (const part of parts) {
    const recoveredAt = recoveryTimes[sortedIndex(recoveryTimes, part.lastAt)] ?? null;
    const run = runsByRecovery.get(recoveredAt);
    runsByRecovery.set(recoveredAt, run ? joinRuns(run, part, limits) : part);
  }
  return [...runsByRecovery].map(([recoveredAt, run]) => ({ ...run, recoveredAt }));
}
