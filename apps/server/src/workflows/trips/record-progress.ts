import type { Trip } from '@coldchain/contract';
import type { Instant } from '@coldchain/domain';

import { chargeOrder } from '../../modules/billing';
import { lockOrder, transitionOrder, updateOrder, type OrderRow } from '../../modules/booking';
import {
  assertCarrierOwnsOrder,
  recordHandlingEvent,
  toTrip,
  type StepReport,
} from '../../modules/dispatch';
import { applyMonitoringEdge, startMonitoring } from '../../modules/monitoring';
import { sendMessage } from '../../modules/notifications';
import { runInTransaction, type CarrierContext } from '../../platform/context';

/** Fixes the final price. An order that costs nothing settles without a payment. */
async function completeDelivery(
  transaction: CarrierContext,
  order: OrderRow,
  unloadedAt: Instant,
): Promise<OrderRow> {
  const finalFen = order.quoteFen;

  const unloadedOrder = await updateOrder(transaction, order, { finalFen });
  await applyMonitoringEdge(transaction, order.id, unloadedAt);
  await chargeOrder(transaction, order, finalFen);
  await sendMessage(transaction, order, 'unloaded', { deliveryException: order.deliveryException });

  return finalFen === 0 ? transitionOrder(transaction, unloadedOrder, 'settled') : unloadedOrder;
}

/** Idempotent, so a carrier can retry after a lost response. */
export function recordTripStep(
  context: CarrierContext,
  orderId: string,
  report: StepReport,
): Promise<Trip> {
  return runInTransaction(context, async (transaction) => {
    const lockedOrder = await lockOrder(transaction, orderId);
    assertCarrierOwnsOrder(transaction, lockedOrder);

    const order = await recordHandlingEvent(transaction, lockedOrder, report);
    if (!order) return toTrip(lockedOrder);

    const { pickedUpAt, unloadedAt } = order;
    if (report.kind === 'pickup' && pickedUpAt)
      await startMonitoring(transaction, orderId, pickedUpAt);
    return toTrip(unloadedAt ? await completeDelivery(transaction, order, unloadedAt) : order);
  });
}
