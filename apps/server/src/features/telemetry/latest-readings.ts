import { MAX_PLAUSIBLE_CELSIUS, type Reading } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';

/** True for a telemetry row measured between pickup and the last unloading of `orders`. */
export const IS_IN_MONITORING_WINDOW = sql<boolean>`
  at between orders.picked_up_at and coalesce(orders.unloaded_at, 'infinity')
`;

export const IS_VALID_READING = sql<boolean>`abs(celsius) <= ${sql.lit(MAX_PLAUSIBLE_CELSIUS)}`;

/** Each sensor's newest valid reading in the monitoring window, keyed by order id. */
export async function findLatestReadings(
  { db }: Context,
  orderIds: readonly string[],
): Promise<Record<string, Reading[]>> {
  const readingsByOrderId: Record<string, Reading[]> = {};
  if (orderIds.length === 0) return readingsByOrderId;

  const { rows } = await sql<Reading & { orderId: string }>`
    select order_id, sensor_id, at, celsius
    from orders
    join sensors on sensors.order_id = orders.id
    cross join lateral (
      select at, celsius from readings
      where sensor_key = sensors.key and ${IS_IN_MONITORING_WINDOW} and ${IS_VALID_READING}
      order by at desc
      limit 1
    ) as latest
    where orders.id = any(${orderIds})
    order by sensor_id
  `.execute(db);

  for (const { orderId, ...reading } of rows) (readingsByOrderId[orderId] ??= []).push(reading);
  return readingsByOrderId;
}
