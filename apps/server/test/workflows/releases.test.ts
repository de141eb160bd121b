import { MAX_SENSORS_PER_ORDER } from '@coldchain/contract';
import {
  acceptWithNewVehicle,
  bookOrder,
  buildAddress,
  buildReadings,
  CITY_CODES,
  createCarrier,
  createMatchedShipment,
  createNoShowShipment,
  registerVehicle,
  reportPosition,
} from '@coldchain/dev-server';
import { addMs, MINUTE } from '@coldchain/domain';
import pick from 'lodash/pick';
import times from 'lodash/times';
import { describe, expect } from 'vitest';

import { queryRows } from '../support/database';
import { expectErrorCode, START_TIME, test as serverTest } from '../support/fixtures';
import { connectLiveClient } from '../support/live-client';
import { listMessagesOfType } from '../support/messages';
import { listCarrierEvents, listOffers } from '../support/offers';
import { getOrder } from '../support/orders';
import { createImage } from '../support/paperwork';
import { putVehicleOnDuty, REASON, releaseShipment } from '../support/pickups';
import { getConditions, ingestReadings } from '../support/temperature';

const BEIJING = buildAddress(CITY_CODES.beijing);

const test = serverTest.extend({
  shipment: async ({ stack }, use) => use(await createMatchedShipment(stack)),
});

/** Returns the shipment of the carrier that accepts the order one minute after its release. */
async function passToNewCarrier(stack, shipment) {
  const carrier = await createCarrier(stack);
  await releaseShipment(shipment);
  await acceptWithNewVehicle(stack, carrier, shipment.params);
  return { ...shipment, carrier };
}

async function uploadReceipt({ carrier, params }) {
  return carrier.api.uploadReceipt({
    params: { ...params, seq: 1 },
    query: { signer: '仓库收货员' },
    body: await createImage().jpeg().toBuffer(),
    contentType: 'image/jpeg',
  });
}

describe('a release', () => {
  test('returns the order to matching, with the reason', async ({ shipment }) => {
    await releaseShipment(shipment);

    expect(await getOrder(shipment)).toMatchObject({
      status: 'pending_match',
      statusNote: { cause: 'released', reason: REASON },
      carrierId: null,
      plate: null,
      driverName: null,
      driverPhone: null,
    });
  });

  test('ends the assignment', async ({ stack, shipment }) => {
    await releaseShipment(shipment);

    expect(await queryRows(stack, 'select * from assignments')).toMatchObject([
      { endedAt: START_TIME, endReason: 'released', endNote: REASON },
    ]);
  });

  test('frees the vehicle for every order but this one', async ({ stack, shipment }) => {
    await putVehicleOnDuty(shipment);
    const waitingOrder = await bookOrder(stack, shipment.shipper);

    await releaseShipment(shipment);
    await stack.server.worker.drain();

    expect(await listOffers(shipment.carrier)).toMatchObject([{ orderId: waitingOrder.id }]);
  });

  test('after the window asks the shipper for a new one', async ({ stack }) => {
    const shipment = await createNoShowShipment(stack);

    await releaseShipment(shipment);
    await stack.server.worker.drain();

    expect((await getOrder(shipment)).matchNotice).toBe('window_passed');
  });

  test('leaves no status note after the next acceptance', async ({ stack, shipment }) => {
    expect((await getOrder(await passToNewCarrier(stack, shipment))).statusNote).toBeNull();
  });

  test('is a conflict after the pickup', async ({ shipment }) => {
    await shipment.carrier.api.recordPickup({ params: shipment.params });

    await expectErrorCode(releaseShipment(shipment), 'conflict');
  });

  test('is a conflict after a cancellation', async ({ shipment }) => {
    await shipment.shipper.api.cancelOrder({ params: shipment.params });

    await expectErrorCode(releaseShipment(shipment), 'conflict');
  });

  test('is a conflict with the id of another vehicle', async ({ shipment }) => {
    const { id: vehicleId } = await registerVehicle(shipment.carrier);

    await expectErrorCode(releaseShipment(shipment, { vehicleId }), 'conflict');
  });
});

describe('a repeated release', () => {
  test('sends the reason once', async ({ shipment }) => {
    await releaseShipment(shipment);
    await releaseShipment(shipment);

    expect(await listMessagesOfType(shipment, 'released')).toMatchObject([
      { details: { statusNote: { reason: REASON } } },
    ]);
  });

  test("keeps another carrier's assignment", async ({ stack, shipment }) => {
    const { carrier } = await passToNewCarrier(stack, shipment);

    await releaseShipment(shipment);

    expect((await getOrder(shipment)).carrierId).toBe(carrier.id);
  });
});

describe("after the carrier's second vehicle has accepted a released order", () => {
  const secondVehicleTest = test.extend({
    vehicleIds: [
      async ({ stack, shipment }, use) => {
        const { carrier, params } = shipment;
        const trip = await carrier.api.getTrip({ params });
        await releaseShipment(shipment);
        const offer = await acceptWithNewVehicle(stack, carrier, params);
        await use({ first: trip.vehicleId, second: offer.vehicleId });
      },
      { auto: true },
    ],
  });

  secondVehicleTest.for([
    ['first', 'matched'],
    ['second', 'pending_match'],
  ])('releasing the %s vehicle leaves it %s', async ([name, status], { shipment, vehicleIds }) => {
    await releaseShipment(shipment, { vehicleId: vehicleIds[name] });

    expect((await getOrder(shipment)).status).toBe(status);
  });

  secondVehicleTest('the same reason without vehicleId is a conflict', async ({ shipment }) => {
    await expectErrorCode(releaseShipment(shipment), 'conflict');
  });

  secondVehicleTest('a row of the first is rejected', async ({ shipment, vehicleIds }) => {
    const [reading] = buildReadings(shipment, [[1, -20]]);
    const readings = Object.values(vehicleIds).map((vehicleId) => ({ ...reading, vehicleId }));

    const { rejected } = await shipment.carrier.api.ingestReadings({ body: { readings } });

    expect(rejected).toEqual([{ index: 0, code: 'other_vehicle' }]);
  });

  secondVehicleTest(
    'the first can release it again after a transfer',
    async ({ shipment, vehicleIds }) => {
      const body = { vehicleId: vehicleIds.first, reason: REASON };
      await shipment.carrier.api.transferOrder({ params: shipment.params, body });

      await releaseShipment(shipment, body);

      expect((await getOrder(shipment)).status).toBe('pending_match');
    },
  );

  secondVehicleTest('another reason releases it', async ({ shipment }) => {
    await releaseShipment(shipment, { reason: '司机生病' });

    expect((await getOrder(shipment)).status).toBe('pending_match');
  });
});

describe('the former carrier', () => {
  test.for([
    ['reading the trip', ({ carrier, params }) => carrier.api.getTrip({ params })],
    ['a pickup', ({ carrier, params }) => carrier.api.recordPickup({ params })],
    ['a receipt', uploadReceipt],
  ])('gets not_found for %s', async ([, sendRequest], { stack, shipment }) => {
    await passToNewCarrier(stack, shipment);

    await expectErrorCode(sendRequest(shipment), 'not_found');
  });

  test.for(['active', 'finished'])('has no %s trip', async (state, { shipment }) => {
    await releaseShipment(shipment);
    await shipment.shipper.api.cancelOrder({ params: shipment.params });

    expect((await shipment.carrier.api.listTrips({ query: { state } })).items).toEqual([]);
  });

  test('cannot repeat its acceptance', async ({ shipment }) => {
    const [{ details }] = await listCarrierEvents(shipment.carrier, 'offer_created');
    await releaseShipment(shipment);

    await expectErrorCode(
      shipment.carrier.api.acceptOffer({ params: pick(details, 'offerId') }),
      'offer_closed',
    );
  });

  test('has its rows rejected by a process that has not heard of the release', async ({
    stack,
    shipment,
  }) => {
    await ingestReadings(shipment, [[0, -20]]);
    await queryRows(stack, `update orders set carrier_id = null, status = 'pending_match'`);

    const { rejected } = await ingestReadings(shipment, [[1, -20]]);

    expect(rejected).toEqual([{ index: 0, code: 'unknown_order' }]);
  });
});

describe("the former vehicle's", () => {
  test.for([-1, 0, 4])(
    'position, dated %i minutes after the release, is not shown',
    async (minutes, { stack, shipment }) => {
      await stack.advanceTime(MINUTE);
      const deviceClock = { now: () => addMs(stack.clock.now(), minutes * MINUTE) };
      await reportPosition({ clock: deviceClock }, shipment, BEIJING);

      await passToNewCarrier(stack, shipment);

      expect((await getConditions(shipment)).position).toBeNull();
    },
  );

  test("position does not make the next vehicle's a jump on an open socket", async ({
    stack,
    shipment,
  }) => {
    const { shipper, order } = shipment;
    await reportPosition(stack, shipment, BEIJING);
    const client = await connectLiveClient(stack, shipper.token);
    await client.subscribeToOrder(order.id);
    const newShipment = await passToNewCarrier(stack, shipment);
    await client.waitForEvent({ message: { type: 'released' } });

    await reportPosition(stack, newShipment, order.pickup);

    expect(await client.waitForEvent({ type: 'position' })).toMatchObject({
      lat: order.pickup.lat,
    });
  });

  test("readings neither conflict with the next vehicle's nor join its record", async ({
    stack,
    shipment,
  }) => {
    await ingestReadings(shipment, [
      [2, 15, 'front'],
      [4, 15, 'front'],
      [4, 15, 'rear'],
    ]);
    const newShipment = await passToNewCarrier(stack, shipment);
    await newShipment.carrier.api.recordPickup({ params: shipment.params });

    await ingestReadings(newShipment, [[2, -20, 'front']]);

    expect((await getConditions(shipment)).latestReadings).toMatchObject([
      { sensorId: 'front', celsius: -20 },
    ]);
  });

  test("sensors do not count toward the order's limit", async ({ stack, shipment }) => {
    await ingestReadings(
      shipment,
      times(MAX_SENSORS_PER_ORDER, (index) => [0, -20, `probe-${index}`]),
    );
    const newShipment = await passToNewCarrier(stack, shipment);

    expect((await ingestReadings(newShipment, [[1, -20]])).rejected).toEqual([]);
  });
});
