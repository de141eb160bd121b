import { MAX_EXCURSION_HISTORY_ENTRIES } from '@coldchain/contract';
import {
  createMatchedShipment,
  createShipmentInTransit,
  reportReadings,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import { MAX_LISTED_PERIODS, MINUTE, SECOND } from '@coldchain/domain';
import { sql } from 'kysely';
import times from 'lodash/times';
import { describe, expect } from 'vitest';

import { acknowledgeAllAlerts } from '../support/alerts';
import { expectErrorCode, START_TIME, test } from '../support/fixtures';
import {
  createShipmentWithReadings,
  getHistory,
  getRecord,
  getTimeAtMinute,
} from '../support/temperature';

const EXCURSION = [
  [0, -12],
  [11, -12],
];

const getFirstSeries = async (shipment, query) => (await getRecord(shipment, query)).series[0];
const buildRange = (fromMinute, toMinute) => ({
  from: getTimeAtMinute(fromMinute),
  to: getTimeAtMinute(toMinute),
});
const listTemperatures = ({ segments }) =>
  segments.map((samples) => samples.map(({ celsius }) => celsius));

describe('the temperature record', () => {
  test('has statistics for each sensor', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [
      [0, -20],
      [1, -17],
      [4, -15],
      [5, -22],
      [5, -30, 'rear'],
    ]);

    expect((await getRecord(shipment)).series).toMatchObject([
      {
        sensorId: 'front',
        statistics: { minCelsius: -22, maxCelsius: -15, meanCelsius: -18.5, outOfBandSeconds: 180 },
      },
      { sensorId: 'rear', statistics: { meanCelsius: -30, outOfBandSeconds: 0 } },
    ]);
  });

  test('can be limited to one sensor', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [
      [0, -20],
      [0, -21, 'rear'],
    ]);

    expect((await getRecord(shipment, { sensorId: 'rear' })).series).toMatchObject([
      { sensorId: 'rear' },
    ]);
  });

  test('omits readings measured before pickup or after unloading', async ({ stack }) => {
    const shipment = await unloadShipment(await createShipmentWithReadings(stack, [[10, -20]]));
    await reportReadings(stack, shipment, [
      [-1, 5],
      [11, 5],
    ]);

    expect(listTemperatures(await getFirstSeries(shipment, buildRange(-60, 60)))).toEqual([[-20]]);
  });

  test('includes a reading from a device whose clock is ahead', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [[4, -12]]);
    await stack.clock.setTime(START_TIME);

    expect(listTemperatures(await getFirstSeries(shipment))).toEqual([[-12]]);
  });

  test('is empty before pickup', async ({ stack }) => {
    const shipment = await createMatchedShipment(stack);
    await reportReadings(stack, shipment, [[0, 5]]);

    expect((await getRecord(shipment)).series).toEqual([]);
  });

  test('has gaps before the first and after the last reading', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [[20, -20]]);
    await stack.advanceTime(30 * MINUTE);

    expect((await getFirstSeries(shipment)).gaps).toEqual([buildRange(0, 20), buildRange(20, 50)]);
  });

  test('breaks the line only after more than 15 minutes', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [
      [0, -20],
      [15, -21],
      [30.01, -22],
    ]);

    expect(listTemperatures(await getFirstSeries(shipment))).toEqual([[-20, -21], [-22]]);
  });

  test('lists probe faults apart from the line and the statistics', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [
      [0, -20],
      [1, 85],
      [2, -127],
    ]);

    expect(await getFirstSeries(shipment)).toMatchObject({
      segments: [[{ celsius: -20 }]],
      statistics: { readingCount: 1, minCelsius: -20, maxCelsius: -20, outOfBandCount: 0 },
      faultPeriods: [{ ...buildRange(1, 2), readingCount: 2, reportedValue: 85 }],
    });
  });

  test('keeps one −12 °C reading among 200,000', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [[1234, -12]]);
    await sql`
      insert into readings (sensor_key, at, celsius, received_at, account_id)
      select key, ${START_TIME}::timestamptz + seconds * interval '1 second', -20 + sin(seconds), now(), account_id
      from sensors, generate_series(1, 200000) as seconds
      on conflict do nothing
    `.execute(stack.server.context.db);
    await stack.advanceTime(200_000 * SECOND - 1234 * MINUTE);

    const { segments, statistics } = await getFirstSeries(shipment);

    expect(statistics.readingCount).toBe(200_000);
    expect(segments.flat().length).toBeLessThan(500);
    expect(segments.flat()).toContainEqual({
      timeMs: Date.parse(getTimeAtMinute(1234)),
      celsius: -12,
    });
  });

  test('counts every gap but lists a limited number', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(
      stack,
      times(101, (index) => [index * 20, -20]),
    );

    const { gaps, statistics } = await getFirstSeries(shipment);

    expect(gaps).toHaveLength(MAX_LISTED_PERIODS);
    expect(statistics).toMatchObject({ gapCount: 100, noDataSeconds: 100 * 20 * 60 });
  });

  test('rejects a reversed range', async ({ stack }) => {
    await expectErrorCode(
      getRecord(await createShipmentInTransit(stack), buildRange(5, 1)),
      'invalid_request',
    );
  });

  test('is hidden from another shipper in every format', async ({ stack }) => {
    const { params } = await createShipmentWithReadings(stack, EXCURSION);
    const { api } = await signInShipper(stack);

    for (const name of [
      'getTemperatureRecord',
      'getExcursionHistory',
      'getTemperatureCsv',
      'getTemperatureReport',
    ]) {
      await expectErrorCode(api[name]({ params }), 'not_found');
    }
  });
});

describe('the excursion history', () => {
  test('shows an acknowledgement on each excursion of that alert only', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [
      ...EXCURSION,
      [1, -12, 'rear'],
      [12, -12, 'rear'],
    ]);
    await acknowledgeAllAlerts(shipment, 'Called the driver');
    await reportReadings(stack, shipment, [
      [13, -20],
      [40, -12],
      [51, -12],
    ]);

    const acknowledgement = {
      acknowledgedAt: getTimeAtMinute(12),
      acknowledgementNote: 'Called the driver',
    };
    expect((await getHistory(shipment)).entries).toMatchObject([
      { sensorId: 'front', ...acknowledgement },
      { sensorId: 'rear', ...acknowledgement },
      { sensorId: 'front', acknowledgedAt: null, acknowledgementNote: null },
    ]);
  });

  test('marks an excursion found from late data', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [[50, -20]], EXCURSION);

    expect((await getHistory(shipment)).entries).toMatchObject([{ seconds: 660, late: true }]);
  });

  test('marks a late excursion that shares an on-time alert', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, EXCURSION);
    await stack.advanceTime(30 * MINUTE);

    await reportReadings(stack, shipment, [
      [1, -12, 'rear'],
      [12, -12, 'rear'],
    ]);

    expect((await getHistory(shipment)).entries).toMatchObject([
      { sensorId: 'front', late: false },
      { sensorId: 'rear', late: true },
    ]);
  });

  test('keeps a split excursion as revised, beside its remaining part', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [...EXCURSION, [30, -12]]);
    await stack.advanceTime(5 * MINUTE);

    await reportReadings(stack, shipment, [[5, -20]]);

    expect(await getHistory(shipment)).toMatchObject({
      entries: [
        { startedAt: START_TIME, seconds: 30 * 60, revisedAt: getTimeAtMinute(35) },
        { startedAt: getTimeAtMinute(11), seconds: 19 * 60, revisedAt: null },
      ],
      currentCount: 1,
      revisedCount: 1,
    });
  });

  test('counts every excursion but lists a limited number', async ({ stack }) => {
    const readings = times(210).flatMap((index) => {
      const startMinute = Math.floor(index / 30) * 13;
      return [...EXCURSION, [12, -20]].map(([minute, celsius]) => [
        startMinute + minute,
        celsius,
        `probe ${index % 30}`,
      ]);
    });

    const { entries, currentCount } = await getHistory(
      await createShipmentWithReadings(stack, readings),
    );

    expect(entries).toHaveLength(MAX_EXCURSION_HISTORY_ENTRIES);
    expect(currentCount).toBe(210);
  });
});
