import { adjustOrder, DEV_SETTINGS } from '@coldchain/dev-server';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { expect } from 'vitest';

import { approveAtGateway, createBatch, getRefundedFen, startBatch } from '../support/batches';
import { test as clusterTest } from '../support/cluster';
import { countSettlements } from '../support/payments';

const test = clusterTest.extend({ batch: async ({ stack }, use) => use(await createBatch(stack)) });

test('fifty equal requests in opposite sequences open one checkout', async ({
  batch,
  sendAtOnce,
}) => {
  const requests = sendAtOnce((server, index) => {
    const orderIds = index % 2 === 0 ? batch.orderIds : batch.orderIds.toReversed();
    return server.createClient(batch.shipper.token).startBatchPayment({ body: { orderIds } });
  });

  expect(uniqBy(await Promise.all(requests), 'payUrl')).toHaveLength(1);
});

test('fifty payments of single orders supersede their batch without a deadlock', async ({
  batch,
  sendAtOnce,
}) => {
  await startBatch(batch);

  const requests = sendAtOnce((server, index) =>
    server.createClient(batch.shipper.token).startPayment(batch.shipments[index % 3]),
  );

  expect(uniqBy(await Promise.all(requests), 'payUrl')).toHaveLength(3);
});

test('overlapping batches and a reduction settle each order once and refund the rest', async ({
  stack,
  servers,
  batch,
  sendAtOnce,
}) => {
  const { shipper, orderIds } = batch;
  const payments = [
    await startBatch(batch, { orderIds: orderIds.slice(0, 2) }),
    await startBatch(batch, { orderIds: orderIds.slice(1), provider: 'wechat_pay' }),
  ];
  for (const payment of payments) await approveAtGateway(stack, payment);

  await Promise.all([
    ...sendAtOnce((server, index) =>
      server
        .createClient(shipper.token)
        .confirmPayment({ params: { paymentId: payments[index % 2].id } }),
    ),
    adjustOrder(servers[0].createClient(DEV_SETTINGS.operationsKey), {
      orderId: orderIds[1],
      amountFen: -501,
    }),
    ...servers.map((server) => server.drainWorker()),
  ]);
  await stack.server.worker.drain();

  expect(await Promise.all(batch.shipments.map(countSettlements))).toEqual([1, 1, 1]);
  expect(sumBy(payments, (payment) => payment.amountFen - getRefundedFen(stack, payment))).toBe(
    batch.totalFen - 501,
  );
});
