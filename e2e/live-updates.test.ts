import { createMatchedShipment } from '@coldchain/dev-server';
import { addMs, MINUTE, SECOND } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getText, openOrder, openSignedIn } from './support/app';
import { test } from './support/fixtures';
import { FAILED_REQUEST_PATTERN, interceptSocket, recordRequests } from './support/network';

async function openOrderAndDropSocket(page, stack) {
  const shipment = await createMatchedShipment(stack);
  const socket = await interceptSocket(page);
  await openOrder(page, shipment);
  await expectHeading(page, 'Matched');
  await socket.block();
  await expect(getText(page, 'Live updates paused')).toBeVisible();
  return { ...shipment, socket };
}

test('while the socket is down, the app polls every 60 seconds', async ({
  page,
  browserClock,
  stack,
}) => {
  const { carrier, params } = await openOrderAndDropSocket(page, stack);
  const orderPath = `/v1/orders/${params.orderId}`;
  // The jump fires the poll timer once, which starts a new interval.
  await Promise.all([
    page.waitForResponse(orderPath),
    browserClock.pauseAt(addMs(stack.clock.now(), 2 * MINUTE)),
  ]);
  await carrier.api.recordPickup({ params });
  const orderRequests = recordRequests(page, orderPath);

  await browserClock.runFor(59 * SECOND);
  expect(orderRequests).toHaveLength(0);
  await browserClock.runFor(SECOND);

  await expect.poll(() => orderRequests.length).toBe(1);
  await browserClock.resume();
  await expectHeading(page, 'Picked up');
});

test('the socket reconnects and the app catches up', async ({ page, stack }) => {
  const { carrier, params, socket } = await openOrderAndDropSocket(page, stack);
  await carrier.api.recordPickup({ params });

  socket.unblock();

  await expectHeading(page, 'Picked up');
  await expect(getText(page, 'Live updates paused')).toBeHidden();
});

test('a malformed order id in the URL does not close the socket', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  const { shipper, carrier, params } = await createMatchedShipment(stack);
  const firstSocket = page.waitForEvent('websocket').then(async (socket) => {
    await socket.waitForEvent('framereceived');
    return socket;
  });
  await openSignedIn(page, shipper, '/orders/abc');
  await expect(getButton(page, 'Retry')).toBeVisible();
  const socket = await firstSocket;

  await Promise.all([
    socket.waitForEvent('framereceived', ({ payload }) => payload.includes(params.orderId)),
    carrier.api.recordPickup({ params }),
  ]);

  expect(socket.isClosed()).toBe(false);
});
