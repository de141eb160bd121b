import {
  bookOrder,
  createCarrier,
  createMatchedShipment,
  createShipmentInTransit,
  registerVehicle,
  reportReadings,
  signInShipper,
} from '@coldchain/dev-server';
import { formatYuan, HOUR, MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import {
  expectHeading,
  getButton,
  getCard,
  getChoice,
  getText,
  openOrder,
  openSignedIn,
  openTab,
} from './support/app';
import { test } from './support/fixtures';
import { FAILED_REQUEST_PATTERN } from './support/network';

async function openUnmatchedOrder(page, stack, elapsedMs) {
  await registerVehicle(await createCarrier(stack));
  const shipper = await signInShipper(stack);
  const order = await bookOrder(stack, shipper);
  await stack.advanceTime(elapsedMs);
  await openOrder(page, { shipper, order });
  return order;
}

test('acceptance 5: cancelling a matched order returns its coupon', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  const [coupon] = await shipper.api.claimGift();
  await openOrder(page, await createMatchedShipment(stack, { shipper, couponId: coupon.id }));

  await getButton(page, 'Cancel order').click();
  await getButton(page.getByRole('dialog'), 'Cancel order').click();

  await expectHeading(page, 'Cancelled');
  await getButton(page, 'Back').click();
  await openTab(page, 'Wallet');
  await expect(page.getByRole('list', { name: 'Available' })).toContainText('¥20.00');
});

test('an order unmatched for two hours can be raised by 10%', async ({ page, stack }) => {
  const { quoteFen } = await openUnmatchedOrder(page, stack, 2 * HOUR);

  await getButton(page, 'Raise offer').click();
  await getChoice(page, '+10%').click();
  await getButton(page, 'Confirm raise').click();

  await expect(getCard(page, 'Price')).toContainText(
    formatYuan(quoteFen + Math.round(quoteFen / 10)),
  );
});

test('an order whose window passed unmatched takes a new window', async ({ page, stack }) => {
  await openUnmatchedOrder(page, stack, 9 * HOUR);

  await getButton(page, /^Choose a new time/).click();
  await getChoice(page, 'Tomorrow').click();
  await getChoice(page, '09:00–12:00').click();
  await getButton(page, 'Confirm time').click();

  await expect(getCard(page, 'Shipment')).toContainText('09:00–12:00');
});

test("15 minutes without a reading, by the server's clock, shows Sensor offline", async ({
  page,
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);
  await openOrder(page, shipment);
  await reportReadings(stack, shipment, [[0, -20]]);
  await expect(getCard(page, 'Temperature')).toContainText('In range');

  await stack.advanceTime(15 * MINUTE);
  stack.server.broadcastTime();

  await expect(getText(page, 'Sensor offline')).toBeVisible();
});

test('a cancelled order offers no tracking link', async ({ page, stack }) => {
  const shipment = await createMatchedShipment(stack);
  await openOrder(page, shipment);
  await expect(getButton(page, 'Tracking link')).toBeVisible();

  await shipment.shipper.api.cancelOrder({ params: shipment.params });

  await expect(getButton(page, 'Tracking link')).toHaveCount(0);
});

test('a malformed order id is reported as not found', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);

  await openSignedIn(page, await signInShipper(stack), '/orders/abc');

  await expect(getText(page, 'This does not exist')).toBeVisible();
});
