/**
 * A block is gzipped lines of JSON, with one column for each field and probe. Neighboring values differ
 * little, so a column holds their differences, which compress to a byte or two. Nothing is rounded.
 */
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import range from 'lodash/range';

import type { StoredReading, StoredRow } from './stored-rows';

const gzipAsync = promisify(gzip);
const gunzipAsync = promisify(gunzip);
/** A usual block then unzips in one call of the thread pool. */
const GUNZIP_OPTIONS = { chunkSize: 64 * 1024 };

const NUMBER_FIELDS = ['timeMs', 'receivedAtMs', 'celsius', 'lat', 'lng', 'datumIndex'] as const;
const PROBE_PREFIX = 'probe ';
const SCALES = range(9).map((decimalCount) => 10 ** decimalCount);
/** The difference of two such integers is exact. */
const MAX_SCALED_VALUE = 2 ** 52;

/** Each value is the running sum of `deltas`, divided by `scale`. `values` is for any other numbers. */
type NumberList = { scale: number; deltas: number[] } | { values: number[] };

/** `rowIndexes` is omitted if every row has a value. */
type Column = NumberList & { rowIndexes?: NumberList };

/** The JSON of each column by its name, so that only those that are read are parsed. */
export type Block = Map<string, string>;

function isExactAtScale(value: number, scale: number): boolean {
  const integer = Math.round(value * scale);
  return Math.abs(integer) < MAX_SCALED_VALUE && integer / scale === value;
}

function encodeNumbers(values: number[]): NumberList {
  const scale = SCALES.find((candidate) =>
    values.every((value) => isExactAtScale(value, candidate)),
  );
  if (scale === undefined) return { values };

  const integers = values.map((value) => Math.round(value * scale));
  return { scale, deltas: integers.map((integer, index) => integer - (integers[index - 1] ?? 0)) };
}

function decodeNumbers(list: NumberList): number[] {
  if ('values' in list) return list.values;

  const values: number[] = [];
  let integer = 0;
  for (const delta of list.deltas) values.push((integer += delta) / list.scale);
  return values;
}

function listColumnValues(row: StoredRow): (readonly [name: string, value?: number])[] {
  return [
    ...NUMBER_FIELDS.map((field) => [field, row[field]] as const),
    ...Object.entries(row.temperatures ?? {}).map(
      ([id, value]) => [PROBE_PREFIX + id, value] as const,
    ),
  ];
}

export function encodeBlock(rows: StoredRow[]): Promise<Buffer> {
  const columns = new Map<string, { rowIndexes: number[]; values: number[] }>();

  for (const [rowIndex, row] of rows.entries()) {
    for (const [name, value] of listColumnValues(row)) {
      if (value === undefined) continue;

      const column = columns.get(name) ?? { rowIndexes: [], values: [] };
      column.rowIndexes.push(rowIndex);
      column.values.push(value);
      columns.set(name, column);
    }
  }

  const encodedColumns = [...columns.values()].map(({ rowIndexes, values }): Column => ({
    ...encodeNumbers(values),
    rowIndexes: values.length < rows.length ? encodeNumbers(rowIndexes) : undefined,
  }));
  return gzipAsync(
    [[...columns.keys()], ...encodedColumns].map((line) => JSON.stringify(line)).join('\n'),
  );
}

export async function unzipBlock(data: Buffer): Promise<Block> {
  const [header = '', ...lines] = (await gunzipAsync(data, GUNZIP_OPTIONS)).toString().split('\n');
  return new Map((JSON.parse(header) as string[]).map((name, index) => [name, lines[index] ?? '']));
}

function decodeColumn(block: Block, name: string): { values: number[]; rowIndexes?: number[] } {
  const json = block.get(name);
  if (json === undefined) return { values: [] };

  const column = JSON.parse(json) as Column;
  return {
    values: decodeNumbers(column),
    rowIndexes: column.rowIndexes && decodeNumbers(column.rowIndexes),
  };
}

export function decodeRows(block: Block): StoredRow[] {
  const rows: StoredRow[] = [];

  for (const name of block.keys()) {
    const { values, rowIndexes } = decodeColumn(block, name);
    const field = NUMBER_FIELDS.find((candidate) => candidate === name);
    const probeId = name.slice(PROBE_PREFIX.length);

    values.forEach((value, index) => {
      // `timeMs` is the first column.
      const row = (rows[rowIndexes?.[index] ?? index] ??= { timeMs: value });
      if (field) row[field] = value;
      else (row.temperatures ??= {})[probeId] = value;
    });
  }
  return rows;
}

/** The readings of `probeId` in a block of reports, or else all in a block of readings. */
export function decodeReadings(block: Block, probeId?: string): StoredReading[] {
  const { values, rowIndexes } = decodeColumn(
    block,
    probeId === undefined ? 'celsius' : PROBE_PREFIX + probeId,
  );
  const timesMs = decodeColumn(block, 'timeMs').values;
  const receiptTimesMs = decodeColumn(block, 'receivedAtMs').values;

  return values.map((celsius, index) => {
    const rowIndex = rowIndexes?.[index] ?? index;
    return {
      timeMs: timesMs[rowIndex] as number,
      celsius,
      receivedAtMs: receiptTimesMs[rowIndex] as number,
    };
  });
}
