import { createUnloadedShipment } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { getText, openSignedIn } from './support/app';
import { test } from './support/fixtures';

test("the page that the phone opens sends its origin as the checkout's Referer", async ({
  page,
  stack,
}) => {
  const { shipper, params } = await createUnloadedShipment(stack);
  const { providerRef } = await shipper.api.startPayment({
    params,
    body: { provider: 'wechat_pay' },
  });
  const checkoutRequest = page.waitForRequest(/\/dev\/checkout/);

  await page.goto(`/v1/wechat-pay/checkouts/${providerRef}?returnTo=app`, { waitUntil: 'commit' });
  // Closing a page in the middle of a navigation can hang.
  await page.waitForURL(/\/dev\/checkout/);

  expect((await checkoutRequest).headers().referer).toBe(`${stack.getUrl()}/`);
});

test('a desktop browser says where WeChat Pay works, and does not offer it', async ({
  page,
  stack,
}) => {
  const { shipper } = await createUnloadedShipment(stack);

  await openSignedIn(page, shipper, '/unpaid-orders');

  await expect(getText(page, 'For WeChat Pay, use the app')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/Alipay/, /bank transfer/i]);
});
