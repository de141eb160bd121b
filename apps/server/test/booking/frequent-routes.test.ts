import { bookOrder, buildAddress, CITY_CODES, signInShipper } from '@coldchain/dev-server';
import { expect } from 'vitest';

import { test } from '../support/fixtures';

test('the top three routes are ranked by order count, then by recency', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const orders = [];
  for (const city of ['nanjing', 'nanjing', 'beijing', 'suzhou', 'hangzhou']) {
    orders.push(await bookOrder(stack, shipper, { stops: [buildAddress(CITY_CODES[city])] }));
  }

  expect(await shipper.api.listFrequentRoutes()).toMatchObject([
    { orderCount: 2, latestOrder: { id: orders[1].id } },
    { orderCount: 1, latestOrder: { id: orders[4].id } },
    { orderCount: 1, latestOrder: { id: orders[3].id } },
  ]);
});

test('two street addresses in one city are different routes', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  for (const text of ['1 号库', '2 号库']) {
    await bookOrder(stack, shipper, { stops: [buildAddress(CITY_CODES.nanjing, { text })] });
  }

  expect(await shipper.api.listFrequentRoutes()).toHaveLength(2);
});

test('a cancelled order does not count', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const { id: orderId } = await bookOrder(stack, shipper);
  await shipper.api.cancelOrder({ params: { orderId } });

  expect(await shipper.api.listFrequentRoutes()).toEqual([]);
});
