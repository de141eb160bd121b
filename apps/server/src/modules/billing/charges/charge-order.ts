import type { Fen } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../../booking';

/** Records the final price at unloading. `order` must be locked in `transaction`. */
export async function chargeOrder(
  transaction: Context,
  order: Pick<OrderRow, 'id' | 'accountId'>,
  amountFen: Fen,
): Promise<void> {
  await transaction.db
    .insertInto('charges')
    .values({
      accountId: order.accountId,
      orderId: order.id,
      amountFen,
      createdAt: transaction.clock.now(),
    })
    .execute();
}
