import { ApiError, MAX_IMPORT_ROWS, type OrderImport, type SavedAnswer } from '@coldchain/contract';
import { formatChinaDate } from '@coldchain/domain';
import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';

import { findAddressPart, findQuantityField } from './columns/column';
import { describeColumns } from './columns/describe-columns';
import { interpretColumns, type ColumnHints } from './columns/interpret-columns';
import { listTitleColumns } from './columns/title-columns';
import { findTable, type Table } from './find-table';
import { readOrders, type OrderHints } from './rows/read-orders';
import { readSheets } from './sheets/read-sheets';

interface ImportHints extends ColumnHints, OrderHints {
  sheetName?: string;
}

function createNoOrdersError(): ApiError {
  const message = 'No orders were found. Add headings such as 卸货地址 and 重量（吨）.';
  return new ApiError('no_orders_found', message);
}

/** Without `sheetName`, the first of the tables with rows whose headings say the most. */
function selectTable(tables: Table[], sheetName: string | undefined): Table {
  const [table] = orderBy(
    tables.filter(
      (candidate) => sheetName === undefined || candidate.sheetName?.trim() === sheetName,
    ),
    [
      ({ score, rows }) => score > 0 && rows.length > 0,
      ({ score }) => score,
      ({ score, rows }) => (score > 0 ? 0 : rows.length),
    ],
    ['desc', 'desc', 'desc'],
  );
  if (!table) throw createNoOrdersError();
  if (table.rows.length <= MAX_IMPORT_ROWS) return table;

  const message = `The sheet has ${table.rows.length} orders, but an import takes at most ${MAX_IMPORT_ROWS}. Split it.`;
  throw new ApiError('too_many_rows', message);
}

/** Runs in the file subprocess. `newAnswers` are `hints.answers`, in the form in which they are saved. */
export async function readImport(
  file: Uint8Array,
  hints: ImportHints,
): Promise<{ reply: OrderImport; newAnswers: SavedAnswer[] }> {
  const tables = (await readSheets(Buffer.from(file))).map(findTable);
  const table = selectTable(tables, hints.sheetName);
  const today = formatChinaDate(hints.now);
  const columns = interpretColumns(table, hints, today);

  const hasOrderValues = columns.some(
    (column) => findAddressPart(column) === 'Address' || findQuantityField(column),
  );
  if (table.score === 0 && !hasOrderValues) throw createNoOrdersError();

  return {
    reply: {
      ...readOrders(table.rows, [...columns, ...listTitleColumns(table, columns, today)], hints),
      ...describeColumns(columns),
      defaults: hints.defaults,
      skippedRows: table.skippedRows,
      sheetName: table.sheetName,
      sheetNames: compact(tables.map(({ score, sheetName }) => score > 0 && sheetName)),
    },
    newAnswers: columns.flatMap(({ letter, answerKey }) => {
      const meaning = hints.answers[letter];
      return meaning ? { answerKey, meaning } : [];
    }),
  };
}
