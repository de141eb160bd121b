import {
  createOperationsClient,
  createUnloadedShipment,
  signInShipper,
} from '@coldchain/dev-server';
import { DAY, formatYuan } from '@coldchain/domain';
import { expect } from '@playwright/test';

import {
  completeCheckout,
  expectHeading,
  getButton,
  getField,
  getText,
  openSignedIn,
} from './support/app';
import { goToNextStep, openDraft, submitOrder } from './support/booking';
import { test } from './support/fixtures';
import { getMessageBanner, openSynced } from './support/notifications';

test('a reminder states the amount and when booking pauses', async ({ page, stack }) => {
  const { shipper, order } = await createUnloadedShipment(stack);
  await openSynced(page, shipper, '/');

  await stack.advanceTime(DAY);

  await expect(getMessageBanner(page)).toContainText(
    `${formatYuan(order.finalFen)} is unpaid on this order. Pay by`,
  );
});

test('the first step states a pause and leads to the payment that ends it', async ({
  page,
  stack,
}) => {
  const { shipper, order } = await createUnloadedShipment(stack);
  await stack.advanceTime(7 * DAY);
  await openSignedIn(page, shipper, '/book/service');
  await expect(getText(page, `${formatYuan(order.finalFen)} is overdue`)).toBeVisible();

  await getButton(page, `Pay order ${order.number}`).click();
  await completeCheckout(page, 'Approve');
  await expectHeading(page, 'Settled');
  await getButton(page, /^Back$/).click();

  await expectHeading(page, 'Service');
  await expect(getText(page, 'Booking is paused')).toHaveCount(0);
});

test('the declared value field states the limit', async ({ page }) => {
  await openDraft(page, { path: '/book/extras' });

  await getField(page, 'Declared value').fill('10000万');
  await getButton(page, 'Next').click();

  await expect(getText(page, 'You can declare at most ¥1,000,000.00')).toBeVisible();
  await getField(page, 'Declared value').fill('100万');
  await goToNextStep(page, 'Coupon');
});

test('an account with an exception books above the default limit', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await createOperationsClient(stack).setTermExceptions({
    params: { accountId: shipper.user.id },
    body: { exceptions: { maxDeclaredValueFen: 300_000_000 }, reason: 'Ships tuna' },
  });

  await openDraft(page, { shipper, declaredValueYuan: '300万' });

  expect(await submitOrder(page, shipper)).toMatchObject({ declaredValueFen: 300_000_000 });
});
