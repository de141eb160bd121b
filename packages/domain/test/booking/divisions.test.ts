import { expect, test } from 'vitest';

import {
  CITIES,
  computeHaversineKm,
  getCenterPlace,
  isConsistentPlace,
  searchRegions,
} from '../../src';

test.for([
  ['两江新区', '500100', '500157'],
  ['岑岭县', '653100', '653132'],
  ['草湖市', '659013', null],
])('the recent division %s is found', ([name, cityCode, districtCode]) => {
  expect(searchRegions(name)).toMatchObject([{ cityCode, districtCode }]);
});

test.for([
  ['渝北区', '500100', '500112'],
  ['江北区', '500100', '500105'],
  ['港闸区', '320600', '320611'],
  ['梅列区', '350400', '350402'],
  ['长岛县', '370600', '370634'],
])('the abolished district %s is valid', ([, cityCode, districtCode]) => {
  expect(isConsistentPlace(getCenterPlace(cityCode, districtCode))).toBe(true);
});

test('every district but the newest has a center', () => {
  const districts = CITIES.flatMap((city) => city.districts);

  expect(districts.filter(({ center }) => !center)).toMatchObject([{ name: '岑岭县' }]);
});

// The distances are model-compiled.
test.for([
  ['重庆巫山县', 360],
  ['北京密云区', 65],
  ['上海崇明区', 45],
  ['杭州淳安县', 130],
  ['酒泉敦煌市', 330],
  ['呼伦贝尔莫力达瓦', 360],
])('%s is about %i km from the center of its city', ([name, expectedKm]) => {
  const [place] = searchRegions(name);

  const distanceKm = computeHaversineKm(place, getCenterPlace(place.cityCode));

  expect(Math.abs(distanceKm - expectedKm)).toBeLessThan(20);
});

test.for([
  ['乐清市', 'Yueqing'],
  ['什邡市', 'Shifang'],
  ['单县', 'Shanxian'],
  ['花都区', 'Huadu'],
  ['浦东新区', 'Pudong'],
  ['清新区', 'Qingxin'],
  ['碑林区', 'Beilin'],
  ['景宁畲族自治县', 'Jingning'],
  ['管城回族区', 'Guancheng'],
  ['长沙县', 'Changshaxian'],
])('the English name of %s is %s', ([name, english]) => {
  expect(CITIES.flatMap((city) => city.districts)).toContainEqual(
    expect.objectContaining({ name, english }),
  );
});

test('no two districts of a city have the same English name', () => {
  const names = CITIES.flatMap(({ code, districts }) =>
    districts.map(({ english }) => code + english),
  );

  expect(new Set(names).size).toBe(names.length);
});

test.for(['Lüliang', 'lvliang', 'luliang'])('the search %s finds 吕梁', (text) => {
  expect(searchRegions(text)[0].cityCode).toBe('141100');
});
