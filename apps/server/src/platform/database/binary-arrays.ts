/**
 * Array parameters in PostgreSQL's binary format (`array_recv`). Formatting and parsing them as text
 * is about a fifth of the cost of a large insert.
 */
import clamp from 'lodash/clamp';
import pg from 'pg';

const HEADER_BYTES = 20;
const LENGTH_BYTES = 4;
const UINT32_RANGE = 2 ** 32;
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0);

type ArrayEncoder<Value> = <Row>(rows: readonly Row[], getValue: (row: Row) => Value) => Buffer;

function defineArrayEncoder<Value>(
  elementOid: number,
  elementBytes: number,
  writeValue: (buffer: Buffer, value: Value, offset: number) => void,
): ArrayEncoder<Value> {
  return (rows, getValue) => {
    const buffer = Buffer.allocUnsafe(HEADER_BYTES + rows.length * (LENGTH_BYTES + elementBytes));
    const header = { dimensionCount: 1, hasNulls: 0, elementOid, size: rows.length, lowerBound: 1 };

    let offset = 0;
    for (const field of Object.values(header)) offset = buffer.writeInt32BE(field, offset);
    for (const row of rows) {
      offset = buffer.writeInt32BE(elementBytes, offset);
      writeValue(buffer, getValue(row), offset);
      offset += elementBytes;
    }
    return buffer;
  };
}

const { BOOL, FLOAT8, INT8, TIMESTAMPTZ, UUID } = pg.types.builtins;

export const encodeBooleans = defineArrayEncoder<boolean>(BOOL, 1, (buffer, value, offset) => {
  buffer.writeUInt8(Number(value), offset);
});

export const encodeDoubles = defineArrayEncoder<number>(FLOAT8, 8, (buffer, value, offset) => {
  buffer.writeDoubleBE(value, offset);
});

/** Writes a safe integer as two halves, which avoids allocating a `bigint`. */
function writeInt64(buffer: Buffer, value: number, offset: number): void {
  buffer.writeInt32BE(Math.floor(value / UINT32_RANGE), offset);
  buffer.writeUInt32BE(value >>> 0, offset + 4);
}

export const encodeBigints = defineArrayEncoder(INT8, 8, writeInt64);

/** Each value is in Unix milliseconds. An infinite one becomes a time centuries away. */
export const encodeTimestamps = defineArrayEncoder<number>(
  TIMESTAMPTZ,
  8,
  (buffer, timeMs, offset) => {
    const microseconds = (timeMs - POSTGRES_EPOCH_MS) * 1000;
    writeInt64(
      buffer,
      clamp(microseconds, Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER),
      offset,
    );
  },
);

/** Reads the output of `timestamptz_send` as Unix milliseconds. */
export function readTimestampMs(buffer: Buffer, offset: number): number {
  const microseconds = buffer.readInt32BE(offset) * UINT32_RANGE + buffer.readUInt32BE(offset + 4);
  return Math.round(microseconds / 1000) + POSTGRES_EPOCH_MS;
}

/** Each value comes from `toUuidBytes`. */
export const encodeUuids = defineArrayEncoder<Uint8Array>(UUID, 16, (buffer, value, offset) => {
  buffer.set(value, offset);
});

export function toUuidBytes(uuid: string): Uint8Array {
  // The copy keeps a cached value from retaining Node's shared buffer pool.
  return new Uint8Array(Buffer.from(uuid.replaceAll('-', ''), 'hex'));
}
