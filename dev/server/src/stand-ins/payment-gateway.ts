import { randomUUID } from 'node:crypto';

import { addMs, MINUTE, type Fen, type GatewayStatus } from '@coldchain/domain';
import type { Clock, PaymentGateway } from '@coldchain/server';

import type { StateStore } from '../state-store';

const CHECKOUT_LIFETIME = 30 * MINUTE;

interface LedgerEntry {
  providerRef: string;
  orderId: string;
  amountFen: Fen;
  status: GatewayStatus;
  refundedFen: Fen;
}

/** A gateway whose payments stay pending until they are approved or declined on demand. */
export interface ManualPaymentGateway extends PaymentGateway {
  listEntries(): LedgerEntry[];
  /** `paidFen` defaults to the amount requested. */
  approvePayment(providerRef: string, paidFen?: Fen): Promise<void>;
  declinePayment(providerRef: string): Promise<void>;
}

export function createManualPaymentGateway(
  store: StateStore,
  clock: Clock,
  getServerUrl: () => string,
): ManualPaymentGateway {
  const ledger = store.get<LedgerEntry[]>('payments') ?? [];

  function getEntry(providerRef: string): LedgerEntry {
    const entry = ledger.find((candidate) => candidate.providerRef === providerRef);
    if (!entry) throw new Error(`Unknown providerRef ${providerRef}`);
    return entry;
  }

  function updateEntry(providerRef: string, changes: Partial<LedgerEntry>): Promise<void> {
    Object.assign(getEntry(providerRef), changes);
    return store.set('payments', ledger);
  }

  return {
    async createPayment(orderId, amountFen) {
      const providerRef = randomUUID();
      ledger.push({
        providerRef,
        orderId,
        amountFen,
        status: { state: 'pending' },
        refundedFen: 0,
      });
      await store.set('payments', ledger);

      const payUrl = `${getServerUrl()}/dev/checkout?providerRef=${providerRef}`;
      return { providerRef, payUrl, expiresAt: addMs(clock.now(), CHECKOUT_LIFETIME) };
    },
    confirm: (providerRef) => Promise.resolve(getEntry(providerRef).status),
    refund: (providerRef, refundedFen) => updateEntry(providerRef, { refundedFen }),
    verifyCallback: (fields) =>
      ledger.find(({ providerRef }) => providerRef === fields.providerRef)?.providerRef ?? null,

    listEntries: () => ledger,
    approvePayment: (providerRef, amountFen = getEntry(providerRef).amountFen) =>
      updateEntry(providerRef, { status: { state: 'paid', amountFen } }),
    declinePayment: (providerRef) => updateEntry(providerRef, { status: { state: 'declined' } }),
  };
}
