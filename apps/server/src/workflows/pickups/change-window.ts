import { canTravelInTime, type PickupWindow } from '@coldchain/domain';

import {
  assertActionAllowed,
  assertValidWindow,
  getOrderRow,
  lockOrder,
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

/** `reschedule` keeps the order's vehicle if it can serve `window`. `replaceVehicle` never does. */
export async function changeWindow(
  context: ShipperContext,
  orderId: string,
  window: PickupWindow,
  action: 'reschedule' | 'replaceVehicle',
): Promise<OrderRow> {
  // The shipper role cannot write assignments, so it only proves that the order is hers.
  await getOrderRow(context, orderId);

  return runInTransaction(createOwnerContext(context, context.actor), async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    assertActionAllowed(order, action);
    assertValidWindow(transaction, window);
    if (order.status === 'pending_match') return startNextMatchRound(transaction, order, window);

    if (action === 'reschedule' && (await canReachPickup(transaction, order, window))) {
      const rescheduledOrder = await rescheduleAssignment(transaction, order, window);
      if (rescheduledOrder) return rescheduledOrder;
    }
    return removeVehicle(transaction, order, { endReason: 'no_show' }, window);
  });
}
