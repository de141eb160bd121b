/**
 * An assignment gives an order to a vehicle, from the acceptance to the last unloading or the
 * cancellation. Each function here needs its `order` locked in `transaction`.
 */
import { ApiError } from '@coldchain/contract';
import { canShareVehicle } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import type { Row } from '../../../platform/database/tables';
import { transitionOrder, type OrderRow } from '../../booking';
import { publishCarrierEvents } from '../carrier-events/publish-carrier-events';
import type { VehicleRow } from '../carriers/tables';
import { lockVehicles } from '../matching/vacancies';

type AssignmentRow = Row<'assignments'>;

/** Returns the matched order, with its copy of the assignment. */
export async function startAssignment(
  transaction: Context,
  order: OrderRow,
  { id: vehicleId, carrierId, plate, driverName, driverPhone }: VehicleRow,
): Promise<OrderRow> {
  const startedAt = transaction.clock.now();
  const vehicleFields = { vehicleId, carrierId, plate };

  await transaction.db
    .insertInto('assignments')
    .values({ ...vehicleFields, accountId: order.accountId, orderId: order.id, startedAt })
    .execute();
  const changes = { ...vehicleFields, driverName, driverPhone };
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
    .select(['orders.id', 'serviceType', 'tempBand', 'cityCodes', 'windowStart', 'windowEnd'])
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

/** Ends the open assignment, if any, at the time when `order` reached the status `endReason`. */
export async function endAssignment(
  transaction: Context,
  order: OrderRow,
  endReason: NonNullable<AssignmentRow['endReason']>,
): Promise<void> {
  const endedAt = order.timeline.findLast(({ status }) => status === endReason)?.at;

  const assignment = await transaction.db
    .updateTable('assignments')
    .set({ endedAt, endReason })
    .where('orderId', '=', order.id)
    .where('endedAt', 'is', null)
    .returning('vehicleId')
    .executeTakeFirst();
  if (assignment && endReason === 'cancelled') {
    await publishCarrierEvents(transaction, [
      { type: 'order_cancelled', orderId: order.id, details: assignment },
    ]);
  }
}
