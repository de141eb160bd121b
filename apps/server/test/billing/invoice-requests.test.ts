import { MAX_ORDERS_PER_INVOICE } from '@coldchain/contract';
import {
  buildInvoiceRequest,
  cloneSettledOrder,
  createSettledShipment,
  createUnloadedShipment,
  DEFAULT_INVOICE_TITLE,
  requestInvoice,
  signInShipper,
} from '@coldchain/dev-server';
import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { expect } from 'vitest';

import { expectErrorCode, isolatedTest as test } from '../support/fixtures';
import { createFreeShipment } from '../support/paperwork';

async function listInvoiceableIds({ api }, month = '2027-01') {
  return (await api.listInvoiceableOrders({ query: { month } })).map(({ id }) => id);
}

test("a large month's orders are listed before PostgreSQL has statistics on them", async ({
  stack,
}) => {
  const { shipper, order } = await createSettledShipment(stack);
  await cloneSettledOrder(stack, order.id, 12_000);

  expect(await listInvoiceableIds(shipper)).toHaveLength(MAX_ORDERS_PER_INVOICE);
});

test("an invoice's amount is what its orders settled for, net of coupons", async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const [coupon] = await shipper.api.claimGift();
  const first = await createSettledShipment(stack, { shipper, couponId: coupon.id });
  const second = await createSettledShipment(stack, { shipper });

  expect(await requestInvoice(shipper, [first.order.id, second.order.id])).toMatchObject({
    state: 'submitted',
    orderCount: 2,
    amountFen: 2 * second.order.finalFen - coupon.valueFen,
  });
});

test('a request with an unpaid order is refused as a whole', async ({ stack }) => {
  const { shipper, order } = await createSettledShipment(stack);
  const unpaid = await createUnloadedShipment(stack, { shipper });

  await expectErrorCode(
    requestInvoice(shipper, [order.id, unpaid.order.id]),
    'order_not_invoiceable',
  );

  expect(await listInvoiceableIds(shipper)).toEqual([order.id]);
});

test('an order that settled for ¥0 cannot be invoiced', async ({ stack }) => {
  const { shipper, order } = await createFreeShipment(stack);

  expect(await listInvoiceableIds(shipper)).toEqual([]);
  await expectErrorCode(requestInvoice(shipper, [order.id]), 'order_not_invoiceable');
});

test('an order cannot be listed twice in one request', async ({ stack }) => {
  const { shipper, order } = await createSettledShipment(stack);

  await expectErrorCode(requestInvoice(shipper, [order.id, order.id]), 'invalid_request');
});

test("a shipper cannot invoice another shipper's order", async ({ stack }) => {
  const { order } = await createSettledShipment(stack);

  await expectErrorCode(requestInvoice(await signInShipper(stack), [order.id]), 'not_found');
});

test('a retry returns the first request', async ({ stack }) => {
  const { shipper, order } = await createSettledShipment(stack);
  const invoice = await requestInvoice(shipper, [order.id]);

  expect(await requestInvoice(shipper, [order.id])).toEqual(invoice);
});

test("a request for some of an invoice's orders is not taken for a retry", async ({ stack }) => {
  const { shipper, order } = await createSettledShipment(stack);
  await cloneSettledOrder(stack, order.id, 1);
  await requestInvoice(shipper, await listInvoiceableIds(shipper));

  await expectErrorCode(requestInvoice(shipper, [order.id]), 'order_not_invoiceable');
});

test('of fifty concurrent requests that share one order, one succeeds', async ({ stack }) => {
  const { shipper, order } = await createSettledShipment(stack);
  await cloneSettledOrder(stack, order.id, 50);
  const [sharedId, ...otherIds] = await listInvoiceableIds(shipper);
  const request = await buildInvoiceRequest(shipper, []);

  const results = await Promise.allSettled(
    times(50, (index) =>
      shipper.api.requestInvoice({ body: { ...request, orderIds: [otherIds[index], sharedId] } }),
    ),
  );

  expect(countBy(results, ({ status, reason }) => reason?.code ?? status)).toEqual({
    fulfilled: 1,
    order_not_invoiceable: 49,
  });
  expect(await listInvoiceableIds(shipper)).toHaveLength(49);
});

test('a month above the limit of one invoice offers the remainder afterwards', async ({
  stack,
}) => {
  const { shipper, order } = await createSettledShipment(stack);
  await cloneSettledOrder(stack, order.id, MAX_ORDERS_PER_INVOICE);

  const invoice = await requestInvoice(shipper, await listInvoiceableIds(shipper));

  expect(invoice.amountFen).toBe(MAX_ORDERS_PER_INVOICE * order.finalFen);
  expect(await listInvoiceableIds(shipper)).toHaveLength(1);
});

test('an order paid on 31 January at 16:30 UTC is invoiceable under February', async ({
  stack,
}) => {
  await stack.clock.setTime('2027-01-31T16:30:00.000Z');
  const { shipper, order } = await createSettledShipment(stack);

  expect(await shipper.api.listInvoiceableMonths()).toEqual([
    { month: '2027-02', orderCount: 1, amountFen: order.finalFen },
  ]);
  expect(await listInvoiceableIds(shipper, '2027-02')).toEqual([order.id]);
});

test('a request whose saved title differs from expectedTitle is a conflict', async ({ stack }) => {
  const { shipper, order } = await createSettledShipment(stack);
  const expectedTitle = { ...DEFAULT_INVOICE_TITLE, title: 'Other Foods' };
  const body = { ...(await buildInvoiceRequest(shipper, [order.id])), expectedTitle };

  await expectErrorCode(shipper.api.requestInvoice({ body }), 'conflict');
});

test('a repeat with expectedTitle succeeds after the title is deleted', async ({ stack }) => {
  const { shipper, order } = await createSettledShipment(stack);
  const body = {
    ...(await buildInvoiceRequest(shipper, [order.id])),
    expectedTitle: DEFAULT_INVOICE_TITLE,
  };
  const invoice = await shipper.api.requestInvoice({ body });

  await shipper.api.deleteInvoiceTitle({ params: { titleId: body.titleId } });

  expect(await shipper.api.requestInvoice({ body })).toEqual(invoice);
});
