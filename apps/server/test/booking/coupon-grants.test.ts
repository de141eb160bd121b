import { randomUUID } from 'node:crypto';

import {
  bookOrder,
  buildCouponGrant,
  createOperationsClient,
  signInShipper,
} from '@coldchain/dev-server';
import { DAY } from '@coldchain/domain';
import times from 'lodash/times';
import { expect } from 'vitest';

import { queryRows } from '../support/database';
import { expectErrorCode, test } from '../support/fixtures';
import { connectLiveClient } from '../support/live-client';

const grantCoupons = (stack, body) => createOperationsClient(stack).grantCoupons({ body });

async function countReceived({ api }) {
  return {
    coupons: (await api.listCoupons()).length,
    messages: (await api.getInboxSummary()).lastSeq,
  };
}

test('a granted coupon reduces the price of an order', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const { quoteFen: fullFen } = await bookOrder(stack, shipper);

  await grantCoupons(stack, buildCouponGrant([shipper.user.id], { valueFen: 1234 }));

  const [coupon] = await shipper.api.listCoupons();
  expect(coupon.source).toBe('promo');
  expect((await bookOrder(stack, shipper, { couponId: coupon.id })).quoteFen).toBe(fullFen - 1234);
});

test('the shipper gets a live message that has the terms and no order', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const client = await connectLiveClient(stack, shipper.token);
  const terms = { valueFen: 8000, minOrderFen: 100_000 };

  await grantCoupons(stack, buildCouponGrant([shipper.user.id], { ...terms, validDays: 1 }));

  const { message } = await client.waitForEvent({ type: 'message' });
  expect(message).toMatchObject({
    type: 'coupon_granted',
    orderId: null,
    orderNumber: null,
    details: { coupon: { ...terms, expiresAt: '2027-01-09T15:59:59.999Z' } },
  });
  expect((await shipper.api.listInbox({ query: {} })).items).toEqual([message]);
});

test('concurrent and later repeats grant one coupon', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const grant = buildCouponGrant([shipper.user.id, shipper.user.id]);

  await Promise.all(times(5, () => grantCoupons(stack, grant)));
  await stack.advanceTime(2 * DAY);
  const result = await grantCoupons(stack, grant);

  expect(result).toEqual({ grantedCount: 1, deletedAccountIds: [] });
  expect(await countReceived(shipper)).toEqual({ coupons: 1, messages: 1 });
});

test('a repeat with a further account grants only to that one', async ({ stack }) => {
  const [first, second] = [await signInShipper(stack), await signInShipper(stack)];
  const grant = buildCouponGrant([first.user.id]);
  await grantCoupons(stack, grant);

  await grantCoupons(stack, { ...grant, accountIds: [first.user.id, second.user.id] });

  expect(await countReceived(first)).toEqual({ coupons: 1, messages: 1 });
  expect(await countReceived(second)).toEqual({ coupons: 1, messages: 1 });
});

test('a repeat with other terms is a conflict', async ({ stack }) => {
  const grant = buildCouponGrant([(await signInShipper(stack)).user.id]);
  await grantCoupons(stack, grant);

  await expectErrorCode(grantCoupons(stack, { ...grant, valueFen: 1 }), 'conflict');
});

test('an unknown account fails the whole grant, and the error names it', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const unknownId = randomUUID();

  const request = grantCoupons(stack, buildCouponGrant([shipper.user.id, unknownId]));

  await expect(request).rejects.toThrow(`Account ${unknownId} not found`);
  expect(await countReceived(shipper)).toEqual({ coupons: 0, messages: 0 });
});

test('a deleted account is skipped', async ({ stack }) => {
  const { api, user } = await signInShipper(stack);
  await api.deleteAccount();

  const result = await grantCoupons(stack, buildCouponGrant([user.id]));

  expect(result).toEqual({ grantedCount: 0, deletedAccountIds: [user.id] });
  expect(await queryRows(stack, 'select from coupons union all select from messages')).toEqual([]);
});
