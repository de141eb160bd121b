/** Each function here needs its `order` locked in `transaction`. */
import { ApiError, type UnassignmentRequest } from '@coldchain/contract';

import { assertOrderStatus, type OrderChanges, type OrderRow } from '../../modules/booking';
import { unassignOrder, type Unassignment } from '../../modules/dispatch';
import { resetTelemetry } from '../../modules/monitoring';
import { sendMessage } from '../../modules/notifications';
import type { Context } from '../../platform/context';

/** Returns a matched `order` to matching, with nothing left of its vehicle. */
export async function removeVehicle(
  transaction: Context,
  order: OrderRow,
  unassignment: Unassignment,
  changes: OrderChanges,
): Promise<OrderRow> {
  const pendingOrder = await unassignOrder(transaction, order, unassignment, changes);
  await resetTelemetry(transaction, pendingOrder);
  return pendingOrder;
}

/** For a removal that the shipper did not ask for. */
export async function removeVehicleAndNotify(
  transaction: Context,
  order: OrderRow,
  { endReason, reason, vehicleId }: UnassignmentRequest & { endReason: 'released' | 'rematched' },
): Promise<OrderRow> {
  assertOrderStatus(order, 'matched');
  if (vehicleId && vehicleId !== order.vehicleId) {
    throw new ApiError(
      'conflict',
      `vehicleId is ${vehicleId}, but the order has ${order.vehicleId}`,
    );
  }

  const statusNote = { cause: endReason, reason };
  const unassignment = { endReason, endNote: reason };
  const pendingOrder = await removeVehicle(transaction, order, unassignment, { statusNote });
  await sendMessage(transaction, order, endReason, { statusNote });
  return pendingOrder;
}
