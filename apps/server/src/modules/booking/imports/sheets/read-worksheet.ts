import groupBy from 'lodash/groupBy';
import times from 'lodash/times';

import { parseCellReference, type CellPosition } from './cell-references';
import { formatCell, type CellTables } from './format-cell';
import { assertSheetRowCount, MAX_SHEET_COLUMNS, type SheetRow } from './sheet';
import { visitElements } from './visit-elements';

interface CellRange {
  start: CellPosition;
  end: CellPosition;
}

/** Fills only `rows`, so the size of a range costs nothing. */
function fillMergedCells(rows: SheetRow[], ranges: CellRange[]): void {
  const rangesByRowNumber = groupBy(ranges, 'start.rowNumber');
  const mergesByColumn = new Map<number, CellRange & { text: string }>();

  for (const { rowNumber, cells, mergeStarts } of rows) {
    for (const { start, end } of rangesByRowNumber[rowNumber] ?? []) {
      const merge = { start, end, text: cells[start.columnIndex] ?? '' };
      const lastIndex = Math.min(end.columnIndex, cells.length - 1);
      for (let index = start.columnIndex; index <= lastIndex; index++) {
        mergesByColumn.set(index, merge);
      }
    }

    for (const [index, { start, end, text }] of mergesByColumn) {
      if (rowNumber > end.rowNumber) continue;
      cells[index] = text;
      mergeStarts[index] = start.rowNumber;
    }
  }
}

/** Returns the rows that have text. A row or cell without a position follows the previous one. */
export function readWorksheet(xml: string, tables: CellTables): SheetRow[] {
  const rows: SheetRow[] = [];
  const mergedRanges: CellRange[] = [];
  let cells: string[] = [];
  let rowNumber = 0;
  let columnIndex = -1;

  visitElements(xml, {
    c(cell) {
      const { r: reference } = cell.attributes;
      columnIndex = reference ? parseCellReference(reference).columnIndex : columnIndex + 1;
      const text = columnIndex < MAX_SHEET_COLUMNS && formatCell(cell, tables);
      if (text) cells[columnIndex] = text;
    },
    row({ attributes: { r: position, hidden } }) {
      rowNumber = Number.parseInt(position ?? '') || rowNumber + 1;
      const isHidden = hidden === '1' || hidden === 'true';
      if (cells.length > 0) rows.push({ rowNumber, cells, mergeStarts: {}, isHidden });
      assertSheetRowCount(rows.length);
      cells = [];
      columnIndex = -1;
    },
    mergeCell({ attributes: { ref = '' } }) {
      const [start, end] = ref.split(':', 2).map(parseCellReference);
      if (start && end) mergedRanges.push({ start, end });
    },
  });

  const width = Math.max(0, ...rows.map((row) => row.cells.length));
  for (const row of rows) row.cells = times(width, (index) => row.cells[index] ?? '');
  fillMergedCells(rows, mergedRanges);
  return rows;
}
