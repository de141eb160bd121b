import type { TransferRequest } from '@coldchain/contract';

import type { OrderRow } from '../../modules/booking';
import { lockCarrierOrder, recordTransfer } from '../../modules/dispatch';
import { transferMonitoring } from '../../modules/monitoring';
import { runInTransaction, type CarrierContext } from '../../platform/context';

/** Idempotent, so a carrier can retry after a lost response. */
export function transferOrder(
  context: CarrierContext,
  orderId: string,
  request: TransferRequest,
): Promise<OrderRow> {
  return runInTransaction(context, async (transaction) => {
    const lockedOrder = await lockCarrierOrder(transaction, orderId);
    const order = await recordTransfer(transaction, lockedOrder, request);
    if (order) await transferMonitoring(transaction, order);
    return order ?? lockedOrder;
  });
}
