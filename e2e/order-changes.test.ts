import { proposeAddress, proposeWeight } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import {
  createChangeableShipment,
  getLatestChange,
  NANJING,
  SHARED_LOAD,
} from '../apps/server/test/support/order-changes';
import { getButton, getCard, getField, getText, openOrder, openSignedIn } from './support/app';
import { test } from './support/fixtures';
import { dropNextReply, FAILED_REQUEST_PATTERN } from './support/network';

async function quoteAddress(page, target, city) {
  await getButton(page, `Change address: ${target}`).click();
  await getButton(page, /^Change$/).click();
  await getField(page, 'City or market').fill(city);
  await getButton(page, new RegExp(`^${city}`))
    .first()
    .click();
  await getField(page, 'Street address').fill('5 Cold Store Road');
  await getButton(page, 'See the new price').click();
}

test('she edits a contact, and the carrier sees it', async ({ page, stack }) => {
  const shipment = await createChangeableShipment(stack);
  await openOrder(page, shipment);

  await getButton(page, 'Edit contact: Delivery').click();
  await getField(page, 'Contact name').fill('Night shift');
  await getField(page, 'Contact phone').fill('100 0000 0002转52');
  await getButton(page, 'Save').click();

  await expect(getCard(page, 'Route')).toContainText('Night shift 10000000002 ext. 52');
  expect((await shipment.carrier.api.getTrip(shipment)).stops[0].address.contactExtension).toBe(
    '52',
  );
});

test('she sees the price of a new address, which holds once the carrier agrees', async ({
  page,
  stack,
}) => {
  const shipment = await createChangeableShipment(stack);
  await openOrder(page, shipment);

  await quoteAddress(page, 'Delivery', 'Nanjing');
  await expect(page.getByRole('dialog')).toContainText('¥598.00 more');
  await getButton(page, 'Ask the carrier').click();

  await expect(getText(page, 'Waiting for the carrier to agree')).toBeVisible();
  await expect(getCard(page, 'Price')).toContainText('¥1,196.00');

  const { id: changeId } = await getLatestChange(shipment);
  await shipment.carrier.api.acceptAddressChange({ params: { ...shipment.params, changeId } });

  await expect(getCard(page, 'Route')).toContainText('5 Cold Store Road');
  await expect(getCard(page, 'Price')).toContainText('¥1,794.00');
  await expect(getCard(page, 'Changes')).toContainText('Delivery address · Changed');
});

test('a proposal whose reply is lost is sent once, and can be withdrawn', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await dropNextReply(page, 'POST', '**/changes');
  await openOrder(page, await createChangeableShipment(stack));
  await quoteAddress(page, 'Delivery', 'Nanjing');
  await getButton(page, 'Ask the carrier').click();

  await getButton(page, 'View change').click();
  await getButton(page, 'Withdraw change').click();

  await expect(getCard(page, 'Changes').getByRole('button')).toContainText('Withdrawn');
});

test('an address that the line does not serve is refused, and stays in the form', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await openOrder(page, await createChangeableShipment(stack, SHARED_LOAD));

  await quoteAddress(page, 'Pickup', 'Lhasa');

  await expect(getText(page, 'does not pick up in Lhasa')).toBeVisible();
  await getButton(page, 'Back to the address').click();
  await expect(getField(page, 'Street address')).toHaveValue('5 Cold Store Road');
});

test("a declined address leads Order Detail with the carrier's reason", async ({ page, stack }) => {
  const shipment = await createChangeableShipment(stack);
  const change = await proposeAddress(shipment, NANJING);
  await shipment.carrier.api.declineAddressChange({ ...change, body: { reason: 'Too far' } });

  await openOrder(page, shipment);

  await expect(
    page.getByRole('status').filter({ hasText: 'declined the new address' }),
  ).toContainText('Too far');
});

test('a different weight needs her on Home, and holds once she agrees', async ({ page, stack }) => {
  const shipment = await createChangeableShipment(stack, SHARED_LOAD);
  await proposeWeight(shipment, 1200);
  await openSignedIn(page, shipment.shipper);

  await getButton(getCard(page, 'Needs you'), 'Weight to confirm').click();
  await getButton(page, shipment.order.number).click();
  await expect(getText(page, '1 t → 1.2 t · ¥46.00 more')).toBeVisible();
  await getButton(page, 'Review').click();
  await getButton(page, 'Agree to ¥276.00').click();

  await expect(getCard(page, 'Price')).toContainText('¥276.00');
  await expect(getCard(page, 'Shipment')).toContainText('1.2 t');
});
