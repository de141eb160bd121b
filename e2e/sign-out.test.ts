import { createShipmentInTransit, signInShipper } from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { getButton, getText, openSignedIn } from './support/app';
import { test } from './support/fixtures';
import { blockApiRequests, ENDED_SESSION_PATTERN, FAILED_REQUEST_PATTERN } from './support/network';
import { getAlertBanner, reportExcursion } from './support/notifications';

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function signOut(page) {
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getText(page, 'Sign in to continue')).toBeVisible();
}

function waitForRevocation(shipper) {
  return expect.poll(() => shipper.api.getProfile().catch(({ code }) => code)).toBe('unauthorized');
}

test.beforeEach(({ expectedConsoleErrors }) => {
  expectedConsoleErrors.push(ENDED_SESSION_PATTERN);
});

test('signing out leaves no account data on the device', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const { shipper, order } = shipment;
  await reportExcursion(stack, shipment);
  await openSignedIn(page, shipper, '/me');
  await expect(getAlertBanner(page)).toBeVisible();
  await expect.poll(() => readStorage(page)).toContain(shipper.user.phone);

  await signOut(page);

  await expect(getAlertBanner(page)).toBeHidden();
  for (const text of [shipper.token, shipper.user.phone, order.number, 'last-message-seq']) {
    await expect.poll(() => readStorage(page)).not.toContain(text);
  }
});

test('signing out offline revokes the token once the network is back', async ({
  page,
  context,
  browserClock,
  stack,
}) => {
  const shipper = await signInShipper(stack);
  await openSignedIn(page, shipper, '/me');
  await expect(getButton(page, 'Edit company name')).toBeVisible();
  await context.setOffline(true);

  await signOut(page);
  await context.setOffline(false);
  await browserClock.fastForward(MINUTE);

  await waitForRevocation(shipper);
});

test.describe('signing out while the server is unreachable', () => {
  test.beforeEach(({ page, expectedConsoleErrors }) => {
    expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
    return blockApiRequests(page);
  });

  async function signInAndOut(page, stack) {
    const shipper = await signInShipper(stack);
    await openSignedIn(page, shipper, '/me');
    await signOut(page);
    return shipper;
  }

  test("leaves no token's signature on the device", async ({ page, stack }) => {
    const { token } = await signInAndOut(page, stack);

    expect(await readStorage(page)).not.toContain(token.split('.').at(-1));
  });

  test('revokes the token of each such session after a restart', async ({ page, stack }) => {
    const shippers = [await signInAndOut(page, stack), await signInAndOut(page, stack)];
    await page.goto('/health');

    await page.unrouteAll();
    await page.goto('/');

    await Promise.all(shippers.map(waitForRevocation));
  });

  test('revokes only the old token after another sign-in', async ({ page, stack }) => {
    const oldSession = await signInAndOut(page, stack);
    await stack.advanceTime(MINUTE);
    await openSignedIn(page, await signInShipper(stack, oldSession.user.phone), '/me');

    await page.unrouteAll();
    await page.reload();

    await waitForRevocation(oldSession);
    await expect.poll(() => readStorage(page)).not.toContain(oldSession.token.split('.')[1]);
    await expect(getButton(page, 'Edit company name')).toBeVisible();
  });
});
