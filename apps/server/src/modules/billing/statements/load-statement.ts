import { ApiError } from '@coldchain/contract';
import {
  buildStatementRows,
  getMonthRange,
  listLedgerEntries,
  type LedgerEntry,
  type Month,
  type StatementOrder,
  type StatementRow,
} from '@coldchain/domain';
import { sql } from 'kysely';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import type { ShipperContext } from '../../../platform/context';
import type { OrderRow } from '../../booking';

/** Bounds the memory of one request. */
const MAX_STATEMENT_ROWS = 20_000;
/** Bounds the time for which one batch blocks the event loop. */
const ORDERS_PER_BATCH = 1000;

type OrderDetails = Pick<
  OrderRow,
  'seq' | 'number' | 'reference' | 'serviceType' | 'cityCodes' | 'plate'
>;
type DetailedOrder = StatementOrder & OrderDetails & { invoiceTitle: string | null };
export type DetailedRow = StatementRow<DetailedOrder>;

export interface Statement {
  month: Month;
  rows: DetailedRow[];
  entries: LedgerEntry[];
}

/** A truncated statement would have wrong totals, so an oversized one is refused. */
function assertWithinLimit(rowCount: number, month: Month): void {
  if (rowCount > MAX_STATEMENT_ROWS) {
    throw new ApiError('payload_too_large', `Month ${month} exceeds ${MAX_STATEMENT_ROWS} rows`);
  }
}

async function loadEntries(
  { db, accountId }: ShipperContext,
  month: Month,
): Promise<LedgerEntry[]> {
  const { start, end } = getMonthRange(month);
  const payments = await db
    .selectFrom('payments')
    .select(['orderId', 'orderNumber', 'providerRef', 'paidFen', 'paidAt', 'refundedAt'])
    .where('accountId', '=', accountId)
    .where((eb) =>
      eb.or([
        eb('paidAt', '>=', start).and('paidAt', '<', end),
        eb('refundedAt', '>=', start).and('refundedAt', '<', end),
      ]),
    )
    .limit(MAX_STATEMENT_ROWS + 1)
    .execute();

  assertWithinLimit(payments.length, month);
  return listLedgerEntries(month, payments);
}

async function listFreeOrderIds(
  { db, accountId }: ShipperContext,
  month: Month,
): Promise<string[]> {
  const { start, end } = getMonthRange(month);
  const orders = await db
    .selectFrom('orders')
    .select('id')
    .where('accountId', '=', accountId)
    .where('finalFen', '=', sql.lit(0))
    .where('unloadedAt', '>=', start)
    .where('unloadedAt', '<', end)
    .limit(MAX_STATEMENT_ROWS + 1)
    .execute();

  assertWithinLimit(orders.length, month);
  return orders.map(({ id }) => id);
}

/**
 * `limit` makes each join one index lookup per order. Row-level security hides the shipper's row
 * count from the planner, so with plain joins it can compare each order with all of her payments.
 */
async function loadOrders({ db }: ShipperContext, orderIds: string[]): Promise<DetailedOrder[]> {
  const { rows } = await sql<DetailedOrder>`
    select orders.id, seq, number, reference, service_type, city_codes, plate, price_lines,
      invoices.state as invoice_state, invoices.title as invoice_title,
      -- An order that costs nothing settles at unloading, without a payment.
      case when final_fen = 0 then unloaded_at else payments.paid_at end as settled_at
    from unnest(${orderIds}::uuid[]) as requested (id)
    cross join lateral (select * from orders where id = requested.id limit 1) as orders
    left join lateral (
      select paid_at from payments where order_id = orders.id and state = 'paid' limit 1
    ) as payments on true
    left join lateral (
      select state, title from invoices where id = orders.invoice_id limit 1
    ) as invoices on true
  `.execute(db);
  return rows;
}

export async function loadStatement(context: ShipperContext, month: Month): Promise<Statement> {
  const entries = await loadEntries(context, month);
  const entriesByOrderId = groupBy(entries, 'orderId');
  const orderIds = union(Object.keys(entriesByOrderId), await listFreeOrderIds(context, month));

  const rows: DetailedRow[] = [];
  for (const batchIds of chunk(orderIds, ORDERS_PER_BATCH)) {
    const batchEntries = batchIds.flatMap((orderId) => entriesByOrderId[orderId] ?? []);
    rows.push(...buildStatementRows(month, await loadOrders(context, batchIds), batchEntries));
  }
  return { month, entries, rows: sortBy(rows, ({ order }) => order.seq) };
}
