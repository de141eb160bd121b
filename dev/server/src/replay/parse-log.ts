import { parseValue, sensorIdField } from '@coldchain/contract';
import { parseTimestamp, toInstant, type Reading } from '@coldchain/domain';
import { parse } from 'csv-parse/sync';

import { UsageError } from '../command';

const COLUMNS = ['at', 'sensorid', 'celsius'];
const DELIMITERS = [',', ';', '\t', '|'];

const YEAR_FIRST_TIMESTAMP =
  /^(\d{4})[-/.年](\d\d?)[-/.月](\d\d?)日?[T ]+(\d\d?)(:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/;

export type LogReading = Reading & { lineNumber: number };

interface LogRow {
  cells: string[];
  lineNumber: number;
}

function parseRows(content: Buffer, delimiter: string): LogRow[] {
  const rows: LogRow[] = [];
  parse(content, {
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    on_record(cells, { lines }) {
      rows.push({ cells: cells.map((cell) => cell.trim()), lineNumber: lines });
      return null;
    },
  });
  return rows.filter(({ cells }) => cells.some((cell) => cell !== ''));
}

function getColumnIndexes({ cells }: LogRow): number[] {
  const names = cells.map((cell) => cell.toLowerCase().replace(/[\s_-]/g, ''));
  return COLUMNS.map((column) => names.indexOf(column));
}

function isHeader(row: LogRow): boolean {
  return !getColumnIndexes(row).includes(-1);
}

/** A timestamp without an offset is China Standard Time. Returns NaN unless the year comes first. */
function parseLogTimestamp(text: string): number {
  const [, year, month = '', day = '', hour = '', rest, zone = '+08'] =
    YEAR_FIRST_TIMESTAMP.exec(text.toUpperCase()) ?? [];
  const [paddedMonth, paddedDay, paddedHour] = [month, day, hour].map((part) =>
    part.padStart(2, '0'),
  );
  const offset = /^[+-]/.test(zone)
    ? `${zone.slice(0, 3)}:${zone.length > 3 ? zone.slice(-2) : '00'}`
    : 'Z';

  return parseTimestamp(`${year}-${paddedMonth}-${paddedDay}T${paddedHour}${rest}${offset}`);
}

function parseCelsius(text: string): number {
  const number = text.normalize('NFKC').replace(',', '.').replace('−', '-').replace(/°C$/, '');
  return number === '' ? Number.NaN : Number(number);
}

function parseReading({ cells, lineNumber }: LogRow, header: LogRow): LogReading {
  const [at = '', sensorId = '', value = ''] = getColumnIndexes(header).map(
    (index) => cells[index],
  );
  const timeMs = parseLogTimestamp(at);
  const celsius = parseCelsius(value);

  const problem =
    (cells.slice(header.cells.length).some(Boolean) && 'it has more columns than the header') ||
    (Number.isNaN(timeMs) && `at "${at}" is not a timestamp such as 2027-01-08 14:30:00`) ||
    (!parseValue(sensorIdField, sensorId) && 'sensor_id must be one line of 1 to 64 characters') ||
    (!Number.isFinite(celsius) && `celsius "${value}" is not a number`);
  if (problem) throw new UsageError(`Line ${lineNumber}: ${problem}`);

  return { at: toInstant(timeMs), sensorId, celsius, lineNumber };
}

/** Parses a temperature log. Ignores rows above the header, and rows without a digit. */
export function parseLog(content: Buffer): LogReading[] {
  for (const delimiter of DELIMITERS) {
    const rows = parseRows(content, delimiter);
    const header = rows.find(isHeader);
    if (!header) continue;

    return rows
      .filter((row) => row.lineNumber > header.lineNumber && /\p{Nd}/u.test(row.cells.join()))
      .map((row) => parseReading(row, header));
  }
  throw new UsageError('The file has no header row with the columns at, sensor_id and celsius');
}
