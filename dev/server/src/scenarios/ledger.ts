import { randomUUID } from 'node:crypto';

import type { ApiClient, Ledger } from '@coldchain/contract';
import type { Fen } from '@coldchain/domain';

export const ADJUSTMENT_REASON = '经协商调整。Agreed with the shipper.';

export interface LedgerChange {
  orderId: string;
  amountFen: Fen;
  requestId?: string;
}

function buildRequest({
  orderId,
  amountFen,
  requestId = randomUUID(),
}: LedgerChange): Parameters<ApiClient['adjustOrder']>[0] {
  return { params: { orderId }, body: { requestId, amountFen, reason: ADJUSTMENT_REASON } };
}

export function adjustOrder(operations: ApiClient, change: LedgerChange): Promise<Ledger> {
  return operations.adjustOrder(buildRequest(change));
}

export function refundOrder(operations: ApiClient, change: LedgerChange): Promise<Ledger> {
  return operations.refundOrder(buildRequest(change));
}
