import { signInShipper } from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getField, getText, submitSignIn } from './support/app';
import { goToNextStep, openDraft } from './support/booking';
import { test } from './support/fixtures';

const getDraftLink = (page) => getButton(page, 'Continue your draft');
const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('Home resumes a draft at the furthest step that it reached', async ({ page }) => {
  await openDraft(page, { path: '/book/window' });
  await goToNextStep(page, 'Extra services');
  await getButton(page, /^Back$/).click();
  await page.goto('/');
  await expect(getDraftLink(page)).toContainText('Shanghai → Hangzhou');

  await getDraftLink(page).click();

  await expectHeading(page, 'Extra services');
});

test('a draft stored without a step resumes at its first incomplete one', async ({ page }) => {
  await openDraft(page, { path: '/', pieces: '' });

  await getDraftLink(page).click();

  await expect(getField(page, 'Weight')).toHaveValue('4000');
});

test('Home clears a draft after asking', async ({ page }) => {
  await openDraft(page, { path: '/' });

  await getButton(page, 'Clear draft').click();
  await getButton(page.getByRole('dialog'), 'Clear draft').click();

  await expect(getDraftLink(page)).toBeHidden();
  await page.goto('/book/goods');
  await expect(getField(page, 'Weight')).toHaveValue('');
});

for (const action of ['Sign out', 'Delete account']) {
  test(`${action} erases the draft`, async ({ page, stack, expectedConsoleErrors }) => {
    expectedConsoleErrors.push(/status of 401/);
    await openDraft(page, { shipper: await signInShipper(stack), path: '/me', reference: 'PO-77' });

    await getButton(page, action).click();
    await getButton(page.getByRole('dialog'), action).click();

    await expect(getText(page, 'Sign in to continue')).toBeVisible();
    await expect.poll(() => readStorage(page)).not.toContain('PO-77');
    await expect(page.getByRole('dialog')).toBeHidden();
  });
}

test.describe('after the session has expired', () => {
  let shipper;

  test.beforeEach(async ({ page, stack, expectedConsoleErrors }) => {
    expectedConsoleErrors.push(/status of 401/);
    shipper = await signInShipper(stack);
    await shipper.api.claimGift();
    await stack.advanceTime(Date.parse(shipper.expiresAt) - Date.parse(stack.clock.now()) + MINUTE);
    await openDraft(page, { shipper, path: '/book/goods' });
    await expect(page.getByRole('dialog', { name: 'Your session has expired' })).toContainText(
      'is kept',
    );
    await getButton(page, 'Sign in again').click();
  });

  test('the same account gets its draft back, also after a restart', async ({ page, stack }) => {
    await page.reload();

    await submitSignIn(page, stack, shipper.user.phone);

    await expect(getDraftLink(page)).toContainText('Shanghai → Hangzhou');
  });

  test('another account does not see the draft', async ({ page, stack }) => {
    const otherShipper = await signInShipper(stack);
    await otherShipper.api.claimGift();
    await stack.advanceTime(MINUTE);

    await submitSignIn(page, stack, otherShipper.user.phone);

    await expect(getField(page, 'Weight')).toHaveValue('');
  });
});
