import { hasTripEnded } from '@coldchain/domain';

import { runInTransaction, type CarrierContext } from '../../../platform/context';
import { lockOrder, updateOrder } from '../../booking';
import { sendMessage } from '../../notifications';
import { scheduleDriverSms } from './driver-sms-job';

async function copyDriverToOrder(
  transaction: CarrierContext,
  vehicleId: string,
  orderId: string,
): Promise<void> {
  const { db } = transaction;
  const order = await lockOrder(transaction, orderId);
  if (order.vehicleId !== vehicleId || hasTripEnded(order.status)) return;

  // Read under the order's lock, so that the last of two concurrent registrations wins.
  const { plate, driverName, driverPhone } = await db
    .selectFrom('vehicles')
    .select(['plate', 'driverName', 'driverPhone'])
    .where('id', '=', vehicleId)
    .executeTakeFirstOrThrow();
  if (order.driverName === driverName && order.driverPhone === driverPhone) return;

  await db
    .updateTable('assignments')
    .set({ driverName })
    .where('orderId', '=', orderId)
    .where('endedAt', 'is', null)
    .execute();
  await updateOrder(transaction, order, { driverName, driverPhone });
  await scheduleDriverSms(transaction, [orderId]);
  await sendMessage(transaction, order, 'driver_changed', { vehicle: { plate, driverName } });
}

/**
 * Call after the vehicle's registration has committed, because an order is locked before a vehicle.
 * An order that the vehicle gets later takes the new driver from the vehicle's row.
 */
export async function copyDriverToOpenOrders(
  context: CarrierContext,
  vehicleId: string,
): Promise<void> {
  const assignments = await context.db
    .selectFrom('assignments')
    .select('orderId')
    .where((eb) => eb.and({ vehicleId, carrierId: context.carrierId }))
    .where('endedAt', 'is', null)
    .execute();

  for (const { orderId } of assignments) {
    await runInTransaction(context, (transaction) =>
      copyDriverToOrder(transaction, vehicleId, orderId),
    );
  }
}
