import map from 'lodash/map';
import max from 'lodash/max';
import sumBy from 'lodash/sumBy';

import { isOnBoard, type OrderStatus } from '../booking/orders/order-status';
import type { PriceLine } from '../booking/pricing/quote';
import { computeOfferedFen } from '../booking/pricing/raises';
import type { Departure } from '../booking/timetable/departures';
import { multiplyToFen, type Fen } from '../common/money';
import { addMs, DAY, HOUR, type Instant } from '../common/time';
import type { HandlingEvent } from '../dispatch/handling-events';
import { estimateTripEnd } from '../dispatch/schedule';
import { isClaimOpen, type ClaimState } from './claim-state';

export const MAX_CLAIMS_PER_ORDER = 5;

export interface ClaimsConfig {
  /** For how long after the end of its trip an order can get a claim. */
  windowDays: number;
  /** By how much a trip must exceed its planned duration to be overdue. */
  overdueHours: number;
  /** Without a declared value, the limit is this multiple of the freight. */
  freightMultiple: number;
}

interface PlannedTrip {
  status: OrderStatus;
  pickedUpAt: Instant | null;
  durationSec: number;
  departure?: Departure | null;
  stops: { unloadedAt: Instant | null }[];
}

interface LimitBasis {
  declaredValueFen: Fen | null;
  priceLines: PriceLine[];
  claimFreightMultiple: number;
}

interface ClaimedTrip extends PlannedTrip {
  unloadedAt: Instant | null;
  receiptCount: number;
  lateSteps?: HandlingEvent[];
  exceptionReportedAt?: Instant | null;
}

interface EarlierClaim {
  state: ClaimState;
  compensationFen: Fen;
}

export const CLAIM_PROBLEMS = [
  'claim_open',
  'not_delivered',
  'window_closed',
  'limit_used',
  'too_many_claims',
] as const;
export type ClaimProblem = (typeof CLAIM_PROBLEMS)[number];

export function isDeliveryOverdue(
  trip: PlannedTrip,
  { overdueHours }: Pick<ClaimsConfig, 'overdueHours'>,
  now: Instant,
): boolean {
  if (!isOnBoard(trip.status) || trip.pickedUpAt === null) return false;
  return addMs(estimateTripEnd(trip, trip.pickedUpAt), overdueHours * HOUR) <= now;
}

/** The most that all claims of one order can be compensated. */
export function computeClaimLimitFen(order: LimitBasis): Fen {
  const { declaredValueFen, priceLines, claimFreightMultiple } = order;
  if (declaredValueFen) return declaredValueFen;
  return multiplyToFen(computeOfferedFen(priceLines), claimFreightMultiple);
}

export function computeRemainingLimitFen(order: LimitBasis, claims: readonly EarlierClaim[]): Fen {
  return Math.max(0, computeClaimLimitFen(order) - sumBy(claims, 'compensationFen'));
}

/** Counts from the carrier's last report, so that a late step or receipt does not shorten the window. */
export function getClaimDeadline(
  { unloadedAt, exceptionReportedAt, lateSteps = [] }: ClaimedTrip,
  { windowDays }: ClaimsConfig,
): Instant | null {
  const reportedAt =
    unloadedAt && max([unloadedAt, exceptionReportedAt, ...map(lateSteps, 'recordedAt')]);
  return reportedAt ? addMs(reportedAt, windowDays * DAY) : null;
}

/** During a trip, the window opens with the first unloading or receipt, or when it is overdue. */
export function isClaimWindowOpen(trip: ClaimedTrip, config: ClaimsConfig, now: Instant): boolean {
  const deadline = getClaimDeadline(trip, config);
  if (deadline) return now <= deadline;

  const hasDelivery = trip.receiptCount > 0 || trip.stops.some(({ unloadedAt }) => unloadedAt);
  return hasDelivery || isDeliveryOverdue(trip, config, now);
}

/** Why `order` cannot get a further claim at `now`, or null if it can. */
export function findClaimProblem(
  order: ClaimedTrip & LimitBasis,
  claims: readonly EarlierClaim[],
  config: ClaimsConfig,
  now: Instant,
): ClaimProblem | null {
  if (claims.some(isClaimOpen)) return 'claim_open';
  if (!isClaimWindowOpen(order, config, now)) {
    return getClaimDeadline(order, config) ? 'window_closed' : 'not_delivered';
  }
  if (computeRemainingLimitFen(order, claims) === 0) return 'limit_used';
  return claims.length >= MAX_CLAIMS_PER_ORDER ? 'too_many_claims' : null;
}
