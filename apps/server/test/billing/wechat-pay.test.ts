import { MINUTE } from '@coldchain/domain';
import { describe, expect, vi } from 'vitest';

import { expectErrorCode } from '../support/fixtures';
import {
  adjustShipment,
  confirmPayment,
  GATEWAY_ERROR,
  paymentTest,
  startPayment,
} from '../support/payments';

const test = paymentTest.extend({
  gateway: ({ stack }, use) => use(stack.paymentGateways.wechat_pay),
  async payment({ shipment }, use) {
    const { shipper, params } = shipment;
    await use(await shipper.api.startPayment({ params, body: { provider: 'wechat_pay' } }));
  },
});

async function loadPage(stack, { providerRef }, returnTo = 'app') {
  const input = { params: { providerRef }, query: { returnTo } };
  return (await stack.createClient().getWechatPayPage(input)).text();
}

describe('the checkout page', () => {
  test("opens the provider's URL after more than five minutes", async ({ stack, payment }) => {
    await stack.advanceTime(29 * MINUTE);

    expect(await loadPage(stack, payment)).toContain('/dev/checkout?returnTo=app&amp;');
  });

  test('of an expired payment links back to the app', async ({ stack, shipment, payment }) => {
    await stack.advanceTime(30 * MINUTE);

    expect(await loadPage(stack, payment)).toContain(
      `href="coldchain://orders/${shipment.order.id}"`,
    );
  });

  test('of a superseded payment opens no checkout', async ({ stack, shipment, payment }) => {
    await startPayment(shipment);

    expect(await loadPage(stack, payment, 'web')).toContain(`href="/orders/${shipment.order.id}"`);
  });

  test('says so if the gateway fails', async ({ stack, gateway, payment }) => {
    vi.spyOn(gateway, 'createProviderUrl').mockRejectedValue(GATEWAY_ERROR);

    expect(await loadPage(stack, payment)).toContain('WeChat Pay did not open');
  });

  test("is not found for another provider's payment", async ({ stack, shipment }) => {
    await expectErrorCode(loadPage(stack, await startPayment(shipment)), 'not_found');
  });
});

describe('a refund that the gateway is processing', () => {
  test.beforeEach(async ({ stack, gateway, shipment, payment }) => {
    await gateway.approvePayment(payment.providerRef);
    await confirmPayment(shipment, payment);
    vi.spyOn(gateway, 'refund').mockResolvedValueOnce({ state: 'processing' });
    await adjustShipment(stack, shipment, -100);
    await stack.server.worker.drain();
  });

  test('is still owed', async ({ shipment }) => {
    expect(await shipment.shipper.api.getLedger(shipment)).toMatchObject({
      refundedFen: 0,
      refundDueFen: 100,
    });
  });

  test('succeeds at a later poll', async ({ stack, shipment }) => {
    await stack.advanceTime(MINUTE);

    expect((await shipment.shipper.api.getLedger(shipment)).refundedFen).toBe(100);
  });
});
