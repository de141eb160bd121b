import { randomUUID } from 'node:crypto';

import { createOperationsClient, requestInvoice } from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import times from 'lodash/times';
import { describe, expect, vi } from 'vitest';

import { PermanentError } from '../../src';
import { countOutcomes, expectErrorCode } from '../support/fixtures';
import { getOrder } from '../support/orders';
import {
  adjustShipment,
  confirmPayment,
  loseNextRefundReply,
  paymentTest as test,
  startPayment,
} from '../support/payments';
import { getStatementTotals, readStatementSheets } from '../support/statements';

// Failed jobs are expected here.
test.beforeEach(({ stack }) => void (stack.server.http.log.level = 'silent'));

describe('an unpaid order', () => {
  test('gets a new checkout for the adjusted amount', async ({ stack, shipment, payment }) => {
    await adjustShipment(stack, shipment, 500);

    expect((await startPayment(shipment)).amountFen).toBe(payment.amountFen + 500);
  });

  test('is not settled by a checkout from before an increase', async ({
    stack,
    gateway,
    shipment,
    payment,
  }) => {
    await adjustShipment(stack, shipment, 500);
    await gateway.approvePayment(payment.providerRef);

    expect(await confirmPayment(shipment, payment)).toMatchObject({ failure: 'wrong_amount' });
  });

  test('is settled by a checkout from before a reduction, which is refunded', async ({
    stack,
    gateway,
    shipment,
    payment,
  }) => {
    await adjustShipment(stack, shipment, -500);

    await gateway.approvePayment(payment.providerRef);
    await stack.server.worker.drain();

    expect((await getOrder(shipment)).status).toBe('settled');
    expect(gateway.listEntries()).toMatchObject([{ refundedFen: 500 }]);
  });

  test('settles when it is reduced to ¥0', async ({ stack, shipment }) => {
    const { finalFen } = await getOrder(shipment);

    await adjustShipment(stack, shipment, -finalFen);

    expect(await getOrder(shipment)).toMatchObject({
      status: 'settled',
      finalFen,
      isInvoiceable: false,
    });
  });
});

describe('a paid order', () => {
  test.beforeEach(async ({ stack, shipment, payment }) => {
    await stack.paymentGateway.approvePayment(payment.providerRef);
    await confirmPayment(shipment, payment);
  });

  test('gets both of two equal partial refunds', async ({ stack, gateway, shipment }) => {
    await adjustShipment(stack, shipment, -500);
    await adjustShipment(stack, shipment, -500);
    await stack.server.worker.drain();

    expect(gateway.listEntries()).toMatchObject([{ refundedFen: 1000 }]);
  });

  test('is refunded once for a repeated adjustment', async ({ stack, gateway, shipment }) => {
    const id = randomUUID();

    await Promise.all(times(3, () => adjustShipment(stack, shipment, -500, id)));
    await stack.server.worker.drain();

    expect(gateway.listEntries()).toMatchObject([{ refundedFen: 500 }]);
  });

  test('is refunded once after a lost reply', async ({ stack, gateway, shipment }) => {
    loseNextRefundReply(stack);
    await adjustShipment(stack, shipment, -500);
    await stack.server.worker.drain();

    await stack.advanceTime(MINUTE);

    expect(gateway.listEntries()).toMatchObject([{ refundedFen: 500 }]);
    expect(await getStatementTotals(shipment.shipper)).toMatchObject({ refundedFen: 500 });
  });

  test('cannot be reduced below ¥0 by concurrent adjustments', async ({
    stack,
    shipment,
    payment,
  }) => {
    const requests = times(5, () => adjustShipment(stack, shipment, 1 - payment.amountFen));

    expect(await countOutcomes(requests)).toEqual({ ok: 1, conflict: 4 });
  });

  test('cannot be increased', async ({ stack, shipment }) => {
    await expectErrorCode(adjustShipment(stack, shipment, 1), 'conflict');
  });

  test('is invoiced for the reduced amount', async ({ stack, shipment, payment }) => {
    await adjustShipment(stack, shipment, -500);

    const invoice = await requestInvoice(shipment.shipper, [payment.orderId]);

    expect(invoice.amountFen).toBe(payment.amountFen - 500);
  });

  test('cannot be invoiced after a full refund', async ({ stack, shipment, payment }) => {
    await adjustShipment(stack, shipment, -payment.amountFen);

    await expectErrorCode(
      requestInvoice(shipment.shipper, [payment.orderId]),
      'order_not_invoiceable',
    );
  });

  test('keeps its amount in an earlier invoice', async ({ stack, shipment, payment }) => {
    const { id: invoiceId, amountFen } = await requestInvoice(shipment.shipper, [payment.orderId]);

    await adjustShipment(stack, shipment, -500);

    expect(await shipment.shipper.api.listInvoiceOrders({ params: { invoiceId } })).toMatchObject([
      { amountFen },
    ]);
    expect(await getStatementTotals(shipment.shipper)).toMatchObject({
      invoiceSubmittedFen: amountFen,
    });
  });

  test("has a later month's adjustment in that month's statement", async ({
    stack,
    shipment,
    payment,
  }) => {
    await stack.clock.setTime('2027-02-01T02:00:00.000Z');
    await adjustShipment(stack, shipment, -500);
    await stack.server.worker.drain();

    expect(await getStatementTotals(shipment.shipper)).toMatchObject({
      adjustmentFen: 0,
      netFen: payment.amountFen,
    });
    expect(await getStatementTotals(shipment.shipper, '2027-02')).toMatchObject({
      adjustmentFen: -500,
      netFen: -500,
    });
  });

  test('has the adjusted price in the workbook', async ({ stack, shipment, payment }) => {
    const expectedYuan = (payment.amountFen - 500) / 100;
    await adjustShipment(stack, shipment, -500);
    await stack.server.worker.drain();

    const [orders] = await readStatementSheets(shipment.shipper);

    expect(orders[0]).toMatchObject({
      Price: expectedYuan,
      'Net paid': expectedYuan,
      'Adjustment included in price': -5,
    });
  });

  describe('whose refund the gateway refuses', () => {
    test.beforeEach(async ({ stack, gateway, shipment }) => {
      vi.spyOn(gateway, 'refund').mockRejectedValueOnce(new PermanentError('Refused'));
      await adjustShipment(stack, shipment, -500);
      await stack.server.worker.drain();
    });

    test('keeps its net paid amount', async ({ shipment, payment }) => {
      expect(await getStatementTotals(shipment.shipper)).toMatchObject({
        refundedFen: 0,
        netFen: payment.amountFen,
      });
    });

    test('is refunded when operations retry', async ({ stack, shipment }) => {
      await createOperationsClient(stack).retryAbandonedJobs({
        body: { kind: 'reconcile-payment' },
      });
      await stack.server.worker.drain();

      expect(await getStatementTotals(shipment.shipper)).toMatchObject({ refundedFen: 500 });
    });
  });
});
