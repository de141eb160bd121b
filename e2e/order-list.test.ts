import { randomUUID } from 'node:crypto';

import { bookOrder, buildOrderRequest, signInShipper } from '@coldchain/dev-server';
import {
  addMs,
  DAY,
  formatChinaDate,
  getFirstOfMonth,
  HOUR,
  parseChinaDate,
} from '@coldchain/domain';
import { expect } from '@playwright/test';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';

import {
  expectHeading,
  getButton,
  getChoice,
  getField,
  getText,
  openSignedIn,
  openTab,
} from './support/app';
import { buildStops } from './support/booking';
import { test } from './support/fixtures';
import { openConnected } from './support/live-socket';
import { recordRequests, waitForStoredCache } from './support/network';

const getShipmentCards = (page) => getButton(page, 'Shanghai →');

test('acceptance 2: Orders without orders shows the empty state and Book', async ({
  page,
  stack,
}) => {
  await openSignedIn(page, await signInShipper(stack));

  await openTab(page, 'Orders');

  await expect(getText(page, 'No shipments yet')).toBeVisible();
  await expect(getButton(page, /^Book$/)).toBeVisible();
});

test('a card shows the whole of a long reference', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  const { reference } = await bookOrder(stack, shipper, {
    reference: 'PO2027SHANGHAIFROZEN0000012345',
  });

  await openSignedIn(page, shipper, '/orders');

  const overflow = await getText(page, reference).evaluate(
    (text) => text.scrollWidth - text.clientWidth,
  );
  expect(overflow).toBe(0);
});

test.describe('with pickups today, tomorrow and the day after', () => {
  let dates;

  test.beforeEach(async ({ page, stack }) => {
    // The first of a month keeps all three dates on one page of the calendar.
    const monthStart = parseChinaDate(getFirstOfMonth(formatChinaDate(stack.clock.now()), 1));
    await stack.clock.setTime(monthStart);
    dates = times(3, (index) => formatChinaDate(addMs(monthStart, index * DAY)));

    const shipper = await signInShipper(stack);
    for (const [index, city] of ['suzhou', 'nanjing', 'beijing'].entries()) {
      const windowStart = addMs(parseChinaDate(dates[index]), HOUR);
      await bookOrder(stack, shipper, {
        stops: buildStops(city),
        windowStart,
        windowEnd: addMs(windowStart, HOUR),
      });
    }
    await openSignedIn(page, shipper, '/orders');
    await expect(getShipmentCards(page)).toHaveCount(3);
  });

  test('a search narrows the list', async ({ page }) => {
    await getField(page, 'Search orders').fill(' 南京\t');

    await expect(getShipmentCards(page)).toHaveText([/Nanjing/]);
  });

  test('a search without results offers the whole list', async ({ page }) => {
    await getField(page, 'Search orders').fill('%');
    await expect(getText(page, 'No results for “%”')).toBeVisible();

    await getButton(page, 'Show all orders').click();

    await expect(getShipmentCards(page)).toHaveCount(3);
  });

  test('a filter without orders has its own empty state', async ({ page }) => {
    await getChoice(page, 'Cancelled').click();

    await expect(getText(page, 'No cancelled shipments')).toBeVisible();
  });

  test('Today selects the date in China', async ({ page }) => {
    await getButton(page, 'Pickup date').click();
    await getChoice(page, 'Today').click();

    await expect(getShipmentCards(page)).toHaveText([/Suzhou/]);
  });

  test('two calendar days select an inclusive range', async ({ page }) => {
    await getButton(page, 'Pickup date').click();
    await page.getByRole('checkbox', { name: dates[2] }).click();
    await page.getByRole('checkbox', { name: dates[1] }).click();
    await getButton(page, 'Apply').click();

    await expect(getShipmentCards(page)).toHaveText([/Beijing/, /Nanjing/]);
  });
});

test.describe('at the end of a list of 120 orders', () => {
  let shipper;
  let orders;

  const cancelOrder = ({ id: orderId }) => shipper.api.cancelOrder({ params: { orderId } });

  /** `order` is at an end of the list, so no `deltaY` scrolls past it. */
  function scrollToOrder(page, order, deltaY) {
    return expect(async () => {
      await page.mouse.wheel(0, deltaY);
      await expect(getButton(page, order.number)).toBeInViewport({ timeout: 250 });
    }).toPass({ intervals: [50], timeout: 30_000 });
  }

  test.beforeEach(async ({ page, stack }) => {
    shipper = await signInShipper(stack);
    const request = await buildOrderRequest(stack, shipper);
    const bookings = times(120, () =>
      shipper.api.bookOrder({ body: { ...request, requestId: randomUUID() } }),
    );
    orders = sortBy(await Promise.all(bookings), 'number');

    await openConnected(page, shipper, '/orders');
    await getButton(page, orders.at(-1).number).hover();
    await scrollToOrder(page, orders[0], 5000);
  });

  test('an order event refetches the list in two requests', async ({ page }) => {
    const listRequests = recordRequests(page, '/v1/orders');

    await cancelOrder(orders[0]);

    await expect(getButton(page, orders[0].number)).toContainText('Cancelled');
    expect(listRequests).toHaveLength(2);
  });

  test.describe('a card keeps its position after a new order', () => {
    let card;
    let initialY;

    const expectInitialPosition = () =>
      expect.poll(async () => (await card.boundingBox())?.y).toBeCloseTo(initialY, -1);

    async function openCard(page) {
      await card.click();
      await expectHeading(page, 'Finding a truck');
    }

    async function bookAndWaitForRefetch(page, stack) {
      const { id } = await bookOrder(stack, shipper);
      await waitForStoredCache(page, `"pages":[{"items":[{"id":"${id}"`);
    }

    test.beforeEach(async ({ page }) => {
      const { height } = await getButton(page, orders[0].number).boundingBox();
      await page.mouse.wheel(0, -15 * height);
      card = getButton(page, orders[15].number);
      await card.hover();
      initialY = (await card.boundingBox()).y;
    });

    for (const [name, goBack] of [
      ['the Back button', (page) => getButton(page, /^Back$/).click()],
      ["the browser's Back", (page) => page.goBack()],
    ]) {
      test(`that is fetched before ${name}`, async ({ page, stack }) => {
        await openCard(page);
        await bookAndWaitForRefetch(page, stack);

        await goBack(page);

        await expectInitialPosition();
      });
    }

    test('that is fetched after Back', async ({ page, stack }) => {
      await openCard(page);
      await page.goBack();
      await expect(card).toBeVisible();

      await bookAndWaitForRefetch(page, stack);

      await expectInitialPosition();
    });
  });

  test('a list that is scrolled back to its top shows a new order', async ({ page, stack }) => {
    await scrollToOrder(page, orders.at(-1), -50_000);

    const { number } = await bookOrder(stack, shipper);

    await expect(getButton(page, number)).toBeInViewport();
  });

  test('an order above the viewport is updated too', async ({ page }) => {
    const newestOrder = orders.at(-1);
    await cancelOrder(newestOrder);
    await cancelOrder(orders[0]);
    await expect(getButton(page, orders[0].number)).toContainText('Cancelled');

    await scrollToOrder(page, newestOrder, -50_000);

    await expect(getButton(page, newestOrder.number)).toContainText('Cancelled');
  });
});
