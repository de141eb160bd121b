import {
  canCarryOrder,
  computeNoShowDeadline,
  type Instant,
  type PickupPlan,
} from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { defineTenantJob } from '../../../platform/jobs/tenant-jobs';
import {
  lockOrder,
  scheduleOrderJobs,
  scheduleVacancyJobs,
  updateOrder,
  type OrderRow,
} from '../../booking';
import { sendMessage } from '../../notifications';
import { publishCarrierEvents } from '../carrier-events/publish-carrier-events';
import { lockVehicles, updateVacancies } from '../matching/vacancies';

const CHECK_PICKUP_JOB = 'check-pickup';

export function schedulePickupCheck(transaction: Context, order: OrderRow): Promise<void> {
  return scheduleOrderJobs(transaction, CHECK_PICKUP_JOB, [order], computeNoShowDeadline(order));
}

async function checkPickup(transaction: Context, orderId: string): Promise<Instant | null> {
  const order = await lockOrder(transaction, orderId);
  const { status, vehicleId, matchNotice } = order;
  if (status !== 'matched' || vehicleId === null || matchNotice === 'no_show') return null;

  const deadline = computeNoShowDeadline(order);
  if (deadline > transaction.clock.now()) return deadline;

  await updateOrder(transaction, order, { matchNotice: 'no_show' });
  await publishCarrierEvents(transaction, [
    { type: 'pickup_missed', orderId, details: { vehicleId } },
  ]);
  await sendMessage(transaction, order, 'no_show');
  return null;
}

export const checkPickupTask = defineTenantJob(CHECK_PICKUP_JOB, checkPickup);

/**
 * Books the vehicle of a matched `order`, which must be locked in `transaction`, for `plan`.
 * Returns null, and changes nothing, if the vehicle is not eligible at that time.
 */
export async function rescheduleAssignment(
  transaction: Context,
  order: OrderRow,
  plan: PickupPlan,
): Promise<OrderRow | null> {
  const [vehicle] = await lockVehicles(transaction, order.vehicleId ? [order.vehicleId] : []);
  if (!vehicle || vehicle.isCarrierInactive) return null;

  const activeOrders = vehicle.activeOrders.filter(({ id }) => id !== order.id);
  // A spare vehicle serves a transferred order while it is off duty.
  const available = vehicle.available || order.transferredAt !== null;
  const candidate = { ...vehicle, activeOrders, available };
  if (!canCarryOrder(candidate, { ...order, ...plan }, transaction.clock.now())) return null;

  const rescheduledOrder = await updateOrder(transaction, order, { ...plan, matchNotice: null });
  await updateVacancies(transaction, [vehicle.id]);
  await scheduleVacancyJobs(transaction, order, [vehicle.id]);
  await schedulePickupCheck(transaction, rescheduledOrder);

  const { departure, ...window } = plan;
  const details = { vehicleId: vehicle.id, window, departure: departure ?? undefined };
  await publishCarrierEvents(transaction, [
    { type: 'pickup_rescheduled', orderId: order.id, details },
  ]);
  return rescheduledOrder;
}
