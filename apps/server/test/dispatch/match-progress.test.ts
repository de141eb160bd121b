import { bookOrder, createCarrier, registerVehicle, signInShipper } from '@coldchain/dev-server';
import { expect } from 'vitest';

import { test } from '../support/fixtures';
import { listOffers, toOfferParams } from '../support/offers';

async function createOfferedOrder(stack) {
  const carrier = await createCarrier(stack);
  await registerVehicle(carrier);
  const shipper = await signInShipper(stack);
  const { id: orderId } = await bookOrder(stack, shipper);
  return { carrier, shipper, params: { orderId } };
}

const getOpenOfferCount = async ({ shipper, params }) =>
  (await shipper.api.getMatchProgress({ params })).openOfferCount;

test("only the order's own offers count", async ({ stack }) => {
  const offeredOrder = await createOfferedOrder(stack);
  await bookOrder(stack, offeredOrder.shipper);

  expect(await getOpenOfferCount(offeredOrder)).toBe(1);
});

test('a declined offer does not count', async ({ stack }) => {
  const offeredOrder = await createOfferedOrder(stack);
  const [offer] = await listOffers(offeredOrder.carrier);

  await offeredOrder.carrier.api.declineOffer(toOfferParams(offer));

  expect(await getOpenOfferCount(offeredOrder)).toBe(0);
});

test('a cancelled order has no open offers', async ({ stack }) => {
  const { shipper, params } = await createOfferedOrder(stack);

  await shipper.api.cancelOrder({ params });

  expect(await getOpenOfferCount({ shipper, params })).toBe(0);
});

test("a shipper cannot read an offer's carrier", async ({ stack }) => {
  const { shipper } = await createOfferedOrder(stack);
  const db = stack.server.context.getShipperDb(shipper.user.id);

  await expect(db.selectFrom('offers').select('carrierId').execute()).rejects.toThrow(
    'permission denied',
  );
});
