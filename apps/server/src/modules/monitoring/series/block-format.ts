/**
 * A block is gzipped JSON with one column for each field and probe. Neighboring values differ
 * little, so a column holds their differences, which compress to a byte or two. Nothing is rounded.
 */
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import range from 'lodash/range';

import type { StoredRow } from './stored-rows';

const gzipAsync = promisify(gzip);
const gunzipAsync = promisify(gunzip);

const NUMBER_FIELDS = ['receivedAtMs', 'celsius', 'lat', 'lng', 'datumIndex'] as const;
const SCALES = range(9).map((decimalCount) => 10 ** decimalCount);
/** The difference of two such integers is exact. */
const MAX_SCALED_VALUE = 2 ** 52;

/** Each value is the running sum of `deltas`, divided by `scale`. `values` is for any other numbers. */
type NumberList = { scale: number; deltas: number[] } | { values: number[] };

/** The values of the rows that have the field or probe `name`. */
interface Column<Name> {
  name: Name;
  rowIndexes: NumberList;
  values: NumberList;
}

interface Block {
  timesMs: NumberList;
  fields: Column<(typeof NUMBER_FIELDS)[number]>[];
  probes: Column<string>[];
}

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

  let integer = 0;
  return list.deltas.map((delta) => (integer += delta) / list.scale);
}

function encodeColumns<Name>(
  rows: StoredRow[],
  listEntries: (row: StoredRow) => [name: Name, value: number | undefined][],
): Column<Name>[] {
  const columns = new Map<Name, { rowIndexes: number[]; values: number[] }>();

  for (const [rowIndex, row] of rows.entries()) {
    for (const [name, value] of listEntries(row)) {
      if (value === undefined) continue;

      const column = columns.get(name) ?? { rowIndexes: [], values: [] };
      column.rowIndexes.push(rowIndex);
      column.values.push(value);
      columns.set(name, column);
    }
  }
  return [...columns].map(([name, { rowIndexes, values }]) => ({
    name,
    rowIndexes: encodeNumbers(rowIndexes),
    values: encodeNumbers(values),
  }));
}

function decodeColumns<Name>(
  columns: Column<Name>[],
  rows: StoredRow[],
  setValue: (row: StoredRow, name: Name, value: number) => void,
): void {
  for (const column of columns) {
    const values = decodeNumbers(column.values);
    decodeNumbers(column.rowIndexes).forEach((rowIndex, index) =>
      setValue(rows[rowIndex] as StoredRow, column.name, values[index] as number),
    );
  }
}

export function encodeBlock(rows: StoredRow[]): Promise<Buffer> {
  const block: Block = {
    timesMs: encodeNumbers(rows.map(({ timeMs }) => timeMs)),
    fields: encodeColumns(rows, (row) => NUMBER_FIELDS.map((field) => [field, row[field]])),
    probes: encodeColumns(rows, ({ temperatures = {} }) => Object.entries(temperatures)),
  };
  return gzipAsync(JSON.stringify(block));
}

export async function decodeBlock(data: Buffer): Promise<StoredRow[]> {
  const { timesMs, fields, probes } = JSON.parse((await gunzipAsync(data)).toString()) as Block;
  const rows = decodeNumbers(timesMs).map((timeMs): StoredRow => ({ timeMs }));

  decodeColumns(fields, rows, (row, field, value) => {
    row[field] = value;
  });
  decodeColumns(probes, rows, (row, probeId, celsius) => {
    row.temperatures ??= {};
    row.temperatures[probeId] = celsius;
  });
  return rows;
}
