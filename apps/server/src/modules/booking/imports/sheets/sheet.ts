import { ApiError } from '@coldchain/contract';

/** In all visible sheets together. */
export const MAX_SHEET_ROWS = 20_000;
export const MAX_SHEET_COLUMNS = 200;
/** More than any field accepts, so a truncated value is still reported as too long. */
const MAX_CELL_LENGTH = 500;

export interface SheetRow {
  rowNumber: number;
  /** By column index. Each cell of a merged range has the range's text. */
  cells: string[];
  /** The `rowNumber` at which each merged cell's range starts, by column index. */
  mergeStarts: Record<number, number>;
  isHidden: boolean;
}

export interface Sheet {
  name: string | null;
  /** Only those that have text. */
  rows: SheetRow[];
}

export function assertSheetRowCount(rowCount: number): void {
  if (rowCount <= MAX_SHEET_ROWS) return;
  const message = `The file has over ${MAX_SHEET_ROWS} rows. Copy the rows to book into a new workbook.`;
  throw new ApiError('workbook_too_large', message);
}

export function createUnreadableError(): ApiError {
  const message = 'The body must be an undamaged .xlsx file, or rows copied from a sheet';
  return new ApiError('unreadable_file', message);
}

export function createEncryptedError(): ApiError {
  return new ApiError('encrypted_file', 'The file has a password. Save it as .xlsx without one.');
}

/** Removes invisible characters. A placeholder such as `/` or 无 becomes empty. */
export function cleanCellText(text: string): string {
  return text
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .replace(/^(?:[-—–/\\]+|无|n\/a|null)$/i, '');
}
