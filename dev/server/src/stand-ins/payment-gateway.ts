import { randomUUID } from 'node:crypto';

import { ApiError } from '@coldchain/contract';
import { addMs, MINUTE, type Fen, type GatewayStatus, type Instant } from '@coldchain/domain';
import { PermanentError, type Clock, type PaymentGateway } from '@coldchain/server';

import type { StateStore } from '../state-store';

const CHECKOUT_LIFETIME = 30 * MINUTE;

export interface LedgerEntry {
  providerRef: string;
  orderId: string;
  batchId?: string;
  amountFen: Fen;
  status: GatewayStatus;
  hasPayer?: boolean;
  isClosed?: boolean;
  refundedFen: Fen;
  refundTimesByKey?: Record<string, Instant>;
}

/** A gateway whose payments stay pending until they are approved or declined on demand. */
export interface ManualPaymentGateway extends PaymentGateway {
  listEntries(): LedgerEntry[];
  /** An account tries to pay and fails. As at Alipay, only then can the checkout be closed. */
  bindPayer(providerRef: string): Promise<void>;
  /** `paidFen` defaults to the amount requested. Rejects if the checkout is closed. */
  approvePayment(providerRef: string, paidFen?: Fen): Promise<void>;
  declinePayment(providerRef: string): Promise<void>;
  isRefusingRefunds(): boolean;
  setRefusingRefunds(isRefusing: boolean): Promise<void>;
}

function createManualPaymentGateway(
  store: StateStore,
  ledgerKey: string,
  clock: Clock,
  getServerUrl: () => string,
): ManualPaymentGateway {
  const ledger = store.get<LedgerEntry[]>(ledgerKey) ?? [];
  const isRefusingRefunds = (): boolean => store.get('isRefusingRefunds') ?? false;

  function getEntry(providerRef: string): LedgerEntry {
    const entry = ledger.find((candidate) => candidate.providerRef === providerRef);
    if (!entry) throw new Error(`Unknown providerRef ${providerRef}`);
    return entry;
  }

  function updateEntry(providerRef: string, changes: Partial<LedgerEntry>): Promise<void> {
    Object.assign(getEntry(providerRef), changes);
    return store.set(ledgerKey, ledger);
  }

  function buildPayUrl(query: Record<string, string>): string {
    return `${getServerUrl()}/dev/checkout?${new URLSearchParams(query).toString()}`;
  }

  return {
    async createPayment(orderId, amountFen, batchId) {
      const providerRef = randomUUID();
      ledger.push({
        providerRef,
        orderId,
        batchId,
        amountFen,
        status: { state: 'pending' },
        refundedFen: 0,
      });
      await store.set(ledgerKey, ledger);

      const payUrl = buildPayUrl({ providerRef });
      return { providerRef, payUrl, expiresAt: addMs(clock.now(), CHECKOUT_LIFETIME) };
    },
    buildAppPayUrl: ({ providerRef }) =>
      Promise.resolve(buildPayUrl({ returnTo: 'app', providerRef })),
    createProviderUrl: ({ providerRef }, { returnTo }) =>
      Promise.resolve(buildPayUrl({ returnTo, providerRef })),
    confirm: (providerRef) => Promise.resolve(getEntry(providerRef).status),
    async close(providerRef) {
      const { hasPayer, status } = getEntry(providerRef);
      if (!hasPayer || status.state !== 'pending') return false;

      await updateEntry(providerRef, { isClosed: true, status: { state: 'declined' } });
      return true;
    },
    async refund(providerRef, amountFen, refundKey) {
      const { status, refundedFen, refundTimesByKey = {} } = getEntry(providerRef);
      if (refundKey in refundTimesByKey) {
        return { state: 'succeeded', refundedAt: refundTimesByKey[refundKey] };
      }
      if (isRefusingRefunds()) throw new PermanentError(`Refund of ${providerRef} refused`);
      if (status.state !== 'paid' || refundedFen + amountFen > status.amountFen) {
        throw new PermanentError(`amountFen ${amountFen} exceeds the balance of ${providerRef}`);
      }

      const refundedAt = clock.now();
      await updateEntry(providerRef, {
        refundedFen: refundedFen + amountFen,
        refundTimesByKey: { ...refundTimesByKey, [refundKey]: refundedAt },
      });
      return { state: 'succeeded', refundedAt };
    },
    verifyCallback: ({ body }) =>
      ledger.find(({ providerRef }) => body.includes(providerRef))?.providerRef ?? null,

    listEntries: () => ledger,
    isRefusingRefunds,
    setRefusingRefunds: (isRefusing) => store.set('isRefusingRefunds', isRefusing),
    bindPayer: (providerRef) => updateEntry(providerRef, { hasPayer: true }),
    async approvePayment(providerRef, amountFen = getEntry(providerRef).amountFen) {
      if (getEntry(providerRef).isClosed) {
        throw new ApiError('conflict', `The checkout of providerRef ${providerRef} is closed`);
      }
      await updateEntry(providerRef, { status: { state: 'paid', amountFen, paidAt: clock.now() } });
    },
    declinePayment: (providerRef) => updateEntry(providerRef, { status: { state: 'declined' } }),
  };
}

export type ManualPaymentGateways = Record<'alipay' | 'wechat_pay', ManualPaymentGateway>;

/** Each gateway knows only its own payments. */
export function createManualPaymentGateways(
  store: StateStore,
  clock: Clock,
  getServerUrl: () => string,
): ManualPaymentGateways {
  return {
    alipay: createManualPaymentGateway(store, 'payments', clock, getServerUrl),
    wechat_pay: createManualPaymentGateway(store, 'wechatPayments', clock, getServerUrl),
  };
}

/** The entries of every gateway. */
export function listGatewayEntries(
  gateways: ManualPaymentGateways,
): (LedgerEntry & { provider: keyof ManualPaymentGateways })[] {
  return (['alipay', 'wechat_pay'] as const).flatMap((provider) =>
    gateways[provider].listEntries().map((entry) => ({ ...entry, provider })),
  );
}
