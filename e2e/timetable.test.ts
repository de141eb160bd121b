import {
  bookOrder,
  CITY_CODES,
  createMatchedShipment,
  createOperationsClient,
  signInShipper,
} from '@coldchain/dev-server';
import { DEFAULT_CONFIG, HOUR } from '@coldchain/domain';
import { expect } from '@playwright/test';

import {
  expectHeading,
  getButton,
  getCard,
  getChoice,
  getField,
  getText,
  openOrder,
  openSignedIn,
} from './support/app';
import { buildStops, goToNextStep, openDraft, submitOrder } from './support/booking';
import { test } from './support/fixtures';
import { FAILED_REQUEST_PATTERN } from './support/network';

/** `time` is `MM-DD HH:mm` in China. 01-09 is a Saturday. */
const parseTime = (time) => new Date(`2027-${time}+08:00`).toISOString();

const LANE = { serviceType: 'consolidated', from: CITY_CODES.shanghai, to: CITY_CODES.beijing };
const WINDOW = { windowStart: parseTime('01-09 12:00'), windowEnd: parseTime('01-09 15:00') };

function setTimetable(stack, changes) {
  const timetable = { ...DEFAULT_CONFIG.timetable, ...changes };
  return createOperationsClient(stack).setConfigOverride({ body: { timetable } });
}

async function openLineDraft(page, stack, overrides = {}) {
  const shipper = await signInShipper(stack);
  const route = { serviceType: 'consolidated', stops: buildStops('beijing') };
  await openDraft(page, { shipper, ...route, window: WINDOW, ...overrides });
  return shipper;
}

test.beforeEach(({ stack }) => stack.clock.setTime(parseTime('01-09 09:38')));

test('a chosen departure reaches the summary and the order', async ({ page, stack }) => {
  const shipper = await openLineDraft(page, stack, { path: '/book/window', window: null });
  await expect(getChoice(page, 'Cut-off Sat 16:00 · arrives Mon')).toBeChecked();

  await getChoice(page, 'Cut-off Tue 16:00 · arrives Thu').click();
  await getChoice(page, '15:00–16:00').click();
  for (const title of ['Extra services', 'Coupon', 'Quote summary'])
    await goToNextStep(page, title);
  await expect(getButton(page, /^Pickup time/)).toContainText('Cut-off Tue 16:00 · arrives Thu');
  const order = await submitOrder(page, shipper);

  expect(order.windowEnd).toBe(parseTime('01-12 16:00'));
  await expect(getCard(page, 'Shipment')).toContainText(/12 Jan 16:00.*12 Jan 20:00.*14 Jan 08:00/);
});

test('a departure names the forecast arrival if the drive outlasts the timetable', async ({
  page,
  stack,
}) => {
  await setTimetable(stack, { lanes: [{ ...LANE, transitHours: 2 }] });

  await openLineDraft(page, stack, { path: '/book/window' });

  await expect(getChoice(page, 'Cut-off Sat 16:00 · arrives Sun')).toBeChecked();
});

test('the offer to switch to a line names its arrival', async ({ page, stack }) => {
  await openLineDraft(page, stack, { serviceType: 'dedicated' });

  await expect(getButton(page, /^Switch to Consolidated line/)).toContainText('11 Jan 08:00');
});

test("a draft that missed Saturday's cut-off is offered Monday's", async ({ page, stack }) => {
  await stack.clock.setTime(parseTime('01-09 17:00'));
  const shipper = await openLineDraft(page, stack);
  await expect(getText(page, 'Next departure: Cut-off Mon 16:00 · arrives Wed')).toBeVisible();
  await expect(getText(page, 'Still needed')).toHaveCount(0);

  await getButton(page, 'Choose a departure').click();
  await getChoice(page, '09:00–12:00').click();
  await getButton(page, 'Done').click();

  expect((await submitOrder(page, shipper)).departure.departsAt).toBe(parseTime('01-11 20:00'));
});

test('dates that were closed before Submit offer the first open day', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  const shipper = await openLineDraft(page, stack);
  await expect(getButton(page, 'Submit')).toBeEnabled();
  await setTimetable(stack, { closedDates: [{ fromDate: '2027-01-09', toDate: '2027-01-13' }] });

  await getButton(page, 'Submit').click();

  await expect(page.getByRole('alert')).toContainText('That departure has closed or changed');
  await expect(getButton(page, /^Pickup time/)).toContainText('Leaves 14 Jan 20:00');
  expect((await submitOrder(page, shipper)).departure.departsAt).toBe(parseTime('01-14 20:00'));
});

test('a pickup that was missed until the cut-off takes the next departure', async ({
  page,
  stack,
}) => {
  const shipment = await createMatchedShipment(stack, { serviceType: 'consolidated', ...WINDOW });
  await stack.advanceTime(7 * HOUR);
  await openOrder(page, shipment);
  await expect(getText(page, 'Too late for the cut-off on 9 Jan 16:00')).toBeVisible();

  await getButton(page, /^Find another truck/).click();
  await getChoice(page, '09:00–12:00').click();
  await getButton(page, 'Start the search').click();

  await expectHeading(page, 'Finding a truck');
  await expect(getCard(page, 'Shipment')).toContainText('11 Jan 20:00');
});

test('a line order is repeated on a later departure in four taps', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await bookOrder(stack, shipper, { serviceType: 'consolidated', ...WINDOW });
  await openSignedIn(page, shipper);

  await getButton(getCard(page, 'Frequent routes'), 'Shanghai → Hangzhou').click();
  await getChoice(page, 'Cut-off Mon 16:00').click();
  await getChoice(page, '09:00–12:00').click();

  expect((await submitOrder(page, shipper)).departure.departsAt).toBe(parseTime('01-11 20:00'));
});

test('Coverage shows a departure after midnight, and the closed dates before it', async ({
  page,
  stack,
}) => {
  await setTimetable(stack, {
    lanes: [{ ...LANE, weekdays: [1], cutoffTime: '22:00', departureTime: '01:30' }],
    closedDates: [{ fromDate: '2027-01-10', toDate: '2027-01-13' }],
  });
  await page.goto('/coverage');

  await getField(page, 'Search cities').fill('北京');
  await getChoice(page, 'Shanghai').click();

  await expect(getCard(page, 'Consolidated line')).toContainText(
    /Beijing.?Cut-off Sun 22:00 · arrives Tue.?Leaves 18\sJan\s01:30/,
  );
  await expect(getText(page, 'No departures on 10 Jan–13 Jan')).toBeVisible();
});
