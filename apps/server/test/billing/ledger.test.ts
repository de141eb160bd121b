import { randomUUID } from 'node:crypto';

import { MAX_AMOUNT_FEN } from '@coldchain/contract';
import {
  ADJUSTMENT_REASON,
  adjustOrder,
  createMatchedShipment,
  issueInvoice,
  payShipment,
  refundOrder,
  requestInvoice,
} from '@coldchain/dev-server';
import times from 'lodash/times';
import { describe, expect } from 'vitest';

import { expectErrorCode } from '../support/fixtures';
import { listMessagesOfType } from '../support/messages';
import { confirmPayment, paymentTest } from '../support/payments';
import { getReleasedShipment, upgradeTest } from '../support/released-database';

const test = paymentTest.extend({
  api: ({ shipment }, use) => use(shipment.shipper.api),
  params: ({ shipment }, use) => use(shipment.params),
  finalFen: ({ shipment }, use) => use(shipment.order.finalFen),
});

describe('an adjustment of an unpaid order', () => {
  test('changes the amount due in the ledger, the order and the list', async ({
    operations,
    api,
    params,
    finalFen,
  }) => {
    const ledger = await adjustOrder(operations, { ...params, amountFen: -501 });

    const chargedFen = finalFen - 501;
    expect(ledger).toMatchObject({ finalFen, chargedFen, dueFen: chargedFen });
    expect(await api.getOrder({ params })).toMatchObject({ finalFen, chargedFen });
    expect((await api.listOrders({ query: {} })).items).toMatchObject([{ chargedFen }]);
  });

  test('sends one message with its reason, also if repeated', async ({
    operations,
    shipment,
    params,
    finalFen,
  }) => {
    const change = { ...params, amountFen: 500, requestId: randomUUID() };

    await Promise.all(times(3, () => adjustOrder(operations, change)));

    const adjustment = { amountFen: 500, reason: ADJUSTMENT_REASON, chargedFen: finalFen + 500 };
    expect(await listMessagesOfType(shipment, 'price_adjusted')).toMatchObject([
      { details: { adjustment } },
    ]);
  });

  test('cannot reuse a requestId with another amount', async ({ operations, params }) => {
    const requestId = randomUUID();
    await adjustOrder(operations, { ...params, requestId, amountFen: -1 });

    await expectErrorCode(
      adjustOrder(operations, { ...params, requestId, amountFen: -2 }),
      'conflict',
    );
  });

  test.for([0, -MAX_AMOUNT_FEN, MAX_AMOUNT_FEN])(
    'cannot be %i fen',
    async (amountFen, { operations, params }) => {
      await expectErrorCode(adjustOrder(operations, { ...params, amountFen }), 'conflict');
    },
  );

  test('is refused before unloading', async ({ stack, operations }) => {
    const { params } = await createMatchedShipment(stack);

    await expectErrorCode(adjustOrder(operations, { ...params, amountFen: -1 }), 'conflict');
  });

  test.for([false, true])(
    'refuses a checkout for the earlier amount (another device has started one: %s)',
    async (hasPendingPayment, { operations, api, params, finalFen }) => {
      await adjustOrder(operations, { ...params, amountFen: 500 });
      if (hasPendingPayment) await api.startPayment({ params });

      await expect(
        api.startPayment({ params, body: { expectedAmountFen: finalFen } }),
      ).rejects.toMatchObject({ code: 'price_changed', details: { totalFen: finalFen + 500 } });
    },
  );

  test('that races with a payment leaves no money beyond the new price', async ({
    stack,
    gateway,
    operations,
    shipment,
    payment,
    params,
    finalFen,
  }) => {
    await gateway.approvePayment(payment.providerRef);

    await Promise.all([
      confirmPayment(shipment, payment),
      adjustOrder(operations, { ...params, amountFen: -500 }),
    ]);
    await stack.server.worker.drain();

    const { dueFen } = await operations.getLedgerForOperations({ params });
    const [{ refundedFen }] = gateway.listEntries();
    expect(finalFen - refundedFen + dueFen).toBe(finalFen - 500);
  });
});

test('an unpaid order cannot be refunded', async ({ operations, params }) => {
  await expectErrorCode(refundOrder(operations, { ...params, amountFen: 1 }), 'conflict');
});

test('a failed refund of a wrong amount can be retried', async ({
  stack,
  gateway,
  operations,
  payment,
  params,
}) => {
  stack.server.http.log.level = 'silent';
  await gateway.setRefusingRefunds(true);
  await gateway.approvePayment(payment.providerRef, 123);
  await stack.server.worker.drain();
  await gateway.setRefusingRefunds(false);

  await operations.retryRefunds({ params, body: { reason: 'Balance restored' } });
  await stack.server.worker.drain();

  expect(gateway.listEntries()).toMatchObject([{ refundedFen: 123 }]);
});

describe('a paid order', () => {
  test.beforeEach(async ({ stack, shipment }) => void (await payShipment(stack, shipment)));

  test('has the same balance everywhere after two partial refunds', async ({
    stack,
    gateway,
    operations,
    api,
    params,
    finalFen,
  }) => {
    await refundOrder(operations, { ...params, amountFen: 501 });
    await refundOrder(operations, { ...params, amountFen: 501 });
    await stack.server.worker.drain();

    const netFen = finalFen - 1002;
    const refunds = times(2, () => ({ amountFen: 501, state: 'succeeded' }));
    expect(gateway.listEntries()).toMatchObject([{ refundedFen: 1002 }]);
    expect(await api.getLedger({ params })).toMatchObject({
      chargedFen: netFen,
      paidFen: finalFen,
      refundedFen: 1002,
      dueFen: 0,
      refundDueFen: 0,
    });
    expect((await api.listPayments({ query: {} })).items).toMatchObject([{ refunds }]);
    expect(await api.getStatementTotals({ params: { month: '2027-01' } })).toMatchObject({
      adjustmentFen: -1002,
      netFen,
      uninvoicedFen: netFen,
    });
    expect(await api.listInvoiceableMonths()).toMatchObject([{ amountFen: netFen }]);
  });

  test('is refunded in full once for a repeated request', async ({
    stack,
    gateway,
    operations,
    params,
    finalFen,
  }) => {
    const change = { ...params, amountFen: finalFen, requestId: randomUUID() };
    await refundOrder(operations, change);
    await stack.server.worker.drain();

    await refundOrder(operations, change);
    await stack.server.worker.drain();

    expect(gateway.listEntries()).toMatchObject([{ refundedFen: finalFen }]);
  });

  test('cannot be refunded more than was paid', async ({ operations, params, finalFen }) => {
    await expect(
      refundOrder(operations, { ...params, amountFen: finalFen + 1 }),
    ).rejects.toMatchObject({
      code: 'conflict',
      message: expect.stringContaining(`chargedFen (${finalFen})`),
    });
  });

  test('is released from a submitted invoice by a refund', async ({
    stack,
    operations,
    shipment,
    api,
    params,
    finalFen,
  }) => {
    await requestInvoice(shipment.shipper, [params.orderId]);

    await refundOrder(operations, { ...params, amountFen: 500 });
    await stack.server.worker.drain();

    expect(await api.listInvoiceableMonths()).toMatchObject([{ amountFen: finalFen - 500 }]);
  });

  test('keeps the amount of an issued invoice in its ledger', async ({
    stack,
    operations,
    shipment,
    api,
    params,
    finalFen,
  }) => {
    await issueInvoice(operations, await requestInvoice(shipment.shipper, [params.orderId]));

    await refundOrder(operations, { ...params, amountFen: 500 });
    await stack.server.worker.drain();

    expect(await api.getLedger({ params })).toMatchObject({
      invoicedFen: finalFen,
      chargedFen: finalFen - 500,
    });
  });

  describe('whose refund the gateway refused', () => {
    test.beforeEach(async ({ stack, gateway, operations, params }) => {
      stack.server.http.log.level = 'silent';
      await gateway.setRefusingRefunds(true);
      await refundOrder(operations, { ...params, amountFen: 500 });
      await stack.server.worker.drain();
      await gateway.setRefusingRefunds(false);
    });

    test('is still owed that refund', async ({ api, params }) => {
      expect(await api.getLedger({ params })).toMatchObject({
        refundedFen: 0,
        refundDueFen: 500,
        payments: [{ failedRefundFen: 500, refunds: [{ state: 'failed' }] }],
      });
    });

    test('is refunded once by repeated retries', async ({ stack, operations, api, params }) => {
      const body = { reason: 'Balance restored' };

      await Promise.all(times(3, () => operations.retryRefunds({ params, body })));
      await stack.server.worker.drain();

      expect(await api.getLedger({ params })).toMatchObject({
        refundedFen: 500,
        refundDueFen: 0,
        payments: [{ failedRefundFen: 0, refunds: [{ state: 'failed' }, { state: 'succeeded' }] }],
      });
    });

    test('is in the failedRefund queue until a retry', async ({ operations, params }) => {
      const listQueuedOrders = async () =>
        (await operations.listOrdersForOperations({ query: { queue: 'failedRefund' } })).items;
      expect(await listQueuedOrders()).toMatchObject([{ id: params.orderId }]);

      await operations.retryRefunds({ params, body: { reason: 'Balance restored' } });

      expect(await listQueuedOrders()).toEqual([]);
    });

    test('leaves the abandoned jobs on a retry', async ({ operations, params }) => {
      await operations.retryRefunds({ params, body: { reason: 'Balance restored' } });

      expect((await operations.listAbandonedJobs({ query: {} })).items).toEqual([]);
    });
  });
});

upgradeTest('an order that the release refunded has a balanced ledger', async ({ stack }) => {
  const { shipper, params } = await getReleasedShipment(stack, 'refunded');

  expect(await shipper.api.getLedger({ params })).toMatchObject({
    chargedFen: 126_477,
    paidFen: 126_577,
    refundedFen: 100,
    dueFen: 0,
    refundDueFen: 0,
  });
});
