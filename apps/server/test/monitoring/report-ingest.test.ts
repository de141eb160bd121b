import { MAX_SENSORS_PER_ORDER } from '@coldchain/contract';
import { createCarrier, createShipmentInTransit, reportReadings } from '@coldchain/dev-server';
import { HOUR, toBd09 } from '@coldchain/domain';
import times from 'lodash/times';
import { expect } from 'vitest';

import { START_TIME, test } from '../support/fixtures';
import { connectLiveClient } from '../support/live-client';
import { buildReports, listCsvValues, sendReports } from '../support/reports';
import { getConditions, listAlertKinds } from '../support/temperature';

const ingestReports = ({ carrier }, reports) => carrier.api.ingestReports({ body: { reports } });

test("a report gives the order on board its vehicle's temperatures and position", async ({
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);
  const position = { lat: 31.2304, lng: 121.4737, datum: 'wgs84' };
  const temperatures = { front: -20.5, rear: -19 };

  const result = await ingestReports(shipment, [
    { plate: shipment.order.plate, at: START_TIME, position, temperatures },
  ]);

  expect(result).toEqual({ acceptedCount: 1, rejected: [] });
  expect(await getConditions(shipment)).toEqual({
    latestReadings: [
      { sensorId: 'front', at: START_TIME, celsius: -20.5 },
      { sensorId: 'rear', at: START_TIME, celsius: -19 },
    ],
    position: { at: START_TIME, ...toBd09(position, 'wgs84') },
  });
});

test('a report is pushed to the sockets of the order', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const client = await connectLiveClient(stack, shipment.shipper.token);
  await client.subscribeToOrder(shipment.order.id);

  await sendReports(stack, shipment, [[1, { front: -20 }, shipment.order.pickup]]);

  expect(await client.waitForEvent({ type: 'reading' })).toMatchObject({
    sensorId: 'front',
    celsius: -20,
  });
  expect(await client.waitForEvent({ type: 'position' })).toMatchObject({
    lat: shipment.order.pickup.lat,
  });
});

test('reports that are out of band for 11 minutes raise an alert', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);

  await sendReports(stack, shipment, [[1, { front: -12 }]]);
  await sendReports(stack, shipment, [[12, { front: -12 }]]);

  expect(await listAlertKinds(shipment)).toEqual(['excursion']);
});

test('a plate is recognized in another spelling', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);

  await sendReports(
    stack,
    shipment,
    [[1, { front: -20 }]],
    shipment.order.plate.replace('D', ' d·'),
  );

  expect(await listCsvValues(shipment)).toEqual(['front -20']);
});

test.for([
  ['unknown_vehicle', { plate: '京Z99999' }],
  ['invalid_time', { at: '2027-01-08 10:00:00' }],
  ['future_time', { at: '2027-01-08T02:05:01Z' }],
  ['stale_time', { at: '2026-12-31T00:00:00Z' }],
  ['conflict', { temperatures: { front: -5 } }],
  ['no_fix', { temperatures: undefined, position: { lat: 0, lng: 0, datum: 'wgs84' } }],
  ['invalid_row', { temperatures: { front: '-20' } }],
  ['invalid_row', { temperatures: { 'a\0b': -20 } }],
  ['invalid_row', { temperatures: { '\ud800': -20 } }],
  ['invalid_row', { temperatures: { '': -20 } }],
  ['invalid_row', { temperatures: { ['x'.repeat(65)]: -20 } }],
  ['invalid_row', { temperatures: Object.fromEntries(times(33, (index) => [index, -20])) }],
  ['invalid_row', { position: { lat: 31, lng: 121 } }],
  ['invalid_row', { plate: 'a\0b' }],
])(
  'a report rejected with %s does not affect the rest of its batch: %j',
  async ([code, overrides], { stack }) => {
    const shipment = await createShipmentInTransit(stack);
    const [report] = buildReports(shipment.order.plate, [[0, { front: -20 }]]);

    const result = await ingestReports(shipment, [report, { ...report, ...overrides }]);

    expect(result).toMatchObject({ acceptedCount: 1, rejected: [{ index: 1, code }] });
    expect(await listCsvValues(shipment)).toEqual(['front -20']);
  },
);

test("a carrier cannot report for another carrier's vehicle", async ({ stack }) => {
  const { order } = await createShipmentInTransit(stack);

  const result = await sendReports(stack, { order, carrier: await createCarrier(stack) }, [
    [0, { front: -20 }],
  ]);

  expect(result.rejected).toEqual([{ index: 0, code: 'unknown_vehicle' }]);
});

test('a report without a fix keeps its temperatures', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);

  const result = await sendReports(stack, shipment, [[1, { front: -20 }, { lat: 0, lng: 0 }]]);

  expect(result.rejected).toEqual([]);
  expect(await getConditions(shipment)).toMatchObject({
    latestReadings: [{ celsius: -20 }],
    position: null,
  });
});

test('a probe that reports null has no reading, and the other keeps its own', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);

  await sendReports(stack, shipment, [[1, { front: -20, rear: null }]]);

  expect(await getConditions(shipment)).toMatchObject({
    latestReadings: [{ sensorId: 'front' }],
    sensorProblems: [{ sensorId: 'rear', kind: 'no_reading' }],
  });
});

test('the probes of a vehicle whose clock is ahead join the record, and alert', async ({
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);

  await ingestReports(shipment, buildReports(shipment.order.plate, [[480, { front: -8 }]]));
  await stack.advanceTime(HOUR);

  expect((await getConditions(shipment)).sensorProblems).toEqual([
    { sensorId: 'front', kind: 'no_reading' },
  ]);
  expect(await listAlertKinds(shipment)).toEqual(['silence']);
});

test('concurrent repeats of a report are accepted and stored once', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const reports = buildReports(
    shipment.order.plate,
    times(2, () => [0, { front: -20 }]),
  );

  const results = await Promise.all(times(5, () => ingestReports(shipment, reports)));

  expect(results).toEqual(times(5, () => ({ acceptedCount: 2, rejected: [] })));
  expect(await listCsvValues(shipment)).toEqual(['front -20']);
});

test('reports of one time from different devices add up', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);

  await sendReports(stack, shipment, [[1, { front: -20 }]]);
  await sendReports(stack, shipment, [
    [1, { rear: -19 }],
    [1, undefined, shipment.order.pickup],
  ]);

  expect(await getConditions(shipment)).toMatchObject({
    latestReadings: [{ celsius: -20 }, { celsius: -19 }],
    position: { lat: shipment.order.pickup.lat },
  });
});

test('a logger in band does not hide the excursion of a probe with its id', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);

  await reportReadings(
    stack,
    shipment,
    [1, 6, 12].map((minute) => [minute, -20, 'front']),
  );
  await sendReports(
    stack,
    shipment,
    [1, 12].map((minute) => [minute, { front: -12 }]),
  );

  expect(await listAlertKinds(shipment)).toEqual(['excursion']);
  expect((await getConditions(shipment)).latestReadings).toMatchObject([
    { sensorId: 'front', celsius: -20 },
    { sensorId: 'front (2)', celsius: -12 },
  ]);
});

test('a probe named like an inherited property has only its own readings', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);

  await sendReports(stack, shipment, [
    [1, { toString: -20 }],
    [2, { front: -19 }],
  ]);

  expect(await listCsvValues(shipment)).toEqual(['front -19', 'toString -20']);
});

test("a probe beyond the order's limit is rejected, and the report's others count", async ({
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);
  const temperatures = Object.fromEntries(
    times(MAX_SENSORS_PER_ORDER, (index) => [`T${index}`, -20]),
  );
  await sendReports(stack, shipment, [[1, temperatures]]);

  const result = await sendReports(stack, shipment, [[2, { T0: -21, extra: -22 }]]);

  expect(result.rejected).toEqual([{ index: 0, code: 'too_many_sensors' }]);
  expect(await listCsvValues(shipment)).toContain('T0 -21');
});
