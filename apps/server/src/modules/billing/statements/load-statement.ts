import { ApiError, type MemberName } from '@coldchain/contract';
import {
  buildStatementRows,
  getMonthRange,
  type LedgerEntry,
  type Month,
  type StatementOrder,
  type StatementRow,
} from '@coldchain/domain';
import { sql } from 'kysely';
import chunk from 'lodash/chunk';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import type { ShipperContext } from '../../../platform/context';
import type { OrderRow } from '../../booking';
import { listMemberNames } from '../../identity';
import { loadCompensations, type Compensation } from './load-compensations';
import { loadEntries } from './load-entries';
import { loadUnpaidOrders, type OrderLabels, type UnpaidRow } from './load-unpaid-orders';

/** Bounds the memory of one request. */
const MAX_STATEMENT_ROWS = 20_000;
/** Bounds the time for which one batch blocks the event loop. */
const ORDERS_PER_BATCH = 1000;

type OrderDetails = OrderLabels & Pick<OrderRow, 'seq' | 'bookedBy' | 'isInvoiceable'>;
type DetailedOrder = StatementOrder & OrderDetails & { invoiceTitle: string | null };
export type DetailedRow = StatementRow<DetailedOrder>;

export interface Statement {
  month: Month;
  rows: DetailedRow[];
  entries: LedgerEntry[];
  compensations: Compensation[];
  memberNames: MemberName[];
  unpaidOrders: UnpaidRow[];
}

/** A truncated statement would have wrong totals, so an oversized one is refused. */
function assertWithinLimit(rowCount: number, month: Month): void {
  if (rowCount > MAX_STATEMENT_ROWS) {
    throw new ApiError('payload_too_large', `Month ${month} exceeds ${MAX_STATEMENT_ROWS} rows`);
  }
}

/** The orders that can have a row in `month` without a payment or a refund. */
async function listFreeOrAdjustedOrderIds(
  { db, accountId }: ShipperContext,
  month: Month,
): Promise<string[]> {
  const { start, end } = getMonthRange(month);
  const adjustedOrders = db
    .selectFrom('charges')
    .select('orderId as id')
    .where('accountId', '=', accountId)
    .where('originalChargeId', 'is not', null)
    .where('createdAt', '>=', start)
    .where('createdAt', '<', end);
  const orders = await db
    .selectFrom('orders')
    .select('id')
    .where('accountId', '=', accountId)
    .where('finalFen', '=', sql.lit(0))
    .where('chargedAt', '>=', start)
    .where('chargedAt', '<', end)
    .union(adjustedOrders)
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
      booked_by, is_invoiceable, invoices.state as invoice_state, invoices.title as invoice_title,
      invoices.last_charge_seq as last_invoiced_seq,
      (
        select json_agg(json_build_object('seq', seq, 'amountFen', amount_fen, 'at', to_instant(created_at)))
        from charges where order_id = orders.id and original_charge_id is not null
      ) as adjustments,
      -- An order that costs nothing settles without a payment.
      case
        when final_fen = 0 then charged_at
        when charged_fen = 0 and settlement.paid_at is null
          then (select max(created_at) from charges where order_id = orders.id)
        else settlement.paid_at
      end as settled_at
    from unnest(${orderIds}::uuid[]) as requested (id)
    cross join lateral (select * from orders where id = requested.id limit 1) as orders
    left join lateral (
      select paid_at from allocations where order_id = orders.id and kind = 'settlement' limit 1
    ) as settlement on true
    left join lateral (
      select state, title, last_charge_seq from invoices where id = orders.invoice_id limit 1
    ) as invoices on true
  `.execute(db);
  return rows;
}

export async function loadStatement(context: ShipperContext, month: Month): Promise<Statement> {
  const entries = await loadEntries(context, month, MAX_STATEMENT_ROWS + 1);
  for (const count of Object.values(countBy(entries, 'kind'))) assertWithinLimit(count, month);
  const compensations = await loadCompensations(context, month, MAX_STATEMENT_ROWS + 1);
  assertWithinLimit(compensations.length, month);
  const entriesByOrderId = groupBy(entries, 'orderId');
  const orderIds = union(
    Object.keys(entriesByOrderId),
    await listFreeOrAdjustedOrderIds(context, month),
  );

  const rows: DetailedRow[] = [];
  for (const batchIds of chunk(orderIds, ORDERS_PER_BATCH)) {
    const batchEntries = batchIds.flatMap((orderId) => entriesByOrderId[orderId] ?? []);
    const orders = await loadOrders(context, batchIds);
    rows.push(...buildStatementRows(month, orders, batchEntries));
  }
  const memberNames = await listMemberNames(context, context.accountId);
  return {
    month,
    memberNames,
    entries,
    compensations,
    unpaidOrders: await loadUnpaidOrders(context, month),
    rows: sortBy(rows, ({ order }) => order.seq),
  };
}
