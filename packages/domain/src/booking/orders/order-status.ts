export const ORDER_STATUSES = [
  'pending_match',
  'matched',
  'picked_up',
  'in_transit',
  'unloaded',
  'settled',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

const TRANSITIONS: Record<OrderStatus, readonly OrderStatus[]> = {
  pending_match: ['matched', 'cancelled'],
  matched: ['picked_up', 'pending_match', 'cancelled'],
  // Operations can close a trip whose departure was never reported.
  picked_up: ['in_transit', 'unloaded'],
  in_transit: ['unloaded'],
  unloaded: ['settled'],
  settled: [],
  cancelled: [],
};

/** False if `from` is a status from a newer server. */
export function canTransition(from: OrderStatus, to: OrderStatus): boolean {
  return from in TRANSITIONS && TRANSITIONS[from].includes(to);
}

/** A status from a newer server counts as active. */
export function isActive(status: OrderStatus): boolean {
  return status !== 'settled' && status !== 'cancelled';
}

export function isOnBoard(status: OrderStatus): boolean {
  return status === 'picked_up' || status === 'in_transit';
}

export function hasTripEnded(status: OrderStatus): boolean {
  return status === 'unloaded' || !isActive(status);
}

/** The statuses of an order that is not cancelled, in sequence. */
export const PROGRESS_STATUSES = ORDER_STATUSES.filter((status) => status !== 'cancelled');

export const ORDER_FILTERS = ['all', 'active', 'completed', 'cancelled'] as const;
export type OrderFilter = (typeof ORDER_FILTERS)[number];

export const STATUSES_BY_FILTER: Record<OrderFilter, readonly OrderStatus[]> = {
  all: ORDER_STATUSES,
  active: ORDER_STATUSES.filter(isActive),
  completed: ['settled'],
  cancelled: ['cancelled'],
};
