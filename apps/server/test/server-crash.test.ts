import { randomUUID } from 'node:crypto';

import { NetworkError } from '@coldchain/contract';
import {
  bookOrder,
  buildOrderRequest,
  buildReadings,
  createShipmentInTransit,
  createUnloadedShipment,
} from '@coldchain/dev-server';
import { addMs, HOUR, MINUTE } from '@coldchain/domain';
import difference from 'lodash/difference';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { expect, onTestFinished, vi } from 'vitest';

import { test } from './support/cluster';
import { holdLocks, queryRows, waitForBlockedQueries } from './support/database';
import { waitUntil } from './support/fixtures';
import { listPaymentStates } from './support/payments';

const PAYMENT_COUNT = 12;
const CLIENTS_PER_LOAD = 4;

/** Repeats `sendRequest` from several clients until the server is gone, and collects its results. */
function startLoad(sendRequest) {
  const acknowledged = [];
  let requestCount = 0;

  async function runClient() {
    try {
      for (;;) acknowledged.push(await sendRequest(requestCount++));
    } catch (error) {
      if (!(error instanceof NetworkError)) throw error;
    }
  }
  return { acknowledged, completion: Promise.all(times(CLIENTS_PER_LOAD, runClient)) };
}

function startReadingLoad(server, { carrier, order }) {
  return startLoad(async (index) => {
    const at = addMs(order.pickedUpAt, index);
    const readings = [{ orderId: order.id, sensorId: 'front', at, celsius: -20 }];
    await server.createClient(carrier.key).ingestReadings({ body: { readings } });
    return at;
  });
}

function startOrderLoad(server, shipper, request) {
  return startLoad(async () => {
    const body = { ...request, requestId: randomUUID() };
    return (await server.createClient(shipper.token).bookOrder({ body })).id;
  });
}

async function createApprovedPayments(stack, shipper) {
  const payments = [];
  while (payments.length < PAYMENT_COUNT) {
    const { params } = await createUnloadedShipment(stack, { shipper });
    const payment = await shipper.api.startPayment({ params });
    await stack.paymentGateway.approvePayment(payment.providerRef);
    payments.push(payment);
  }
  return payments;
}

/** Kills a server that is storing readings and orders, as soon as it confirms one of `payments`. */
async function killUnderLoad(cluster) {
  const { stack } = cluster;
  const shipment = await createShipmentInTransit(stack);
  const { shipper } = shipment;
  const payments = await createApprovedPayments(stack, shipper);
  const orderRequest = await buildOrderRequest(stack, shipper);
  const server = await cluster.startServer();

  const readings = startReadingLoad(server, shipment);
  const orders = startOrderLoad(server, shipper, orderRequest);
  await waitUntil(() => {
    expect(Math.min(readings.acknowledged.length, orders.acknowledged.length)).toBeGreaterThan(30);
  });
  const confirmations = payments.map(({ id }) =>
    server.createClient(shipper.token).confirmPayment({ params: { paymentId: id } }),
  );
  await Promise.any(confirmations);
  const [results] = await Promise.all([
    Promise.allSettled(confirmations),
    server.kill(),
    readings.completion,
    orders.completion,
  ]);

  return {
    accountId: shipper.user.id,
    readingTimes: readings.acknowledged,
    orderIds: orders.acknowledged,
    paymentIds: results.flatMap(({ value }) => value?.id ?? []),
  };
}

const loadTest = test.extend({
  crash: [async ({ cluster }, use) => use(await killUnderLoad(cluster)), { scope: 'file' }],
});

loadTest('SIGKILL under load loses no acknowledged reading', async ({ stack, crash }) => {
  const readings = await queryRows(stack, 'select at from readings');

  expect(difference(crash.readingTimes, map(readings, 'at'))).toEqual([]);
});

loadTest(
  'SIGKILL under load loses no acknowledged order or its matching job',
  async ({ stack, crash }) => {
    const orders = await queryRows(
      stack,
      'select orders.id from orders join jobs on subject_id = orders.id::text',
    );

    expect(difference(crash.orderIds, map(orders, 'id'))).toEqual([]);
  },
);

loadTest('SIGKILL under load loses no acknowledged payment', async ({ stack, crash }) => {
  const payments = await queryRows(stack, `select id from payments where state = 'paid'`);

  expect(difference(crash.paymentIds, map(payments, 'id'))).toEqual([]);
});

loadTest('payments that SIGKILL interrupted settle without the app', async ({ stack, crash }) => {
  await stack.advanceTime(MINUTE);

  const orders = await queryRows(
    stack,
    `select id from orders where account_id = $1 and status = 'settled'`,
    [crash.accountId],
  );
  expect(orders).toHaveLength(PAYMENT_COUNT);
});

test('alerts and deadlines that SIGKILL interrupted fire once', async ({ cluster, stack }) => {
  const silentShipment = await createShipmentInTransit(stack);
  const { shipper } = silentShipment;
  const warmShipment = await createShipmentInTransit(stack, { shipper });
  const unmatchedOrder = await bookOrder(stack, shipper);
  await stack.clock.setTime(addMs(stack.clock.now(), 2 * HOUR));
  const readings = buildReadings(
    warmShipment,
    [109, 120].map((minute) => [minute, -12]),
  );
  await warmShipment.carrier.api.ingestReadings({ body: { readings } });
  const [killedServer, survivor] = await Promise.all(times(2, () => cluster.startServer()));
  const listMessages = () => shipper.api.listMessagesAfter({ query: { afterSeq: 2 } });

  // The detector, the sensor check and the matching job each block before they store a message.
  const releaseLocks = await holdLocks(stack, 'lock table messages');
  await killedServer.startWorker();
  await waitForBlockedQueries(stack, 3);
  await killedServer.kill();
  await releaseLocks();
  await waitUntil(async () => {
    await Promise.all([survivor.drainWorker(), stack.server.worker.drain()]);
    expect((await listMessages()).length).toBeGreaterThanOrEqual(3);
  });
  await stack.advanceTime(MINUTE);

  expect(sortBy(await listMessages(), 'orderNumber')).toMatchObject([
    { ...silentShipment.params, details: { alert: { kind: 'silence' } } },
    { ...warmShipment.params, details: { alert: { kind: 'excursion' } } },
    { orderId: unmatchedOrder.id, type: 'unmatched' },
  ]);
});

test('a refund that SIGKILL interrupted is repeated with the same arguments', async ({
  cluster,
  stack,
}) => {
  const shipment = await createUnloadedShipment(stack);
  const { providerRef } = await shipment.shipper.api.startPayment({ params: shipment.params });
  await stack.paymentGateway.approvePayment(providerRef, 1);
  const server = await cluster.startServer();
  const refund = vi.spyOn(stack.paymentGateway, 'refund').mockImplementationOnce(server.kill);
  onTestFinished(() => refund.mockRestore());

  await server.startWorker();
  await waitUntil(() => expect(refund).toHaveResolved());
  await waitUntil(async () => {
    await stack.server.worker.drain();
    expect(await listPaymentStates(shipment)).toEqual(['refunded']);
  });

  const [{ gatewayKey }] = await queryRows(stack, 'select gateway_key from refunds');
  expect(refund.mock.calls).toEqual(times(2, () => [providerRef, 1, gatewayKey]));
});
