import type { Row } from '../../../platform/database/tables';

export type InvoiceRow = Row<'invoices'>;
