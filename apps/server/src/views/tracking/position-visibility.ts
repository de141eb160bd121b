import type { Position } from '@coldchain/contract';
import { addMs, computeHaversineKm, MINUTE } from '@coldchain/domain';

import type { OrderRow } from '../../modules/booking';

const PRIVACY_RADIUS_KM = 2;
/** The time assumed for the vehicle to leave an address after loading or unloading. */
const DEPARTURE_DURATION = 15 * MINUTE;

/**
 * Whether `position` would reveal the pickup or another stop to the consignee of `stopSeq`.
 * Distance covers an arrival that is not reported; time covers an address with approximate
 * coordinates.
 */
export function isAtOtherAddress(
  { pickup, pickedUpAt, stops }: OrderRow,
  stopSeq: number,
  position: Position,
): boolean {
  const otherStops = stops.filter(({ seq }) => seq !== stopSeq);
  const isWithinRadius = [pickup, ...otherStops.map(({ address }) => address)].some(
    (point) => computeHaversineKm(point, position) < PRIVACY_RADIUS_KM,
  );
  const isUnloading = otherStops.some(({ arrivedAt, unloadedAt }) => arrivedAt && !unloadedAt);
  const isBeforeDeparture = [pickedUpAt, ...otherStops.map(({ unloadedAt }) => unloadedAt)].some(
    (handledAt) => handledAt && position.at < addMs(handledAt, DEPARTURE_DURATION),
  );
  return isWithinRadius || isUnloading || isBeforeDeparture;
}
