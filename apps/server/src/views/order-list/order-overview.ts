import { MAX_OVERVIEW_ORDERS, ORDER_SUMMARY_FIELDS, type OrderOverview } from '@coldchain/contract';
import { ATTENTION_FILTERS } from '@coldchain/domain';
import { sql } from 'kysely';

import type { ShipperContext } from '../../platform/context';
import { PREDICATES_BY_FILTER } from './order-predicates';

const COUNTED_FILTERS = ['active', ...ATTENTION_FILTERS] as const;

function countOrders({ db, accountId }: ShipperContext): Promise<OrderOverview['counts']> {
  const counts = COUNTED_FILTERS.map((filter) =>
    sql<number>`(
      select count(*) from orders where account_id = ${accountId} and ${PREDICATES_BY_FILTER[filter]}
    )`.as(filter),
  );
  return db.selectNoFrom(counts).executeTakeFirstOrThrow();
}

function listMostUrgentOrders(context: ShipperContext): Promise<OrderOverview['activeOrders']> {
  return context.db
    .selectFrom('orders')
    .select([...ORDER_SUMMARY_FIELDS, PREDICATES_BY_FILTER.alerts.as('hasOpenAlert')])
    .where('accountId', '=', context.accountId)
    .where(PREDICATES_BY_FILTER.active)
    .orderBy(PREDICATES_BY_FILTER.alerts, 'desc')
    .orderBy(PREDICATES_BY_FILTER.noShow, 'desc')
    .orderBy(sql`arrival_risk is null`)
    .orderBy(PREDICATES_BY_FILTER.weightChanges, (direction) => direction.desc().nullsLast())
    .orderBy(PREDICATES_BY_FILTER.unmatched, 'desc')
    .orderBy(PREDICATES_BY_FILTER.deliveryExceptions, 'desc')
    .orderBy(PREDICATES_BY_FILTER.unpaid, 'desc')
    .orderBy('hasException', 'desc')
    .orderBy('seq', 'desc')
    .limit(MAX_OVERVIEW_ORDERS)
    .execute();
}

export async function getOrderOverview(context: ShipperContext): Promise<OrderOverview> {
  const [counts, activeOrders] = await Promise.all([
    countOrders(context),
    listMostUrgentOrders(context),
  ]);
  return { counts, activeOrders };
}
