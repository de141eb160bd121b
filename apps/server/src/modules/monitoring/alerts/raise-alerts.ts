import { ACKNOWLEDGEMENT_TIMEOUT, addMs, isOutOfBandAlert, type Alert } from '@coldchain/domain';
import { sql } from 'kysely';
import map from 'lodash/map';
import uniqBy from 'lodash/uniqBy';

import type { Context } from '../../../platform/context';
import { toRecordSet } from '../../../platform/database/rows';
import { flagExceptions, publishOrderChange } from '../../booking';
import { publishCarrierEvents, scheduleDriverSms } from '../../dispatch';
import { sendMessages, type MessageOrder } from '../../notifications';
import { scheduleAlertSms } from '../alert-delivery/schedule-alert-sms';

export interface OrderAlert {
  order: MessageOrder;
  alert: Alert;
}

async function insertAlerts({ db, clock }: Context, alerts: OrderAlert[]): Promise<void> {
  const columns = sql`id, account_id, order_id, kind, sensor_id, celsius, since, late, raised_at`;
  const rows = alerts.map(({ order, alert }) => ({
    ...alert,
    accountId: order.accountId,
    orderId: order.id,
    raisedAt: clock.now(),
  }));

  await sql`
    insert into alerts (${columns}) select ${columns} from ${toRecordSet('alerts', rows)}
  `.execute(db);
}

/** The orders must be locked in `transaction`. The number of statements does not grow with `alerts`. */
export async function raiseAlerts(transaction: Context, alerts: OrderAlert[]): Promise<void> {
  if (alerts.length === 0) return;

  const orders = uniqBy(map(alerts, 'order'), 'id');
  const excursionAlerts = alerts.filter(({ alert }) => alert.kind === 'excursion');
  const outOfBandAlerts = alerts.filter(({ alert }) => isOutOfBandAlert(alert));

  await insertAlerts(transaction, alerts);
  await flagExceptions(
    transaction,
    excursionAlerts.map(({ order }) => order.id),
  );
  await publishOrderChange(transaction, ...orders);
  await scheduleDriverSms(
    transaction,
    outOfBandAlerts.map(({ order }) => order.id),
  );
  await scheduleAlertSms(
    transaction,
    map(orders, 'accountId'),
    addMs(transaction.clock.now(), ACKNOWLEDGEMENT_TIMEOUT),
  );
  await publishCarrierEvents(
    transaction,
    alerts.map(({ order, alert }) => ({
      type: 'temperature_alert',
      orderId: order.id,
      details: { alert },
    })),
  );
  await sendMessages(
    transaction,
    alerts.map(({ order, alert }) => ({ order, type: 'temperature_alert', details: { alert } })),
  );
}
