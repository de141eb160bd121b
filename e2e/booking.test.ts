import { signInShipper } from '@coldchain/dev-server';
import { formatYuan } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getCard, getText, openSignedIn } from './support/app';
import { enterDedicatedOrder, enterFrozenGoods, enterRoute } from './support/booking';
import { test } from './support/fixtures';

test('acceptance 3: a consolidated pickup in Lhasa is blocked', async ({ page }) => {
  await page.goto('/');
  await enterRoute(page, 'Consolidated line', ['Lhasa', 'Chengdu']);

  await getButton(page, 'Next').click();

  await expect(getText(page, 'Pickup not available in this city')).toBeVisible();
  await expectHeading(page, 'Pickup and drop-off');
});

test('acceptance 4: a dedicated order with three stops is pending at the formula price', async ({
  page,
  stack,
}) => {
  const shipper = await signInShipper(stack);
  await openSignedIn(page, shipper);
  await enterDedicatedOrder(page, ['Shanghai', 'Suzhou', 'Nanjing', 'Hefei']);

  await getButton(page, 'Submit').click();

  await expectHeading(page, 'Finding a truck');
  const [{ id: orderId }] = (await shipper.api.listOrders({ query: {} })).items;
  const order = await shipper.api.getOrder({ params: { orderId } });
  // A 6.8 m vehicle costs 520 fen per km, and the frozen factor is 1.15.
  const expectedFen = Math.round((Math.round(order.distanceKm * 10) * 598) / 10);
  expect(order).toMatchObject({
    status: 'pending_match',
    quoteFen: expectedFen,
    stops: [{}, {}, {}],
  });
  await expect(getCard(page, 'Price')).toContainText(formatYuan(expectedFen));
});

test('acceptance 12: a weight of 0 shows an inline error and stays on the step', async ({
  page,
}) => {
  await page.goto('/');
  await enterRoute(page, 'Dedicated vehicle', ['Shanghai', 'Hangzhou']);
  await enterFrozenGoods(page, '0');

  await getButton(page, 'Next').click();

  await expect(page.getByRole('alert')).toContainText('Weight must be a number above 0');
  await expectHeading(page, 'Goods');
});
