import { CITIES } from '@coldchain/domain';
import times from 'lodash/times';
import { describe, expect } from 'vitest';

import { parseAdcode } from '../src/adapters/baidu-adcodes';
import { computeSignature, createBaiduClient } from '../src/adapters/baidu-client';
import { createBaiduDistanceProvider } from '../src/adapters/baidu-distance-provider';
import { createBaiduGeocoder } from '../src/adapters/baidu-geocoder';
import {
  BAIDU_CREDENTIALS,
  buildDrivingReply,
  DRIVING_PATH,
  REVERSE_PATH,
  SEARCH_PATH,
} from './fakes/baidu-maps';
import { test as baseTest } from './support/fixtures';

const BEIJING = { lat: 39.815123456789, lng: 116.345 };
const TIANJIN = { lat: 39.09, lng: 117.2 };
const FENGTAI = { province: '北京市', city: '北京市', district: '丰台区', adcode: '110106' };
const MARKET = {
  ...FENGTAI,
  name: '新发地市场',
  address: '北京市-丰台区-京开路1号',
  location: BEIJING,
};
const SEARCH_QUERY = { query: '冷库 A&B (1+2) 100%', region: '北京市' };

function createClient(baidu, overrides = {}) {
  const clock = { now: () => '2027-01-08T02:00:00.000Z' };
  const options = { ...BAIDU_CREDENTIALS, clock, retryDelayMs: 1 };
  return createBaiduClient({ ...options, ...overrides, baseUrl: baidu.url });
}

const test = baseTest.extend({
  geocoder: ({ baidu }, use) => use(createBaiduGeocoder(createClient(baidu))),
  provider: ({ baidu }, use) => use(createBaiduDistanceProvider(createClient(baidu))),
});

describe('client', () => {
  const sendSearch = (baidu, overrides) =>
    createClient(baidu, overrides).sendRequest(SEARCH_PATH, SEARCH_QUERY);

  test("computes the signature of Baidu's example", () => {
    const query = new URLSearchParams({ address: '百度大厦', output: 'json', ak: 'yourak' });

    expect(computeSignature(`/geocoder/v2/?${query}`, 'yoursk')).toBe(
      '7de5a22212ffaa9e326444c75a58f9a0',
    );
  });

  test('signs a query that contains reserved characters', async ({ baidu }) => {
    baidu.setReply(SEARCH_PATH, { status: 0 });

    await sendSearch(baidu);

    expect(baidu.receivedQueries).toMatchObject([SEARCH_QUERY]);
  });

  test('sends no signature without a secret key', async ({ baidu }) => {
    baidu.disableSignatureCheck();
    baidu.setReply(SEARCH_PATH, { status: 0 });

    await sendSearch(baidu, { secretKey: undefined });

    expect(baidu.receivedQueries[0]).not.toHaveProperty('sn');
  });

  test.for([
    [200, { accessKey: 'incorrect-key' }],
    [211, { secretKey: 'incorrect-key' }],
  ])('reports status %i without the refused key', async ([status, keys], { baidu }) => {
    const error = await sendSearch(baidu, keys).catch((caught) => caught);

    expect(error.message).toContain(`status ${status}:`);
    expect(error.stack).not.toContain('incorrect-key');
  });

  test.for([1, 4, 210, 240, 302, 401])(
    'rejects status %i in the body',
    async (status, { baidu }) => {
      baidu.setReply(SEARCH_PATH, { status });

      await expect(sendSearch(baidu)).rejects.toThrow(`status ${status}:`);
    },
  );

  test('rejects an HTTP error', async ({ baidu }) => {
    baidu.setReply(SEARCH_PATH, 'Bad gateway', 502);

    await expect(sendSearch(baidu)).rejects.toThrow('HTTP 502');
  });

  test('times out when no reply arrives', async ({ baidu }) => {
    void baidu.holdNextRequest();

    await expect(sendSearch(baidu, { timeoutMs: 20 })).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });
});

describe('rate limit', () => {
  /** Each caller searches for the name of its own kind. */
  function searchAs(client, callerKind) {
    return client.sendRequest(SEARCH_PATH, { ...SEARCH_QUERY, query: callerKind }, callerKind);
  }

  test.for([[[401, 401, 401, 401]], [[1]]])(
    'a leg is measured after the statuses %j',
    async ([statuses], { baidu, provider }) => {
      baidu.failNextRequests(statuses);

      expect(await provider.measureLeg(BEIJING, TIANJIN, 'shipper')).toMatchObject({
        distanceKm: 176.34,
      });
    },
  );

  test('a spent daily quota is not retried', async ({ baidu, provider }) => {
    baidu.failNextRequests([302]);

    await expect(provider.measureLeg(BEIJING, TIANJIN, 'shipper')).rejects.toThrow('status 302');
  });

  test("a shipper's request is sent before those that are already queued", async ({ baidu }) => {
    const client = createClient(baidu, { requestsPerSecond: 1 });
    baidu.setReply(SEARCH_PATH, { status: 0 });

    await Promise.all(
      ['arrival', 'arrival', 'guest', 'shipper'].map((kind) => searchAs(client, kind)),
    );

    expect(baidu.receivedQueries.map(({ query }) => query)).toEqual([
      'arrival',
      'shipper',
      'guest',
      'arrival',
    ]);
  });

  test('without a configured rate, requests are not queued', async ({ baidu }) => {
    const client = createClient(baidu);
    baidu.setReply(SEARCH_PATH, { status: 0 });

    await Promise.allSettled(times(30, () => searchAs(client, 'guest')));

    expect(baidu.receivedQueries).toHaveLength(30);
  });

  test('without a configured rate, requests are queued after a rate limit error', async ({
    baidu,
  }) => {
    const client = createClient(baidu);
    baidu.setReply(SEARCH_PATH, { status: 0 });
    baidu.failNextRequests([401]);
    await searchAs(client, 'guest');

    const kinds = [...times(3, () => 'guest'), 'arrival', ...times(3, () => 'shipper')];
    await Promise.all(kinds.map((kind) => searchAs(client, kind)));

    expect(baidu.receivedQueries.slice(-3)).toContainEqual(
      expect.objectContaining({ query: 'arrival' }),
    );
  });

  test('a request that is still queued at its deadline rejects as busy', async ({ baidu }) => {
    const client = createClient(baidu, { requestsPerSecond: 1, deadlineMs: 20 });
    baidu.setReply(SEARCH_PATH, { status: 0 });

    const [, { reason }] = await Promise.allSettled([
      searchAs(client, 'guest'),
      searchAs(client, 'guest'),
    ]);

    expect(reason.name).toBe('ProviderBusyError');
  });
});

describe('parseAdcode', () => {
  test.for([
    ['a district of a prefecture', '320506', '320500', '320506'],
    ['a district of a municipality, as a number', 110105, '110100', '110105'],
    ['a whole municipality', '310000', '310100', null],
    ['a county of Chongqing', '500236', '500100', '500236'],
    ['a city without districts', '441900', '441900', null],
    ['a city directly under its province', '429005', '429005', null],
    ['an unknown district', '320599', '320500', null],
  ])('maps %s', ([, adcode, cityCode, districtCode]) => {
    expect(parseAdcode(adcode)).toEqual({ cityCode, districtCode });
  });

  test('maps every known district to its city', () => {
    const expected = CITIES.flatMap((city) =>
      city.districts.map(({ code }) => ({ cityCode: city.code, districtCode: code })),
    );

    expect(expected.map(({ districtCode }) => parseAdcode(districtCode))).toEqual(expected);
  });

  test.for(['0', '', '320000', '429099', '810001'])('returns null for "%s"', (adcode) => {
    expect(parseAdcode(adcode)).toBeNull();
  });
});

describe('geocoder', () => {
  const place = {
    ...BEIJING,
    cityCode: '110100',
    districtCode: '110106',
    marketId: null,
    approximate: false,
  };

  test('returns a suggestion whose text omits the region', async ({ baidu, geocoder }) => {
    baidu.setReply(SEARCH_PATH, { status: 0, results: [MARKET] });

    expect(await geocoder.searchPlaces('新发地')).toEqual([
      { ...place, name: '新发地市场', text: '京开路1号 新发地市场' },
    ]);
  });

  test('keeps the name of a district that has no code', async ({ baidu, geocoder }) => {
    const zone = { adcode: '110199', district: '经开区', address: '北京市经开区荣华路1号' };
    baidu.setReply(SEARCH_PATH, { status: 0, results: [{ ...MARKET, ...zone }] });

    expect(await geocoder.searchPlaces('新发地')).toMatchObject([
      { districtCode: null, text: '经开区荣华路1号 新发地市场' },
    ]);
  });

  test('limits a search to the given city', async ({ baidu, geocoder }) => {
    baidu.setReply(SEARCH_PATH, { status: 0, results: [] });

    await geocoder.searchPlaces('冷库', '320500');

    expect(baidu.receivedQueries).toMatchObject([{ region: '苏州市', region_limit: 'true' }]);
  });

  test('shortens a search text to 45 characters', async ({ baidu, geocoder }) => {
    baidu.setReply(SEARCH_PATH, { status: 0, results: [] });

    await geocoder.searchPlaces('冷'.repeat(100));

    expect(baidu.receivedQueries).toMatchObject([{ query: '冷'.repeat(45) }]);
  });

  test.for([
    ['absent results', undefined],
    ['a result without a location', [{ ...MARKET, location: null }]],
    ['a result outside the mainland', [{ ...MARKET, adcode: '810001' }]],
    ['a result far from its city', [{ ...MARKET, location: { lat: 23, lng: 113 } }]],
  ])('returns no suggestion for %s', async ([, results], { baidu, geocoder }) => {
    baidu.setReply(SEARCH_PATH, { status: 0, results });

    expect(await geocoder.searchPlaces('新发地')).toEqual([]);
  });

  test('reverse geocodes a point', async ({ baidu, geocoder }) => {
    const result = { formatted_address: '北京市丰台区京开路1号', addressComponent: FENGTAI };
    baidu.setReply(REVERSE_PATH, { status: 0, result });

    expect(await geocoder.reverseGeocode(BEIJING)).toEqual({
      ...place,
      name: '京开路1号',
      text: '京开路1号',
    });
  });

  test('returns null for a point that Baidu cannot resolve', async ({ baidu, geocoder }) => {
    const result = { formatted_address: '', addressComponent: { city: '', adcode: '0' } };
    baidu.setReply(REVERSE_PATH, { status: 0, result });

    expect(await geocoder.reverseGeocode({ lat: 30, lng: 125 })).toBeNull();
  });
});

describe('distance provider', () => {
  test('returns the driving distance in kilometers', async ({ provider }) => {
    expect(await provider.measureLeg(BEIJING, TIANJIN)).toEqual({
      distanceKm: 176.34,
      durationSec: 9000,
      estimated: false,
    });
  });

  test.for([{ status: 7 }, { status: 0, result: { routes: [] } }, buildDrivingReply(null)])(
    'rejects %j',
    async (reply, { baidu, provider }) => {
      baidu.setReply(DRIVING_PATH, reply);

      await expect(provider.measureLeg(BEIJING, TIANJIN)).rejects.toThrow('Baidu');
    },
  );
});
