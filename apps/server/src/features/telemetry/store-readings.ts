import type { ReadingInput, TelemetryEvent } from '@coldchain/contract';
import { isOutOfBand, isProbeFault, toInstant } from '@coldchain/domain';
import { sql } from 'kysely';

import {
  encodeBigints,
  encodeBooleans,
  encodeDoubles,
  encodeUuids,
} from '../../platform/database/binary-arrays';
import { isUniqueViolation } from '../../platform/database/errors';
import type { IngestContext } from './ingest-cache';
import { rejectRow, type AdmittedRow } from './ingest-pipeline';
import { registerSensors } from './register-sensors';

type ReadingRow = AdmittedRow<ReadingInput>;

interface KeyedReading {
  sensorKey: number;
  row: ReadingRow;
}

/** The result is sorted by primary key, which prevents deadlocks between concurrent inserts. */
async function assignSensorKeys(
  context: IngestContext,
  rows: ReadingRow[],
): Promise<KeyedReading[]> {
  const newSensors = rows
    .filter(({ order, input }) => !order.keysBySensorId.has(input.sensorId))
    .map(({ order, input }) => ({ order, sensorId: input.sensorId }));
  if (newSensors.length > 0) await registerSensors(context, newSensors);

  const readings: KeyedReading[] = [];
  for (const row of rows) {
    const sensorKey = row.order.keysBySensorId.get(row.input.sensorId);
    if (sensorKey === undefined) rejectRow(row, 'too_many_sensors');
    else readings.push({ sensorKey, row });
  }
  return readings.sort(
    (first, second) => first.sensorKey - second.sensorKey || first.row.timeMs - second.row.timeMs,
  );
}

/** Stores the readings and queues them for detection in one statement. */
async function insertReadings(
  { db, clock }: IngestContext,
  readings: KeyedReading[],
  conflictClause = sql``,
): Promise<void> {
  const outOfBandFlags = encodeBooleans(readings, ({ row }) =>
    isOutOfBand(row.input.celsius, row.order.tempBand),
  );

  await sql`
    with queued as (
      insert into detection_queue (sensor_keys, times_ms, may_start_run)
      values (
        ${encodeBigints(readings, ({ sensorKey }) => sensorKey)},
        ${encodeBigints(readings, ({ row }) => row.timeMs)},
        ${outOfBandFlags}
      )
      returning sensor_keys, times_ms
    )
    insert into readings (sensor_key, at, celsius, user_id, received_at)
    select
      unnest(sensor_keys),
      to_timestamp(unnest(times_ms) / 1000::float8),
      unnest(${encodeDoubles(readings, ({ row }) => row.input.celsius)}::float8[]),
      unnest(${encodeUuids(readings, ({ row }) => row.order.userIdBytes)}::uuid[]),
      ${clock.now()}
    from queued
    ${conflictClause}
  `.execute(db);
}

/** Rejects the readings that differ from the value stored for their sensor and time. */
async function rejectConflicts(
  { db }: IngestContext,
  readings: KeyedReading[],
): Promise<KeyedReading[]> {
  const { rows: storedValues } = await sql<{ celsius: number }>`
    select (
      select celsius from readings
      where sensor_key = input.sensor_key and at = to_timestamp(time_ms / 1000::float8)
    )
    from unnest(
      ${encodeBigints(readings, ({ sensorKey }) => sensorKey)}::bigint[],
      ${encodeBigints(readings, ({ row }) => row.timeMs)}::bigint[]
    ) with ordinality as input (sensor_key, time_ms, row_index)
    order by row_index
  `.execute(db);

  const acceptedReadings: KeyedReading[] = [];
  for (const [index, reading] of readings.entries()) {
    if (storedValues[index]?.celsius === reading.row.input.celsius) acceptedReadings.push(reading);
    else rejectRow(reading.row, 'conflict');
  }
  return acceptedReadings;
}

/** ON CONFLICT doubles the cost of an insert, so it is used only after a repeat has been hit. */
async function saveReadings(
  context: IngestContext,
  readings: KeyedReading[],
): Promise<KeyedReading[]> {
  try {
    await insertReadings(context, readings);
    return readings;
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;

    await insertReadings(context, readings, sql`on conflict do nothing`);
    return rejectConflicts(context, readings);
  }
}

function toReadingEvent({
  input: { orderId, sensorId, celsius },
  timeMs,
}: ReadingRow): TelemetryEvent {
  return { type: 'reading', orderId, sensorId, at: toInstant(timeMs), celsius };
}

export async function storeReadings(context: IngestContext, rows: ReadingRow[]): Promise<void> {
  const acceptedReadings = await saveReadings(context, await assignSensorKeys(context, rows));
  const validRows = acceptedReadings
    .map(({ row }) => row)
    .filter(({ input }) => !isProbeFault(input.celsius));

  context.publisher.publish(validRows, toReadingEvent);
}
