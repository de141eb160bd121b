import { MAX_SENSORS_PER_ORDER } from '@coldchain/contract';
import {
  buildReadings,
  createCarrier,
  createMatchedShipment,
  createShipmentInTransit,
  reportPosition,
  reportReadings,
  unloadShipment,
} from '@coldchain/dev-server';
import { MINUTE, toBd09 } from '@coldchain/domain';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { expect } from 'vitest';

import { holdLocks, queryRows, waitForBlockedQueries } from '../support/database';
import { isolatedTest, START_TIME, test } from '../support/fixtures';
import { connectLiveClient } from '../support/live-client';
import { getConditions, ingestReadings } from '../support/temperature';

test.for([
  ['future_time', { at: '2027-01-08T02:05:01Z' }],
  ['invalid_time', { at: '2027-01-08 10:00:00' }],
  ['invalid_time', { at: `2027-01-08T02:00:00.${'0'.repeat(10_000)}Z` }],
  ['stale_time', { at: '2000-01-01T00:00:00Z' }],
  ['unknown_order', { orderId: '00000000-0000-0000-0000-000000000000' }],
  ['conflict', { celsius: -5 }],
])(
  'a row rejected with %s does not affect the rest of its batch',
  async ([code, overrides], { stack }) => {
    const shipment = await createShipmentInTransit(stack);
    const [reading] = buildReadings(shipment, [[0, -20]]);

    const result = await shipment.carrier.api.ingestReadings({
      body: { readings: [reading, { ...reading, ...overrides }] },
    });

    expect(result).toEqual({ acceptedCount: 1, rejected: [{ index: 1, code }] });
    expect((await getConditions(shipment)).latestReadings).toMatchObject([{ celsius: -20 }]);
  },
);

test.for([
  ['row/celsius must be number', { celsius: null }],
  ['row/celsius must be number', { celsius: '-20' }],
  ["row must have required property 'at'", { at: undefined }],
])('a row is rejected alone with "%s"', async ([message, overrides], { stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const [reading] = buildReadings(shipment, [[0, -20]]);

  const result = await shipment.carrier.api.ingestReadings({
    body: { readings: [{ ...reading, ...overrides }, reading] },
  });

  expect(result).toEqual({
    acceptedCount: 1,
    rejected: [{ index: 0, code: 'invalid_row', message }],
  });
});

test('a row measured over six hours after unloading is rejected', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await reportReadings(stack, shipment, [[0, -20]]);
  await unloadShipment(shipment);

  const rejected = await reportReadings(stack, shipment, [
    [360, 15],
    [361, 15],
  ]);

  expect(rejected).toEqual([{ index: 1, code: 'trip_ended' }]);
});

isolatedTest('a row for a month that was detached is rejected alone', async ({ stack }) => {
  await stack.clock.setTime('2031-05-31T23:59:00.000Z');
  const shipment = await createShipmentInTransit(stack);
  await ingestReadings(shipment, [[0, -20]]);
  await queryRows(stack, 'alter table readings detach partition readings_2031_05');

  const result = await ingestReadings(shipment, [
    [0.5, -20],
    [2, -20],
  ]);

  expect(result).toEqual({ acceptedCount: 1, rejected: [{ index: 0, code: 'stale_time' }] });
});

test('a reading from before pickup is not pushed', async ({ stack }) => {
  const shipment = await createMatchedShipment(stack);
  const client = await connectLiveClient(stack, shipment.shipper.token);
  await client.subscribeToOrder(shipment.order.id);
  await reportReadings(stack, shipment, [[1, 20]]);
  await stack.advanceTime(MINUTE);
  await shipment.carrier.api.recordPickup({ params: shipment.params });

  await reportReadings(stack, shipment, [
    [1.5, 19],
    [3, -20],
  ]);

  expect(await client.waitForEvent({ type: 'reading' })).toMatchObject({ celsius: -20 });
});

test("a carrier cannot report for another carrier's order", async ({ stack }) => {
  const readings = buildReadings(await createShipmentInTransit(stack), [[0, -20]]);

  const result = await (await createCarrier(stack)).api.ingestReadings({ body: { readings } });

  expect(result.rejected).toEqual([{ index: 0, code: 'unknown_order' }]);
});

test('sensors beyond the limit are rejected', async ({ stack }) => {
  const tuples = times(MAX_SENSORS_PER_ORDER + 1, (index) => [0, -20, `probe "${index}"`]);

  const rejected = await reportReadings(stack, await createShipmentInTransit(stack), tuples);

  expect(rejected).toEqual([{ index: MAX_SENSORS_PER_ORDER, code: 'too_many_sensors' }]);
});

test('concurrent requests cannot exceed the sensor limit together', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const releaseLocks = await holdLocks(stack, 'select from orders for update');
  const requests = [];

  for (const prefix of ['front', 'rear']) {
    const tuples = times(MAX_SENSORS_PER_ORDER, (index) => [0, -20, `${prefix} ${index}`]);
    const readings = buildReadings(shipment, tuples);
    requests.push(shipment.carrier.api.ingestReadings({ body: { readings } }));
    await waitForBlockedQueries(stack, requests.length);
  }
  await releaseLocks();

  expect(sumBy(await Promise.all(requests), 'acceptedCount')).toBe(MAX_SENSORS_PER_ORDER);
});

test.for([
  ['an older reading', [1, -25]],
  ['a probe fault', [3, 4294967294]],
])('%s does not replace the latest reading', async ([, tuple], { stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await reportReadings(stack, shipment, [[2, -20]]);

  await reportReadings(stack, shipment, [tuple]);

  expect((await getConditions(shipment)).latestReadings).toMatchObject([{ celsius: -20 }]);
});

test('a WGS-84 position is stored as BD-09, and (0, 0) is rejected', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const position = { ...shipment.params, at: START_TIME, lat: 31.2, lng: 121.4, datum: 'wgs84' };

  const { rejected } = await shipment.carrier.api.ingestPositions({
    body: { positions: [{ ...position, lat: 0, lng: 0 }, position] },
  });

  expect(rejected).toEqual([{ index: 0, code: 'no_fix' }]);
  expect((await getConditions(shipment)).position).toEqual({
    at: START_TIME,
    ...toBd09(position, 'wgs84'),
  });
});

test('a socket receives readings only for the orders it subscribed to', async ({ stack }) => {
  const subscribed = await createShipmentInTransit(stack);
  const other = await createShipmentInTransit(stack, { shipper: subscribed.shipper });
  const client = await connectLiveClient(stack, subscribed.shipper.token);
  await client.subscribeToOrder(subscribed.order.id);

  await reportReadings(stack, other, [[0, -21]]);
  await reportReadings(stack, subscribed, [[0, -20]]);

  expect(await client.waitForEvent({ type: 'reading' })).toMatchObject({
    orderId: subscribed.order.id,
    celsius: -20,
  });
});

test("a cancelled order does not show its vehicle's position", async ({ stack }) => {
  const shipment = await createMatchedShipment(stack);
  await shipment.shipper.api.cancelOrder({ params: shipment.params });

  await reportPosition(stack, shipment, shipment.order.pickup);

  expect((await getConditions(shipment)).position).toBeNull();
});
