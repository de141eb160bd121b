import {
  ApiError,
  type Page,
  type PageQuery,
  type Payment,
  paymentFields,
  type PaymentRecord,
  type Refund,
} from '@coldchain/contract';
import type { Fen } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context, ShipperContext } from '../../../platform/context';
import { fetchPage, mapPage, pickFields } from '../../../platform/database/rows';
import type { PaymentRow } from './tables';

const REFUND_COLUMNS = [
  sql<Refund[]>`array(
    select json_build_object(
      'id', id, 'amountFen', amount_fen, 'reason', reason, 'state', state,
      'createdAt', to_instant(created_at), 'refundedAt', to_instant(refunded_at)
    ) from refunds where payment_id = payments.id order by seq
  )`.as('refunds'),
  sql<Fen>`(
    select coalesce(sum((
      select get_refundable_fen(allocations) from allocations
      where payment_id = payments.id and order_id = failed.order_id
    )), 0)::bigint
    from (
      select distinct order_id from refunds where payment_id = payments.id and state = 'failed'
    ) as failed
  )`.as('failedRefundFen'),
];

export function toPayment(row: PaymentRow): Payment {
  return pickFields(row, paymentFields);
}

function toPaymentRecord(row: PaymentRow & Required<PaymentRecord>): Required<PaymentRecord> {
  return { ...toPayment(row), refunds: row.refunds, failedRefundFen: row.failedRefundFen };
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
): Promise<Page<PaymentRecord>> {
  const query = db
    .selectFrom('payments')
    .selectAll()
    .select(REFUND_COLUMNS)
    .where((eb) => eb.and({ accountId, orderId }));
  return mapPage(
    await fetchPage(query, { table: 'payments', direction: 'desc' }, pageQuery),
    toPaymentRecord,
  );
}

/** The order's payments that collected money, oldest first. */
export async function listCollectedPayments(
  { db }: Context,
  orderId: string,
): Promise<Required<PaymentRecord>[]> {
  const rows = await db
    .selectFrom('payments')
    .selectAll()
    .select(REFUND_COLUMNS)
    .where('orderId', '=', orderId)
    .where('paidFen', '>', 0)
    .orderBy('seq')
    .execute();
  return rows.map(toPaymentRecord);
}
