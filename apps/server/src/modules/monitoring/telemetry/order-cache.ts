/** Per-process cache of what ingest needs to know about an order. */
import { getTempLimits, isOnBoard, type TempLimits } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { toUuidBytes } from '../../../platform/database/binary-arrays';
import { isAnyOf } from '../../../platform/database/rows';
import { createEvictingCache, type BatchLookup } from '../../../platform/events/evicting-cache';
import { ORDER_STATUS_TOPIC } from '../../booking';
import { loadVehiclePeriods, type VehiclePeriod } from './vehicle-periods';

export interface CachedSensor {
  key: number;
  sensorId: string;
}

/** An order that a carrier has accepted. */
export interface CachedOrder {
  id: string;
  seq: number;
  accountId: string;
  accountIdBytes: Uint8Array;
  carrierId: string | null;
  limits: TempLimits;
  isOnBoard: boolean;
  createdAtMs: number;
  /** Infinity until pickup. */
  pickedUpAtMs: number;
  /** The time of the last unloading or the cancellation. Infinity until then. */
  endedAtMs: number;
  /** Omitted if the order can have had only one vehicle. */
  vehiclePeriods?: VehiclePeriod[];
  /** The sensors that report by order, and its vehicles' probes, by the ids that the carrier sends. */
  loggers: Map<string, CachedSensor>;
  probes: Map<string, CachedSensor>;
  /** By probe id, when this process first received it in a report dated before the loading. */
  earlyProbeTimesMs: Map<string, number>;
}

export type OrderLookup = BatchLookup<string, CachedOrder>;

async function loadOrders(context: Context, orderIds: string[]): Promise<CachedOrder[]> {
  const rows = await context.db
    .selectFrom('orders')
    .select(['id', 'seq', 'accountId', 'carrierId', 'status', 'matchRound'])
    .select(['tempBand', 'tempRange'])
    .select(['createdAt', 'updatedAt', 'pickedUpAt', 'unloadedAt', 'transferredAt'])
    .where(isAnyOf('id', orderIds))
    .where('carrierId', 'is not', null)
    .execute();
  const periodsByOrderId = await loadVehiclePeriods(
    context,
    rows.filter((row) => row.transferredAt !== null || row.matchRound > 1).map(({ id }) => id),
  );

  return rows.map((row) => {
    const { id, seq, accountId, carrierId, status, pickedUpAt } = row;
    const endedAt = status === 'cancelled' ? row.updatedAt : row.unloadedAt;
    return {
      id,
      seq,
      accountId,
      accountIdBytes: toUuidBytes(accountId),
      carrierId,
      limits: getTempLimits(row),
      isOnBoard: isOnBoard(status),
      createdAtMs: Date.parse(row.createdAt),
      pickedUpAtMs: pickedUpAt ? Date.parse(pickedUpAt) : Infinity,
      endedAtMs: endedAt ? Date.parse(endedAt) : Infinity,
      vehiclePeriods: periodsByOrderId[id],
      loggers: new Map(),
      probes: new Map(),
      earlyProbeTimesMs: new Map(),
    };
  });
}

/** A change of status or vehicle evicts an order. */
export function createOrderLookup(context: Context): OrderLookup {
  return createEvictingCache<string, CachedOrder>(context.bus, {
    loadValues: async (orderIds) =>
      new Map((await loadOrders(context, orderIds)).map((order) => [order.id, order])),
    eviction: { topic: ORDER_STATUS_TOPIC, parseKey: String },
    // Until pickup the carrier can lose the order, and must not keep access until an eviction arrives.
    isCacheable: ({ pickedUpAtMs }) => pickedUpAtMs < Infinity,
  });
}
