import { expect, test } from 'vitest';

import {
  findDialNumber,
  normalizePhone,
  parseTimestamp,
  parseTypedNumber,
  parseTypedYuan,
  splitPhoneExtension,
} from '../../src';

test.each(['138 0000 0000', '138-0000-0000', '+86 13800000000', '１３８００００００００'])(
  'normalizePhone accepts %s',
  (input) => {
    expect(normalizePhone(input)).toBe('13800000000');
  },
);

test.each([
  '18400000031-5276',
  '184 0000 0031 转 5276',
  '+86 184-0000-0031#5276',
  '18400000031,,5276',
  '18400000031（分机号：5276）',
  '18400000031 ext. 5276',
  '18400000031[5276]',
])('splitPhoneExtension splits %s', (input) => {
  expect(splitPhoneExtension(input)).toEqual({ phone: '18400000031', extension: '5276' });
});

test.each(['184-0000-0031', '86-184-0000-0031', '0086-184-0000-0031', '0571-8000-1234'])(
  'splitPhoneExtension finds no extension in %s',
  (input) => {
    expect(splitPhoneExtension(input)).toEqual({ phone: normalizePhone(input) });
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

test.for([
  ['400-000-0000', '4000000000'],
  ['400-000-0000-2', '4000000000'],
  ['(021) 8000 0000 转 2', '02180000000'],
  ['021-80000000（9:00–18:00）', '02180000000'],
  ['24 小时热线 +86 21 8000 0000', '+862180000000'],
  ['见官网', undefined],
])('findDialNumber reads %s as %s', ([text, dialNumber]) => {
  expect(findDialNumber(text)).toBe(dialNumber);
});
