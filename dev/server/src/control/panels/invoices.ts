import { buildToggle, type Panel } from '../panel';
import type { Simulation } from '../simulation';

export function createInvoicesPanel({ operations }: Simulation): Panel {
  return {
    title: 'Invoices',
    hint: 'Simulated operations answer each request for an invoice or a reversal after a few seconds.',
    listRows() {
      const { isRejectingInvoices } = operations.getState();
      const toggle = buildToggle(
        'Reject invoices',
        'reject-invoices',
        'isRejectingInvoices',
        isRejectingInvoices,
      );
      return [{ buttons: [toggle] }];
    },
    actions: {
      'reject-invoices': ({ isRejectingInvoices }: { isRejectingInvoices: boolean }) =>
        operations.setRejectingInvoices(isRejectingInvoices),
    },
    runTick: () => operations.runTick(),
  };
}
