import { createOperationsClient, generatePhone, signInShipper } from '@coldchain/dev-server';
import { DEFAULT_CONFIG } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getCard, getField, getText, submitSignIn } from './support/app';
import { listOrders, openDraft, setLegDistance, submitOrder } from './support/booking';
import { test } from './support/fixtures';
import { FAILED_REQUEST_PATTERN } from './support/network';

test.beforeEach(({ stack }) => setLegDistance(stack, 200));

test('a guest gets a price, signs in at Submit and returns to the draft', async ({
  page,
  stack,
}) => {
  await openDraft(page);
  await expect(getCard(page, 'Price')).toContainText('Total¥1,196.00');

  await getButton(page, 'Submit').click();
  await submitSignIn(page, stack, generatePhone());
  await getButton(page, 'Claim').click();
  await expect(getCard(page, 'Price')).toContainText('Total¥1,096.00');
  await getButton(page, 'Submit').click();

  await expectHeading(page, 'Finding a truck');
});

test('a changed price stops the submission and is shown', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 409/);
  const shipper = await signInShipper(stack);
  await openDraft(page, { shipper });
  const rates = { ...DEFAULT_CONFIG.rates, bandFactor: { frozen: 2, chilled: 1, fresh: 1 } };
  const changeRatesFirst = async (route) => {
    await createOperationsClient(stack).setConfigOverride({ body: { rates } });
    await route.continue();
  };
  await page.route('**/v1/orders', changeRatesFirst);

  await getButton(page, 'Submit').click();

  await expect(page.getByRole('alert')).toContainText('The price has changed to ¥2,080.00');
  await expect(getCard(page, 'Price')).toContainText('Total¥2,080.00');
  expect(await listOrders(shipper)).toEqual([]);
});

test('Submit is disabled offline, with a banner', async ({ page, context }) => {
  await openDraft(page);
  await expect(getButton(page, 'Switch to')).toBeVisible();

  await context.setOffline(true);

  await expect(getText(page, 'You are offline. Reconnect to continue.')).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeDisabled();
});

test.describe('after a lost response', () => {
  let shipper;

  test.beforeEach(async ({ page, stack, expectedConsoleErrors }) => {
    expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
    shipper = await signInShipper(stack);
    await shipper.api.claimGift();
    await openDraft(page, { shipper });
    await page.route('**/v1/orders', (route) => route.fetch().then(() => route.abort()));
    await getButton(page, 'Submit').click();
    await expect(page.getByRole('alert')).toContainText('Cannot reach the server');
    await page.unrouteAll();
  });

  async function submitChangedWeight(page) {
    await getButton(page, /^Goods/).click();
    await getField(page, 'Weight').fill('5000');
    await getButton(page, 'Done').click();
    await getButton(page, 'Submit').click();
  }

  test('submitting again opens the one order that was booked', async ({ page }) => {
    await submitOrder(page, shipper);

    expect(await listOrders(shipper)).toHaveLength(1);
  });

  test('submitting an edited draft says that the earlier version was booked', async ({ page }) => {
    await submitChangedWeight(page);

    const dialog = page.getByRole('dialog', { name: 'Your changes are not booked' });
    await expect(dialog).toContainText('4 t');
    const orders = await listOrders(shipper);
    expect(orders).toHaveLength(1);
    await expect(dialog).toContainText(orders[0].number);
  });

  test('the edited draft can still be booked as a second order', async ({ page }) => {
    await submitChangedWeight(page);

    await getButton(page, 'Return to the draft').click();

    expect(await submitOrder(page, shipper)).toMatchObject({ weightKg: 5000 });
  });
});
