import {
  buildReadings,
  CITY_CODES,
  createMatchedShipment,
  createShipmentInTransit,
  reportPosition,
  reportReadings,
  signInShipper,
  transferToSpareVehicle,
  uploadReadings,
} from '@coldchain/dev-server';
import {
  getCenterPlace,
  getCurrentTemperature,
  getElapsedMs,
  HOUR,
  MINUTE,
  SENSOR_TIMEOUT,
} from '@coldchain/domain';
import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import pick from 'lodash/pick';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { describe, expect } from 'vitest';

import { listAlerts, listAlertSms } from '../support/alerts';
import { START_TIME, test } from '../support/fixtures';
import { connectLiveClient } from '../support/live-client';
import {
  getConditions,
  getHistory,
  getRecord,
  getTimeAtMinute,
  getVerdict,
  ingestReadings,
  listAlertKinds,
  listExcursions,
} from '../support/temperature';
import { getVehicleId } from '../support/transfers';

/** A reading every ten minutes, including both ends. */
const buildSeries = (sensorId, fromMinute, toMinute, celsius = -20) =>
  range(fromMinute, toMinute + 1, 10).map((minute) => [minute, celsius, sensorId]);

/** Reports each reading and each transfer at its own minute, and runs the jobs in between. */
async function playTrip(stack, transferMinutes, ...series) {
  const shipment = await createShipmentInTransit(stack);
  const readings = series.flat();
  const readingsByMinute = groupBy(readings, ([minute]) => minute);

  for (const minute of sortBy(uniq([...map(readings, 0), ...transferMinutes]))) {
    await stack.advanceTime(getElapsedMs(stack.clock.now(), getTimeAtMinute(minute)));
    if (readingsByMinute[minute]) await ingestReadings(shipment, readingsByMinute[minute]);
    if (transferMinutes.includes(minute)) await transferToSpareVehicle(shipment);
  }
  await stack.server.worker.drain();
  return shipment;
}

/** Each gap as `[sensorId, fromMinute, toMinute]`. */
async function listGaps(shipment, query) {
  const toMinute = (at) => getElapsedMs(shipment.order.pickedUpAt, at) / MINUTE;
  const { series } = await getRecord(shipment, query);
  return series.flatMap(({ sensorId, gaps }) =>
    gaps.map(({ from, to }) => [sensorId, toMinute(from), toMinute(to)]),
  );
}

async function getCurrentState(stack, shipment) {
  return getCurrentTemperature(await getConditions(shipment), shipment.order, stack.clock.now())
    .state;
}

describe('the record is unbroken, with no alert', () => {
  test.for([
    ['the probes change', [40], [buildSeries('old', 0, 40), buildSeries('new', 50, 120)]],
    ['the probes overlap', [40], [buildSeries('old', 0, 70), buildSeries('new', 20, 140)]],
    ['both trucks use one id', [40], [buildSeries('front', 0, 120), buildSeries('rear', 0, 40)]],
    [
      'a logger travels with the goods',
      [40],
      [buildSeries('old', 0, 40), buildSeries('logger', 0, 120), buildSeries('new', 50, 120)],
    ],
    [
      'a probe returns with a second transfer',
      [20, 110],
      [buildSeries('a', 0, 20), buildSeries('b', 30, 110), buildSeries('a', 120, 180)],
    ],
  ])('if %s', async ([, transferMinutes, series], { stack }) => {
    const shipment = await playTrip(stack, transferMinutes, ...series);

    expect({
      alerts: await listAlertKinds(shipment),
      verdict: await getVerdict(shipment),
      state: await getCurrentState(stack, shipment),
    }).toEqual({ alerts: [], verdict: 'in_band', state: 'in_band' });
  });
});

describe('a warm probe that stays behind', () => {
  const playBreakdown = (stack, endMinute) =>
    playTrip(stack, [20], buildSeries('old', 0, 20, -10), buildSeries('new', 21, endMinute));

  test('raises its excursion but no offline alert', async ({ stack }) => {
    expect(await listAlertKinds(await playBreakdown(stack, 51))).toEqual(['excursion']);
  });

  test('has an excursion that is no longer ongoing', async ({ stack }) => {
    const { entries } = await getHistory(await playBreakdown(stack, 21));

    expect(entries).toMatchObject([{ recoveredAt: null, isSensorReplaced: true }]);
  });

  test("leaves the current temperature with the new truck's first reading", async ({ stack }) => {
    expect(await getCurrentState(stack, await playBreakdown(stack, 21))).toBe('in_band');
  });
});

test('a logger that stops out of band soon after a transfer alerts', async ({ stack }) => {
  const shipment = await playTrip(
    stack,
    [20],
    buildSeries('logger', 0, 20),
    buildSeries('logger', 30, 30, -10),
    buildSeries('new', 21, 51),
  );

  expect(await listAlerts(shipment)).toMatchObject([
    { kind: 'offline_out_of_band', sensorId: 'logger', celsius: -10 },
  ]);
});

describe('a real gap', () => {
  test('shows even if the transfer splits it into two short parts', async ({ stack }) => {
    const shipment = await playTrip(
      stack,
      [32],
      buildSeries('old', 0, 20),
      buildSeries('new', 44, 54),
    );

    expect(await listGaps(shipment)).toEqual([['old', 20, 44]]);
  });

  test('shows in a range that holds only a part of it', async ({ stack }) => {
    const shipment = await playTrip(
      stack,
      [32],
      buildSeries('old', 0, 20),
      buildSeries('new', 44, 54),
    );

    expect(await listGaps(shipment, { from: getTimeAtMinute(40) })).toEqual([['old', 40, 44]]);
  });

  test('shows if the first truck had no probe', async ({ stack }) => {
    const shipment = await playTrip(stack, [30], buildSeries('new', 31, 41));

    expect(await listGaps(shipment)).toEqual([['new', 0, 31]]);
  });

  test('alerts if the new truck never reports', async ({ stack }) => {
    const shipment = await playTrip(
      stack,
      [15],
      buildSeries('front', 0, 20),
      buildSeries('rear', 0, 20),
    );

    await stack.advanceTime(HOUR);

    expect(await listAlerts(shipment)).toMatchObject([{ kind: 'silence', sensorId: null }]);
  });

  test.for([
    ['a logger that travelled with the goods', buildSeries('failed', 0, 50)],
    ["one of the new truck's probes", buildSeries('failed', 20, 20)],
  ])('alerts if %s stops', async ([, series], { stack }) => {
    const shipment = await playTrip(stack, [10], series, buildSeries('new', 10, 110));

    expect(await listAlerts(shipment)).toMatchObject([{ kind: 'silence', sensorId: 'failed' }]);
  });

  test('shows in full for any readings and transfer times', async ({ stack }) => {
    const endMinute = 180;
    const shipper = await signInShipper(stack);
    const minute = fc.integer({ min: 0, max: endMinute });
    const readings = fc.array(fc.tuple(minute, fc.constant(-20), fc.constantFrom('a', 'b', 'c')), {
      minLength: 1,
    });

    async function checkTrip(tuples, transferMinutes) {
      await stack.clock.setTime(START_TIME);
      const shipment = await createShipmentInTransit(stack, { shipper });
      await stack.clock.setTime(getTimeAtMinute(endMinute));
      await ingestReadings(shipment, tuples);
      for (const transferMinute of sortBy(transferMinutes)) {
        await transferToSpareVehicle(shipment, { at: getTimeAtMinute(transferMinute) });
      }

      const gaps = await listGaps(shipment);
      const minutes = sortBy([0, ...map(tuples, 0), endMinute]);
      const hiddenOutages = minutes
        .slice(1)
        .map((to, index) => [minutes[index], to])
        .filter(([from, to]) => (to - from) * MINUTE > SENSOR_TIMEOUT)
        .filter(([from, to]) => !gaps.some(([, gapFrom, gapTo]) => gapFrom <= from && to <= gapTo));
      expect(hiddenOutages).toEqual([]);
    }

    await fc.assert(
      fc.asyncProperty(readings, fc.array(minute, { minLength: 1, maxLength: 3 }), checkTrip),
      { numRuns: 12 },
    );
  });
});

test('an excursion continues across a transfer', async ({ stack }) => {
  const shipment = await playTrip(
    stack,
    [6],
    [0, 11].map((minute) => [minute, -10]),
  );

  expect(await listAlertKinds(shipment)).toEqual(['excursion']);
});

test('a silence that a late transfer explains sends no text', async ({ stack }) => {
  const shipment = await playTrip(stack, [], buildSeries('old', 0, 10), buildSeries('new', 20, 70));

  await transferToSpareVehicle(shipment, { at: getTimeAtMinute(15) });
  await stack.advanceTime(6 * MINUTE);

  expect(await listAlertKinds(shipment)).toEqual(['silence']);
  expect(listAlertSms(stack)).toEqual([]);
});

describe('a reading that names the old vehicle', () => {
  /** The transfer is reported at minute 40, for minute 10. */
  async function uploadWarmReadings(stack, fromMinute, toMinute) {
    const shipment = await createShipmentInTransit(stack);
    const vehicleId = await getVehicleId(shipment);
    await stack.advanceTime(40 * MINUTE);
    await reportReadings(stack, shipment, buildSeries('front', 0, 10));
    await transferToSpareVehicle(shipment, { at: getTimeAtMinute(10) });

    const readings = buildReadings(shipment, buildSeries('front', fromMinute, toMinute, 5));
    const rejected = await uploadReadings(
      stack,
      shipment.carrier,
      readings.map((reading) => ({ ...reading, vehicleId })),
    );
    return { codes: uniq(map(rejected, 'code')), excursions: await listExcursions(shipment) };
  }

  test('is rejected if measured after the report of the transfer', async ({ stack }) => {
    expect(await uploadWarmReadings(stack, 50, 70)).toEqual({
      codes: ['other_vehicle'],
      excursions: [],
    });
  });

  test('counts if measured between a backdated transfer and its report', async ({ stack }) => {
    expect(await uploadWarmReadings(stack, 20, 40)).toMatchObject({
      codes: [],
      excursions: [{ seconds: 1200 }],
    });
  });
});

describe('the position', () => {
  const [SHANGHAI, SUZHOU] = [CITY_CODES.shanghai, CITY_CODES.suzhou].map((code) =>
    pick(getCenterPlace(code), 'lat', 'lng'),
  );

  async function transferFromShanghai(stack, shipment) {
    await reportPosition(stack, shipment, SHANGHAI);
    await stack.advanceTime(MINUTE);
    await transferToSpareVehicle(shipment);
    await stack.advanceTime(MINUTE);
  }

  test("jumps to the new truck's first", async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    await transferFromShanghai(stack, shipment);

    await reportPosition(stack, shipment, SUZHOU);

    expect((await getConditions(shipment)).position).toMatchObject(SUZHOU);
  });

  test("jumps to the new truck's first on an open socket", async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    const client = await connectLiveClient(stack, shipment.shipper.token);
    await client.subscribeToOrder(shipment.order.id);
    await transferFromShanghai(stack, shipment);
    await client.waitForEvent({ message: { type: 'transferred' } });

    await reportPosition(stack, shipment, SUZHOU);

    const event = await client.waitForEvent({ type: 'position', at: stack.clock.now() });
    expect(event).toMatchObject(SUZHOU);
  });

  test.for([
    ['stays where the goods are', createShipmentInTransit, SHANGHAI],
    ['is unknown before pickup', createMatchedShipment, null],
  ])('%s until the new truck reports', async ([, createShipment, position], { stack }) => {
    const shipment = await createShipment(stack);

    await transferFromShanghai(stack, shipment);

    expect(await getConditions(shipment)).toMatchObject({ position });
  });
});
