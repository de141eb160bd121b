export const INVOICE_KINDS = ['ordinary', 'special'] as const;
export type InvoiceKind = (typeof INVOICE_KINDS)[number];

/** A person has no `taxId`, and cannot get a special invoice (专票). */
export function listInvoiceKinds({ taxId }: { taxId: string | null }): readonly InvoiceKind[] {
  return taxId === null ? ['ordinary'] : INVOICE_KINDS;
}
