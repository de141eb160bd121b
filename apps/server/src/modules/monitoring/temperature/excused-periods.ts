import type { Instant, TimeRange } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { IS_VALID_READING } from '../telemetry/reading-predicates';
import type { RecordSensor } from '../telemetry/record-sensors';
import type { MonitoredSensors } from './monitored-sensors';

/** The time of the first valid reading of any of `sensors` from `from` until before `to`. */
async function findFirstReadingTime(
  { db }: Context,
  sensors: RecordSensor[],
  { from, to }: TimeRange,
): Promise<Instant | undefined> {
  const { rows } = await sql<{ at: Instant }>`
    select at from unnest(${sensors.map(({ key }) => key)}::bigint[]) as sensor (key)
    cross join lateral (
      select at from readings
      where sensor_key = key and at >= ${from} and at < ${to} and ${IS_VALID_READING}
      order by at
      limit 1
    ) as reading
    order by at
    limit 1
  `.execute(db);
  return rows[0]?.at;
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
