/** Removes a vehicle before pickup. Each function here needs its `order` locked in `transaction`. */
import { ApiError, type UnassignmentRequest } from '@coldchain/contract';
import type { UnassignmentReason } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { returnToMatching, type OrderChanges, type OrderRow } from '../../booking';
import { publishCarrierEvents } from '../carrier-events/publish-carrier-events';
import { endOpenAssignment, getOpenAssignment } from './assignments';

export interface Unassignment {
  endReason: UnassignmentReason;
  endNote?: string;
}

/**
 * Whether `request` has already ended an assignment, of `carrierId` if that is given. Throws
 * `conflict` if it could equally be meant for the current one.
 */
export async function isRepeatedUnassignment(
  { db }: Context,
  order: OrderRow,
  request: UnassignmentRequest & { endReason: UnassignmentReason; carrierId?: string },
): Promise<boolean> {
  const { endReason, reason, vehicleId, carrierId } = request;
  // A transfer can return an order to a vehicle that released it.
  if (vehicleId === order.vehicleId) return false;

  const isInScope = (row: Pick<OrderRow, 'carrierId'>): boolean =>
    carrierId ? row.carrierId === carrierId : row.carrierId !== null;

  const assignments = await db
    .selectFrom('assignments')
    .select('carrierId')
    .where((eb) => eb.and({ orderId: order.id, endReason }))
    .where((eb) => eb.and(vehicleId ? { vehicleId } : { endNote: reason }))
    .execute();
  if (!assignments.some(isInScope)) return false;
  if (vehicleId || !isInScope(order)) return true;

  throw new ApiError(
    'conflict',
    `Order ${order.id} was already ${endReason} with this reason, and now has vehicle ${order.vehicleId}; send that vehicleId to remove it too`,
  );
}

/** Returns the order, which is being matched again. Throws `conflict` unless it was matched. */
export async function unassignOrder(
  transaction: Context,
  order: OrderRow,
  unassignment: Unassignment,
  changes: OrderChanges,
): Promise<OrderRow> {
  const { db, clock } = transaction;
  const pendingOrder = await returnToMatching(transaction, order, changes);

  const { carrierId, vehicleId } = await getOpenAssignment(transaction, order);
  await endOpenAssignment(transaction, order, { ...unassignment, endedAt: clock.now() });
  // Repeating an accepted offer's acceptance would return the order.
  await db
    .updateTable('offers')
    .set({ state: 'withdrawn' })
    .where((eb) => eb.and({ orderId: order.id, state: 'accepted' }))
    .execute();

  const details = { vehicleId, endReason: unassignment.endReason };
  await publishCarrierEvents(transaction, [
    { type: 'order_unassigned', orderId: order.id, carrierId, details },
  ]);
  return pendingOrder;
}
