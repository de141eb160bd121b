/** Detection handles many orders at once. These keep one of them from holding up the others. */
import { setTimeout as sleep } from 'node:timers/promises';

import type { Instant } from '@coldchain/domain';
import { sql } from 'kysely';

import { runInSavepoint, type Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import type { OrderRow } from '../../booking';

const BATCH_LOCK_TIMEOUT_MS = 500;
const BATCH_STATEMENT_TIMEOUT_MS = 3000;
const LOCKED_ORDER_RETRY_DELAY_MS = 20;

const ORDER_COLUMNS = [
  'id',
  'accountId',
  'number',
  'tempBand',
  'tempRange',
  'pickedUpAt',
  'unloadedAt',
  'transferredAt',
] as const;

/** The order's lock guards its runs and alerts, and keeps its monitoring window from changing. */
export type LockedOrder = Pick<OrderRow, (typeof ORDER_COLUMNS)[number]>;

/** Leaves out the orders that another transaction has locked. */
export function tryLockOrders(
  { db }: Context,
  orderIds: readonly string[],
): Promise<LockedOrder[]> {
  return db
    .selectFrom('orders')
    .select(ORDER_COLUMNS)
    .where(isAnyOf('id', orderIds))
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
}

/** Runs `processBatch` with short timeouts. Resolves with the items that it processed: none if it fails. */
export async function tryBatch<Item>(
  transaction: Context,
  processBatch: () => Promise<Item[]>,
): Promise<Item[]> {
  try {
    return await runInSavepoint(transaction, async () => {
      await sql`
        select set_config('lock_timeout', ${BATCH_LOCK_TIMEOUT_MS}, true),
          set_config('statement_timeout', ${BATCH_STATEMENT_TIMEOUT_MS}, true)
      `.execute(transaction.db);
      return processBatch();
    });
  } catch (error) {
    transaction.log.error({ err: error }, 'Detection batch failed; will retry each order');
    return [];
  }
}

/** Returns a job handler. While the order is locked, its job moves to the end of the queue. */
export function defineOrderHandler(
  handleOrder: (transaction: Context, order: LockedOrder) => Promise<Instant | null>,
): (transaction: Context, orderId: string) => Promise<Instant | null> {
  return async (transaction, orderId) => {
    const [order] = await tryLockOrders(transaction, [orderId]);
    if (order) return handleOrder(transaction, order);

    await sleep(LOCKED_ORDER_RETRY_DELAY_MS);
    return transaction.clock.now();
  };
}
