import {
  buildAddress,
  CITY_CODES,
  createMatchedShipment,
  signInShipper,
} from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { getButton, getField, getText, openTab } from './support/app';
import { test } from './support/fixtures';
import { openConnected } from './support/live-socket';

test('an address saved on another device appears', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await openConnected(page, shipper, '/addresses');

  await shipper.api.createAddress({ body: { ...buildAddress(CITY_CODES.suzhou), label: 'Depot' } });

  await expect(getButton(page, /^Depot/)).toBeVisible();
});

test('an edit is saved after another device deletes the address', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  const body = { ...buildAddress(CITY_CODES.suzhou), label: 'Depot' };
  const { id: addressId } = await shipper.api.createAddress({ body });
  await openConnected(page, shipper, '/addresses');
  await getButton(page, /^Depot/).click();
  await getField(page, 'Street address').fill('9 Canal Road');
  const refetch = page.waitForResponse('**/v1/addresses');
  await shipper.api.deleteAddress({ params: { addressId } });
  await (await refetch).finished();

  await getButton(page, /^Save$/).click();

  await expect(getButton(page, /^Depot/)).toContainText('9 Canal Road');
});

test('a covered address book shows the entries that were added meanwhile', async ({
  page,
  stack,
}) => {
  const shipper = await signInShipper(stack);
  const address = buildAddress(CITY_CODES.suzhou);
  await shipper.api.createAddress({ body: { ...address, label: 'Depot' } });
  await openConnected(page, shipper, '/addresses');
  await getButton(page, /^Depot/).click();
  const refetch = page.waitForResponse('**/v1/addresses');
  await shipper.api.createAddress({ body: { ...address, label: 'Port' } });
  await (await refetch).finished();

  await getButton(page, 'Back').click();

  await expect(getButton(page, /^(Depot|Port)/)).toHaveCount(2);
});

test('a company name changed on another device appears', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await openConnected(page, shipper, '/me');

  await shipper.api.updateProfile({ body: { companyName: 'Harbor Foods' } });

  await expect(getText(page, 'Harbor Foods').first()).toBeVisible();
});

test("an order's change refetches none of the wallet's resources", async ({ page, stack }) => {
  const { shipper, carrier, params } = await createMatchedShipment(stack);
  await openConnected(page, shipper, '/wallet');
  await openTab(page, 'Orders');
  await expect(getButton(page, 'Shanghai → Hangzhou')).toContainText('Matched');
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));

  await carrier.api.recordPickup({ params });

  await expect(getButton(page, 'Shanghai → Hangzhou')).toContainText('Picked up');
  expect(urls.filter((url) => /coupon|gift|invoice|payment|statement/.test(url))).toEqual([]);
});
