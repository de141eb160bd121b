import sortBy from 'lodash/sortBy';

import { matchCities, toSearchKey } from '../places/cities';
import { getCenterPlace, type Address, type Market, type Place } from '../places/place';

/** Finds the centers of cities and districts, best match first. Empty `text` matches none. */
export function searchRegions(text: string): Place[] {
  if (toSearchKey(text) === '') return [];

  return matchCities(text).flatMap(({ city, districts }) =>
    districts.length === 0
      ? [getCenterPlace(city.code)]
      : districts.map((district) => getCenterPlace(city.code, district.code)),
  );
}

/** Keeps the `entries` whose own text or region matches `text`, those matching by text first. */
function searchEntries<Entry extends Pick<Place, 'cityCode' | 'districtCode'>>(
  text: string,
  entries: readonly Entry[],
  getTexts: (entry: Entry) => string[],
): Entry[] {
  const query = toSearchKey(text);
  const regions = searchRegions(text);
  const matchesText = (entry: Entry): boolean =>
    getTexts(entry).some((entryText) => toSearchKey(entryText).includes(query));
  const matchesRegion = (entry: Entry): boolean =>
    regions.some(
      ({ cityCode, districtCode }) =>
        cityCode === entry.cityCode && [null, entry.districtCode].includes(districtCode),
    );

  const matches = entries.filter((entry) => matchesText(entry) || matchesRegion(entry));
  return sortBy(matches, (entry) => !matchesText(entry));
}

/** Empty `text` matches every market. */
export function searchMarkets(text: string, markets: readonly Market[]): Market[] {
  return searchEntries(text, markets, ({ name, english }) => [name, english]);
}

/** Empty `text` matches every address. */
export function searchSavedAddresses<Entry extends Address & { label: string }>(
  text: string,
  addresses: readonly Entry[],
): Entry[] {
  return searchEntries(text, addresses, (address) => [
    address.label,
    address.text,
    address.contactName,
    address.contactPhone,
    address.otherPhones ?? '',
  ]);
}

export function findMarket(place: Place | null, markets: readonly Market[]): Market | undefined {
  return markets.find(({ id }) => id === place?.marketId);
}
