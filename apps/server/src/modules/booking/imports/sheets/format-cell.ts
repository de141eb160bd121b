import { DAY, MINUTE, toInstant } from '@coldchain/domain';
import { SSF, type CellObject } from '@e965/xlsx';

const EPOCH_1900 = Date.UTC(1899, 11, 30);
const EPOCH_1904 = Date.UTC(1904, 0, 1);
/** In the year 2173. A larger number in a date format is something else, such as a phone. */
const MAX_DATE_SERIAL = 100_000;
const SPREADSHEET_PRECISION = 15;

const numberFormats = SSF as { is_date(format: string | number): boolean };

/** `format` can be missing for a built-in Chinese format such as m月d日, whose `text` is in m/d/yy. */
function hasDateFormat({ z: format, w: text = '' }: CellObject): boolean {
  return format === undefined ? /[/:]/.test(text) : numberFormats.is_date(format);
}

/** A spreadsheet's date has no zone, so this keeps its wall clock. */
function formatDateSerial(serial: number, isDate1904: boolean): string {
  const elapsedMs = Math.round((serial * DAY) / MINUTE) * MINUTE;
  const timestamp = toInstant((isDate1904 ? EPOCH_1904 : EPOCH_1900) + elapsedMs);
  const [date, time] = [timestamp.slice(0, 10), timestamp.slice(11, 16)];

  if (serial < 1) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

/** A format can add a unit or leading zeros. Its `text` is used unless it rounds or scales `value`. */
function formatNumber(value: number, text = ''): string {
  const exact = Number.isInteger(value) ? value : Number(value.toPrecision(SPREADSHEET_PRECISION));
  const displayed = Number(/-?[\d.]+/.exec(text.replaceAll(',', ''))?.[0]);
  return displayed === exact ? text : String(exact);
}

/** A formula gives its saved result. */
export function formatCell(cell: CellObject, isDate1904: boolean): string {
  const { t: type, v: value = '', w: text } = cell;
  if (type === 'e') return text ?? '#VALUE!';
  if (typeof value !== 'number') return String(value);

  const isDate = value >= 0 && value < MAX_DATE_SERIAL && hasDateFormat(cell);
  return isDate ? formatDateSerial(value, isDate1904) : formatNumber(value, text);
}
