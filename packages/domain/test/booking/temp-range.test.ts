import { expect, test } from 'vitest';

import { findTempRangeProblem, getBandForRange, parseTypedCelsius } from '../../src';

test.each([
  [12, 15, 'fresh'],
  [5, 8, 'fresh'],
  [4.9, 10, 'chilled'],
  [2, 8, 'chilled'],
  [0, 2, 'chilled'],
  [-2, 2, 'frozen'],
  [-25, -22, 'frozen'],
  [null, -22, 'frozen'],
])('%s to %s °C needs the band %s', (minCelsius, maxCelsius, band) => {
  expect(getBandForRange({ minCelsius, maxCelsius })).toBe(band);
});

test.each([
  [-30, 25],
  [15.4, 16.4],
  [null, -0.1],
])('%s to %s °C is valid', (minCelsius, maxCelsius) => {
  expect(findTempRangeProblem({ minCelsius, maxCelsius })).toBeNull();
});

test.each([
  [Number.NaN, 15, 'minCelsius', 'malformed'],
  [12, 15.25, 'maxCelsius', 'malformed'],
  [-30.1, -18, 'minCelsius', 'unsupported'],
  [null, -60, 'maxCelsius', 'unsupported'],
  [20, 25.1, 'maxCelsius', 'unsupported'],
  [null, 0, 'minCelsius', 'required'],
  [13, 13.9, 'maxCelsius', 'too_narrow'],
  [25, -22, 'maxCelsius', 'too_narrow'],
])('in %s to %s °C, %s is %s', (minCelsius, maxCelsius, field, code) => {
  expect(findTempRangeProblem({ minCelsius, maxCelsius })).toEqual({ field, code });
});

test.each([
  ['-22', -22],
  ['−22', -22],
  ['－２２', -22],
  ['——22', -22],
  ['- 22 °C', -22],
  ['零下22度', -22],
  ['+2℃', 2],
  ['13,5', 13.5],
  ['13，5', 13.5],
  ['13。5', 13.5],
  ['', Number.NaN],
  ['-', Number.NaN],
  ['12-15', Number.NaN],
  ['12,15', Number.NaN],
  ['55°F', Number.NaN],
])('the typed temperature %j is %d', (input, celsius) => {
  expect(parseTypedCelsius(input)).toBe(celsius);
});
