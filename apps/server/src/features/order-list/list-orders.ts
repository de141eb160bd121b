import type { OrderListQuery, OrderSummary, Page } from '@coldchain/contract';

import type { ShipperContext } from '../../platform/context';
import { fetchPage } from '../../platform/database/rows';
import { listPredicates } from './order-predicates';
import { buildSummaries, SUMMARY_COLUMNS } from './order-summaries';

export async function listOrders(
  context: ShipperContext,
  query: OrderListQuery,
): Promise<Page<OrderSummary>> {
  const matchingOrders = context.db
    .selectFrom('orders')
    .select(SUMMARY_COLUMNS)
    .where((eb) => eb.and([eb('userId', '=', context.userId), ...listPredicates(query)]));
  const page = await fetchPage(matchingOrders, { table: 'orders', direction: 'desc' }, query);

  return { ...page, items: await buildSummaries(context, page.items) };
}
