import {
  type Page,
  type PageQuery,
  type Payment,
  type PaymentDetail,
  paymentFields,
  type PaymentRecord,
  type Refund,
} from '@coldchain/contract';
import type { Fen } from '@coldchain/domain';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Context, ShipperContext } from '../../../platform/context';
import { fetchPage, mapPage, pickFields } from '../../../platform/database/rows';
import type { Tables } from '../../../platform/database/tables';
import { hasItemFor, ORDER_DUE_FEN } from './payment-items';
import { createPaymentNotFoundError } from './payment-rows';
import type { PaymentRow } from './tables';

type RecordRow = PaymentRow & { refunds: Refund[]; failedRefundFen: Fen };

/** With `orderId`, selects that order's payments, and only its refunds. */
function selectPaymentRecords(
  { db }: Context,
  orderId?: string,
): SelectQueryBuilder<Tables, 'payments', RecordRow> {
  const isIncluded = orderId
    ? sql`payment_id = payments.id and order_id = ${orderId}`
    : sql`payment_id = payments.id`;
  const query = db
    .selectFrom('payments')
    .selectAll()
    .select([
      sql<Refund[]>`array(
        select json_build_object(
          'id', (array_agg(id order by seq))[1], 'amountFen', sum(amount_fen), 'reason', reason,
          'state', state, 'createdAt', to_instant(created_at), 'refundedAt', to_instant(refunded_at)
        )
        from refunds where ${isIncluded}
        group by gateway_key, reason, state, created_at, refunded_at order by min(seq)
      )`.as('refunds'),
      sql<Fen>`(
        select coalesce(sum((
          select get_refundable_fen(allocations) from allocations
          where payment_id = payments.id and order_id = failed.order_id
        )), 0)::bigint
        from (select distinct order_id from refunds where ${isIncluded} and state = 'failed') as failed
      )`.as('failedRefundFen'),
    ]);
  return orderId ? query.where(hasItemFor([orderId])) : query;
}

export function toPayment(row: PaymentRow): Payment {
  return pickFields(row, paymentFields);
}

function toPaymentRecord(row: RecordRow): PaymentRecord {
  return { ...toPayment(row), refunds: row.refunds, failedRefundFen: row.failedRefundFen };
}

export async function getPayment(context: Context, paymentId: string): Promise<PaymentDetail> {
  const row = await selectPaymentRecords(context)
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow(() => createPaymentNotFoundError(paymentId));
  // `limit` makes the join one index lookup per order.
  const { rows: orders } = await sql<PaymentDetail['orders'][number]>`
    select orders.id, number, reference, city_codes, amount_fen, is_pending, (
      select kind from allocations where payment_id = items.payment_id and order_id = items.order_id
    ) as outcome, ${ORDER_DUE_FEN} as due_fen
    from payment_items as items
    cross join lateral (select * from orders where id = items.order_id limit 1) as orders
    where payment_id = ${paymentId}
    order by orders.seq
  `.execute(context.db);
  const isPendingTransfer = row.provider === 'bank_transfer' && row.state === 'created';
  const payee = isPendingTransfer ? context.settings.bankAccount : undefined;
  return { ...toPaymentRecord(row), payee, orders };
}

export async function listPayments(
  context: ShipperContext,
  { orderId, ...pageQuery }: PageQuery & { orderId?: string },
): Promise<Page<PaymentRecord>> {
  const query = selectPaymentRecords(context, orderId).where('accountId', '=', context.accountId);
  return mapPage(
    await fetchPage(query, { table: 'payments', direction: 'desc' }, pageQuery),
    toPaymentRecord,
  );
}

/** The payments that collected money for the order, oldest first, with the order's part of each amount. */
export async function listCollectedPayments(
  context: Context,
  orderId: string,
): Promise<PaymentRecord[]> {
  const isOwnPart = sql`payment_id = payments.id and order_id = ${orderId}`;
  const allocatedFen = sql<Fen>`(select amount_fen from allocations where ${isOwnPart})`;
  const rows = await selectPaymentRecords(context, orderId)
    .select([
      sql<Fen>`(select amount_fen from payment_items where ${isOwnPart})`.as('requestedFen'),
      allocatedFen.as('allocatedFen'),
    ])
    .where(allocatedFen, 'is not', null)
    .orderBy('seq')
    .execute();
  return rows.map((row) =>
    toPaymentRecord({ ...row, amountFen: row.requestedFen, paidFen: row.allocatedFen }),
  );
}
