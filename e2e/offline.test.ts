import {
  bookOrder,
  createOperationsClient,
  createUnloadedShipment,
  generatePhone,
  signInShipper,
} from '@coldchain/dev-server';
import { DEFAULT_CONFIG, MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getField, getText, openSignedIn } from './support/app';
import { test } from './support/fixtures';
import {
  blockApiRequests,
  FAILED_REQUEST_PATTERN,
  interceptSocket,
  waitForStoredCache,
} from './support/network';

const LAST_UPDATED = /Last updated \d+ \w{3} \d\d:\d\d/;
const ROUTE = 'Shanghai → Hangzhou';

test.beforeEach(({ expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
});

test('acceptance 11: offline, an order viewed earlier shows "Last updated" and Pay is disabled', async ({
  page,
  context,
  stack,
}) => {
  const { shipper } = await createUnloadedShipment(stack);
  await openSignedIn(page, shipper, '/orders');
  await getButton(page, ROUTE).click();
  await expect(getButton(page, /^Pay ¥/)).toBeEnabled();
  await getButton(page, /^Back$/).click();

  await context.setOffline(true);
  await getButton(page, ROUTE).click();

  await expectHeading(page, 'Unloaded');
  await expect(getText(page, LAST_UPDATED)).toBeVisible();
  await expect(getButton(page, /^Pay ¥/)).toBeDisabled();
});

test.describe('after a restart with the API unreachable', () => {
  let shipper;

  test.beforeEach(async ({ page, stack }) => {
    shipper = await signInShipper(stack);
    const order = await bookOrder(stack, shipper);
    const socket = await interceptSocket(page);
    await openSignedIn(page, shipper, '/orders');
    await getButton(page, ROUTE).click();
    await waitForStoredCache(page, JSON.stringify(['order', order.id]));
    await socket.block();
    await blockApiRequests(page);
  });

  test('a valid session is kept, and the cached list shows "Last updated"', async ({ page }) => {
    await page.goto('/orders');

    await expect(getText(page, LAST_UPDATED)).toBeVisible();
    await expect(getButton(page, ROUTE)).toBeVisible();
  });

  test('the cached detail shows "Last updated"', async ({ page }) => {
    await page.reload();

    await expect(getText(page, LAST_UPDATED)).toBeVisible();
    await expectHeading(page, 'Finding a truck');
  });

  test('an expired session is dropped', async ({ page, browserClock }) => {
    await browserClock.setSystemTime(Date.parse(shipper.expiresAt) + MINUTE);

    await page.reload();

    await expect(getText(page, 'Sign in to continue')).toBeVisible();
  });
});

test('sign-in says that it is unavailable while the API is unreachable', async ({ page }) => {
  await blockApiRequests(page);
  await page.goto('/sign-in');

  await getField(page, 'Phone number').fill(generatePhone());
  await page.getByRole('checkbox').check();
  await getButton(page, 'Send code').click();

  await expect(page.getByRole('alert')).toHaveText('Sign-in unavailable, retry');
});

test('a config override reaches the app and stays cached', async ({ page, stack }) => {
  const rates = { ...DEFAULT_CONFIG.rates, receiptReturnFen: 3456 };
  await createOperationsClient(stack).setConfigOverride({ body: { rates } });
  await page.goto('/');
  await waitForStoredCache(page, '"receiptReturnFen":3456');
  await blockApiRequests(page);

  await page.goto('/book/extras');

  await expect(getText(page, '¥34.56')).toBeVisible();
});
