/** Writes src/booking/places/divisions.json. docs/maps.md has the sources and the method. */
import { writeFileSync } from 'node:fs';

import { areaList } from '@vant/area-data';
import minBy from 'lodash/minBy';

import { computeHaversineKm, toBd09, type Point } from '../src/common/geometry';
import corrections from './division-corrections.json';
import { getDivisionNames, type DivisionNames } from './division-names';
import { findPoints } from './gazetteer';
import modelCompiledSeats from './model-compiled-seats.json';

const LICENSE =
  'ODbL 1.0. Contains data from the Countries States Cities Database (ODbL 1.0), GeoNames (CC BY 4.0) and @vant/area-data (MIT).';
const COUNTIES = { ...areaList.county_list, ...corrections.addedCounties };
/** In WGS-84. For divisions that the gazetteer lacks, or places far from their seat. */
const MODEL_COMPILED_SEATS: Record<string, number[]> = modelCompiledSeats;
const CITIES_WITHOUT_DISTRICTS = ['441900', '442000', '460400', '620200'];

const isMainland = (code: string): boolean => code < '700000';
const isUnderProvince = (code: string): boolean => code.slice(2, 4) === '90';

function toRoundedBd09(wgs84Point: Point, decimalCount: number): Point {
  const { lat, lng } = toBd09(wgs84Point, 'wgs84');
  return { lat: Number(lat.toFixed(decimalCount)), lng: Number(lng.toFixed(decimalCount)) };
}

function findModelCompiledSeat(code: string): Point | undefined {
  const [lat, lng] = MODEL_COMPILED_SEATS[code] ?? [];
  return lat && lng ? { lat, lng } : undefined;
}

function getCityCenter(code: string, { name, pinyin, english = pinyin }: DivisionNames): Point {
  const seat = findModelCompiledSeat(code) ?? findPoints(code, [['town', [pinyin, english]]])[0];
  if (!seat) throw new Error(`Add the seat of ${code} ${name} to model-compiled-seats.json`);
  return toRoundedBd09(seat, 3);
}

function findDistrictPoints(cityCode: string, names: DivisionNames): Point[] {
  const { name, short, pinyin, english = pinyin } = names;
  // GeoNames still lists many districts and cities as the counties that they were.
  const countyName = `${short}县`;

  return findPoints(cityCode, [
    ['seat', [name]],
    ['seat', [short, countyName]],
    ['settlement', [name, countyName]],
    ['seat', [pinyin, english]],
    ['town', [pinyin, english]],
    ['division', [pinyin, english]],
  ]);
}

/** Development zones and placeholders carry statistical codes, which GB/T 2260 lacks. */
function isOfficialDistrict(code: string, name: string): boolean {
  return !/(?:7\d|9\d)$/.test(code) && name !== '市辖区';
}

/** Rows of `[code − cityCode, name, pinyin, lat?, lng?]`, kept terse because the app bundles them. */
function listDistricts(city: { code: string; name: string; center: Point }): (string | number)[][] {
  if (isUnderProvince(city.code) || CITIES_WITHOUT_DISTRICTS.includes(city.code)) return [];

  const prefix = city.code === '500100' ? '50' : city.code.slice(0, 4);
  const districts = Object.entries(COUNTIES).filter(
    ([code, name]) => code.startsWith(prefix) && isOfficialDistrict(code, name),
  );
  const nearbyNames = [city.name, ...districts.map(([, name]) => name)];

  return districts.map(([code, name]) => {
    const names = getDivisionNames(name, nearbyNames);
    const seat =
      findModelCompiledSeat(code) ??
      minBy(findDistrictPoints(city.code, names), (point) =>
        computeHaversineKm(point, city.center),
      );
    const center = seat && toRoundedBd09(seat, 2);
    const coordinates = center ? [center.lat, center.lng] : [];
    return [Number(code) - Number(city.code), name, names.pinyin, ...coordinates];
  });
}

const provinces = Object.entries(areaList.province_list)
  .filter(([code]) => isMainland(code))
  .map(([code, name]) => ({ code, ...getDivisionNames(name) }));

const cities = [
  ...Object.entries(areaList.city_list).filter(
    ([code]) => !isUnderProvince(code) && code !== '500200',
  ),
  ...Object.entries(COUNTIES).filter(([code]) => isUnderProvince(code)),
]
  .filter(([code]) => isMainland(code))
  .sort(([first], [second]) => first.localeCompare(second))
  .map(([code, name]) => {
    const names = getDivisionNames(name);
    const city = { code, ...names, center: getCityCenter(code, names) };
    return { ...city, districts: listDistricts(city) };
  });

const serializeRows = (rows: object[]): string =>
  rows.map((row) => JSON.stringify(row)).join(',\n');

writeFileSync(
  new URL('../src/booking/places/divisions.json', import.meta.url),
  `{"license":${JSON.stringify(LICENSE)},\n"provinces":[\n${serializeRows(provinces)}\n],"cities":[\n${serializeRows(cities)}\n]}\n`,
);
