import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  CITIES,
  DEFAULT_CONFIG,
  findPlaceByNames,
  getCenterPlace,
  getOfficialNames,
  groupCitiesByProvince,
  searchMarkets,
  searchRegions,
  searchSavedAddresses,
} from '../../src';

const DISTRICTS = CITIES.flatMap((city) => city.districts.map((district) => ({ city, district })));

const SAVED_ADDRESS = {
  ...getCenterPlace('320500', '320583'),
  label: 'Main store',
  text: '冷链路5号',
  contactName: 'Dock office',
  contactPhone: '10000000000',
};

test.for(['西安', '西安市', 'xian', "Xi'an", 'ＸＩＡＮ', '陕西西安'])(
  "the first region for %s is Xi'an",
  (text) => {
    expect(searchRegions(text)[0]).toEqual(getCenterPlace('610100'));
  },
);

test.for(['昆山', 'Kunshan', '苏州昆山', '江苏省苏州市昆山市', '江苏昆山'])(
  'the search %s selects the district',
  (text) => {
    expect(searchRegions(text)).toEqual([getCenterPlace('320500', '320583')]);
  },
);

test('a district name shared by several cities lists each', () => {
  expect(searchRegions('鼓楼区').map(({ cityCode }) => cityCode)).toEqual([
    '320100',
    '320300',
    '350100',
    '410200',
  ]);
});

test("any district is found by its city's name and its own", () => {
  fc.assert(
    fc.property(fc.constantFrom(...DISTRICTS), ({ city, district }) => {
      expect(searchRegions(city.name + district.name)).toContainEqual(
        getCenterPlace(city.code, district.code),
      );
    }),
  );
});

test('the official names of every region resolve to that region', () => {
  const regions = [...CITIES.map((city) => ({ city })), ...DISTRICTS];

  expect(
    regions.map(({ city, district }) => findPlaceByNames(getOfficialNames(city, district))),
  ).toEqual(regions.map(({ city, district }) => getCenterPlace(city.code, district?.code)));
});

test.for(['新发地', 'xinfadi', '丰台', 'Beijing'])('the search %s finds Xinfadi market', (text) => {
  expect(searchMarkets(text, DEFAULT_CONFIG.markets).map(({ id }) => id)).toContain('xinfadi');
});

test.for(['MAIN', '冷链路', 'dock', '100 0000', 'suzhou', '昆山', ''])(
  'the search "%s" finds a saved address',
  (text) => {
    expect(searchSavedAddresses(text, [SAVED_ADDRESS])).toEqual([SAVED_ADDRESS]);
  },
);

test('a saved address does not match another district of its city', () => {
  expect(searchSavedAddresses('常熟', [SAVED_ADDRESS])).toEqual([]);
});

test('cities are grouped by province, capital first', () => {
  expect(groupCitiesByProvince(['320500', '110100', '320100'])).toMatchObject([
    { province: { name: '北京市' }, cities: [{ name: '北京市' }] },
    { province: { name: '江苏省' }, cities: [{ name: '南京市' }, { name: '苏州市' }] },
  ]);
});
