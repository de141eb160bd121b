/** In this file, a null `stopSeq` names the pickup. */
import type { Instant } from '../../common/time';
import { hasTripEnded, type OrderStatus } from './order-status';

export const CHANGE_KINDS = ['address', 'weight'] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

export const CHANGE_STATES = ['proposed', 'accepted', 'declined', 'withdrawn', 'lapsed'] as const;
export type ChangeState = (typeof CHANGE_STATES)[number];

export const MAX_CHANGES_PER_KIND = 20;

interface OrderProgress {
  status: OrderStatus;
  pickedUpAt: Instant | null;
  stops: { arrivedAt: Instant | null; unloadedAt: Instant | null }[];
}

export function canEditContact(order: OrderProgress, stopSeq: number | null): boolean {
  const handledAt = stopSeq === null ? order.pickedUpAt : order.stops[stopSeq - 1]?.unloadedAt;
  return !hasTripEnded(order.status) && handledAt === null;
}

export function canChangeAddress(order: OrderProgress, stopSeq: number | null): boolean {
  const reachedAt = stopSeq === null ? order.pickedUpAt : order.stops[stopSeq - 1]?.arrivedAt;
  return !hasTripEnded(order.status) && reachedAt === null;
}

export function canChangeWeight({ status, stops }: OrderProgress): boolean {
  const hasCarrier = status !== 'pending_match' && !hasTripEnded(status);
  return hasCarrier && stops.every(({ unloadedAt }) => unloadedAt === null);
}
