import { ApiError, type OrderRequest } from '@coldchain/contract';
import {
  areStopPiecesValid,
  isAppointmentBeforePickup,
  type Instant,
  type PickupWindow,
} from '@coldchain/domain';
import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import type { OrderRow } from './tables';
import { updateOrder } from './write-order';

function assertValidAppointment(appointmentAt: Instant | undefined, window: PickupWindow): void {
  if (!isAppointmentBeforePickup(appointmentAt, window)) return;

  const message = `appointmentAt (${appointmentAt}) must be after windowStart (${window.windowStart})`;
  throw new ApiError('invalid_request', message);
}

export function assertValidDriverDetails(request: Omit<OrderRequest, 'expectedTotalFen'>): void {
  const stopPieces = map(request.stops, 'pieces');
  if (!areStopPiecesValid(stopPieces, request.pieces)) {
    const message = `stops[].pieces ${JSON.stringify(stopPieces)} must all be set and add up to pieces (${request.pieces})`;
    throw new ApiError('invalid_request', message);
  }
  assertValidAppointment(request.warehouseDelivery?.appointmentAt, request);
}

/** For a locked `order` with a new window. A `requestedAt` of undefined keeps the time, and null removes it. */
export async function changeAppointmentTime(
  transaction: Context,
  order: OrderRow,
  requestedAt: Instant | null = order.warehouseDelivery?.appointmentAt ?? null,
): Promise<OrderRow> {
  const { warehouseDelivery } = order;
  const appointmentAt = requestedAt ?? undefined;
  assertValidAppointment(appointmentAt, order);
  if (appointmentAt === warehouseDelivery?.appointmentAt) return order;

  if (!warehouseDelivery) {
    throw new ApiError(
      'invalid_request',
      `appointmentAt is set, but order ${order.id} has no warehouseDelivery`,
    );
  }
  return updateOrder(transaction, order, {
    warehouseDelivery: { ...warehouseDelivery, appointmentAt },
  });
}
