import { createMatchedShipment } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { getButton, getText, openOrder } from './support/app';
import { test } from './support/fixtures';
import { dropNextReply, FAILED_REQUEST_PATTERN } from './support/network';

async function confirmCancellation(page, shipment) {
  await openOrder(page, shipment);
  await getButton(page, 'Cancel order').click();
  await getButton(page.getByRole('dialog'), 'Cancel order').click();
}

test.beforeEach(({ expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
});

test('a cancellation whose reply is lost is confirmed', async ({ page, stack }) => {
  const shipment = await createMatchedShipment(stack);
  await dropNextReply(page, 'POST', '**/cancel');

  await confirmCancellation(page, shipment);

  await expect(getText(page, `You cancelled order ${shipment.order.number}`)).toBeVisible();
});

test('a cancellation that arrives after the pickup says so', async ({ page, stack }) => {
  const shipment = await createMatchedShipment(stack);
  await page.route('**/cancel', async (route) => {
    await shipment.carrier.api.recordPickup({ params: shipment.params });
    await route.continue();
  });

  await confirmCancellation(page, shipment);

  await expect(getText(page, 'was not cancelled')).toBeVisible();
});

test('the dialog cannot be dismissed while the cancellation is on its way', async ({
  page,
  stack,
}) => {
  await page.route('**/cancel', () => {});

  await confirmCancellation(page, await createMatchedShipment(stack));

  await expect(getButton(page, 'Keep order')).toBeDisabled();
  await expect(getButton(page, 'Close')).toBeDisabled();
});
