/** Per-process caches of what ingest needs to know about a vehicle. */
import { toInstant } from '@coldchain/domain';
import { sql } from 'kysely';
import compact from 'lodash/compact';
import flatten from 'lodash/flatten';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import { createEvictingCache, type BatchLookup } from '../../../platform/events/evicting-cache';
import { findVehiclesByPlate } from '../../dispatch';
import { ONBOARD_PERIODS_TOPIC } from '../series/onboard-periods';
import { MIN_PACKED_AGE, toMsRange, type MsRange } from '../series/stored-rows';
import type { CachedOrder, OrderLookup } from './order-cache';

export interface CachedVehicle {
  id: string;
  seq: number;
  carrierId: string;
  createdAtMs: number;
}

type OrderPeriod = MsRange & { vehicleSeq: number; orderId: string };

/** An order, with the time for which it was on board a vehicle. */
export type Load = MsRange & { order: CachedOrder };

/**
 * Resolves with a function that lists the loads of each of `vehicles` that had not ended before
 * `fromMs`. Without `fromMs`, it lists at least those of the last `MIN_PACKED_AGE`, from the cache.
 */
type LoadLookup = (
  vehicles: CachedVehicle[],
  fromMs?: number,
) => Promise<(vehicle: CachedVehicle) => Load[]>;

/** Finds a vehicle by any spelling of its plate. A plate never passes to another vehicle or carrier. */
export function createVehicleLookup(context: Context): BatchLookup<string, CachedVehicle> {
  return createEvictingCache<string, CachedVehicle>(context.bus, {
    async loadValues(plates) {
      const vehicles = await findVehiclesByPlate(context, plates);
      return new Map(
        vehicles.map(({ spelling, id, seq, carrierId, createdAt }) => [
          spelling,
          { id, seq, carrierId, createdAtMs: Date.parse(createdAt) },
        ]),
      );
    },
  });
}

/** The periods that had not ended before `fromMs`, for each of `vehicleSeqs`. */
async function loadOrderPeriods(
  { db }: Context,
  vehicleSeqs: number[],
  fromMs: number,
): Promise<Map<number, OrderPeriod[]>> {
  const rows = await db
    .selectFrom('onboardPeriods')
    .select(['vehicleSeq', 'orderId', 'fromAt', 'toAt'])
    .where(isAnyOf('vehicleSeq', vehicleSeqs))
    .where(sql`coalesce(to_at, 'infinity')`, '>=', toInstant(fromMs))
    .execute();

  const periods = new Map(vehicleSeqs.map((vehicleSeq) => [vehicleSeq, [] as OrderPeriod[]]));
  for (const { vehicleSeq, orderId, fromAt, toAt } of rows) {
    periods.get(vehicleSeq)?.push({ vehicleSeq, orderId, ...toMsRange(fromAt, toAt) });
  }
  return periods;
}

export function createLoadLookup(context: Context, findOrders: OrderLookup): LoadLookup {
  const findRecentPeriods = createEvictingCache<number, OrderPeriod[]>(context.bus, {
    loadValues: (vehicleSeqs) =>
      loadOrderPeriods(context, vehicleSeqs, Date.parse(context.clock.now()) - MIN_PACKED_AGE),
    eviction: { topic: ONBOARD_PERIODS_TOPIC, parseKey: Number },
  });

  return async (vehicles, fromMs) => {
    const vehicleSeqs = [...new Set(vehicles.map(({ seq }) => seq))];
    const periodLists =
      fromMs === undefined
        ? await findRecentPeriods(vehicleSeqs)
        : [...(await loadOrderPeriods(context, vehicleSeqs, fromMs)).values()];
    const periods = flatten(compact(periodLists));
    const orders = await findOrders(periods.map(({ orderId }) => orderId));

    const loadsByVehicleSeq = new Map(vehicleSeqs.map((seq) => [seq, [] as Load[]]));
    periods.forEach(({ vehicleSeq, fromMs, toMs }, index) => {
      const order = orders[index];
      if (order) loadsByVehicleSeq.get(vehicleSeq)?.push({ order, fromMs, toMs });
    });
    return ({ seq }) => loadsByVehicleSeq.get(seq) ?? [];
  };
}
