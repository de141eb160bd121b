import { bookOrder, buildAddress, signInShipper } from '@coldchain/dev-server';
import { DEFAULT_CONFIG, getCenterPlace, getMarketPlace } from '@coldchain/domain';
import { describe, expect, vi } from 'vitest';

import { expectErrorCode, test } from '../support/fixtures';
import { RELEASED_STATE, upgradeTest } from '../support/released-database';

const toAddress = (place) => buildAddress(place.cityCode, place);
const buildMarketAddress = (marketId) =>
  toAddress(getMarketPlace(DEFAULT_CONFIG.markets.find(({ id }) => id === marketId)));

const YUZHONG = toAddress(getCenterPlace('500100', '500103'));
const XINFADI = buildMarketAddress('xinfadi');
const JIANGQIAO = buildMarketAddress('jiangqiao');

async function bookMarketOrder(stack, stop) {
  const route = { serviceType: 'market', pickup: XINFADI, stops: [stop] };
  return bookOrder(stack, await signInShipper(stack), route);
}

upgradeTest(
  "an address saved with its city's center is priced from its district",
  async ({ stack }) => {
    const api = stack.createClient(RELEASED_STATE.tokens.shipper);
    const wushan = (await api.listAddresses()).find(({ label }) => label === '巫山仓');

    const order = await bookOrder(stack, { api }, { pickup: YUZHONG, stops: [wushan] });

    expect(order).toMatchObject({ distanceKm: 471.1, quoteFen: 281_718 });
  },
);

test('a district without a center is refused', async ({ stack }) => {
  const stops = [toAddress(getCenterPlace('653100', '653132'))];

  await expectErrorCode(
    bookOrder(stack, await signInShipper(stack), { stops }),
    'location_required',
  );
});

test('a district in the street is quoted and booked at one price', async ({ stack }) => {
  const stops = [buildAddress('500100', { text: '巫山县冷链路8号' })];

  const order = await bookOrder(stack, await signInShipper(stack), { pickup: YUZHONG, stops });

  expect(order.distanceKm).toBeGreaterThan(450);
});

test('the same market at both ends is refused', async ({ stack }) => {
  await expectErrorCode(bookMarketOrder(stack, XINFADI), 'same_place');
});

test("the market line refuses a market's id on a street of another district", async ({ stack }) => {
  const shop = { ...JIANGQIAO, text: '闵行区中春路7001号' };

  await expectErrorCode(bookMarketOrder(stack, shop), 'market_required');
});

describe("a market's id on a street that names no district", () => {
  const SHOP = { ...JIANGQIAO, text: '中春路7001号收货部' };
  const DISTANT_POINT = { lat: 31.15, lng: 121.34 };

  function locateStreet(stack, point, text = '中春路7001号') {
    const suggestion = { ...JIANGQIAO, ...point, marketId: null, name: text, text };
    vi.spyOn(stack.geocoder, 'searchPlaces').mockResolvedValue([suggestion]);
  }

  test('is refused if the geocoder finds the street elsewhere', async ({ stack }) => {
    locateStreet(stack, DISTANT_POINT);

    await expectErrorCode(bookMarketOrder(stack, SHOP), 'market_required');
  });

  test.for([
    ['finds the street at the market', (stack) => locateStreet(stack, JIANGQIAO)],
    ['finds only another street', (stack) => locateStreet(stack, DISTANT_POINT, '中春路8号')],
    ['fails', (stack) => vi.spyOn(stack.geocoder, 'searchPlaces').mockRejectedValue(new Error())],
  ])('is accepted if the geocoder %s', async ([, mockGeocoder], { stack }) => {
    mockGeocoder(stack);

    expect((await bookMarketOrder(stack, SHOP)).stops[0].address.marketId).toBe('jiangqiao');
  });
});
