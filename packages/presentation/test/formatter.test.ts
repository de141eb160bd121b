import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createFormatter, formatCelsius } from '../src';

const english = createFormatter('en', 2027);
const chinese = createFormatter('zh', 2027);

test.each([
  [0.5, '0.5 kg', '0.5 公斤'],
  [999, '999 kg', '999 公斤'],
  [1000, '1 t', '1 吨'],
  [1005, '1.005 t', '1.005 吨'],
  [8500.5, '8.5005 t', '8.5005 吨'],
])('%d kg is shown as %s', (weightKg, en, zh) => {
  expect([english.formatWeight(weightKg), chinese.formatWeight(weightKg)]).toEqual([en, zh]);
});

test('a weight in tonnes loses no kilogram', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 49_000 }), (weightKg) => {
      expect(parseFloat(english.formatWeight(weightKg)) * 1000).toBeCloseTo(weightKg);
    }),
  );
});

test.each([
  ['2026-12-31T15:59:00.000Z', '31 Dec 2026 23:59', '2026年12月31日 23:59'],
  ['2026-12-31T16:00:00.000Z', '1 Jan 00:00', '1月1日 00:00'],
  ['2027-12-31T16:00:00.000Z', '1 Jan 2028 00:00', '2028年1月1日 00:00'],
])('in 2027, %s is shown as %s', (instant, en, zh) => {
  expect([english.formatDateTime(instant), chinese.formatDateTime(instant)]).toEqual([en, zh]);
});

test('a formatter without a current year shows every year', () => {
  expect(createFormatter('en').formatDay('2027-01-08T00:00:00.000Z')).toBe('8 Jan 2027');
});

test.each([
  [1, 'Delivery', '卸货地'],
  [2, 'Stop 1', '卸货地 1'],
])('the first of %d stops is named %s', (stopCount, en, zh) => {
  expect([english.formatStop(1, stopCount), chinese.formatStop(1, stopCount)]).toEqual([en, zh]);
});

test.each([
  [-0, '0.0°C'],
  [-0.004, '0.0°C'],
  [-0.01, '−0.01°C'],
])('%d degrees is shown as %s', (celsius, expected) => {
  expect(formatCelsius(celsius)).toBe(expected);
});

test.each([
  [59.6, '1 min'],
  [24 * 3600, '1 d'],
  [24 * 3600 + 59 * 60, '1 d 59 min'],
  [26 * 3600 + 5 * 60, '1 d 2 h 5 min'],
])('%d seconds are shown as %s', (seconds, expected) => {
  expect(english.formatDuration(seconds)).toBe(expected);
});

test.each([
  ['重庆 · 渝北区', '500100', '500112'],
  ['南通 · 港闸区', '320600', '320611'],
  ['烟台 · 长岛县', '370600', '370634'],
])('the abolished district %s keeps its name', (expected, cityCode, districtCode) => {
  expect(chinese.formatRegion({ cityCode, districtCode })).toBe(expected);
});
