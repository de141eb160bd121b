/** A series is the rows of one key in one telemetry table. Its older rows are packed into blocks. */
import { DAY, HOUR, type Instant } from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';
import defaults from 'lodash/defaults';

export const TELEMETRY_TABLES = ['readings', 'positions', 'reports'] as const;
export type TelemetryTable = (typeof TELEMETRY_TABLES)[number];

/** No row is packed earlier than this after its measurement. */
export const MIN_PACKED_AGE = 6 * HOUR;
export const MAX_BLOCK_ROWS = 2048;
/** Bounds the index range in which a block can contain a given time. It must never be lowered. */
export const MAX_BLOCK_DURATION = 7 * DAY;

/** A row of any telemetry table, with the fields that it has. */
export interface StoredRow {
  timeMs: number;
  receivedAtMs?: number;
  celsius?: number;
  lat?: number;
  lng?: number;
  /** Into `DATUMS`. Few of a vehicle's positions are ever read, so they are converted only then. */
  datumIndex?: number;
  /** By probe id. */
  temperatures?: Record<string, number>;
}

/** Includes both ends, which can be infinite. It is empty if `fromMs` exceeds `toMs`. */
export interface MsRange {
  fromMs: number;
  toMs: number;
}

export interface SeriesId {
  table: TelemetryTable;
  key: number;
}

/** A part of one series. */
export type Segment = SeriesId & MsRange;

/** Rows as one array for each field, which PostgreSQL serializes faster than objects. */
export type RowColumns = Record<string, unknown[] | null> & { timeMs: number[] | null };

export const KEY_COLUMNS: Record<TelemetryTable, RawBuilder<number>> = {
  readings: sql`sensor_key`,
  positions: sql`order_seq`,
  reports: sql`vehicle_seq`,
};

const toEpochMsSql = (column: string): string => `(date_part('epoch', ${column}) * 1000)::bigint`;

const TIME_FIELD = { timeMs: toEpochMsSql('at') };
const RECEIPT_FIELD = { receivedAtMs: toEpochMsSql('received_at') };
const POINT_FIELDS = { lat: 'lat', lng: 'lng' };

const FIELD_SQL: Record<TelemetryTable, Partial<Record<keyof StoredRow, string>>> = {
  readings: { ...TIME_FIELD, ...RECEIPT_FIELD, celsius: 'celsius' },
  positions: { ...TIME_FIELD, ...POINT_FIELDS },
  reports: {
    ...TIME_FIELD,
    ...RECEIPT_FIELD,
    ...POINT_FIELDS,
    datumIndex: 'datum_index',
    temperatures: 'temperatures',
  },
};

/** Aggregates rows of `table` into `RowColumns`. */
export function aggregateColumns(table: TelemetryTable): RawBuilder<RowColumns> {
  const fields = Object.entries(FIELD_SQL[table]).map(
    ([field, fieldSql]) => `'${field}', json_agg(${fieldSql})`,
  );
  return sql.raw(`json_build_object(${fields.join()})`);
}

export function toStoredRows({ timeMs: timesMs, ...columns }: RowColumns): StoredRow[] {
  const rows = (timesMs ?? []).map((timeMs): StoredRow & Record<string, unknown> => ({ timeMs }));

  for (const [field, values] of Object.entries(columns)) {
    rows.forEach((row, index) => {
      const value = values?.[index];
      if (value !== null) row[field] = value;
    });
  }
  return rows;
}

export function toMsRange(from: Instant, to: Instant | null): MsRange {
  return { fromMs: Date.parse(from), toMs: to === null ? Infinity : Date.parse(to) };
}

export function intersectRanges(first: MsRange, second: MsRange): MsRange {
  return { fromMs: Math.max(first.fromMs, second.fromMs), toMs: Math.min(first.toMs, second.toMs) };
}

export function containsTime({ fromMs, toMs }: MsRange, timeMs: number): boolean {
  return fromMs <= timeMs && timeMs <= toMs;
}

/** The value of `probeId` in a report, or that of a reading if `probeId` is null. */
export function getCelsius(row: StoredRow, probeId: string | null): number | undefined {
  const celsius: unknown = probeId === null ? row.celsius : row.temperatures?.[probeId];
  // A probe can have the name of an inherited property, such as `constructor`.
  return typeof celsius === 'number' ? celsius : undefined;
}

/** Joins two rows of one time. Where both have a value, that of `first` stands. */
function mergeRows<Row extends StoredRow>(first: Row, second: Row): Row {
  const hasTemperatures = first.temperatures ?? second.temperatures;
  const temperatures = { ...second.temperatures, ...first.temperatures };
  return { ...defaults({}, first, second), ...(hasTemperatures && { temperatures }) };
}

/** Joins the neighbors in `sortedRows` that `compareRows` finds equal. */
export function mergeAdjacentRows<Row extends StoredRow>(
  sortedRows: Row[],
  compareRows: (first: Row, second: Row) => number,
): Row[] {
  const rows: Row[] = [];

  for (const row of sortedRows) {
    const previous = rows.at(-1);
    if (previous && compareRows(previous, row) === 0)
      rows[rows.length - 1] = mergeRows(previous, row);
    else rows.push(row);
  }
  return rows;
}

const compareTimes = (first: StoredRow, second: StoredRow): number => first.timeMs - second.timeMs;

/** Returns the rows oldest first. A packed row arrived before an unpacked one of the same time. */
export function mergeSeries(packedRows: StoredRow[], unpackedRows: StoredRow[]): StoredRow[] {
  return mergeAdjacentRows([...packedRows, ...unpackedRows].sort(compareTimes), compareTimes);
}
