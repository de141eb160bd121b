import { CITIES, type City, type District } from '@coldchain/domain';
import { parseAddress, type ParseCandidateResult } from 'address-smart-parse';
import maxBy from 'lodash/maxBy';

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

function isNamedIn(text: string, { district, spellings }: RegionCandidate): boolean {
  return spellings.some(
    (spelling) => (!district || spelling.level > LEVELS.city) && text.includes(spelling.text),
  );
}

export function listTableCandidates(text: string): RegionCandidate[] {
  return TABLE_ROWS.filter((row) => isNamedIn(text, row));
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
