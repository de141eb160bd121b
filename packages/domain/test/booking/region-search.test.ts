import { expect, test } from 'vitest';

import { searchRegions } from '../../src';

test.each([
  ['Suzhou City', '320500', null],
  ['suzhou shi', '320500', null],
  ['Suzhou, Anhui', '341300', null],
  ['Jiangsu Province Suzhou City', '320500', null],
  ['Huang Shi', '420200', null],
  ['kunsh', '320500', '320583'],
  ['Kunshan City, Suzhou', '320500', '320583'],
  ['Yanta District, Xian', '610100', '610113'],
])('the search %s finds city %s, district %s first', (text, cityCode, districtCode) => {
  expect(searchRegions(text)[0]).toMatchObject({ cityCode, districtCode });
});

test('a lone comma finds nothing', () => {
  expect(searchRegions(',')).toEqual([]);
});
