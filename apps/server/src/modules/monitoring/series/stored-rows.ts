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

export type StoredReading = Required<Pick<StoredRow, 'timeMs' | 'celsius' | 'receivedAtMs'>>;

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
export interface Segment extends SeriesId, MsRange {
  /** The probe whose readings are wanted from reports. */
  probeId?: string;
}

export const KEY_COLUMNS: Record<TelemetryTable, RawBuilder<number>> = {
  readings: sql`sensor_key`,
  positions: sql`order_seq`,
  reports: sql`vehicle_seq`,
};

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
export function mergeSeries<Row extends StoredRow>(packedRows: Row[], unpackedRows: Row[]): Row[] {
  if (unpackedRows.length === 0) return packedRows;
  return mergeAdjacentRows([...packedRows, ...unpackedRows].sort(compareTimes), compareTimes);
}
