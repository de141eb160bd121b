import { addMs, DAY, type Fen } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { updateOrder, type OrderRow } from '../../booking';
import { schedulePaymentReminder } from '../overdue/send-reminder';

/** Records the final price at unloading. `order` must be locked in `transaction`. */
export async function chargeOrder(
  transaction: Context,
  order: OrderRow,
  finalFen: Fen,
): Promise<OrderRow> {
  const { id: orderId, accountId } = order;
  const chargedAt = transaction.clock.now();

  await transaction.db
    .insertInto('charges')
    .values({ accountId, orderId, amountFen: finalFen, createdAt: chargedAt })
    .execute();
  await schedulePaymentReminder(transaction, accountId, addMs(chargedAt, DAY));
  return updateOrder(transaction, order, { finalFen, chargedFen: finalFen, chargedAt });
}
