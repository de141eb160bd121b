import {
  bookOrder,
  buildAddress,
  CITY_CODES,
  createShipmentInTransit,
  signInShipper,
} from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { getButton, getText, openSignedIn } from './support/app';
import { test } from './support/fixtures';
import {
  blockApiRequests,
  FAILED_REQUEST_PATTERN,
  interceptSocket,
  waitForStoredCache,
} from './support/network';
import { markMessagesShown, reportExcursion } from './support/notifications';

const getSwitch = (page) => page.getByRole('switch', { name: 'Compact list' });

test('a short list does not offer the compact form', async ({ page, stack }) => {
  const { shipper, order } = await createShipmentInTransit(stack);

  await openSignedIn(page, shipper, '/orders');

  await expect(getButton(page, order.number)).toBeVisible();
  await expect(getSwitch(page)).toHaveCount(0);
});

test('a compact row has the consignee, plate and temperature, also after an offline restart', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  const shipper = await signInShipper(stack);
  for (let count = 0; count < 9; count += 1) await bookOrder(stack, shipper);
  const stops = [buildAddress(CITY_CODES.hangzhou, { contactName: '城西门店' })];
  const pickup = buildAddress(CITY_CODES.beijing);
  const shipment = await createShipmentInTransit(stack, { shipper, pickup, stops });
  await reportExcursion(stack, shipment);
  await markMessagesShown(page, shipper);
  const socket = await interceptSocket(page);
  await openSignedIn(page, shipper, '/orders');
  const rowText = new RegExp(`${shipment.order.plate}.*12\\.0°C.*Temperature exception`);

  await getSwitch(page).click();

  await expect(getButton(page, '城西门店')).toContainText(rowText);

  await waitForStoredCache(page, '城西门店');
  await blockApiRequests(page);
  await socket.block();
  await page.reload();

  await expect(getText(page, 'Last updated')).toBeVisible();
  await expect(getButton(page, '城西门店')).toContainText(rowText);
});
