import type { Trip } from '@coldchain/contract';

import {
  lockCarrierOrder,
  recordHandlingEvent,
  toTrip,
  type StepReport,
} from '../../modules/dispatch';
import { startMonitoring } from '../../modules/monitoring';
import { sendMessage } from '../../modules/notifications';
import { runInTransaction, type CarrierContext } from '../../platform/context';
import { endTrip } from './end-trip';

/** Idempotent, so a carrier can retry after a lost response. */
export function recordTripStep(
  context: CarrierContext,
  orderId: string,
  report: StepReport,
): Promise<Trip> {
  return runInTransaction(context, async (transaction) => {
    const lockedOrder = await lockCarrierOrder(transaction, orderId);
    const order = await recordHandlingEvent(transaction, lockedOrder, report);
    if (!order) return toTrip(lockedOrder);

    const { pickedUpAt, unloadedAt } = order;
    if (report.kind === 'pickup' && pickedUpAt)
      await startMonitoring(transaction, order, pickedUpAt);
    if (!unloadedAt) return toTrip(order);

    const endedOrder = await endTrip(transaction, order);
    await sendMessage(transaction, order, 'unloaded', {
      deliveryException: order.deliveryException,
    });
    return toTrip(endedOrder);
  });
}
