import { addMs, toInstant, type Instant, type TimeRange } from '@coldchain/domain';
import compact from 'lodash/compact';
import minBy from 'lodash/minBy';

import type { Context } from '../../../platform/context';
import { findFirstReadings } from '../series/readings';
import { toMsRange } from '../series/stored-rows';
import type { RecordSensor } from '../telemetry/record-sensors';
import type { MonitoredSensors } from './monitored-sensors';

/** The time of the first valid reading of any of `sensors` from `from` until before `to`. */
async function findFirstReadingTime(
  context: Context,
  sensors: RecordSensor[],
  { from, to }: TimeRange,
): Promise<Instant | undefined> {
  const searches = sensors.map((sensor) => ({ sensor, ...toMsRange(from, addMs(to, -1)) }));
  const first = minBy(compact(await findFirstReadings(context, searches)), 'timeMs');
  return first && toInstant(first.timeMs);
}

/**
 * The parts of the absences of `sensor` that are not gaps. An absence is excused only once another
 * sensor measures, so a time in which none did stays a gap, whatever the time of the transfer.
 */
export async function listExcusedPeriods(
  context: Context,
  sensor: RecordSensor,
  { sensors, monitoringWindow }: MonitoredSensors,
): Promise<TimeRange[]> {
  const periods: TimeRange[] = [];

  for (const { from, to } of sensor.absences) {
    const absence = { from: from ?? monitoringWindow.from, to: to ?? monitoringWindow.to };
    const replacedAt = await findFirstReadingTime(context, sensors, absence);
    if (replacedAt) periods.push(from ? { ...absence, from: replacedAt } : absence);
  }
  return periods;
}
