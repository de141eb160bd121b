import { getOrderPriceFen, type Fen } from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../../booking';
import type { PaymentItemRow } from './tables';

/** `getDueFen` of a row of `orders`. */
export const ORDER_DUE_FEN = sql<Fen>`case when orders.status = 'unloaded' then orders.charged_fen else 0 end`;

export function getDueFen(order: OrderRow): Fen {
  return order.status === 'unloaded' ? getOrderPriceFen(order) : 0;
}

export function listPaymentItems({ db }: Context, paymentId: string): Promise<PaymentItemRow[]> {
  return db
    .selectFrom('paymentItems')
    .selectAll()
    .where('paymentId', '=', paymentId)
    .orderBy('orderId')
    .execute();
}

/** A predicate on `payments`. The array makes the planner look each payment up by its id. */
export function hasItemFor(orderIds: readonly string[]): RawBuilder<boolean> {
  return sql`payments.id = any(array(
    select payment_id from payment_items where order_id = any(${orderIds})
  ))`;
}

/** A predicate on `payments`: whether any of the orders waits for the payment. */
export function hasPendingItemFor(orderIds: readonly string[]): RawBuilder<boolean> {
  return sql`payments.id = any(array(
    select payment_id from payment_items where order_id = any(${orderIds}) and is_pending
  ))`;
}
