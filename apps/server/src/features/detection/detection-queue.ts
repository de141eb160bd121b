import type { Instant, TempBand } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';

const MAX_ENTRIES_PER_BATCH = 2000;
const MAX_READINGS_PER_BATCH = 250_000;

/** A sensor whose runs may differ from `changedFrom` onward. */
export interface ChangedSensor {
  sensorKey: number;
  sensorId: string;
  userId: string;
  orderId: string;
  tempBand: TempBand;
  changedFrom: Instant;
}

/** Queues all of an order's sensors for detection from `changedFrom` onward. */
export async function enqueueOrder(
  { db }: Context,
  orderId: string,
  changedFrom: Instant,
): Promise<void> {
  await sql`
    insert into detection_queue (sensor_keys, times_ms, may_start_run)
    select array[key], array[${Date.parse(changedFrom)}::bigint], array[true]
    from sensors where order_id = ${orderId}
  `.execute(db);
}

async function selectBatch({ db }: Context): Promise<{ entryIds: number[]; hasMore: boolean }> {
  const { rows: entries } = await sql<{ id: number; readingCount: number }>`
    select id, reading_count from detection_queue order by id limit ${MAX_ENTRIES_PER_BATCH}
  `.execute(db);

  const entryIds: number[] = [];
  let readingCount = 0;
  for (const entry of entries) {
    if (readingCount >= MAX_READINGS_PER_BATCH) return { entryIds, hasMore: true };
    entryIds.push(entry.id);
    readingCount += entry.readingCount;
  }
  return { entryIds, hasMore: entries.length === MAX_ENTRIES_PER_BATCH };
}

/**
 * Removes a batch from the queue and returns the sensors whose runs it can affect: those with an
 * out-of-band reading, or with an in-band reading at or before the end of an existing run.
 */
export async function dequeueChangedSensors(
  transaction: Context,
): Promise<{ sensors: ChangedSensor[]; hasMore: boolean }> {
  const { entryIds, hasMore } = await selectBatch(transaction);
  if (entryIds.length === 0) return { sensors: [], hasMore };

  const { rows: sensors } = await sql<ChangedSensor>`
    with entries as (
      delete from detection_queue where id = any(${entryIds}) returning *
    ),
    queued as (
      select unnest(sensor_keys) as sensor_key, unnest(times_ms) as time_ms,
        unnest(may_start_run) as may_start_run
      from entries
    ),
    changes as (
      select sensor_key, bool_or(may_start_run) as may_start_run,
        to_timestamp(min(time_ms) / 1000::float8) as changed_from
      from queued
      group by sensor_key
    )
    select sensor_key, changed_from, sensor.*
    from changes
    cross join lateral (
      select sensor_id, sensors.user_id, order_id, temp_band
      from sensors join orders on orders.id = order_id
      where key = sensor_key
      limit 1
    ) as sensor
    where may_start_run or changed_from <= (
      select coalesce(recovered_at, 'infinity') from runs
      where runs.sensor_key = changes.sensor_key
      order by started_at desc
      limit 1
    )
  `.execute(transaction.db);
  return { sensors, hasMore };
}
