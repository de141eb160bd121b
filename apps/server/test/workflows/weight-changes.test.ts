import { randomUUID } from 'node:crypto';

import {
  bookOrder,
  createShipmentInTransit,
  proposeWeight,
  registerVehicle,
  unloadShipment,
} from '@coldchain/dev-server';
import { expect } from 'vitest';

import { expectErrorCode, test } from '../support/fixtures';
import { getLatestMessage } from '../support/messages';
import { listCarrierEvents, listOffers, toOfferParams } from '../support/offers';
import {
  changeWeight,
  createChangeableShipment,
  getLatestChange,
  SHARED_LOAD,
} from '../support/order-changes';
import { getOrder } from '../support/orders';

const LARGE_VEHICLE = { lengthM: 9.6, payloadKg: 20_000 };

test('a proposed weight notifies the shipper and leaves the order as it is', async ({ stack }) => {
  const shipment = await createChangeableShipment(stack, SHARED_LOAD);

  await proposeWeight(shipment, 1200);

  expect((await getLatestMessage(shipment)).type).toBe('weight_proposed');
  expect(await getOrder(shipment)).toMatchObject({ weightKg: 1000, quoteFen: 23_000 });
});

test('a proposed weight leads the overview', async ({ stack }) => {
  const shipment = await createChangeableShipment(stack, SHARED_LOAD);
  await bookOrder(stack, shipment.shipper);

  await proposeWeight(shipment, 1200);

  expect(await shipment.shipper.api.getOrderOverview()).toMatchObject({
    counts: { weightChanges: 1 },
    activeOrders: [{ pendingChangeKind: 'weight' }, { pendingChangeKind: null }],
  });
});

test.for([
  ['accept', 'change_accepted', { weightKg: 1200, offeredFen: 27_600 }],
  ['decline', 'change_declined', { weightKg: 1000, offeredFen: 23_000 }],
])('the answer %s reaches the carrier as %s', async ([answer, eventType, trip], { stack }) => {
  const shipment = await createChangeableShipment(stack, SHARED_LOAD);

  await shipment.shipper.api[`${answer}WeightChange`](await proposeWeight(shipment, 1200));

  expect(await listCarrierEvents(shipment.carrier, eventType)).toHaveLength(1);
  expect(await shipment.carrier.api.getTrip(shipment)).toMatchObject({
    ...trip,
    pendingChangeKind: null,
  });
});

test('a repeated request does not propose a declined weight again', async ({ stack }) => {
  const { shipper, carrier, params } = await createChangeableShipment(stack, SHARED_LOAD);
  const body = { requestId: randomUUID(), weightKg: 1200 };
  const { id } = await carrier.api.proposeWeightChange({ params, body });
  await shipper.api.declineWeightChange({ params: { ...params, changeId: id } });

  expect(await carrier.api.proposeWeightChange({ params, body })).toMatchObject({
    id,
    state: 'declined',
  });
});

test('accepting a withdrawn weight does not accept its replacement', async ({ stack }) => {
  const shipment = await createChangeableShipment(stack, SHARED_LOAD);
  const change = await proposeWeight(shipment, 1200);
  await shipment.carrier.api.withdrawWeightChange(change);
  await proposeWeight(shipment, 5000);

  await expectErrorCode(shipment.shipper.api.acceptWeightChange(change), 'conflict');
});

test('a carrier cannot accept its own weight', async ({ stack }) => {
  const shipment = await createChangeableShipment(stack, SHARED_LOAD);

  await expectErrorCode(
    shipment.carrier.api.acceptAddressChange(await proposeWeight(shipment, 1200)),
    'conflict',
  );
});

test.for([
  ['stays at its booked length', [1000], 6.8, 119_600],
  ['moves to the length that its weight needs', [8500], 7.6, 133_400],
  ["stops at its vehicle's length", [18_000], 9.6, 161_000],
  ['returns to its booked length', [8500, 4500], 6.8, 119_600],
])('a dedicated order %s', async ([, weightsKg, vehicleLengthM, quoteFen], { stack }) => {
  const shipment = await createChangeableShipment(stack, {}, LARGE_VEHICLE);

  for (const weightKg of weightsKg) await changeWeight(shipment, weightKg);

  expect(await getOrder(shipment)).toMatchObject({ vehicleLengthM, quoteFen });
});

test('a weight must fit beside the loads that share the vehicle', async ({ stack }) => {
  const shipment = await createChangeableShipment(stack, SHARED_LOAD);
  await bookOrder(stack, shipment.shipper, SHARED_LOAD);
  await shipment.carrier.api.acceptOffer(toOfferParams((await listOffers(shipment.carrier))[0]));

  await expectErrorCode(proposeWeight(shipment, 7001), 'vehicle_too_small');
  expect((await changeWeight(shipment, 7000)).weightKg).toBe(7000);
});

test('the vehicle keeps room for a weight until it is declined', async ({ stack }) => {
  const shipment = await createChangeableShipment(stack, SHARED_LOAD);
  const change = await proposeWeight(shipment, 7500);
  await bookOrder(stack, shipment.shipper, SHARED_LOAD);
  expect(await listOffers(shipment.carrier)).toEqual([]);

  await shipment.shipper.api.declineWeightChange(change);
  await stack.server.worker.drain();

  expect(await listOffers(shipment.carrier)).toHaveLength(1);
});

test('a weight cannot change the final price', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack, SHARED_LOAD);
  const change = await proposeWeight(shipment, 800);

  await unloadShipment(shipment);

  await expectErrorCode(shipment.shipper.api.acceptWeightChange(change), 'conflict');
});

test.for([
  [
    'release',
    ({ carrier, params }) => carrier.api.releaseOrder({ params, body: { reason: '车辆故障' } }),
  ],
  ['cancellation', ({ shipper, params }) => shipper.api.cancelOrder({ params })],
  [
    'transfer',
    async ({ carrier, params }) => {
      const vehicle = await registerVehicle(carrier, { payloadKg: 1000 });
      await carrier.api.transferOrder({
        params,
        body: { vehicleId: vehicle.id, reason: '车辆故障' },
      });
    },
  ],
])('a proposed weight lapses on a %s', async ([, endAssignment], { stack }) => {
  const shipment = await createChangeableShipment(stack, SHARED_LOAD);
  await proposeWeight(shipment, 1200);

  await endAssignment(shipment);
  await stack.server.worker.drain();

  expect((await getLatestChange(shipment)).state).toBe('lapsed');
  expect(await getOrder(shipment)).toMatchObject({ weightKg: 1000, pendingChangeKind: null });
});
