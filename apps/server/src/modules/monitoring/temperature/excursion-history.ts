import {
  MAX_EXCURSION_HISTORY_ENTRIES,
  type ExcursionEntry,
  type ExcursionHistory,
} from '@coldchain/contract';
import { getDurationSeconds, hasReplacement, type AlertedExcursion } from '@coldchain/domain';
import { sql } from 'kysely';
import omit from 'lodash/omit';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../../booking';
import type { RunRow } from '../detection/tables';
import { listRecordSensors } from '../telemetry/record-sensors';

type HistoryRow = Omit<ExcursionEntry, 'seconds'> &
  Omit<ExcursionHistory, 'entries'> &
  Pick<AlertedExcursion, 'replacedFrom'> &
  Pick<RunRow, 'endedAt'>;

function getRevisionCause(
  { revisedAt, replacedFrom, lastAt }: HistoryRow,
  { unloadedAt }: OrderRow,
): ExcursionEntry['revisionCause'] {
  if (revisedAt === null) return undefined;
  if (replacedFrom !== null) return 'transfer';
  return unloadedAt !== null && unloadedAt < lastAt ? 'unloading' : 'late_readings';
}

function hasEndedAtBreak({ endedAt, recoveredAt }: HistoryRow, { unloadedAt }: OrderRow): boolean {
  return endedAt !== null && endedAt !== recoveredAt && endedAt !== unloadedAt;
}

/** The order's current excursions, and those that alerted and were then revised. */
export async function getExcursionHistory(
  context: Context,
  order: OrderRow,
): Promise<ExcursionHistory> {
  const { rows } = await sql<HistoryRow>`
    with entries as (
      select sensor_id, started_at, last_at, recovered_at, ended_at, peak_celsius,
        opposite_peak_celsius, null as revised_at, null as replaced_from, null as record_id
      from runs
      where order_id = ${order.id} and confirmed_at is not null
      union all
      select sensor_id, started_at, last_at, null, null, peak_celsius, opposite_peak_celsius,
        revised_at, replaced_from, id
      from alerted_excursions
      where order_id = ${order.id} and revised_at is not null
    ),
    listed as (
      select *,
        count(*) filter (where revised_at is null) over () as current_count,
        count(revised_at) over () as revised_count
      from entries
      order by last_at - started_at desc, started_at, sensor_id
      limit ${MAX_EXCURSION_HISTORY_ENTRIES}
    )
    select listed.sensor_id, listed.started_at, listed.last_at, recovered_at, peak_celsius,
      opposite_peak_celsius, listed.revised_at, coalesce(late, false) as late, acknowledged_at,
      acknowledged_by, acknowledgement_note, ended_at, replaced_from, current_count, revised_count
    from listed
    -- A current excursion has no stable id. Its record is the first one that it overlaps and that was
    -- not acknowledged before it began.
    left join lateral (
      select records.late, acknowledged_at, acknowledged_by, acknowledgement_note
      from alerted_excursions as records
      join alerts on alerts.id = records.alert_id
      where records.order_id = ${order.id} and records.sensor_id = listed.sensor_id
        and records.started_at <= listed.last_at and listed.started_at <= records.last_at
        and coalesce(
          records.id = listed.record_id,
          greatest(records.started_at, listed.started_at) < coalesce(records.replaced_from, 'infinity')
        )
        and listed.started_at < coalesce(acknowledged_at, 'infinity')
      order by records.started_at
      limit 1
    ) as record on true
    order by listed.started_at, listed.sensor_id, listed.revised_at
  `.execute(context.db);
  const sensors = order.transferredAt ? await listRecordSensors(context, [order]) : [];

  return {
    entries: rows.map((row) => ({
      ...omit(row, 'endedAt', 'replacedFrom', 'currentCount', 'revisedCount'),
      revisionCause: getRevisionCause(row, order),
      isSensorReplaced:
        hasEndedAtBreak(row, order) || hasReplacement(row.sensorId, sensors) || undefined,
      seconds: getDurationSeconds(row),
    })),
    currentCount: rows[0]?.currentCount ?? 0,
    revisedCount: rows[0]?.revisedCount ?? 0,
  };
}
