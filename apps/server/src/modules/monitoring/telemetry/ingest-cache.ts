/** Per-process cache of what ingest needs to know about an order. */
import { getTempLimits, isOnBoard, type TempLimits } from '@coldchain/domain';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { Context } from '../../../platform/context';
import { toUuidBytes } from '../../../platform/database/binary-arrays';
import { isAnyOf } from '../../../platform/database/rows';
import { ORDER_STATUS_TOPIC } from '../../booking';
import { loadVehiclePeriods, type VehiclePeriod } from './vehicle-periods';

const MAX_CACHED_ORDERS = 100_000;

/** An order that a carrier has accepted. */
export interface CachedOrder {
  id: string;
  seq: number;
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
  keysBySensorId: Map<string, number>;
}

/** Resolves with the accepted orders among `orderIds`, each at the index of its id. */
export type OrderLookup = (
  orderIds: (string | undefined)[],
) => Promise<(CachedOrder | undefined)[]>;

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
    const { id, seq, carrierId, status, pickedUpAt } = row;
    const endedAt = status === 'cancelled' ? row.updatedAt : row.unloadedAt;
    return {
      id,
      seq,
      accountIdBytes: toUuidBytes(row.accountId),
      carrierId,
      limits: getTempLimits(row),
      isOnBoard: isOnBoard(status),
      createdAtMs: Date.parse(row.createdAt),
      pickedUpAtMs: pickedUpAt ? Date.parse(pickedUpAt) : Infinity,
      endedAtMs: endedAt ? Date.parse(endedAt) : Infinity,
      vehiclePeriods: periodsByOrderId[id],
      keysBySensorId: new Map(),
    };
  });
}

/** A change of status or vehicle evicts an order in every process. Nothing is cached while that could be missed. */
export function createOrderLookup(context: Context): OrderLookup {
  const { bus } = context;
  const cachedOrders = new Map<string, CachedOrder>();
  /** For each load in progress, the ids whose result it may still cache. */
  const activeLoads = new Set<Set<string>>();

  bus.subscribe(ORDER_STATUS_TOPIC, (orderId) => {
    for (const collection of [cachedOrders, ...activeLoads]) collection.delete(orderId);
  });
  bus.onDisconnect(() => {
    for (const collection of [cachedOrders, ...activeLoads]) collection.clear();
  });

  async function loadAndCache(orderIds: string[]): Promise<Map<string, CachedOrder>> {
    const cacheableIds = new Set(bus.isConnected() ? orderIds : []);
    activeLoads.add(cacheableIds);
    const orders = await loadOrders(context, orderIds).finally(() =>
      activeLoads.delete(cacheableIds),
    );

    // Evicts the oldest entries. Tracking recency would cost a write on every row ingested.
    for (const orderId of cachedOrders.keys()) {
      if (cachedOrders.size < MAX_CACHED_ORDERS) break;
      cachedOrders.delete(orderId);
    }
    // Until pickup the carrier can lose the order, and must not keep access until an eviction arrives.
    for (const order of orders.filter(({ pickedUpAtMs }) => pickedUpAtMs < Infinity)) {
      if (cacheableIds.has(order.id)) cachedOrders.set(order.id, order);
    }
    return new Map(orders.map((order) => [order.id, order]));
  }

  return async (orderIds) => {
    const orders = orderIds.map((orderId = '') => cachedOrders.get(orderId));
    const uncachedIds = uniq(compact(orderIds.filter((_, index) => !orders[index])));
    if (uncachedIds.length === 0) return orders;

    const loadedOrders = await loadAndCache(uncachedIds);
    return orderIds.map((orderId = '', index) => orders[index] ?? loadedOrders.get(orderId));
  };
}
