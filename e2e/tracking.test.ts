import {
  createMatchedShipment,
  createShipmentInTransit,
  reportPosition,
  reportReadings,
  unloadShipment,
  uploadReceipt,
} from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getCard, getText, openOrder } from './support/app';
import { test } from './support/fixtures';
import { blockApiRequests, FAILED_REQUEST_PATTERN } from './support/network';

async function openTrackingPage(page, { shipper, params }) {
  const { token } = await shipper.api.createTrackingLink({ params: { ...params, seq: 1 } });
  await page.goto(`/track/${token}`);
}

test('a consignee with no account follows the delivery up to its receipt', async ({
  page,
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);
  await reportPosition(stack, shipment, shipment.order.pickup);
  await reportReadings(stack, shipment, [[0, -20]]);

  await openTrackingPage(page, shipment);
  await expect(getText(page, 'Delivery about')).toBeVisible();
  await expect(getCard(page, 'Temperature')).toContainText('−20.0°C');

  await unloadShipment(shipment);
  const { signer } = await uploadReceipt(shipment);
  await expectHeading(page, 'Unloaded');
  await expect(getText(page, signer)).toBeVisible();
});

test('a consignee sees the target band before pickup', async ({ page, stack }) => {
  await openTrackingPage(page, await createMatchedShipment(stack));

  await expectHeading(page, 'Awaiting pickup');
  await expect(getCard(page, 'Temperature')).toContainText('Frozen');
});

test('a consignee sees the highest temperature after delivery', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await reportReadings(stack, shipment, [
    [0, -12],
    [1, -20],
  ]);

  await openTrackingPage(page, await unloadShipment(shipment));

  await expect(getCard(page, 'Statistics')).toContainText('−12.0°C');
});

test('a link that the shipper revokes stops working', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 401/);
  await openOrder(page, await createShipmentInTransit(stack));
  await getButton(page, 'Tracking link for stop 1').click();
  await getButton(page, 'Create link').click();
  const url = await getText(page, '/track/').textContent();

  await getButton(page, 'Revoke link').click();
  await expectHeading(page, 'Revoke this link?');
  await getButton(page, 'Revoke link').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goto(url);

  await expect(getText(page, 'This link is no longer valid')).toBeVisible();
});

test('an arrival estimate from an old position is marked', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await reportPosition(stack, shipment, shipment.order.pickup);
  await stack.advanceTime(15 * MINUTE);

  await openOrder(page, shipment);

  await expect(getCard(page, 'Route')).toContainText(/Delivery about.*No position since/);
});

test('an unreachable server is not shown as an offline sensor', async ({
  page,
  browserClock,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  const shipment = await createShipmentInTransit(stack);
  await reportReadings(stack, shipment, [[0, -20]]);
  await openTrackingPage(page, shipment);
  await expect(getCard(page, 'Temperature')).toContainText('−20.0°C');
  await blockApiRequests(page);

  await browserClock.fastForward(20 * MINUTE);

  await expect(getCard(page, 'Temperature')).toContainText('No connection');
});
