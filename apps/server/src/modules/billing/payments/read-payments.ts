import {
  ApiError,
  paymentFields,
  type Page,
  type PageQuery,
  type Payment,
} from '@coldchain/contract';

import type { Context, ShipperContext } from '../../../platform/context';
import { fetchPage, mapPage, pickFields } from '../../../platform/database/rows';
import type { PaymentRow } from './tables';

export function toPayment(row: PaymentRow): Payment {
  return pickFields(row, paymentFields);
}

export function getPaymentRow({ db }: Context, paymentId: string): Promise<PaymentRow> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Payment ${paymentId} not found`));
}

export async function listPayments(
  { db, accountId }: ShipperContext,
  { orderId, ...pageQuery }: PageQuery & { orderId?: string },
): Promise<Page<Payment>> {
  const query = db
    .selectFrom('payments')
    .selectAll()
    .where((eb) => eb.and({ accountId, orderId }));
  return mapPage(
    await fetchPage(query, { table: 'payments', direction: 'desc' }, pageQuery),
    toPayment,
  );
}
