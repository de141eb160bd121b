import { expect, test } from 'vitest';

import { createFormatter, getCenterPlace, isConsistentPlace, searchRegions } from '../src';

const ABOLISHED_DISTRICTS = [
  ['重庆 · 渝北区', '500100', '500112'],
  ['重庆 · 江北区', '500100', '500105'],
  ['南通 · 港闸区', '320600', '320611'],
  ['三明 · 梅列区', '350400', '350402'],
  ['烟台 · 长岛县', '370600', '370634'],
];

test.for([
  ['两江新区', '500100', '500157'],
  ['岑岭县', '653100', '653132'],
  ['草湖市', '659013', null],
])('the recent division %s is found', ([name, cityCode, districtCode]) => {
  expect(searchRegions(name)).toMatchObject([{ cityCode, districtCode }]);
});

test.for(ABOLISHED_DISTRICTS)('the abolished district %s is valid', ([, cityCode, code]) => {
  expect(isConsistentPlace(getCenterPlace(cityCode, code))).toBe(true);
});

test.for(ABOLISHED_DISTRICTS)(
  'the abolished district %s is displayed',
  ([text, cityCode, code]) => {
    expect(createFormatter('zh').formatRegion({ cityCode, districtCode: code })).toBe(text);
  },
);
