/** The server evaluates an `OrderSearch` in SQL, and the app with `rankOrder` while it is offline. */
import compact from 'lodash/compact';
import once from 'lodash/once';

import { normalizePhone } from '../../common/typed-input';
import { CITIES, toSearchKey } from '../places/cities';
import type { Address } from '../places/place';

/** Filters for the orders that wait for the shipper, most urgent first. */
export const ATTENTION_FILTERS = [
  'alerts',
  'noShow',
  'weightChanges',
  'unmatched',
  'deliveryExceptions',
  'claims',
  'unpaid',
] as const;
export type AttentionFilter = (typeof ATTENTION_FILTERS)[number];

/** One character is more often a surname than the start of a city: 张 is not 张家口. */
const MIN_REGION_QUERY_LENGTH = 2;
const MAX_SEARCH_TERMS = 6;
const WORD_SEPARATOR = /[\s,、]+/;
/** Tried one at a time, because 至 is also in names: 西安到周至. */
const ROUTE_SEPARATORS = [/到|发往|→|->|[-–—~]| to /i, /至/];

/** Matches an order that has one of `texts` within a field, or an address in one of `regionCodes`. */
export interface SearchTerm {
  texts: string[];
  regionCodes: string[];
  addressScope: 'any' | 'pickup' | 'stops';
}

export interface OrderSearch {
  text: string;
  /** An order matches if it matches every term of one alternative. */
  alternatives: SearchTerm[][];
}

export interface SearchableOrder {
  number: string;
  reference: string | null;
  goodsName?: string | null;
  plate?: string | null;
  driverName?: string | null;
  driverPhone?: string | null;
  /** The pickup, then each stop. */
  addresses: Partial<Address>[];
}

interface NamedRegion {
  code: string;
  nameKeys: string[];
}

const listCities = once((): NamedRegion[] =>
  CITIES.map(({ code, name, short, pinyin, english }) => ({
    code,
    nameKeys: [name, short, pinyin, english].map(toSearchKey),
  })),
);

const listDistricts = once((): NamedRegion[] =>
  CITIES.flatMap(({ districts }) => districts).map(({ code, name, english }) => ({
    code,
    nameKeys: [name, english].map(toSearchKey),
  })),
);

function findCodesByName(regions: NamedRegion[], text: string): string[] {
  const query = toSearchKey(text);
  if (query.length < MIN_REGION_QUERY_LENGTH) return [];

  const matches = regions.filter(({ nameKeys }) => nameKeys.some((key) => key.startsWith(query)));
  const exactMatches = matches.filter(({ nameKeys }) => nameKeys.includes(query));
  return (exactMatches.length > 0 ? exactMatches : matches).map(({ code }) => code);
}

/** The cities whose Chinese, pinyin or English name equals `text`, or else starts with it. */
export function findCityCodesByName(text: string): string[] {
  return findCodesByName(listCities(), text);
}

function findRegionCodes(text: string): string[] {
  return [...findCityCodesByName(text), ...findCodesByName(listDistricts(), text)];
}

function parseTerm(text: string): SearchTerm {
  const texts = [text, normalizePhone(text)];
  return { texts, regionCodes: findRegionCodes(text), addressScope: 'any' };
}

/** Empty unless `text` is a route, such as 上海到西安. */
function parseRoute(text: string): SearchTerm[] {
  const routes = ROUTE_SEPARATORS.map((separator) =>
    text
      .replace(/^(从|from )/i, '')
      .split(separator)
      .map((name, index): SearchTerm => ({
        texts: [],
        regionCodes: findRegionCodes(name),
        addressScope: index === 0 ? 'pickup' : 'stops',
      })),
  );
  return routes.find((terms) => terms.every(({ regionCodes }) => regionCodes.length > 0)) ?? [];
}

/** Reads `text` as one term, as several words, and as a route. */
export function parseOrderSearch(text: string): OrderSearch {
  const normalizedText = text.normalize('NFKC');
  const words = compact(normalizedText.split(WORD_SEPARATOR)).map(parseTerm);
  const splitAlternatives = [words, parseRoute(normalizedText)].filter(
    ({ length }) => length > 1 && length <= MAX_SEARCH_TERMS,
  );
  return { text, alternatives: [[parseTerm(text)], ...splitAlternatives] };
}

/** Equivalent to the database's `to_search_key`. */
function toFieldKey(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[ \-·•.()]/g, '')
    .toLowerCase();
}

/** Equivalent to the column `orders.search_keys`. */
function listFieldKeys(order: SearchableOrder): string[] {
  const { number, reference, goodsName, plate, driverName, driverPhone } = order;
  const addressFields = order.addresses.flatMap(
    ({ text, contactName, contactPhone, otherPhones }) => [
      text,
      contactName,
      contactPhone,
      otherPhones,
    ],
  );
  const fields = [number, reference, goodsName, plate, driverName, driverPhone, ...addressFields];
  return compact(fields).map(toFieldKey);
}

/** 1 if a field of a matching `order` equals the search, 0 for any other match, and null for none. */
export function rankOrder(order: SearchableOrder, search: OrderSearch): number | null {
  const { addresses } = order;
  const fieldKeys = listFieldKeys(order);
  const addressesByScope = {
    any: addresses,
    pickup: addresses.slice(0, 1),
    stops: addresses.slice(1),
  };

  const matchesTerm = ({ texts, regionCodes, addressScope }: SearchTerm): boolean =>
    compact(texts.map(toFieldKey)).some((key) => fieldKeys.some((field) => field.includes(key))) ||
    addressesByScope[addressScope].some(({ cityCode, districtCode }) =>
      regionCodes.some((code) => code === cityCode || code === districtCode),
    );

  if (!search.alternatives.some((terms) => terms.every(matchesTerm))) return null;
  return Number(fieldKeys.includes(toFieldKey(search.text)));
}
