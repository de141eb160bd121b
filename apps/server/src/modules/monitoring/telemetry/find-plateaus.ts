import {
  isProbeFault,
  isSuspectStep,
  SUSPECT_PLATEAU_DURATION,
  toInstant,
  type Instant,
  type Plateau,
  type Sample,
} from '@coldchain/domain';
import compact from 'lodash/compact';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import type { Context } from '../../../platform/context';
import { findFirstReadings, findLastReadings } from '../series/readings';
import { toMsRange, type MsRange } from '../series/stored-rows';
import type { RecordSensor } from './record-sensors';

const SAMPLE_INTERVAL = SUSPECT_PLATEAU_DURATION;

export interface PlateauSearch {
  sensor: RecordSensor;
  /** Earlier readings are ignored. */
  from: Instant;
  /** A plateau that readings from this time on cannot have made suspect may be left out. */
  changedFrom?: Instant;
}

type SensorRange = MsRange & { sensor: RecordSensor };
/** The range is from the sample before to the sensor's last reading. */
type SampledRange = SensorRange & { sample: Sample };
/** `previous` is the last reading before `sample` that has another value. */
type Step = SampledRange & { previous: Sample };

function acceptOtherValues({ celsius }: Sample): (celsius: number) => boolean {
  return (otherCelsius) => otherCelsius !== celsius && !isProbeFault(otherCelsius);
}

/** Intervals that end from `toMs` back to `earliestEndMs`, newest first, and then the rest of the range. */
function splitIntoIntervals(sensorRange: SensorRange, earliestEndMs: number): SensorRange[] {
  const { sensor, fromMs, toMs } = sensorRange;
  const intervals = range(toMs, earliestEndMs - 1, -SAMPLE_INTERVAL).map((endMs) => ({
    sensor,
    fromMs: Math.max(fromMs, endMs - SAMPLE_INTERVAL + 1),
    toMs: endMs,
  }));
  return [...intervals, { sensor, fromMs, toMs: toMs - intervals.length * SAMPLE_INTERVAL }];
}

/** The last reading of each interval that has one. */
async function sampleReadings(
  context: Context,
  searches: readonly PlateauSearch[],
): Promise<SampledRange[]> {
  // Counted from a reading, not from `changedFrom`, because a plateau can span a gap of any length.
  const lastCheckedReadings = await findLastReadings(
    context,
    searches.map(({ sensor, from, changedFrom = from }) => ({
      sensor,
      fromMs: Date.parse(from),
      toMs: Date.parse(changedFrom) - 1,
    })),
  );
  const intervalLists = searches.map(({ sensor, from }, index) => {
    const lastChecked = lastCheckedReadings[index];
    const earliestEndMs = lastChecked ? lastChecked.timeMs - SAMPLE_INTERVAL : Date.parse(from);
    return splitIntoIntervals({ sensor, ...toMsRange(from, sensor.lastAt) }, earliestEndMs);
  });
  const lastReadings = await findLastReadings(context, intervalLists.flat());

  return searches.flatMap(({ sensor, from }, searchIndex) => {
    const readings = lastReadings.splice(0, intervalLists[searchIndex]?.length);
    const lastOfRest = readings.pop();

    return compact(readings).map((sample, index, samples) => ({
      sensor,
      sample,
      fromMs: (samples[index + 1] ?? lastOfRest)?.timeMs ?? Date.parse(from),
      toMs: Date.parse(sensor.lastAt),
    }));
  });
}

/** A plateau that includes the sample before is found from that one. */
async function findSteps(context: Context, sampledRanges: SampledRange[]): Promise<Step[]> {
  const previousReadings = await findLastReadings(
    context,
    sampledRanges.map(({ sensor, fromMs, sample }) => ({
      sensor,
      fromMs,
      toMs: sample.timeMs - 1,
      accepts: acceptOtherValues(sample),
    })),
  );
  return sampledRanges.flatMap((sampledRange, index) => {
    const previous = previousReadings[index];
    const isStep = previous && isSuspectStep(previous.celsius, sampledRange.sample.celsius);
    return isStep ? { ...sampledRange, previous } : [];
  });
}

/**
 * Among the plateaus that start with a suspect step, finds each sensor's last and all that last
 * `SUSPECT_PLATEAU_DURATION`, with some shorter ones. It samples the series at that interval and reads
 * outward only while the value repeats, so a sensor that varies costs a few lookups per interval.
 */
export async function findPlateaus(
  context: Context,
  searches: readonly PlateauSearch[],
): Promise<(Plateau & { orderId: string })[]> {
  const measuredSearches = searches.filter(({ sensor }) => sensor.lastCelsius !== null);
  const steps = await findSteps(context, await sampleReadings(context, measuredSearches));

  const firstReadings = await findFirstReadings(
    context,
    steps.map((step) => ({ ...step, fromMs: step.previous.timeMs + 1 })),
  );
  const nextReadings = await findFirstReadings(
    context,
    steps.map((step) => ({
      ...step,
      fromMs: step.sample.timeMs,
      accepts: acceptOtherValues(step.sample),
    })),
  );
  const lastReadings = await findLastReadings(
    context,
    steps.map((step, index) => {
      const next = nextReadings[index];
      return next ? { ...step, toMs: next.timeMs - 1 } : step;
    }),
  );

  const plateaus = steps.map(({ sensor: { orderId, sensorId }, sample, previous }, index) => ({
    orderId,
    sensorId,
    celsius: sample.celsius,
    previousCelsius: previous.celsius,
    from: toInstant((firstReadings[index] ?? sample).timeMs),
    to: toInstant((lastReadings[index] ?? sample).timeMs),
  }));
  return sortBy(plateaus, 'from');
}
