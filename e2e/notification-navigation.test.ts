import { createMatchedShipment, createShipmentInTransit } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { getButton, getCard, getText } from './support/app';
import { test } from './support/fixtures';
import {
  getAlertBanner,
  getMessageBanner,
  openSynced,
  reportExcursion,
} from './support/notifications';

async function pressNotificationOverCancelDialog(page, stack) {
  const { shipper, order: firstOrder } = await createMatchedShipment(stack);
  await openSynced(page, shipper, `/orders/${firstOrder.id}`);
  await getButton(page, 'Cancel order').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  const { order: secondOrder } = await createMatchedShipment(stack, { shipper });
  // A phone's notification is above the dialog, and the browser's banner is below it.
  await getButton(getMessageBanner(page), secondOrder.number).dispatchEvent('click');
  await expect(page).toHaveURL(`/orders/${secondOrder.id}`);
  return firstOrder;
}

test("a notification opens its order without the earlier order's dialog", async ({
  page,
  stack,
}) => {
  await pressNotificationOverCancelDialog(page, stack);

  await expect(page.getByRole('heading', { name: 'Matched' })).toBeInViewport();
  await expect(getText(page, 'Keep order')).toHaveCount(0);
});

test('Back from a notification returns to the earlier order and its dialog', async ({
  page,
  stack,
}) => {
  const firstOrder = await pressNotificationOverCancelDialog(page, stack);

  await getButton(page, 'Back').click();

  await expect(page).toHaveURL(`/orders/${firstOrder.id}`);
  await expect(page.getByRole('dialog')).toContainText(`Cancel order ${firstOrder.number}?`);
});

test('a notification for the open order shows its top', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await openSynced(page, shipment.shipper, `/orders/${shipment.order.id}`);
  await getCard(page, 'Shipment').scrollIntoViewIfNeeded();
  await reportExcursion(stack, shipment);

  await getButton(getAlertBanner(page), 'Temperature alert').click();

  await expect(getCard(page, '1 alert needs you')).toBeInViewport();
});
