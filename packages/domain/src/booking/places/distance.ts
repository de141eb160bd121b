import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { computeHaversineKm, type Point } from '../../common/geometry';
import type { Place } from './place';
import { addRestTimeToLegs, computeTruckDrivingSec } from './truck-pace';

/** `durationSec` is a car's driving time. */
export interface Leg {
  distanceKm: number;
  durationSec: number;
  estimated: boolean;
}

/** The durations are a truck's, with rests and without handling. */
export interface RouteDistance {
  distanceKm: number;
  durationSec: number;
  legDurationsSec: number[];
  estimated: boolean;
}

/** Exact points that are closer than this count as one place. */
export const SAME_PLACE_RADIUS_KM = 0.2;

const ROAD_FACTOR = 1.3;
const AVERAGE_SPEED_KMH = 60;
const MIN_APPROXIMATE_LEG_KM = 20;

export const SECONDS_PER_STRAIGHT_LINE_KM = (ROAD_FACTOR / AVERAGE_SPEED_KMH) * 3600;

function createEstimatedLeg(distanceKm: number): Leg {
  const durationSec = Math.round((distanceKm / AVERAGE_SPEED_KMH) * 3600);
  return { distanceKm, durationSec, estimated: true };
}

export function estimateStraightLineLeg(from: Point, to: Point): Leg {
  return createEstimatedLeg(computeHaversineKm(from, to) * ROAD_FACTOR);
}

/**
 * A provider reports about 0 km if it moves both ends to the same road, so such a leg is estimated.
 * A leg with an `approximate` endpoint is marked estimated and billed as at least 20 km.
 */
export function toBillableLeg(measured: Leg, from: Place, to: Place): Leg {
  const leg =
    measured.distanceKm < SAME_PLACE_RADIUS_KM ? estimateStraightLineLeg(from, to) : measured;

  if (!from.approximate && !to.approximate) return leg;
  if (leg.distanceKm < MIN_APPROXIMATE_LEG_KM) return createEstimatedLeg(MIN_APPROXIMATE_LEG_KM);
  return { ...leg, estimated: true };
}

/** The ends of each leg, from the pickup through every stop in order. */
export function listLegEndpoints<End>(pickup: End, stops: readonly End[]): [from: End, to: End][] {
  return stops.map((stop, index) => [stops[index - 1] ?? pickup, stop]);
}

export function sumLegs(legs: readonly Leg[]): RouteDistance {
  const distanceMm = Math.round(sumBy(legs, 'distanceKm') * 1_000_000);
  const legDurationsSec = addRestTimeToLegs(legs.map(computeTruckDrivingSec));

  return {
    distanceKm: Math.round(distanceMm / 100_000) / 10,
    durationSec: sum(legDurationsSec),
    legDurationsSec,
    estimated: legs.some(({ estimated }) => estimated),
  };
}
