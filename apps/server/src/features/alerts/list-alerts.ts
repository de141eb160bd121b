import type { AlertRecord } from '@coldchain/contract';

import type { ShipperContext } from '../../platform/context';
import { getOrderRow } from '../orders/read-order';

export async function listOrderAlerts(
  context: ShipperContext,
  orderId: string,
): Promise<AlertRecord[]> {
  const order = await getOrderRow(context, orderId);

  return context.db
    .selectFrom('alerts')
    .select([
      'id',
      'kind',
      'sensorId',
      'celsius',
      'since',
      'late',
      'raisedAt',
      'acknowledgedAt',
      'acknowledgementNote',
    ])
    .where('orderId', '=', order.id)
    .orderBy('seq')
    .execute();
}
