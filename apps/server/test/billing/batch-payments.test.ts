import {
  addColleague,
  cloneUnloadedOrder,
  createUnloadedShipment,
  fileClaim,
  payShipment,
  uploadReceipt,
} from '@coldchain/dev-server';
import { MAX_ORDERS_PER_PAYMENT, MINUTE } from '@coldchain/domain';
import map from 'lodash/map';
import { describe, expect } from 'vitest';

import { approveAtGateway, createBatch, getRefundedFen, startBatch } from '../support/batches';
import { queryRows } from '../support/database';
import { expectErrorCode, isolatedTest, test as baseTest } from '../support/fixtures';
import { listMessagesOfType } from '../support/messages';
import {
  adjustShipment,
  confirmPayment,
  listSettlementCounts,
  startPayment,
} from '../support/payments';
import { readStatementSheets } from '../support/statements';

const test = baseTest.extend({
  batch: async ({ stack }, use) => use(await createBatch(stack)),
  api: ({ batch }, use) => use(batch.shipper.api),
  /** The second of the three. */
  shipment: ({ batch }, use) => use(batch.shipments[1]),
  payment: async ({ batch }, use) => use(await startBatch(batch)),
  /** Pays at the gateway, runs the jobs, and resolves with the payment and its orders. */
  completePayment: ({ stack, api }, use) =>
    use(async (payment, paidFen) => {
      await approveAtGateway(stack, payment, paidFen);
      await stack.advanceTime(MINUTE);
      return api.getPayment({ params: { paymentId: payment.id } });
    }),
});

describe('the unpaid orders', () => {
  test('total their adjusted prices', async ({ stack, api, batch, shipment }) => {
    await adjustShipment(stack, shipment, -501);

    expect(await api.getAmountDue()).toMatchObject({
      orderCount: 3,
      amountFen: batch.totalFen - 501,
    });
  });

  test('state an open claim and a delivery exception', async ({ api, batch }) => {
    await fileClaim(batch.shipments[0]);
    await uploadReceipt(batch.shipments[1], { outcome: 'refused' });

    expect(await api.listUnpaidOrders()).toMatchObject([
      { hasOpenClaim: true, deliveryException: null },
      { hasOpenClaim: false, deliveryException: 'refused' },
      { hasOpenClaim: false, deliveryException: null },
    ]);
  });

  test('are in the statements from their month on', async ({ api, batch }) => {
    const getUnpaidFen = async (month) =>
      (await api.getStatementTotals({ params: { month } })).unpaid?.amountFen;

    expect(await getUnpaidFen('2026-12')).toBeUndefined();
    expect(await getUnpaidFen('2027-01')).toBe(batch.totalFen);
    expect(await getUnpaidFen('2027-02')).toBe(batch.totalFen);
  });

  test("are the workbook's last sheet", async ({ stack, api, batch, shipment }) => {
    await payShipment(stack, shipment);

    expect((await readStatementSheets({ api })).at(-1)).toMatchObject([
      { Order: batch.shipments[0].order.number },
      { Order: batch.shipments[2].order.number },
      { Order: 'Total', 'Amount due': (batch.totalFen - shipment.order.finalFen) / 100 },
    ]);
  });

  test('state a pending transfer in the workbook', async ({ api, batch }) => {
    await startBatch(batch, { provider: 'bank_transfer' });

    expect((await readStatementSheets({ api })).at(-1)[0].Note).toBe(
      'Bank transfer awaiting confirmation',
    );
  });
});

test("the workbook states a payment's method", async ({ api, batch, completePayment }) => {
  await completePayment(await startBatch(batch, { provider: 'wechat_pay' }));

  const [, payments] = await readStatementSheets({ api });

  expect(payments[0]['Payment method']).toBe('WeChat Pay');
});

test.for(['alipay', 'wechat_pay'])(
  'one checkout at %s settles every order',
  async (provider, { batch, completePayment }) => {
    const payment = await completePayment(await startBatch(batch, { provider }));

    expect(payment).toMatchObject({
      provider,
      state: 'paid',
      orderCount: 3,
      paidFen: batch.totalFen,
    });
    expect(await listSettlementCounts(batch)).toEqual([1, 1, 1]);
  },
);

test("an order's ledger has only its own part of a batch", async ({
  stack,
  api,
  batch,
  shipment,
  payment,
  completePayment,
}) => {
  await completePayment(payment);
  await adjustShipment(stack, batch.shipments[0], -500);
  await stack.server.worker.drain();

  const paidFen = shipment.order.finalFen;
  expect(await api.getLedger(shipment)).toMatchObject({
    paidFen,
    refundDueFen: 0,
    payments: [{ paidFen, refunds: [] }],
  });
});

test('a repeat in another sequence returns the same checkout', async ({ batch, payment }) => {
  expect(await startBatch(batch, { orderIds: batch.orderIds.toReversed() })).toEqual(payment);
});

describe('no checkout opens', () => {
  test('for an order that was paid before', async ({ stack, batch, shipment }) => {
    await payShipment(stack, shipment);

    await expectErrorCode(startBatch(batch), 'conflict');
  });

  test('for a total from before an adjustment', async ({ stack, batch, shipment }) => {
    await adjustShipment(stack, shipment, 1);

    await expect(startBatch(batch, { expectedAmountFen: batch.totalFen })).rejects.toMatchObject({
      code: 'price_changed',
      details: { totalFen: batch.totalFen + 1 },
    });
  });

  test("for another shipper's order", async ({ stack, batch }) => {
    const { order } = await createUnloadedShipment(stack);

    await expectErrorCode(
      startBatch(batch, { orderIds: [...batch.orderIds, order.id] }),
      'not_found',
    );
  });

  test('at a provider without a gateway', async ({ stack, api, batch }) => {
    delete stack.server.context.paymentGateways.wechat_pay;

    await expectErrorCode(startBatch(batch, { provider: 'wechat_pay' }), 'conflict');
    expect(await api.listPaymentProviders()).not.toContain('wechat_pay');
  });
});

describe('during the checkout', () => {
  test('an order that a colleague pays is refunded', async ({
    stack,
    batch,
    shipment,
    payment,
    completePayment,
  }) => {
    await payShipment(stack, {
      ...shipment,
      shipper: await addColleague(stack, batch.shipper, 'finance'),
    });

    const { orders } = await completePayment(payment);

    expect(map(orders, 'outcome')).toEqual(['settlement', 'duplicate', 'settlement']);
    expect(await listSettlementCounts(batch)).toEqual([1, 1, 1]);
    expect(getRefundedFen(stack, payment)).toBe(shipment.order.finalFen);
  });

  test('an order that is reduced settles, and the difference is refunded', async ({
    stack,
    batch,
    shipment,
    payment,
    completePayment,
  }) => {
    await adjustShipment(stack, shipment, -501);

    await completePayment(payment);

    expect(await listSettlementCounts(batch)).toEqual([1, 1, 1]);
    expect(getRefundedFen(stack, payment)).toBe(501);
  });

  test('an order that is increased stays unpaid, and its part is refunded', async ({
    stack,
    batch,
    shipment,
    payment,
    completePayment,
  }) => {
    await adjustShipment(stack, shipment, 1);

    await completePayment(payment);

    expect(await listSettlementCounts(batch)).toEqual([1, 0, 1]);
    expect(getRefundedFen(stack, payment)).toBe(shipment.order.finalFen);
  });

  test('a payment of one order supersedes the batch', async ({ batch, shipment, payment }) => {
    await startPayment(shipment);

    expect(await confirmPayment(batch, payment)).toMatchObject({ failure: 'superseded' });
  });

  test('an outdated request does not close the checkout', async ({ stack, batch, payment }) => {
    await stack.paymentGateway.bindPayer(payment.providerRef);

    await expectErrorCode(startBatch(batch, { expectedAmountFen: 1 }), 'price_changed');

    expect(await confirmPayment(batch, payment)).toMatchObject({ state: 'created' });
  });
});

describe('after a change of method', () => {
  test('the first checkout is closed at its own gateway', async ({ stack, batch }) => {
    const payment = await startBatch(batch, { provider: 'wechat_pay' });
    await stack.paymentGateways.wechat_pay.bindPayer(payment.providerRef);

    await startBatch(batch, { provider: 'alipay' });

    await expect(approveAtGateway(stack, payment)).rejects.toThrow('is closed');
  });

  test('a batch that is paid twice has one refund and one message', async ({
    batch,
    payment,
    completePayment,
  }) => {
    await completePayment(await startBatch(batch, { provider: 'wechat_pay' }));

    const refund = { amountFen: batch.totalFen, reason: 'duplicate' };
    expect(await completePayment(payment)).toMatchObject({ state: 'refunded', refunds: [refund] });
    expect(await listMessagesOfType(batch.shipments[0], 'refunded')).toMatchObject([
      { details: { refund: { ...refund, orderCount: 3 } } },
    ]);
  });
});

test.for([-1, 1])(
  'a total that is off by %i fen is refunded and settles nothing',
  async (differenceFen, { stack, batch, payment, completePayment }) => {
    await completePayment(payment, batch.totalFen + differenceFen);

    expect(await listSettlementCounts(batch)).toEqual([0, 0, 0]);
    expect(getRefundedFen(stack, payment)).toBe(batch.totalFen + differenceFen);
  },
);

describe('the database refuses', () => {
  test('a second pending payment of an order', async ({ stack, batch, shipment }) => {
    await startBatch(batch);
    await startPayment(shipment);

    await expect(queryRows(stack, 'update payment_items set is_pending = true')).rejects.toThrow(
      'duplicate key',
    );
  });

  test("an item beyond its payment's total", async ({ stack, batch, shipment }) => {
    await startPayment(shipment);
    const statement =
      'insert into payment_items select payment_id, $1, account_id, 1 from payment_items';

    await expect(queryRows(stack, statement, [batch.orderIds[0]])).rejects.toThrow('must match');
  });
});

isolatedTest('the largest batch settles all of its orders', async ({ stack }) => {
  const { shipper, order } = await createUnloadedShipment(stack);
  await cloneUnloadedOrder(stack, order.id, MAX_ORDERS_PER_PAYMENT - 1);
  const batch = { shipper, orderIds: map(await shipper.api.listUnpaidOrders(), 'id') };
  const payment = await startBatch(batch);

  await approveAtGateway(stack, payment);
  await confirmPayment(batch, payment);

  expect(payment.amountFen).toBe(MAX_ORDERS_PER_PAYMENT * order.finalFen);
  expect(await shipper.api.getAmountDue()).toMatchObject({ orderCount: 0, amountFen: 0 });
});
