/**
 * An assignment gives an order to a vehicle, from the acceptance to the last unloading or the
 * cancellation. Each function here needs its `order` locked in `transaction`.
 */
import type { Context } from '../../../platform/context';
import type { Row } from '../../../platform/database/tables';
import { transitionOrder, type OrderRow } from '../../booking';
import type { VehicleRow } from '../carriers/tables';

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

/** Ends the open assignment, if any, at the time when `order` reached the status `endReason`. */
export async function endAssignment(
  transaction: Context,
  order: OrderRow,
  endReason: NonNullable<AssignmentRow['endReason']>,
): Promise<void> {
  const endedAt = order.timeline.findLast(({ status }) => status === endReason)?.at;

  await transaction.db
    .updateTable('assignments')
    .set({ endedAt, endReason })
    .where('orderId', '=', order.id)
    .where('endedAt', 'is', null)
    .execute();
}
