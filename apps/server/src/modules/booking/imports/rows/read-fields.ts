import {
  driverNoteField,
  goodsFields,
  parseValue,
  pricingFields,
  referenceField,
  type ColumnMeaning,
  type Schema,
} from '@coldchain/contract';
import identity from 'lodash/identity';
import round from 'lodash/round';

import { findQuantityField, getMeaning } from '../columns/column';
import {
  parseBoolean,
  parseGoodsCategory,
  parseServiceType,
  parseVehicleLength,
} from '../values/keywords';
import {
  findUnitByMeaning,
  parseQuantity,
  QUANTITY_FIELDS,
  type QuantityField,
} from '../values/quantities';
import { parseTemperature } from '../values/temperatures';
import {
  EMPTY_READING,
  isCorruptText,
  listTexts,
  reportProblem,
  type Cell,
  type Reading,
} from './reading';

const QUANTITY_DECIMALS = 3;

const SCHEMAS = {
  ...pricingFields,
  ...goodsFields,
  reference: referenceField,
  driverNote: driverNoteField,
};
type Field = keyof typeof SCHEMAS;

type TextField = [Field, ColumnMeaning, parseText: (text: string) => unknown];

const TEXT_FIELDS: TextField[] = [
  ['reference', 'reference', identity],
  ['goodsName', 'goodsName', identity],
  ['driverNote', 'driverNote', identity],
  ['goodsCategory', 'goodsCategory', parseGoodsCategory],
  ['serviceType', 'serviceType', parseServiceType],
  ['vehicleLengthM', 'vehicleLength', parseVehicleLength],
  ['receiptReturn', 'receiptReturn', parseBoolean],
];

function validateField(field: Field, input: unknown, texts: string[]): Reading {
  const schema: Schema = SCHEMAS[field];
  const value = parseValue(schema, input);
  if (value === undefined) return reportProblem('out_of_range', field, texts);
  return { draft: { [field]: value }, problems: [] };
}

export function validateQuantity(field: QuantityField, amount: number, texts: string[]): Reading {
  return validateField(field, round(amount, QUANTITY_DECIMALS), texts);
}

function readTextField(cells: Cell[], [field, meaning, parseText]: TextField): Reading {
  const texts = listTexts(cells, meaning);
  if (texts.length === 0) return EMPTY_READING;

  const value = texts.some(isCorruptText) ? undefined : parseText(texts.join(' '));
  if (value === undefined) return reportProblem('unreadable', field, texts);
  return validateField(field, value, texts);
}

function readQuantity(cells: Cell[], field: QuantityField): Reading {
  const cell = cells.find(({ column }) => findQuantityField(column) === field);
  if (!cell) return EMPTY_READING;

  const texts = [cell.text];
  const quantity = parseQuantity(cell.text);
  if (!quantity) return reportProblem('unreadable', field, texts);
  // ERPs fill the quantities that they do not track with 0.
  if (quantity.amount === 0 && field !== 'weightKg') return EMPTY_READING;
  // It can be each order's quantity, or their sum.
  if (cell.isShared) return reportProblem('merged_quantity', field, texts);

  const unit = quantity.unit ?? findUnitByMeaning(getMeaning(cell.column));
  if (!unit) return reportProblem('unit_unknown', field, texts);
  if (unit.field !== field) return reportProblem('unreadable', field, texts);
  return validateQuantity(field, quantity.amount * unit.factor, texts);
}

function readTemperature(cells: Cell[]): Reading {
  const texts = listTexts(cells, 'temperature');
  if (texts.length === 0) return EMPTY_READING;

  const target = parseTemperature(texts);
  if (typeof target === 'string') return reportProblem(target, 'tempBand', texts);
  return { draft: target.tempRange ? target : { tempBand: target.tempBand }, problems: [] };
}

/** Reads everything but the addresses and the times. */
export function readFields(cells: Cell[]): Reading[] {
  return [
    ...TEXT_FIELDS.map((textField) => readTextField(cells, textField)),
    ...QUANTITY_FIELDS.map((field) => readQuantity(cells, field)),
    readTemperature(cells),
  ];
}
