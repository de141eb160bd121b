import {
  parseValue,
  readingInputSchema,
  sensorIdField,
  type ReadingInput,
  type TelemetryEvent,
} from '@coldchain/contract';
import { isProbeFault, toInstant } from '@coldchain/domain';
import get from 'lodash/get';

import { compileRowSchema, rejectRow, type AdmittedRow, type OwnedRow } from './admit-rows';
import type { IngestContext, TelemetryStore } from './ingest-pipeline';
import { registerSensors, type ReportedSensor } from './register-sensors';
import { saveReadings, type KeyedReading } from './save-readings';

type ReadingRow = AdmittedRow<ReadingInput>;

/** While goods are on board, even a rejected row shows that its sensor should be measuring. */
function listUncachedSensors(rows: ReadingRow[], rejectedRows: OwnedRow[]): ReportedSensor[] {
  const rejectedSensors = rejectedRows.flatMap(({ order, input }) => {
    const sensorId = order.isOnBoard && parseValue(sensorIdField, get(input, 'sensorId'));
    return sensorId ? [{ order, sensorId }] : [];
  });

  return [
    ...rows.map(({ order, input }) => ({ order, sensorId: input.sensorId })),
    ...rejectedSensors,
  ].filter(({ order, sensorId }) => !order.keysBySensorId.has(sensorId));
}

function assignSensorKeys(rows: ReadingRow[]): KeyedReading[] {
  const readings: KeyedReading[] = [];
  for (const row of rows) {
    const sensorKey = row.order.keysBySensorId.get(row.input.sensorId);
    if (sensorKey === undefined) rejectRow(row, 'too_many_sensors');
    else readings.push({ sensorKey, row });
  }
  return readings;
}

function isPartOfRecord({ input, order, timeMs }: ReadingRow): boolean {
  return !isProbeFault(input.celsius) && order.pickedUpAtMs <= timeMs && timeMs <= order.endedAtMs;
}

function toReadingEvent({
  input: { orderId, sensorId, celsius },
  timeMs,
}: ReadingRow): TelemetryEvent {
  return { type: 'reading', orderId, sensorId, at: toInstant(timeMs), celsius };
}

export const readingStore: TelemetryStore<ReadingInput> = {
  table: 'readings',
  isWellFormed: compileRowSchema(readingInputSchema),

  async storeRows(context: IngestContext, rows, rejectedRows) {
    await registerSensors(context, listUncachedSensors(rows, rejectedRows));
    const acceptedReadings = await saveReadings(context, assignSensorKeys(rows));

    const currentRows = acceptedReadings.map(({ row }) => row).filter(isPartOfRecord);
    context.publisher.publish(currentRows, toReadingEvent);
  },
};
