import { payShipment } from '@coldchain/dev-server';
import { DAY, HOUR, MINUTE } from '@coldchain/domain';
import times from 'lodash/times';
import { describe, expect, vi } from 'vitest';

import { expectErrorCode } from '../support/fixtures';
import {
  confirmPayment,
  countSettlements,
  GATEWAY_ERROR,
  listPaymentStates,
  paymentTest as test,
  sendPaymentCallback,
  startPayment,
} from '../support/payments';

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
    expect(refund).toHaveBeenCalledExactlyOnceWith(
      payment.providerRef,
      payment.amountFen,
      expect.any(String),
    );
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

test('a callback with two media types in its Content-Type is accepted', async ({
  stack,
  payment,
}) => {
  const contentType = 'application/x-www-form-urlencoded; text/html; charset=utf-8';

  const response = await sendPaymentCallback(stack, payment, contentType);

  expect(await response.text()).toBe('success');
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
      expect(refund).toHaveBeenCalledExactlyOnceWith(
        payment.providerRef,
        paidFen,
        expect.any(String),
      );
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
