import type { ApiClient, Invoice } from '@coldchain/contract';
import { addMs, SECOND, type Instant } from '@coldchain/domain';
import type { Clock } from '@coldchain/server';

import { issueInvoice, reverseInvoice } from '../scenarios';
import type { StateStore } from '../state-store';

/** Long enough for the app to show the `submitted` state. */
const REVIEW_DELAY = 8 * SECOND;
const REJECTION_REASON = '抬头与税号不符，请核对后重新申请。Title and tax ID do not match.';
const REFUSAL_REASON = '请先在税务系统确认红字信息。Confirm the reversal in the tax system first.';

/** Operations staff who answer every invoice request and reversal. They use only the keyed HTTP API. */
export class SimulatedOperations {
  constructor(
    private readonly api: ApiClient,
    private readonly clock: Clock,
    private readonly store: StateStore,
  ) {}

  getState(): { isRejectingInvoices: boolean } {
    return { isRejectingInvoices: this.store.get('isRejectingInvoices') ?? false };
  }

  setRejectingInvoices(isRejectingInvoices: boolean): Promise<void> {
    return this.store.set('isRejectingInvoices', isRejectingInvoices);
  }

  async runTick(): Promise<void> {
    const isDue = (at: Instant | null): boolean =>
      at !== null && addMs(at, REVIEW_DELAY) <= this.clock.now();

    const requests = await this.api.listInvoicesByState({ query: { state: 'submitted' } });
    for (const invoice of requests.items) {
      if (isDue(invoice.createdAt)) await this.resolveInvoice(invoice);
    }

    const reversals = await this.api.listInvoiceReversals({ query: {} });
    for (const invoice of reversals.items) {
      if (isDue(invoice.reversalUpdatedAt)) await this.answerReversal(invoice);
    }
  }

  private answerReversal(invoice: Invoice): Promise<Invoice> {
    if (!this.getState().isRejectingInvoices) return reverseInvoice(this.api, invoice);

    return this.api.refuseInvoiceReversal({
      params: { invoiceId: invoice.id },
      body: { reason: REFUSAL_REASON, expectedReducedFen: invoice.reducedFen },
    });
  }

  private resolveInvoice(invoice: Invoice): Promise<Invoice> {
    if (!this.getState().isRejectingInvoices) return issueInvoice(this.api, invoice);

    return this.api.rejectInvoice({
      params: { invoiceId: invoice.id },
      body: { reason: REJECTION_REASON },
    });
  }
}
