import { createUnloadedShipment, payShipment } from '@coldchain/dev-server';
import { DAY, HOUR, MINUTE } from '@coldchain/domain';
import times from 'lodash/times';
import { describe, expect, vi } from 'vitest';

import { reconcilePayment } from '../src/features/payments/reconcile-payment';
import { runInTransaction } from '../src/platform/context';
import { holdLocks, waitForBlockedQueries } from './support/database';
import { expectErrorCode, test as stackTest } from './support/fixtures';
import { countSettlements, listPaymentStates, sendPaymentCallback } from './support/payments';

const GATEWAY_ERROR = new Error('The gateway is down');

const startPayment = ({ shipper, params }) => shipper.api.startPayment({ params });
const confirmPayment = ({ shipper }, { id }) =>
  shipper.api.confirmPayment({ params: { paymentId: id } });

const test = stackTest.extend({
  gateway: ({ stack }, use) => use(stack.paymentGateway),
  shipment: async ({ stack }, use) => use(await createUnloadedShipment(stack)),
  payment: async ({ shipment }, use) => use(await startPayment(shipment)),
});

// Failed jobs are expected here.
test.beforeEach(({ stack }) => void (stack.server.http.log.level = 'silent'));

describe('an unavailable gateway', () => {
  test('times out with a 503 and leaves the payment pending', async ({
    gateway,
    shipment,
    payment,
  }) => {
    vi.spyOn(gateway, 'confirm').mockReturnValue(new Promise(() => {}));

    await expectErrorCode(confirmPayment(shipment, payment), 'unavailable');

    expect(await listPaymentStates(shipment)).toEqual(['created']);
  });

  test('at checkout stores no payment and allows a retry', async ({ stack, gateway, shipment }) => {
    vi.spyOn(gateway, 'createPayment').mockRejectedValueOnce(GATEWAY_ERROR);
    await expectErrorCode(startPayment(shipment), 'unavailable');

    await payShipment(stack, shipment);

    expect(await listPaymentStates(shipment)).toEqual(['paid']);
  });

  test('is polled until it reports the success', async ({ stack, gateway, shipment, payment }) => {
    await gateway.approvePayment(payment.providerRef);
    const confirm = vi.spyOn(gateway, 'confirm').mockRejectedValue(GATEWAY_ERROR);
    await stack.advanceTime(2 * DAY);

    confirm.mockRestore();
    await stack.advanceTime(MINUTE);

    expect(await countSettlements(shipment)).toBe(1);
  });

  test('is queried once for any number of waiting callbacks', async ({
    stack,
    gateway,
    payment,
  }) => {
    const confirm = vi.spyOn(gateway, 'confirm').mockRejectedValue(GATEWAY_ERROR);
    await Promise.all(times(3, () => sendPaymentCallback(stack, payment)));

    await stack.server.worker.drain();

    expect(confirm).toHaveBeenCalledOnce();
  });
});

describe('the order settles once', () => {
  test('when the gateway calls back three times', async ({ stack, gateway, shipment, payment }) => {
    await gateway.approvePayment(payment.providerRef);

    for (let count = 0; count < 3; count += 1) {
      await sendPaymentCallback(stack, payment);
      await stack.server.worker.drain();
    }

    expect(await countSettlements(shipment)).toBe(1);
    expect(await listPaymentStates(shipment)).toEqual(['paid']);
  });

  test('when the app closes after paying and no callback arrives', async ({
    stack,
    gateway,
    shipment,
    payment,
  }) => {
    await stack.advanceTime(MINUTE);

    await gateway.approvePayment(payment.providerRef);
    await stack.advanceTime(MINUTE);

    expect(await countSettlements(shipment)).toBe(1);
  });

  test('when the payment succeeds after it expired', async ({
    stack,
    gateway,
    shipment,
    payment,
  }) => {
    await stack.advanceTime(HOUR);
    expect(await listPaymentStates(shipment)).toEqual(['failed']);

    await gateway.approvePayment(payment.providerRef);
    await stack.advanceTime(HOUR);

    expect(await countSettlements(shipment)).toBe(1);
  });

  test('when a callback arrives after polling has ended', async ({
    stack,
    gateway,
    shipment,
    payment,
  }) => {
    await stack.advanceTime(2 * DAY);

    await gateway.approvePayment(payment.providerRef);
    await sendPaymentCallback(stack, payment);
    await stack.server.worker.drain();

    expect(await countSettlements(shipment)).toBe(1);
  });

  test('when two attempts succeed, and the surplus is refunded', async ({
    stack,
    gateway,
    shipment,
    payment,
  }) => {
    const refund = vi.spyOn(gateway, 'refund');
    await gateway.declinePayment(payment.providerRef);
    await confirmPayment(shipment, payment);
    await payShipment(stack, shipment);

    await gateway.approvePayment(payment.providerRef);
    await stack.advanceTime(MINUTE);
    await stack.advanceTime(HOUR);

    expect(await countSettlements(shipment)).toBe(1);
    expect(await listPaymentStates(shipment)).toEqual(['refunded', 'paid']);
    expect(refund).toHaveBeenCalledExactlyOnceWith(payment.providerRef, payment.amountFen);
  });
});

test('a callback that the gateway does not confirm settles nothing', async ({
  stack,
  shipment,
  payment,
}) => {
  await sendPaymentCallback(stack, payment);
  await stack.server.worker.drain();

  expect(await countSettlements(shipment)).toBe(0);
});

test('a new attempt can start as soon as the pending one expires', async ({
  stack,
  shipment,
  payment,
}) => {
  await stack.advanceTime(29 * MINUTE);
  await stack.advanceTime(MINUTE);

  expect((await startPayment(shipment)).payUrl).not.toBe(payment.payUrl);
});

describe('a payment of the wrong amount', () => {
  test.for([-1, 1])(
    '(%i fen) is refunded in full and settles nothing',
    async (differenceFen, { stack, gateway, shipment, payment }) => {
      const refund = vi.spyOn(gateway, 'refund');
      const paidFen = payment.amountFen + differenceFen;

      await gateway.approvePayment(payment.providerRef, paidFen);
      await stack.server.worker.drain();

      expect(await countSettlements(shipment)).toBe(0);
      expect(refund).toHaveBeenCalledExactlyOnceWith(payment.providerRef, paidFen);
    },
  );

  test('allows a retry before its refund is complete', async ({
    stack,
    gateway,
    shipment,
    payment,
  }) => {
    await gateway.approvePayment(payment.providerRef, 1);
    await confirmPayment(shipment, payment);

    await payShipment(stack, shipment);

    expect(await listPaymentStates(shipment)).toEqual(['failed', 'paid']);
  });
});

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

    expect(refund).toHaveBeenCalledOnce();
  });
});
