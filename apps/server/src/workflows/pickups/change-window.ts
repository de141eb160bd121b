import type { PickupChange } from '@coldchain/contract';
import { canTravelInTime, type PickupPlan, type PickupWindow } from '@coldchain/domain';

import {
  assertActionAllowed,
  assertValidWindow,
  changeAppointmentTime,
  changeLatestArrival,
  getOrderRow,
  lockOrder,
  scheduleDepartureNotice,
  selectDeparture,
  startNextMatchRound,
  type OrderRow,
} from '../../modules/booking';
import { rescheduleAssignment } from '../../modules/dispatch';
import { findLatestPosition } from '../../modules/monitoring';
import {
  bypassRowSecurity,
  runInTransaction,
  type Context,
  type ShipperContext,
} from '../../platform/context';
import { removeVehicle } from './remove-vehicle';

type WindowAction = 'reschedule' | 'replaceVehicle';

/** True also if the vehicle has reported no position. */
async function canReachPickup(
  context: Context,
  order: OrderRow,
  { windowEnd }: PickupWindow,
): Promise<boolean> {
  const position = await findLatestPosition(context, order);
  return !position || canTravelInTime(position, { ...order.pickup, at: windowEnd });
}

/** `reschedule` keeps the order's vehicle if it can serve `plan`. `replaceVehicle` never does. */
async function applyPickupPlan(
  transaction: Context,
  order: OrderRow,
  plan: Required<PickupPlan>,
  action: WindowAction,
): Promise<OrderRow> {
  if (order.status === 'pending_match') return startNextMatchRound(transaction, order, plan);

  if (action === 'reschedule' && (await canReachPickup(transaction, order, plan))) {
    const rescheduledOrder = await rescheduleAssignment(transaction, order, plan);
    if (rescheduledOrder) return rescheduledOrder;
  }
  return removeVehicle(transaction, order, { endReason: 'no_show' }, plan);
}

export async function changeWindow(
  context: ShipperContext,
  orderId: string,
  { latestArrivalAt, appointmentAt, ...request }: PickupChange,
  action: WindowAction,
): Promise<OrderRow> {
  // The shipper role cannot write assignments, so it only proves that the order is hers.
  await getOrderRow(context, orderId);

  return runInTransaction(bypassRowSecurity(context), async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    assertActionAllowed(order, action);
    const plan = { ...request, departure: await selectDeparture(transaction, order, request) };
    assertValidWindow(transaction, plan);

    const replannedOrder = await applyPickupPlan(transaction, order, plan, action);
    await scheduleDepartureNotice(transaction, replannedOrder, request);
    const updatedOrder = await changeAppointmentTime(transaction, replannedOrder, appointmentAt);
    return changeLatestArrival(transaction, updatedOrder, latestArrivalAt);
  });
}
