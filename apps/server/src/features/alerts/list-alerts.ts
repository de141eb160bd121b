import type { Alert } from '@coldchain/domain';

import type { ShipperContext } from '../../platform/context';
import { getOrderRow } from '../orders/read-order';

export async function listOrderAlerts(context: ShipperContext, orderId: string): Promise<Alert[]> {
  const order = await getOrderRow(context, orderId);

  return context.db
    .selectFrom('alerts')
    .select(['id', 'kind', 'sensorId', 'celsius', 'since', 'late'])
    .where('orderId', '=', order.id)
    .orderBy('seq')
    .execute();
}
