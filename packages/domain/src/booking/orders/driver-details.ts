import sum from 'lodash/sum';

import type { Instant } from '../../common/time';
import type { PickupWindow } from './shipment';

/** Either no stop states its pieces, or all do and they add up to `totalPieces`. */
export function areStopPiecesValid(
  stopPieces: readonly (number | undefined)[],
  totalPieces: number,
): boolean {
  if (stopPieces.every((pieces) => pieces === undefined)) return true;
  return !stopPieces.includes(undefined) && sum(stopPieces) === totalPieces;
}

/** Null if `order` has several stops and does not divide its pieces among them. */
export function findStopPieces(
  order: { pieces: number; stops: readonly unknown[] },
  stop: { pieces?: number },
): number | null {
  return order.stops.length === 1 ? order.pieces : (stop.pieces ?? null);
}

export function isAppointmentBeforePickup(
  appointmentAt: Instant | undefined,
  { windowStart }: Pick<PickupWindow, 'windowStart'>,
): boolean {
  return appointmentAt !== undefined && appointmentAt <= windowStart;
}
