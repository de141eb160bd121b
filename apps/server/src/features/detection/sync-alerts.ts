import { randomUUID } from 'node:crypto';

import { isExcursion, updateAlertHistory, type AlertedExcursion } from '@coldchain/domain';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';

import type { Context } from '../../platform/context';
import { isAnyOf, toRecordSet } from '../../platform/database/rows';
import type { Tables } from '../../platform/database/tables';
import { raiseAlerts, type OrderAlert } from '../alerts/raise-alerts';

async function saveAlertedExcursions(
  { db }: Context,
  records: Tables['alertedExcursions'][],
): Promise<void> {
  await sql`
    insert into alerted_excursions select * from ${toRecordSet('alertedExcursions', records)}
    on conflict (id) do update set
      started_at = excluded.started_at,
      last_at = excluded.last_at,
      ongoing = excluded.ongoing,
      alerted_celsius = excluded.alerted_celsius,
      revised_at = excluded.revised_at
  `.execute(db);
}

/** Raises the alerts that the current excursions of `orderIds` call for. */
export async function syncAlerts(transaction: Context, orderIds: string[]): Promise<void> {
  if (orderIds.length === 0) return;

  const { db, clock } = transaction;
  const isInOrders = isAnyOf('orderId', orderIds);
  const [orders, runs, alerts, records] = await Promise.all([
    db
      .selectFrom('orders')
      .select(['id', 'userId', 'tempBand'])
      .where(isAnyOf('id', orderIds))
      .execute(),
    db
      .selectFrom('runs')
      .selectAll()
      .where(isInOrders)
      .where('confirmedAt', 'is not', null)
      .orderBy('startedAt')
      .execute(),
    db.selectFrom('alerts').selectAll().where(isInOrders).orderBy('seq').execute(),
    db.selectFrom('alertedExcursions').selectAll().where(isInOrders).orderBy('startedAt').execute(),
  ]);
  const runsByOrderId = groupBy(runs, 'orderId');
  const alertsByOrderId = groupBy(alerts, 'orderId');
  const recordsByOrderId = groupBy(records, 'orderId');

  const newAlerts: OrderAlert[] = [];
  const changedRecords: Tables['alertedExcursions'][] = [];

  for (const { id: orderId, userId, tempBand } of orders) {
    const stored = {
      alerts: alertsByOrderId[orderId] ?? [],
      alertedExcursions: recordsByOrderId[orderId] ?? [],
    };
    const excursions = (runsByOrderId[orderId] ?? []).filter((run) => isExcursion(run));
    const options = { band: tempBand, now: clock.now(), createId: randomUUID };
    const updated = updateAlertHistory(stored, excursions, options);

    // `updateAlertHistory` keeps existing entries at their index and appends new ones.
    const isChanged = (record: AlertedExcursion, index: number): boolean =>
      !isEqual(record, stored.alertedExcursions[index]);
    for (const alert of updated.alerts.slice(stored.alerts.length))
      newAlerts.push({ orderId, alert });
    for (const record of updated.alertedExcursions.filter(isChanged)) {
      changedRecords.push({ ...record, userId, orderId });
    }
  }

  await raiseAlerts(transaction, newAlerts);
  await saveAlertedExcursions(transaction, changedRecords);
}
