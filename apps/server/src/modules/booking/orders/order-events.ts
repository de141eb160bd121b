import { hasTripEnded, type OrderStatus } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import {
  publishEvents,
  publishEvictions,
  publishShipperEvents,
} from '../../../platform/events/publish';
import type { OrderRow } from './tables';

/** An event on this topic ends the subscriptions to the order's telemetry. */
export function getTripEndTopic(orderId: string): string {
  return `trip-end:${orderId}`;
}

/** The payload is the id of an order whose status or vehicle has changed. */
export const ORDER_STATUS_TOPIC = 'order-status';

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

  await publishEvictions({ db, bus }, events);
  if (hasTripEnded(status)) await publishEvents(db, tripEndEvents);
}
