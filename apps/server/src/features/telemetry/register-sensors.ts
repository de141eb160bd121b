import { MAX_SENSORS_PER_ORDER } from '@coldchain/contract';
import { sql } from 'kysely';

import { runInTransaction, type Context } from '../../platform/context';
import { encodeUuids } from '../../platform/database/binary-arrays';
import { lockUntilCommit } from '../../platform/database/locks';
import { isAnyOf } from '../../platform/database/rows';
import type { CachedOrder } from './ingest-cache';

interface ReportedSensor {
  order: CachedOrder;
  sensorId: string;
}

/** Fills in `keysBySensorId` for the stored sensors, and returns the others. */
async function loadSensorKeys(
  { db }: Context,
  sensors: ReportedSensor[],
): Promise<ReportedSensor[]> {
  const orderIds = sensors.map(({ order }) => order.id);
  const storedSensors = await db
    .selectFrom('sensors')
    .select(['orderId', 'sensorId', 'key'])
    .where(isAnyOf('orderId', orderIds))
    .execute();
  const keys = new Map(
    storedSensors.map(({ orderId, sensorId, key }) => [orderId + sensorId, key]),
  );

  const missingSensors: ReportedSensor[] = [];
  for (const { order, sensorId } of sensors) {
    const key = keys.get(order.id + sensorId);
    if (key === undefined) missingSensors.push({ order, sensorId });
    else order.keysBySensorId.set(sensorId, key);
  }
  return missingSensors;
}

async function insertSensors({ db }: Context, sensors: ReportedSensor[]): Promise<void> {
  // Without the lock, concurrent requests could each stay within the limit and exceed it together.
  await lockUntilCommit(db, 'sensor registration');

  await sql`
    insert into sensors (user_id, order_id, sensor_id)
    select user_id, order_id, sensor_id
    from (
      select user_id, order_id, sensor_id,
        row_number() over (partition by order_id order by min(row_index)) as new_count
      from unnest(
        ${encodeUuids(sensors, ({ order }) => order.userIdBytes)}::uuid[],
        ${sensors.map(({ order }) => order.id)}::uuid[],
        ${sensors.map(({ sensorId }) => sensorId)}::text[]
      ) with ordinality as input (user_id, order_id, sensor_id, row_index)
      where (
        select key from sensors where order_id = input.order_id and sensor_id = input.sensor_id
      ) is null
      group by user_id, order_id, sensor_id
    ) as added
    where new_count + (select count(*) from sensors where order_id = added.order_id)
      <= ${MAX_SENSORS_PER_ORDER}
  `.execute(db);
}

/** Stores new sensors, up to `MAX_SENSORS_PER_ORDER`, and fills in each order's `keysBySensorId`. */
export async function registerSensors(context: Context, sensors: ReportedSensor[]): Promise<void> {
  const missingSensors = await loadSensorKeys(context, sensors);
  if (missingSensors.length === 0) return;

  await runInTransaction(context, (transaction) => insertSensors(transaction, missingSensors));
  await loadSensorKeys(context, missingSensors);
}
