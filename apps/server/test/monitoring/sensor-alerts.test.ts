import { createShipmentInTransit, reportReadings, unloadShipment } from '@coldchain/dev-server';
import { HOUR, MINUTE } from '@coldchain/domain';
import fc from 'fast-check';
import map from 'lodash/map';
import range from 'lodash/range';
import { describe, expect } from 'vitest';

import { listAlerts } from '../support/alerts';
import { test } from '../support/fixtures';
import { getReleasedShipment, upgradeTest } from '../support/released-database';
import {
  createShipmentWithReadings,
  getConditions,
  getRecord,
  getTimeAtMinute,
  getVerdict,
  ingestReadings,
  listAlertKinds,
} from '../support/temperature';

describe('missing readings', () => {
  test('alert after 15 minutes if the last reading was out of band', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [[0, -20]], [[1, -12]]);

    await stack.advanceTime(15 * MINUTE);

    expect(await listAlertKinds(shipment)).toEqual(['offline_out_of_band']);
  });

  test('from every sensor alert once after an hour', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [[1, -20]]);

    await stack.advanceTime(59 * MINUTE);
    expect(await listAlertKinds(shipment)).toEqual([]);

    await stack.advanceTime(MINUTE);
    await stack.advanceTime(2 * HOUR);
    expect(await listAlertKinds(shipment)).toEqual(['silence']);
  });

  test('from sensors that stop together alert once, for all of them', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [
      [1, -20],
      [2, -20, 'rear'],
    ]);

    for (const minutes of [59, 1, 60]) await stack.advanceTime(minutes * MINUTE);

    expect(await listAlerts(shipment)).toMatchObject([{ kind: 'silence', sensorId: null }]);
  });

  test('alert although the sensor keeps reporting probe faults', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [[1, -12]], [[10, 85]], [[16, -127]]);

    expect(await listAlertKinds(shipment)).toEqual(['offline_out_of_band']);
  });

  test('do not alert after unloading', async ({ stack }) => {
    const shipment = await unloadShipment(await createShipmentWithReadings(stack, [[1, -12]]));

    await stack.advanceTime(2 * HOUR);

    expect(await listAlerts(shipment)).toEqual([]);
  });
});

describe.for([
  ['a clock eight hours ahead', (minute) => [minute + 480, -8, 'rear']],
  ['a clock eight hours behind', (minute) => [minute - 480, -8, 'rear']],
  ['null values', (minute) => [minute, null, 'rear']],
  ['probe faults', (minute) => [minute, -127, 'rear']],
])('beside a sensor that works, one with %s', ([, buildRearTuple]) => {
  async function driveUntil(stack, lastMinute) {
    const shipment = await createShipmentInTransit(stack);
    for (const minute of range(0, lastMinute + 1, 15)) {
      await stack.clock.setTime(getTimeAtMinute(minute));
      await ingestReadings(shipment, [[minute, -20], buildRearTuple(minute)]);
      await stack.server.worker.drain();
    }
    return shipment;
  }

  test('shows as a problem at once', async ({ stack }) => {
    const { sensorProblems } = await getConditions(await driveUntil(stack, 0));

    expect(sensorProblems).toEqual([{ sensorId: 'rear', kind: 'no_reading' }]);
  });

  test('alerts once, after an hour', async ({ stack }) => {
    expect(await listAlerts(await driveUntil(stack, 150))).toMatchObject([
      { kind: 'silence', sensorId: 'rear', raisedAt: getTimeAtMinute(60) },
    ]);
  });

  test('makes the record incomplete', async ({ stack }) => {
    expect(await getVerdict(await unloadShipment(await driveUntil(stack, 15)))).toBe('incomplete');
  });
});

test('a sensor that stops beside one that works alerts after an hour', async ({ stack }) => {
  const frontBatches = range(0, 100, 10).map((minute) => [[minute, -20]]);

  const shipment = await createShipmentWithReadings(stack, [[10, -20, 'rear']], ...frontBatches);

  expect(await listAlerts(shipment)).toMatchObject([
    { kind: 'silence', sensorId: 'rear', raisedAt: getTimeAtMinute(70) },
  ]);
});

test('a sensor that first reports after unloading is not in the record', async ({ stack }) => {
  const shipment = await unloadShipment(await createShipmentWithReadings(stack, [[5, -20]]));

  await reportReadings(stack, shipment, [[6, 15, 'spare']]);

  expect(await getVerdict(shipment)).toBe('in_band');
});

test('a logger that is read after unloading is in the record', async ({ stack }) => {
  const shipment = await unloadShipment(await createShipmentWithReadings(stack, [[5, -20]]));

  await reportReadings(stack, shipment, [[4, -8, 'logger']]);

  expect(await getVerdict(shipment)).toBe('out_of_band');
});

upgradeTest(
  'a stored sensor that reported only after unloading leaves the record',
  async ({ stack }) => {
    const { series } = await getRecord(await getReleasedShipment(stack, 'revised'));

    expect(map(series, 'sensorId')).toEqual(['front']);
  },
);

describe('a chilled probe that steps to 0 °C and repeats it', () => {
  const buildStuckLog = (lastMinute) => [
    [0, 2.6],
    [10, 3.1],
    ...range(11, lastMinute + 1, 15).map((minute) => [minute, 0]),
  ];

  async function reportInTurn(stack, tuples) {
    const shipment = await createShipmentInTransit(stack, { tempBand: 'chilled' });
    for (const tuple of tuples) await reportReadings(stack, shipment, [tuple]);
    return shipment;
  }

  test('alerts once, after two hours', async ({ stack }) => {
    expect(await listAlerts(await reportInTurn(stack, buildStuckLog(400)))).toMatchObject([
      {
        kind: 'suspect_probe',
        celsius: 0,
        since: getTimeAtMinute(11),
        raisedAt: getTimeAtMinute(131),
      },
    ]);
  });

  test('alerts if its log is uploaded after unloading', async ({ stack }) => {
    const shipment = await reportInTurn(stack, [[251, 2, 'rear']]);
    await unloadShipment(shipment);
    await stack.advanceTime(HOUR);

    await reportReadings(stack, shipment, buildStuckLog(251));

    expect(await listAlerts(shipment)).toMatchObject([{ kind: 'suspect_probe', late: true }]);
  });

  test.for([
    [116, 'in_band'],
    [131, 'incomplete'],
  ])('until minute %i gives the verdict %s', async ([lastMinute, expected], { stack }) => {
    expect(await getVerdict(await reportInTurn(stack, buildStuckLog(lastMinute)))).toBe(expected);
  });

  test('shows as a problem until its value changes', async ({ stack }) => {
    const shipment = await reportInTurn(stack, buildStuckLog(131));
    expect((await getConditions(shipment)).sensorProblems).toEqual([
      { sensorId: 'front', kind: 'suspect_probe' },
    ]);

    await reportReadings(stack, shipment, [
      [132, 2.8],
      [133, 0],
    ]);

    expect((await getConditions(shipment)).sensorProblems).toBeUndefined();
  });
});

test('sampling finds the same suspect periods as reading every value', ({ stack }) => {
  const MINUTES_APART = 13;
  const anyPlateau = fc.record({
    celsius: fc.constantFrom(0, 1.9, 2, 4, 9),
    count: fc.oneof(fc.integer({ min: 9, max: 12 }), fc.integer({ min: 1, max: 40 })),
  });

  function listExpectedPeriods(values) {
    const periods = [];
    for (const start of range(1, values.length)) {
      const end = [...values, null].findIndex(
        (value, index) => index > start && value !== values[start],
      );
      const minutes = (end - 1 - start) * MINUTES_APART;
      const isStep = Math.abs(values[start] - values[start - 1]) >= 2;
      if (isStep && values[start] <= 4 && minutes >= 120) periods.push([values[start], minutes]);
    }
    return periods;
  }

  return fc.assert(
    fc.asyncProperty(fc.array(anyPlateau, { minLength: 12, maxLength: 12 }), async (plateaus) => {
      const values = plateaus.flatMap(({ celsius, count }) => Array(count).fill(celsius));
      const shipment = await createShipmentInTransit(stack, { tempBand: 'chilled' });
      await reportReadings(
        stack,
        shipment,
        values.map((celsius, index) => [index * MINUTES_APART, celsius]),
      );

      const [{ suspectPeriods = [] }] = (await getRecord(shipment)).series;

      expect(
        suspectPeriods.map(({ celsius, from, to }) => [
          celsius,
          (Date.parse(to) - Date.parse(from)) / MINUTE,
        ]),
      ).toEqual(listExpectedPeriods(values));
    }),
    { numRuns: 10, unbiased: true, endOnFailure: true },
  );
});
