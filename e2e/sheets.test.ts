import { signInShipper } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { getButton, getField, openSignedIn } from './support/app';
import { test } from './support/fixtures';

test.beforeEach(async ({ page, stack }) => {
  await openSignedIn(page, await signInShipper(stack), '/me');
  await getButton(page, 'Edit company name').click();
  await expect(getButton(page, 'Close')).toBeEnabled();
});

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await page.mouse.click(100, 20);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a swipe down from the header closes a sheet', async ({ page }) => {
  const sheet = page.getByTestId('sheet');
  // Unlike `boundingBox`, this waits for the opening animation to end.
  await sheet.hover();
  const { y } = await sheet.boundingBox();

  await page.mouse.move(180, y + 10);
  await page.mouse.down();
  await page.mouse.move(180, y + 160, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('typed text survives a tap on the backdrop', async ({ page }) => {
  await getField(page, 'Company name').fill('示例食品');

  await page.mouse.click(100, 20);
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Company name')).toHaveValue('示例食品');
});
