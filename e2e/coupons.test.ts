import { buildCouponGrant, createOperationsClient, signInShipper } from '@coldchain/dev-server';
import { addMs, MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { getButton, getChoice, getText, openSignedIn, openTab } from './support/app';
import { test } from './support/fixtures';
import { dropNextReply, FAILED_REQUEST_PATTERN } from './support/network';

const getCoupons = (page, name) => page.getByRole('list', { name }).getByRole('listitem');

test.beforeEach(({ expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
});

test('a claim whose reply is lost shows the coupons', async ({ page, stack }) => {
  await openSignedIn(page, await signInShipper(stack), '/gift');
  await dropNextReply(page, 'POST', '**/gift/claim');

  await getButton(page, 'Claim').click();

  await expect(getText(page, 'Your welcome coupons are in your Wallet').first()).toBeVisible();
  await openTab(page, 'Wallet');
  await expect(getCoupons(page, 'Available')).toHaveCount(3);
});

test('the Wallet shows ten coupons, and more on request', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  for (let count = 0; count < 11; count += 1) {
    await createOperationsClient(stack).grantCoupons({
      body: buildCouponGrant([shipper.accountId]),
    });
  }
  await openSignedIn(page, shipper, '/wallet');
  await expect(getCoupons(page, 'Available')).toHaveCount(10);

  await getButton(page, 'Show more').click();

  await expect(getCoupons(page, 'Available')).toHaveCount(11);
  await expect(getButton(page, 'Show more')).toBeHidden();
});

test('the Wallet points to an unclaimed gift', async ({ page, stack }) => {
  await openSignedIn(page, await signInShipper(stack), '/wallet');

  await expect(getText(page, 'once you claim the gift')).toBeVisible();
});

for (const path of ['/v1/coupons', '/v1/gift']) {
  test(`the Wallet offers Retry when ${path} fails`, async ({ page, stack }) => {
    const json = { error: { code: 'internal', message: 'Injected failure' } };
    await page.route(`**${path}`, async (route) =>
      route.fulfill({ response: await route.fetch(), status: 500, json }),
    );

    await openSignedIn(page, await signInShipper(stack), '/wallet');

    await expect(getButton(page, 'Retry')).toBeVisible();
    await expect(getText(page, 'No coupons')).toBeHidden();
  });
}

test('a coupon that expired after it was fetched is listed as expired', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  const [coupon] = await shipper.api.claimGift();
  const json = [{ ...coupon, expiresAt: addMs(stack.clock.now(), -MINUTE) }];
  await page.route('**/v1/coupons', async (route) =>
    route.fulfill({ response: await route.fetch(), json }),
  );
  await openSignedIn(page, shipper, '/wallet');

  await getChoice(page, 'Expired').click();

  await expect(getCoupons(page, 'Expired')).toHaveCount(1);
});
