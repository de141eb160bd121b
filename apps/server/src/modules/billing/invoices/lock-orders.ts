import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import type { OrderRow } from '../../booking';

const LOCKED_ORDER_COLUMNS = ['id', 'number', 'isInvoiceable', 'invoiceId'] as const;

export type LockedOrder = Pick<OrderRow, (typeof LOCKED_ORDER_COLUMNS)[number]>;

/** Locks in id order, so that transactions with overlapping `orderIds` cannot deadlock. */
export function lockInvoiceOrders(
  { db }: Context,
  orderIds: readonly string[],
): Promise<LockedOrder[]> {
  return db
    .selectFrom('orders')
    .select(LOCKED_ORDER_COLUMNS)
    .where(isAnyOf('id', orderIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
