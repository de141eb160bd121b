import {
  bookOrder,
  createCarrier,
  createMatchedShipment,
  createShipmentInTransit,
  registerVehicle,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import range from 'lodash/range';
import { expect } from 'vitest';

import { listAlerts } from '../support/alerts';
import { holdLocks, queryRows, waitForBlockedQueries } from '../support/database';
import { readReportText } from '../support/files';
import { test } from '../support/fixtures';
import { buildReports, listCsvValues, sendReports, toTuples } from '../support/reports';
import { getConditions, getRecord, getTimeAtMinute, listAlertKinds } from '../support/temperature';

async function pickUpShipment({ carrier, params }, minute) {
  await carrier.api.recordPickup({ params, body: { at: getTimeAtMinute(minute) } });
  await carrier.api.recordDeparture({ params });
}

/** Two shippers' orders, accepted by one vehicle. */
async function createSharedShipments(stack) {
  const carrier = await createCarrier(stack);
  const { plate } = await registerVehicle(carrier);
  const shipments = [];

  for (const shipper of [await signInShipper(stack), await signInShipper(stack)]) {
    const order = await bookOrder(stack, shipper, {
      serviceType: 'consolidated',
      weightKg: 500,
      volumeM3: 2,
    });
    await stack.server.worker.drain();
    const [offer] = (await carrier.api.listOffers({ query: {} })).items;
    await carrier.api.acceptOffer({ params: { offerId: offer.id } });
    shipments.push({ shipper, carrier, order: { ...order, plate }, params: { orderId: order.id } });
  }
  return shipments;
}

test('a report is stored once, and counts for each order that was on board', async ({ stack }) => {
  const [first, second] = await createSharedShipments(stack);

  await pickUpShipment(first, 0);
  await sendReports(stack, first, [
    [1, { T1: -21 }],
    [2, { T1: -22 }],
  ]);
  await pickUpShipment(second, 2);
  await sendReports(stack, first, [[3, { T1: -23 }]]);
  await unloadShipment(first);
  await sendReports(stack, first, [[4, { T1: -24 }]]);

  expect(await listCsvValues(first)).toEqual(['T1 -21', 'T1 -22', 'T1 -23']);
  expect(await listCsvValues(second)).toEqual(['T1 -22', 'T1 -23', 'T1 -24']);
  expect(await queryRows(stack, 'select at from reports')).toHaveLength(4);
});

test('an excursion of a shared vehicle alerts each shipper', async ({ stack }) => {
  const shipments = await createSharedShipments(stack);
  for (const shipment of shipments) await pickUpShipment(shipment, 0);

  await sendReports(stack, shipments[0], toTuples([1, 12], { T1: -12 }));

  expect(await Promise.all(shipments.map(listAlertKinds))).toEqual([['excursion'], ['excursion']]);
});

test('a shipper sees nothing of the vehicle before the pickup', async ({ stack }) => {
  const shipment = await createMatchedShipment(stack);

  await sendReports(stack, shipment, [[1, { T1: -20 }, shipment.order.pickup]]);

  expect(await getConditions(shipment)).toEqual({ latestReadings: [], position: null });
});

test("a shipper's database role reaches only the reports of her trip", async ({ stack }) => {
  const shipment = await createMatchedShipment(stack);
  await sendReports(stack, shipment, toTuples([1, 2], { T1: -20 }));
  await pickUpShipment(shipment, 2);
  await unloadShipment(shipment);
  await sendReports(stack, shipment, [[3, { T1: -20 }]]);

  const db = stack.server.context.getShipperDb(shipment.shipper.user.id);

  expect(await db.selectFrom('reports').select('at').execute()).toEqual([
    { at: getTimeAtMinute(2) },
  ]);
});

test('a pickup that is reported late adds the reports since its time, and they alert', async ({
  stack,
}) => {
  const shipment = await createMatchedShipment(stack);
  await sendReports(stack, shipment, [[1, { T1: 20 }], ...toTuples([10, 21], { T1: -12 })]);

  await pickUpShipment(shipment, 5);
  await stack.server.worker.drain();

  expect(await listCsvValues(shipment)).toEqual(['T1 -12', 'T1 -12']);
  expect(await listAlertKinds(shipment)).toEqual(['excursion']);
});

test('reports that are in progress during a late pickup alert', async ({ stack }) => {
  const shipment = await createMatchedShipment(stack);
  await sendReports(stack, shipment, [[12, {}, shipment.order.pickup]]);
  const reports = buildReports(shipment.order.plate, toTuples([0, 11], { T1: -12 }));
  const releaseLocks = await holdLocks(stack, 'lock table detection_queue');
  const upload = shipment.carrier.api.ingestReports({ body: { reports } });
  await waitForBlockedQueries(stack, 1);

  await pickUpShipment(shipment, 0);
  await releaseLocks();
  await upload;
  await stack.advanceTime(MINUTE);

  expect(await listAlertKinds(shipment)).toEqual(['excursion']);
});

test("an unloading that is reported late removes the vehicle's later reports", async ({
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);
  const { carrier, order, params } = shipment;
  await sendReports(stack, shipment, [
    [1, { T1: -20 }, order.pickup],
    [9, { T1: 5, T2: 5 }, { ...order.pickup, lat: order.pickup.lat + 0.01 }],
  ]);

  await carrier.api.recordUnloading({
    params: { ...params, seq: 1 },
    body: { at: getTimeAtMinute(5) },
  });

  expect(await getConditions(shipment)).toEqual({
    latestReadings: [{ sensorId: 'T1', at: getTimeAtMinute(1), celsius: -20 }],
    position: { at: getTimeAtMinute(1), lat: order.pickup.lat, lng: order.pickup.lng },
  });
});

test('a late unloading that removes an alerted excursion qualifies the verdict, without values', async ({
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);
  const { carrier, params } = shipment;
  await sendReports(stack, shipment, [[1, { T1: -20 }], ...toTuples([10, 21], { T1: -12 })]);

  await carrier.api.recordUnloading({
    params: { ...params, seq: 1 },
    body: { at: getTimeAtMinute(5) },
  });

  expect((await getRecord(shipment)).excludedReadings).toEqual({
    from: getTimeAtMinute(5),
    to: getTimeAtMinute(21),
  });
  expect(await readReportText(shipment, 'en')).toMatch(
    /Inrangeuntiltheunloading.*Thetruckwasoutofrange/,
  );
});

test('a buffer from before the pickup adds no probe to the record', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);

  await sendReports(stack, shipment, toTuples([-40, -10], { removed: 4 }));
  await sendReports(stack, shipment, toTuples(range(1, 75, 10), { T1: -20 }));

  expect((await getRecord(shipment)).series).toMatchObject([{ sensorId: 'T1' }]);
  expect(await listAlertKinds(shipment)).toEqual([]);
});

test('a probe whose clock stays behind the pickup alerts', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);

  for (const minute of range(0, 90, 15)) {
    await sendReports(stack, shipment, [
      [minute, { T1: -20 }],
      [minute - 480, { T2: -8 }],
    ]);
  }

  expect(await listAlerts(shipment)).toMatchObject([{ kind: 'silence', sensorId: 'T2' }]);
});
