import { bookOrder, createMatchedShipment, signInShipper } from '@coldchain/dev-server';
import { expect } from 'vitest';

import { expectErrorCode, test } from './support/fixtures';
import { connectLiveClient } from './support/live-client';

test.for(['getOrder', 'getConditions', 'cancelOrder'])(
  "%s on another shipper's order is not_found",
  async (endpointName, { stack }) => {
    const { params } = await createMatchedShipment(stack);
    const otherShipper = await signInShipper(stack);

    await expectErrorCode(otherShipper.api[endpointName]({ params }), 'not_found');
  },
);

test("a shipper cannot use another shipper's coupon", async ({ stack }) => {
  const [coupon] = await (await signInShipper(stack)).api.claimGift();

  await expectErrorCode(
    bookOrder(stack, await signInShipper(stack), { couponId: coupon.id }),
    'not_found',
  );
});

test("a shipper cannot subscribe to another shipper's order", async ({ stack }) => {
  const { params } = await createMatchedShipment(stack);
  const client = await connectLiveClient(stack, (await signInShipper(stack)).token);

  client.sendCommand({ type: 'subscribe', ...params });

  expect(await client.waitForEvent(params)).toEqual({
    type: 'refused',
    code: 'not_found',
    ...params,
  });
});
