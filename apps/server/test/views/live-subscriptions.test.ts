import {
  createMatchedShipment,
  createShipmentInTransit,
  unloadShipment,
} from '@coldchain/dev-server';
import { describe, expect } from 'vitest';

import { sharedStackTest as test } from '../support/fixtures';
import { connectLiveClient } from '../support/live-client';

function reportPosition(stack, { carrier, params }) {
  const position = { ...params, at: stack.clock.now(), lat: 31.2, lng: 121.4, datum: 'bd09' };
  return carrier.api.ingestPositions({ body: { positions: [position] } });
}

/** Events arrive in commit order, so a later position of another order marks the end of the wait. */
async function isPositionDelivered(stack, client, shipment) {
  const laterShipment = await createShipmentInTransit(stack, { shipper: shipment.shipper });
  await client.subscribeToOrder(laterShipment.order.id);

  await reportPosition(stack, shipment);
  await reportPosition(stack, laterShipment);

  await client.waitForEvent({ type: 'position', ...laterShipment.params });
  return client.events.some(
    ({ type, orderId }) => type === 'position' && orderId === shipment.order.id,
  );
}

async function subscribeToShipment(stack, { shipper, order }) {
  const client = await connectLiveClient(stack, shipper.token);
  await client.subscribeToOrder(order.id);
  return client;
}

test('a subscriber receives positions during the trip', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const client = await subscribeToShipment(stack, shipment);

  expect(await isPositionDelivered(stack, client, shipment)).toBe(true);
});

test('unsubscribing stops the positions', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const client = await subscribeToShipment(stack, shipment);

  client.sendCommand({ type: 'unsubscribe', ...shipment.params });

  expect(await isPositionDelivered(stack, client, shipment)).toBe(false);
});

describe.for([
  ['unloading', createShipmentInTransit, unloadShipment],
  [
    'cancellation',
    createMatchedShipment,
    ({ shipper, params }) => shipper.api.cancelOrder({ params }),
  ],
])('after %s', ([, createShipment, endTrip]) => {
  test('an earlier subscriber receives no positions', async ({ stack }) => {
    const shipment = await createShipment(stack);
    const client = await subscribeToShipment(stack, shipment);

    await endTrip(shipment);

    expect(await isPositionDelivered(stack, client, shipment)).toBe(false);
  });

  test('a new subscriber receives no positions', async ({ stack }) => {
    const shipment = await createShipment(stack);
    await endTrip(shipment);

    const client = await subscribeToShipment(stack, shipment);

    expect(await isPositionDelivered(stack, client, shipment)).toBe(false);
  });
});
