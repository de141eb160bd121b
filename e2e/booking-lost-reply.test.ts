import { bookOrder, signInShipper } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getCard, getChoice, getField, getText } from './support/app';
import { listOrders, openDraft, submitOrder } from './support/booking';
import { test } from './support/fixtures';
import { dropNextReply, FAILED_REQUEST_PATTERN } from './support/network';

let shipper;

const blockLookups = (page) => page.route('**/v1/order-lookup?*', (route) => route.abort());
const pressFrequentRoute = (page) =>
  getButton(getCard(page, 'Frequent routes'), 'Shanghai').click();

async function submitWithoutAnswer(page) {
  await blockLookups(page);
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'The order may have gone through')).toBeVisible();
}

test.beforeEach(async ({ page, stack, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  shipper = await signInShipper(stack);
  await shipper.api.claimGift();
  await openDraft(page, { shipper });
});

test('a lost reply to Submit opens the order that was booked', async ({ page }) => {
  await dropNextReply(page, 'POST', '**/v1/orders');

  const order = await submitOrder(page, shipper);

  await expect(getText(page, `Order ${order.number} was submitted`)).toBeVisible();
  expect(await listOrders(shipper)).toHaveLength(1);
});

test('a request that never arrived is reported as not booked after a restart', async ({ page }) => {
  await page.route('**/v1/orders', (route) => route.abort());
  await submitWithoutAnswer(page);
  await page.unrouteAll();

  await page.reload();

  await expect(getText(page, 'This order was not booked')).toBeVisible();
  expect(await listOrders(shipper)).toEqual([]);
});

test('a refused submission is not called unconfirmed while lookups fail', async ({
  page,
  stack,
}) => {
  await expect(getCard(page, 'Price')).toContainText('−¥');
  await page.route('**/v1/orders', async (route) => {
    await bookOrder(stack, shipper, { couponId: route.request().postDataJSON().couponId });
    await route.fallback();
  });
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'That coupon is already used')).toBeVisible();
  await blockLookups(page);

  await page.goto('/');

  await expect(getButton(page, 'Continue your draft')).toBeVisible();
});

test.describe('after a lost reply and a failed lookup', () => {
  let order;

  test.beforeEach(async ({ page }) => {
    await dropNextReply(page, 'POST', '**/v1/orders');
    await submitWithoutAnswer(page);
    [order] = await listOrders(shipper);
  });

  async function submitChangedWeight(page) {
    await getButton(page, /^Goods/).click();
    await getField(page, 'Weight').fill('5000');
    await getButton(page, 'Done').click();
    await getButton(page, 'Submit').click();
  }

  async function restartWithLookups(page, editStorage = () => undefined) {
    await page.goto('/health');
    await page.evaluate(editStorage);
    await page.unrouteAll();
    await page.goto('/');
  }

  test('a reconnect opens the order', async ({ page, context }) => {
    await context.setOffline(true);
    await page.unrouteAll();

    await context.setOffline(false);

    await expect(getText(page, `Order ${order.number} was submitted`)).toBeVisible();
  });

  test('a restart names the order and clears the draft', async ({ page }) => {
    await restartWithLookups(page);

    await expect(page.getByRole('dialog', { name: 'went through' })).toContainText(order.number);
    await getButton(page, 'Close').click();
    await pressFrequentRoute(page);
    await expectHeading(page, 'Book again');
  });

  test("a draft in the first release's format is recognized as booked", async ({ page }) => {
    await restartWithLookups(page, () => {
      const draft = JSON.parse(localStorage.getItem('draft-v1'));
      delete draft.submissionKind;
      localStorage.setItem('draft-v1', JSON.stringify(draft));
    });

    await expect(page.getByRole('dialog', { name: 'went through' })).toContainText(order.number);
  });

  test('Home does not call the submission a draft', async ({ page }) => {
    await page.goto('/');

    await expect(getText(page, 'Your last order is not confirmed yet')).toBeVisible();
    await expect(getText(page, 'draft')).toBeHidden();
  });

  test('Book again says that it discards the unconfirmed input', async ({ page }) => {
    await page.goto('/');

    await pressFrequentRoute(page);

    await expect(page.getByRole('dialog')).toContainText('Continuing discards what you entered');
  });

  test('Book again creates no second order without saying so', async ({ page }) => {
    await page.goto('/');
    await pressFrequentRoute(page);
    await getButton(page, 'Continue').click();
    await getChoice(page, '21:00–24:00').click();

    await getButton(page, 'Submit').click();

    await expect(page.getByRole('dialog')).toContainText(order.number);
    expect(await listOrders(shipper)).toHaveLength(1);
  });

  test('submitting again opens the one order that was booked', async ({ page }) => {
    await submitOrder(page, shipper);

    expect(await listOrders(shipper)).toHaveLength(1);
  });

  test('submitting again after that order was cancelled books a new one', async ({ page }) => {
    await shipper.api.cancelOrder({ params: { orderId: order.id } });

    await submitOrder(page, shipper);

    expect(await listOrders(shipper)).toMatchObject([
      { status: 'pending_match' },
      { status: 'cancelled' },
    ]);
  });

  test('submitting an edited draft says that the earlier version was booked', async ({ page }) => {
    await submitChangedWeight(page);

    await expect(page.getByRole('dialog', { name: 'Your changes are not booked' })).toContainText(
      order.number,
    );
    expect(await listOrders(shipper)).toHaveLength(1);
  });

  test('the edited draft can still be booked as a second order', async ({ page }) => {
    await submitChangedWeight(page);

    await getButton(page, 'Return to the draft').click();

    expect(await submitOrder(page, shipper)).toMatchObject({ weightKg: 5000 });
  });
});
