import { sql, type RawBuilder } from 'kysely';

import { readTimestampMs } from '../../../platform/database/binary-arrays';
import { decodeReadings, decodeRows, type Block } from './block-format';
import type { StoredReading, StoredRow, TelemetryTable } from './stored-rows';

/** Which fields are read, from unpacked rows and from blocks. */
export interface Projection<Row extends StoredRow> {
  /** An aggregate of type `bytea` over rows of `table`. It can refer to `probe_id`. */
  aggregateRows: (table: TelemetryTable) => RawBuilder<Buffer | null>;
  parseRows: (aggregate: Buffer) => Row[];
  decodeBlock: (block: Block, probeId?: string) => Row[];
}

const toEpochMsSql = (column: string): string => `(date_part('epoch', ${column}) * 1000)::bigint`;

const TIME_FIELD = `'timeMs', ${toEpochMsSql('at')}`;
const RECEIPT_FIELD = `'receivedAtMs', ${toEpochMsSql('received_at')}`;
const POINT_FIELDS = `'lat', lat, 'lng', lng`;

const JSON_FIELDS: Record<TelemetryTable, string[]> = {
  readings: [TIME_FIELD, RECEIPT_FIELD, `'celsius', celsius`],
  positions: [TIME_FIELD, POINT_FIELDS],
  reports: [
    TIME_FIELD,
    RECEIPT_FIELD,
    POINT_FIELDS,
    `'datumIndex', datum_index, 'temperatures', temperatures`,
  ],
};

export const ALL_FIELDS: Projection<StoredRow> = {
  aggregateRows: (table) =>
    sql`convert_to(
      json_strip_nulls(json_agg(json_build_object(${sql.raw(JSON_FIELDS[table].join())})))::text, 'utf8'
    )`,
  parseRows: (aggregate) => JSON.parse(aggregate.toString()) as StoredRow[],
  decodeBlock: decodeRows,
};

const VALUE_BYTES = 8;

/** One sensor's readings. A chart reads all of them, so they are sent in binary form. */
export const READING_FIELDS: Projection<StoredReading> = {
  aggregateRows(table) {
    const celsius = table === 'reports' ? sql`(temperatures -> probe_id)::float8` : sql`celsius`;
    return sql`string_agg(timestamptz_send(at) || float8send(${celsius}) || timestamptz_send(received_at), '')`;
  },
  parseRows(aggregate) {
    const readings: StoredReading[] = [];

    for (let offset = 0; offset < aggregate.length; offset += 3 * VALUE_BYTES) {
      readings.push({
        timeMs: readTimestampMs(aggregate, offset),
        celsius: aggregate.readDoubleBE(offset + VALUE_BYTES),
        receivedAtMs: readTimestampMs(aggregate, offset + 2 * VALUE_BYTES),
      });
    }
    return readings;
  },
  decodeBlock: decodeReadings,
};
