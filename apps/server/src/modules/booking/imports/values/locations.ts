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

/** The address parser reads only Chinese regions. This finds `Hangzhou` in its own cell, or between commas. */
function findEnglishCity(texts: string[]): Place | null {
  const keys = texts.flatMap((text) => text.split(',')).map(toSearchKey);
  const [city, otherCity] = CITIES.filter(({ english }) => keys.includes(toSearchKey(english)));
  return city && !otherCity ? getCenterPlace(city.code) : null;
}

/** Keeps what the parser could not place, in its original order, so that no direction is lost. */
function buildStreet(text: string, parsed: ParsedAddress): string {
  const name = parsed.contactPhone ? null : parsed.contactName;
  const source = normalizeText(text).replaceAll(' ', '');
  const pieces = sortBy(compact([parsed.text, name, ...parsed.unplaced]), (piece) =>
    source.indexOf(piece.replaceAll(' ', '')),
  );
  return pieces.join(' ');
}

/** Each list has the cells of one address, from the largest division down. */
export function parseLocation(regionTexts: string[], addressTexts: string[]): Location {
  const regionText = regionTexts.filter((text) => !/^(?:市辖区|县)$/.test(text)).join('');
  const addressText = addressTexts.join(' ');
  const text = regionText + addressText;
  const parsed = parseAddress(text);
  const place = findPlaceByNames(parsed);

  const statedCityCodes = regionText
    ? [findPlaceByNames(parseAddress(regionText))?.cityCode, findLeadingCity(addressText)?.code]
    : [];
  return {
    place: place ?? findEnglishCity([...regionTexts, ...addressTexts]),
    isConflicting: compact(statedCityCodes).some((cityCode) => cityCode !== place?.cityCode),
    street: place || parsed.contactPhone ? buildStreet(text, parsed) : addressText,
    contactName: parsed.contactPhone && parsed.contactName,
    hasPhone: parsed.contactPhone !== null,
  };
}
