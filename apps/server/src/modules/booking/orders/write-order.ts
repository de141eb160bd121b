import { hasTripEnded, type Instant, type OrderStatus } from '@coldchain/domain';
import union from 'lodash/union';
import { sql } from 'kysely';
import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import { publishEvents, publishShipperEvents } from '../../../platform/events/publish';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { scheduleVacancyJobs } from './matching-jobs';
import { assertTransition } from './order-assertions';
import type { OrderRow } from './tables';

export type OrderChanges = Partial<Omit<OrderRow, 'status' | 'timeline'>>;

/** An event on this topic ends the subscriptions to the order's telemetry. */
export function getTripEndTopic(orderId: string): string {
  return `trip-end:${orderId}`;
}

/** The payload is the id of an order whose status or vehicle has changed. */
export const ORDER_STATUS_TOPIC = 'order-status';

/** Follows each write to an order that has a pending change, which the write can outdate. */
export const REVIEW_CHANGE_JOB = 'review-change';

/** Follows the booking of an order that has a latest arrival, and each write to it. */
export const CHECK_ARRIVAL_JOB = 'check-arrival';

/** Tells the shippers' open apps to reload `orders`. */
export function publishOrderChange(
  { db }: Context,
  ...orders: Pick<OrderRow, 'id' | 'accountId'>[]
): Promise<void> {
  return publishShipperEvents(
    db,
    orders.map(({ id, accountId }) => ({ accountId, event: { type: 'order', orderId: id } })),
  );
}

export async function publishStatusChange(
  { db, bus }: Context,
  orderIds: string[],
  status: OrderStatus,
): Promise<void> {
  const events = orderIds.map((orderId) => ({ topic: ORDER_STATUS_TOPIC, payload: orderId }));
  const tripEndEvents = orderIds.map((id) => ({ topic: getTripEndTopic(id), payload: status }));

  await publishEvents(db, hasTripEnded(status) ? [...events, ...tripEndEvents] : events);
  // The carrier's next upload can reach this process before the notification does.
  for (const event of events) bus.dispatch(event);
}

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

/** `transitionOrder` for hundreds of paid orders at once. They must be locked in `transaction`. */
export async function settleOrders(
  transaction: Context,
  orders: OrderRow[],
  settledAt: Instant,
): Promise<void> {
  const status = 'settled';
  const orderIds = map(orders, 'id');
  for (const order of orders) assertTransition(order, status);

  await publishStatusChange(transaction, orderIds, status);
  await publishOrderChange(transaction, ...orders);
  await transaction.db
    .updateTable('orders')
    .set({
      status,
      timeline: sql`timeline || ${JSON.stringify([{ status, at: settledAt }])}::jsonb`,
      statusNote: null,
      updatedAt: transaction.clock.now(),
    })
    .where(isAnyOf('id', orderIds))
    .execute();
}

/** Sets the exception flag, which is permanent. The orders must be locked in `transaction`. */
export async function flagExceptions(transaction: Context, orderIds: string[]): Promise<void> {
  await transaction.db
    .updateTable('orders')
    .set({ hasException: true, updatedAt: transaction.clock.now() })
    .where(isAnyOf('id', orderIds))
    .where('hasException', '=', false)
    .execute();
}

/** The orders must be locked in `transaction`. A null `invoiceId` releases them. */
export async function setOrdersInvoice(
  transaction: Context,
  orderIds: readonly string[],
  invoiceId: string | null,
): Promise<void> {
  await transaction.db
    .updateTable('orders')
    .set({ invoiceId, updatedAt: transaction.clock.now() })
    .where(isAnyOf('id', orderIds))
    .execute();
}

/** The orders must be locked in `transaction`. Null means that they wait for no bank transfer. */
export async function setOrdersBankTransferTime(
  transaction: Context,
  orderIds: readonly string[],
  bankTransferStartedAt: Instant | null,
): Promise<void> {
  await transaction.db
    .updateTable('orders')
    .set({ bankTransferStartedAt, updatedAt: transaction.clock.now() })
    .where(isAnyOf('id', orderIds))
    .where('bankTransferStartedAt', 'is distinct from', bankTransferStartedAt)
    .execute();
}
