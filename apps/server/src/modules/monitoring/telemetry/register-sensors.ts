import { MAX_SENSORS_PER_ORDER } from '@coldchain/contract';
import { sql } from 'kysely';
import uniqBy from 'lodash/uniqBy';

import { runInTransaction, type Context } from '../../../platform/context';
import { encodeUuids } from '../../../platform/database/binary-arrays';
import { lockUntilCommit } from '../../../platform/database/locks';
import { isAnyOf } from '../../../platform/database/rows';
import { publishOrderChange } from '../../booking';
import type { CachedOrder } from './ingest-cache';

export interface ReportedSensor {
  order: CachedOrder;
  sensorId: string;
}

/** Fills in `keysBySensorId` for the sensors whose rows need no change, and returns the others. */
async function loadSensorKeys(
  { db }: Context,
  sensors: ReportedSensor[],
): Promise<ReportedSensor[]> {
  if (sensors.length === 0) return [];

  const orderIds = sensors.map(({ order }) => order.id);
  const rows = await db
    .selectFrom('sensors')
    .select(['orderId', 'sensorId', 'key', 'heardAt'])
    .where(isAnyOf('orderId', orderIds))
    .execute();
  const rowsByName = new Map(rows.map((row) => [row.orderId + row.sensorId, row]));

  const unregisteredSensors: ReportedSensor[] = [];
  for (const { order, sensorId } of sensors) {
    const row = rowsByName.get(order.id + sensorId);
    if (row && (row.heardAt || !order.isOnBoard)) order.keysBySensorId.set(sensorId, row.key);
    else unregisteredSensors.push({ order, sensorId });
  }
  return unregisteredSensors;
}

async function insertSensors({ db }: Context, sensors: ReportedSensor[]): Promise<void> {
  // Without the lock, concurrent requests could each stay within the limit and exceed it together.
  await lockUntilCommit(db, 'sensor registration');

  await sql`
    insert into sensors (account_id, order_id, sensor_id)
    select account_id, order_id, sensor_id
    from (
      select account_id, order_id, sensor_id,
        row_number() over (partition by order_id order by row_index) as new_count
      from unnest(
        ${encodeUuids(sensors, ({ order }) => order.accountIdBytes)}::uuid[],
        ${sensors.map(({ order }) => order.id)}::uuid[],
        ${sensors.map(({ sensorId }) => sensorId)}::text[]
      ) with ordinality as input (account_id, order_id, sensor_id, row_index)
      where (
        select key from sensors where order_id = input.order_id and sensor_id = input.sensor_id
      ) is null
    ) as added
    where new_count + (select count(*) from sensors where order_id = added.order_id)
      <= ${MAX_SENSORS_PER_ORDER}
  `.execute(db);
}

/** A sensor with no valid reading causes no live event, so the apps reload its order instead. */
async function markSensorsHeard(transaction: Context, sensors: ReportedSensor[]): Promise<void> {
  const { rows: orders } = await sql<{ id: string; accountId: string }>`
    update sensors set heard_at = ${transaction.clock.now()}
    from unnest(
      ${sensors.map(({ order }) => order.id)}::uuid[],
      ${sensors.map(({ sensorId }) => sensorId)}::text[]
    ) as heard (order_id, sensor_id)
    where (sensors.order_id, sensors.sensor_id) = (heard.order_id, heard.sensor_id)
      and heard_at is null
    returning sensors.order_id as id, account_id
  `.execute(transaction.db);

  await publishOrderChange(transaction, ...uniqBy(orders, 'id'));
}

/** Stores new sensors, up to `MAX_SENSORS_PER_ORDER`, and fills in each order's `keysBySensorId`. */
export async function registerSensors(context: Context, sensors: ReportedSensor[]): Promise<void> {
  const distinctSensors = uniqBy(sensors, ({ order, sensorId }) => order.id + sensorId);
  const unregisteredSensors = await loadSensorKeys(context, distinctSensors);
  if (unregisteredSensors.length === 0) return;

  await runInTransaction(context, async (transaction) => {
    await insertSensors(transaction, unregisteredSensors);
    await markSensorsHeard(
      transaction,
      unregisteredSensors.filter(({ order }) => order.isOnBoard),
    );
  });
  await loadSensorKeys(context, unregisteredSensors);
}
