import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { findUnitByName, listUnitMeanings, parseQuantity } from '../values/quantities';
import type { Column } from './column';
import { isUnitHeading } from './interpret-heading';

/** Appends the values of a 单位 column to the nearest quantity that has no unit and can take them. */
function appendUnitColumn(columns: Column[], unitColumn: Column): void {
  const units = compact(unitColumn.values.map(findUnitByName));
  const target = sortBy(columns, ({ index }) => Math.abs(index - unitColumn.index)).find(
    ({ options }) =>
      options.length > 1 &&
      !options.includes('ignored') &&
      units.some(({ meaning }) => options.includes(meaning)),
  );
  if (!target) return;

  target.values = target.values.map((text, rowIndex) =>
    /\d$/.test(text) ? text + (unitColumn.values[rowIndex] ?? '') : text,
  );
}

/** A column needs no question if each of its numbers has a unit. One cell's unit is not another's. */
function narrowByCellUnits(column: Column): void {
  const quantities = compact(column.values.map(parseQuantity));
  const units = compact(quantities.map(({ unit }) => unit));
  const [unit] = units;
  if (!unit || !column.options.includes(unit.meaning)) return;
  if (uniq(units.map(({ field }) => field)).length > 1) return;

  const meanings =
    units.length === quantities.length ? [unit.meaning] : listUnitMeanings(unit.field);
  column.options = column.options.filter(
    (option) => option === 'ignored' || meanings.includes(option),
  );
}

/** Narrows the options of quantity columns by the units that the rows state. */
export function applyUnits(columns: Column[]): void {
  for (const column of columns) {
    if (column.heading && isUnitHeading(column.heading)) appendUnitColumn(columns, column);
  }
  for (const column of columns) {
    if (column.options.length > 1) narrowByCellUnits(column);
  }
}
