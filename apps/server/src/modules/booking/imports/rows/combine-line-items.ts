import { goodsFields, parseValue, type ImportDraft, type ImportRow } from '@coldchain/contract';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { QUANTITY_FIELDS } from '../values/quantities';
import { validateQuantity } from './read-fields';
import { mergeReadings } from './reading';

const LINE_FIELDS: (keyof ImportDraft)[] = ['goodsName', ...QUANTITY_FIELDS];
const NAME_SEPARATOR = '、';

/** `line` has other goods, and either repeats the reference of `order` or leaves it and the stops empty. */
function isLineItem({ draft: line }: ImportRow, { draft: order }: ImportRow): boolean {
  const statedFields = Object.keys(omit(line, LINE_FIELDS));
  const comparedFields = line.tempBand ? [...statedFields, 'tempRange'] : statedFields;

  return (
    Boolean(order.reference && order.goodsName && line.goodsName) &&
    Boolean(line.reference ?? !line.stops) &&
    line.goodsName !== order.goodsName &&
    isEqual(pick(line, comparedFields), pick(order, comparedFields)) &&
    QUANTITY_FIELDS.every((field) => field in line === field in order)
  );
}

/** Adding `line` to `order` must hide none of their problems. */
function hasOwnProblem(line: ImportRow, order: ImportRow): boolean {
  return (
    differenceWith(line.problems, order.problems, isEqual).length > 0 ||
    order.problems.some(({ field }) => LINE_FIELDS.includes(field))
  );
}

function addLineItem(order: ImportRow, { rowNumber, draft: line }: ImportRow): ImportRow {
  const sums = QUANTITY_FIELDS.filter((field) => field in order.draft).map((field) =>
    validateQuantity(field, (order.draft[field] ?? 0) + (line[field] ?? 0), []),
  );
  const names = [order.draft.goodsName, line.goodsName].join(NAME_SEPARATOR);
  const goodsName = parseValue(goodsFields.goodsName, names) ?? order.draft.goodsName;

  return {
    ...mergeReadings([
      { ...order, draft: { ...omit(order.draft, LINE_FIELDS), goodsName } },
      ...sums,
    ]),
    rowNumber: order.rowNumber,
    lastRowNumber: rowNumber,
  };
}

/** An ERP exports a row for each of an order's goods. This adds up such adjacent rows. */
export function combineLineItems(rows: ImportRow[]): ImportRow[] {
  const groups: { order: ImportRow; lines: ImportRow[] }[] = [];

  for (const row of rows) {
    const group = groups.at(-1);
    if (group && isLineItem(row, group.order) && !hasOwnProblem(row, group.order)) {
      group.lines.push(row);
    } else {
      groups.push({ order: row, lines: [] });
    }
  }
  return groups.map(({ order, lines }) => lines.reduce(addLineItem, order));
}
