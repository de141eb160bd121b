/** Compares the record, which SQL aggregates, with a plain computation over every reading. */
import { createShipmentInTransit, reportReadings, signInShipper } from '@coldchain/dev-server';
import {
  computeBucketMs,
  findRuns,
  getTempLimits,
  isOutOfBand,
  isProbeFault,
  MINUTE,
  SECOND,
  toInstant,
} from '@coldchain/domain';
import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import max from 'lodash/max';
import mean from 'lodash/mean';
import min from 'lodash/min';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import { expect } from 'vitest';

import { START_TIME, test } from '../support/fixtures';
import { tempTargetArbitrary } from '../support/temp-targets';

const START_MS = Date.parse(START_TIME);

const defineStep = (limits) =>
  fc.record({
    delayMs: fc.oneof(
      { weight: 12, arbitrary: fc.constantFrom(1, 250, SECOND, 10 * SECOND, MINUTE) },
      { weight: 1, arbitrary: fc.constantFrom(15 * MINUTE, 15 * MINUTE + 1, 40 * MINUTE) },
    ),
    celsius: fc.oneof(
      {
        weight: 6,
        arbitrary: fc
          .integer({ min: -60, max: 10 })
          .map((tenths) => (round(limits.max * 10) + tenths) / 10),
      },
      { weight: 1, arbitrary: fc.constantFrom(85, -127, 70, -70, 4294967294) },
    ),
  });

const tripArbitrary = tempTargetArbitrary.chain((target) =>
  fc.record({
    target: fc.constant(target),
    steps: fc.array(defineStep(getTempLimits(target)), {
      minLength: 1,
      maxLength: 400,
      size: 'max',
    }),
    // The longest makes a bucket wider than a gap.
    trailingSilenceMs: fc.constantFrom(0, 16 * MINUTE, 10_000 * MINUTE),
    rangePercents: fc.oneof(fc.constant([0, 100]), fc.tuple(fc.nat(100), fc.nat(100))),
  }),
);

/** Uploads the trip's readings. Returns them with the record of the trip's range. */
async function recordTrip(stack, shipper, { target, steps, trailingSilenceMs, rangePercents }) {
  await stack.clock.setTime(START_TIME);
  const shipment = await createShipmentInTransit(stack, { shipper, ...target });

  let timeMs = START_MS;
  const readings = steps.map(({ delayMs, celsius }) => ({ timeMs: (timeMs += delayMs), celsius }));
  await reportReadings(
    stack,
    shipment,
    readings.map((reading) => [(reading.timeMs - START_MS) / MINUTE, reading.celsius]),
  );
  const endMs = timeMs + trailingSilenceMs;
  await stack.clock.setTime(toInstant(endMs));

  const [fromMs, toMs] = [min(rangePercents), max(rangePercents)].map(
    (percent) => START_MS + Math.round(((endMs - START_MS) * percent) / 100),
  );
  const { range, series } = await shipper.api.getTemperatureRecord({
    params: shipment.params,
    query: { from: toInstant(fromMs), to: toInstant(toMs) },
  });

  const isInRange = (reading) => fromMs <= reading.timeMs && reading.timeMs <= toMs;
  const validReadings = readings.filter(({ celsius }) => !isProbeFault(celsius));
  return {
    limits: getTempLimits(target),
    series: series[0],
    range,
    fromMs,
    toMs,
    endMs,
    validReadings,
    readingsInRange: validReadings.filter(isInRange),
    faultsInRange: readings.filter(isInRange).filter(({ celsius }) => isProbeFault(celsius)),
  };
}

async function assertForAllTrips(stack, assertProperty) {
  const shipper = await signInShipper(stack);
  const property = fc.asyncProperty(tripArbitrary, async (trip) => {
    assertProperty(await recordTrip(stack, shipper, trip));
  });
  await fc.assert(property, { numRuns: 15, endOnFailure: true });
}

function listExpectedGaps({ validReadings, endMs, fromMs, toMs }) {
  const timesMs = [START_MS, ...validReadings.map(({ timeMs }) => timeMs), endMs];

  return timesMs
    .slice(1)
    .map((timeMs, index) => ({ fromMs: timesMs[index], toMs: timeMs }))
    .filter((gap) => gap.toMs - gap.fromMs > 15 * MINUTE)
    .map((gap) => ({ fromMs: Math.max(gap.fromMs, fromMs), toMs: Math.min(gap.toMs, toMs) }))
    .filter((gap) => gap.fromMs < gap.toMs);
}

function computeOutOfBandMs({ limits, validReadings, fromMs, toMs }) {
  const readings = validReadings.map(({ timeMs, celsius }) => ({ at: toInstant(timeMs), celsius }));

  return sumBy(findRuns(readings, limits), ({ startedAt, lastAt }) =>
    Math.max(0, Math.min(Date.parse(lastAt), toMs) - Math.max(Date.parse(startedAt), fromMs)),
  );
}

test('the statistics equal those of every reading in the range', ({ stack }) =>
  assertForAllTrips(stack, (trip) => {
    const temperatures = trip.readingsInRange.map(({ celsius }) => celsius);
    const gaps = listExpectedGaps(trip);

    expect(trip.series.statistics).toMatchObject({
      readingCount: temperatures.length,
      minCelsius: min(temperatures) ?? null,
      maxCelsius: max(temperatures) ?? null,
      meanCelsius: temperatures.length > 0 ? expect.closeTo(mean(temperatures), 6) : null,
      outOfBandCount: temperatures.filter((celsius) => isOutOfBand(celsius, trip.limits)).length,
      outOfBandSeconds: expect.closeTo(computeOutOfBandMs(trip) / SECOND, 4),
      gapCount: gaps.length,
      noDataSeconds: expect.closeTo(sumBy(gaps, ({ fromMs, toMs }) => toMs - fromMs) / SECOND, 4),
      faultCount: trip.faultsInRange.length,
    });
  }));

test("thinning keeps each bucket's minimum and maximum, and only real readings", ({ stack }) =>
  assertForAllTrips(stack, ({ series, range, fromMs, readingsInRange }) => {
    const getBucketIndex = ({ timeMs }) =>
      Math.floor((timeMs - fromMs) / computeBucketMs(range, 1));
    const getExtremesByBucket = (samples) =>
      mapValues(groupBy(samples, getBucketIndex), (bucket) => {
        const temperatures = bucket.map(({ celsius }) => celsius);
        return [min(temperatures), max(temperatures)];
      });

    expect(getExtremesByBucket(series.segments.flat())).toEqual(
      getExtremesByBucket(readingsInRange),
    );
    expect(readingsInRange).toEqual(expect.arrayContaining(series.segments.flat()));
  }));

test('two samples share a segment exactly when no gap lies between them', ({ stack }) =>
  assertForAllTrips(stack, (trip) => {
    const gaps = listExpectedGaps(trip);
    const countGapsBefore = ({ timeMs }) => gaps.filter(({ toMs }) => toMs <= timeMs).length;
    const { segments } = trip.series;

    expect(segments).toEqual(Object.values(groupBy(segments.flat(), countGapsBefore)));
  }));
