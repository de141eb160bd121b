import { LIVE_PATH } from '@coldchain/contract';
import {
  createMatchedShipment,
  createOperationsClient,
  createSettledShipment,
  createShipmentInTransit,
  createUnloadedShipment,
  requestInvoice,
  unloadShipment,
} from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import {
  expectHeading,
  getButton,
  getText,
  openOrder,
  openSignedIn,
  seedStorage,
} from './support/app';
import { test } from './support/fixtures';
import {
  getAlertBanner,
  getMessageBanner,
  openSynced,
  reportExcursion,
  waitForMessageCursor,
} from './support/notifications';

const getUnreadMarks = (page) => page.getByRole('img', { name: 'Unread' });

/** Closes every socket that the page opens, until the returned function is called. */
async function blockSocket(page) {
  let isBlocked = true;
  await page.routeWebSocket(`**${LIVE_PATH}`, (socket) =>
    isBlocked ? socket.close() : socket.connectToServer(),
  );
  return () => (isBlocked = false);
}

async function openWithShipment(page, stack, path) {
  const shipment = await createShipmentInTransit(stack);
  await openSynced(page, shipment.shipper, path);
  return shipment;
}

test('pressing a notification opens its order', async ({ page, stack }) => {
  const shipment = await openWithShipment(page, stack);
  await reportExcursion(stack, shipment);

  await getButton(getAlertBanner(page), 'Temperature alert').click();

  await expect(page).toHaveURL(`/orders/${shipment.order.id}`);
});

test('pressing an invoice notification opens the invoice', async ({ page, stack }) => {
  const { shipper, order } = await createSettledShipment(stack);
  const { id: invoiceId } = await requestInvoice(shipper, [order.id]);
  await openSynced(page, shipper);
  await createOperationsClient(stack).rejectInvoice({
    params: { invoiceId },
    body: { reason: 'Wrong tax ID' },
  });

  await getButton(getMessageBanner(page), 'Invoice request declined').click();

  await expect(getText(page, 'Wrong tax ID')).toBeVisible();
});

test('an ordinary banner times out, and an alert stays', async ({ page, browserClock, stack }) => {
  const shipment = await openWithShipment(page, stack);
  await reportExcursion(stack, shipment);
  await unloadShipment(shipment);
  await expect(getMessageBanner(page)).toContainText('Goods unloaded');

  await browserClock.fastForward(MINUTE / 2);

  await expect(getMessageBanner(page)).toBeHidden();
  await expect(getAlertBanner(page)).toBeVisible();
});

test('a banner does not cover Back', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await reportExcursion(stack, shipment);
  await openOrder(page, shipment);
  await expect(getAlertBanner(page)).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(page).toHaveURL('/');
});

test('a missed message shows at the next launch only', async ({ page, stack }) => {
  const shipment = await openWithShipment(page, stack);
  await page.goto('about:blank');
  await reportExcursion(stack, shipment);

  await page.goto('/');
  await expect(getAlertBanner(page)).toBeVisible();

  await waitForMessageCursor(page, 2);
  await page.reload();
  await unloadShipment(shipment);
  await expect(getMessageBanner(page)).toBeVisible();
  await expect(getAlertBanner(page)).toBeHidden();
});

test('a new device is notified of an unread alert but not of other old messages', async ({
  page,
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);
  await reportExcursion(stack, shipment);

  await openSignedIn(page, shipment.shipper);

  await expect(getAlertBanner(page)).toBeVisible();
  expect(await getMessageBanner(page).count()).toBe(0);
});

test('a message missed by a dropped socket shows after the reconnect', async ({ page, stack }) => {
  const unblockSocket = await blockSocket(page);
  await unloadShipment(await openWithShipment(page, stack));

  unblockSocket();

  await expect(getMessageBanner(page)).toContainText('Goods unloaded');
});

test('a message arrives by polling while the socket is down', async ({
  page,
  browserClock,
  stack,
}) => {
  await blockSocket(page);
  const shipment = await openWithShipment(page, stack, '/inbox');
  await expect(getText(page, 'Live updates paused')).toBeVisible();
  await reportExcursion(stack, shipment);

  await browserClock.fastForward(MINUTE);

  await expect(getAlertBanner(page)).toBeVisible();
});

test('a topic that is turned off reaches the inbox without a banner', async ({ page, stack }) => {
  const shipment = await openWithShipment(page, stack, '/me');
  await page.getByRole('switch', { name: 'Temperature alerts' }).click();
  await expect
    .poll(shipment.shipper.api.getAlertSettings)
    .toMatchObject({ temperatureEnabled: false });
  await page.goto('/inbox');

  await reportExcursion(stack, shipment);

  await waitForMessageCursor(page, 2);
  await expect(getUnreadMarks(page)).toHaveCount(2);
  await expect(getAlertBanner(page)).toBeHidden();
});

test('opening a message lowers the unread count on Home', async ({ page, stack }) => {
  const { shipper } = await createUnloadedShipment(stack);
  await openSignedIn(page, shipper);
  await getButton(page, 'Inbox, 2 unread').click();

  await getButton(page, 'Goods unloaded').click();
  await expectHeading(page, 'Unloaded');
  await getButton(page, 'Back').click();
  await expect(getUnreadMarks(page)).toHaveCount(1);
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Inbox, 1 unread')).toBeVisible();
});

test('messages are marked as read singly or all at once', async ({ page, stack }) => {
  const { shipper } = await createUnloadedShipment(stack);
  await createMatchedShipment(stack, { shipper });
  await openSignedIn(page, shipper, '/inbox');

  await getButton(page, 'Mark as read').first().click();
  await expect(getUnreadMarks(page)).toHaveCount(2);

  await getButton(page, 'Mark all read').click();
  await expect(getUnreadMarks(page)).toHaveCount(0);
});

test("an alert is shown when the device's cursor is ahead of a restored database", async ({
  page,
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);
  await seedStorage(page, { 'last-message-seq-v1': 50 });
  await openSynced(page, shipment.shipper);

  await reportExcursion(stack, shipment);

  await expect(getAlertBanner(page)).toContainText(shipment.order.number);
});
