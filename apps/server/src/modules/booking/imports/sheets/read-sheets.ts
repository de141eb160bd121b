import { isUtf8 } from 'node:buffer';

import { ApiError } from '@coldchain/contract';
import { parse } from 'csv-parse/sync';
import attempt from 'lodash/attempt';
import compact from 'lodash/compact';
import isError from 'lodash/isError';
import uniq from 'lodash/uniq';

import { readWorkbook } from './read-workbook';
import {
  assertSheetRowCount,
  cleanCellText,
  createEncryptedError,
  createUnreadableError,
  MAX_SHEET_COLUMNS,
  MAX_SHEET_ROWS,
  type Sheet,
} from './sheet';

const ZIP_SIGNATURE = '504b0304';
/** The container of both an .xls file and an encrypted .xlsx file. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
/** A .csv file can have a tab at either end of a value, which keeps a long number text. */
const SEPARATING_TAB_PATTERN = /[^,"\n]\t[^,"\r\n]/;
const SPACE_SEPARATORS = [/\s{2,}/, /\s+/];

function createXlsError(): ApiError {
  return new ApiError('xls_file', 'This is an .xls file. Save it as .xlsx in Excel or WPS.');
}

/** A spreadsheet copies rows as tab-separated values, and quotes a cell that has a line break. */
function readPastedRows(text: string): Sheet {
  const records = attempt(() =>
    parse(text, {
      delimiter: '\t',
      record_delimiter: ['\r\n', '\n', '\r'],
      bom: true,
      relax_quotes: true,
      relax_column_count: true,
      to: MAX_SHEET_ROWS + 1,
    }),
  );
  if (isError(records)) throw createUnreadableError();
  assertSheetRowCount(records.length);

  const rows = records.map((record, index) => ({
    rowNumber: index + 1,
    cells: record.slice(0, MAX_SHEET_COLUMNS).map(cleanCellText),
    mergeStarts: {},
    isHidden: false,
  }));
  return { name: null, rows: rows.filter(({ cells }) => cells.some(Boolean)) };
}

/** A chat turns tabs into spaces. Lines of unequal length are ambiguous, since a cell may be empty. */
function restoreTabs(text: string): string | undefined {
  const lines = text.split('\n', MAX_SHEET_ROWS + 1).map((line) => line.trim());
  const filledLines = compact(lines);
  if (filledLines[0]?.includes(',')) return undefined;

  const separator = SPACE_SEPARATORS.find((pattern) => {
    const cellCounts = uniq(filledLines.map((line) => line.split(pattern).length));
    return cellCounts.length === 1 && cellCounts[0] !== 1;
  });
  return separator && lines.map((line) => line.split(separator).join('\t')).join('\n');
}

/** The bytes decide the format, because chat apps and ERPs mislabel their files. */
export async function readSheets(file: Buffer): Promise<Sheet[]> {
  const signature = file.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return readWorkbook(file);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw file.includes('EncryptedPackage', 0, 'utf16le')
      ? createEncryptedError()
      : createXlsError();
  }

  const text = file.toString();
  // Many ERPs export HTML or XML with the extension .xls.
  if (text.trimStart().startsWith('<')) throw createXlsError();

  const pastedText = isUtf8(file) && (SEPARATING_TAB_PATTERN.test(text) ? text : restoreTabs(text));
  if (pastedText) return [readPastedRows(pastedText)];
  if (text.includes('\0') || !text.includes(',')) throw createUnreadableError();

  const message = 'This is a .csv file. Save it as .xlsx in Excel or WPS, or paste its rows.';
  throw new ApiError('csv_file', message);
}
