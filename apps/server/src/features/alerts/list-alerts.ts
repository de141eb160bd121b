import type { AlertRecord } from '@coldchain/contract';

import type { ShipperContext } from '../../platform/context';
import { getOrderRow } from '../orders/read-order';
import { ALERT_RECORD_COLUMNS } from './tables';

export async function listOrderAlerts(
  context: ShipperContext,
  orderId: string,
): Promise<AlertRecord[]> {
  const order = await getOrderRow(context, orderId);

  return context.db
    .selectFrom('alerts')
    .select(ALERT_RECORD_COLUMNS)
    .where('orderId', '=', order.id)
    .orderBy('seq')
    .execute();
}
