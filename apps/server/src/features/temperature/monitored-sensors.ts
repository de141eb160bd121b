import type { Instant, TimeRange } from '@coldchain/domain';
import { sql } from 'kysely';
import max from 'lodash/max';

import type { Context } from '../../platform/context';
import type { OrderRow } from '../orders/tables';

export interface Sensor {
  key: number;
  sensorId: string;
}

export interface MonitoredSensors {
  /** Sorted by `sensorId`. Empty before pickup. */
  sensors: Sensor[];
  /**
   * From pickup to the last unloading. While goods are on board it ends now, or at the newest
   * reading if a device's clock is ahead.
   */
  monitoringWindow: TimeRange;
}

export async function getMonitoredSensors(
  { db, clock }: Context,
  { id: orderId, pickedUpAt, unloadedAt }: OrderRow,
): Promise<MonitoredSensors> {
  const now = clock.now();
  if (!pickedUpAt) return { sensors: [], monitoringWindow: { from: now, to: now } };

  const { rows: sensors } = await sql<Sensor & { newestAt: Instant | null }>`
    select key, sensor_id,
      (select max(at) from readings where sensor_key = key and at > ${now}) as newest_at
    from sensors
    where order_id = ${orderId}
    order by sensor_id
  `.execute(db);

  const to = unloadedAt ?? max(sensors.map(({ newestAt }) => newestAt)) ?? now;
  return { sensors, monitoringWindow: { from: pickedUpAt, to } };
}
