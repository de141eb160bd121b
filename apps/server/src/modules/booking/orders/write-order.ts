import { hasTripEnded, type Instant, type OrderStatus } from '@coldchain/domain';
import union from 'lodash/union';

import type { Context } from '../../../platform/context';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { scheduleVacancyJobs } from './matching-jobs';
import { assertTransition } from './order-assertions';
import { publishOrderChange, publishStatusChange } from './order-events';
import type { OrderRow } from './tables';

export type OrderChanges = Partial<Omit<OrderRow, 'status' | 'timeline'>>;

/** Follows each write to an order that has a pending change, which the write can outdate. */
export const REVIEW_CHANGE_JOB = 'review-change';

/** Follows the booking of an order that has a latest arrival, and each write to it. */
export const CHECK_ARRIVAL_JOB = 'check-arrival';

/** A member who changes a colleague's order before its trip has ended gets its messages from then on. */
function listChangingMemberIds({ actor }: Context, order: OrderRow): string[] {
  const isColleague = actor.kind === 'member' && actor.id !== order.bookedBy;
  return isColleague && !hasTripEnded(order.status)
    ? union(order.changedBy, [actor.id])
    : order.changedBy;
}

async function saveOrder(
  transaction: Context,
  order: OrderRow,
  changes: Partial<OrderRow>,
): Promise<OrderRow> {
  const { stops, priceLines, timeline, lateSteps } = changes;
  await publishOrderChange(transaction, order);
  if (order.pendingChangeKind) await scheduleJobs(transaction, REVIEW_CHANGE_JOB, [order.id]);
  if ((changes.latestArrivalAt ?? order.latestArrivalAt) && !hasTripEnded(order.status)) {
    await scheduleJobs(transaction, CHECK_ARRIVAL_JOB, [order.id]);
  }

  return transaction.db
    .updateTable('orders')
    .set({
      ...changes,
      stops: stops && JSON.stringify(stops),
      priceLines: priceLines && JSON.stringify(priceLines),
      timeline: timeline && JSON.stringify(timeline),
      lateSteps: lateSteps && JSON.stringify(lateSteps),
      changedBy: listChangingMemberIds(transaction, order),
      updatedAt: transaction.clock.now(),
    })
    .where('id', '=', order.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Changes anything but the status. `order` must be locked in `transaction`. */
export const updateOrder: (
  transaction: Context,
  order: OrderRow,
  changes: OrderChanges,
) => Promise<OrderRow> = saveOrder;

/** Changes an order's status. `order` must be locked in `transaction`. */
export async function transitionOrder(
  transaction: Context,
  order: OrderRow,
  status: OrderStatus,
  changes: OrderChanges = {},
  occurredAt: Instant = transaction.clock.now(),
): Promise<OrderRow> {
  assertTransition(order, status);
  await publishStatusChange(transaction, [order.id], status);
  if (order.vehicleId && !hasTripEnded(order.status)) {
    await scheduleVacancyJobs(transaction, order, [order.vehicleId]);
  }

  // A timeline has each status once. The assignments keep the history of a rematched order.
  const timeline =
    status === 'pending_match'
      ? order.timeline.slice(0, 1)
      : [...order.timeline, { status, at: occurredAt }];
  return saveOrder(transaction, order, {
    ...changes,
    status,
    timeline,
    matchNotice: null,
    statusNote: null,
  });
}
