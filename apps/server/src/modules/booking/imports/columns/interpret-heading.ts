import type { ColumnMeaning } from '@coldchain/contract';
import uniq from 'lodash/uniq';

import { normalizeValue } from '../values/normalize-value';
import { findUnitByName } from '../values/quantities';
import type { Interpretation, Side } from './column';
import {
  ADDRESS_HEADINGS,
  FIELD_HEADINGS,
  HEADING_SYNONYMS,
  IRRELEVANT_HEADING,
  SIDE_PREFIXES,
  UNIT_HEADING,
} from './heading-patterns';

const MAX_HEADING_LENGTH = 60;
const BRACKETS_PATTERN = /[([【]([^)\]】]*)[)\]】]/g;
const STOP_SEQ_PATTERN = /(?<!\d)[1-5](?!\d)/;

const compilePattern = (source: string): RegExp => new RegExp(`^(?:${source})$`);

const FIELD_PATTERNS = FIELD_HEADINGS.map(([options, source]) => ({
  options,
  pattern: compilePattern(source),
}));
const UNIT_PATTERN = compilePattern(UNIT_HEADING);
const IRRELEVANT_PATTERN = compilePattern(IRRELEVANT_HEADING);

const PREFIXES_BY_SIDES: [Side[], string][] = [
  [['pickup'], `(?:${SIDE_PREFIXES.pickup})(?:[人方地点]|单位|仓库?)?(?:信息)?`],
  [['stop'], `(?:${SIDE_PREFIXES.stop})(?:[人方地点]|单位|仓库?)?(?:信息)?`],
  // Alone, 单位 is a unit, and 名称 can be any name.
  [['stop', 'pickup'], '(?!单位$|名称$)'],
];
const ADDRESS_PATTERNS = ADDRESS_HEADINGS.flatMap(([part, level, source]) =>
  PREFIXES_BY_SIDES.map(([sides, prefix]) => ({
    options: sides.map((side): ColumnMeaning => `${side}${part}`),
    level,
    pattern: compilePattern(`${prefix}(?:${source})`),
  })),
);

function removePunctuation(text: string): string {
  return text.replace(/[^\p{L}\p{N}¥]|必填|选填/gu, '');
}

function matchField(name: string, remarks: string[]): Interpretation | undefined {
  const rank = FIELD_PATTERNS.findIndex(({ pattern }) => pattern.test(name));
  const options = FIELD_PATTERNS[rank]?.options;
  if (!options) return undefined;

  const units = remarks.map((remark) => findUnitByName(remark.replace(/^(?:单位|in)/, '')));
  const stated = options.filter((option) => units.some((unit) => unit?.meaning === option));
  return { options: stated.length > 0 ? stated : options, rank, level: 0, stopSeq: 1 };
}

/** Matches a heading whose unit has no brackets, such as 重量kg. */
function matchFieldWithUnit(name: string): Interpretation | undefined {
  for (let length = 1; length < name.length; length++) {
    const unitName = name.slice(length);
    const unit = findUnitByName(unitName);
    const match = unit && matchField(name.slice(0, length).replace(/(?:单位|in)$/, ''), [unitName]);
    if (unit && match?.options.includes(unit.meaning)) return match;
  }
  return undefined;
}

function matchAddressPart(numberedName: string): Interpretation | undefined {
  const name = HEADING_SYNONYMS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    numberedName.replace(STOP_SEQ_PATTERN, ''),
  );
  const rank = ADDRESS_PATTERNS.findIndex(({ pattern }) => pattern.test(name));
  const match = ADDRESS_PATTERNS[rank];
  const stopSeq = Number(STOP_SEQ_PATTERN.exec(numberedName)?.[0] ?? 1);
  return match && { options: match.options, rank, level: match.level, stopSeq };
}

/** Undefined for a heading that is not known to name a part of an order. */
export function interpretHeading(heading: string): Interpretation | undefined {
  if (heading === '' || heading.length > MAX_HEADING_LENGTH) return undefined;

  const text = normalizeValue(heading);
  if (/°f|华氏/.test(text)) return undefined;

  const remarks = [...text.matchAll(BRACKETS_PATTERN)].map(([remark]) => removePunctuation(remark));
  const wholeName = removePunctuation(text.replace(BRACKETS_PATTERN, ''));
  // A heading can be in both languages.
  const names = uniq([wholeName, wholeName.replace(/[a-z]/g, '')]);

  return names
    .map((name) => matchField(name, remarks) ?? matchFieldWithUnit(name) ?? matchAddressPart(name))
    .find(Boolean);
}

export function isUnitHeading(heading: string): boolean {
  return UNIT_PATTERN.test(removePunctuation(normalizeValue(heading)));
}

export function isIrrelevantHeading(heading: string): boolean {
  const name = removePunctuation(normalizeValue(heading).replace(BRACKETS_PATTERN, ''));
  return IRRELEVANT_PATTERN.test(name);
}
