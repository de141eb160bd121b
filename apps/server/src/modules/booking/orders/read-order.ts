import { ApiError, orderFields, type Order, type Stop } from '@coldchain/contract';
import { sql } from 'kysely';
import difference from 'lodash/difference';
import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import { isAnyOf, pickFields } from '../../../platform/database/rows';
import { toPaperReceipt } from './paper-receipt';
import type { OrderRow } from './tables';

/** Orders that occupy a vehicle. Literal values let the planner use the partial indexes. */
export const IS_ASSIGNED = sql<boolean>`orders.status in ('matched', 'picked_up', 'in_transit')`;

export function createOrderNotFoundError(orderId: string): ApiError {
  return new ApiError('not_found', `Order ${orderId} not found`);
}

/** With a shipper's context, row-level security makes another shipper's order `not_found`. */
export function getOrderRow({ db }: Context, orderId: string): Promise<OrderRow> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow(() => createOrderNotFoundError(orderId));
}

/** Every change to an order starts here, so concurrent changes run one after another. */
export function lockOrder({ db }: Context, orderId: string): Promise<OrderRow> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createOrderNotFoundError(orderId));
}

/** Like `lockOrder`. Locks in the order of the ids, so that two overlapping calls cannot deadlock. */
export async function lockOrderRows({ db }: Context, orderIds: string[]): Promise<OrderRow[]> {
  const orders = await db
    .selectFrom('orders')
    .selectAll()
    .where(isAnyOf('id', orderIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  const [missingId] = difference(orderIds, map(orders, 'id'));
  if (missingId) throw createOrderNotFoundError(missingId);
  return orders;
}

export function toOrder(row: OrderRow): Order {
  return pickFields({ ...row, paperReceipt: toPaperReceipt(row) }, orderFields);
}

export function getStop(order: OrderRow, seq: number): Stop {
  const stop = order.stops[seq - 1];
  if (!stop) throw new ApiError('not_found', `Order ${order.id} has no stop ${seq}`);
  return stop;
}
