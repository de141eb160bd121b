import { createUnloadedShipment, signInShipper } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { getButton, getField, getText, openSignedIn } from './support/app';
import { test } from './support/fixtures';
import { ENDED_SESSION_PATTERN } from './support/network';

async function requestDeletion(page, shipper) {
  await openSignedIn(page, shipper, '/me');
  await getButton(page, 'Delete account').click();
  await getButton(page.getByRole('dialog'), 'Delete account').click();
}

test('no code is sent before the user agrees to the privacy policy', async ({ page, stack }) => {
  await page.goto('/sign-in');
  await getField(page, 'Phone number').fill('13800000000');

  await getButton(page, 'Send code').click();

  await expect(page.getByRole('alert')).toContainText('Agree to the privacy policy');
  expect(stack.smsSender.outbox).toEqual([]);
});

test('deleting the account signs the device out', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(ENDED_SESSION_PATTERN);
  const shipper = await signInShipper(stack);

  await requestDeletion(page, shipper);

  await expect(getText(page, 'Sign in to continue')).toBeVisible();
  await expect(shipper.api.getProfile()).rejects.toMatchObject({ code: 'unauthorized' });
});

test('an account with an unpaid order cannot be deleted', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 409/);

  await requestDeletion(page, (await createUnloadedShipment(stack)).shipper);

  await expect(getText(page, 'Finish, pay or cancel your open orders first')).toBeVisible();
});

test('the deletion dialog reopens without its earlier refusal', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 409/);
  await requestDeletion(page, (await createUnloadedShipment(stack)).shipper);
  await expect(page.getByRole('alert')).toBeVisible();

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete account').click();

  await expect(page.getByRole('dialog')).not.toContainText('Finish, pay or cancel');
});
