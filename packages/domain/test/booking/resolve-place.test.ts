import { describe, expect, test } from 'vitest';

import {
  CITIES,
  DEFAULT_CONFIG,
  getCenterPlace,
  getMarketPlace,
  hasKnownLocation,
  resolvePlace,
} from '../../src';

const { markets } = DEFAULT_CONFIG;
const JIANGQIAO = getMarketPlace(markets.find(({ id }) => id === 'jiangqiao'));
const MINHANG = getCenterPlace('310100', '310112');
const CHONGQING = getCenterPlace('500100');
const WUSHAN = getCenterPlace('500100', '500237');

describe('an approximate place', () => {
  test("gets its district's center instead of the submitted coordinates", () => {
    const place = { ...CHONGQING, districtCode: WUSHAN.districtCode };

    expect(resolvePlace(place, markets)).toEqual(WUSHAN);
  });

  test.for(['巫山县冷链路8号', '重庆市巫山县冷链路8号', '重庆 巫山县 冷链路8号'])(
    'without a district gets the center that the street %s states',
    (text) => {
      const { lat, lng } = WUSHAN;

      expect(resolvePlace({ ...CHONGQING, text }, markets)).toMatchObject({ lat, lng });
    },
  );

  test.for([
    ['巫山路8号', '500100'],
    ['新民市场3号', '210100'],
    ['西区3号库', '510400'],
  ])("keeps its city's center with the street %s", ([text, cityCode]) => {
    const place = { ...getCenterPlace(cityCode), text };

    expect(resolvePlace(place, markets)).toEqual(place);
  });

  test.for(['渝中区冷链路8号', '成都市冷链路8号'])(
    'has no known location if the street %s contradicts its region',
    (text) => {
      expect(hasKnownLocation({ ...WUSHAN, text })).toBe(false);
    },
  );

  test.for([
    ['重庆巫山广东路1号', false],
    ['巫山路8号', true],
    ['江北观音桥8号', true],
  ])('that has only a city and the street %s has a known location: %s', ([text, expected]) => {
    expect(hasKnownLocation({ ...getCenterPlace('500100'), text })).toBe(expected);
  });

  test('has a known location if its street repeats its region', () => {
    const places = CITIES.flatMap((city) =>
      city.districts
        .filter(({ center }) => center)
        .flatMap(({ code, name }) =>
          ['', city.name, city.province.name, city.province.name + city.name].map((prefix) => ({
            ...getCenterPlace(city.code, code),
            text: `${prefix}${name}南京路8号`,
          })),
        ),
    );

    expect(places.filter((place) => !hasKnownLocation(place)).map(({ text }) => text)).toEqual([]);
  });
});

describe('a market', () => {
  test.for([
    ['a stall as its street', { text: '东区3-105' }],
    ['its own district and name in its street', { text: '嘉定区上海江桥批发市场' }],
    ['a road named after another city', { text: '北京路3号档' }],
    ['nearby coordinates', { lat: JIANGQIAO.lat + 0.01 }],
    ["only its city's center", { ...getCenterPlace('310100'), marketId: 'jiangqiao' }],
  ])('is kept for an address with %s', ([, changes]) => {
    expect(resolvePlace({ ...JIANGQIAO, ...changes }, markets)).toMatchObject(JIANGQIAO);
  });

  test.for([
    ['another city', { cityCode: '320500', districtCode: null }],
    ['another district', { districtCode: MINHANG.districtCode }],
    ['distant coordinates', { lat: MINHANG.lat, lng: MINHANG.lng }],
    ['another district in its street', { text: '上海市闵行区中春路7001号' }],
    ["another city's district in its street", { text: '江苏省苏州市吴中区冷链路8号' }],
    ['another city in its street', { text: '杭州市文三路1号' }],
    ['another province and city in its street', { text: '江苏省苏州市观前街1号' }],
    ['another market in its street', { text: '上海江杨水产品批发市场3号' }],
  ])('is discarded for an address with %s', ([, changes]) => {
    expect(resolvePlace({ ...JIANGQIAO, ...changes }, markets).marketId).toBeNull();
  });

  test('that is discarded does not leave its coordinates in the address', () => {
    const place = { ...JIANGQIAO, text: '闵行区中春路7001号' };

    expect(resolvePlace(place, markets)).toMatchObject(MINHANG);
  });
});
