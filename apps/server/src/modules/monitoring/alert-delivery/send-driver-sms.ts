import {
  addMs,
  computeQuotaTimes,
  MAX_SMS_ALERT_AGE,
  OUT_OF_BAND_ALERT_KINDS,
  planDriverSms,
  type DriverAlert,
  type Instant,
  type StoredSms,
} from '@coldchain/domain';
import { sql, type NotNull } from 'kysely';

import type { Context } from '../../../platform/context';
import type { LeasedJobContext } from '../../../platform/jobs/leased-jobs';
import { insertAlertDeliveries } from './alert-sms-records';
import { submitSms, type SmsPreparation } from './submit-sms';

/** Literals, so that a prepared statement can use the partial index on `driver_phone`. */
const IS_ORDER_ON_BOARD = sql<boolean>`orders.status in ('picked_up', 'in_transit')`;

/** Until a replacement leaves `detection_backlog`, its sensor's runs can be the old vehicle's. */
const IS_ONGOING_IN_VEHICLE = sql<boolean>`exists (
  select from alerted_excursions as records join runs using (order_id, sensor_id)
  where order_id = alerts.order_id and alert_id = alerts.id
    and runs.started_at <= records.last_at and confirmed_at is not null and ended_at is null
    and runs.last_at > coalesce(orders.transferred_at, '-infinity')
    and not exists (
      select from detection_backlog where sensor_key = runs.sensor_key and is_replacement
    )
)`;

const IS_REPORTED_TO_DRIVER = sql<boolean>`exists (
  select from alert_notifications
  where (account_id, order_id, alert_id) = (alerts.account_id, alerts.order_id, alerts.id)
    and recipient = 'driver' and status <> 'failed'
)`;

const IS_RAISED_BEFORE_TRANSFER = sql<boolean>`exists (
  select from assignments where order_id = alerts.order_id and transfer_reported_at > raised_at
)`;

/** Includes acknowledged alerts, because the shipper's acknowledgement does not inform the driver. */
function listDriverAlerts({ db, clock }: Context, phone: string): Promise<DriverAlert[]> {
  return db
    .selectFrom('orders')
    .innerJoin('alerts', 'alerts.orderId', 'orders.id')
    .select(['alerts.id', 'kind', 'since', 'raisedAt', 'number as orderNumber'])
    .select(['transferredAt', 'vehicleId', 'plate'])
    .select(IS_ONGOING_IN_VEHICLE.as('isOngoingInVehicle'))
    .select(IS_REPORTED_TO_DRIVER.as('isReportedToDriver'))
    .select(IS_RAISED_BEFORE_TRANSFER.as('isRaisedBeforeTransfer'))
    .where('driverPhone', '=', phone)
    .where(IS_ORDER_ON_BOARD)
    .where('kind', 'in', OUT_OF_BAND_ALERT_KINDS)
    .where('raisedAt', '>', addMs(clock.now(), -MAX_SMS_ALERT_AGE))
    .orderBy('alerts.seq')
    .$narrowType<{ vehicleId: NotNull; plate: NotNull }>()
    .execute();
}

async function prepareDriverSms(
  transaction: Context,
  phone: string,
  sentSms: StoredSms[],
): Promise<SmsPreparation> {
  const now = transaction.clock.now();
  // A carrier can give thousands of vehicles one number, whose alerts are too many to read at each new one.
  const quotaAt = computeQuotaTimes(sentSms).first_out_of_band;
  if (quotaAt > now) return { nextRunAt: quotaAt };

  const alerts = await listDriverAlerts(transaction, phone);
  const { coveredAlerts, nextSms } = planDriverSms({ alerts, sentSms }, now);
  for (const { smsId, alertIds } of coveredAlerts) {
    await insertAlertDeliveries(transaction, smsId, alertIds);
  }
  if (!nextSms || nextSms.sendAt > now) return { nextRunAt: nextSms?.sendAt ?? null };

  const { vehicleId, alertIds, params } = nextSms;
  return {
    sms: { template: 'driver_alert', params },
    alertIds,
    isOutOfBand: true,
    vehicleId,
    hasMoreToSend: alerts.some((alert) => alert.vehicleId !== vehicleId),
  };
}

/** Job handler: sends `phone` one SMS for each of its vehicles that has goods out of band. */
export function sendDriverSms(context: LeasedJobContext, phone: string): Promise<Instant | null> {
  return submitSms(context, { phone, isIncident: false }, (transaction, sentSms) =>
    prepareDriverSms(transaction, phone, sentSms),
  );
}
