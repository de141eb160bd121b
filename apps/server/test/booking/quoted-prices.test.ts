import { buildAddress, buildOrderRequest, CITY_CODES, signInShipper } from '@coldchain/dev-server';
import { addMs, DAY } from '@coldchain/domain';
import { expect, vi } from 'vitest';

import { test as clusterTest } from '../support/cluster';
import { expectErrorCode, START_TIME, test } from '../support/fixtures';

function measureLegsAs(stack, distanceKm) {
  const leg = { distanceKm, durationSec: 9000, estimated: false };
  vi.spyOn(stack.distanceProvider, 'measureLeg').mockResolvedValue(leg);
}

function failMeasurements(stack) {
  vi.spyOn(stack.distanceProvider, 'measureLeg').mockRejectedValue(new Error('Provider is down'));
}

/** Quotes while the provider is down. Afterwards it measures every leg as 180 km. */
async function buildEstimatedRequest(stack, shipper, overrides) {
  failMeasurements(stack);
  const body = await buildOrderRequest(stack, shipper, overrides);
  measureLegsAs(stack, 180);
  return body;
}

clusterTest(
  'another process honors a measured quote while the provider is down',
  async ({ stack, servers }) => {
    const shipper = await signInShipper(stack);
    measureLegsAs(stack, 180);
    const body = await buildOrderRequest(stack, shipper);
    failMeasurements(stack);

    const order = await servers[0].createClient(shipper.token).bookOrder({ body });

    expect(order.distanceKm).toBe(180);
  },
);

test('an estimated quote is honored after the provider recovers', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const body = await buildEstimatedRequest(stack, shipper);

  expect((await shipper.api.bookOrder({ body })).quoteFen).toBe(body.expectedTotalFen);
});

test('an estimated quote is honored with a coupon', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const [coupon] = await shipper.api.claimGift();
  const body = await buildEstimatedRequest(stack, shipper, { couponId: coupon.id });

  expect((await shipper.api.bookOrder({ body })).quoteFen).toBe(body.expectedTotalFen);
});

test('an estimated quote is honored after another shipper gets a measured one', async ({
  stack,
}) => {
  const shipper = await signInShipper(stack);
  const body = await buildEstimatedRequest(stack, shipper);
  await buildOrderRequest(stack, await signInShipper(stack));

  expect((await shipper.api.bookOrder({ body })).quoteFen).toBe(body.expectedTotalFen);
});

test('a new quote is measured as soon as the provider recovers', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  await buildEstimatedRequest(stack, shipper);

  expect((await buildOrderRequest(stack, shipper)).expectedTotalFen).toBe(107_640);
});

test('a quote expires after a day', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const window = { windowStart: addMs(START_TIME, 2 * DAY), windowEnd: addMs(START_TIME, 3 * DAY) };
  const body = await buildEstimatedRequest(stack, shipper, window);

  await stack.advanceTime(DAY);

  await expectErrorCode(shipper.api.bookOrder({ body }), 'price_changed');
});

test("one route's quote is not honored for another route", async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const request = await buildOrderRequest(stack, shipper);

  const body = { ...request, stops: [buildAddress(CITY_CODES.beijing)] };

  await expectErrorCode(shipper.api.bookOrder({ body }), 'price_changed');
});
