import { DAY, MINUTE, toInstant } from '@coldchain/domain';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import range from 'lodash/range';
import ssf from 'ssf';

import { cleanCellText } from './sheet';
import type { XmlElement } from './visit-elements';

const EPOCH_1900 = Date.UTC(1899, 11, 30);
const EPOCH_1904 = Date.UTC(1904, 0, 1);
/** In the year 2173. A larger number in a date format is something else, such as a phone. */
const MAX_DATE_SERIAL = 100_000;
const SPREADSHEET_PRECISION = 15;
const MAX_FORMAT_LENGTH = 255;
/** 27–36 and 50–58 are the East Asian ones, such as m月d日. */
const DATE_FORMAT_IDS = [...range(14, 23), ...range(27, 37), ...range(45, 48), ...range(50, 59)];

/** The code of a custom format, or the id of a built-in one. */
export type NumberFormat = string | number;

export interface CellTables {
  sharedStrings: string[];
  /** By style index. */
  numberFormats: NumberFormat[];
  isDate1904: boolean;
}

/** A spreadsheet's date has no zone, so this keeps the wall clock of the ISO 8601 `timestamp`. */
function formatTimestamp(timestamp: string): string {
  return timestamp.slice(0, 16).replace('T00:00', '').replace('T', ' ');
}

function formatDateSerial(serial: number, isDate1904: boolean): string {
  const elapsedMs = Math.round((serial * DAY) / MINUTE) * MINUTE;
  const timestamp = toInstant((isDate1904 ? EPOCH_1904 : EPOCH_1900) + elapsedMs);
  return serial < 1 ? timestamp.slice(11, 16) : formatTimestamp(timestamp);
}

/** `formatCode` can add a unit or leading zeros. It applies unless it rounds or scales `value`. */
function formatNumber(value: number, formatCode: string): string {
  const exact = Number.isInteger(value) ? value : Number(value.toPrecision(SPREADSHEET_PRECISION));
  const text = formatCode && attempt(() => ssf.format(formatCode, value));
  if (isError(text)) return String(exact);

  const displayed = Number(/-?[\d.]+/.exec(text.replaceAll(',', ''))?.[0]);
  return displayed === exact ? cleanCellText(text) : String(exact);
}

/** A workbook escapes control characters, as in `_x000D_`. */
export function formatText(text: string): string {
  return cleanCellText(
    text.replace(/_x([\dA-F]{4})_/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16))),
  );
}

/** A formula gives its saved result. */
export function formatCell({ attributes, text }: XmlElement, tables: CellTables): string {
  const { t: type = 'n', s: styleIndex = '0' } = attributes;
  const value = Number.parseFloat(text);
  if (type === 's') return tables.sharedStrings[value] ?? '';
  if (type === 'd') return formatTimestamp(text);
  if (type !== 'n' || value !== Number(text)) return formatText(text);

  const format = tables.numberFormats[Number(styleIndex)];
  const code = typeof format === 'string' ? format.slice(0, MAX_FORMAT_LENGTH) : '';
  const isDate = typeof format === 'number' ? DATE_FORMAT_IDS.includes(format) : ssf.is_date(code);
  return isDate && value >= 0 && value < MAX_DATE_SERIAL
    ? formatDateSerial(value, tables.isDate1904)
    : formatNumber(value, code);
}
