import { signInShipper } from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getChoice, getField, getText } from './support/app';
import {
  buildStops,
  goToNextStep,
  openDraft,
  setLegDistance,
  submitOrder,
} from './support/booking';
import { test } from './support/fixtures';
import { recordRequests } from './support/network';

/** Runs `act` with the browser's timers paused, so that a slow machine does not stretch it. */
async function runWithPausedTimers(page, browserClock, act) {
  await browserClock.pauseAt((await page.evaluate(() => Date.now())) + MINUTE);
  await act();
  await browserClock.resume();
}

async function doubleTapButton(page, browserClock, name) {
  const button = getButton(page, name);
  await button.click({ trial: true });
  await runWithPausedTimers(page, browserClock, () => button.dblclick({ delay: 40 }));
}

test('a draft survives a reload', async ({ page }) => {
  await page.goto('/book/goods');
  await getField(page, 'Weight').fill('1,234');

  await page.reload();

  await expect(getField(page, 'Weight')).toHaveValue('1,234');
});

test("the browser's Back returns through the steps and keeps their input", async ({ page }) => {
  await openDraft(page, { path: '/book/goods' });
  await getField(page, 'Weight').fill('1,234');
  await goToNextStep(page, 'Vehicle length');
  await goToNextStep(page, 'Pickup time');

  await page.goBack();
  await expectHeading(page, 'Vehicle length');
  await page.goBack();

  await expect(getField(page, 'Weight')).toHaveValue('1,234');
});

test('a refused Next scrolls down to an error below the viewport', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openDraft(page, { path: '/book/goods', pieces: '' });

  await getButton(page, 'Next').click();

  await expect(getText(page, 'Enter a whole number')).toBeInViewport({ ratio: 1 });
});

test('a refused Next scrolls up to the first of several errors', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/book/goods');
  await getField(page, 'Your reference').click();

  await getButton(page, 'Next').click();

  await expect(getText(page, 'Choose a category')).toBeInViewport({ ratio: 1 });
});

test('typing a weight requests one quote', async ({ page, browserClock, stack }) => {
  setLegDistance(stack, 200);
  await openDraft(page, {
    path: '/book/goods',
    serviceType: 'consolidated',
    weightKg: '',
    volumeM3: '5',
  });
  await getField(page, 'Weight').click();
  const quoteRequests = recordRequests(page, '/v1/quotes');

  await runWithPausedTimers(page, browserClock, () => page.keyboard.type('2500'));

  await expect(getText(page, '¥575.00')).toBeVisible();
  expect(quoteRequests).toHaveLength(1);
});

test('the three extras are booked with a price line each', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await openDraft(page, { shipper });

  await getButton(page, 'Extra services').click();
  await page.getByRole('switch', { name: 'Paper receipt return' }).check();
  await getField(page, 'Declared value').fill('20万');
  await page.getByRole('switch', { name: 'Warehouse delivery' }).check();
  await getField(page, 'Warehouse name').fill('North depot');
  await getField(page, 'Appointment number').fill('A-1');
  await getButton(page, 'Done').click();

  expect(await submitOrder(page, shipper)).toMatchObject({
    warehouseDelivery: { name: 'North depot', appointmentNo: 'A-1' },
    priceLines: [
      { kind: 'freight' },
      { kind: 'insurance', amountFen: 60_000 },
      { kind: 'receipt_return', amountFen: 2000 },
      { kind: 'warehouse_delivery', amountFen: 5000 },
    ],
  });
});

for (const [step, nextTitle] of [
  ['route', 'Goods'],
  ['coupon', 'Quote summary'],
]) {
  test(`a double tap on Next at the ${step} step advances one step`, async ({
    page,
    browserClock,
    stack,
  }) => {
    await openDraft(page, { shipper: await signInShipper(stack), path: `/book/${step}` });
    await expect(getText(page, /^¥[\d,.]+$/)).toBeVisible();
    const orderRequests = recordRequests(page, '/v1/orders');

    await doubleTapButton(page, browserClock, 'Next');

    await expectHeading(page, nextTitle);
    expect(orderRequests).toEqual([]);
  });
}

test('a double tap on Done does not submit', async ({ page, browserClock, stack }) => {
  await openDraft(page, { shipper: await signInShipper(stack) });
  await expect(getButton(page, 'Submit')).toBeEnabled();
  await getButton(page, /^Goods/).click();
  const orderRequests = recordRequests(page, '/v1/orders');

  await doubleTapButton(page, browserClock, 'Done');

  await expect(getButton(page, 'Submit')).toBeEnabled();
  expect(orderRequests).toEqual([]);
});

test("the chosen day's chip is on screen when its step reopens", async ({ page }) => {
  const lastDay = page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').last();
  await page.goto('/book/window');
  await lastDay.click();
  await getChoice(page, '09:00–12:00').click();

  await page.reload();

  await expect(lastDay).toBeInViewport({ ratio: 0.99 });
});

test.describe('with three stops', () => {
  const getStops = (page) => getButton(page, /^Stop \d/);

  test.beforeEach(({ page }) =>
    openDraft(page, { path: '/book/route', stops: buildStops('suzhou', 'nanjing', 'beijing') }),
  );

  test('the arrow buttons reorder the stops', async ({ page }) => {
    await getButton(page, 'Move stop 3 up').click();
    await getButton(page, 'Move stop 1 down').click();

    await expect(getStops(page)).toContainText(['Beijing', 'Suzhou', 'Nanjing']);
  });

  test("a double tap on a stop's Remove button removes one stop", async ({
    page,
    browserClock,
  }) => {
    await doubleTapButton(page, browserClock, 'Remove stop 1');

    await expect(getStops(page)).toContainText(['Nanjing', 'Beijing']);
  });

  test('Undo puts a removed stop back in its place', async ({ page }) => {
    await getButton(page, 'Remove stop 2').click();

    await getButton(page, 'Undo').click();

    await expect(getStops(page)).toContainText(['Suzhou', 'Nanjing', 'Beijing']);
  });

  test('dragging a handle reorders the stops', async ({ page }) => {
    await expect(getButton(page, 'Drag stop 1')).toBeEnabled();
    await getButton(page, 'Drag stop 1').hover();
    const target = await getButton(page, 'Drag stop 3').boundingBox();

    await page.mouse.down();
    await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 30 });
    await page.mouse.up();

    await expect(getStops(page)).toContainText(['Nanjing', 'Beijing', 'Suzhou']);
  });
});
