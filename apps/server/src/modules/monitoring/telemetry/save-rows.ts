/** For one sensor and time, the first value stands. */
import type { Context } from '../../../platform/context';
import { isUniqueViolation } from '../../../platform/database/errors';
import { ALL_FIELDS } from '../series/projections';
import { searchRows } from '../series/search-rows';
import {
  getCelsius,
  mergeAdjacentRows,
  type Segment,
  type StoredRow,
  type TelemetryTable,
} from '../series/stored-rows';
import { rejectRow, type TimedRow } from './admit-rows';

/** A row to store in the series `key`. */
export interface KeyedRow extends StoredRow {
  key: number;
  source: TimedRow;
}

export interface RowWriter<Row> {
  table: TelemetryTable;
  /**
   * Stores `rows` and queues their readings for detection, in one statement. A row whose key and time
   * are taken adds the values that the stored one lacks if `shouldMerge`, and otherwise fails them all.
   */
  insertRows: (context: Context, rows: Row[], options: { shouldMerge: boolean }) => Promise<void>;
}

function comparePrimaryKeys(first: KeyedRow, second: KeyedRow): number {
  return first.key - second.key || first.timeMs - second.timeMs;
}

async function findFirstRows(
  context: Context,
  segments: Segment[],
): Promise<(StoredRow | undefined)[]> {
  const searches = segments.map((segment) => ({ segments: [segment] }));
  const options = { projection: ALL_FIELDS, direction: 'asc', limit: 1 } as const;
  return (await searchRows(context, searches, options)).map(([row]) => row);
}

/** The stored row for the key and time of each of `rows`, if any. */
function loadStoredRows(
  context: Context,
  table: TelemetryTable,
  rows: KeyedRow[],
): Promise<(StoredRow | undefined)[]> {
  return findFirstRows(
    context,
    rows.map(({ key, timeMs }) => ({ table, key, fromMs: timeMs, toMs: timeMs })),
  );
}

/** Whether a series has a row within the span of its `sortedRows`. An upload that fills a gap finds none. */
async function overlapsStoredRows(
  context: Context,
  table: TelemetryTable,
  sortedRows: KeyedRow[],
): Promise<boolean> {
  const spans = new Map<number, Segment>();
  for (const { key, timeMs } of sortedRows) {
    spans.set(key, { table, key, fromMs: spans.get(key)?.fromMs ?? timeMs, toMs: timeMs });
  }
  return (await findFirstRows(context, [...spans.values()])).some(Boolean);
}

/** The probes for which `row` has another value than `storedRow`, and null if its reading has. */
function listDifferingSensors(row: StoredRow, storedRow: StoredRow): (string | null)[] {
  return [null, ...Object.keys(row.temperatures ?? {})].filter(
    (probeId) => getCelsius(row, probeId) !== getCelsius(storedRow, probeId),
  );
}

function hasNewValue(row: StoredRow, storedRow: StoredRow | undefined): boolean {
  if (!storedRow || (row.lat !== undefined && storedRow.lat === undefined)) return true;
  return listDifferingSensors(row, storedRow).some((id) => getCelsius(storedRow, id) === undefined);
}

/** Inserts only the rows that add a value, so that a repeat causes no detection work. */
async function saveRowsWithRepeats<Row extends KeyedRow>(
  context: Context,
  { table, insertRows }: RowWriter<Row>,
  rows: Row[],
): Promise<Row[]> {
  const storedRows = await loadStoredRows(context, table, rows);
  const newRows = mergeAdjacentRows(
    rows.filter((row, index) => hasNewValue(row, storedRows[index])),
    comparePrimaryKeys,
  );
  if (newRows.length > 0) await insertRows(context, newRows, { shouldMerge: true });

  // An earlier row of the group, or a concurrent request, can have stored another value first.
  const finalRows = newRows.length > 0 ? await loadStoredRows(context, table, rows) : storedRows;
  const acceptedRows: Row[] = [];

  for (const [index, row] of rows.entries()) {
    const finalRow = finalRows[index];
    if (finalRow && listDifferingSensors(row, finalRow).length === 0) acceptedRows.push(row);
    else rejectRow(row.source, 'conflict');
  }
  return acceptedRows;
}

/** Rejects the rows that differ from a stored value, and returns the rest. */
export async function saveRows<Row extends KeyedRow>(
  context: Context,
  writer: RowWriter<Row>,
  { rows, isLate }: { rows: Row[]; isLate: boolean },
): Promise<Row[]> {
  if (rows.length === 0) return [];

  // Inserting in key order prevents deadlocks between concurrent groups.
  const sortedRows = rows.toSorted(comparePrimaryKeys);

  // The primary key does not reveal a repeat of a packed row.
  if (isLate && (await overlapsStoredRows(context, writer.table, sortedRows))) {
    return saveRowsWithRepeats(context, writer, sortedRows);
  }

  try {
    await writer.insertRows(context, sortedRows, { shouldMerge: false });
    return sortedRows;
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    return saveRowsWithRepeats(context, writer, sortedRows);
  }
}
