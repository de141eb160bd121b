import { expect, test } from 'vitest';

import { formatTempTarget } from '../src';

test.each([
  ['Frozen ≤ −18°C', 'en', 'frozen', null],
  ['冷藏 0–4°C', 'zh', 'chilled', null],
  ['Other temperature range', 'en', 'future_value', null],
  ['Custom range 12–15.5°C', 'en', 'fresh', { minCelsius: 12, maxCelsius: 15.5 }],
  ['Custom range ≤ −22°C', 'en', 'frozen', { minCelsius: null, maxCelsius: -22 }],
  ['Custom range −25 to −22°C', 'en', 'frozen', { minCelsius: -25, maxCelsius: -22 }],
  ['自定义温区 −2～2°C', 'zh', 'frozen', { minCelsius: -2, maxCelsius: 2 }],
])('formats a target as %s', (text, language, tempBand, tempRange) => {
  expect(formatTempTarget({ tempBand, tempRange }, language)).toBe(text);
});
