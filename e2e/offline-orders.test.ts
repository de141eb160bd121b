import { randomUUID } from 'node:crypto';

import { buildOrderRequest, createUnloadedShipment, uploadReceipt } from '@coldchain/dev-server';
import { addMs, HOUR, toInstant } from '@coldchain/domain';
import { formatClockTime } from '@coldchain/presentation';
import { expect } from '@playwright/test';
import times from 'lodash/times';

import {
  expectHeading,
  getButton,
  getField,
  getText,
  openOrder,
  openSignedIn,
} from './support/app';
import { test } from './support/fixtures';
import {
  blockApiRequests,
  FAILED_REQUEST_PATTERN,
  interceptSocket,
  waitForStoredCache,
} from './support/network';

const PARTIAL_NOTE = 'Only orders saved on this device are listed';

let shipment;
let socket;

test.beforeEach(async ({ page, stack, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  shipment = await createUnloadedShipment(stack);
  socket = await interceptSocket(page);
});

async function blockServer(page) {
  await blockApiRequests(page);
  await socket.block();
}

/** Sets the server's clock to a full hour that is ahead of the browser's clock. */
async function skewServerClock(stack) {
  const time = toInstant(Math.ceil(Date.parse(stack.clock.now()) / HOUR + 5) * HOUR);
  await stack.clock.setTime(time);
  return time;
}

/** Moves the shipment to the second page of the list. */
async function bookNewerOrders(stack) {
  const { shipper } = shipment;
  const request = await buildOrderRequest(stack, shipper);
  await Promise.all(
    times(20, () => shipper.api.bookOrder({ body: { ...request, requestId: randomUUID() } })),
  );
}

test.describe('after an order on the second page was opened and the server became unreachable', () => {
  test.beforeEach(async ({ page, stack }) => {
    const { shipper, order } = shipment;
    await bookNewerOrders(stack);
    await openSignedIn(page, shipper, '/orders');
    await getField(page, 'Search orders').fill(order.plate);
    await getButton(page, order.number).click();
    await waitForStoredCache(page, JSON.stringify(['order', order.id]));
    await blockServer(page);
  });

  test('Home counts it as unpaid without a cached overview', async ({ page }) => {
    await page.goto('/health');
    await page.evaluate(() => {
      const cache = JSON.parse(localStorage.getItem('query-cache-v1'));
      cache.queries = cache.queries.filter(({ queryKey }) => !queryKey.includes('overview'));
      localStorage.setItem('query-cache-v1', JSON.stringify(cache));
    });

    await page.goto('/');

    await expect(getButton(page, /^1 To pay$/)).toBeVisible();
    await expect(getText(page, PARTIAL_NOTE)).toBeVisible();
  });

  test('acceptance 11: a search by plate leads to it after a restart', async ({ page }) => {
    await page.goto('/orders');

    await getField(page, 'Search orders').fill(shipment.order.plate);
    await expect(getButton(page, 'Shanghai →')).toHaveCount(1);
    await expect(getText(page, PARTIAL_NOTE)).toBeVisible();
    await getButton(page, shipment.order.number).click();

    await expectHeading(page, 'Unloaded');
  });

  test("Home's tile leads to it after a restart", async ({ page }) => {
    await page.goto('/');

    await getButton(page, /^1\s*To pay/).click();

    await expect(getButton(page, 'Shanghai →')).toHaveText([new RegExp(shipment.order.number)]);
  });

  test('a search without a cached match says that it is partial', async ({ page }) => {
    await page.goto('/orders');

    await getField(page, 'Search orders').fill('拉萨');

    await expect(getText(page, 'No match among the orders on this device')).toBeVisible();
  });
});

test('a receipt image seen earlier is shown after a restart', async ({ page }) => {
  const { imageWidth } = await uploadReceipt(shipment);
  await openOrder(page, shipment);
  await getButton(page, 'View E-Receipt').click();
  await expect(page.getByAltText('Signed receipt')).toBeAttached();
  await waitForStoredCache(page, '"imageWidth"');
  await blockServer(page);

  await page.reload();

  await expect(page.getByAltText('Signed receipt')).toHaveJSProperty('naturalWidth', imageWidth);
});

test('Pay is disabled for as long as the server is unreachable', async ({ page }) => {
  await openOrder(page, shipment);
  await expect(getButton(page, /^Pay ¥/)).toBeEnabled();

  await blockServer(page);
  await expect(getButton(page, /^Pay ¥/)).toBeDisabled();

  await page.unroute('**/v1/**');
  await expect(getButton(page, /^Pay ¥/)).toBeEnabled();
});

test('"Last updated" is the server time of the oldest page after a restart', async ({
  page,
  stack,
}) => {
  const fetchedAt = await skewServerClock(stack);
  await bookNewerOrders(stack);
  await openSignedIn(page, shipment.shipper, '/orders');
  await socket.block();
  await waitForStoredCache(page, '"fetchedAt"');
  await stack.clock.setTime(addMs(fetchedAt, HOUR));
  await getButton(page, 'Shanghai →').first().hover();
  await page.mouse.wheel(0, 5000);
  await waitForStoredCache(page, shipment.order.id);
  await blockApiRequests(page);

  await page.reload();

  await expect(getText(page, /Last updated/)).toContainText(formatClockTime(fetchedAt));
});

test('"Last updated" of an order is in server time after a restart', async ({ page, stack }) => {
  const fetchedAt = await skewServerClock(stack);
  await openOrder(page, shipment);
  await waitForStoredCache(page, JSON.stringify(['order', shipment.order.id]));
  await blockServer(page);

  await page.reload();

  await expect(getText(page, /Last updated/)).toContainText(formatClockTime(fetchedAt));
});
