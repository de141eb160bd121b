import { describe, expect } from 'vitest';

import { confirmPayment, loseNextRefundReply, paymentTest as test } from '../support/payments';
import { getStatementTotals } from '../support/statements';

/** 31 January at 23:57 in China. */
const GATEWAY_TIME = '2027-01-31T15:57:00.000Z';
/** 1 February at 00:43 in China. */
const CONFIRMATION_TIME = '2027-01-31T16:43:00.000Z';

describe('a payment made in January and confirmed in February', () => {
  test.beforeEach(async ({ stack, gateway, payment }) => {
    await stack.clock.setTime(GATEWAY_TIME);
    await gateway.approvePayment(payment.providerRef);
    await stack.clock.setTime(CONFIRMATION_TIME);
    await stack.server.worker.drain();
  });

  test("is in January's statement", async ({ shipment, payment }) => {
    expect(await getStatementTotals(shipment.shipper, '2027-01')).toMatchObject({
      paidFen: payment.amountFen,
    });
    expect(await getStatementTotals(shipment.shipper, '2027-02')).toMatchObject({ orderCount: 0 });
  });

  test('is invoiceable under January', async ({ shipment }) => {
    expect(await shipment.shipper.api.listInvoiceableMonths()).toMatchObject([
      { month: '2027-01' },
    ]);
  });

  test("has the gateway's time in the order's timeline", async ({ shipment }) => {
    const { timeline } = await shipment.shipper.api.getOrder({ params: shipment.params });

    expect(timeline.at(-1)).toEqual({ status: 'settled', at: GATEWAY_TIME });
  });
});

test("a refund made in January and confirmed in February is in January's statement", async ({
  stack,
  gateway,
  shipment,
  payment,
}) => {
  await stack.clock.setTime(GATEWAY_TIME);
  await gateway.approvePayment(payment.providerRef, 123);
  await confirmPayment(shipment, payment);
  loseNextRefundReply(stack);
  await stack.server.worker.drain();

  await stack.clock.setTime(CONFIRMATION_TIME);
  await stack.server.worker.drain();

  expect(await getStatementTotals(shipment.shipper, '2027-01')).toMatchObject({ refundedFen: 123 });
});
