import { createUnloadedShipment, signInShipper } from '@coldchain/dev-server';
import { formatYuan, MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import {
  completeCheckout,
  expectHeading,
  getButton,
  getText,
  openOrder,
  openSignedIn,
} from './support/app';
import { test } from './support/fixtures';

test('acceptance 7: paying the final price of an unloaded order settles it', async ({
  page,
  stack,
}) => {
  const shipper = await signInShipper(stack);
  const [coupon] = await shipper.api.claimGift();
  const shipment = await createUnloadedShipment(stack, { shipper, couponId: coupon.id });
  const { finalFen } = shipment.order;
  await openOrder(page, shipment);

  await getButton(page, `Pay ${formatYuan(finalFen)}`).click();
  await completeCheckout(page, 'Approve');

  await expectHeading(page, 'Settled');
  expect(stack.paymentGateway.listEntries()).toMatchObject([{ amountFen: finalFen }]);
});

test('acceptance 8: a failed payment leaves the order unloaded and offers Retry', async ({
  page,
  stack,
}) => {
  await openOrder(page, await createUnloadedShipment(stack));

  await getButton(page, /^Pay ¥/).click();
  await completeCheckout(page, 'Decline');

  await expect(getText(page, 'The payment failed')).toBeVisible();
  await expectHeading(page, 'Unloaded');
  await expect(getButton(page, 'Retry')).toBeEnabled();
});

test('after one account fails to pay, another pays through a new checkout', async ({
  page,
  stack,
}) => {
  await openOrder(page, await createUnloadedShipment(stack));
  await getButton(page, /^Pay ¥/).click();
  await completeCheckout(page, 'Insufficient balance');
  await expect.poll(stack.paymentGateway.listEntries).toMatchObject([{ hasPayer: true }]);
  await expect(getText(page, 'To use another Alipay account')).toBeVisible();

  await getButton(page, /^Pay ¥/).click();
  await completeCheckout(page, 'Approve');

  await expectHeading(page, 'Settled');
  expect(stack.paymentGateway.listEntries()).toMatchObject([
    { isClosed: true },
    { status: { state: 'paid' } },
  ]);
});

test('the inbox states the amount and the reason of a refund', async ({ page, stack }) => {
  const { shipper, params } = await createUnloadedShipment(stack);
  const payment = await shipper.api.startPayment({ params });
  await openSignedIn(page, shipper, '/inbox');

  await stack.paymentGateway.approvePayment(payment.providerRef, 12_300);
  await stack.advanceTime(MINUTE);

  await expect(getButton(page, 'Refund sent').last()).toContainText(/¥123\.00.*did not match/);
});
