import type { ApiClient, Invoice } from '@coldchain/contract';
import { addMs, SECOND } from '@coldchain/domain';
import type { Clock } from '@coldchain/server';

import { issueInvoice } from '../paperwork-scenarios';
import type { StateStore } from '../state-store';

/** Long enough for the app to show the `submitted` state. */
const REVIEW_DELAY = 8 * SECOND;
const REJECTION_REASON = '抬头与税号不符，请核对后重新申请。Title and tax ID do not match.';

/** Operations staff who answer every invoice request. They use only the keyed HTTP API. */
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
    const { items } = await this.api.listInvoicesByState({ query: { state: 'submitted' } });
    const maxCreatedAt = addMs(this.clock.now(), -REVIEW_DELAY);

    for (const invoice of items) {
      if (invoice.createdAt <= maxCreatedAt) await this.resolveInvoice(invoice);
    }
  }

  private resolveInvoice(invoice: Invoice): Promise<Invoice> {
    if (!this.getState().isRejectingInvoices) return issueInvoice(this.api, invoice);

    return this.api.rejectInvoice({
      params: { invoiceId: invoice.id },
      body: { reason: REJECTION_REASON },
    });
  }
}
