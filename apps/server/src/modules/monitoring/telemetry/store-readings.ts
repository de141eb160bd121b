import {
  parseValue,
  readingInputSchema,
  sensorIdField,
  type ReadingInput,
} from '@coldchain/contract';
import { sql } from 'kysely';
import get from 'lodash/get';

import type { Context } from '../../../platform/context';
import {
  encodeBigints,
  encodeDoubles,
  encodeTimestamps,
  encodeUuids,
} from '../../../platform/database/binary-arrays';
import { compileRowSchema, rejectRow } from './admit-rows';
import {
  createIngestPipeline,
  type Ingest,
  type IngestContext,
  type RowGroup,
} from './ingest-pipeline';
import { defineOrderAdmission } from './order-admission';
import type { CachedOrder } from './order-cache';
import { buildQueueClause, toReadingEvents, type OrderReading } from './order-readings';
import { registerSensors, type ReportedSensor } from './register-sensors';
import { saveRows, type KeyedRow, type RowWriter } from './save-rows';

const isWellFormed = compileRowSchema(readingInputSchema);

type ReadingGroup = RowGroup<CachedOrder, ReadingInput>;
type KeyedReading = KeyedRow & OrderReading;

/** While goods are on board, even a rejected row shows that its sensor should be measuring. */
function listUncachedSensors({ rows, rejectedRows }: ReadingGroup): ReportedSensor[] {
  const rejectedSensors = rejectedRows.flatMap(({ target: order, input }) => {
    const reportedId = order.isOnBoard && parseValue(sensorIdField, get(input, 'sensorId'));
    return reportedId ? [{ order, reportedId, isProbe: false }] : [];
  });

  return [
    ...rows.map(({ target, input }) => ({
      order: target,
      reportedId: input.sensorId,
      isProbe: false,
    })),
    ...rejectedSensors,
  ].filter(({ order, reportedId }) => !order.loggers.has(reportedId));
}

function assignSensors({ rows }: ReadingGroup): KeyedReading[] {
  const readings: KeyedReading[] = [];

  for (const source of rows) {
    const { target: order, input, timeMs } = source;
    const sensor = order.loggers.get(input.sensorId);
    if (sensor)
      readings.push({ key: sensor.key, timeMs, celsius: input.celsius, order, sensor, source });
    else rejectRow(source, 'too_many_sensors');
  }
  return readings;
}

const readingWriter: RowWriter<KeyedReading> = {
  table: 'readings',
  async insertRows({ db, clock }: Context, readings, { shouldMerge }) {
    await sql`
      ${buildQueueClause(readings)}
      insert into readings (sensor_key, at, celsius, account_id, received_at)
      select
        unnest(${encodeBigints(readings, ({ key }) => key)}::bigint[]),
        unnest(${encodeTimestamps(readings, ({ timeMs }) => timeMs)}::timestamptz[]),
        unnest(${encodeDoubles(readings, ({ celsius }) => celsius)}::float8[]),
        unnest(${encodeUuids(readings, ({ order }) => order.accountIdBytes)}::uuid[]),
        ${clock.now()}
      ${shouldMerge ? sql`on conflict do nothing` : sql``}
    `.execute(db);
  },
};

export function createReadingIngest(context: IngestContext): Ingest {
  return createIngestPipeline(context, {
    table: 'readings',
    admission: defineOrderAdmission(context.findOrders, isWellFormed),

    async storeRows(group) {
      await registerSensors(context, listUncachedSensors(group));
      const readings = await saveRows(context, readingWriter, {
        ...group,
        rows: assignSensors(group),
      });
      context.publisher.publish(readings, toReadingEvents);
    },
  });
}
