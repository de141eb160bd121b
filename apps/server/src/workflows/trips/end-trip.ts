import { chargeOrder } from '../../modules/billing';
import { transitionOrder, type OrderRow } from '../../modules/booking';
import { stopMonitoring } from '../../modules/monitoring';
import type { Context } from '../../platform/context';

/**
 * Stops monitoring an order that has become `unloaded`, and fixes its final price. An order that costs
 * nothing settles without a payment. `order` must be locked in `transaction`.
 */
export async function endTrip(transaction: Context, order: OrderRow): Promise<OrderRow> {
  await stopMonitoring(transaction, order.id, order.unloadedAt ?? transaction.clock.now());
  const chargedOrder = await chargeOrder(transaction, order, order.quoteFen);

  return order.quoteFen === 0
    ? transitionOrder(transaction, chargedOrder, 'settled')
    : chargedOrder;
}
