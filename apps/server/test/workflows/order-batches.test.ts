import { randomUUID } from 'node:crypto';

import { MAX_ORDERS_PER_REQUEST } from '@coldchain/contract';
import {
  bookOrder,
  buildAddress,
  buildBatchItem,
  CITY_CODES,
  createUnloadedShipment,
  omitPrice,
  signInShipper,
} from '@coldchain/dev-server';
import { addMs, DAY, HOUR, sumPriceLines } from '@coldchain/domain';
import times from 'lodash/times';
import { describe, expect, vi } from 'vitest';

import { ProviderBusyError } from '../../src';
import { expectErrorCode, getOutcome, START_TIME, test as baseTest } from '../support/fixtures';

const test = baseTest.extend({
  shipper: async ({ stack }, use) => use(await signInShipper(stack)),
  async buildItem({ stack, shipper }, use) {
    const item = await buildBatchItem(stack, shipper);
    await use((overrides) => ({ ...item, requestId: randomUUID(), ...overrides }));
  },
});

async function quoteItems({ api }, items, batchId = randomUUID()) {
  return (await api.quoteOrderBatch({ body: { batchId, orders: items.map(omitPrice) } })).results;
}

async function bookItems({ api }, orders, batchId = randomUUID()) {
  return (await api.bookOrderBatch({ body: { batchId, orders } })).results;
}

const listOutcomes = (results) => results.map(({ error }) => error?.code ?? 'ok');

describe('a quote', () => {
  test('has the price of a single quote', async ({ shipper, buildItem }) => {
    const item = buildItem();

    const [{ quote }] = await quoteItems(shipper, [item]);

    expect(sumPriceLines(quote.priceLines)).toBe(item.expectedTotalFen);
  });

  test('refuses the items that booking refuses', async ({ shipper, buildItem }) => {
    const items = [
      buildItem({ windowStart: START_TIME }),
      buildItem(),
      buildItem({ serviceType: 'consolidated', pickup: buildAddress(CITY_CODES.lhasa) }),
      buildItem({ latestArrivalAt: addMs(START_TIME, HOUR) }),
    ];
    const outcomes = ['window_in_past', 'ok', 'city_not_served', 'latest_arrival_too_early'];

    expect(listOutcomes(await quoteItems(shipper, items))).toEqual(outcomes);
    expect(listOutcomes(await bookItems(shipper, items))).toEqual(outcomes);
  });

  test('fails as a whole while the map provider is busy', async ({ stack, shipper, buildItem }) => {
    vi.spyOn(stack.distanceProvider, 'measureLeg').mockRejectedValue(new ProviderBusyError());

    await expectErrorCode(quoteItems(shipper, [buildItem()]), 'unavailable');
  });
});

describe('a booking', () => {
  test('sent three times at once books each item once', async ({ shipper, buildItem }) => {
    const batchId = randomUUID();
    const items = times(5, (index) => buildItem({ reference: `PO-${index}` }));

    const replies = await Promise.all(times(3, () => bookItems(shipper, items, batchId)));

    expect(replies).toEqual(times(3, () => replies[0]));
    expect(await shipper.api.listBatchOrders({ query: { batchId } })).toHaveLength(5);
  });

  test('refuses only the item whose price differs', async ({ shipper, buildItem }) => {
    const results = await bookItems(shipper, [buildItem({ expectedTotalFen: 1 }), buildItem()]);

    expect(listOutcomes(results)).toEqual(['price_changed', 'ok']);
  });

  test('is refused while booking is paused', async ({ stack, shipper }) => {
    await createUnloadedShipment(stack, { shipper });
    await stack.advanceTime(8 * DAY);

    const results = await bookItems(shipper, [await buildBatchItem(stack, shipper)]);

    expect(listOutcomes(results)).toEqual(['booking_paused']);
  });

  test('with too many items is refused', async ({ shipper, buildItem }) => {
    const items = times(MAX_ORDERS_PER_REQUEST + 1, () => buildItem());

    await expectErrorCode(bookItems(shipper, items), 'invalid_request');
  });

  test('with one requestId on two items is refused', async ({ shipper, buildItem }) => {
    const item = buildItem();

    await expectErrorCode(bookItems(shipper, [item, item]), 'invalid_request');
  });
});

describe('a booked reference', () => {
  const reference = 'PO-7';
  const referenceTest = test.extend({
    order: [
      async ({ stack, shipper }, use) => use(await bookOrder(stack, shipper, { reference })),
      { auto: true },
    ],
  });

  referenceTest('is flagged in any case and width', async ({ shipper, buildItem, order }) => {
    const [{ duplicate }] = await quoteItems(shipper, [buildItem({ reference: 'ｐｏ－７' })]);

    expect(duplicate).toMatchObject({ cause: 'reference', order: { number: order.number } });
  });

  referenceTest('is booked again only with allowsDuplicate', async ({ shipper, buildItem }) => {
    const items = [buildItem({ reference }), buildItem({ reference, allowsDuplicate: true })];

    expect(listOutcomes(await bookItems(shipper, items))).toEqual(['duplicate_order', 'ok']);
  });

  referenceTest('is free after a cancellation', async ({ shipper, order }) => {
    await shipper.api.cancelOrder({ params: { orderId: order.id } });

    expect(await shipper.api.lookUpReference({ query: { reference } })).toEqual({ order: null });
  });

  referenceTest('is free in another account', async ({ stack, buildItem }) => {
    const results = await bookItems(await signInShipper(stack), [buildItem({ reference })]);

    expect(listOutcomes(results)).toEqual(['ok']);
  });

  referenceTest('does not stop a single order', async ({ stack, shipper }) => {
    expect(await getOutcome(bookOrder(stack, shipper, { reference }))).toBe('ok');
  });
});

test('a reference that a batch repeats is booked once', async ({ shipper, buildItem }) => {
  const items = times(2, () => buildItem({ reference: 'PO-1' }));

  expect(listOutcomes(await bookItems(shipper, items))).toEqual(['ok', 'duplicate_order']);
});

describe('an equal load', () => {
  test('in one batch is booked', async ({ shipper, buildItem }) => {
    expect(listOutcomes(await bookItems(shipper, [buildItem(), buildItem()]))).toEqual([
      'ok',
      'ok',
    ]);
  });

  test('in a later batch is flagged', async ({ shipper, buildItem }) => {
    const [{ order }] = await bookItems(shipper, [buildItem()]);

    const [{ duplicate }] = await quoteItems(shipper, [buildItem()]);

    expect(duplicate).toEqual({ cause: 'load', order });
  });

  test('with another reference is not flagged', async ({ shipper, buildItem }) => {
    await bookItems(shipper, [buildItem({ reference: 'PO-1' })]);

    const [{ duplicate }] = await quoteItems(shipper, [buildItem({ reference: 'PO-2' })]);

    expect(duplicate).toBeUndefined();
  });

  test('on another day is not flagged', async ({ shipper, buildItem }) => {
    await bookItems(shipper, [buildItem()]);
    const window = { windowStart: addMs(START_TIME, DAY), windowEnd: addMs(START_TIME, 2 * DAY) };

    const [{ duplicate }] = await quoteItems(shipper, [buildItem(window)]);

    expect(duplicate).toBeUndefined();
  });
});
