import type { Conditions, Position } from '@coldchain/contract';

import type { Context } from '../../platform/context';
import { getOrderRow } from '../orders/read-order';
import type { OrderRow } from '../orders/tables';
import { findLatestReadings } from './latest-readings';

/** Positions reported after the last unloading or a cancellation are not part of the shipment. */
export async function findLatestPosition(
  { db }: Context,
  order: OrderRow,
): Promise<Position | null> {
  if (order.status === 'cancelled') return null;

  const position = await db
    .selectFrom('positions')
    .select(['at', 'lat', 'lng'])
    .where('orderSeq', '=', order.seq)
    .where('at', '>=', order.createdAt)
    .where('at', '<=', order.unloadedAt ?? 'infinity')
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return position ?? null;
}

export async function getConditions(context: Context, orderId: string): Promise<Conditions> {
  const order = await getOrderRow(context, orderId);
  const [latestReadings, position] = await Promise.all([
    findLatestReadings(context, orderId),
    findLatestPosition(context, order),
  ]);
  return { latestReadings, position };
}
