import type { AlertRecord } from '@coldchain/contract';
import { getGroupingRange, type Instant } from '@coldchain/domain';
import { sql } from 'kysely';
import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import { getOrderRow } from '../../booking';
import { ALERT_RECORD_COLUMNS } from './tables';

export async function listOrderAlerts(context: Context, orderId: string): Promise<AlertRecord[]> {
  const order = await getOrderRow(context, orderId);

  return context.db
    .selectFrom('alerts')
    .select(ALERT_RECORD_COLUMNS)
    .where('orderId', '=', order.id)
    .orderBy('seq')
    .execute();
}

interface AlertSelection {
  /** Selects the alerts that each condition is close enough to share. */
  conditions: { orderId: string; since: Instant }[];
  alertIds?: string[];
}

/** Oldest first. */
export async function listRelatedAlerts(
  { db }: Context,
  { conditions, alertIds = [] }: AlertSelection,
): Promise<(AlertRecord & { orderId: string })[]> {
  const ranges = conditions.map(({ since }) => getGroupingRange(since));

  const { rows } = await sql<AlertRecord & { orderId: string }>`
    select alert.*
    from unnest(
      ${map(conditions, 'orderId')}::uuid[],
      ${map(ranges, 'from')}::timestamptz[],
      ${map(ranges, 'to')}::timestamptz[]
    ) as condition (order_id, from_at, to_at)
    cross join lateral (
      select * from alerts
      where order_id = condition.order_id and since between from_at and to_at
      order by since
    ) as alert
    union
    select * from alerts where id = any(${alertIds})
    order by seq
  `.execute(db);
  return rows;
}

/** The id of each order's newest alert of each kind. */
export async function listLatestAlertIds({ db }: Context, orderIds: string[]): Promise<string[]> {
  if (orderIds.length === 0) return [];

  const alerts = await db
    .selectFrom('alerts')
    .select('id')
    .distinctOn(['orderId', 'kind'])
    .where(isAnyOf('orderId', orderIds))
    .orderBy('orderId')
    .orderBy('kind')
    .orderBy('seq', 'desc')
    .execute();
  return map(alerts, 'id');
}
