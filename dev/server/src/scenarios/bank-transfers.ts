import { randomInt } from 'node:crypto';

import type {
  ApiClient,
  BankEntry,
  BankTransfer,
  BankTransferConfirmation,
} from '@coldchain/contract';
import type { Fen } from '@coldchain/domain';

export const BANK_REJECTION_REASON = '未查到该笔汇款。No such transfer arrived.';

/** A bank transfer or a manual refund. */
export interface BankItem {
  id: string;
  amountFen: Fen;
}

function buildBankEntry(amountFen: Fen): BankEntry {
  return {
    amountFen,
    serialNumber: String(randomInt(1e13, 1e14)),
    reason: 'On the bank statement',
  };
}

export function confirmBankTransfer(
  operations: ApiClient,
  { id: paymentId, amountFen }: BankItem,
  overrides?: Partial<BankTransferConfirmation>,
): Promise<BankTransfer> {
  const body = { ...buildBankEntry(amountFen), isDifferenceVerified: true, ...overrides };
  return operations.confirmBankTransfer({ params: { paymentId }, body });
}

export function rejectBankTransfer(
  operations: ApiClient,
  { id: paymentId }: BankItem,
): Promise<BankTransfer> {
  return operations.rejectBankTransfer({
    params: { paymentId },
    body: { reason: BANK_REJECTION_REASON },
  });
}

export function recordManualRefund(
  operations: ApiClient,
  { id: refundId, amountFen }: BankItem,
  overrides?: Partial<BankEntry>,
): Promise<void> {
  const body = { ...buildBankEntry(amountFen), ...overrides };
  return operations.recordManualRefund({ params: { refundId }, body });
}
