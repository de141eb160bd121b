/**
 * An assignment gives an order to a vehicle from one time to another, and an order's assignments do
 * not overlap. Each function here needs its `order` locked in `transaction`.
 */
import { ApiError } from '@coldchain/contract';
import { canShareVehicle, type Instant } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { transitionOrder, type OrderChanges, type OrderRow } from '../../booking';
import { publishCarrierEvents } from '../carrier-events/publish-carrier-events';
import type { VehicleRow } from '../carriers/tables';
import { lockVehicles } from '../matching/vacancies';
import { SHARING_COLUMNS, type AssignmentRow } from './tables';

/** Returns the order's copy of the assignment. */
export async function insertAssignment(
  transaction: Context,
  order: OrderRow,
  { id: vehicleId, carrierId, plate, driverName, driverPhone }: VehicleRow,
  startedAt: Instant,
): Promise<OrderChanges> {
  const vehicleFields = { vehicleId, carrierId, plate, driverName };

  await transaction.db
    .insertInto('assignments')
    .values({ ...vehicleFields, accountId: order.accountId, orderId: order.id, startedAt })
    .execute();
  return { ...vehicleFields, driverPhone };
}

/** Returns the matched order. */
export async function startAssignment(
  transaction: Context,
  order: OrderRow,
  vehicle: VehicleRow,
): Promise<OrderRow> {
  const startedAt = transaction.clock.now();
  const changes = await insertAssignment(transaction, order, vehicle, startedAt);
  return transitionOrder(transaction, order, 'matched', changes, startedAt);
}

export function getOpenAssignment(transaction: Context, order: OrderRow): Promise<AssignmentRow> {
  return transaction.db
    .selectFrom('assignments')
    .selectAll()
    .where('orderId', '=', order.id)
    .where('endedAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/**
 * Throws `conflict` if the vehicle has an order on board that cannot share it with `order`. Only the
 * carrier's own orders count: a vehicle merged from two spellings of a plate can have another's.
 */
export async function assertVehicleCanLoad(
  transaction: Context,
  order: OrderRow,
  { vehicleId, carrierId }: AssignmentRow,
): Promise<void> {
  await lockVehicles(transaction, [vehicleId]);
  const ordersOnBoard = await transaction.db
    .selectFrom('assignments')
    .innerJoin('orders', 'orders.id', 'assignments.orderId')
    .select(['orders.id', ...SHARING_COLUMNS])
    .where('assignments.vehicleId', '=', vehicleId)
    .where('assignments.carrierId', '=', carrierId)
    .where('assignments.endedAt', 'is', null)
    .where('orders.id', '<>', order.id)
    .where('orders.pickedUpAt', 'is not', null)
    .execute();

  const conflictingOrder = ordersOnBoard.find((other) => !canShareVehicle(order, other));
  if (conflictingOrder) {
    throw new ApiError(
      'conflict',
      `Order ${conflictingOrder.id} is still on board vehicle ${vehicleId}; report its unloading first, or send this pickup with at`,
    );
  }
}

/** Returns the ended assignment, or undefined if none was open. */
export function endOpenAssignment(
  transaction: Context,
  order: OrderRow,
  end: Partial<Pick<AssignmentRow, 'endedAt' | 'endReason' | 'endNote' | 'transferReportedAt'>>,
): Promise<AssignmentRow | undefined> {
  return transaction.db
    .updateTable('assignments')
    .set(end)
    .where('orderId', '=', order.id)
    .where('endedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
}

/** Ends the open assignment, if any, at the time when `order` reached the status `endReason`. */
export async function endAssignment(
  transaction: Context,
  order: OrderRow,
  endReason: NonNullable<AssignmentRow['endReason']>,
): Promise<void> {
  const endedAt = order.timeline.findLast(({ status }) => status === endReason)?.at;

  const assignment = await endOpenAssignment(transaction, order, { endedAt, endReason });
  if (assignment && endReason === 'cancelled') {
    await publishCarrierEvents(transaction, [
      { type: 'order_cancelled', orderId: order.id, details: { vehicleId: assignment.vehicleId } },
    ]);
  }
}
