import { CITIES, type City, type District } from '@coldchain/domain';
import { parseAddress, type ParseCandidateResult } from 'address-smart-parse';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import { sliceSpan, type Span } from './spans';
import {
  LEVELS,
  listCitySpellings,
  listDistrictSpellings,
  listLocalitySpellings,
  listProvinceSpellings,
  listZoneSpellings,
  type Spelling,
} from './spellings';

const MIN_NAME_LENGTH = 2;
const MAX_REGION_LENGTH = 24;
const MAX_LOCALITY_LENGTH = 10;

/** A row of the city table, with the spellings of all its levels. */
export interface RegionCandidate {
  city: City;
  district?: District;
  spellings: Spelling[];
}

function listCityRows(city: City): RegionCandidate[] {
  const spellings = [...listProvinceSpellings(city.province), ...listCitySpellings(city)];
  const districtRows = city.districts.map((district) => ({
    city,
    district,
    spellings: [
      ...spellings,
      ...listZoneSpellings(city, district),
      ...listDistrictSpellings(district, city),
    ],
  }));
  return [{ city, spellings: [...spellings, ...listZoneSpellings(city)] }, ...districtRows];
}

const TABLE_ROWS = CITIES.flatMap(listCityRows);
const ROWS_BY_CODE = new Map(TABLE_ROWS.map((row) => [(row.district ?? row.city).code, row]));

/** Maps a result of address-smart-parse to the city table, and adds its town and zone. */
function toCandidates({ city, county, street }: ParseCandidateResult): RegionCandidate[] {
  const countyRow = county && ROWS_BY_CODE.get(county.code);
  const row = countyRow ?? (city && ROWS_BY_CODE.get(`${city.code}00`));
  if (!row) return [];

  const localities = countyRow ? [street] : [county, street];
  const spellings = localities.flatMap((entry) => (entry ? listLocalitySpellings(entry.name) : []));
  return [{ ...row, spellings: [...row.spellings, ...spellings] }];
}

/** A district's row is named only by its own spellings, not by those of its city or province. */
const NAMES_BY_PREFIX = groupBy(
  TABLE_ROWS.flatMap((row, rowIndex) =>
    row.spellings
      .filter(({ level }) => !row.district || level > LEVELS.city)
      .map(({ text }) => ({ text, row, rowIndex })),
  ),
  ({ text }) => text.slice(0, MIN_NAME_LENGTH),
);

/** The rows that `text` names, in the table's order. */
export function listTableCandidates(text: string): RegionCandidate[] {
  const names = uniq(times(text.length, (start) => text.slice(start, start + MIN_NAME_LENGTH)))
    .flatMap((prefix) => NAMES_BY_PREFIX[prefix] ?? [])
    .filter((name) => text.includes(name.text));
  return uniq(sortBy(names, 'rowIndex').map(({ row }) => row));
}

/** The end of the region and what follows it, or else the start of the longest word. */
function getExcerpt(text: string, region: Span | undefined): string {
  if (!region) {
    const longestWord = maxBy(text.split(' '), 'length') ?? '';
    return longestWord.slice(0, MAX_LOCALITY_LENGTH);
  }
  const regionText = sliceSpan(text, region).replaceAll(' ', '').slice(-MAX_REGION_LENGTH);
  return regionText + text.slice(region.end).trimStart().slice(0, MAX_LOCALITY_LENGTH);
}

/**
 * address-smart-parse receives only an excerpt, because its running time is cubic in the number of
 * town names: 500 characters of 城关镇 take over a minute.
 */
export function listLibraryCandidates(text: string, region: Span | undefined): RegionCandidate[] {
  return parseAddress(getExcerpt(text, region), { maxCandidates: 100 }).flatMap(toCandidates);
}
