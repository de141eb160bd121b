import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import type { Point } from '../../common/geometry';
import divisions from './divisions.json';

export interface Division {
  /** GB/T 2260. */
  code: string;
  /** The full official name: 苏州市. */
  name: string;
  /** The name as people say it: 苏州. */
  short: string;
  pinyin: string;
  english: string;
}

export interface District {
  code: string;
  name: string;
  english: string;
  /** Null if no source locates the district. */
  center: Point | null;
}

/** A prefecture-level division, or a county-level one that answers directly to its province. */
export interface City extends Division {
  province: Division;
  center: Point;
  districts: District[];
}

const PROVINCES = new Map(
  divisions.provinces.map((row) => [row.code.slice(0, 2), { english: row.pinyin, ...row }]),
);

function getProvince(cityCode: string): Division {
  const province = PROVINCES.get(cityCode.slice(0, 2));
  if (!province) throw new Error(`No province found for cityCode ${cityCode}`);
  return province;
}

function parseDistrict(cityCode: string, row: (string | number)[]): District {
  const [codeOffset, name, english, lat, lng] = row;
  return {
    code: String(Number(cityCode) + Number(codeOffset)),
    name: String(name),
    english: String(english),
    center: lat === undefined ? null : { lat: Number(lat), lng: Number(lng) },
  };
}

export const CITIES: readonly City[] = divisions.cities.map((row) => ({
  english: row.pinyin,
  ...row,
  province: getProvince(row.code),
  districts: row.districts.map((districtRow) => parseDistrict(row.code, districtRow)),
}));

const CITIES_BY_CODE = new Map(CITIES.map((city) => [city.code, city]));

export function isCityCode(code: string): boolean {
  return CITIES_BY_CODE.has(code);
}

export function getCity(code: string): City {
  const city = CITIES_BY_CODE.get(code);
  if (!city) throw new Error(`Unknown city code ${code}`);
  return city;
}

/** The official Chinese names of a city and its province. */
export function getRegionNames(cityCode: string): { city: string; province: string } {
  const { name, province } = getCity(cityCode);
  return { city: name, province: province.name };
}

export function addRegionNames<Input extends { cityCode: string }>(
  address: Input,
): Input & ReturnType<typeof getRegionNames> {
  return { ...address, ...getRegionNames(address.cityCode) };
}

/** Makes `Xi'an`, `xi an` and `ＸＩＡＮ` equal, and also `Lüliang`, `Lvliang` and `Luliang`. */
export function toSearchKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/([ln])[üv]/g, '$1u')
    .replace(/[\s'’-]/g, '');
}

const getSearchKeys = memoize(({ name, short, pinyin, english }: Division): string[] =>
  [name, short, pinyin, english].map(toSearchKey),
);
const getEnglishKey = memoize(({ english }: District): string => toSearchKey(english));

const hasKeyPrefix = (division: Division, query: string): boolean =>
  getSearchKeys(division).some((key) => key.startsWith(query));

/** Removes a leading name of `division` from `query`: 江苏苏州 becomes 苏州. */
function stripDivisionName(query: string, division: Division): string {
  const divisionKey = getSearchKeys(division).find((key) => query.startsWith(key)) ?? '';
  return query.slice(divisionKey.length);
}

/** Without an apostrophe, a consonant between vowels starts a syllable: Ji-nan, but Xi'an. */
const PINYIN_SYLLABLE = /(?:[zcs]h|[b-df-hj-np-tw-z])?[aeiouü]+(?:(?:ng|n|r)(?![aeiouü]))?/g;

/** `bj` for Beijing. */
const getInitials = memoize(({ pinyin }: City): string =>
  toSearchKey(pinyin.toLowerCase().replace(PINYIN_SYLLABLE, (syllable) => syllable.charAt(0))),
);

const NAME_MATCHERS_BY_RANK: ((city: City, query: string) => boolean)[] = [
  (city, query) => getSearchKeys(city).includes(query),
  (city, query) => hasKeyPrefix(city, query) || getInitials(city) === query,
  (city, query) => hasKeyPrefix(city.province, query),
  (city, query) => hasKeyPrefix(city, stripDivisionName(query, city.province)),
];

/** A shorter prefix matches hundreds of districts. */
const MIN_ENGLISH_PREFIX_LENGTH = 4;

function isDistrictMatch(district: District, query: string): boolean {
  const englishKey = getEnglishKey(district);
  const isEnglishMatch =
    query.length < MIN_ENGLISH_PREFIX_LENGTH ? englishKey === query : englishKey.startsWith(query);
  return isEnglishMatch || district.name.startsWith(query);
}

function findDistricts(city: City, query: string): District[] {
  const queries = [query, stripDivisionName(stripDivisionName(query, city.province), city)];
  return city.districts.filter((district) =>
    queries.some((text) => isDistrictMatch(district, text)),
  );
}

/** 东区 can be a part of any site, and 新民市场 is a market rather than 新民市. */
function startsWithFullName(text: string, { name }: City | District): boolean {
  return text.startsWith(name) && !/^.区$/.test(name) && !text.startsWith(`${name}场`);
}

/** The city whose full name starts `streetText`, after any name of its province. */
export function findLeadingCity(streetText: string): City | undefined {
  const text = toSearchKey(streetText);

  return CITIES.filter(({ name }) => text.includes(name)).find(
    (city) =>
      startsWithFullName(text, city) ||
      startsWithFullName(stripDivisionName(text, city.province), city),
  );
}

/** `streetText` as it is, and without any leading names of the province and of `city`. */
function listRemainders(city: City, streetText: string): string[] {
  const text = toSearchKey(streetText);
  const afterProvince = stripDivisionName(text, city.province);
  return [text, afterProvince, stripDivisionName(afterProvince, city)];
}

/** The district whose full name starts `streetText`, after any names of `city` and its province. */
export function findLeadingDistrict(city: City, streetText: string): District | undefined {
  const remainders = listRemainders(city, streetText);

  return city.districts.find((district) =>
    remainders.some((remainder) => startsWithFullName(remainder, district)),
  );
}

/** The district that `streetText` may name without its suffix: 巫山广东路, but not 巫山路. */
export function findAbbreviatedDistrict(city: City, streetText: string): District | undefined {
  const remainders = listRemainders(city, streetText);

  return city.districts.find(({ name }) => {
    const shortName = name.replace(/(?<=..)[区县市]$/, '');
    const pattern = new RegExp(`^${shortName}(?![东西南北中]?大?[路街道巷])`);
    return remainders.some((remainder) => pattern.test(remainder));
  });
}

export interface CityMatch {
  city: City;
  /** The matching districts, if the city matches only through them. */
  districts: District[];
}

function rankCityMatches(text: string, candidates: readonly City[]): CityMatch[] {
  const query = toSearchKey(text);
  const matches = candidates.flatMap((city) => {
    const rank = NAME_MATCHERS_BY_RANK.findIndex((test) => test(city, query));
    if (rank >= 0) return [{ city, districts: [], rank }];

    const districts = findDistricts(city, query);
    return districts.length > 0 ? [{ city, districts, rank: NAME_MATCHERS_BY_RANK.length }] : [];
  });
  return sortBy(matches, 'rank', ({ districts }) => !districts.map(getEnglishKey).includes(query));
}

const DIVISION_SUFFIX_PATTERN =
  /[\s-](?:province|prefecture|city|county|district|new area|sheng|shi|xian|qu)\b/gi;

/** `Kunshan City, Jiangsu` becomes `Jiangsu Kunshan`. */
function normalizeEnglishName(text: string): string {
  return text
    .split(/[,，]/)
    .map((name) => name.trim().replace(DIVISION_SUFFIX_PATTERN, ''))
    .reverse()
    .join(' ');
}

/** Matches a city's, province's or district's name, which may follow its parents' names. */
export function matchCities(text: string, candidates: readonly City[] = CITIES): CityMatch[] {
  // `text` is tried unchanged first, because the Shi of Huang Shi is no suffix.
  const matches = rankCityMatches(text, candidates);
  if (matches.length > 0) return matches;

  const name = normalizeEnglishName(text);
  return toSearchKey(name) === '' ? [] : rankCityMatches(name, candidates);
}

/** Finds cities by their own name, their province's or a district's, best match first. */
export function searchCities(text: string, candidates: readonly City[] = CITIES): City[] {
  return matchCities(text, candidates).map(({ city }) => city);
}
