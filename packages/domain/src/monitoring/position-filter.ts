/** Receivers sometimes report a place that the vehicle cannot have reached. */
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import { computeHaversineKm, type Point } from '../common/geometry';
import { getElapsedMs, HOUR, type Instant } from '../common/time';

export type TimedPoint = Point & { at: Instant };

interface TripStart {
  pickup: Point;
  pickedUpAt: Instant | null;
}

/** How many of the newest positions `findLatestPlausiblePosition` needs. */
export const POSITION_HISTORY_LENGTH = 20;

const MAX_SPEED_KMH = 150;
const POSITION_TOLERANCE_KM = 1;
/** This many consistent positions in a row prove that it was the earlier ones that were wrong. */
export const POSITIONS_TO_CONFIRM_JUMP = 5;

/** A box around the mainland and Hainan. */
export function isInServiceArea({ lat, lng }: Point): boolean {
  return lat >= 15 && lat <= 54 && lng >= 73 && lng <= 136;
}

export function isReachable(from: TimedPoint, to: TimedPoint): boolean {
  const hours = Math.abs(getElapsedMs(from.at, to.at)) / HOUR;
  return computeHaversineKm(from, to) <= POSITION_TOLERANCE_KM + MAX_SPEED_KMH * hours;
}

/** After a transfer, only the new vehicle's positions count. Until it reports, loaded goods are where they were. */
export function selectCurrentVehiclePositions<Position extends TimedPoint>(
  positions: Position[],
  { pickedUpAt, transferredAt }: Record<'pickedUpAt' | 'transferredAt', Instant | null>,
): Position[] {
  if (transferredAt === null) return positions;

  const laterPositions = positions.filter(({ at }) => at > transferredAt);
  const wasLoaded = pickedUpAt !== null && pickedUpAt <= transferredAt;
  return laterPositions.length === 0 && wasLoaded ? positions : laterPositions;
}

/** The newest of `positions` that is not a jump. The pickup decides between two that disagree. */
export function findLatestPlausiblePosition<Position extends TimedPoint>(
  positions: readonly Position[],
  { pickup, pickedUpAt }: TripStart,
): Position | null {
  const fitsPickup = (position: Position): boolean =>
    pickedUpAt !== null && isReachable({ ...pickup, at: pickedUpAt }, position);
  let accepted: Position | null = null;
  let jumps: Position[] = [];

  for (const position of sortBy(positions, 'at')) {
    const lastJump = jumps.at(-1);
    jumps = lastJump && isReachable(lastJump, position) ? [...jumps, position] : [position];

    const isPlausible: boolean =
      accepted === null ||
      isReachable(accepted, position) ||
      (fitsPickup(position) && !fitsPickup(accepted)) ||
      jumps.length >= POSITIONS_TO_CONFIRM_JUMP;
    if (isPlausible) [accepted, jumps] = [position, []];
  }
  return accepted;
}

/**
 * Returns a function that takes each further position, and returns the latest plausible one if that
 * has changed. This can be a newer position, whose jump the further one has confirmed.
 */
export function createPositionFilter(
  trip: TripStart,
  recentPositions: readonly TimedPoint[],
): (position: TimedPoint) => TimedPoint | null {
  let history = recentPositions;

  return (position) => {
    const previous = findLatestPlausiblePosition(history, trip);
    history = sortBy(unionBy(history, [position], 'at'), 'at').slice(-POSITION_HISTORY_LENGTH);
    const latest = findLatestPlausiblePosition(history, trip);
    return latest && latest !== previous && latest.at >= position.at ? latest : null;
  };
}
