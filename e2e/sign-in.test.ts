import { MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import {
  expectHeading,
  getButton,
  getField,
  getText,
  openTab,
  seedStorage,
  submitSignIn,
} from './support/app';
import { test } from './support/fixtures';

const PHONE = '13800000000';

test('acceptance 1: a new user claims the gift, and signing in again grants no more', async ({
  page,
  stack,
}) => {
  const availableCoupons = page.getByRole('list', { name: 'Available' }).getByRole('listitem');

  await page.goto('/sign-in');
  await submitSignIn(page, stack, PHONE);
  await getButton(page, 'Claim').click();
  await openTab(page, 'Wallet');
  await expect(availableCoupons).toHaveCount(3);

  await seedStorage(page, { 'session-v1': null, 'query-cache-v1': null });
  await stack.advanceTime(MINUTE);
  await page.goto('/sign-in');
  await submitSignIn(page, stack, PHONE);
  await expectHeading(page, 'Cold Chain Freight');
  await openTab(page, 'Wallet');
  await expect(availableCoupons).toHaveCount(3);
});

test('correcting the number withdraws Code sent and its countdown', async ({ page }) => {
  await page.goto('/sign-in');
  await getField(page, 'Phone number').fill(PHONE);
  await page.getByRole('checkbox', { name: 'I have read and agree' }).check();
  await getButton(page, 'Send code').click();
  await expect(getText(page, 'Code sent to 138 0000 0000')).toBeVisible();

  await getField(page, 'Phone number').fill('13800000001');

  await expect(getText(page, 'Code sent')).toBeHidden();
  await expect(getButton(page, 'Send code')).toBeEnabled();
});
