import {
  createMatchedShipment,
  createNoShowShipment,
  createUnloadedShipment,
  DEV_SETTINGS,
  reportPosition,
} from '@coldchain/dev-server';
import { suggestEarliestWindow } from '@coldchain/domain';
import zipObject from 'lodash/zipObject';
import { expect } from 'vitest';

import { test as clusterTest } from '../support/cluster';
import { queryRows } from '../support/database';
import { getOutcome } from '../support/fixtures';
import { getOrder } from '../support/orders';
import { countSettlements, listPaymentStates, startPayment } from '../support/payments';
import { REASON } from '../support/pickups';

function defineRequests(stack, server, { shipper, carrier, params, payment }) {
  const shipperApi = server.createClient(shipper.token);
  const carrierApi = server.createClient(carrier.key);
  const operationsApi = server.createClient(DEV_SETTINGS.operationsKey);
  const body = { reason: REASON };

  return {
    pickup: () => carrierApi.recordPickup({ params }),
    release: () => carrierApi.releaseOrder({ params, body }),
    cancel: () => shipperApi.cancelOrder({ params }),
    replace: () =>
      shipperApi.replaceVehicle({ params, body: suggestEarliestWindow(stack.clock.now()) }),
    checkout: () => shipperApi.startPayment({ params }),
    pay: () => shipperApi.confirmPayment({ params: { paymentId: payment.id } }),
    rematch: () => operationsApi.rematchOrder({ params, body }),
    operationsCancel: () => operationsApi.cancelOrderForOperations({ params, body }),
  };
}

const test = clusterTest.extend({
  /** Sends the named requests at once to two servers. Returns their outcomes and the final state. */
  raceRequests: ({ stack, servers }, use) =>
    use(async (shipment, names) => {
      const outcomes = await Promise.all(
        names.map((name, index) =>
          getOutcome(defineRequests(stack, servers[index % 2], shipment)[name]()),
        ),
      );
      await stack.server.worker.drain();

      const { id, status } = await getOrder(shipment);
      const [{ endReason }] = await queryRows(
        stack,
        'select end_reason from assignments where order_id = $1',
        [id],
      );
      return { ...zipObject(names, outcomes), status, endReason };
    }),
});

/** Each of `names` is first in one rotation. */
const listRotations = (...names) =>
  names.map((_, index) => [...names.slice(index), ...names.slice(0, index)]);

test.for(listRotations('release', 'pickup', 'cancel', 'checkout'))(
  '%s, %s, %s and %s have the result of one serial order',
  async (names, { stack, raceRequests }) => {
    const { checkout, ...result } = await raceRequests(await createMatchedShipment(stack), names);

    expect(checkout).toBe('conflict');
    expect(result).toBeOneOf([
      {
        pickup: 'ok',
        release: 'conflict',
        cancel: 'conflict',
        status: 'picked_up',
        endReason: null,
      },
      {
        cancel: 'ok',
        release: 'conflict',
        pickup: 'conflict',
        status: 'cancelled',
        endReason: 'cancelled',
      },
      {
        release: 'ok',
        cancel: 'ok',
        pickup: 'not_found',
        status: 'cancelled',
        endReason: 'released',
      },
    ]);
  },
);

test.for(listRotations('replace', 'pickup', 'release'))(
  'after a no-show, only one of %s, %s and %s succeeds',
  async (names, { stack, raceRequests }) => {
    expect(await raceRequests(await createNoShowShipment(stack), names)).toBeOneOf([
      {
        pickup: 'ok',
        replace: 'conflict',
        release: 'conflict',
        status: 'picked_up',
        endReason: null,
      },
      {
        replace: 'ok',
        pickup: 'not_found',
        release: 'not_found',
        status: 'pending_match',
        endReason: 'no_show',
      },
      {
        release: 'ok',
        pickup: 'not_found',
        replace: 'conflict',
        status: 'pending_match',
        endReason: 'released',
      },
    ]);
  },
);

test.for(listRotations('pay', 'release', 'cancel', 'rematch', 'operationsCancel'))(
  'of %s, %s, %s, %s and %s, only the payment changes an unloaded order',
  async (names, { stack, raceRequests }) => {
    const shipment = await createUnloadedShipment(stack);
    const payment = await startPayment(shipment);
    await stack.paymentGateway.approvePayment(payment.providerRef);

    expect(await raceRequests({ ...shipment, payment }, names)).toEqual({
      pay: 'ok',
      release: 'conflict',
      cancel: 'conflict',
      rematch: 'conflict',
      operationsCancel: 'conflict',
      status: 'settled',
      endReason: 'unloaded',
    });
    expect(await countSettlements(shipment)).toBe(1);
    expect(await listPaymentStates(shipment)).toEqual(['paid']);
  },
);

test('a release on one server ends ingest on the other at once', async ({
  stack,
  servers: [first, second],
}) => {
  const shipment = await createMatchedShipment(stack);
  const remoteShipment = {
    ...shipment,
    carrier: { api: second.createClient(shipment.carrier.key) },
  };
  await reportPosition(stack, remoteShipment, shipment.order.pickup);

  await defineRequests(stack, first, shipment).release();

  const { rejected } = await reportPosition(stack, remoteShipment, shipment.order.pickup);
  expect(rejected).toEqual([{ index: 0, code: 'unknown_order' }]);
});
