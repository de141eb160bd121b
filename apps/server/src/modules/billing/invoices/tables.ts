import type { Invoice, InvoiceTitleInput } from '@coldchain/contract';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

interface OwnedRow {
  id: Generated<string>;
  seq: GeneratedAlways<number>;
  userId: string;
}

interface InvoicesTable extends OwnedRow, Omit<Invoice, 'id' | 'orderCount'> {
  /** Unlike `orders.invoiceId`, it is kept after a rejection. */
  orderIds: string[];
  orderCount: GeneratedAlways<number>;
  pdf: Buffer | null;
}

declare module '../../../platform/database/tables' {
  interface Tables {
    invoiceTitles: OwnedRow & InvoiceTitleInput;
    invoices: InvoicesTable;
  }
}

export type InvoiceRow = Selectable<InvoicesTable>;
