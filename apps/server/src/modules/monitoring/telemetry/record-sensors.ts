import type { Instant, SensorStatus } from '@coldchain/domain';
import { sql } from 'kysely';
import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import { IS_VALID_READING } from './reading-predicates';

/** Only readings measured from `pickedUpAt` to `unloadedAt` count. */
export interface MonitoredOrder {
  id: string;
  pickedUpAt: Instant | null;
  unloadedAt: Instant | null;
}

export interface RecordSensor extends SensorStatus {
  key: number;
  orderId: string;
}

/**
 * The sensors that belong to the records of `orders`, sorted by `sensorId`: those that measured
 * during the trip, or were heard from while goods were on board.
 */
export async function listRecordSensors(
  { db }: Context,
  orders: readonly MonitoredOrder[],
): Promise<RecordSensor[]> {
  const isInTrip = sql`sensor_key = key and at between picked_up_at and unloaded_at`;

  const { rows } = await sql<RecordSensor>`
    select key, order_id, sensor_id, celsius as last_celsius, received_at as last_received_at,
      coalesce(latest.at, heard_at, picked_up_at) as last_at
    from unnest(
      ${map(orders, 'id')}::uuid[],
      ${map(orders, 'pickedUpAt')}::timestamptz[],
      ${orders.map(({ unloadedAt }) => unloadedAt ?? 'infinity')}::timestamptz[]
    ) as trip (id, picked_up_at, unloaded_at)
    cross join lateral (select * from sensors where order_id = trip.id order by sensor_id) as sensor
    left join lateral (
      select at, celsius, received_at from readings where ${isInTrip} and ${IS_VALID_READING}
      order by at desc
      limit 1
    ) as latest on true
    where latest.at is not null
      or heard_at between picked_up_at and unloaded_at
      or (select true from readings where ${isInTrip} limit 1)
    order by sensor_id
  `.execute(db);
  return rows;
}
