import { ApiError } from '@coldchain/contract';
import { read, type CellObject, type Range, type WorkBook, type WorkSheet } from '@e965/xlsx';
import groupBy from 'lodash/groupBy';
import times from 'lodash/times';

import { formatCell } from './format-cell';
import { repackWorkbook } from './repack-workbook';
import {
  assertSheetRowCount,
  cleanCellText,
  createUnreadableError,
  MAX_SHEET_COLUMNS,
  type Sheet,
  type SheetRow,
} from './sheet';

type StoredRow = [rowIndex: string, cells: (CellObject | undefined)[]];

async function parseWorkbook(file: Buffer): Promise<WorkBook> {
  try {
    return read(await repackWorkbook(file), {
      dense: true,
      // Also reads number formats and which rows are hidden.
      cellStyles: true,
      cellFormula: false,
      cellHTML: false,
    });
  } catch (error) {
    throw error instanceof ApiError ? error : createUnreadableError();
  }
}

/** The arrays are sparse, so this visits their entries instead of their indexes. */
function listStoredRows(worksheet: WorkSheet): StoredRow[] {
  const data = (worksheet['!data'] ?? []) as CellObject[][];
  return Object.entries(data).filter(([, cells]) =>
    Object.values(cells).some(({ v: value = '' }) => value !== ''),
  );
}

/** Fills only `rows`, so the size of a range costs nothing. */
function fillMergedCells(rows: SheetRow[], merges: Range[]): void {
  const mergesByRowNumber = groupBy(merges, ({ s: start }) => start.r + 1);
  const mergesByColumn = new Map<number, { text: string; range: Range }>();

  for (const { rowNumber, cells, mergeStarts } of rows) {
    for (const range of mergesByRowNumber[rowNumber] ?? []) {
      const merge = { text: cells[range.s.c] ?? '', range };
      const lastIndex = Math.min(range.e.c, cells.length - 1);
      for (let index = range.s.c; index <= lastIndex; index++) mergesByColumn.set(index, merge);
    }

    for (const [index, { text, range }] of mergesByColumn) {
      if (rowNumber > range.e.r + 1) continue;
      cells[index] = text;
      mergeStarts[index] = range.s.r + 1;
    }
  }
}

function readRows(worksheet: WorkSheet, storedRows: StoredRow[], isDate1904: boolean): SheetRow[] {
  const storedWidth = Math.max(0, ...storedRows.map(([, cells]) => cells.length));
  const rows = storedRows
    .map(([rowIndex, cells]) => ({
      rowNumber: Number(rowIndex) + 1,
      cells: times(Math.min(storedWidth, MAX_SHEET_COLUMNS), (index) =>
        cells[index] ? cleanCellText(formatCell(cells[index], isDate1904)) : '',
      ),
      mergeStarts: {},
      isHidden: worksheet['!rows']?.[Number(rowIndex)]?.hidden ?? false,
    }))
    .filter(({ cells }) => cells.some(Boolean));

  fillMergedCells(rows, worksheet['!merges'] ?? []);
  return rows;
}

/** Returns the visible sheets. */
export async function readWorkbook(file: Buffer): Promise<Sheet[]> {
  const { SheetNames, Sheets, Workbook } = await parseWorkbook(file);
  const visibleNames = SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden);
  let rowCount = 0;

  return visibleNames.map((name) => {
    // SheetJS omits a sheet that it cannot parse.
    const worksheet = Sheets[name];
    if (!worksheet) throw createUnreadableError();

    const storedRows = listStoredRows(worksheet);
    rowCount += storedRows.length;
    assertSheetRowCount(rowCount);
    return { name, rows: readRows(worksheet, storedRows, Workbook?.WBProps?.date1904 ?? false) };
  });
}
