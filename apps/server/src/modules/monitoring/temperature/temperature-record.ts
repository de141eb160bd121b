import { ApiError, type TemperatureRecordQuery } from '@coldchain/contract';
import {
  addMs,
  buildSensorSeries,
  clampRange,
  computeBucketMs,
  getTempLimits,
  isInRange,
  isSuspectPlateau,
  ReadingSlicer,
  toInstant,
  type Instant,
  type SensorSeries,
  type TemperatureRecord,
  type TempLimits,
  type TimeRange,
} from '@coldchain/domain';
import { sql } from 'kysely';
import chunk from 'lodash/chunk';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../../booking';
import { listAssignments } from '../../dispatch';
import {
  acceptAnyValue,
  findFirstReadings,
  findLastReadings,
  streamReadings,
} from '../series/readings';
import { toMsRange } from '../series/stored-rows';
import { findPlateaus } from '../telemetry/find-plateaus';
import type { RecordSensor } from '../telemetry/record-sensors';
import { findExcludedReadings } from './excluded-readings';
import { listExcusedPeriods } from './excused-periods';
import { getMonitoredSensors, type MonitoredSensors } from './monitored-sensors';

/** Limits the database connections that one request holds. */
const MAX_CONCURRENT_SENSORS = 3;

interface SeriesOptions extends MonitoredSensors {
  limits: TempLimits;
  range: TimeRange;
  bucketMs: number;
}

/** Extends `range` on each side to the next valid reading, or else to the end of `monitoringWindow`. */
async function findOuterRange(
  context: Context,
  sensor: RecordSensor,
  { monitoringWindow, range }: SeriesOptions,
): Promise<TimeRange> {
  const [previous] = await findLastReadings(context, [
    { sensor, ...toMsRange(monitoringWindow.from, addMs(range.from, -1)) },
  ]);
  const [next] = await findFirstReadings(context, [
    { sensor, ...toMsRange(addMs(range.to, 1), monitoringWindow.to) },
  ]);
  return {
    from: previous ? toInstant(previous.timeMs) : monitoringWindow.from,
    to: next ? toInstant(next.timeMs) : monitoringWindow.to,
  };
}

async function loadReadingSlices(
  context: Context,
  sensor: RecordSensor,
  { limits, range, bucketMs }: SeriesOptions,
): Promise<ReadingSlicer> {
  const search = { sensor, ...toMsRange(range.from, range.to), accepts: acceptAnyValue };
  const slicer = new ReadingSlicer(limits, search.fromMs, bucketMs);

  for await (const readings of streamReadings(context, [search])) slicer.addReadings(readings);
  return slicer;
}

/** The total duration of the sensor's runs, each clipped to `range`. */
async function sumOutOfBandSeconds(
  { db }: Context,
  sensorKey: number,
  { from, to }: TimeRange,
): Promise<number> {
  const duration = sql`sum(least(last_at, ${to}) - greatest(started_at, ${from}))`;

  const { seconds } = await db
    .selectFrom('runs')
    .select(sql<number | null>`date_part('epoch', ${duration})`.as('seconds'))
    .where('sensorKey', '=', sensorKey)
    .where('startedAt', '<=', to)
    .where('lastAt', '>=', from)
    .executeTakeFirstOrThrow();
  return seconds ?? 0;
}

async function loadSensorSeries(
  context: Context,
  sensor: RecordSensor,
  options: SeriesOptions,
): Promise<SensorSeries> {
  const { key: sensorKey, sensorId } = sensor;
  const { limits, monitoringWindow, range, bucketMs } = options;
  const { slices, faultPeriods, hasSuspectStep } = await loadReadingSlices(
    context,
    sensor,
    options,
  );
  const outerRange = await findOuterRange(context, sensor, options);
  const outOfBandSeconds = await sumOutOfBandSeconds(context, sensorKey, range);
  const mayHavePlateau = hasSuspectStep || range.from > monitoringWindow.from;
  const plateaus = mayHavePlateau
    ? await findPlateaus(context, [{ sensor, from: monitoringWindow.from }])
    : [];
  const suspectPeriods = plateaus.filter((plateau) => isSuspectPlateau(plateau, limits));
  const excusedPeriods = await listExcusedPeriods(context, sensor, options);

  return buildSensorSeries(
    {
      sensorId,
      slices,
      faultPeriods,
      outerRange,
      outOfBandSeconds,
      suspectPeriods,
      excusedPeriods,
    },
    range,
    bucketMs,
  );
}

async function listTransferTimes(
  context: Context,
  order: OrderRow,
  range: TimeRange,
): Promise<Instant[] | undefined> {
  if (order.transferredAt === null) return undefined;

  return (await listAssignments(context, order)).flatMap(({ endReason, endedAt }) =>
    endReason === 'transferred' && endedAt && isInRange(endedAt, range) ? [endedAt] : [],
  );
}

/** `query` defaults to every sensor and the whole monitoring window. */
export async function getTemperatureRecord(
  context: Context,
  order: OrderRow,
  query: TemperatureRecordQuery = {},
): Promise<TemperatureRecord> {
  if (query.from && query.to && query.from > query.to) {
    throw new ApiError('invalid_request', `from (${query.from}) is after to (${query.to})`);
  }

  const limits = getTempLimits(order);
  const { sensors, monitoringWindow } = await getMonitoredSensors(context, order);
  const selectedSensors = sensors.filter(
    ({ sensorId }) => query.sensorId === undefined || sensorId === query.sensorId,
  );
  const range = clampRange(query, monitoringWindow);
  const bucketMs = computeBucketMs(range, selectedSensors.length);
  const loadSeries = (sensor: RecordSensor): Promise<SensorSeries> =>
    loadSensorSeries(context, sensor, { limits, sensors, monitoringWindow, range, bucketMs });

  const series: SensorSeries[] = [];
  for (const batch of chunk(selectedSensors, MAX_CONCURRENT_SENSORS)) {
    series.push(...(await Promise.all(batch.map(loadSeries))));
  }
  return {
    tempBand: order.tempBand,
    tempRange: order.tempRange,
    range,
    series,
    excludedReadings: await findExcludedReadings(context, order),
    transferTimes: await listTransferTimes(context, order, range),
  };
}
