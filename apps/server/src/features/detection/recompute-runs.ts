import {
  addMs,
  BAND_LIMITS,
  findRuns,
  isExcursion,
  type Instant,
  type Reading,
} from '@coldchain/domain';
import { sql } from 'kysely';
import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';

import type { Context } from '../../platform/context';
import { IS_IN_MONITORING_WINDOW, IS_VALID_READING } from '../telemetry/latest-readings';
import type { ChangedSensor } from './changed-sensors';
import { replaceRuns } from './replace-runs';
import type { RunRow } from './tables';

/** The readings to process for one sensor, and the run that is open just before them. */
interface Replay {
  sensor: ChangedSensor;
  from: Instant;
  initialRun?: RunRow;
}

interface RunChanges {
  /** The old and new versions of every excursion that may have changed. */
  excursionRuns: RunRow[];
  /** Open runs of sensors that had none before. */
  openedRuns: RunRow[];
}

async function findAffectedRuns({ db }: Context, sensors: ChangedSensor[]): Promise<RunRow[]> {
  const { rows } = await sql<RunRow>`
    select run.*
    from unnest(
      ${sensors.map(({ sensorKey }) => sensorKey)}::bigint[],
      ${sensors.map(({ changedFrom }) => changedFrom)}::timestamptz[]
    ) as change (key, changed_from)
    cross join lateral (
      select * from runs
      where sensor_key = change.key and changed_from <= coalesce(recovered_at, 'infinity')
      order by started_at
    ) as run
  `.execute(db);
  return rows;
}

/** A run whose readings all precede the change is resumed; any other is rebuilt from its start. */
function planReplay(sensor: ChangedSensor, affectedRuns: RunRow[] = []): Replay {
  const firstRun = minBy(affectedRuns, 'startedAt');

  if (!firstRun || sensor.changedFrom <= firstRun.startedAt)
    return { sensor, from: sensor.changedFrom };
  if (sensor.changedFrom <= firstRun.lastAt) return { sensor, from: firstRun.startedAt };
  return { sensor, from: addMs(firstRun.lastAt, 1), initialRun: firstRun };
}

/** Loads the out-of-band readings and the valid reading after each. No others can affect a run. */
async function loadReadings(
  { db }: Context,
  replays: Replay[],
): Promise<Record<number, Reading[]>> {
  const limits = replays.map(({ sensor }) => BAND_LIMITS[sensor.tempBand]);

  const { rows } = await sql<Reading & { sensorKey: number }>`
    select replay.sensor_key, sensor_id, at, celsius
    from unnest(
      ${replays.map(({ sensor }) => sensor.sensorKey)}::bigint[],
      ${replays.map(({ sensor }) => sensor.sensorId)}::text[],
      ${replays.map(({ sensor }) => sensor.orderId)}::uuid[],
      ${replays.map(({ from }) => from)}::timestamptz[],
      ${limits.map(({ min }) => min)}::float8[],
      ${limits.map(({ max }) => max)}::float8[]
    ) as replay (sensor_key, sensor_id, order_id, replay_from, min_celsius, max_celsius)
    cross join lateral (select * from orders where id = order_id limit 1) as orders
    cross join lateral (
      select at, celsius, lag(celsius) over (order by at) as previous_celsius from readings
      where sensor_key = replay.sensor_key and at >= replay_from
        and ${IS_IN_MONITORING_WINDOW} and ${IS_VALID_READING}
    ) as reading
    where celsius not between min_celsius and max_celsius
      or (previous_celsius between min_celsius and max_celsius) is not true
    order by replay.sensor_key, at
  `.execute(db);
  return groupBy(rows, 'sensorKey');
}

/** Makes the stored runs of `sensors` equal to `findRuns` over all of their readings. */
export async function recomputeRuns(
  transaction: Context,
  sensors: ChangedSensor[],
): Promise<RunChanges> {
  const oldRuns = await findAffectedRuns(transaction, sensors);
  const oldRunsBySensor = groupBy(oldRuns, 'sensorKey');
  const replays = sensors.map((sensor) => planReplay(sensor, oldRunsBySensor[sensor.sensorKey]));
  const readingsBySensor = await loadReadings(transaction, replays);

  const newRuns = replays.flatMap(({ sensor, initialRun }) => {
    const { sensorKey, userId, orderId, tempBand, unloadedAt } = sensor;
    const runs = findRuns(readingsBySensor[sensorKey] ?? [], tempBand, initialRun);
    return runs.map((run): RunRow => {
      return { ...run, sensorKey, userId, orderId, endedAt: run.recoveredAt ?? unloadedAt };
    });
  });
  await replaceRuns(transaction, oldRuns, newRuns);

  const isOpen = (run: RunRow): boolean => run.recoveredAt === null;
  return {
    excursionRuns: [...oldRuns, ...newRuns].filter(isExcursion),
    openedRuns: differenceBy(newRuns.filter(isOpen), oldRuns.filter(isOpen), 'sensorKey'),
  };
}
