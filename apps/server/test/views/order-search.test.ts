import {
  bookOrder,
  buildAddress,
  CITY_CODES,
  createMatchedShipment,
  signInShipper,
} from '@coldchain/dev-server';
import { parseOrderSearch, rankOrder } from '@coldchain/domain';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { expect } from 'vitest';

import { expectErrorCode, test } from '../support/fixtures';
import { getReleasedShipment, upgradeTest } from '../support/released-database';

const XIAN = '610100';
const KUNSHAN_ADDRESS = buildAddress(CITY_CODES.suzhou, {
  districtCode: '320583',
  lat: 31.385,
  lng: 120.981,
});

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
  ['district', { stops: [KUNSHAN_ADDRESS] }, ['昆山', '昆山市', 'Kunshan', 'kunsh', '上海到昆山']],
  ['street', { stops: [buildAddress(XIAN, { text: '朱宏路 88 号' })] }, ['朱宏路', '朱宏路88号']],
  ['two words', { stops: [buildAddress(XIAN)] }, ['上海 西安', '西安，上海', 'xian 物流园']],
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

test('search finds an order by its driver', async ({ stack }) => {
  const { shipper, order } = await createMatchedShipment(stack);
  await bookOrder(stack, shipper);

  await expectOnlyMatch(shipper, order, [order.driverName, order.driverPhone]);
});

test('a route does not match the opposite direction', async ({ stack }) => {
  const shipper = await createShipperWithOrder(stack);
  await bookOrder(stack, shipper, {
    pickup: buildAddress(XIAN),
    stops: [buildAddress(CITY_CODES.shanghai)],
  });
  const order = await bookOrder(stack, shipper, { stops: [buildAddress(XIAN)] });

  await expectOnlyMatch(shipper, order, [
    '上海到西安',
    '从上海至西安',
    '上海 → 西安',
    '上海-西安',
    "Shanghai to Xi'an",
  ]);
});

test('exact matches come first, across pages', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  for (const reference of ['PO-12', 'PO-120', 'po 12', 'PO-129']) {
    await bookOrder(stack, shipper, { reference });
  }

  const references = [];
  let cursor;
  do {
    const page = await shipper.api.listOrders({ query: { search: 'PO-12', limit: 1, cursor } });
    references.push(...page.items.map(({ reference }) => reference));
    cursor = page.nextCursor;
  } while (cursor !== null);

  expect(references).toEqual(['po 12', 'PO-12', 'PO-129', 'PO-120']);
});

test('the server and rankOrder return the same orders in the same sequence', async ({ stack }) => {
  const { shipper, order: matchedOrder } = await createMatchedShipment(stack);
  const orders = [matchedOrder];
  for (const overrides of [
    {
      reference: 'PO-12',
      stops: [buildAddress(XIAN, { text: '朱宏路（北）88 号' }), KUNSHAN_ADDRESS],
    },
    { reference: 'ＰＯ·129', pickup: KUNSHAN_ADDRESS, stops: [buildAddress(CITY_CODES.shanghai)] },
    { reference: '上海到西安', pickup: buildAddress(XIAN, { otherPhones: '029-8812 3456' }) },
  ]) {
    orders.unshift(await bookOrder(stack, shipper, overrides));
  }
  const { number, plate, driverName, driverPhone } = matchedOrder;
  const word = fc.constantFrom(
    ...[number, plate, driverName, driverPhone],
    ...'上海 西安 昆山 杭州 苏州 xian kunsh PO po 12 129 朱宏路 (北) 88 仓库值班 +86 029 % 张 .'.split(
      ' ',
    ),
  );
  const separator = fc.constantFrom('', ' ', '-', '，', '到', '至', ' to ', '·');
  const textArbitrary = fc
    .tuple(word, fc.array(fc.tuple(separator, word), { maxLength: 2 }))
    .map((parts) => parts.flat(2).join(''));

  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) => {
      const search = parseOrderSearch(text);
      const ranks = orders.map((order) => {
        const addresses = [order.pickup, ...order.stops.map(({ address }) => address)];
        return { id: order.id, rank: rankOrder({ ...order, addresses }, search) };
      });
      const matches = sortBy(
        ranks.filter(({ rank }) => rank !== null),
        ({ rank }) => -rank,
      );

      expect(await listOrderIds(shipper, { search: text })).toEqual(matches.map(({ id }) => id));
    }),
    { numRuns: 300, examples: [['PO-12'], ['上海到西安'], ['昆山至上海']] },
  );
});

upgradeTest('search finds a released order by its driver and street', async ({ stack }) => {
  const { shipper, order } = await getReleasedShipment(stack, 'underWay');

  for (const search of [order.driverName, order.pickup.text]) {
    expect(await listOrderIds(shipper, { search }), search).toContain(order.id);
  }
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
