import { hasSilentSensor, isOnBoard, ORDER_STATUSES, type Instant } from '@coldchain/domain';
import groupBy from 'lodash/groupBy';

import type { Context } from '../../../platform/context';
import { listRecordSensors } from './record-sensors';

/**
 * The orders on board that have a silent sensor, of all or only of `orderId`. Only an order with a
 * silence alert can, so the readings of all others stay unread.
 */
export async function listSilentOrderIds(context: Context, orderId?: string): Promise<string[]> {
  const { db, clock } = context;
  const orders = await db
    .selectFrom('orders')
    .select(['id', 'pickedUpAt', 'unloadedAt', 'transferredAt'])
    .where((eb) => eb.and({ id: orderId }))
    .where('status', 'in', ORDER_STATUSES.filter(isOnBoard))
    .where('id', 'in', db.selectFrom('alerts').select('orderId').where('kind', '=', 'silence'))
    .$narrowType<{ pickedUpAt: Instant }>()
    .execute();
  const sensorsByOrderId = groupBy(await listRecordSensors(context, orders), 'orderId');

  return orders
    .filter((order) =>
      hasSilentSensor({ ...order, sensors: sensorsByOrderId[order.id] ?? [] }, clock.now()),
    )
    .map(({ id }) => id);
}
