import type { FrequentRoute } from '@coldchain/contract';
import { sql } from 'kysely';

import type { ShipperContext } from '../../../platform/context';
import { toOrder } from '../orders/read-order';
import type { OrderRow } from '../orders/tables';

const RECENT_ORDER_COUNT = 200;
const MAX_ROUTES = 3;

/** Orders share a route if they have the same service and the same addresses in the same order. */
export async function listFrequentRoutes({
  db,
  accountId,
}: ShipperContext): Promise<FrequentRoute[]> {
  const { rows } = await sql<OrderRow & { orderCount: number }>`
    with recent_orders as (
      select seq, status, service_type, city_codes, pickup, stops
      from orders
      where account_id = ${accountId}
      order by seq desc
      limit ${sql.lit(RECENT_ORDER_COUNT)}
    ), routes as (
      select count(*) as order_count, max(seq) as latest_seq
      from recent_orders
      where status <> 'cancelled'
      group by
        service_type, city_codes, pickup -> 'text', jsonb_path_query_array(stops, '$[*].address.text')
      order by order_count desc, latest_seq desc
      limit ${sql.lit(MAX_ROUTES)}
    )
    select orders.*, order_count
    from routes
    join orders on orders.account_id = ${accountId} and orders.seq = latest_seq
    order by order_count desc, latest_seq desc
  `.execute(db);

  return rows.map((row) => ({ orderCount: row.orderCount, latestOrder: toOrder(row) }));
}
