import type { ParsedAddress } from '@coldchain/contract';
import {
  CITIES,
  findLeadingCity,
  findPlaceByNames,
  getCenterPlace,
  toSearchKey,
  type Place,
} from '@coldchain/domain';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';

import { normalizeText } from '../../addresses/parser/normalize-text';
import { parseAddress } from '../../addresses/parser/parse-address';

export interface Location {
  place: Place | null;
  /** The region's cells and the address's cell name different cities. */
  isConflicting: boolean;
  street: string;
  /** Only if the text also has a phone. Otherwise, what looks like a name stays in the street. */
  contactName: string | null;
  hasPhone: boolean;
}

/** Alone, 吉林 and 海南 are provinces, although each is also a city's short name. */
const PROVINCE_NAMES = CITIES.flatMap(({ name, province }) =>
  name === province.name ? [] : [province.short, province.english],
);
const CITY_KEYS = CITIES.map(({ code, name, short, english }) => ({
  code,
  keys: difference([name, short, english], PROVINCE_NAMES).map(toSearchKey),
}));

/** The address parser takes neither 杭州 alone nor an English name for a city. */
function findCityByName(names: string[]): Place | null {
  const nameKeys = names.map(toSearchKey);
  const [city, otherCity] = CITY_KEYS.filter(({ keys }) =>
    keys.some((key) => nameKeys.includes(key)),
  );
  return city && !otherCity ? getCenterPlace(city.code) : null;
}

/** Keeps what the parser could not place, in its original order, so that no direction is lost. */
function buildStreet(regionText: string, addressText: string, parsed: ParsedAddress): string {
  const name = parsed.contactPhone ? null : parsed.contactName;
  const pieces = compact([parsed.text, name, ...parsed.unplaced]).filter(
    (piece) => !regionText.includes(piece),
  );
  const source = normalizeText(addressText).replaceAll(' ', '');
  return sortBy(pieces, (piece) => source.indexOf(piece.replaceAll(' ', ''))).join(' ');
}

function listStatedCityCodes(regionTexts: string[], addressText: string): string[] {
  if (regionTexts.length === 0) return [];

  const region =
    findCityByName(regionTexts) ?? findPlaceByNames(parseAddress(regionTexts.join('')));
  return compact([region?.cityCode, findLeadingCity(addressText)?.code]);
}

/** Each list has the cells of one address, from the largest division down. */
export function parseLocation(regionCells: string[], addressCells: string[]): Location {
  const isCityAlone = addressCells.length === 1 && findCityByName(addressCells) !== null;
  const regionTexts = [...regionCells, ...(isCityAlone ? addressCells : [])].filter(
    (text) => !/^(?:市辖区|县)$/.test(text),
  );
  const regionText = regionTexts.join('');
  const addressText = isCityAlone ? '' : addressCells.join(' ');

  const parsed = parseAddress(regionText + addressText);
  const parsedPlace = findPlaceByNames(parsed);
  const place = parsedPlace ?? findCityByName([...regionTexts, ...addressText.split(',')]);
  const isParsed = parsedPlace !== null || parsed.contactPhone !== null;
  return {
    place,
    isConflicting: listStatedCityCodes(regionTexts, addressText).some(
      (cityCode) => cityCode !== place?.cityCode,
    ),
    street: isParsed ? buildStreet(regionText, addressText, parsed) : addressText,
    contactName: parsed.contactPhone && parsed.contactName,
    hasPhone: parsed.contactPhone !== null,
  };
}
