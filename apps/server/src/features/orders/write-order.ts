import { ApiError } from '@coldchain/contract';
import {
  canTransition,
  hasTripEnded,
  listOrderActions,
  type Instant,
  type OrderAction,
  type OrderStatus,
} from '@coldchain/domain';

import type { Context } from '../../platform/context';
import { publishEvents, publishShipperEvent } from '../../platform/events/publish';
import { scheduleVacancyJobs } from './matching-jobs';
import type { OrderRow } from './tables';

export type OrderChanges = Partial<Omit<OrderRow, 'status' | 'timeline'>>;

/** An event on this topic ends the subscriptions to the order's telemetry. */
export function getTripEndTopic(orderId: string): string {
  return `trip-end:${orderId}`;
}

/** Tells the shipper's open apps to reload the order. */
export function publishOrderChange(
  { db }: Context,
  order: Pick<OrderRow, 'id' | 'userId'>,
): Promise<void> {
  return publishShipperEvent(db, order.userId, { type: 'order', orderId: order.id });
}

async function saveOrder(
  transaction: Context,
  order: OrderRow,
  changes: Partial<OrderRow>,
): Promise<OrderRow> {
  const { stops, priceLines, timeline } = changes;
  await publishOrderChange(transaction, order);

  return transaction.db
    .updateTable('orders')
    .set({
      ...changes,
      stops: stops && JSON.stringify(stops),
      priceLines: priceLines && JSON.stringify(priceLines),
      timeline: timeline && JSON.stringify(timeline),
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

/** The only writer of an order's status. `order` must be locked in `transaction`. */
export async function transitionOrder(
  transaction: Context,
  order: OrderRow,
  status: OrderStatus,
  changes: OrderChanges = {},
  occurredAt: Instant = transaction.clock.now(),
): Promise<OrderRow> {
  if (!canTransition(order.status, status)) {
    throw new ApiError('conflict', `Order status cannot change from ${order.status} to ${status}`);
  }
  if (hasTripEnded(status)) {
    await publishEvents(transaction.db, [{ topic: getTripEndTopic(order.id), payload: status }]);
  }
  if (order.vehicleId && !hasTripEnded(order.status)) {
    await scheduleVacancyJobs(transaction, order, [order.vehicleId]);
  }

  const timeline = [...order.timeline, { status, at: occurredAt }];
  return saveOrder(transaction, order, { ...changes, status, timeline, matchNotice: null });
}

export function assertActionAllowed(order: OrderRow, action: OrderAction): void {
  if (!listOrderActions(order).includes(action)) {
    throw new ApiError('conflict', `Action ${action} is not allowed on this ${order.status} order`);
  }
}
