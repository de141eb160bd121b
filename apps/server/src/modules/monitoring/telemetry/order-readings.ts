/** What an accepted reading causes for its order, whether it came by order or by vehicle. */
import type { TelemetryEvent } from '@coldchain/contract';
import { isOutOfBand, isProbeFault, toInstant, type Sample } from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';

import { encodeBigints, encodeBooleans } from '../../../platform/database/binary-arrays';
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

/** None for a reading that is not part of the record. */
export function toReadingEvents({
  order,
  sensor,
  timeMs,
  celsius,
}: OrderReading): TelemetryEvent[] {
  if (isProbeFault(celsius) || timeMs < order.pickedUpAtMs || timeMs > order.endedAtMs) return [];

  const { sensorId } = sensor;
  return [{ type: 'reading', orderId: order.id, sensorId, at: toInstant(timeMs), celsius }];
}
