import {
  bookOrder,
  buildAddress,
  CITY_CODES,
  createMatchedShipment,
  signInShipper,
} from '@coldchain/dev-server';
import fc from 'fast-check';
import { expect } from 'vitest';

import { expectErrorCode, test } from './support/fixtures';

const XIAN = '610100';

async function listOrderIds(shipper, query) {
  return (await shipper.api.listOrders({ query })).items.map(({ id }) => id);
}

async function expectOnlyMatch(shipper, order, searches) {
  for (const search of searches) {
    expect(await listOrderIds(shipper, { search }), search).toEqual([order.id]);
  }
}

/** The existing order must not match any search in these tests. */
async function createShipperWithOrder(stack) {
  const shipper = await signInShipper(stack);
  await bookOrder(stack, shipper, { reference: 'AXB 500' });
  return shipper;
}

test('search finds an order by its number', async ({ stack }) => {
  const shipper = await createShipperWithOrder(stack);
  const order = await bookOrder(stack, shipper);

  await expectOnlyMatch(shipper, order, [
    order.number,
    order.number.toLowerCase(),
    order.number.slice(-4),
  ]);
});

test.for([
  ['reference', { reference: 'PO-2027/甲' }, ['PO-2027/甲', 'po 2027', 'ＰＯ２０２７']],
  ['literal wildcard characters', { reference: 'A_B 5% \\' }, ['%', '_', 'A_B', '5%', '\\']],
  [
    'city',
    {
      pickup: buildAddress(CITY_CODES.lhasa),
      stops: [buildAddress(CITY_CODES.hangzhou), buildAddress(XIAN)],
    },
    ['西安', '西安市', 'xian', "XI'AN", 'lasa', 'Lhasa', 'lha'],
  ],
  [
    'contact name',
    { pickup: buildAddress(XIAN, { contactName: '冷库 Gate B' }) },
    ['冷库', 'gate b'],
  ],
  [
    'contact phone',
    { stops: [buildAddress(XIAN), buildAddress(XIAN, { contactPhone: '10012345678' })] },
    ['10012345678', '+86 100-1234-5678', '１００ １２３４', '5678'],
  ],
])('search finds an order by %s', async ([, overrides, searches], { stack }) => {
  const shipper = await createShipperWithOrder(stack);
  const order = await bookOrder(stack, shipper, overrides);

  await expectOnlyMatch(shipper, order, searches);
});

test('search finds an order by the plate of its vehicle', async ({ stack }) => {
  const { shipper, order } = await createMatchedShipment(stack);
  await bookOrder(stack, shipper);

  await expectOnlyMatch(shipper, order, [order.plate, order.plate.replace('沪D', '沪d·')]);
});

test('a search of punctuation only matches nothing', async ({ stack }) => {
  const shipper = await createShipperWithOrder(stack);
  const searchArbitrary = fc.string({
    unit: fc.constantFrom(...'%_\\\'"[]{},.-*?$'),
    minLength: 1,
  });

  await fc.assert(
    fc.asyncProperty(searchArbitrary, async (search) => {
      expect(await listOrderIds(shipper, { search })).toEqual([]);
    }),
  );
});

test("search does not find another shipper's order", async ({ stack }) => {
  const { number } = await bookOrder(stack, await signInShipper(stack));

  expect(await listOrderIds(await signInShipper(stack), { search: number })).toEqual([]);
});

test('search combines with a filter', async ({ stack }) => {
  const shipper = await createShipperWithOrder(stack);
  const { id: orderId } = await bookOrder(stack, shipper);
  await shipper.api.cancelOrder({ params: { orderId } });

  expect(await listOrderIds(shipper, { search: '上海', filter: 'cancelled' })).toEqual([orderId]);
});

test('a date range covers whole pickup days in China', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const orderIds = [];
  for (const time of ['01-31T23:59', '02-01T00:00', '02-02T23:59', '02-03T00:00']) {
    const window = { windowStart: `2027-${time}+08:00`, windowEnd: '2027-02-04T00:00+08:00' };
    orderIds.push((await bookOrder(stack, shipper, window)).id);
  }

  const foundIds = await listOrderIds(shipper, { fromDate: '2027-02-01', toDate: '2027-02-02' });

  expect(foundIds).toEqual([orderIds[2], orderIds[1]]);
});

test.for([{ fromDate: '2027-02-30' }, { fromDate: '2027-02-02', toDate: '2027-02-01' }])(
  'the date range %o is refused',
  async (query, { stack }) => {
    await expectErrorCode(listOrderIds(await signInShipper(stack), query), 'invalid_request');
  },
);
