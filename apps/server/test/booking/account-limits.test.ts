/** The limits on open orders, vehicles and offers, with two server processes. */
import { randomUUID } from 'node:crypto';

import {
  bookOrder,
  buildOrderRequest,
  copyRows,
  createCarrier,
  createUnloadedShipment,
  payShipment,
  registerVehicle,
  signInShipper,
} from '@coldchain/dev-server';
import { MAX_OPEN_ORDERS, MAX_VEHICLES_PER_CARRIER } from '@coldchain/domain';
import times from 'lodash/times';
import { describe, expect } from 'vitest';

import { test } from '../support/cluster';
import { holdLocks, waitForBlockedQueries } from '../support/database';
import { countOutcomes, expectErrorCode, getOutcome } from '../support/fixtures';
import { bookOrders, listOffers } from '../support/offers';

test('two concurrent searches do not both take the last offer slot', async ({ stack, servers }) => {
  const carrier = await createCarrier(stack);
  const { id: vehicleId } = await registerVehicle(carrier);
  const shipper = await signInShipper(stack);
  await bookOrders(stack, shipper, 9);
  await stack.server.worker.drain();
  await bookOrders(stack, shipper, 2);

  const releaseLocks = await holdLocks(stack, 'select from vehicles where id = $1 for update', [
    vehicleId,
  ]);
  const drains = servers.map((server) => server.drainWorker());
  await waitForBlockedQueries(stack, 2);
  await releaseLocks();
  await Promise.all(drains);

  expect(await listOffers(carrier)).toHaveLength(10);
});

describe('open orders', () => {
  /** Returns one of the `orderCount` unpaid shipments of a new shipper. */
  async function createOpenOrders(stack, orderCount) {
    const shipment = await createUnloadedShipment(stack);
    await copyRows(
      stack,
      { table: 'orders', predicate: `id = '${shipment.order.id}'`, copyCount: orderCount - 1 },
      { id: 'gen_random_uuid()', request_id: 'gen_random_uuid()' },
    );
    return shipment;
  }

  test('of fifty bookings, those that reach the limit succeed', async ({ stack, sendAtOnce }) => {
    const { shipper } = await createOpenOrders(stack, MAX_OPEN_ORDERS - 3);
    const request = await buildOrderRequest(stack, shipper);

    const requests = sendAtOnce(({ createClient }) =>
      createClient(shipper.token).bookOrder({ body: { ...request, requestId: randomUUID() } }),
    );

    expect(await countOutcomes(requests)).toEqual({ ok: 3, limit_reached: 47 });
  });

  test('the refusal states the limit', async ({ stack }) => {
    const { shipper } = await createOpenOrders(stack, MAX_OPEN_ORDERS);

    await expect(bookOrder(stack, shipper)).rejects.toMatchObject({
      details: { maxOpenOrders: 2000 },
    });
  });

  test('a repeated requestId returns its order at the limit', async ({ stack }) => {
    const { shipper } = await createOpenOrders(stack, MAX_OPEN_ORDERS - 1);
    const body = await buildOrderRequest(stack, shipper);
    const order = await shipper.api.bookOrder({ body });

    expect(await shipper.api.bookOrder({ body })).toEqual(order);
  });

  test('a settled order does not count', async ({ stack }) => {
    const { shipper } = await payShipment(stack, await createOpenOrders(stack, MAX_OPEN_ORDERS));

    expect(await getOutcome(bookOrder(stack, shipper))).toBe('ok');
  });

  test('a cancelled order does not count', async ({ stack }) => {
    const { shipper } = await createOpenOrders(stack, MAX_OPEN_ORDERS - 1);
    await shipper.api.cancelOrder({ params: { orderId: (await bookOrder(stack, shipper)).id } });

    expect(await getOutcome(bookOrder(stack, shipper))).toBe('ok');
  });
});

describe('vehicles', () => {
  async function createFleet(stack, vehicleCount) {
    const carrier = await createCarrier(stack);
    const vehicle = await registerVehicle(carrier, { available: false });
    await copyRows(
      stack,
      { table: 'vehicles', predicate: `id = '${vehicle.id}'`, copyCount: vehicleCount - 1 },
      { id: 'gen_random_uuid()', plate: `plate || 'N' || n` },
    );
    return { carrier, vehicle };
  }

  test('of fifty registrations, those that reach the limit succeed', async ({
    stack,
    sendAtOnce,
  }) => {
    const { carrier } = await createFleet(stack, MAX_VEHICLES_PER_CARRIER - 3);

    const requests = sendAtOnce(({ createClient }) =>
      registerVehicle({ api: createClient(carrier.key) }, { available: false }),
    );

    expect(await countOutcomes(requests)).toEqual({ ok: 3, limit_reached: 47 });
  });

  test('a known plate is updated at the limit', async ({ stack }) => {
    const { carrier, vehicle } = await createFleet(stack, MAX_VEHICLES_PER_CARRIER);
    await expectErrorCode(registerVehicle(carrier), 'limit_reached');
    const fields = { plate: vehicle.plate.replace('D', 'D·'), payloadKg: 7000, available: false };

    expect(await registerVehicle(carrier, fields)).toEqual({ ...vehicle, ...fields });
  });

  test('of two carriers that register one plate at once, one gets it', async ({
    stack,
    sendAtOnce,
  }) => {
    const carriers = await Promise.all(times(2, () => createCarrier(stack)));

    const requests = sendAtOnce(({ createClient }, index) =>
      registerVehicle(
        { api: createClient(carriers[index % 2].key) },
        { plate: ['试C10001', '试C·10001'][index % 2], available: false },
      ),
    );

    expect(await countOutcomes(requests)).toEqual({ ok: 25, conflict: 25 });
  });
});
