import {
  bookOrder,
  createShipmentInTransit,
  createUnloadedShipment,
  reportReadings,
  signInShipper,
} from '@coldchain/dev-server';
import { HOUR } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { getButton, getCard, openSignedIn, openTab } from './support/app';
import { test } from './support/fixtures';
import { markMessagesShown } from './support/notifications';

test.beforeEach(async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  const warmShipment = await createShipmentInTransit(stack, { shipper, reference: 'Alerted' });
  await reportReadings(stack, warmShipment, [
    [0, -12],
    [11, -12],
  ]);
  await createUnloadedShipment(stack, { shipper, reference: 'Unpaid' });
  await bookOrder(stack, shipper, { reference: 'Unmatched' });
  await stack.advanceTime(2 * HOUR);
  await bookOrder(stack, shipper, { reference: 'Newest' });

  await markMessagesShown(page, shipper);
  await openSignedIn(page, shipper);
});

test('Home shows three active shipments, problems first', async ({ page }) => {
  const shipments = getCard(page, 'Active shipments').getByRole('button');

  await expect(shipments).toHaveText([/Alerted/, /Unmatched/, /Unpaid/]);
});

test('each attention tile opens the list of its orders', async ({ page }) => {
  const referencesByTile = {
    '1 Alerts': /Alerted/,
    '1 Unmatched': /Unmatched/,
  };

  for (const [tileName, reference] of Object.entries(referencesByTile)) {
    await getButton(getCard(page, 'Needs you'), tileName).click();
    await expect(getButton(page, 'Shanghai → Hangzhou')).toHaveText([reference]);
    await openTab(page, 'Home');
  }
});

test('unpaid orders have one tile, with their amount', async ({ page }) => {
  const tiles = getCard(page, 'Needs you').getByRole('button');

  await expect(tiles).toHaveText([/Alerts/, /Unmatched/, /^¥.*Pay now · 1 order$/]);
});
