import type { TimeRange } from '@coldchain/domain';
import map from 'lodash/map';
import max from 'lodash/max';

import type { Context } from '../../../platform/context';
import type { MonitoredOrder } from '../telemetry/monitored-order';
import { listRecordSensors, type RecordSensor } from '../telemetry/record-sensors';

export interface MonitoredSensors {
  /** Sorted by `sensorId`. Empty before pickup. */
  sensors: RecordSensor[];
  /**
   * From pickup to the last unloading. While goods are on board it ends now, or at the newest
   * reading if a device's clock is ahead.
   */
  monitoringWindow: TimeRange;
}

export async function getMonitoredSensors(
  context: Context,
  order: MonitoredOrder,
): Promise<MonitoredSensors> {
  const now = context.clock.now();
  if (!order.pickedUpAt) return { sensors: [], monitoringWindow: { from: now, to: now } };

  const sensors = await listRecordSensors(context, [order]);
  const to = order.unloadedAt ?? max([now, ...map(sensors, 'lastAt')]) ?? now;
  return { sensors, monitoringWindow: { from: order.pickedUpAt, to } };
}
