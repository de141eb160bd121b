/** Each step is idempotent, so a carrier can retry after a lost response. */
import { ApiError, type Stop, type Trip } from '@coldchain/contract';

import { runInTransaction, type CarrierContext } from '../../platform/context';
import { chargeOrder } from '../../modules/billing';
import {
  getStop,
  lockOrder,
  transitionOrder,
  updateOrder,
  type OrderRow,
} from '../../modules/booking';
import { applyMonitoringEdge } from '../../modules/monitoring';
import { sendMessage } from '../../modules/notifications';
import { assertCarrierOwnsOrder, moveVehicle, toTrip } from '../../modules/dispatch';

function updateTrip(
  context: CarrierContext,
  orderId: string,
  applyStep: (transaction: CarrierContext, order: OrderRow) => Promise<OrderRow>,
): Promise<Trip> {
  return runInTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    assertCarrierOwnsOrder(transaction, order);
    return toTrip(await applyStep(transaction, order));
  });
}

/** Stops are served in sequence, and only while the order is in transit. */
function updateNextStop(
  transaction: CarrierContext,
  order: OrderRow,
  stop: Stop,
): Promise<OrderRow> {
  if (order.status !== 'in_transit') {
    throw new ApiError('conflict', `Order status must be in_transit, but is ${order.status}`);
  }
  const nextStop = order.stops.find(({ unloadedAt }) => unloadedAt === null);
  if (nextStop && nextStop.seq !== stop.seq) {
    throw new ApiError('conflict', `Stop ${nextStop.seq} must be unloaded before stop ${stop.seq}`);
  }

  return updateOrder(transaction, order, { stops: order.stops.with(stop.seq - 1, stop) });
}

/** Fixes the final price. An order that costs nothing settles without a payment. */
async function completeDelivery(transaction: CarrierContext, order: OrderRow): Promise<OrderRow> {
  const unloadedAt = transaction.clock.now();
  const finalFen = order.quoteFen;

  const unloadedOrder = await transitionOrder(transaction, order, 'unloaded', {
    unloadedAt,
    finalFen,
  });
  await applyMonitoringEdge(transaction, order.id, unloadedAt);
  await chargeOrder(transaction, order, finalFen);
  await sendMessage(transaction, order, 'unloaded');

  return finalFen === 0 ? transitionOrder(transaction, unloadedOrder, 'settled') : unloadedOrder;
}

export function recordPickup(context: CarrierContext, orderId: string): Promise<Trip> {
  return updateTrip(context, orderId, async (transaction, order) => {
    if (order.pickedUpAt) return order;

    const pickedUpAt = transaction.clock.now();
    await applyMonitoringEdge(transaction, orderId, pickedUpAt);
    return transitionOrder(transaction, order, 'picked_up', { pickedUpAt });
  });
}

export function recordDeparture(context: CarrierContext, orderId: string): Promise<Trip> {
  return updateTrip(context, orderId, async (transaction, order) => {
    const hasDeparted = order.timeline.some(({ status }) => status === 'in_transit');
    return hasDeparted ? order : transitionOrder(transaction, order, 'in_transit');
  });
}

export function recordArrival(
  context: CarrierContext,
  orderId: string,
  seq: number,
): Promise<Trip> {
  return updateTrip(context, orderId, async (transaction, order) => {
    const stop = getStop(order, seq);
    if (stop.arrivedAt) return order;

    return updateNextStop(transaction, order, { ...stop, arrivedAt: transaction.clock.now() });
  });
}

export function recordUnloading(
  context: CarrierContext,
  orderId: string,
  seq: number,
): Promise<Trip> {
  return updateTrip(context, orderId, async (transaction, order) => {
    const stop = getStop(order, seq);
    if (stop.unloadedAt) return order;

    const now = transaction.clock.now();
    const unloadedStop = { ...stop, arrivedAt: stop.arrivedAt ?? now, unloadedAt: now };
    const updatedOrder = await updateNextStop(transaction, order, unloadedStop);
    if (order.vehicleId) await moveVehicle(transaction, order.vehicleId, stop.address);

    return seq === order.stops.length ? completeDelivery(transaction, updatedOrder) : updatedOrder;
  });
}
