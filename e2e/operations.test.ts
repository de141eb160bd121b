import { buildCouponGrant, createOperationsClient, signInShipper } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getText } from './support/app';
import { openDraft, submitOrder } from './support/booking';
import { test } from './support/fixtures';
import { getMessageBanner, markMessagesShown, openSynced } from './support/notifications';

const REASON = 'The business license has expired';

const buildSuspensionInput = ({ user }) => ({
  params: { accountId: user.id },
  body: { reason: REASON },
});
const getCoupons = (page) => page.getByRole('list', { name: 'Available' }).getByRole('listitem');

test("a coupon's message opens the coupons, which update live", async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  const grantCoupon = () =>
    createOperationsClient(stack).grantCoupons({ body: buildCouponGrant([shipper.user.id]) });
  await openSynced(page, shipper, '/orders');

  await grantCoupon();
  await getText(getMessageBanner(page), /^¥50\.00 off · On any order/).click();

  await expect(getCoupons(page)).toHaveCount(1);
  await grantCoupon();
  await expect(getCoupons(page)).toHaveCount(2);
  await page.goBack();
  await expectHeading(page, 'Orders');
});

test('a suspension shows its reason on Home and in the inbox', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await openSynced(page, shipper, '/');

  await createOperationsClient(stack).suspendShipper(buildSuspensionInput(shipper));
  await getText(getMessageBanner(page), 'Account suspended').click();

  await expectHeading(page, 'Inbox');
  await expect(getText(page, REASON)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Get help')).toBeVisible();
  await expect(getText(page, REASON)).toBeVisible();
});

test('a suspended shipper submits her draft once she is reinstated', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  const operations = createOperationsClient(stack);
  await operations.suspendShipper(buildSuspensionInput(shipper));
  await markMessagesShown(page, shipper);
  await openDraft(page, { shipper });
  await expect(getText(page, REASON)).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeHidden();

  await operations.reinstateShipper(buildSuspensionInput(shipper));

  expect((await submitOrder(page, shipper)).status).toBe('pending_match');
});
