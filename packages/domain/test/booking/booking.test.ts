import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { expect, test } from 'vitest';

import {
  CITIES,
  DEFAULT_CONFIG,
  estimateRouteKm,
  findCityCodesByName,
  findShorterStopOrder,
  getCenterPlace,
  getMarketPlace,
  getPresetRanges,
  listAlternativeServices,
  listDatesOfMonth,
} from '../../src';

const [SHANGHAI, SUZHOU, NANJING, HEFEI, LHASA] = [
  '310100',
  '320500',
  '320100',
  '340100',
  '540100',
].map((code) => getCenterPlace(code));
const [FIRST_MARKET, SECOND_MARKET] = DEFAULT_CONFIG.markets.map(getMarketPlace);

const placeArbitrary = fc.constantFrom(...CITIES).map(({ code }) => getCenterPlace(code));
const stopsArbitrary = fc.array(placeArbitrary, { minLength: 3, maxLength: 5 });

test('stops along one road are ordered from nearest to farthest', () => {
  expect(findShorterStopOrder(SHANGHAI, [HEFEI, SUZHOU, NANJING])).toEqual([
    SUZHOU,
    NANJING,
    HEFEI,
  ]);
});

test('two stops get no suggestion', () => {
  expect(findShorterStopOrder(SHANGHAI, [HEFEI, SUZHOU])).toBeNull();
});

test('a suggested order has exactly the given stops', () => {
  fc.assert(
    fc.property(placeArbitrary, stopsArbitrary, (pickup, stops) => {
      const suggested = findShorterStopOrder(pickup, stops) ?? stops;
      expect(sortBy(suggested, 'cityCode')).toEqual(sortBy(stops, 'cityCode'));
    }),
  );
});

test('no permutation is shorter than the suggested order', () => {
  fc.assert(
    fc.property(placeArbitrary, stopsArbitrary, fc.gen(), (pickup, stops, generate) => {
      const suggested = findShorterStopOrder(pickup, stops) ?? stops;
      const shuffled = generate(fc.shuffledSubarray, stops, { minLength: stops.length });
      expect(estimateRouteKm(pickup, suggested)).toBeLessThanOrEqual(
        estimateRouteKm(pickup, shuffled),
      );
    }),
  );
});

test('an accepted suggestion gets no further suggestion', () => {
  fc.assert(
    fc.property(placeArbitrary, stopsArbitrary, (pickup, stops) => {
      const suggested = findShorterStopOrder(pickup, stops) ?? stops;
      expect(findShorterStopOrder(pickup, suggested)).toBeNull();
    }),
  );
});

test.for([
  ['a served city pair', {}, ['consolidated']],
  ['two markets', { pickup: FIRST_MARKET, stops: [SECOND_MARKET] }, ['consolidated', 'market']],
  ['a consolidated load', { serviceType: 'consolidated' }, ['dedicated']],
  ['an unserved pickup city', { pickup: LHASA }, []],
  ['two stops', { stops: [SUZHOU, NANJING] }, []],
  ['a load above every payload', { weightKg: 40_000 }, []],
])('alternative services for %s', ([, overrides, expected]) => {
  const shipment = {
    serviceType: 'dedicated',
    pickup: SHANGHAI,
    stops: [NANJING],
    tempBand: 'frozen',
    weightKg: 500,
    volumeM3: 2,
    ...overrides,
  };
  expect(listAlternativeServices(shipment, DEFAULT_CONFIG)).toEqual(expected);
});

test('a city is found by each of its names', () => {
  const fieldArbitrary = fc.constantFrom('name', 'short', 'pinyin', 'english');
  fc.assert(
    fc.property(fc.constantFrom(...CITIES), fieldArbitrary, (city, field) => {
      expect(findCityCodesByName(city[field].toUpperCase())).toContain(city.code);
    }),
  );
});

test('an exact city name excludes the longer names that start with it', () => {
  expect(findCityCodesByName('xian')).toEqual(['610100']);
});

test('a single character matches no city', () => {
  expect(findCityCodesByName('张')).toEqual([]);
});

test('date presets follow the date in China, not in UTC', () => {
  expect(getPresetRanges('2026-12-31T16:30:00.000Z')).toEqual({
    today: { fromDate: '2027-01-01', toDate: '2027-01-01' },
    yesterday: { fromDate: '2026-12-31', toDate: '2026-12-31' },
    last7Days: { fromDate: '2026-12-26', toDate: '2027-01-01' },
    thisMonth: { fromDate: '2027-01-01', toDate: '2027-01-31' },
    lastMonth: { fromDate: '2026-12-01', toDate: '2026-12-31' },
  });
});

test('the month before 31 March is February', () => {
  expect(getPresetRanges('2027-03-31T02:00:00.000Z').lastMonth).toEqual({
    fromDate: '2027-02-01',
    toDate: '2027-02-28',
  });
});

test('February of a leap year has 29 dates', () => {
  expect(listDatesOfMonth('2028-02-10')).toHaveLength(29);
});
