import { ApiError } from '@coldchain/contract';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { HAS_FAILED_REFUND } from './request-refunds';

/** Operations may need to reach the shipper for a manual or a failed refund. A gateway does not. */
export async function assertNoOpenRefunds({ db }: Context, accountId: string): Promise<void> {
  const order = await db
    .selectFrom('refunds')
    .innerJoin('orders', 'orders.id', 'refunds.orderId')
    .select('orders.number')
    .where('refunds.accountId', '=', accountId)
    .where(
      sql<boolean>`((is_manual and state = 'pending') or (state = 'failed' and ${HAS_FAILED_REFUND}))`,
    )
    .limit(1)
    .executeTakeFirst();
  if (order) {
    throw new ApiError('account_has_open_refunds', `Order ${order.number} still awaits a refund`);
  }
}
