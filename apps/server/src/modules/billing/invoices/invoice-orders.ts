import {
  MAX_INVOICEABLE_MONTHS,
  MAX_ORDERS_PER_INVOICE,
  type InvoiceableMonth,
  type InvoiceOrder,
} from '@coldchain/contract';
import { getMonthRange, type Fen, type Month } from '@coldchain/domain';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Context, ShipperContext } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import type { Database, Tables } from '../../../platform/database/tables';
import { getInvoiceRow, type InvoiceRow } from './invoice-rows';

const SETTLED_MONTH = sql<Month>`to_char(allocations.paid_at at time zone 'Asia/Shanghai', 'YYYY-MM')`;

type PaidOrdersQuery<Row> = SelectQueryBuilder<
  Tables & { charged: { amountFen: Fen } },
  'orders' | 'allocations' | 'charged',
  Row
>;

/**
 * Joins each order to its settlement, and to the total of its charges up to `lastChargeSeq`. Both are
 * index lookups: a plain join is a quadratic nested loop when the planner underestimates the
 * shipper's rows.
 */
function joinPaidOrders(
  db: Database,
  lastChargeSeq = Number.MAX_SAFE_INTEGER,
): PaidOrdersQuery<object> {
  const settlement = sql<Tables['allocations']>`(
    select * from allocations where order_id = orders.id and kind = 'settlement' limit 1
  )`;
  const charged = sql<{ amountFen: Fen }>`(
    select sum(amount_fen)::bigint as amount_fen from charges
    where order_id = allocations.order_id and seq <= ${lastChargeSeq}
  )`;
  return db
    .selectFrom('orders')
    .crossJoinLateral(settlement.as('allocations'))
    .crossJoinLateral(charged.as('charged'));
}

function selectInvoiceOrders(db: Database, lastChargeSeq?: number): PaidOrdersQuery<InvoiceOrder> {
  return joinPaidOrders(db, lastChargeSeq)
    .select(['orders.id', 'orders.number', 'orders.reference', 'orders.cityCodes'])
    .select(['allocations.paidAt as settledAt', 'charged.amountFen', 'orders.invoiceId'])
    .orderBy('allocations.paidAt', 'desc')
    .orderBy('orders.seq', 'desc');
}

export function listInvoiceableMonths({
  db,
  accountId,
}: ShipperContext): Promise<InvoiceableMonth[]> {
  return joinPaidOrders(db)
    .select(({ fn }) => [
      SETTLED_MONTH.as('month'),
      fn.countAll<number>().as('orderCount'),
      sql<Fen>`sum(charged.amount_fen)::bigint`.as('amountFen'),
    ])
    .where('orders.accountId', '=', accountId)
    .where((eb) => eb.ref('orders.isInvoiceable'))
    .groupBy('month')
    .orderBy('month', 'desc')
    .limit(MAX_INVOICEABLE_MONTHS)
    .execute();
}

export function listInvoiceableOrders(
  { db, accountId }: ShipperContext,
  month: Month,
): Promise<InvoiceOrder[]> {
  const { start, end } = getMonthRange(month);

  return selectInvoiceOrders(db)
    .where((eb) => eb.ref('orders.isInvoiceable'))
    .where('orders.accountId', '=', accountId)
    .where('allocations.paidAt', '>=', start)
    .where('allocations.paidAt', '<', end)
    .limit(MAX_ORDERS_PER_INVOICE)
    .execute();
}

/** Each order has the amount that it had when the invoice was requested. */
export function selectOrdersOfInvoice(
  { db }: Context,
  { orderIds, lastChargeSeq }: InvoiceRow,
): PaidOrdersQuery<InvoiceOrder> {
  return selectInvoiceOrders(db, lastChargeSeq).where(isAnyOf('orders.id', orderIds));
}

export async function listInvoiceOrders(
  context: Context,
  invoiceId: string,
): Promise<InvoiceOrder[]> {
  return selectOrdersOfInvoice(context, await getInvoiceRow(context, invoiceId)).execute();
}
