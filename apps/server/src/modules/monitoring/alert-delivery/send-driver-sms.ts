import {
  addMs,
  MAX_SMS_ALERT_AGE,
  OUT_OF_BAND_ALERT_KINDS,
  planDriverSms,
  type DriverAlert,
  type Instant,
  type SentDriverSms,
} from '@coldchain/domain';
import { sql, type NotNull } from 'kysely';

import type { Context } from '../../../platform/context';
import type { LeasedJobContext } from '../../../platform/jobs/leased-jobs';
import { HAS_ONGOING_EXCURSION } from './alert-predicates';
import { insertAlertDeliveries, lockAlertSmsOf } from './alert-sms-records';
import { insertOutgoingSms, submitSms, type SmsPreparation } from './submit-sms';

/** Literals, so that a prepared statement can use the partial index on `driver_phone`. */
const IS_ORDER_ON_BOARD = sql<boolean>`orders.status in ('picked_up', 'in_transit')`;

const IS_REPORTED_TO_DRIVER = sql<boolean>`exists (
  select from alert_notifications
  where (account_id, order_id, alert_id) = (alerts.account_id, alerts.order_id, alerts.id)
    and recipient = 'driver' and status <> 'failed'
)`;

/** Includes acknowledged alerts, because the shipper's acknowledgement does not inform the driver. */
function listDriverAlerts({ db, clock }: Context, phone: string): Promise<DriverAlert[]> {
  return db
    .selectFrom('orders')
    .innerJoin('alerts', 'alerts.orderId', 'orders.id')
    .select(['alerts.id', 'since', 'raisedAt', 'number as orderNumber'])
    .select(['transferredAt', 'vehicleId', 'plate'])
    .select(HAS_ONGOING_EXCURSION.as('hasOngoingExcursion'))
    .select(IS_REPORTED_TO_DRIVER.as('isReportedToDriver'))
    .where('driverPhone', '=', phone)
    .where(IS_ORDER_ON_BOARD)
    .where('kind', 'in', OUT_OF_BAND_ALERT_KINDS)
    .where('raisedAt', '>', addMs(clock.now(), -MAX_SMS_ALERT_AGE))
    .orderBy('alerts.seq')
    .$narrowType<{ vehicleId: NotNull; plate: NotNull }>()
    .execute();
}

/** Includes the SMS that `phone` got as a shipper's number, because both can use one template. */
function listSentSms({ db }: Context, phone: string): Promise<SentDriverSms[]> {
  const alertIds = sql<string[]>`array(
    select alert_id from alert_deliveries where sms_id = alert_sms.id
  )`;

  return db
    .selectFrom('alertSms')
    .select(['id', 'vehicleId', 'sentAt', 'isOutOfBand', alertIds.as('alertIds')])
    .select(sql<boolean>`status = 'failed'`.as('hasFailed'))
    .where((eb) => eb.and({ phone, isIncident: false }))
    .execute();
}

async function prepareDriverSms(transaction: Context, phone: string): Promise<SmsPreparation> {
  await lockAlertSmsOf(transaction, phone);
  const alerts = await listDriverAlerts(transaction, phone);
  const sentSms = await listSentSms(transaction, phone);
  const now = transaction.clock.now();

  const { coveredAlerts, nextSms } = planDriverSms({ alerts, sentSms }, now);
  for (const { smsId, alertIds } of coveredAlerts) {
    await insertAlertDeliveries(transaction, smsId, alertIds);
  }
  if (!nextSms || nextSms.sendAt > now) return { nextRunAt: nextSms?.sendAt ?? null };

  const { vehicleId, alertIds, params } = nextSms;
  const fields = { phone, vehicleId, isOutOfBand: true, isIncident: false };
  const smsId = await insertOutgoingSms(transaction, fields);
  await insertAlertDeliveries(transaction, smsId, alertIds);
  return {
    smsId,
    sms: { template: 'driver_alert', params },
    hasMoreToSend: alerts.some((alert) => alert.vehicleId !== vehicleId),
  };
}

/** Job handler: sends `phone` one SMS for each of its vehicles that has goods out of band. */
export function sendDriverSms(context: LeasedJobContext, phone: string): Promise<Instant | null> {
  return submitSms(context, phone, (transaction) => prepareDriverSms(transaction, phone));
}
