export const INVOICE_STATES = ['submitted', 'issued', 'rejected'] as const;
export type InvoiceState = (typeof INVOICE_STATES)[number];

export const INVOICE_STATE_TERMS = {
  submitted: { en: 'Submitted', zh: '已提交' },
  issued: { en: 'Issued', zh: '已开具' },
  rejected: { en: 'Rejected', zh: '已驳回' },
};
