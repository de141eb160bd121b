import {
  bookOrder,
  createCarrier,
  createMatchedShipment,
  createShipmentInTransit,
  registerVehicle,
  reportReadings,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import { findRuns, getTempLimits, isExcursion, MINUTE } from '@coldchain/domain';
import fc from 'fast-check';
import range from 'lodash/range';
import { expect } from 'vitest';

import { listAlerts } from '../support/alerts';
import { holdLocks, queryRows, waitForBlockedQueries } from '../support/database';
import { START_TIME, test } from '../support/fixtures';
import { buildReports, listCsvValues, sendReports } from '../support/reports';
import {
  getConditions,
  getHistory,
  getTimeAtMinute,
  getVerdict,
  listAlertKinds,
  listExcursions,
} from '../support/temperature';
import { registerSpareVehicle, transferShipment } from '../support/transfers';

const toTuples = (minutes, temperatures) => minutes.map((minute) => [minute, temperatures]);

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

/** Both vehicles report at minutes 1, 10 and 21, and then the carrier dates a transfer at minute 5. */
async function createLateTransfer(stack, oldTemperatures, newTemperatures) {
  const shipment = await createShipmentInTransit(stack);
  const vehicle = await registerSpareVehicle(shipment);
  await sendReports(stack, shipment, [[1, { T1: -20 }], ...toTuples([10, 21], oldTemperatures)]);
  await sendReports(stack, shipment, toTuples([1, 10, 21], newTemperatures), vehicle.plate);

  await transferShipment(shipment, vehicle.id, 5);
  await stack.server.worker.drain();
  return shipment;
}

test('a transfer that is reported late gives one unbroken record of both vehicles', async ({
  stack,
}) => {
  const shipment = await createLateTransfer(stack, { T1: -21, T3: -21 }, { T2: -22 });

  expect(await listCsvValues(shipment)).toEqual(['T1 -20', 'T2 -22', 'T2 -22']);
  expect(await getVerdict(shipment)).toBe('in_band');
});

test("a transfer that is reported late alerts for the new vehicle's excursion", async ({
  stack,
}) => {
  const shipment = await createLateTransfer(stack, { T1: -20 }, { T1: -12 });

  expect(await listAlertKinds(shipment)).toEqual(['excursion']);
});

test("a transfer that is reported late revises the empty vehicle's excursion", async ({
  stack,
}) => {
  const shipment = await createLateTransfer(stack, { T1: -12 }, { T1: -20 });

  expect(await listExcursions(shipment)).toEqual([]);
  expect((await getHistory(shipment)).entries).toMatchObject([{ revisedAt: getTimeAtMinute(21) }]);
});

test('after a late transfer, the excursions are those of the readings on board', async ({
  stack,
}) => {
  const series = fc.array(fc.constantFrom(null, -20, -12, -11, -9), {
    minLength: 12,
    maxLength: 12,
  });

  await fc.assert(
    fc.asyncProperty(series, series, fc.nat(66), async (oldValues, newValues, transferMinute) => {
      await stack.clock.setTime(START_TIME);
      const shipment = await createShipmentInTransit(stack);
      const vehicle = await registerSpareVehicle(shipment);
      const toReports = (values) => values.map((T1, index) => [6 * index, { T1 }]);
      await sendReports(stack, shipment, toReports(oldValues));
      await sendReports(stack, shipment, toReports(newValues), vehicle.plate);

      await transferShipment(shipment, vehicle.id, transferMinute);
      await stack.server.worker.drain();

      const readings = range(12).flatMap((index) => {
        const celsius = (6 * index < transferMinute ? oldValues : newValues)[index];
        return celsius === null ? [] : { sensorId: 'T1', at: getTimeAtMinute(6 * index), celsius };
      });
      const excursions = findRuns(readings, getTempLimits(shipment.order)).filter(isExcursion);
      expect(await listExcursions(shipment)).toMatchObject(
        excursions.map(({ startedAt, peakCelsius }) => ({ startedAt, peakCelsius })),
      );
    }),
    { numRuns: 12 },
  );
});

test("a logger that stops at a transfer alerts, though the vehicles' probes measure", async ({
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);
  const vehicle = await registerSpareVehicle(shipment);
  await sendReports(stack, shipment, [[1, { T1: -20 }]]);
  await reportReadings(stack, shipment, [[2, -20, 'logger']]);
  await stack.advanceTime(MINUTE);
  await transferShipment(shipment, vehicle.id);

  await sendReports(stack, shipment, toTuples(range(5, 75, 10), { T2: -20 }), vehicle.plate);

  expect(await listAlerts(shipment)).toMatchObject([{ kind: 'silence', sensorId: 'logger' }]);
});
