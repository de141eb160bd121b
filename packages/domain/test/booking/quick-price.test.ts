import keyBy from 'lodash/keyBy';
import { describe, expect, test } from 'vitest';

import { DEFAULT_CONFIG, formatChinaTime, listQuickPrices, searchCities } from '../../src';

const [BEIJING, SHANGHAI, NGARI] = ['110100', '310100', '542500'];
/** A Friday. */
const NOW = new Date('2027-01-08T10:00+08:00').toISOString();

function getPrices(overrides = {}, configOverrides = {}) {
  const request = {
    from: BEIJING,
    to: SHANGHAI,
    tempBand: 'frozen',
    weightKg: 2000,
    distance: { distanceKm: 1200, durationSec: 17 * 3600 },
    ...overrides,
  };
  return keyBy(
    listQuickPrices(request, { ...DEFAULT_CONFIG, ...configOverrides }, NOW),
    'serviceType',
  );
}

test('2 t frozen over 1,200 km has the price of each formula', () => {
  expect(getPrices()).toMatchObject({
    dedicated: { vehicleLengthM: 6.8, freightFen: 717_600 },
    consolidated: { freightFen: 276_000 },
    market: { freightFen: 151_800 },
  });
});

test.each([
  [1200, 4.2],
  [1201, 6.8],
  [49_000, 15],
])('%d kg takes a truck of %d m', (weightKg, vehicleLengthM) => {
  expect(getPrices({ weightKg }).dedicated).toMatchObject({ vehicleLengthM });
});

test("a light load pays for a line's minimum weight", () => {
  expect(getPrices({ weightKg: 80 }).consolidated).toMatchObject({
    ratedWeight: { weightKg: 300, reason: 'minimum' },
    freightFen: 41_400,
  });
});

test('a line arrives with its next departure', () => {
  const { departure, arrival } = getPrices().consolidated;

  expect([departure.cutoffAt, arrival.to].map(formatChinaTime)).toEqual([
    '2027-01-08 16:00:00',
    '2027-01-10 08:00:00',
  ]);
});

describe('a line that cannot go names the reason', () => {
  test.each([
    ['consolidated', { from: NGARI }, 'no_pickup'],
    ['consolidated', { to: NGARI }, 'no_delivery'],
    ['market', { from: NGARI }, 'no_market'],
    ['market', { to: NGARI }, 'no_market'],
  ])('%s with %o: %s', (serviceType, cities, reason) => {
    expect(getPrices(cities)[serviceType]).toEqual({ serviceType, reason, cityCode: NGARI });
  });

  test('market within a city that has one: single_market', () => {
    const markets = [DEFAULT_CONFIG.markets.find(({ cityCode }) => cityCode === BEIJING)];

    expect(getPrices({ to: BEIJING }, { markets }).market.reason).toBe('single_market');
  });

  test('consolidated while it is closed for a year: no_departure', () => {
    const closedDates = [{ fromDate: '2027-01-01', toDate: '2027-12-31' }];
    const timetable = { ...DEFAULT_CONFIG.timetable, closedDates };

    expect(getPrices({}, { timetable }).consolidated.reason).toBe('no_departure');
  });
});

test.each([
  ['bj', '北京'],
  ['SJZ', '石家庄'],
  ['xa', '西安'],
  ['jn', '济南'],
  ['dg', '东莞'],
  ['heb', '哈尔滨'],
  ['wlmq', '乌鲁木齐'],
])('the pinyin initials %s find %s', (initials, name) => {
  expect(searchCities(initials).map(({ short }) => short)).toContain(name);
});
