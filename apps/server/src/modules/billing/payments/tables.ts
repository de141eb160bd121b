import type { Row } from '../../../platform/database/tables';

export type PaymentRow = Row<'payments'>;
export type PaymentItemRow = Row<'paymentItems'>;
