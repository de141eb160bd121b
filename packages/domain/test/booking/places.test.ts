import { describe, expect, test } from 'vitest';

import {
  CITIES,
  computeHaversineKm,
  DEFAULT_CONFIG,
  estimateStraightLineLeg,
  findRouteProblem,
  getCenterPlace,
  getCity,
  getMarketPlace,
  searchCities,
  SERVICE_TYPES,
  sumLegs,
  toBd09,
  toBillableLeg,
} from '../../src';

const BEIJING = getCenterPlace('110100');
const LHASA = getCenterPlace('540100');
const CENLING = getCenterPlace('653100', '653132');
const XINFADI = getMarketPlace(DEFAULT_CONFIG.markets[0]);
const WAREHOUSE = { ...BEIJING, approximate: false };

const findDedicatedProblem = (pickup, stops) =>
  findRouteProblem({ serviceType: 'dedicated', pickup, stops }, DEFAULT_CONFIG);

describe('searchCities', () => {
  test.each([
    ['西安', '610100'],
    ['西安市', '610100'],
    ['xian', '610100'],
    ["Xi'an", '610100'],
    ['lasa', '540100'],
    ['LHASA', '540100'],
    ['东莞', '441900'],
    ['潜江', '429005'],
  ])('ranks %s first as %s', (query, expectedCode) => {
    expect(searchCities(query)[0].code).toBe(expectedCode);
  });
});

describe('default coverage', () => {
  const { pickupCities, deliveryCities } = DEFAULT_CONFIG.coverage;

  test('has 25 pickup cities, with Suzhou in Jiangsu and Fuzhou in Fujian', () => {
    expect(pickupCities).toHaveLength(25);
    expect(pickupCities).toEqual(expect.arrayContaining(['320500', '350100']));
  });

  test('delivers to more than 160 cities in 30 provinces', () => {
    expect(deliveryCities.length).toBeGreaterThan(160);
    expect(new Set(deliveryCities.map((code) => getCity(code).province.code)).size).toBe(30);
  });

  test('delivers to every pickup city and every provincial capital except Lhasa', () => {
    const capitals = CITIES.map(({ code }) => code).filter(
      (code) => code.endsWith('0100') && code !== LHASA.cityCode,
    );

    expect(deliveryCities).toEqual(expect.arrayContaining([...pickupCities, ...capitals]));
  });
});

describe('distance', () => {
  test('a leg within one city, known only by its center, is billed as 20 km', () => {
    const leg = toBillableLeg(estimateStraightLineLeg(BEIJING, BEIJING), BEIJING, BEIJING);

    expect(leg).toMatchObject({ distanceKm: 20, estimated: true });
  });

  test('a leg that is measured as 0 km is billed as the straight-line estimate', () => {
    const measured = { distanceKm: 0, durationSec: 0, estimated: false };

    expect(toBillableLeg(measured, WAREHOUSE, XINFADI)).toEqual(
      estimateStraightLineLeg(WAREHOUSE, XINFADI),
    );
  });

  test('legs are summed before rounding to 0.1 km', () => {
    const legs = [10.04, 10.04].map((distanceKm) => ({ distanceKm, durationSec: 1 }));

    expect(sumLegs(legs).distanceKm).toBe(20.1);
  });

  test('WGS-84 moves by more than a kilometer when converted to BD-09', () => {
    const point = { lat: 39.9, lng: 116.4 };

    expect(computeHaversineKm(point, toBd09(point, 'wgs84'))).toBeCloseTo(1.38, 1);
  });
});

describe('service limits', () => {
  test.each([
    ['pickup', LHASA, BEIJING],
    ['dropoff', BEIJING, LHASA],
  ])('consolidated reports an unserved %s city', (end, pickup, stop) => {
    const route = { serviceType: 'consolidated', pickup, stops: [stop] };

    expect(findRouteProblem(route, DEFAULT_CONFIG)).toEqual({
      code: 'city_not_served',
      end,
      cityCode: LHASA.cityCode,
    });
  });

  test('market accepts a route between two directory entries', () => {
    const [pickup, stop] = DEFAULT_CONFIG.markets.map(getMarketPlace);
    const route = { serviceType: 'market', pickup, stops: [stop] };

    expect(findRouteProblem(route, DEFAULT_CONFIG)).toBeNull();
  });

  test.each(SERVICE_TYPES)('%s refuses the same market at both ends', (serviceType) => {
    const route = { serviceType, pickup: XINFADI, stops: [XINFADI] };

    expect(findRouteProblem(route, DEFAULT_CONFIG)).toEqual({ code: 'same_place' });
  });

  test('a stop within 200 m of the pickup is the same place', () => {
    const stop = { ...WAREHOUSE, lat: WAREHOUSE.lat + 0.001 };

    expect(findDedicatedProblem(WAREHOUSE, [stop])).toEqual({ code: 'same_place' });
  });

  test.each([
    ['a round trip', WAREHOUSE, [XINFADI, WAREHOUSE]],
    ['two stops in one market', WAREHOUSE, [XINFADI, XINFADI]],
    ['two addresses that share a center', BEIJING, [BEIJING]],
    ['an exact point in a district without a center', LHASA, [{ ...CENLING, approximate: false }]],
  ])('accepts %s', (_, pickup, stops) => {
    expect(findDedicatedProblem(pickup, stops)).toBeNull();
  });

  test.each([
    ['its code', CENLING],
    ['the street', { ...CENLING, districtCode: null, text: '岑岭县冷链路8号' }],
  ])('a district without a center, stated by %s, needs a location', (_, stop) => {
    expect(findDedicatedProblem(LHASA, [stop])).toEqual({
      code: 'location_required',
      end: 'dropoff',
      cityCode: CENLING.cityCode,
    });
  });
});
