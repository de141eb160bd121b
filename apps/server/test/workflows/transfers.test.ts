import {
  acceptWithNewVehicle,
  bookOrder,
  buildAddress,
  CITY_CODES,
  createCarrier,
  createMatchedShipment,
  createOperationsClient,
  createShipmentInTransit,
  createUnloadedShipment,
  registerVehicle,
  transferToSpareVehicle,
  unloadShipment,
  uploadReceipt,
} from '@coldchain/dev-server';
import { HOUR, MAX_TRANSFERS_PER_ORDER, MINUTE } from '@coldchain/domain';
import map from 'lodash/map';
import { describe, expect } from 'vitest';

import { queryRows } from '../support/database';
import { readCompactText, readReportText } from '../support/files';
import { countOutcomes, expectErrorCode, getOutcome, START_TIME, test } from '../support/fixtures';
import { listMessagesOfType } from '../support/messages';
import { listCarrierEvents, listOffers, toOfferParams } from '../support/offers';
import { getOrder } from '../support/orders';
import { putVehicleOnDuty, releaseShipment } from '../support/pickups';
import { getReleasedShipment, upgradeTest } from '../support/released-database';
import { getTimeAtMinute } from '../support/temperature';
import {
  getVehicleId,
  listAssignments,
  registerSpareVehicle,
  transferShipment,
} from '../support/transfers';

/** Another order of the same shipper and carrier, loaded on a vehicle of its own. */
async function addLoadedShipment(stack, { shipper, carrier }) {
  const order = await bookOrder(stack, shipper);
  const params = { orderId: order.id };
  await acceptWithNewVehicle(stack, carrier, params);
  await carrier.api.recordPickup({ params });
  await carrier.api.recordDeparture({ params });
  return { shipper, carrier, order, params };
}

describe('a transfer', () => {
  test.for([
    ['before pickup', createMatchedShipment],
    ['in transit', createShipmentInTransit],
  ])('%s gives the order the new vehicle and driver', async ([, createShipment], { stack }) => {
    const shipment = await createShipment(stack);

    const { plate, driverName, driverPhone } = await transferToSpareVehicle(shipment);

    const { status } = shipment.order;
    expect(await getOrder(shipment)).toMatchObject({ status, plate, driverName, driverPhone });
  });

  test('ends one assignment at the instant when the next starts', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    const at = getTimeAtMinute(20);
    await stack.advanceTime(HOUR);

    const { plate } = await transferToSpareVehicle(shipment, { at });

    expect(await listAssignments(shipment)).toMatchObject([
      { startedAt: START_TIME, endedAt: at, endReason: 'transferred', endNote: '冷机故障' },
      { plate, startedAt: at, endedAt: null },
    ]);
  });

  test('tells the shipper', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);

    const { plate } = await transferToSpareVehicle(shipment);

    expect(await listMessagesOfType(shipment, 'transferred')).toMatchObject([
      { details: { vehicle: { plate } } },
    ]);
  });

  test("appears in the carrier's feed", async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);

    const { id: vehicleId } = await transferToSpareVehicle(shipment);

    expect(await listCarrierEvents(shipment.carrier, 'order_transferred')).toMatchObject([
      { details: { vehicleId } },
    ]);
  });

  test("moves a waiting order's offer from the new vehicle to the old", async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    const oldVehicleId = await putVehicleOnDuty(shipment);
    const newVehicle = await registerVehicle(shipment.carrier);
    await bookOrder(stack, shipment.shipper);

    await transferShipment(shipment, newVehicle.id);
    await stack.server.worker.drain();

    expect(map(await listOffers(shipment.carrier), 'vehicleId')).toEqual([oldVehicleId]);
  });

  test('moves the loads of a shared truck to one spare', async ({ stack }) => {
    const { shipper, carrier } = await createUnloadedShipment(stack);
    await registerVehicle(carrier);
    const load = { serviceType: 'consolidated', weightKg: 1000, volumeM3: 5 };
    const orders = [await bookOrder(stack, shipper, load), await bookOrder(stack, shipper, load)];
    for (const offer of await listOffers(carrier))
      await carrier.api.acceptOffer(toOfferParams(offer));
    const spare = await registerSpareVehicle({ carrier });

    for (const { id: orderId } of orders) {
      const params = { orderId };
      await carrier.api.recordPickup({ params });
      await carrier.api.recordDeparture({ params });

      expect((await transferShipment({ carrier, params }, spare.id)).vehicleId).toBe(spare.id);
    }
  });

  test('is listed in the report, after a released vehicle', async ({ stack }) => {
    const shipment = await createMatchedShipment(stack);
    const { carrier, params, order } = shipment;
    await releaseShipment(shipment);
    await acceptWithNewVehicle(stack, carrier, params);
    await carrier.api.recordPickup({ params });
    const { plate } = await getOrder(shipment);
    const spare = await transferToSpareVehicle(shipment);

    expect(await readReportText(shipment, 'zh')).toMatch(
      new RegExp(`${order.plate}.*承运方退单.*${plate}.*转交其他车辆：冷机故障.*${spare.plate}`),
    );
  });

  upgradeTest('works on a trip that was under way before the upgrade', async ({ stack }) => {
    const shipment = await getReleasedShipment(stack, 'underWay');
    const spare = await registerSpareVehicle(shipment, { plate: '试S00001', lengthM: 15 });

    await transferShipment(shipment, spare.id);

    expect(await listAssignments(shipment)).toMatchObject([
      { plate: shipment.order.plate, driverName: shipment.order.driverName },
      { plate: spare.plate },
    ]);
  });
});

describe('a transfer is refused', () => {
  test.for([{ coldestBand: 'chilled' }, { lengthM: 4.2 }, { payloadKg: 3999 }, { volumeM3: 14 }])(
    'to a vehicle with %j',
    async (overrides, { stack }) => {
      const shipment = await createShipmentInTransit(stack);
      const spare = await registerSpareVehicle(shipment, overrides);

      await expect(transferShipment(shipment, spare.id)).rejects.toMatchObject({
        code: 'conflict',
        message: expect.stringContaining(Object.keys(overrides)[0]),
      });
    },
  );

  test('to a vehicle whose overdue load is still on board', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    await stack.advanceTime(48 * HOUR);
    const laterShipment = await addLoadedShipment(stack, shipment);

    await expectErrorCode(
      transferShipment(laterShipment, await getVehicleId(shipment)),
      'conflict',
    );
  });

  test("to another carrier's vehicle", async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    const vehicle = await registerVehicle(await createCarrier(stack));

    await expectErrorCode(transferShipment(shipment, vehicle.id), 'not_found');
  });

  test('to a vehicle that was removed from the order', async ({ stack }) => {
    const shipment = await createMatchedShipment(stack);
    const { carrier, params } = shipment;
    const removedVehicleId = await getVehicleId(shipment);
    await createOperationsClient(stack).rematchOrder({ params, body: { reason: '车厢不洁' } });
    await acceptWithNewVehicle(stack, carrier, params);

    await expectErrorCode(transferShipment(shipment, removedVehicleId), 'conflict');
  });

  test('after the last unloading', async ({ stack }) => {
    await expectErrorCode(transferToSpareVehicle(await createUnloadedShipment(stack)), 'conflict');
  });

  test('after a cancellation', async ({ stack }) => {
    const shipment = await createMatchedShipment(stack);
    await shipment.shipper.api.cancelOrder({ params: shipment.params });

    await expectErrorCode(transferToSpareVehicle(shipment), 'conflict');
  });

  test('past the limit', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    for (let count = 0; count < MAX_TRANSFERS_PER_ORDER; count += 1) {
      await transferToSpareVehicle(shipment);
    }

    await expectErrorCode(transferToSpareVehicle(shipment), 'limit_reached');
  });
});

describe('at', () => {
  /** Accepted at minute 0, picked up at 10 and transferred at 30. The clock is at minute 60. */
  async function createLateTransfer(stack, options) {
    const shipment = await createMatchedShipment(stack, options);
    const { carrier, params } = shipment;
    await stack.advanceTime(HOUR);
    await carrier.api.recordPickup({ params, body: { at: getTimeAtMinute(10) } });
    await carrier.api.recordDeparture({ params, body: { at: getTimeAtMinute(10) } });
    const spare = await transferToSpareVehicle(shipment, { at: getTimeAtMinute(30) });
    return { ...shipment, spare };
  }

  /** The first of two stops was unloaded before the transfer, and is reported after it. */
  async function createEarlierUnloading(stack) {
    const stops = [CITY_CODES.hangzhou, CITY_CODES.nanjing].map((code) => buildAddress(code));
    const shipment = await createLateTransfer(stack, { stops });
    await recordUnloadingAt(shipment, 20);
    return shipment;
  }

  const recordUnloadingAt = ({ carrier, params }, minute) =>
    carrier.api.recordUnloading({
      params: { ...params, seq: 1 },
      body: { at: getTimeAtMinute(minute) },
    });

  test('is listed on the order with the time of its report', async ({ stack }) => {
    const { lateSteps } = await getOrder(await createLateTransfer(stack));

    expect(lateSteps.at(-1)).toMatchObject({
      kind: 'transfer',
      occurredAt: getTimeAtMinute(30),
      recordedAt: getTimeAtMinute(60),
    });
  });

  test.for([
    ['in the future', 61],
    ['before the previous transfer', 29],
  ])('is refused %s', async ([, minute], { stack }) => {
    const shipment = await createLateTransfer(stack);

    const at = getTimeAtMinute(minute);
    await expectErrorCode(transferToSpareVehicle(shipment, { at }), 'invalid_request');
  });

  test('is refused before the previous step', async ({ stack }) => {
    const shipment = await createLateTransfer(stack);
    await shipment.carrier.api.recordArrival({ params: { ...shipment.params, seq: 1 } });

    const at = getTimeAtMinute(59);
    await expectErrorCode(transferToSpareVehicle(shipment, { at }), 'invalid_request');
  });

  test.for([
    [19, 'conflict'],
    [20, 'ok'],
  ])(
    'at minute %i, to a vehicle that was unloaded at minute 20, is %s',
    async ([minute, outcome], { stack }) => {
      const shipment = await createShipmentInTransit(stack);
      const otherShipment = await addLoadedShipment(stack, shipment);
      await stack.clock.setTime(getTimeAtMinute(20));
      const vehicleId = await getVehicleId(await unloadShipment(otherShipment));

      expect(await getOutcome(transferShipment(shipment, vehicleId, minute))).toBe(outcome);
    },
  );

  test.for([30, undefined])('a repeat at minute %s changes nothing', async (minute, { stack }) => {
    const shipment = await createLateTransfer(stack);
    const order = await getOrder(shipment);
    await stack.advanceTime(MINUTE);

    await transferShipment(shipment, shipment.spare.id, minute);

    expect(await getOrder(shipment)).toEqual(order);
  });

  test('a repeat with another value is a conflict', async ({ stack }) => {
    const shipment = await createLateTransfer(stack);

    await expectErrorCode(transferShipment(shipment, shipment.spare.id, 31), 'conflict');
  });

  test('a repeat does not undo a later transfer', async ({ stack }) => {
    const shipment = await createLateTransfer(stack);
    const thirdVehicle = await transferToSpareVehicle(shipment);

    const { vehicleId } = await transferShipment(shipment, shipment.spare.id, 30);

    expect(vehicleId).toBe(thirdVehicle.id);
  });

  test('of a step that is reported later selects its assignment', async ({ stack }) => {
    const { carrier, params, order, spare } = await createEarlierUnloading(stack);
    await carrier.api.recordUnloading({ params: { ...params, seq: 2 } });

    const unloadings = await queryRows(
      stack,
      `select plate from handling_events join assignments on assignments.id = assignment_id
       where kind = 'unloading' order by stop_seq`,
    );
    expect(map(unloadings, 'plate')).toEqual([order.plate, spare.plate]);
  });

  test("of a stop's unloading selects the plate on its tracking page", async ({ stack }) => {
    const { shipper, params, order, spare } = await createEarlierUnloading(stack);
    async function getTrackedPlate(seq) {
      const { token } = await shipper.api.createTrackingLink({ params: { ...params, seq } });
      return (await stack.createClient(token).getTrackedDelivery()).plate;
    }

    expect([await getTrackedPlate(1), await getTrackedPlate(2)]).toEqual([
      order.plate,
      spare.plate,
    ]);
  });

  test("of a stop's unloading selects the plate on its receipt", async ({ stack }) => {
    const shipment = await createEarlierUnloading(stack);
    await uploadReceipt(shipment);

    const params = { ...shipment.params, seq: 1 };
    const text = await readCompactText(shipment.shipper.api.getReceiptPdf({ params, query: {} }));

    expect(text).toContain(shipment.order.plate);
  });

  test('of the last unloading is refused before the transfer', async ({ stack }) => {
    await expectErrorCode(
      recordUnloadingAt(await createLateTransfer(stack), 29),
      'invalid_request',
    );
  });
});

describe('concurrent requests', () => {
  test('put only one of two dedicated loads on a spare', async ({ stack }) => {
    const first = await createShipmentInTransit(stack);
    const shipments = [first, await addLoadedShipment(stack, first)];
    const spare = await registerSpareVehicle(first);

    const outcomes = await countOutcomes(
      shipments.map((shipment) => transferShipment(shipment, spare.id)),
    );

    expect(outcomes).toEqual({ ok: 1, conflict: 1 });
  });

  test('leave no assignment open when a transfer races the last unloading', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    const spare = await registerSpareVehicle(shipment);

    await countOutcomes([transferShipment(shipment, spare.id), unloadShipment(shipment)]);

    const { plate } = await getOrder(shipment);
    expect((await listAssignments(shipment)).at(-1)).toMatchObject({
      plate,
      endReason: 'unloaded',
    });
  });
});
