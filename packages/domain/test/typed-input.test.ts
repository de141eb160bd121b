import { expect, test } from 'vitest';

import { normalizePhone, parseTimestamp, parseTypedNumber, parseTypedYuan } from '../src';

test.each(['138 0000 0000', '138-0000-0000', '+86 13800000000', '１３８００００００００'])(
  'normalizePhone accepts %s',
  (input) => {
    expect(normalizePhone(input)).toBe('13800000000');
  },
);

test.each([
  ['8,000', 8000],
  ['８０００', 8000],
  ['1。5', 1.5],
  ['1,5', NaN],
  ['1e3', NaN],
  ['', NaN],
])('parseTypedNumber(%j) is %d', (input, expected) => {
  expect(parseTypedNumber(input)).toBe(expected);
});

test.each([
  ['¥200,000', 20_000_000],
  ['12.5元', 1250],
  ['20万', 20_000_000],
  ['19.99', 1999],
  ['0.001', NaN],
])('parseTypedYuan(%j) is %d fen', (input, expected) => {
  expect(parseTypedYuan(input)).toBe(expected);
});

test.each([
  ['2027-01-08T08:00:00+08:00', Date.UTC(2027, 0, 8)],
  ['2028-02-29T00:00:00Z', Date.UTC(2028, 1, 29)],
  ['2027-02-30T00:00:00Z', NaN],
  ['2027-01-08T08:00:00', NaN],
])('parseTimestamp(%j) is %d', (input, expected) => {
  expect(parseTimestamp(input)).toBe(expected);
});
