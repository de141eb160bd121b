import { DEFAULT_INVOICE_TITLE, signInShipper } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { getButton, getCard, getField, getText, openSignedIn } from './support/app';
import { test } from './support/fixtures';

test('a short tax ID blocks saving, but a failed checksum only warns', async ({ page, stack }) => {
  await openSignedIn(page, await signInShipper(stack), '/invoice-titles');
  await getButton(page, 'Add title').click();
  await getField(page, 'Invoice title').fill('Example Foods');

  await getField(page, 'Tax ID').fill('91350203');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'A tax ID has 18 letters or digits')).toBeVisible();

  await getField(page, 'Tax ID').fill('9135 0203 m000 1qkt 19');
  await expect(getText(page, 'Check this number')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getCard(page, 'Example Foods')).toContainText('91350203M0001QKT19');
});

test('a saved title can be edited and then deleted', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await shipper.api.createInvoiceTitle({ body: DEFAULT_INVOICE_TITLE });
  await openSignedIn(page, shipper, '/invoice-titles');

  await getButton(page, 'Edit title').click();
  await getField(page, 'Invoice title').fill('Example Foods');
  await getButton(page, 'Save').click();
  await getButton(getCard(page, 'Example Foods'), 'Delete title').click();
  await getButton(page, /^Delete$/).click();

  await expect(getText(page, 'No invoice titles')).toBeVisible();
});
