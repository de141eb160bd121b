/** Per-process cache of facts that never change once stored, so it needs no invalidation. */
import { MAX_SENSORS_PER_ORDER } from '@coldchain/contract';
import { DAY, toInstant, type TempBand } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/rows';

const MAX_CACHED_ORDERS = 100_000;

/** An order that a carrier has accepted. */
export interface CachedOrder {
  id: string;
  seq: number;
  userId: string;
  carrierId: string | null;
  tempBand: TempBand;
  createdAtMs: number;
  keysBySensorId: Map<string, number>;
}

interface IngestCache {
  orders: Map<string, CachedOrder>;
  /** Days since the epoch whose partitions are known to exist. */
  partitionedDays: Set<number>;
}

export interface IngestContext extends Context {
  cache: IngestCache;
}

export function createIngestCache(): IngestCache {
  return { orders: new Map(), partitionedDays: new Set() };
}

/** Adds the accepted orders among `orderIds` to the cache. */
export async function loadOrders({ db, cache }: IngestContext, orderIds: string[]): Promise<void> {
  const orders = await db
    .selectFrom('orders')
    .select(['id', 'seq', 'userId', 'carrierId', 'tempBand', 'createdAt'])
    .where(isAnyOf('id', orderIds))
    .where('carrierId', 'is not', null)
    .execute();

  // Evicts the oldest entries. Tracking recency would cost a write on every row ingested.
  for (const orderId of cache.orders.keys()) {
    if (cache.orders.size < MAX_CACHED_ORDERS) break;
    cache.orders.delete(orderId);
  }

  for (const { id, seq, userId, carrierId, tempBand, createdAt } of orders) {
    const createdAtMs = Date.parse(createdAt);
    cache.orders.set(id, {
      id,
      seq,
      userId,
      carrierId,
      tempBand,
      createdAtMs,
      keysBySensorId: new Map(),
    });
  }
}

/** Stores new sensors, up to `MAX_SENSORS_PER_ORDER`, and fills in each order's `keysBySensorId`. */
export async function registerSensors(
  { db }: IngestContext,
  sensors: { order: CachedOrder; sensorId: string }[],
): Promise<void> {
  const orderIds = sensors.map(({ order }) => order.id);

  // Inserting in key order prevents deadlocks between concurrent groups.
  await sql`
    insert into sensors (user_id, order_id, sensor_id)
    select user_id, order_id, sensor_id
    from (
      select user_id, order_id, sensor_id,
        row_number() over (partition by order_id order by min(row_index)) as new_count
      from unnest(
        ${sensors.map(({ order }) => order.userId)}::uuid[],
        ${orderIds}::uuid[],
        ${sensors.map(({ sensorId }) => sensorId)}::text[]
      ) with ordinality as input (user_id, order_id, sensor_id, row_index)
      where (
        select key from sensors where order_id = input.order_id and sensor_id = input.sensor_id
      ) is null
      group by user_id, order_id, sensor_id
    ) as added
    where new_count + (select count(*) from sensors where order_id = added.order_id)
      <= ${MAX_SENSORS_PER_ORDER}
    order by order_id, sensor_id
    on conflict do nothing
  `.execute(db);

  const storedSensors = await db
    .selectFrom('sensors')
    .select(['orderId', 'sensorId', 'key'])
    .where(isAnyOf('orderId', orderIds))
    .execute();
  const keys = new Map(
    storedSensors.map(({ orderId, sensorId, key }) => [orderId + sensorId, key]),
  );

  for (const { order, sensorId } of sensors) {
    const key = keys.get(order.id + sensorId);
    if (key !== undefined) order.keysBySensorId.set(sensorId, key);
  }
}

export async function ensurePartitions(
  { db, cache }: IngestContext,
  rows: readonly { timeMs: number }[],
): Promise<void> {
  for (const { timeMs } of rows) {
    const day = Math.floor(timeMs / DAY);
    if (cache.partitionedDays.has(day)) continue;

    await sql`call create_telemetry_partitions(${toInstant(timeMs)})`.execute(db);
    cache.partitionedDays.add(day);
  }
}
