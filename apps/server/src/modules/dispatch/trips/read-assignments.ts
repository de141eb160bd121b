import { assignmentFields, type Assignment } from '@coldchain/contract';
import takeRightWhile from 'lodash/takeRightWhile';

import type { Context } from '../../../platform/context';
import { pickFields } from '../../../platform/database/rows';
import type { OrderRow } from '../../booking';
import type { AssignmentRow } from './tables';

function listAssignmentRows({ db }: Context, order: OrderRow): Promise<AssignmentRow[]> {
  return db
    .selectFrom('assignments')
    .selectAll()
    .where('orderId', '=', order.id)
    .orderBy('seq')
    .execute();
}

export async function listAssignments(context: Context, order: OrderRow): Promise<Assignment[]> {
  const rows = await listAssignmentRows(context, order);
  return rows.map((row) => pickFields(row, assignmentFields));
}

/** The assignment of the latest acceptance, then one per transfer. Empty unless the last is open. */
export async function listTripAssignments(
  context: Context,
  order: OrderRow,
): Promise<AssignmentRow[]> {
  return takeRightWhile(
    await listAssignmentRows(context, order),
    ({ endReason }) => endReason === null || endReason === 'transferred',
  );
}

/** The plate of the vehicle that unloaded stop `stopSeq`, or else of the order's latest vehicle. */
export async function getStopPlate(
  { db }: Context,
  order: OrderRow,
  stopSeq: number,
): Promise<string | null> {
  if (order.transferredAt === null) return order.plate;

  const assignment = await db
    .selectFrom('handlingEvents')
    .innerJoin('assignments', 'assignments.id', 'handlingEvents.assignmentId')
    .select('plate')
    .where('handlingEvents.orderId', '=', order.id)
    .where((eb) => eb.and({ kind: 'unloading', stopSeq }))
    .executeTakeFirst();
  return (assignment ?? order).plate;
}
