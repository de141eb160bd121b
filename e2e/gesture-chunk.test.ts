import { createShipmentInTransit, reportReadings, signInShipper } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { getButton, openSignedIn } from './support/app';
import { buildStops, goToNextStep, openDraft } from './support/booking';
import { test } from './support/fixtures';
import { FAILED_REQUEST_PATTERN } from './support/network';

const CHUNK_URL_PATTERN = '**/_expo/static/js/web/gesture-components-*.js';

const openRouteStep = (page) =>
  openDraft(page, { path: '/book/route', stops: buildStops('suzhou', 'nanjing') });

test.beforeEach(async ({ page, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await page.route(CHUNK_URL_PATTERN, (route) => route.abort());
});

test('offline, a sheet opens and closes', async ({ page, context, stack }) => {
  await openSignedIn(page, await signInShipper(stack), '/me');
  await expect(getButton(page, 'Edit company name')).toBeVisible();
  await context.setOffline(true);

  await getButton(page, 'Edit company name').click();
  await getButton(page, 'Close').click();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('without the chunk, the arrow buttons reorder the stops', async ({ page }) => {
  await openRouteStep(page);

  await getButton(page, 'Move stop 2 up').click();

  await expect(getButton(page, /^Stop \d/)).toContainText(['Nanjing', 'Suzhou']);
});

test('without the chunk, a tap on the chart reads a value', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await reportReadings(stack, shipment, [[0, -21]]);
  await openSignedIn(page, shipment.shipper, `/orders/${shipment.order.id}/temperature`);
  await expect(page.getByTestId('band')).toBeVisible();

  await page.getByRole('img', { name: 'Temperature over time' }).click();

  await expect(page.getByTestId('chart-readout')).toContainText('−21.0°C');
});

test('a failed download is retried', async ({ page }) => {
  const failure = page.waitForEvent('requestfailed', (request) => request.url().endsWith('.js'));
  await openRouteStep(page);
  await failure;
  await expect(getButton(page, 'Drag stop 1')).toBeDisabled();

  await page.unroute(CHUNK_URL_PATTERN);

  await expect(getButton(page, 'Drag stop 1')).toBeEnabled();
});

test('a list in use keeps its focus when the chunk arrives, and can be dragged on the next visit', async ({
  page,
}) => {
  await openRouteStep(page);
  await getButton(page, 'Move stop 2 up').focus();

  await page.unroute(CHUNK_URL_PATTERN);
  await page.waitForResponse(CHUNK_URL_PATTERN);
  // The loader removes the element once the script has run.
  await expect(page.locator('script[src*="gesture-components"]')).toHaveCount(0);
  await expect(getButton(page, 'Move stop 2 up')).toBeFocused();

  await goToNextStep(page, 'Goods');
  await page.goBack();
  await expect(getButton(page, 'Drag stop 1')).toBeEnabled();
});
