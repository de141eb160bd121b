import type { ColumnMeaning } from '@coldchain/contract';
import { parseTypedNumber } from '@coldchain/domain';

import { normalizeWithoutSpaces } from './normalize-value';

export const QUANTITY_FIELDS = ['weightKg', 'volumeM3', 'pieces', 'declaredValueFen'] as const;
export type QuantityField = (typeof QUANTITY_FIELDS)[number];

interface Unit {
  meaning: ColumnMeaning;
  field: QuantityField;
  /** Converts to the unit of `field`. */
  factor: number;
  pattern: RegExp;
}

function defineUnit(
  meaning: ColumnMeaning,
  field: QuantityField,
  factor: number,
  names: string,
): Unit {
  return { meaning, field, factor, pattern: new RegExp(`^(?:${names})$`) };
}

const UNITS = [
  defineUnit('weightKg', 'weightKg', 1, '公斤|千克|kgs?|kilograms?'),
  defineUnit('weightTonnes', 'weightKg', 1000, '公?吨|m?t|to|tonnes?|tons?'),
  defineUnit('weightJin', 'weightKg', 0.5, '市?斤|jin'),
  defineUnit('volumeM3', 'volumeM3', 1, '方|立方米?|m\\^?3|cbm|cubicmet(?:er|re)s?'),
  defineUnit('volumeLiters', 'volumeM3', 0.001, '升|l|lit(?:er|re)s?'),
  defineUnit(
    'pieces',
    'pieces',
    1,
    '[件箱袋筐包桶盒托板个]|pcs?|ctns?|box(?:es)?|(?:piece|carton|case|pallet)s?',
  ),
  defineUnit('declaredYuan', 'declaredValueFen', 100, '¥|¥?元|人民币|rmb|cny|yuan'),
  defineUnit('declaredWanYuan', 'declaredValueFen', 1_000_000, '¥?万元?|10000yuan'),
];

export function listUnitMeanings(field: QuantityField): ColumnMeaning[] {
  return UNITS.filter((unit) => unit.field === field).map(({ meaning }) => meaning);
}

export function findUnitByMeaning(meaning: ColumnMeaning | null): Unit | undefined {
  return UNITS.find((unit) => unit.meaning === meaning);
}

export function findUnitByName(name: string): Unit | undefined {
  const normalizedName = normalizeWithoutSpaces(name);
  return UNITS.find(({ pattern }) => pattern.test(normalizedName));
}

/** Parses `6吨`, `6,000 kg`, `¥20万` or a number alone. An unknown unit gives undefined. */
export function parseQuantity(text: string): { amount: number; unit?: Unit } | undefined {
  const [, prefix = '', digits = '', suffix = ''] =
    /^约?(¥?)(-?[\d.,]+)(.*?)(?:左右)?$/.exec(normalizeWithoutSpaces(text)) ?? [];
  const amount = parseTypedNumber(digits);
  if (Number.isNaN(amount)) return undefined;
  if (prefix + suffix === '') return { amount };

  const unit = findUnitByName(prefix + suffix);
  return unit && { amount, unit };
}
