import {
  addMs,
  DAY,
  MAX_SMS_ALERT_AGE,
  MAX_SMS_PER_ALERT,
  type AlertSmsState,
  type SentSmsAlert,
  type SmsAlert,
  type StoredSms,
} from '@coldchain/domain';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import map from 'lodash/map';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import type { Tables } from '../../../platform/database/tables';
import { loadSmsRouting, type SmsRouting } from '../../notifications';
import { listEndedSilenceIds, type SilenceAlert } from './ended-silences';

const HAS_ONGOING_EXCURSION = sql<boolean>`exists (
  select from alerted_excursions
  where order_id = alerts.order_id and alert_id = alerts.id and ongoing
)`;

type AlertQuery = SelectQueryBuilder<Tables, 'alerts' | 'orders', object>;

function selectOpenAlerts({ db, clock }: Context, accountIds: string[]): AlertQuery {
  return db
    .selectFrom('alerts')
    .innerJoin('orders', 'orders.id', 'alerts.orderId')
    .where(isAnyOf('alerts.accountId', accountIds))
    .where('alerts.acknowledgedAt', 'is', null)
    .where('alerts.raisedAt', '>', addMs(clock.now(), -MAX_SMS_ALERT_AGE));
}

function listSilences(alerts: AlertQuery): Promise<SilenceAlert[]> {
  return alerts
    .select(['alerts.id', 'since', 'orderId', 'pickedUpAt', 'unloadedAt', 'transferredAt'])
    .where('kind', '=', 'silence')
    .$narrowType<{ pickedUpAt: NotNull }>()
    .execute();
}

async function countRoutedAlerts(alerts: AlertQuery, { findRoute }: SmsRouting): Promise<number> {
  const groups = await alerts
    .select((eb) => ['orders.accountId', 'orders.bookedBy', eb.fn.countAll<number>().as('count')])
    .groupBy(['orders.accountId', 'orders.bookedBy'])
    .execute();
  return sumBy(groups.filter(findRoute), 'count');
}

async function listUnreportedAlerts(
  context: Context,
  phone: string,
  alerts: AlertQuery,
  { findRoute }: SmsRouting,
): Promise<SmsAlert[]> {
  const finishedIds = context.db
    .selectFrom('alertSms')
    .innerJoin('alertDeliveries', 'alertDeliveries.smsId', 'alertSms.id')
    .select('alertDeliveries.alertId')
    .where('alertSms.phone', '=', phone)
    .where('alertSms.vehicleId', 'is', null)
    .groupBy('alertDeliveries.alertId')
    .having(sql<boolean>`bool_or(status <> 'failed') or count(*) >= ${MAX_SMS_PER_ALERT}`);

  const rows = await alerts
    .leftJoin(finishedIds.as('finished'), 'finished.alertId', 'alerts.id')
    .select(['alerts.id', 'alerts.kind', 'alerts.celsius', 'alerts.since', 'alerts.late'])
    .select(['alerts.raisedAt', 'orders.number as orderNumber'])
    .select(['orders.tempBand', 'orders.tempRange', 'orders.accountId', 'orders.bookedBy'])
    .select(HAS_ONGOING_EXCURSION.as('hasOngoingExcursion'))
    .where('finished.alertId', 'is', null)
    .orderBy('alerts.seq')
    .execute();

  return rows.flatMap((row) => {
    const route = findRoute(row);
    return route ? [{ ...row, raisedAt: addMs(row.raisedAt, route.delayMs) }] : [];
  });
}

function listSentAlerts(
  { db, clock }: Context,
  phone: string,
  unreportedAlerts: SmsAlert[],
): Promise<SentSmsAlert[]> {
  return db
    .selectFrom('alertSms')
    .innerJoin('alertDeliveries', 'alertDeliveries.smsId', 'alertSms.id')
    .innerJoin('alerts', 'alerts.id', 'alertDeliveries.alertId')
    .innerJoin('orders', 'orders.id', 'alerts.orderId')
    .select(['alerts.id', 'alerts.kind', 'alerts.celsius'])
    .select(['orders.number as orderNumber', 'alertSms.sentAt'])
    .where('alertSms.phone', '=', phone)
    .where('alertSms.vehicleId', 'is', null)
    .where((eb) =>
      eb('alertSms.sentAt', '>', addMs(clock.now(), -DAY)).or(
        isAnyOf('alerts.id', map(unreportedAlerts, 'id')),
      ),
    )
    .where(isAnyOf('orders.number', uniq(map(unreportedAlerts, 'orderNumber'))))
    .execute();
}

export async function loadAlertSmsState(
  context: Context,
  phone: string,
  sentSms: StoredSms[],
): Promise<AlertSmsState> {
  const routing = await loadSmsRouting(context, phone);
  const openAlerts = selectOpenAlerts(context, routing.accountIds);
  const endedIds = await listEndedSilenceIds(context, await listSilences(openAlerts));
  const alerts = openAlerts.where((eb) => eb.not(isAnyOf('alerts.id', endedIds)));

  const [openAlertCount, unreportedAlerts] = await Promise.all([
    countRoutedAlerts(alerts, routing),
    listUnreportedAlerts(context, phone, alerts, routing),
  ]);

  const sentAlerts = await listSentAlerts(context, phone, unreportedAlerts);
  return { openAlertCount, unreportedAlerts, sentAlerts, sentSms };
}
