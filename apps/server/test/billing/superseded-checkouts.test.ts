import { MINUTE } from '@coldchain/domain';
import times from 'lodash/times';
import uniqBy from 'lodash/uniqBy';
import { describe, expect, vi } from 'vitest';

import { expectErrorCode } from '../support/fixtures';
import {
  confirmPayment,
  countSettlements,
  GATEWAY_ERROR,
  listPaymentStates,
  paymentTest,
  startPayment,
} from '../support/payments';

const CHECKOUT_LIFETIME = 30 * MINUTE;

const test = paymentTest.extend({
  /** Was pending when a late success of `payment` settled the order. */
  async newerPayment({ stack, gateway, shipment, payment }, use) {
    await stack.advanceTime(CHECKOUT_LIFETIME);
    const newerPayment = await startPayment(shipment);
    await stack.server.worker.drain();
    await gateway.approvePayment(payment.providerRef);
    await confirmPayment(shipment, payment);
    await use(newerPayment);
  },
});

function expectClosedCheckout(gateway, { providerRef }) {
  return expect(gateway.approvePayment(providerRef)).rejects.toThrow('is closed');
}

describe('starting again after an account has failed to pay', () => {
  test.beforeEach(({ gateway, payment }) => gateway.bindPayer(payment.providerRef));

  test('closes the first checkout', async ({ gateway, shipment, payment }) => {
    await startPayment(shipment);

    await expectClosedCheckout(gateway, payment);
    expect(await confirmPayment(shipment, payment)).toMatchObject({ failure: 'superseded' });
  });

  test('gives a checkout that settles the order', async ({ gateway, shipment }) => {
    const secondPayment = await startPayment(shipment);

    await gateway.approvePayment(secondPayment.providerRef);
    await confirmPayment(shipment, secondPayment);

    expect(await listPaymentStates(shipment)).toEqual(['failed', 'paid']);
  });

  test('gives the same new checkout after a lost reply', async ({ shipment }) => {
    const secondPayment = await startPayment(shipment);

    expect(await startPayment(shipment)).toEqual(secondPayment);
  });

  test('gives ten concurrent requests one new checkout', async ({ shipment }) => {
    const payments = await Promise.all(times(10, () => startPayment(shipment)));

    expect(uniqBy(payments, 'id')).toHaveLength(1);
    expect(await listPaymentStates(shipment)).toEqual(['failed', 'created']);
  });

  test('opens no second checkout if the close fails', async ({ gateway, shipment, payment }) => {
    vi.spyOn(gateway, 'close').mockRejectedValue(GATEWAY_ERROR);

    expect(await startPayment(shipment)).toEqual(payment);
  });

  test('returns the first checkout while the gateway is down', async ({
    gateway,
    shipment,
    payment,
  }) => {
    vi.spyOn(gateway, 'close').mockRejectedValue(GATEWAY_ERROR);
    vi.spyOn(gateway, 'confirm').mockRejectedValue(GATEWAY_ERROR);

    expect(await startPayment(shipment)).toEqual(payment);
  });

  test('opens a new checkout if only the reply to the close is lost', async ({
    gateway,
    shipment,
  }) => {
    const { close } = gateway;
    vi.spyOn(gateway, 'close').mockImplementation(async (providerRef) => {
      await close(providerRef);
      throw GATEWAY_ERROR;
    });

    await startPayment(shipment);

    expect(await listPaymentStates(shipment)).toEqual(['failed', 'created']);
  });

  test('settles the order if the first checkout was paid meanwhile', async ({
    gateway,
    shipment,
    payment,
  }) => {
    await gateway.approvePayment(payment.providerRef);

    await expectErrorCode(startPayment(shipment), 'conflict');

    expect(await countSettlements(shipment)).toBe(1);
    expect(gateway.listEntries()).toHaveLength(1);
  });

  test('closes an expired checkout that the gateway still accepts', async ({
    stack,
    gateway,
    shipment,
    payment,
  }) => {
    await stack.advanceTime(CHECKOUT_LIFETIME);

    await startPayment(shipment);
    await stack.server.worker.drain();

    await expectClosedCheckout(gateway, payment);
  });
});

describe('a payment that is pending when its order settles', () => {
  test('is superseded', async ({ shipment, newerPayment }) => {
    expect(await confirmPayment(shipment, newerPayment)).toMatchObject({
      state: 'failed',
      failure: 'superseded',
    });
  });

  test('has its checkout closed', async ({ stack, gateway, newerPayment }) => {
    await gateway.bindPayer(newerPayment.providerRef);

    await stack.server.worker.drain();

    await expectClosedCheckout(gateway, newerPayment);
  });

  test('has its checkout closed at the next poll if the close fails', async ({
    stack,
    gateway,
    newerPayment,
  }) => {
    await gateway.bindPayer(newerPayment.providerRef);
    vi.spyOn(gateway, 'close').mockRejectedValueOnce(GATEWAY_ERROR);
    await stack.server.worker.drain();

    await stack.advanceTime(MINUTE);

    await expectClosedCheckout(gateway, newerPayment);
  });

  test('is refunded if it is paid before the gateway can close it', async ({
    stack,
    gateway,
    shipment,
    newerPayment,
  }) => {
    await stack.server.worker.drain();

    await gateway.approvePayment(newerPayment.providerRef);
    await stack.advanceTime(MINUTE);

    expect(await listPaymentStates(shipment)).toEqual(['paid', 'refunded']);
  });
});
