/** What an accepted reading causes for its order, whether it came by order or by vehicle. */
import { isOutOfBand, isProbeFault, toInstant, type Sample } from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';

import { encodeBigints, encodeBooleans } from '../../../platform/database/binary-arrays';
import type { TelemetryPublisher } from './live-telemetry';
import type { CachedOrder, CachedSensor } from './order-cache';

export interface OrderReading extends Sample {
  order: CachedOrder;
  sensor: CachedSensor;
}

/** The `with` clause that queues the valid ones of `readings` for detection. */
export function buildQueueClause(readings: OrderReading[]): RawBuilder<unknown> {
  const validReadings = readings.filter(({ celsius }) => !isProbeFault(celsius));

  return sql`with queued as (
    insert into detection_queue (sensor_keys, times_ms, may_start_run)
    values (
      ${encodeBigints(validReadings, ({ sensor }) => sensor.key)},
      ${encodeBigints(validReadings, ({ timeMs }) => timeMs)},
      ${encodeBooleans(validReadings, ({ celsius, order }) => isOutOfBand(celsius, order.limits))}
    )
  )`;
}

function isPartOfRecord({ order, timeMs, celsius }: OrderReading): boolean {
  return !isProbeFault(celsius) && order.pickedUpAtMs <= timeMs && timeMs <= order.endedAtMs;
}

export function publishReadings(publisher: TelemetryPublisher, readings: OrderReading[]): void {
  publisher.publish(readings.filter(isPartOfRecord), ({ order, sensor, timeMs, celsius }) => ({
    type: 'reading',
    orderId: order.id,
    sensorId: sensor.sensorId,
    at: toInstant(timeMs),
    celsius,
  }));
}
