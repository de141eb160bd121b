import { addMs, HOUR, MINUTE, type Instant } from '../../common/time';

/** The search moves to the next radius when the current one has no candidates left. */
export const SEARCH_RADII_KM = [50, 150, 400, 1000];
export const MAX_OPEN_OFFERS = 3;
export const OFFER_TIMEOUT = 10 * MINUTE;

const MATCH_TIMEOUT = 2 * HOUR;

/** Why an order needs the shipper before pickup. Only a matched order has `no_show`. */
export const MATCH_NOTICES = ['no_taker', 'no_capable_truck', 'window_passed', 'no_show'] as const;
export type MatchNotice = (typeof MATCH_NOTICES)[number];

/** When an unmatched order gets its notice. A raise or a new window resets `searchStartedAt`. */
export function computeMatchDeadline(searchStartedAt: Instant): Instant {
  return addMs(searchStartedAt, MATCH_TIMEOUT);
}

/** The radius does not widen past the nearest open offer. */
export function computeMaxRadiusKm(openOfferDistancesKm: readonly number[]): number {
  const nearestKm = Math.min(...openOfferDistancesKm);
  return SEARCH_RADII_KM.find((radiusKm) => radiusKm >= nearestKm) ?? Math.max(...SEARCH_RADII_KM);
}
