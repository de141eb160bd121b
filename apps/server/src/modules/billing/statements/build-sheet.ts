import { formatChinaTime, toYuanDecimal, type Fen, type Instant } from '@coldchain/domain';
import sumBy from 'lodash/sumBy';
import type { CellObject, Sheet } from 'write-excel-file/node';

const AMOUNT_WIDTH = 15;
const TIME_WIDTH = 22;
const HEADER_STYLE = {
  fontWeight: 'bold',
  backgroundColor: '#E2EDFA',
  alignVertical: 'center',
  wrap: true,
  height: 34,
} as const;
const TOTAL_STYLE = { fontWeight: 'bold', topBorderStyle: 'thin' } as const;

export type SheetColumn<Row> = { header: string } & (
  | { type: 'text'; width: number; getValue: (row: Row) => string | null }
  | { type: 'time'; getValue: (row: Row) => Instant | null }
  | { type: 'amount'; getValue: (row: Row) => Fen }
);

/** The `@` format keeps a value such as `=1+1` text even after the cell is edited. */
function toTextCell(text: string | null): CellObject {
  return text === null ? {} : { type: String, value: text, format: '@' };
}

/** Spreadsheet dates have no zone. The writer stores a `Date`'s UTC fields. */
function toTimeCell(instant: Instant | null): CellObject {
  if (instant === null) return {};

  const value = new Date(`${formatChinaTime(instant).replace(' ', 'T')}Z`);
  return { type: Date, value, format: 'yyyy-mm-dd hh:mm:ss', align: 'left' };
}

function toAmountCell(fen: Fen): CellObject {
  return { type: Number, value: Number(toYuanDecimal(fen)), format: '"¥"#,##0.00' };
}

function buildBodyCell<Row>(column: SheetColumn<Row>, row: Row): CellObject {
  switch (column.type) {
    case 'text':
      return toTextCell(column.getValue(row));
    case 'time':
      return toTimeCell(column.getValue(row));
    case 'amount':
      return toAmountCell(column.getValue(row));
  }
}

function getColumnWidth<Row>(column: SheetColumn<Row>): number {
  if (column.type === 'text') return column.width;
  return column.type === 'time' ? TIME_WIDTH : AMOUNT_WIDTH;
}

/** A header row, `rows`, and a row with the total of each amount column, summed in whole fen. */
export function buildSheet<Row>(
  { name, totalLabel }: { name: string; totalLabel: string },
  columns: SheetColumn<Row>[],
  rows: Row[],
): Sheet<Buffer> {
  const headerCells = columns.map(({ header, type }): CellObject => ({
    ...HEADER_STYLE,
    value: header,
    align: type === 'amount' ? 'right' : 'left',
  }));
  const totalCells = columns
    .map((column) => (column.type === 'amount' ? toAmountCell(sumBy(rows, column.getValue)) : {}))
    .with(0, toTextCell(totalLabel));

  return {
    sheet: name,
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
    columns: columns.map((column) => ({ width: getColumnWidth(column) })),
    data: [
      headerCells,
      ...rows.map((row) => columns.map((column) => buildBodyCell(column, row))),
      totalCells.map((cell) => ({ ...cell, ...TOTAL_STYLE })),
    ],
  };
}
