import { createShipmentInTransit, createUnloadedShipment } from '@coldchain/dev-server';
import { expect } from 'vitest';

import { expectErrorCode, test } from '../support/fixtures';

async function startPayment(stack) {
  const { shipper, params, order } = await createUnloadedShipment(stack);
  const payment = await shipper.api.startPayment({ params });

  async function confirmAndGetStates() {
    const { state } = await shipper.api.confirmPayment({ params: { paymentId: payment.id } });
    return { payment: state, order: (await shipper.api.getOrder({ params })).status };
  }
  return { shipper, params, order, payment, confirmAndGetStates };
}

test('a payment requests the final price', async ({ stack }) => {
  const { order } = await startPayment(stack);

  expect(stack.paymentGateway.listEntries()).toMatchObject([{ amountFen: order.finalFen }]);
});

test('an approved payment settles the order', async ({ stack }) => {
  const { payment, confirmAndGetStates } = await startPayment(stack);

  await stack.paymentGateway.approvePayment(payment.providerRef);

  expect(await confirmAndGetStates()).toEqual({ payment: 'paid', order: 'settled' });
});

test('a declined payment leaves the order unloaded', async ({ stack }) => {
  const { payment, confirmAndGetStates } = await startPayment(stack);

  await stack.paymentGateway.declinePayment(payment.providerRef);

  expect(await confirmAndGetStates()).toEqual({ payment: 'failed', order: 'unloaded' });
});

test('a payment that the gateway has not confirmed stays pending', async ({ stack }) => {
  const { confirmAndGetStates } = await startPayment(stack);

  expect(await confirmAndGetStates()).toEqual({ payment: 'created', order: 'unloaded' });
});

test('starting again returns the pending payment', async ({ stack }) => {
  const { shipper, params, payment } = await startPayment(stack);

  expect(await shipper.api.startPayment({ params })).toEqual(payment);
});

test("the return page accepts the gateway's query parameters", async ({ stack }) => {
  const { order } = await startPayment(stack);

  const { body } = await stack.server.http.inject(
    `/v1/orders/${order.id}/payment-return?out_trade_no=1&sign=abc`,
  );

  expect(body).toContain(`href="coldchain://orders/${order.id}"`);
});

test('the return page refuses an orderId that contains markup', async ({ stack }) => {
  const reply = stack.createClient().getPaymentReturnPage({ params: { orderId: '"><b>' } });

  await expectErrorCode(reply, 'invalid_request');
});

test('an order cannot be paid before unloading', async ({ stack }) => {
  const { shipper, params } = await createShipmentInTransit(stack);

  await expectErrorCode(shipper.api.startPayment({ params }), 'conflict');
});
