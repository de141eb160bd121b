import {
  bookOrder,
  createShipmentInTransit,
  reportReadings,
  signInShipper,
} from '@coldchain/dev-server';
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
import { openDraft, submitOrder } from './support/booking';
import { test } from './support/fixtures';

const BANANAS = { tempBand: 'fresh', tempRange: { minCelsius: 12, maxCelsius: 15 } };

async function enterRange(page, lowest, highest) {
  await getButton(page, 'Set a custom range').click();
  await getField(page, 'Lowest').fill(lowest);
  await getField(page, 'Highest').fill(highest);
}

for (const [lowest, highest, summary, tempBand, tempRange] of [
  ['12', '13,5', '12–13.5°C', 'fresh', { minCelsius: 12, maxCelsius: 13.5 }],
  ['－22', '−25', '−25 to −22°C', 'frozen', { minCelsius: -25, maxCelsius: -22 }],
]) {
  test(`a range typed as ${lowest} and ${highest} is booked as ${tempBand}`, async ({
    page,
    stack,
  }) => {
    const shipper = await signInShipper(stack);
    await openDraft(page, { shipper, path: '/book/goods', tempBand: 'chilled' });

    await enterRange(page, lowest, highest);
    await page.goto('/book/summary');

    await expect(getButton(page, /^Goods/)).toContainText(`Custom range ${summary}`);
    expect(await submitOrder(page, shipper)).toMatchObject({ tempBand, tempRange });
  });
}

test('a range that no truck holds blocks the step until a band replaces it', async ({ page }) => {
  await openDraft(page, { path: '/book/goods' });
  await enterRange(page, '', '-60');

  await getButton(page, 'Next').click();
  await expect(getText(page, 'Trucks can hold −30 to 25°C')).toBeVisible();

  await getChoice(page, /^Frozen/).click();
  await getButton(page, 'Next').click();
  await expectHeading(page, 'Vehicle length');
});

test('bananas at 13°C are in range in the list, the chart and the tracking page', async ({
  page,
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack, BANANAS);
  const { shipper, params } = shipment;
  await reportReadings(
    stack,
    shipment,
    [0, 6, 12].map((minute) => [minute, 13]),
  );
  const { token } = await shipper.api.createTrackingLink({ params: { ...params, seq: 1 } });

  await openSignedIn(page, shipper, '/orders');
  await getButton(page, /13.0°C In range.*Custom range 12–15°C/).click();
  await expect(getCard(page, 'Temperature')).toContainText('In range');

  for (const path of [`/orders/${params.orderId}/temperature`, `/track/${token}`]) {
    await page.goto(path);
    await expect(getText(page, 'Target range 12–15°C')).toBeVisible();
    await expect(page.getByTestId('out-of-band-points')).toHaveAttribute('d', '');
  }
  await expect(getCard(page, 'Temperature')).toContainText('In range');
});

test('Book again keeps the range', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  const tempRange = { minCelsius: null, maxCelsius: -22 };
  await openOrder(page, { shipper, order: await bookOrder(stack, shipper, { tempRange }) });

  await getButton(page, 'Book again').click();
  await getChoice(page, 'Tomorrow').click();
  await getChoice(page, '21:00–24:00').click();

  expect(await submitOrder(page, shipper)).toMatchObject({ tempRange });
});
