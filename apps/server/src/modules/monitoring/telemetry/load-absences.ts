import {
  listSensorAbsences,
  TRANSFER_OVERLAP,
  type Instant,
  type SensorAbsence,
  type TransferReadings,
} from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';

import type { Context } from '../../../platform/context';
import { toInterval } from '../../../platform/database/rows';
import { IS_IN_TRIP, selectTrips, type MonitoredOrder } from './monitored-order';

type TransferRow = TransferReadings & { key: number; firstAt: Instant };

function selectReadingTime(
  predicate: RawBuilder<unknown>,
  direction: 'asc' | 'desc',
): RawBuilder<unknown> {
  return sql`(
    select at from readings where ${IS_IN_TRIP} and ${predicate}
    order by at ${sql.raw(direction)}
    limit 1
  )`;
}

/** The absences by sensor key. Only an order that was transferred during its trip has any. */
export async function loadAbsences(
  { db }: Context,
  orders: readonly MonitoredOrder[],
): Promise<Record<number, SensorAbsence[]>> {
  const transferredOrders = orders.filter(({ transferredAt }) => transferredAt !== null);
  if (transferredOrders.length === 0) return {};

  // A subquery, because under row-level security a computed bound is not an index condition.
  const overlapEnd = sql`(select ended_at + ${toInterval(TRANSFER_OVERLAP)})`;
  const { rows } = await sql<TransferRow>`
    select key, ended_at as transferred_at,
      coalesce(${selectReadingTime(sql`true`, 'asc')}, heard_at, picked_up_at) as first_at,
      ${selectReadingTime(sql`at <= ${overlapEnd}`, 'desc')} as previous_at,
      ${selectReadingTime(sql`at > ${overlapEnd}`, 'asc')} as next_at
    from ${selectTrips(transferredOrders)}
    join sensors on sensors.order_id = trip.id
    join assignments on assignments.order_id = trip.id
    where end_reason = 'transferred' and ended_at between picked_up_at and unloaded_at
    order by assignments.seq
  `.execute(db);

  return mapValues(groupBy(rows, 'key'), (transfers) =>
    listSensorAbsences((transfers[0] as TransferRow).firstAt, transfers),
  );
}
