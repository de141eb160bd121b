import { ACKNOWLEDGEMENT_TIMEOUT, addMs, type Alert } from '@coldchain/domain';
import sortBy from 'lodash/sortBy';

import type { Context } from '../../platform/context';
import { scheduleAlertSms } from '../alert-delivery/recipients';
import { sendMessage } from '../messages/messages';
import { lockOrder } from '../orders/read-order';
import type { OrderRow } from '../orders/tables';
import { updateOrder } from '../orders/write-order';

export interface OrderAlert {
  orderId: string;
  alert: Alert;
}

async function raiseAlert(transaction: Context, order: OrderRow, alert: Alert): Promise<void> {
  const { db, clock } = transaction;

  await db
    .insertInto('alerts')
    .values({ ...alert, userId: order.userId, orderId: order.id, raisedAt: clock.now() })
    .execute();
  await updateOrder(transaction, order, alert.kind === 'excursion' ? { hasException: true } : {});
  await sendMessage(transaction, order, 'temperature_alert', { alert });
}

export async function raiseAlerts(transaction: Context, alerts: OrderAlert[]): Promise<void> {
  if (alerts.length === 0) return;

  // Lock order: all orders by id, then message counters. Any other order could deadlock.
  const lockedAlerts: { order: OrderRow; alert: Alert }[] = [];
  for (const { orderId, alert } of sortBy(alerts, 'orderId')) {
    lockedAlerts.push({ order: await lockOrder(transaction, orderId), alert });
  }

  for (const { order, alert } of lockedAlerts) await raiseAlert(transaction, order, alert);
  await scheduleAlertSms(
    transaction,
    lockedAlerts.map(({ order }) => order.userId),
    addMs(transaction.clock.now(), ACKNOWLEDGEMENT_TIMEOUT),
  );
}
