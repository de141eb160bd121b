import minBy from 'lodash/minBy';

import {
  estimateStraightLineLeg,
  listLegEndpoints,
  sumLegs,
  toBillableLeg,
} from '../places/distance';
import type { Place } from '../places/place';

const MIN_STOPS_TO_REORDER = 3;

function listPermutations<Item>(items: readonly Item[]): Item[][] {
  if (items.length === 0) return [[]];

  return items.flatMap((first, firstIndex) => {
    const remaining = items.filter((_, index) => index !== firstIndex);
    return listPermutations(remaining).map((rest) => [first, ...rest]);
  });
}

export function estimateRouteKm(pickup: Place, stops: readonly Place[]): number {
  const legs = listLegEndpoints(pickup, stops).map(([from, to]) =>
    toBillableLeg(estimateStraightLineLeg(from, to), from, to),
  );
  return sumLegs(legs).distanceKm;
}

/**
 * The permutation of `stops` with the shortest straight-line estimate. Returns null if there are
 * fewer than three stops or if no permutation is shorter than the given one.
 */
export function findShorterStopOrder<Stop extends Place>(
  pickup: Place,
  stops: readonly Stop[],
): Stop[] | null {
  if (stops.length < MIN_STOPS_TO_REORDER) return null;

  const estimateKm = (order: readonly Stop[]): number => estimateRouteKm(pickup, order);
  const shortest = minBy(listPermutations(stops), estimateKm);
  return shortest && estimateKm(shortest) < estimateKm(stops) ? shortest : null;
}
