import {
  cloneSettledOrder,
  createSettledShipment,
  createShipmentInTransit,
  createUnloadedShipment,
  DEFAULT_INVOICE_TITLE,
  payShipment,
  requestInvoice,
  signInShipper,
} from '@coldchain/dev-server';
import { HOUR } from '@coldchain/domain';
import { expect } from 'vitest';

import { isolatedTest as test } from '../support/fixtures';
import { createFreeShipment } from '../support/paperwork';
import { getStatementTotals, readStatementSheets } from '../support/statements';

async function getSheets(shipper, options) {
  const [orders, ledger] = await readStatementSheets(shipper, options);
  return { orders, ledger };
}

/** ¥1.23 is paid by mistake in January, then refunded and paid correctly in February. */
async function createRefundAcrossMonths(stack) {
  await stack.clock.setTime('2027-01-31T15:30:00.000Z');
  const shipment = await createUnloadedShipment(stack);
  const { shipper, params } = shipment;
  const payment = await shipper.api.startPayment({ params });
  await stack.paymentGateway.approvePayment(payment.providerRef, 123);
  await shipper.api.confirmPayment({ params: { paymentId: payment.id } });

  await stack.advanceTime(HOUR);
  return payShipment(stack, shipment);
}

test("an order's row has its price lines, payment and invoice state", async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const [coupon] = await shipper.api.claimGift();
  const extras = { couponId: coupon.id, receiptReturn: true, declaredValueFen: 1_234_500 };
  const { order } = await createSettledShipment(stack, { shipper, ...extras });
  await requestInvoice(shipper, [order.id]);

  expect((await getSheets(shipper)).orders[0]).toMatchObject({
    Order: order.number,
    Route: 'Shanghai → Hangzhou',
    Freight: order.priceLines[0].amountFen / 100,
    'Declared-value insurance': 37.04,
    'Paper receipt return': 20,
    Coupon: -20,
    Price: order.finalFen / 100,
    Paid: order.finalFen / 100,
    Refunded: 0,
    Invoice: 'Submitted',
    'Invoice title': DEFAULT_INVOICE_TITLE.title,
  });
});

test('a payment on 31 January at 16:30 UTC is dated 1 February', async ({ stack }) => {
  await stack.clock.setTime('2027-01-31T16:30:00.000Z');
  const { shipper } = await createSettledShipment(stack);

  const { ledger } = await getSheets(shipper, { month: '2027-02' });

  expect(await getStatementTotals(shipper, '2027-01')).toMatchObject({ orderCount: 0, paidFen: 0 });
  expect(ledger[0]['Time (China time)'].getTime()).toBeCloseTo(Date.UTC(2027, 1, 1, 0, 30), -1);
});

test('a refund in the next month changes only that month', async ({ stack }) => {
  const { shipper, order } = await createRefundAcrossMonths(stack);

  expect(await getStatementTotals(shipper, '2027-01')).toMatchObject({
    paidFen: 123,
    refundedFen: 0,
    priceLines: [],
  });
  expect(await getStatementTotals(shipper, '2027-02')).toMatchObject({
    paidFen: order.finalFen,
    refundedFen: 123,
    priceLines: order.priceLines,
  });
});

test('both sheets total the net amount that the gateway kept', async ({ stack }) => {
  const { shipper, order } = await createRefundAcrossMonths(stack);
  const expectedYuan = (order.finalFen - 123) / 100;

  const { orders, ledger } = await getSheets(shipper, { month: '2027-02' });

  expect(orders.at(-1)).toMatchObject({ Order: 'Total', 'Net paid': expectedYuan });
  expect(ledger.at(-1)).toMatchObject({ Order: 'Total', Amount: expectedYuan });
});

test('the total of a thousand orders is exact', async ({ stack }) => {
  const { shipper, order } = await createSettledShipment(stack, { declaredValueFen: 1_234_500 });
  await cloneSettledOrder(stack, order.id, 999);

  const { orders } = await getSheets(shipper);

  expect(orders).toHaveLength(1001);
  expect(orders.at(-1)).toMatchObject({
    Paid: order.finalFen * 10,
    'Declared-value insurance': 37_040,
  });
});

test('the largest month loads before PostgreSQL has statistics on its rows', async ({ stack }) => {
  const { shipper, order } = await createSettledShipment(stack);
  await cloneSettledOrder(stack, order.id, 19_999);

  expect(await getStatementTotals(shipper)).toMatchObject({
    orderCount: 20_000,
    paidFen: order.finalFen * 20_000,
  });
});

test('an order that settled for ¥0 has a row', async ({ stack }) => {
  const { shipper, order } = await createFreeShipment(stack);

  expect((await getSheets(shipper)).orders[0]).toMatchObject({
    Order: order.number,
    Paid: 0,
    Invoice: 'Nothing to invoice',
  });
});

test('a backdated unloading of a ¥0 order does not change an earlier month', async ({ stack }) => {
  await stack.clock.setTime('2027-01-31T15:30:00.000Z');
  const { shipper, carrier, params, order } = await createFreeShipment(
    stack,
    createShipmentInTransit,
  );
  const januarySheets = await getSheets(shipper);
  await stack.advanceTime(HOUR);

  await carrier.api.recordUnloading({
    params: { ...params, seq: 1 },
    body: { at: '2027-01-31T23:45:00+08:00' },
  });

  expect(await getSheets(shipper)).toEqual(januarySheets);
  expect((await getSheets(shipper, { month: '2027-02' })).orders[0].Order).toBe(order.number);
});

test('references stay text', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const references = ['=1+1', '00123', '<b>&amp;"'];
  for (const reference of references) await createSettledShipment(stack, { shipper, reference });

  const { orders } = await getSheets(shipper);

  expect(orders.slice(0, -1).map((row) => row.Reference)).toEqual(references);
});

test('the workbook is written in the requested language', async ({ stack }) => {
  const { shipper } = await createSettledShipment(stack);

  const { orders } = await getSheets(shipper, { language: 'zh' });

  expect(orders[0]).toMatchObject({
    线路: '上海 → 杭州',
    服务类型: '冷链专车',
    发票状态: '未申请',
  });
});

test("a statement omits other shippers' payments", async ({ stack }) => {
  await createSettledShipment(stack);

  expect(await getStatementTotals(await signInShipper(stack))).toMatchObject({
    orderCount: 0,
    paidFen: 0,
  });
});
