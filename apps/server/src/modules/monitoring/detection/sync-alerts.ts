import { randomUUID } from 'node:crypto';

import { getTempLimits, isExcursion, updateAlertHistory, type Instant } from '@coldchain/domain';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { Context } from '../../../platform/context';
import { toRecordSet } from '../../../platform/database/rows';
import type { Tables } from '../../../platform/database/tables';
import { listRelatedAlerts } from '../alerts/list-alerts';
import { raiseAlerts, type OrderAlert } from '../alerts/raise-alerts';
import type { LockedOrder } from './order-isolation';
import type { RunRow } from './tables';

type RecordRow = Tables['alertedExcursions'];

/** Consecutive runs of one sensor, before and after a change. */
export interface RunUpdate {
  order: LockedOrder;
  oldRuns: RunRow[];
  newRuns: RunRow[];
}

async function listOverlappingRecords({ db }: Context, runs: RunRow[]): Promise<RecordRow[]> {
  // Of a run's old and new forms, the longer covers both.
  const spans = uniqBy(
    orderBy(runs, 'lastAt', 'desc'),
    (run) => `${run.sensorKey} ${run.startedAt}`,
  );

  const { rows } = await sql<RecordRow>`
    select distinct on (record.started_at, record.id) record.*
    from unnest(
      ${map(spans, 'orderId')}::uuid[],
      ${map(spans, 'sensorId')}::text[],
      ${map(spans, 'startedAt')}::timestamptz[],
      ${map(spans, 'lastAt')}::timestamptz[]
    ) as run (order_id, sensor_id, started_at, last_at)
    cross join lateral (
      select * from alerted_excursions
      where order_id = run.order_id and sensor_id = run.sensor_id
        and last_at >= run.started_at and started_at <= run.last_at
      order by last_at
    ) as record
    order by record.started_at
  `.execute(db);
  return rows;
}

async function saveRecords({ db }: Context, records: RecordRow[]): Promise<void> {
  await sql`
    insert into alerted_excursions select * from ${toRecordSet('alertedExcursions', records)}
    on conflict (id) do update set
      started_at = excluded.started_at,
      last_at = excluded.last_at,
      ongoing = excluded.ongoing,
      peak_celsius = excluded.peak_celsius,
      opposite_peak_celsius = excluded.opposite_peak_celsius,
      alerted_temperatures = excluded.alerted_temperatures,
      revised_at = excluded.revised_at,
      replaced_from = excluded.replaced_from
  `.execute(db);
}

/**
 * Marks the alerted excursions that lose reports to a transfer. One that loses all of them is revised
 * at once, so that the new driver gets no text about it.
 */
export async function markReplacedExcursions(
  { db, clock }: Context,
  orderId: string,
  transferredAt: Instant,
): Promise<void> {
  await sql`
    update alerted_excursions set
      replaced_from = coalesce(replaced_from, ${transferredAt}),
      ongoing = ongoing and started_at < ${transferredAt},
      revised_at = case when started_at < ${transferredAt} then revised_at
        else coalesce(revised_at, ${clock.now()}) end
    where order_id = ${orderId} and last_at >= ${transferredAt}
      and sensor_id in (select sensor_id from sensors where order_id = ${orderId} and is_probe)
  `.execute(db);
}

/** Raises the alerts that `updates` call for. It reads only the alert history around their runs. */
export async function syncAlerts(transaction: Context, updates: RunUpdate[]): Promise<void> {
  const newExcursions = updates.flatMap(({ newRuns }) => newRuns).filter((run) => isExcursion(run));
  const oldExcursions = updates.flatMap(({ oldRuns }) => oldRuns).filter(isExcursion);
  if (newExcursions.length + oldExcursions.length === 0) return;

  const records = await listOverlappingRecords(transaction, [...oldExcursions, ...newExcursions]);
  const alerts = await listRelatedAlerts(transaction, {
    alertIds: map(records, 'alertId'),
    conditions: newExcursions.flatMap(({ orderId, startedAt, lastAt }) =>
      [startedAt, lastAt].map((since) => ({ orderId, since })),
    ),
  });
  const excursionsByOrderId = groupBy(newExcursions, 'orderId');
  const alertsByOrderId = groupBy(alerts, 'orderId');
  const recordsByOrderId = groupBy(records, 'orderId');

  const newAlerts: OrderAlert[] = [];
  const changedRecords: RecordRow[] = [];

  for (const order of uniq(map(updates, 'order'))) {
    const { id: orderId, accountId } = order;
    const stored = {
      alerts: alertsByOrderId[orderId] ?? [],
      alertedExcursions: recordsByOrderId[orderId] ?? [],
    };
    const options = {
      limits: getTempLimits(order),
      now: transaction.clock.now(),
      createId: randomUUID,
    };
    const updated = updateAlertHistory(stored, excursionsByOrderId[orderId] ?? [], options);

    for (const alert of updated.alerts.slice(stored.alerts.length))
      newAlerts.push({ order, alert });
    for (const [index, record] of updated.alertedExcursions.entries()) {
      if (!isEqual(record, stored.alertedExcursions[index])) {
        changedRecords.push({ ...record, accountId, orderId });
      }
    }
  }

  await raiseAlerts(transaction, newAlerts);
  await saveRecords(transaction, changedRecords);
}
