import { MAX_PLAUSIBLE_CELSIUS, type Reading } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';

/** True for a telemetry row measured between pickup and the last unloading of `orders`. */
export const IS_IN_MONITORING_WINDOW = sql<boolean>`
  at between orders.picked_up_at and coalesce(orders.unloaded_at, 'infinity')
`;

export const IS_VALID_READING = sql<boolean>`abs(celsius) <= ${sql.lit(MAX_PLAUSIBLE_CELSIUS)}`;

/** Each sensor's newest valid reading in the order's monitoring window. */
export async function findLatestReadings({ db }: Context, orderId: string): Promise<Reading[]> {
  const { rows } = await sql<Reading>`
    select sensor_id, at, celsius
    from orders
    join sensors on sensors.order_id = orders.id
    cross join lateral (
      select at, celsius from readings
      where sensor_key = sensors.key and ${IS_IN_MONITORING_WINDOW} and ${IS_VALID_READING}
      order by at desc
      limit 1
    ) as latest
    where orders.id = ${orderId}
    order by sensor_id
  `.execute(db);
  return rows;
}
