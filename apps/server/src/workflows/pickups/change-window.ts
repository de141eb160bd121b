import { canTravelInTime, type PickupPlan, type PickupWindow } from '@coldchain/domain';

import {
  assertActionAllowed,
  assertValidWindow,
  getOrderRow,
  lockOrder,
  selectDeparture,
  startNextMatchRound,
  type OrderRow,
} from '../../modules/booking';
import { rescheduleAssignment } from '../../modules/dispatch';
import { findLatestPosition } from '../../modules/monitoring';
import {
  createOwnerContext,
  runInTransaction,
  type Context,
  type ShipperContext,
} from '../../platform/context';
import { removeVehicle } from './remove-vehicle';

/** True also if the vehicle has reported no position. */
async function canReachPickup(
  context: Context,
  order: OrderRow,
  { windowEnd }: PickupWindow,
): Promise<boolean> {
  const position = await findLatestPosition(context, order);
  return !position || canTravelInTime(position, { ...order.pickup, at: windowEnd });
}

/** `reschedule` keeps the order's vehicle if it can serve `request`. `replaceVehicle` never does. */
export async function changeWindow(
  context: ShipperContext,
  orderId: string,
  request: PickupPlan,
  action: 'reschedule' | 'replaceVehicle',
): Promise<OrderRow> {
  // The shipper role cannot write assignments, so it only proves that the order is hers.
  await getOrderRow(context, orderId);

  return runInTransaction(createOwnerContext(context, context.actor), async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    assertActionAllowed(order, action);
    const plan = { ...request, departure: await selectDeparture(transaction, order, request) };
    assertValidWindow(transaction, plan);
    if (order.status === 'pending_match') return startNextMatchRound(transaction, order, plan);

    if (action === 'reschedule' && (await canReachPickup(transaction, order, plan))) {
      const rescheduledOrder = await rescheduleAssignment(transaction, order, plan);
      if (rescheduledOrder) return rescheduledOrder;
    }
    return removeVehicle(transaction, order, { endReason: 'no_show' }, plan);
  });
}
