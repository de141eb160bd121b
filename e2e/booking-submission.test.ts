import { createOperationsClient, generatePhone, signInShipper } from '@coldchain/dev-server';
import { DEFAULT_CONFIG } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getCard, getText, submitSignIn } from './support/app';
import { listOrders, openDraft, setLegDistance } from './support/booking';
import { test } from './support/fixtures';

test.beforeEach(({ stack }) => setLegDistance(stack, 200));

test('a guest gets a price, signs in at Submit and returns to the draft', async ({
  page,
  stack,
}) => {
  await openDraft(page);
  await expect(getCard(page, 'Price')).toContainText('Total¥1,196.00');

  await getButton(page, 'Submit').click();
  await submitSignIn(page, stack, generatePhone());
  await getButton(page, /^Claim$/).click();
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
