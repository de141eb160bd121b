import {
  bookOrder,
  CITY_CODES,
  createCarrier,
  registerVehicle,
  signInShipper,
} from '@coldchain/dev-server';
import { addMs, getCity, HOUR, MINUTE } from '@coldchain/domain';
import { describe, expect } from 'vitest';

import { START_MATCHING_JOB } from '../../src/modules/booking/orders/matching-jobs';
import { expectErrorCode, test } from '../support/fixtures';
import { listMessages } from '../support/messages';
import { bookOrders, runMatchingJob, toOfferParams } from '../support/offers';

const IN_SUZHOU = { location: { ...getCity(CITY_CODES.suzhou).center, datum: 'bd09' } };

/** Registers one vehicle per entry of `vehicleOverrides`, then books an order in Shanghai. */
async function setUpMatching(stack, vehicleOverrides, orderOverrides) {
  const carrier = await createCarrier(stack);
  const vehicleIds = [];
  for (const overrides of vehicleOverrides)
    vehicleIds.push((await registerVehicle(carrier, overrides)).id);

  const shipper = await signInShipper(stack);
  const order = await bookOrder(stack, shipper, orderOverrides);
  const params = { orderId: order.id };

  const listOffers = async () => (await carrier.api.listOffers({ query: {} })).items;
  const listOfferedIndexes = async () =>
    (await listOffers()).map(({ vehicleId }) => vehicleIds.indexOf(vehicleId));
  return { carrier, shipper, order, params, listOffers, listOfferedIndexes };
}

describe('offers', () => {
  test('go to the three best-ranked vehicles', async ({ stack }) => {
    const lengths = [15, 4.2, 9.6, 6.8, 7.6].map((lengthM) => ({ lengthM }));
    const { listOfferedIndexes } = await setUpMatching(stack, lengths);

    expect(await listOfferedIndexes()).toEqual([3, 4, 2]);
  });

  test('move to a wider radius after a decline', async ({ stack }) => {
    const { carrier, listOffers, listOfferedIndexes } = await setUpMatching(stack, [{}, IN_SUZHOU]);
    expect(await listOfferedIndexes()).toEqual([0]);

    await carrier.api.declineOffer(toOfferParams((await listOffers())[0]));
    await stack.server.worker.drain();

    expect(await listOfferedIndexes()).toEqual([1]);
  });

  test('move on after ten minutes without an answer', async ({ stack }) => {
    const { listOfferedIndexes } = await setUpMatching(stack, [{}, IN_SUZHOU]);

    await stack.advanceTime(10 * MINUTE);

    expect(await listOfferedIndexes()).toEqual([1]);
  });

  test('reach a vehicle that registers later', async ({ stack }) => {
    const { carrier, listOffers } = await setUpMatching(stack, []);

    await registerVehicle(carrier);
    await stack.advanceTime(MINUTE);

    expect(await listOffers()).toHaveLength(1);
  });

  test('close once another offer is accepted', async ({ stack }) => {
    const { carrier, listOffers } = await setUpMatching(stack, [{}, {}]);
    const [first, second] = await listOffers();

    await carrier.api.acceptOffer(toOfferParams(first));

    await expectErrorCode(carrier.api.acceptOffer(toOfferParams(second)), 'offer_closed');
  });
});

describe("a new order's first search", () => {
  /** Books an order, runs three first searches, and tells whether the order has an offer. */
  async function isOfferedAfterThreeJobs(stack) {
    const carrier = await createCarrier(stack);
    await registerVehicle(carrier);
    const [order] = await bookOrders(stack, await signInShipper(stack), 1);

    for (let run = 0; run < 3; run += 1) await runMatchingJob(stack, START_MATCHING_JOB);

    const { items } = await carrier.api.listOffers({ query: {} });
    return items.some(({ orderId }) => orderId === order.id);
  }

  test("does not wait for another shipper's new orders", async ({ stack }) => {
    await bookOrders(stack, await signInShipper(stack), 20);
    await stack.clock.setTime(addMs(stack.clock.now(), MINUTE));

    expect(await isOfferedAfterThreeJobs(stack)).toBe(true);
  });

  test('does not wait for the repeated searches of many shippers', async ({ stack }) => {
    for (let count = 0; count < 20; count += 1) await bookOrder(stack, await signInShipper(stack));
    await stack.clock.setTime(addMs(stack.clock.now(), 2 * MINUTE));

    expect(await isOfferedAfterThreeJobs(stack)).toBe(true);
  });
});

describe('an unmatched order', () => {
  test('notifies the shipper once after two hours', async ({ stack }) => {
    const { shipper } = await setUpMatching(stack, [{}]);

    await stack.advanceTime(2 * HOUR);
    await stack.advanceTime(HOUR);

    expect(await listMessages(shipper)).toMatchObject([
      { type: 'unmatched', details: { matchNotice: 'no_taker' } },
    ]);
  });

  test('is offered again at the higher price after a raise', async ({ stack }) => {
    const { shipper, order, params, listOffers } = await setUpMatching(stack, [{}]);
    await stack.advanceTime(2 * HOUR);

    await shipper.api.raiseOffer({ params, body: { amountFen: 5000 } });
    await stack.server.worker.drain();

    expect(await listOffers()).toMatchObject([{ offeredFen: order.quoteFen + 5000 }]);
  });

  test('is offered again to a vehicle that declined, after a raise', async ({ stack }) => {
    const { carrier, shipper, params, listOffers } = await setUpMatching(stack, [{}]);
    await carrier.api.declineOffer(toOfferParams((await listOffers())[0]));
    await stack.advanceTime(2 * HOUR);
    expect(await listOffers()).toEqual([]);

    await shipper.api.raiseOffer({ params, body: { amountFen: 5000 } });
    await stack.server.worker.drain();

    expect(await listOffers()).toHaveLength(1);
  });

  test('gets its next notice two hours after a raise', async ({ stack }) => {
    const { shipper, params } = await setUpMatching(stack, [{}]);
    const getMatchNotice = async () => (await shipper.api.getOrder({ params })).matchNotice;
    await stack.advanceTime(3 * HOUR);
    await shipper.api.raiseOffer({ params, body: { amountFen: 5000 } });

    await stack.advanceTime(119 * MINUTE);
    expect(await getMatchNotice()).toBeNull();

    await stack.advanceTime(MINUTE);
    expect(await getMatchNotice()).toBe('no_taker');
  });

  test('refuses a repeat of a raise', async ({ stack }) => {
    const { shipper, params } = await setUpMatching(stack, [{}]);
    const raiseOffer = () => shipper.api.raiseOffer({ params, body: { amountFen: 5000 } });
    await stack.advanceTime(2 * HOUR);
    await raiseOffer();

    await expectErrorCode(raiseOffer(), 'conflict');
  });

  test('has a final price of its quote plus the raise', async ({ stack }) => {
    const { carrier, shipper, order, params, listOffers } = await setUpMatching(stack, [{}]);
    await stack.advanceTime(2 * HOUR);
    await shipper.api.raiseOffer({ params, body: { amountFen: 5000 } });
    await stack.server.worker.drain();
    await carrier.api.acceptOffer(toOfferParams((await listOffers())[0]));
    await carrier.api.recordPickup({ params });
    await carrier.api.recordDeparture({ params });

    await carrier.api.recordUnloading({ params: { ...params, seq: 1 } });

    expect(await shipper.api.getOrder({ params })).toMatchObject({
      finalFen: order.quoteFen + 5000,
      priceLines: [...order.priceLines, { kind: 'raise', amountFen: 5000 }],
    });
  });

  test('refuses a raise above the freight line', async ({ stack }) => {
    const { shipper, order, params } = await setUpMatching(stack, [{}]);
    await stack.advanceTime(2 * HOUR);

    await expectErrorCode(
      shipper.api.raiseOffer({ params, body: { amountFen: order.quoteFen + 1 } }),
      'raise_too_large',
    );
  });

  test('reports when no registered vehicle could carry it', async ({ stack }) => {
    const { shipper, params } = await setUpMatching(stack, [{}], {
      weightKg: 40_000,
      vehicleLengthM: 15,
    });

    await stack.advanceTime(2 * HOUR);

    expect((await shipper.api.getOrder({ params })).matchNotice).toBe('no_capable_truck');
  });

  test('is offered again after its passed window is replaced', async ({ stack }) => {
    const { shipper, params, listOffers } = await setUpMatching(stack, [{}]);
    await stack.advanceTime(8 * HOUR);
    const windowStart = addMs(stack.clock.now(), HOUR);

    await shipper.api.rescheduleOrder({
      params,
      body: { windowStart, windowEnd: addMs(windowStart, HOUR) },
    });
    await stack.server.worker.drain();

    expect(await listOffers()).toMatchObject([{ windowStart }]);
  });
});
