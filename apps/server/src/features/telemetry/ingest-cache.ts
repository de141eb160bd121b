/** Per-process cache of facts that never change once stored, so it needs no invalidation. */
import { DAY, toInstant, type TempBand } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { toUuidBytes } from '../../platform/database/binary-arrays';
import { isAnyOf } from '../../platform/database/rows';
import type { TelemetryPublisher } from './live-telemetry';

const MAX_CACHED_ORDERS = 100_000;

/** An order that a carrier has accepted. */
export interface CachedOrder {
  id: string;
  seq: number;
  userIdBytes: Uint8Array;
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
  publisher: TelemetryPublisher;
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
      userIdBytes: toUuidBytes(userId),
      carrierId,
      tempBand,
      createdAtMs,
      keysBySensorId: new Map(),
    });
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
