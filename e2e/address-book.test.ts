import { buildAddress, CITY_CODES, signInShipper } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getCard, getField, getText, openSignedIn } from './support/app';
import { test } from './support/fixtures';

async function openWithSavedAddress(page, stack, path) {
  const shipper = await signInShipper(stack);
  const address = buildAddress(CITY_CODES.suzhou, { text: '8 Harbor Road' });
  await shipper.api.createAddress({ body: { ...address, label: 'Main store' } });
  await openSignedIn(page, shipper, path);
}

async function fillAddress(page) {
  await getField(page, 'Paste a message').fill('孙启岚 13500000001 山东省青岛市城阳区瑞霜路18号');
  await getButton(page, 'Fill in the fields').click();
  await expect(getText(page, 'Check it before you save')).toBeVisible();
}

test('a new address appears in the book', async ({ page, stack }) => {
  await openSignedIn(page, await signInShipper(stack), '/addresses');

  await getButton(page, 'Add address').click();
  await fillAddress(page);
  await getField(page, 'Label').fill('Port');
  await getButton(page, /^Save$/).click();

  await expect(getButton(page, /^Port/)).toContainText('瑞霜路18号');
});

test('the book shows an edit', async ({ page, stack }) => {
  await openWithSavedAddress(page, stack, '/addresses');

  await getButton(page, /^Main store/).click();
  await getField(page, 'Street address').fill('9 Canal Road');
  await getButton(page, /^Save$/).click();

  await expect(getButton(page, /^Main store/)).toContainText('9 Canal Road');
});

test('an address is deleted after confirmation', async ({ page, stack }) => {
  await openWithSavedAddress(page, stack, '/addresses');

  await getButton(page, 'Delete Main store').click();
  await getButton(page.getByRole('dialog'), /^Delete$/).click();

  await expect(getText(page, 'No saved addresses')).toBeVisible();
});

test('a saved address that matches the search is chosen in one tap', async ({ page, stack }) => {
  await openWithSavedAddress(page, stack, '/book/route/pickup');

  await getField(page, 'City or market').fill('main');
  await getButton(getCard(page, 'Saved addresses'), /^Main store/).click();

  await expectHeading(page, 'Pickup and drop-off');
  await expect(getText(page, '8 Harbor Road')).toBeVisible();
});

test('an address entered while booking can be added to the book', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await openSignedIn(page, shipper, '/book/route/pickup');

  await fillAddress(page);
  await page.getByRole('switch', { name: 'Add to address book' }).click();
  await getButton(page, /^Save$/).click();

  await expectHeading(page, 'Pickup and drop-off');
  expect(await shipper.api.listAddresses()).toMatchObject([{ text: '瑞霜路18号' }]);
});
