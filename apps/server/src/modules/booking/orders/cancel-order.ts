import { runInTransaction, type Context } from '../../../platform/context';
import { assignCoupon } from '../coupons/coupons';
import { scheduleCancellationNotice } from './cancellation-notice';
import { MATCH_ORDER_JOB, scheduleOrderJobs } from './matching-jobs';
import { lockOrder } from './read-order';
import type { OrderRow } from './tables';
import { transitionOrder } from './write-order';

export function cancelOrder(context: Context, orderId: string): Promise<OrderRow> {
  return runInTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (order.status === 'cancelled') return order;

    const { actor } = transaction;
    const cancelledBy = actor.kind === 'member' ? actor.id : null;
    const cancelledOrder = await transitionOrder(transaction, order, 'cancelled', { cancelledBy });
    if (order.couponId) await assignCoupon(transaction, order.couponId, null);
    // The job withdraws any open offers, and frees the vehicle.
    await scheduleOrderJobs(transaction, MATCH_ORDER_JOB, [order]);
    await scheduleCancellationNotice(transaction, cancelledOrder);
    return cancelledOrder;
  });
}
