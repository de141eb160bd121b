import {
  createNoShowShipment,
  createShipmentInTransit,
  signInShipper,
} from '@coldchain/dev-server';
import {
  addMs,
  DAY,
  formatChinaDate,
  formatChinaTime,
  HOUR,
  MINUTE,
  parseChinaDate,
} from '@coldchain/domain';
import { expect } from '@playwright/test';

import { getOrder } from '../apps/server/test/support/orders';
import { expectHeading, getButton, getCard, getChoice, getText, openOrder } from './support/app';
import { buildStops, openDraft, setLegDistance, submitOrder } from './support/booking';
import { test } from './support/fixtures';
import { dropNextReply, FAILED_REQUEST_PATTERN } from './support/network';

const getLatestArrivalSwitch = (page) => page.getByRole('switch', { name: 'Latest arrival' });

test('each stop has a forecast before Submit, and on the order', async ({ page, stack }) => {
  setLegDistance(stack, 225);
  const shipper = await signInShipper(stack);
  await openDraft(page, { shipper, stops: buildStops('suzhou', 'nanjing') });
  const forecasts = /Suzhou.*12:30–15:30.*Nanjing.*16:20–19:20/;
  await expect(getCard(page, 'Arrival forecast')).toContainText(forecasts);

  await submitOrder(page, shipper);

  await expect(getCard(page, 'Route')).toContainText(forecasts);
});

test('a latest arrival that cannot be met is explained, and met by an earlier pickup', async ({
  page,
  stack,
}) => {
  setLegDistance(stack, 225);
  const shipper = await signInShipper(stack);
  await openDraft(page, { shipper });

  await getLatestArrivalSwitch(page).click();
  await getChoice(page, /^11:00$/).click();
  await expect(page.getByRole('alert')).toContainText(/12:30 at the earliest.*starts by .*07:30/);
  await getButton(page, /^Pickup time/).click();
  await getChoice(page, '03:00–06:00').click();
  await getButton(page, 'Done').click();
  await expectHeading(page, 'Quote summary');

  expect(formatChinaTime((await submitOrder(page, shipper)).latestArrivalAt)).toContain('11:00:00');
});

test("the summary hides a latest arrival's picker until it is requested", async ({
  page,
  stack,
}) => {
  await openDraft(page, { latestArrivalAt: addMs(stack.clock.now(), 3 * DAY) });
  await expect(getLatestArrivalSwitch(page)).toBeChecked();
  await expect(getChoice(page, /^11:00$/)).toHaveCount(0);

  await getButton(page, 'Change the time').click();

  await expect(getChoice(page, /^11:00$/)).toBeVisible();
});

test('a silence that endangers the latest arrival notifies, and leads the order', async ({
  page,
  stack,
}) => {
  const latestArrivalAt = addMs(stack.clock.now(), 6 * HOUR);
  const shipment = await createShipmentInTransit(stack, { latestArrivalAt });
  await openOrder(page, shipment);
  await expectHeading(page, 'In transit');

  await stack.advanceTime(5.5 * HOUR);

  await expect(
    page.getByRole('status').filter({ hasText: 'Delivery may be late' }).first(),
  ).toBeInViewport();
  await page.goto('/inbox');
  await expect(getButton(page, 'Delivery may be late')).toContainText('reports no position');
});

test('a new pickup after a no-show can move the latest arrival', async ({ page, stack }) => {
  const latestArrivalAt = addMs(stack.clock.now(), 4.2 * HOUR);
  const shipment = await createNoShowShipment(stack, { latestArrivalAt });
  await openOrder(page, shipment);

  await getButton(page, /^Find another truck/).click();
  await getButton(page, 'Allow until').click();
  await getButton(page, 'Start the search').click();

  await expectHeading(page, 'Finding a truck');
  expect((await getOrder(shipment)).latestArrivalAt > latestArrivalAt).toBe(true);
});

test('Pickup now stays now across a wait, a restart and a lost reply', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  const tomorrow = parseChinaDate(formatChinaDate(addMs(stack.clock.now(), DAY)));
  await stack.clock.setTime(addMs(tomorrow, 9 * HOUR + 38 * MINUTE));
  const shipper = await signInShipper(stack);
  await openDraft(page, { shipper, path: '/book/window', window: null });
  await getChoice(page, /^Pickup now.*10:00 to 13:00/).click();

  await stack.advanceTime(5 * HOUR);
  await page.goto('/book/summary');
  await expect(getText(page, /^Pickup now.*15:00–18:00/)).toBeVisible();
  await dropNextReply(page, 'POST', '**/v1/orders');

  expect((await submitOrder(page, shipper)).windowStart).toBe(addMs(tomorrow, 15 * HOUR));
});
