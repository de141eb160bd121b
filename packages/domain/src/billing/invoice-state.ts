export const INVOICE_STATES = ['submitted', 'issued', 'rejected', 'withdrawn', 'reversed'] as const;
export type InvoiceState = (typeof INVOICE_STATES)[number];

export const INVOICE_STATE_TERMS = {
  submitted: { en: 'Submitted', zh: '已提交' },
  issued: { en: 'Issued', zh: '已开具' },
  rejected: { en: 'Rejected', zh: '已驳回' },
  withdrawn: { en: 'Withdrawn', zh: '已撤回' },
  reversed: { en: 'Reversed', zh: '已红冲' },
};

export function wasInvoiceIssued({ state }: { state: InvoiceState }): boolean {
  return state === 'issued' || state === 'reversed';
}

export function hasReleasedOrders({ state }: { state: InvoiceState }): boolean {
  return state === 'rejected' || state === 'withdrawn' || state === 'reversed';
}

/** A reversal (红冲) cancels an issued invoice with a red-letter invoice. */
export const REVERSAL_STATES = ['requested', 'refused', 'confirmed'] as const;
export type ReversalState = (typeof REVERSAL_STATES)[number];

/** An `unconfirmed` email got no answer from the mail server, so it may or may not have been sent. */
export const INVOICE_EMAIL_STATES = [
  'pending',
  'sending',
  'sent',
  'failed',
  'unconfirmed',
] as const;
export type InvoiceEmailState = (typeof INVOICE_EMAIL_STATES)[number];
