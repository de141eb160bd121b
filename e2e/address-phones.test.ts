import { bookOrder, buildAddress, CITY_CODES, signInShipper } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getField, getText, openOrder } from './support/app';
import { openDraft } from './support/booking';
import { test } from './support/fixtures';

async function savePickupPhone(page, phone) {
  await openDraft(page, { path: '/book/route/pickup' });
  await getField(page, 'Contact phone').fill(phone);
  await getButton(page, /^Save$/).click();
}

test('an extension can be typed after the phone', async ({ page }) => {
  await savePickupPhone(page, '184 0000 0031转5276');

  await expect(getText(page, '18400000031 ext. 5276')).toBeVisible();
});

test('a typed landline of 12 digits moves to the other phones', async ({ page }) => {
  await savePickupPhone(page, '0571-80001234');

  await expect(getField(page, 'Other phones')).toHaveValue('0571-80001234');
  await expect(getText(page, 'Add one of 11 digits too')).toBeVisible();
});

test('Book again copies the extension', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  const pickup = buildAddress(CITY_CODES.shanghai, { contactExtension: '5276' });
  await openOrder(page, { shipper, order: await bookOrder(stack, shipper, { pickup }) });

  await getButton(page, 'Book again').click();
  await expectHeading(page, 'Book again');
  await page.goto('/book/route');

  await expect(getText(page, 'ext. 5276')).toBeVisible();
});
