import {
  bookOrder,
  buildAddress,
  CITY_CODES,
  copyRows,
  createCarrier,
  createSettledShipment,
  createShipmentInTransit,
  payShipment,
  registerVehicle,
  reportPosition,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { describe, expect } from 'vitest';

import { packOldestRows } from '../../src/modules/monitoring/archive/pack-series';
import { POSITION_BATCH_SIZE } from '../../src/modules/monitoring/erase-account';
import { holdLocks, listAllRows, queryRows, waitForBlockedQueries } from '../support/database';
import { isolatedTest, test } from '../support/fixtures';
import { RELEASED_STATE, upgradeTest } from '../support/released-database';

const PICKUP_POINT = { lat: 31.215731, lng: 121.463917 };
const STOP_POINT = { lat: 30.268413, lng: 120.184759 };
const PICKUP = buildAddress(CITY_CODES.shanghai, { ...PICKUP_POINT, approximate: false });
const WAREHOUSE = { name: '萧山二号仓', appointmentNo: 'YY-7731' };

/** A settled order between two exact addresses. Its vehicle is available at the stop. */
async function createLocatedShipment(stack) {
  const shipment = await createShipmentInTransit(stack, {
    pickup: PICKUP,
    stops: [buildAddress(CITY_CODES.hangzhou, { ...STOP_POINT, approximate: false })],
    warehouseDelivery: WAREHOUSE,
  });
  await reportPosition(stack, shipment, PICKUP_POINT);
  await payShipment(stack, await unloadShipment(shipment));
  await setVehicleAvailable(shipment);
  return shipment;
}

async function getVehicle({ carrier }) {
  return (await carrier.api.listVehicles({ query: {} })).items[0];
}

async function setVehicleAvailable(shipment, location) {
  const params = { vehicleId: (await getVehicle(shipment)).id };
  await shipment.carrier.api.setVehicleAvailability({
    params,
    body: { available: true, location },
  });
}

async function listStoredValues(stack, values) {
  const storedText = (await listAllRows(stack)).join();
  return values.filter((value) => storedText.includes(value));
}

async function countLocationRows(stack, orderId) {
  const [counts] = await queryRows(
    stack,
    `select (select count(*) from positions where order_seq = orders.seq) as positions,
       (select count(*) from offers where order_id = orders.id) as offers
     from orders where id = $1`,
    [orderId],
  );
  return counts;
}

describe('deleting an account', () => {
  test('leaves its coordinates and warehouse in no table', async ({ stack }) => {
    const { shipper } = await createLocatedShipment(stack);
    const values = [PICKUP_POINT, STOP_POINT, WAREHOUSE].flatMap(Object.values);
    expect(await listStoredValues(stack, values)).toEqual(values);

    await shipper.api.deleteAccount();

    expect(await listStoredValues(stack, values)).toEqual([]);
  });

  test('just after a cancellation leaves no trace of the pickup', async ({ stack }) => {
    await registerVehicle(await createCarrier(stack));
    const shipper = await signInShipper(stack);
    const { id: orderId } = await bookOrder(stack, shipper, { pickup: PICKUP });
    await shipper.api.cancelOrder({ params: { orderId } });

    await shipper.api.deleteAccount();
    await stack.server.worker.drain();
    await stack.advanceTime(5 * MINUTE);

    expect(await listStoredValues(stack, Object.values(PICKUP_POINT))).toEqual([]);
    expect(await countLocationRows(stack, orderId)).toMatchObject({ offers: 0 });
  });

  test("keeps only the district of an order's market address", async ({ stack }) => {
    const { shipper } = await createSettledShipment(stack, {
      pickup: buildAddress(CITY_CODES.shanghai, { marketId: 'xijiao' }),
    });

    await shipper.api.deleteAccount();

    expect(await queryRows(stack, 'select pickup from orders')).toMatchObject([
      { pickup: { districtCode: '310118', marketId: null, lat: 0, lng: 0 } },
    ]);
  });

  isolatedTest('erases its offers and more than two batches of positions', async ({ stack }) => {
    const { shipper, order } = await createLocatedShipment(stack);
    await copyRows(
      stack,
      { table: 'positions', predicate: 'true', copyCount: 2 * POSITION_BATCH_SIZE },
      { at: "at - (n + 1) * interval '1 second'" },
    );

    await shipper.api.deleteAccount();
    await stack.server.worker.drain();

    expect(await countLocationRows(stack, order.id)).toEqual({ positions: 0, offers: 0 });
  });

  isolatedTest('erases every position while some are being packed', async ({ stack }) => {
    const { shipper } = await createLocatedShipment(stack);
    await copyRows(
      stack,
      { table: 'positions', predicate: 'true', copyCount: POSITION_BATCH_SIZE },
      { at: "at - (n + 1) * interval '1 second'" },
    );
    const [series] = await queryRows(
      stack,
      `select 'positions' as table, seq as key, account_id from orders`,
    );
    const releaseLocks = await holdLocks(stack, 'lock table telemetry_blocks in share mode');
    const packing = packOldestRows(stack.server.context, series, Infinity);
    await waitForBlockedQueries(stack, 1);

    const deletion = shipper.api.deleteAccount();
    await waitForBlockedQueries(stack, 2);
    await Promise.all([releaseLocks(), packing, deletion]);
    await stack.server.worker.drain();

    expect(
      await queryRows(stack, 'select from positions union all select from telemetry_blocks'),
    ).toEqual([]);
  });

  test('keeps a later upload from storing positions', async ({ stack }) => {
    const shipment = await createLocatedShipment(stack);
    await shipment.shipper.api.deleteAccount();
    await stack.advanceTime(10 * MINUTE);

    await reportPosition(
      { clock: { now: () => shipment.order.pickedUpAt } },
      shipment,
      PICKUP_POINT,
    );

    expect(await countLocationRows(stack, shipment.order.id)).toMatchObject({ positions: 0 });
  });

  test("keeps another shipper's positions and offers", async ({ stack }) => {
    const otherShipment = await createLocatedShipment(stack);

    await (await createLocatedShipment(stack)).shipper.api.deleteAccount();

    expect(await countLocationRows(stack, otherShipment.order.id)).toEqual({
      positions: 1,
      offers: 1,
    });
  });

  test('rounds the location of a vehicle that is still at its stop', async ({ stack }) => {
    const shipment = await createLocatedShipment(stack);

    await shipment.shipper.api.deleteAccount();

    expect(await getVehicle(shipment)).toMatchObject({ lat: 30.3, lng: 120.2 });
  });

  test('keeps the location of a vehicle that has left', async ({ stack }) => {
    const shipment = await createLocatedShipment(stack);
    const depot = { lat: 30.3456, lng: 120.2789 };
    await setVehicleAvailable(shipment, { ...depot, datum: 'bd09' });

    await shipment.shipper.api.deleteAccount();

    expect(await getVehicle(shipment)).toMatchObject(depot);
  });
});

describe('for an account that the release deleted, the upgrade', () => {
  const orderId = RELEASED_STATE.orderIds.deleted;

  upgradeTest('erases the positions and offers', async ({ stack }) => {
    expect(await countLocationRows(stack, orderId)).toEqual({ positions: 1, offers: 1 });

    await stack.server.worker.drain();

    expect(await countLocationRows(stack, orderId)).toEqual({ positions: 0, offers: 0 });
  });

  upgradeTest('rounds the location of its vehicle and no other', async ({ stack }) => {
    const rows = await queryRows(
      stack,
      'select orders.id from orders join vehicles on vehicles.id = vehicle_id where (lat, lng) = (30.3, 120.2)',
    );

    expect(rows).toEqual([{ id: orderId }]);
  });
});
