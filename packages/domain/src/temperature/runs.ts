import { MINUTE, getElapsedMs, SECOND, type Instant } from '../time';
import { computeDeviation, isOutOfBand, isProbeFault, type TempBand } from './bands';

export interface Reading {
  sensorId: string;
  at: Instant;
  celsius: number;
}

/** One sensor's consecutive out-of-band readings. Only an in-band reading ends it; no gap does. */
export interface Run {
  sensorId: string;
  startedAt: Instant;
  lastAt: Instant;
  /** The reading that took the run past ten minutes and so made it an excursion. */
  confirmedAt: Instant | null;
  /** The in-band reading that ended it. */
  recoveredAt: Instant | null;
  peakCelsius: number;
}

export interface Excursion extends Run {
  confirmedAt: Instant;
}

const EXCURSION_THRESHOLD = 10 * MINUTE;

export function isExcursion(run: Run): run is Excursion {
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
    confirmedAt: null,
    recoveredAt: null,
    peakCelsius: celsius,
  };
}

function extendRun(run: Run, { at, celsius }: Reading, band: TempBand): Run {
  const isWorse = computeDeviation(celsius, band) > computeDeviation(run.peakCelsius, band);

  return {
    ...run,
    lastAt: at,
    confirmedAt:
      run.confirmedAt ?? (getElapsedMs(run.startedAt, at) > EXCURSION_THRESHOLD ? at : null),
    peakCelsius: isWorse ? celsius : run.peakCelsius,
  };
}

/**
 * The runs in one sensor's readings, given in order of measurement. `initialRun` is the run that was
 * open just before the first of them, so a long excursion is not reloaded from its start.
 */
export function findRuns(readings: readonly Reading[], band: TempBand, initialRun?: Run): Run[] {
  const ended: Run[] = [];
  let open: Run | undefined = initialRun && { ...initialRun, recoveredAt: null };

  for (const reading of readings) {
    if (isProbeFault(reading.celsius)) continue;

    if (isOutOfBand(reading.celsius, band)) {
      open = open ? extendRun(open, reading, band) : startRun(reading);
    } else if (open) {
      ended.push({ ...open, recoveredAt: reading.at });
      open = undefined;
    }
  }
  return open ? [...ended, open] : ended;
}
