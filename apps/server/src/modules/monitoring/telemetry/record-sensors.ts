import type { SensorAbsence, SensorStatus } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { loadAbsences } from './load-absences';
import { IS_IN_TRIP, selectTrips, type MonitoredOrder } from './monitored-order';
import { IS_VALID_READING } from './reading-predicates';

export interface RecordSensor extends SensorStatus {
  key: number;
  orderId: string;
  absences: SensorAbsence[];
}

/**
 * The sensors that belong to the records of `orders`, sorted by `sensorId`: those that measured
 * during the trip, or were heard from while goods were on board.
 */
export async function listRecordSensors(
  context: Context,
  orders: readonly MonitoredOrder[],
): Promise<RecordSensor[]> {
  const { rows } = await sql<Omit<RecordSensor, 'absences'>>`
    select key, order_id, sensor_id, celsius as last_celsius, received_at as last_received_at,
      coalesce(latest.at, heard_at, picked_up_at) as last_at
    from ${selectTrips(orders)}
    cross join lateral (select * from sensors where order_id = trip.id order by sensor_id) as sensor
    left join lateral (
      select at, celsius, received_at from readings where ${IS_IN_TRIP} and ${IS_VALID_READING}
      order by at desc
      limit 1
    ) as latest on true
    where latest.at is not null
      or heard_at between picked_up_at and unloaded_at
      or (select true from readings where ${IS_IN_TRIP} limit 1)
    order by sensor_id
  `.execute(context.db);

  const absencesByKey = await loadAbsences(context, orders);
  return rows.map((row) => {
    const absences = absencesByKey[row.key] ?? [];
    return { ...row, absences, leftAt: absences.find(({ to }) => to === null)?.leftAt };
  });
}
