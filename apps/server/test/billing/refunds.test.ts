import { createOperationsClient, payShipment } from '@coldchain/dev-server';
import { HOUR, MINUTE, NOTIFICATION_TOPICS } from '@coldchain/domain';
import { describe, expect, vi } from 'vitest';

import { PermanentError } from '../../src';
import { reconcilePayment } from '../../src/modules/billing/payments/reconcile-payment';
import { runInTransaction } from '../../src/platform/context';
import { holdLocks, queryRows, waitForBlockedQueries } from '../support/database';
import { listMessages } from '../support/messages';
import {
  confirmPayment,
  GATEWAY_ERROR,
  listPaymentStates,
  paymentTest as test,
} from '../support/payments';

// Failed jobs are expected here.
test.beforeEach(({ stack }) => void (stack.server.http.log.level = 'silent'));

async function listRefundMessages({ shipper }) {
  const messages = await listMessages(shipper);
  return messages.filter(({ type }) => type === 'refunded');
}

describe('a refund', () => {
  test('that fails at first is retried until it succeeds', async ({
    stack,
    gateway,
    shipment,
    payment,
  }) => {
    const refund = vi.spyOn(gateway, 'refund').mockRejectedValueOnce(GATEWAY_ERROR);
    await gateway.approvePayment(payment.providerRef, 1);
    await stack.server.worker.drain();
    expect(await listPaymentStates(shipment)).toEqual(['failed']);

    await stack.advanceTime(MINUTE);
    await stack.advanceTime(HOUR);

    expect(await listPaymentStates(shipment)).toEqual(['refunded']);
    expect(refund).toHaveResolvedTimes(1);
  });

  test('that the gateway refuses permanently is listed for operations', async ({
    stack,
    gateway,
    payment,
  }) => {
    vi.spyOn(gateway, 'refund').mockRejectedValue(new PermanentError('The trade is finished'));

    await gateway.approvePayment(payment.providerRef, 1);
    await stack.server.worker.drain();

    const { items } = await createOperationsClient(stack).listAbandonedJobs({ query: {} });
    expect(items).toMatchObject([{ kind: 'reconcile-payment', subjectId: payment.id }]);
  });

  test('is sent once when two jobs for the payment overlap', async ({
    stack,
    gateway,
    shipment,
    payment,
  }) => {
    const refund = vi.spyOn(gateway, 'refund');
    await gateway.approvePayment(payment.providerRef, 1);
    await confirmPayment(shipment, payment);
    const releaseLocks = await holdLocks(stack, 'select from payments for update');

    const firstRun = stack.server.worker.drain();
    await waitForBlockedQueries(stack, 1);
    const secondRun = runInTransaction(stack.server.context, (transaction) =>
      reconcilePayment(transaction, payment.id),
    );
    await waitForBlockedQueries(stack, 2);
    await Promise.all([releaseLocks(), firstRun, secondRun]);
    await stack.server.worker.drain();

    expect(refund).toHaveBeenCalledOnce();
  });
});

describe('the refund message', () => {
  test('states the wrong amount that was paid', async ({ stack, gateway, shipment, payment }) => {
    await gateway.approvePayment(payment.providerRef, 123);
    await stack.server.worker.drain();

    expect(await listRefundMessages(shipment)).toMatchObject([
      {
        ...shipment.params,
        details: { refund: { amountFen: 123, reason: 'wrong_amount' } },
      },
    ]);
  });

  test('states that a payment was a duplicate', async ({ stack, gateway, shipment, payment }) => {
    await stack.advanceTime(HOUR);
    await payShipment(stack, shipment);

    await gateway.approvePayment(payment.providerRef);
    await stack.advanceTime(HOUR);

    expect(await listRefundMessages(shipment)).toMatchObject([
      { details: { refund: { amountFen: payment.amountFen, reason: 'duplicate' } } },
    ]);
  });

  test('is not muted by any toggle', async ({ stack, gateway, shipment, payment }) => {
    const toggles = NOTIFICATION_TOPICS.map((topic) => [`${topic}Enabled`, false]);
    await shipment.shipper.api.updateAlertSettings({ body: Object.fromEntries(toggles) });

    await gateway.approvePayment(payment.providerRef, 123);
    await stack.server.worker.drain();

    expect(await listRefundMessages(shipment)).toMatchObject([{ muted: false }]);
  });

  test('is not stored for a deleted account', async ({ stack, gateway, shipment, payment }) => {
    await stack.advanceTime(HOUR);
    await payShipment(stack, shipment);
    await shipment.shipper.api.deleteAccount();
    await stack.advanceTime(HOUR);

    await gateway.approvePayment(payment.providerRef);
    await stack.advanceTime(HOUR);

    expect(await queryRows(stack, 'select state from refunds')).toEqual([{ state: 'succeeded' }]);
    expect(await queryRows(stack, 'select type from messages')).toEqual([]);
  });

  test('is not sent before the money has moved', async ({ stack, gateway, shipment, payment }) => {
    vi.spyOn(gateway, 'refund').mockRejectedValue(GATEWAY_ERROR);

    await gateway.approvePayment(payment.providerRef, 123);
    await stack.server.worker.drain();

    expect(await listRefundMessages(shipment)).toEqual([]);
  });
});
