import { ApiError } from '@coldchain/contract';
import {
  buildStatementRows,
  getMonthRange,
  listLedgerEntries,
  type Instant,
  type LedgerEntry,
  type Month,
  type StatementOrder,
  type StatementRow,
} from '@coldchain/domain';
import { sql } from 'kysely';

import type { ShipperContext } from '../../platform/context';
import { isAnyOf } from '../../platform/database/rows';
import type { OrderRow } from '../orders/tables';

/** Bounds the memory of one request. */
const MAX_STATEMENT_ROWS = 20_000;

/** An order that costs nothing settles at unloading, without a payment. */
const SETTLED_AT = sql<Instant | null>`
  case when orders.final_fen = 0 then orders.unloaded_at else payments.paid_at end`;

type OrderDetails = Pick<OrderRow, 'number' | 'reference' | 'serviceType' | 'cityCodes' | 'plate'>;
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

async function loadEntries({ db, userId }: ShipperContext, month: Month): Promise<LedgerEntry[]> {
  const { start, end } = getMonthRange(month);
  const payments = await db
    .selectFrom('payments')
    .select(['orderId', 'orderNumber', 'providerRef', 'paidFen', 'paidAt', 'refundedAt'])
    .where('userId', '=', userId)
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

async function listFreeOrderIds({ db, userId }: ShipperContext, month: Month): Promise<string[]> {
  const { start, end } = getMonthRange(month);
  const orders = await db
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', userId)
    .where('finalFen', '=', sql.lit(0))
    .where('unloadedAt', '>=', start)
    .where('unloadedAt', '<', end)
    .limit(MAX_STATEMENT_ROWS + 1)
    .execute();

  assertWithinLimit(orders.length, month);
  return orders.map(({ id }) => id);
}

function loadOrders({ db }: ShipperContext, orderIds: string[]): Promise<DetailedOrder[]> {
  return db
    .selectFrom('orders')
    .leftJoin('payments', (join) =>
      join.onRef('payments.orderId', '=', 'orders.id').on('payments.state', '=', 'paid'),
    )
    .leftJoin('invoices', 'invoices.id', 'orders.invoiceId')
    .select(['orders.id', 'number', 'reference', 'serviceType', 'cityCodes', 'plate', 'priceLines'])
    .select(['invoices.state as invoiceState', 'invoices.title as invoiceTitle'])
    .select(SETTLED_AT.as('settledAt'))
    .where(isAnyOf('orders.id', orderIds))
    .orderBy('orders.seq')
    .execute();
}

export async function loadStatement(context: ShipperContext, month: Month): Promise<Statement> {
  const entries = await loadEntries(context, month);
  const freeOrderIds = await listFreeOrderIds(context, month);
  const orderIds = [...entries.map(({ orderId }) => orderId), ...freeOrderIds];
  const orders = await loadOrders(context, orderIds);

  return { month, entries, rows: buildStatementRows(month, orders, entries) };
}
