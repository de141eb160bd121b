/** Each function here updates many orders in one statement. They must be locked in `transaction`. */
import type { Instant } from '@coldchain/domain';
import { sql } from 'kysely';
import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import { assertTransition } from './order-assertions';
import { publishOrderChange, publishStatusChange } from './order-events';
import type { OrderRow } from './tables';

/** `transitionOrder` for hundreds of paid orders at once. */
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

/** Sets the exception flag, which is permanent. */
export async function flagExceptions(transaction: Context, orderIds: string[]): Promise<void> {
  await transaction.db
    .updateTable('orders')
    .set({ hasException: true, updatedAt: transaction.clock.now() })
    .where(isAnyOf('id', orderIds))
    .where('hasException', '=', false)
    .execute();
}

/** A null `invoiceId` releases them. */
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

/** Null means that they wait for no bank transfer. */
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
