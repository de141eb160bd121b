/** Per-process caches of what ingest needs to know about a vehicle. */
import { toInstant } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import { createEvictingCache, type BatchLookup } from '../../../platform/events/evicting-cache';
import { findVehiclesByPlate } from '../../dispatch';
import { ONBOARD_PERIODS_TOPIC } from '../series/onboard-periods';
import { MIN_PACKED_AGE, toMsRange, type MsRange } from '../series/stored-rows';
import type { IngestContext } from './ingest-pipeline';
import type { CachedOrder } from './order-cache';

export interface CachedVehicle {
  id: string;
  seq: number;
  carrierId: string;
  createdAtMs: number;
}

/** An order, with the time for which it was on board a vehicle. */
export interface Load extends MsRange {
  order: CachedOrder;
  /** The keys of the sensors that are known to have `fromMs` in their `nullTransferTimesMs`. */
  nullProbeKeys: Set<number>;
}

export const isOnBoardNow = ({ toMs }: Load): boolean => toMs === Infinity;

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

/** The loads of each of `vehicleSeqs` that had not ended before `fromMs`. */
export async function queryLoads(
  { db, findOrders }: IngestContext,
  vehicleSeqs: number[],
  fromMs: number,
): Promise<Map<number, Load[]>> {
  const loads = new Map(vehicleSeqs.map((vehicleSeq) => [vehicleSeq, [] as Load[]]));
  const periods = await db
    .selectFrom('onboardPeriods')
    .select(['vehicleSeq', 'orderId', 'fromAt', 'toAt'])
    .where(isAnyOf('vehicleSeq', [...loads.keys()]))
    .where(sql`coalesce(to_at, 'infinity')`, '>=', toInstant(fromMs))
    .execute();
  const orders = await findOrders(periods.map(({ orderId }) => orderId));

  for (const [index, { vehicleSeq, fromAt, toAt }] of periods.entries()) {
    const order = orders[index];
    if (order)
      loads.get(vehicleSeq)?.push({ order, nullProbeKeys: new Set(), ...toMsRange(fromAt, toAt) });
  }
  return loads;
}

/** Finds a vehicle's loads of the last `MIN_PACKED_AGE` by its `seq`. */
export function createRecentLoadLookup(context: IngestContext): BatchLookup<number, Load[]> {
  return createEvictingCache<number, Load[]>(context.bus, {
    loadValues: (vehicleSeqs) =>
      queryLoads(context, vehicleSeqs, Date.parse(context.clock.now()) - MIN_PACKED_AGE),
    eviction: { topic: ONBOARD_PERIODS_TOPIC, parseKey: Number },
  });
}
