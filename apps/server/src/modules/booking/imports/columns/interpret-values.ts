import type { ColumnMeaning } from '@coldchain/contract';
import compact from 'lodash/compact';

import { isTypicalName } from '../../addresses/parser/name-patterns';
import { parseAddress } from '../../addresses/parser/parse-address';
import { parseServiceType, parseVehicleLength } from '../values/keywords';
import { parseLocation } from '../values/locations';
import { parsePeriod } from '../values/periods';
import { parsePhones } from '../values/phones';
import { listUnitMeanings, parseQuantity, QUANTITY_FIELDS } from '../values/quantities';
import { parseTemperature } from '../values/temperatures';

const SAMPLE_SIZE = 9;

interface ValueKind {
  matches: (text: string, today: string) => boolean;
  /** For a column without a heading. */
  options: ColumnMeaning[];
  /** Worth a question under an unknown heading. Defaults to `options`. */
  optionsUnderHeading?: ColumnMeaning[];
}

const WEIGHTS = listUnitMeanings('weightKg');

function isAddress(text: string): boolean {
  const { province, district, text: street } = parseAddress(text);
  // A company's name can start with a city too.
  return province !== null && street !== null && (district !== null || /\d/.test(street));
}

function isRegion(text: string): boolean {
  const { place, street } = parseLocation([], [text]);
  return place !== null && street === '';
}

/** 牛肉 and 白菜 start with a surname too. */
function isPersonName(text: string): boolean {
  return isTypicalName(text) && !/[肉排鱼虾蟹鸡鸭蛋奶菜瓜果]/.test(text);
}

/** The first kind that most values match decides. */
const VALUE_KINDS: ValueKind[] = [
  ...QUANTITY_FIELDS.map((field) => ({
    matches: (text: string) => parseQuantity(text)?.unit?.field === field,
    options: listUnitMeanings(field),
  })),
  {
    matches: (text) => /^[\d,]{1,7}(?:\.\d+)?$/.test(text),
    options: [...WEIGHTS, 'volumeM3', 'pieces', 'temperature', 'reference', 'ignored'],
    optionsUnderHeading: WEIGHTS,
  },
  {
    matches: (text) => parseTemperature([text]) !== 'unreadable' && !/^\d+-\d+$/.test(text),
    options: ['temperature'],
  },
  {
    matches: (text) => /^\d\d?-\d\d?$/.test(text),
    options: ['temperature', 'pickupTime', 'ignored'],
  },
  {
    matches: (text, today) => parsePeriod(text, today) !== undefined,
    options: ['pickupTime', 'pickupEndTime', 'latestArrival'],
  },
  { matches: isAddress, options: ['stopAddress', 'pickupAddress'] },
  { matches: isRegion, options: ['stopRegion', 'pickupRegion'], optionsUnderHeading: [] },
  {
    matches: (text) => /^(?!20\d\d[01])/.test(text) && parsePhones([text]) !== undefined,
    options: ['stopPhone', 'pickupPhone'],
  },
  { matches: (text) => parseServiceType(text) !== undefined, options: ['serviceType'] },
  {
    matches: (text) => /\d ?[米m]/.test(text) && parseVehicleLength(text) !== undefined,
    options: ['vehicleLength'],
  },
  {
    matches: (text) => /^(?=.*\d)[\w#/-]{4,}$/.test(text),
    options: ['reference'],
    optionsUnderHeading: [],
  },
  {
    matches: isPersonName,
    options: ['stopContact', 'pickupContact'],
    optionsUnderHeading: ['stopContact'],
  },
];

const TEXT_OPTIONS: ColumnMeaning[] = [
  'goodsName',
  'goodsCategory',
  'driverNote',
  'stopSite',
  'stopContact',
  'stopAddress',
  'reference',
  'ignored',
];

export function matchesMostValues(values: string[], matches: (text: string) => boolean): boolean {
  const samples = compact(values).slice(0, SAMPLE_SIZE);
  return samples.filter(matches).length > samples.length / 2;
}

/** The possible meanings of a column whose heading is unknown or missing. */
export function interpretValues(
  values: string[],
  hasHeading: boolean,
  today: string,
): ColumnMeaning[] {
  const kind = VALUE_KINDS.find(({ matches }) =>
    matchesMostValues(values, (text) => matches(text, today)),
  );
  if (!hasHeading) return kind?.options ?? TEXT_OPTIONS;
  return [...(kind?.optionsUnderHeading ?? kind?.options ?? []), 'ignored'];
}
