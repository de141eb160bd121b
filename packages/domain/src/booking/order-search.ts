import { CITIES, toSearchKey } from '../places/cities';

/** Filters for the orders that wait for the shipper, most urgent first. */
export const ATTENTION_FILTERS = ['alerts', 'unmatched', 'unpaid'] as const;
export type AttentionFilter = (typeof ATTENTION_FILTERS)[number];

/** One character is more often a surname than the start of a city: 张 is not 张家口. */
const MIN_CITY_QUERY_LENGTH = 2;

function listCityCodesByName(isMatch: (nameKey: string) => boolean): string[] {
  return CITIES.filter(({ name, short, pinyin, english }) =>
    [name, short, pinyin, english].map(toSearchKey).some(isMatch),
  ).map(({ code }) => code);
}

/** The cities whose Chinese, pinyin or English name equals `text`, or else starts with it. */
export function findCityCodesByName(text: string): string[] {
  const query = toSearchKey(text);
  if (query.length < MIN_CITY_QUERY_LENGTH) return [];

  const exactMatches = listCityCodesByName((nameKey) => nameKey === query);
  return exactMatches.length > 0
    ? exactMatches
    : listCityCodesByName((nameKey) => nameKey.startsWith(query));
}
