import { ApiError } from '@coldchain/contract';
import {
  canTransition,
  listOrderActions,
  type OrderAction,
  type OrderStatus,
} from '@coldchain/domain';

import type { OrderRow } from './tables';

export function assertTransition(order: OrderRow, status: OrderStatus): void {
  if (!canTransition(order.status, status)) {
    throw new ApiError('conflict', `Order status cannot change from ${order.status} to ${status}`);
  }
}

export function assertActionAllowed(order: OrderRow, action: OrderAction): void {
  if (!listOrderActions(order).includes(action)) {
    throw new ApiError('conflict', `Action ${action} is not allowed on this ${order.status} order`);
  }
}

export function assertOrderStatus({ status }: OrderRow, ...allowedStatuses: OrderStatus[]): void {
  if (allowedStatuses.includes(status)) return;

  const message = `Order status must be ${allowedStatuses.join(' or ')}, but is ${status}`;
  throw new ApiError('conflict', message);
}
