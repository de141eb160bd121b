import type { Instant } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { encodeBigints } from '../../../platform/database/binary-arrays';
import { PROBE_ID } from '../series/readings';
import type { QueuedChange } from './detection-queue';

interface SensorState {
  sensorId: string;
  probeId: string | null;
  orderId: string;
  hasBacklog: boolean;
  /** Whether a run ends at or after the first new reading. */
  hasLaterRun: boolean;
  changedFrom: Instant;
}

export type ChangedSensor = QueuedChange & SensorState;

export async function findChangedSensors(
  { db }: Context,
  changes: QueuedChange[],
): Promise<ChangedSensor[]> {
  if (changes.length === 0) return [];

  const { rows } = await sql<SensorState & { rowIndex: number }>`
    select row_index, sensor_id, ${PROBE_ID} as probe_id, order_id, changed_from,
      (select true from detection_backlog where sensor_key = change.key limit 1) is true as has_backlog,
      changed_from <= (
        select coalesce(ended_at, 'infinity') from runs
        where sensor_key = change.key
        order by started_at desc
        limit 1
      ) is true as has_later_run
    from unnest(
      ${encodeBigints(changes, ({ sensorKey }) => sensorKey)}::bigint[],
      ${changes.map(({ ranges }) => ranges[0]?.from)}::timestamptz[]
    ) with ordinality as change (key, changed_from, row_index)
    cross join lateral (select * from sensors where key = change.key limit 1) as sensor
  `.execute(db);
  return rows.map(({ rowIndex, ...state }) => ({
    ...(changes[rowIndex - 1] as QueuedChange),
    ...state,
  }));
}
