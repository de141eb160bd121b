import {
  bookOrder,
  buildAddress,
  CITY_CODES,
  createCarrier,
  registerVehicle,
  signInShipper,
} from '@coldchain/dev-server';
import { addMs, HOUR, MINUTE, SECOND } from '@coldchain/domain';
import map from 'lodash/map';
import { describe, expect } from 'vitest';

import { test as stackTest } from '../support/fixtures';
import { bookOrders, fillOfferSlots, listOffers, toOfferParams } from '../support/offers';

const test = stackTest.extend({
  /** Has one vehicle. */
  async carrier({ stack }, use) {
    const carrier = await createCarrier(stack);
    await registerVehicle(carrier);
    await use(carrier);
  },
  shipper: async ({ stack }, use) => use(await signInShipper(stack)),
});

const listOfferedOrderIds = async (carrier) => map(await listOffers(carrier), 'orderId');

async function answerFirstOffer(stack, carrier, endpointName) {
  const [offer] = await listOffers(carrier);
  await carrier.api[endpointName](toOfferParams(offer));
  await stack.server.worker.drain();
}

test('a vehicle gets 10 offers from one shipper', async ({ stack, carrier, shipper }) => {
  await bookOrders(stack, shipper, 11);

  await stack.advanceTime(MINUTE);

  expect(await listOffers(carrier)).toHaveLength(10);
});

test("one shipper's backlog leaves slots for another", async ({ stack, carrier, shipper }) => {
  await bookOrders(stack, await signInShipper(stack), 51);
  await stack.server.worker.drain();

  const order = await bookOrder(stack, shipper);

  expect(await listOfferedOrderIds(carrier)).toContain(order.id);
});

test('a vehicle gets 50 offers in all', async ({ stack, carrier, shipper }) => {
  await fillOfferSlots(stack);

  await bookOrder(stack, shipper);

  expect(await listOffers(carrier)).toHaveLength(50);
});

describe('without waiting for the next search, a waiting order gets the slot', () => {
  test('of a declined offer', async ({ stack, carrier, shipper }) => {
    await bookOrders(stack, shipper, 10);
    await stack.server.worker.drain();
    const order = await bookOrder(stack, shipper);

    await answerFirstOffer(stack, carrier, 'declineOffer');

    expect(await listOfferedOrderIds(carrier)).toContain(order.id);
  });

  test('of an accepted offer for a shared load', async ({ stack, carrier, shipper }) => {
    const load = { serviceType: 'consolidated', weightKg: 1000, volumeM3: 1 };
    await bookOrders(stack, shipper, 10, load);
    await stack.server.worker.drain();
    const order = await bookOrder(stack, shipper, load);

    await answerFirstOffer(stack, carrier, 'acceptOffer');

    expect(await listOfferedOrderIds(carrier)).toContain(order.id);
  });

  test('of a cancelled order', async ({ stack, carrier, shipper }) => {
    const [{ id: orderId }] = await bookOrders(stack, shipper, 10);
    await stack.server.worker.drain();
    const order = await bookOrder(stack, shipper);

    await shipper.api.cancelOrder({ params: { orderId } });
    await stack.server.worker.drain();

    expect(await listOfferedOrderIds(carrier)).toContain(order.id);
  });

  test('of an expired offer', async ({ stack, carrier, shipper }) => {
    await fillOfferSlots(stack);
    await stack.advanceTime(10 * MINUTE - SECOND);
    const order = await bookOrder(stack, shipper);

    await stack.advanceTime(SECOND);

    expect(await listOfferedOrderIds(carrier)).toEqual([order.id]);
  });
});

describe('a free slot', () => {
  test('goes to the shipper with the fewest offers', async ({ stack, carrier, shipper }) => {
    const otherShipper = await signInShipper(stack);
    await bookOrders(stack, otherShipper, 2);
    await stack.server.worker.drain();
    await fillOfferSlots(stack);
    await bookOrder(stack, otherShipper);
    const order = await bookOrder(stack, shipper);

    await answerFirstOffer(stack, carrier, 'declineOffer');

    expect(await listOfferedOrderIds(carrier)).toContain(order.id);
  });

  test('goes to the order whose pickup window ends first', async ({ stack, carrier, shipper }) => {
    await bookOrders(stack, shipper, 11);
    await stack.server.worker.drain();
    const order = await bookOrder(stack, shipper, {
      windowEnd: addMs(stack.clock.now(), 2 * HOUR),
    });

    await answerFirstOffer(stack, carrier, 'declineOffer');

    expect(await listOfferedOrderIds(carrier)).toContain(order.id);
  });

  test('does not go to an order beyond the largest radius', async ({ stack, carrier, shipper }) => {
    await bookOrder(stack, shipper);
    await bookOrder(stack, shipper, { pickup: buildAddress(CITY_CODES.lhasa) });

    await answerFirstOffer(stack, carrier, 'declineOffer');

    expect(await listOffers(carrier)).toEqual([]);
  });

  test('stays free for a later order if none waits', async ({ stack, carrier, shipper }) => {
    await fillOfferSlots(stack);
    await answerFirstOffer(stack, carrier, 'declineOffer');

    const order = await bookOrder(stack, shipper);

    expect(await listOfferedOrderIds(carrier)).toContain(order.id);
  });
});
