import {
  DEFAULT_PAGE_SIZE,
  type OrderListQuery,
  type OrderSummary,
  type Page,
} from '@coldchain/contract';
import { sql } from 'kysely';

import type { ShipperContext } from '../../platform/context';
import type { JsonText } from '../../platform/http/routes';
import { listPredicates } from './order-predicates';

/** The most frequent read, so the reply passes from PostgreSQL to the client without being parsed. */
export async function listOrders(
  { db, userId }: ShipperContext,
  query: OrderListQuery,
): Promise<JsonText<Page<OrderSummary>>> {
  const { cursor = Number.MAX_SAFE_INTEGER, limit = DEFAULT_PAGE_SIZE } = query;
  const predicates = [sql`user_id = ${userId} and seq < ${cursor}`, ...listPredicates(query)];
  // With a parameter here, PostgreSQL would plan the statement again on every call.
  const pageSize = sql.lit(limit);

  const { rows } = await sql<{ page: string }>`
    select json_build_object(
      'items', coalesce((array_agg(summary))[:${pageSize}], '{}'),
      'nextCursor', case when count(*) > ${pageSize} then (array_agg(seq))[${pageSize}] end
    )::text as page
    from (
      select seq, summary from orders
      where ${sql.join(predicates, sql` and `)}
      order by seq desc
      limit ${pageSize} + 1
    ) as newest
  `.execute(db);
  return String(rows[0]?.page);
}
