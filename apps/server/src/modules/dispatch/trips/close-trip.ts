import { ApiError, type CloseRequest } from '@coldchain/contract';
import type { Fen, Instant } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import {
  assertOrderStatus,
  assignCoupon,
  getStop,
  transitionOrder,
  type OrderRow,
} from '../../booking';
import { publishCarrierEvents } from '../carrier-events/publish-carrier-events';
import { moveVehicle } from '../carriers/vehicles';
import { endOpenAssignment, getOpenAssignment } from './assignments';
import { appendLateStep } from './handling-events';
import { assertAssignmentCanEndAt } from './step-times';

function unloadRemainingStops(
  order: OrderRow,
  occurredAt: Instant,
  recordedAt: Instant,
): Pick<OrderRow, 'stops' | 'lateSteps'> {
  const stopSeq = order.stops.length;

  return {
    stops: order.stops.map((stop) => ({
      ...stop,
      arrivedAt: stop.arrivedAt ?? occurredAt,
      unloadedAt: stop.unloadedAt ?? occurredAt,
    })),
    lateSteps: appendLateStep(order, { kind: 'unloading', stopSeq, occurredAt, recordedAt }),
  };
}

/**
 * Gives the order the status `unloaded`, which also for lost goods means that the trip has ended and
 * its price is due. `order` must be locked in `transaction`.
 */
export async function closeTrip(
  transaction: Context,
  order: OrderRow,
  { outcome, reason, chargeFen, at }: CloseRequest & { chargeFen: Fen },
): Promise<OrderRow> {
  assertOrderStatus(order, 'picked_up', 'in_transit');
  const isDelivered = outcome === 'delivered';
  if (at && !isDelivered) throw new ApiError('invalid_request', 'at needs the outcome delivered');

  const assignment = await getOpenAssignment(transaction, order);
  await assertAssignmentCanEndAt(transaction, assignment, at);

  const returnedCouponId = !isDelivered && chargeFen === 0 ? order.couponId : null;
  if (returnedCouponId) await assignCoupon(transaction, returnedCouponId, null);

  const closedAt = transaction.clock.now();
  const endedAt = at ?? closedAt;
  const changes = {
    ...(isDelivered && unloadRemainingStops(order, endedAt, closedAt)),
    couponId: returnedCouponId ? null : order.couponId,
    unloadedAt: endedAt,
    closedAt,
    closeOutcome: outcome,
    closeReason: reason,
    closeChargeFen: chargeFen,
  };
  const closedOrder = await transitionOrder(transaction, order, 'unloaded', changes, endedAt);

  const { vehicleId } = assignment;
  await endOpenAssignment(transaction, order, { endedAt, endReason: 'closed', endNote: reason });
  if (isDelivered) {
    await moveVehicle(transaction, vehicleId, getStop(order, order.stops.length).address);
  }
  await publishCarrierEvents(transaction, [
    { type: 'order_closed', orderId: order.id, details: { vehicleId, closeOutcome: outcome } },
  ]);
  return closedOrder;
}
