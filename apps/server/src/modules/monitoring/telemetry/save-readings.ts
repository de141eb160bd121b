import type { ReadingInput } from '@coldchain/contract';
import { isOutOfBand, isProbeFault } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import {
  encodeBigints,
  encodeBooleans,
  encodeDoubles,
  encodeUuids,
} from '../../../platform/database/binary-arrays';
import { isUniqueViolation } from '../../../platform/database/errors';
import { rejectRow, type AdmittedRow } from './admit-rows';

export interface KeyedReading {
  sensorKey: number;
  row: AdmittedRow<ReadingInput>;
}

/** Stores the readings and queues the valid ones for detection, in one statement. */
async function insertReadings({ db, clock }: Context, readings: KeyedReading[]): Promise<void> {
  if (readings.length === 0) return;

  const validReadings = readings.filter(({ row }) => !isProbeFault(row.input.celsius));
  await sql`
    with queued as (
      insert into detection_queue (sensor_keys, times_ms, may_start_run)
      values (
        ${encodeBigints(validReadings, ({ sensorKey }) => sensorKey)},
        ${encodeBigints(validReadings, ({ row }) => row.timeMs)},
        ${encodeBooleans(validReadings, ({ row }) => isOutOfBand(row.input.celsius, row.order.limits))}
      )
    )
    insert into readings (sensor_key, at, celsius, account_id, received_at)
    select
      unnest(${encodeBigints(readings, ({ sensorKey }) => sensorKey)}::bigint[]),
      to_timestamp(unnest(${encodeDoubles(readings, ({ row }) => row.timeMs)}::float8[]) / 1000),
      unnest(${encodeDoubles(readings, ({ row }) => row.input.celsius)}::float8[]),
      unnest(${encodeUuids(readings, ({ row }) => row.order.accountIdBytes)}::uuid[]),
      ${clock.now()}
  `.execute(db);
}

/** The value stored for the sensor and time of each reading, or null. */
async function loadStoredValues(
  { db }: Context,
  readings: KeyedReading[],
): Promise<(number | null)[]> {
  const { rows } = await sql<{ celsius: number | null }>`
    select (
      select celsius from readings
      where sensor_key = input.sensor_key and at = to_timestamp(time_ms / 1000)
    )
    from unnest(
      ${encodeBigints(readings, ({ sensorKey }) => sensorKey)}::bigint[],
      ${encodeDoubles(readings, ({ row }) => row.timeMs)}::float8[]
    ) with ordinality as input (sensor_key, time_ms, row_index)
    order by row_index
  `.execute(db);
  return rows.map(({ celsius }) => celsius);
}

function comparePrimaryKeys(first: KeyedReading, second: KeyedReading): number {
  return first.sensorKey - second.sensorKey || first.row.timeMs - second.row.timeMs;
}

/** Inserts only the new readings, so that a repeat causes no detection work. */
async function saveReadingsWithRepeats(
  context: Context,
  readings: KeyedReading[],
): Promise<KeyedReading[]> {
  const storedValues = await loadStoredValues(context, readings);
  const newReadings = readings.filter((reading, index) => {
    const previous = readings[index - 1];
    return (
      storedValues[index] === null && !(previous && comparePrimaryKeys(previous, reading) === 0)
    );
  });

  if (newReadings.length > 0) {
    // After a unique violation, a concurrent request has stored some of them.
    await insertReadings(context, newReadings).catch((error: unknown) => {
      if (!isUniqueViolation(error)) throw error;
    });
    return saveReadingsWithRepeats(context, readings);
  }

  const acceptedReadings: KeyedReading[] = [];
  for (const [index, reading] of readings.entries()) {
    if (storedValues[index] === reading.row.input.celsius) acceptedReadings.push(reading);
    else rejectRow(reading.row, 'conflict');
  }
  return acceptedReadings;
}

/** Rejects the readings that differ from the value stored for their sensor and time. Returns the rest. */
export async function saveReadings(
  context: Context,
  readings: KeyedReading[],
): Promise<KeyedReading[]> {
  // Inserting in key order prevents deadlocks between concurrent groups.
  const sortedReadings = readings.toSorted(comparePrimaryKeys);

  try {
    await insertReadings(context, sortedReadings);
    return sortedReadings;
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    return saveReadingsWithRepeats(context, sortedReadings);
  }
}
