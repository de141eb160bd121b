import type { OrderListQuery, OrderSummary, Page } from '@coldchain/contract';
import { isOnBoard, STATUSES_BY_FILTER } from '@coldchain/domain';

import type { ShipperContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/rows';
import { findLatestReadings } from '../telemetry/latest-readings';

const SUMMARY_COLUMNS = [
  'seq',
  'id',
  'number',
  'reference',
  'status',
  'matchNotice',
  'hasException',
  'serviceType',
  'tempBand',
  'cityCodes',
  'quoteFen',
  'windowStart',
  'pickedUpAt',
  'createdAt',
] as const;

export async function listOrders(
  context: ShipperContext,
  { filter = 'all', ...pageQuery }: OrderListQuery,
): Promise<Page<OrderSummary>> {
  const query = context.db
    .selectFrom('orders')
    .select(SUMMARY_COLUMNS)
    .where('userId', '=', context.userId)
    .$if(filter !== 'all', (orders) => orders.where('status', 'in', STATUSES_BY_FILTER[filter]));
  const page = await fetchPage(query, { table: 'orders', direction: 'desc' }, pageQuery);

  const onBoardIds = page.items.filter(({ status }) => isOnBoard(status)).map(({ id }) => id);
  const readingsByOrderId = await findLatestReadings(context, onBoardIds);

  return mapPage(page, ({ seq: _seq, ...summary }) => ({
    ...summary,
    latestReadings: readingsByOrderId[summary.id] ?? [],
  }));
}
