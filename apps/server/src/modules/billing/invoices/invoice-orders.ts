import {
  MAX_INVOICEABLE_MONTHS,
  MAX_ORDERS_PER_INVOICE,
  type InvoiceableMonth,
  type InvoiceOrder,
} from '@coldchain/contract';
import { getMonthRange, type Fen, type Month } from '@coldchain/domain';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';

import type { Context, ShipperContext } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import type { Database, Tables } from '../../../platform/database/tables';
import { createInvoiceNotFoundError } from './read-invoices';

/** Literal values let the planner use the partial index. */
const IS_INVOICEABLE = sql<boolean>`
  orders.status = 'settled' and orders.final_fen > 0 and orders.invoice_id is null`;

const SETTLED_MONTH = sql<Month>`to_char(payments.paid_at at time zone 'Asia/Shanghai', 'YYYY-MM')`;

type PaidOrdersQuery<Row> = SelectQueryBuilder<Tables, 'orders' | 'payments', Row>;

/**
 * Joins each order to the one payment that settled it. `limit` makes that an index lookup: a plain
 * join is a quadratic nested loop when the planner underestimates the shipper's rows.
 */
function joinPaidOrders(db: Database): PaidOrdersQuery<object> {
  const paidPayment = sql<Tables['payments']>`(
    select * from payments where order_id = orders.id and state = 'paid' limit 1
  )`;
  return db.selectFrom('orders').crossJoinLateral(paidPayment.as('payments'));
}

function selectInvoiceOrders(db: Database): PaidOrdersQuery<InvoiceOrder> {
  return joinPaidOrders(db)
    .select(['orders.id', 'orders.number', 'orders.reference', 'orders.cityCodes'])
    .select(['payments.paidAt as settledAt', 'payments.amountFen', 'orders.invoiceId'])
    .$narrowType<{ settledAt: NotNull }>()
    .orderBy('payments.paidAt', 'desc')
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
      sql<Fen>`sum(payments.amount_fen)::bigint`.as('amountFen'),
    ])
    .where('orders.accountId', '=', accountId)
    .where(IS_INVOICEABLE)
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
    .where(IS_INVOICEABLE)
    .where('orders.accountId', '=', accountId)
    .where('payments.paidAt', '>=', start)
    .where('payments.paidAt', '<', end)
    .limit(MAX_ORDERS_PER_INVOICE)
    .execute();
}

export async function listInvoiceOrders(
  { db }: Context,
  invoiceId: string,
): Promise<InvoiceOrder[]> {
  const { orderIds } = await db
    .selectFrom('invoices')
    .select('orderIds')
    .where('id', '=', invoiceId)
    .executeTakeFirstOrThrow(() => createInvoiceNotFoundError(invoiceId));

  return selectInvoiceOrders(db).where(isAnyOf('orders.id', orderIds)).execute();
}
