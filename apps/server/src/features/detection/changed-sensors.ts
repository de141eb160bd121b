import type { Instant, TempBand } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { encodeBigints, encodeBooleans } from '../../platform/database/binary-arrays';

/** The new readings of one sensor. */
export interface SensorChange {
  sensorKey: number;
  /** The time of the earliest. */
  fromMs: number;
  /** Whether any is out of band. */
  mayStartRun: boolean;
}

/** A sensor whose runs may differ from `changedFrom` onward. */
export interface ChangedSensor {
  sensorKey: number;
  sensorId: string;
  userId: string;
  orderId: string;
  tempBand: TempBand;
  unloadedAt: Instant | null;
  changedFrom: Instant;
}

const SENSORS_WITH_ORDERS = sql`(
  select key as sensor_key, sensor_id, sensors.user_id, order_id, temp_band, unloaded_at
  from sensors join orders on orders.id = order_id
) as sensor`;

/** Leaves out a sensor whose new readings are all in band and follow the end of its last run. */
export async function findChangedSensors(
  { db }: Context,
  changes: SensorChange[],
): Promise<ChangedSensor[]> {
  if (changes.length === 0) return [];

  const { rows } = await sql<ChangedSensor>`
    select sensor.*, changed_from
    from (
      select
        unnest(${encodeBigints(changes, ({ sensorKey }) => sensorKey)}::bigint[]) as key,
        to_timestamp(unnest(${encodeBigints(changes, ({ fromMs }) => fromMs)}::bigint[]) / 1000::float8)
          as changed_from,
        unnest(${encodeBooleans(changes, ({ mayStartRun }) => mayStartRun)}::boolean[]) as may_start_run
    ) as change
    cross join lateral (
      select * from ${SENSORS_WITH_ORDERS} where sensor_key = change.key limit 1
    ) as sensor
    where may_start_run or changed_from <= (
      select coalesce(ended_at, 'infinity') from runs
      where sensor_key = change.key
      order by started_at desc
      limit 1
    )
  `.execute(db);
  return rows;
}

/** Treats all of an order's sensors as changed. */
export async function listOrderSensors(
  { db }: Context,
  orderId: string,
  changedFrom: Instant,
): Promise<ChangedSensor[]> {
  const { rows } = await sql<ChangedSensor>`
    select sensor.*, ${changedFrom}::timestamptz as changed_from
    from ${SENSORS_WITH_ORDERS} where order_id = ${orderId}
  `.execute(db);
  return rows;
}
