import {
  bookOrder,
  createOperationsClient,
  createShipmentInTransit,
  createUnloadedShipment,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import { DAY } from '@coldchain/domain';
import { expect } from 'vitest';

import { expectErrorCode, test } from '../support/fixtures';

async function signInWithGift(stack) {
  const shipper = await signInShipper(stack);
  return { shipper, coupons: await shipper.api.claimGift() };
}

async function getFirstCouponState(shipper) {
  return (await shipper.api.listCoupons())[0].state;
}

test('claiming the gift grants the campaign coupons', async ({ stack }) => {
  const { coupons } = await signInWithGift(stack);

  expect(coupons).toMatchObject(
    [2000, 10_000, 30_000].map((valueFen) => ({ valueFen, state: 'available' })),
  );
});

test('the gift cannot be claimed twice', async ({ stack }) => {
  const { shipper } = await signInWithGift(stack);

  await expectErrorCode(shipper.api.claimGift(), 'gift_unavailable');
});

test('a used coupon cannot be applied to a second order', async ({ stack }) => {
  const { shipper, coupons } = await signInWithGift(stack);
  await bookOrder(stack, shipper, { couponId: coupons[0].id });

  await expectErrorCode(bookOrder(stack, shipper, { couponId: coupons[0].id }), 'coupon_used');
});

test('a coupon is refused below its minimum order', async ({ stack }) => {
  const { shipper, coupons } = await signInWithGift(stack);

  await expectErrorCode(
    bookOrder(stack, shipper, { couponId: coupons[2].id }),
    'coupon_below_minimum',
  );
});

test.for([
  [0, 'available'],
  [31, 'expired'],
])(
  'cancelling after %i days leaves the coupon %s',
  async ([dayCount, expectedState], { stack }) => {
    const { shipper, coupons } = await signInWithGift(stack);
    const order = await bookOrder(stack, shipper, { couponId: coupons[0].id });
    await stack.advanceTime(dayCount * DAY);

    await shipper.api.cancelOrder({ params: { orderId: order.id } });

    expect(await getFirstCouponState(shipper)).toBe(expectedState);
  },
);

test('an order that a coupon covers in full settles at unloading', async ({ stack }) => {
  const campaign = {
    enabled: true,
    coupons: [{ valueFen: 9_000_000, minOrderFen: 0, validDays: 1 }],
  };
  await createOperationsClient(stack).setConfigOverride({ body: { campaign } });
  const { shipper, coupons } = await signInWithGift(stack);

  const { order } = await createUnloadedShipment(stack, { shipper, couponId: coupons[0].id });

  expect(order).toMatchObject({ status: 'settled', finalFen: 0 });
  expect(stack.paymentGateway.listEntries()).toEqual([]);
});

test('an unclaimed gift stays claimable', async ({ stack }) => {
  const shipper = await signInShipper(stack);

  await stack.advanceTime(80 * DAY);

  expect((await shipper.api.claimGift())[0].state).toBe('available');
});

test('a coupon that expires on the road is subtracted from the payment once', async ({ stack }) => {
  const { shipper, coupons } = await signInWithGift(stack);
  const shipment = await createShipmentInTransit(stack, { shipper, couponId: coupons[0].id });
  const [freightLine] = shipment.order.priceLines;
  await stack.advanceTime(31 * DAY);
  await unloadShipment(shipment);

  const payment = await shipper.api.startPayment({ params: shipment.params });

  expect(payment.amountFen).toBe(freightLine.amountFen - coupons[0].valueFen);
});
