/** Changes that are too large for a shared batch. Orders take turns, one bounded step each. */
import type { Instant, TimeRange } from '@coldchain/domain';
import { sql } from 'kysely';
import map from 'lodash/map';
import uniq from 'lodash/uniq';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { PROBE_ID } from '../series/readings';
import { loadChanges, type SensorChange } from './load-changes';
import type { LockedOrder } from './order-isolation';
import { updateRuns } from './update-runs';

/** The subject is the order id. */
export const PROCESS_BACKLOG_JOB = 'process-detection-backlog';

const MAX_READINGS_PER_STEP = 1024;

type SensorBacklog = Omit<SensorChange, 'order'> & { entryIds: number[] };

export async function addToBacklog(
  transaction: Context,
  changes: (TimeRange & { sensorKey: number; orderId: string })[],
  { isReplacement = false } = {},
): Promise<void> {
  if (changes.length === 0) return;

  await sql`
    insert into detection_backlog (sensor_key, from_at, to_at, is_replacement)
    select *, ${isReplacement} from unnest(
      ${map(changes, 'sensorKey')}::bigint[],
      ${map(changes, 'from')}::timestamptz[],
      ${map(changes, 'to')}::timestamptz[]
    )
  `.execute(transaction.db);
  await scheduleJobs(transaction, PROCESS_BACKLOG_JOB, uniq(map(changes, 'orderId')));
}

async function listSensorBacklogs({ db }: Context, orderId: string): Promise<SensorBacklog[]> {
  const { rows } = await sql<SensorBacklog>`
    select key as sensor_key, sensor_id, ${PROBE_ID} as probe_id, json_agg(id) as entry_ids,
      min(from_at) as "from", max(to_at) as "to", bool_or(is_replacement) as is_replacement
    from sensors join detection_backlog on sensor_key = key
    where order_id = ${orderId}
    group by key
  `.execute(db);
  return rows;
}

/** Removes the part of the entries before `resumeAt`, or all of them if it is null. */
async function trimEntries(
  { db }: Context,
  entryIds: number[],
  resumeAt: Instant | null,
): Promise<void> {
  const isEntry = isAnyOf('id', entryIds);
  await db
    .deleteFrom('detectionBacklog')
    .where(isEntry)
    .where('toAt', '<', resumeAt ?? 'infinity')
    .execute();
  if (resumeAt === null) return;

  await db
    .updateTable('detectionBacklog')
    .set({ fromAt: resumeAt })
    .where(isEntry)
    .where('fromAt', '<', resumeAt)
    .execute();
}

/** Job handler: examines the oldest part of each sensor's backlog. */
export async function processBacklog(
  transaction: Context,
  order: LockedOrder,
): Promise<Instant | null> {
  const backlogs = await listSensorBacklogs(transaction, order.id);
  if (backlogs.length === 0) return null;

  const changes = await loadChanges(
    transaction,
    backlogs.map((backlog) => ({ ...backlog, order })),
    Math.floor(MAX_READINGS_PER_STEP / backlogs.length),
  );
  await updateRuns(transaction, changes);

  for (const { entryIds, resumeAt } of changes) await trimEntries(transaction, entryIds, resumeAt);
  return changes.some(({ resumeAt }) => resumeAt) ? transaction.clock.now() : null;
}
