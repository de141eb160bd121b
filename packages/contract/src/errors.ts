import type { Departure, Fen, Instant, Permission, RouteProblem } from '@coldchain/domain';

import { stringField } from './fields';
import { defineEnum, defineObject, type Schema } from './schema';

export const HTTP_STATUS_BY_ERROR = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  limit_reached: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,

  code_incorrect: 422,
  code_expired: 422,
  account_has_open_orders: 409,
  account_suspended: 403,
  account_has_open_claims: 409,
  account_has_open_refunds: 409,

  not_a_member: 403,
  already_member: 409,
  last_owner: 409,
  too_many_members: 422,
  too_many_accounts: 422,

  gift_unavailable: 409,
  coupon_used: 409,
  coupon_expired: 409,
  coupon_below_minimum: 422,

  too_many_stops: 422,
  city_not_served: 422,
  market_required: 422,
  location_required: 422,
  same_place: 422,
  vehicle_required: 422,
  vehicle_too_small: 422,
  volume_too_large: 422,
  window_in_past: 422,
  window_reversed: 422,
  window_too_far: 422,
  latest_arrival_too_early: 422,
  no_departure: 422,
  departure_unavailable: 422,
  declared_value_too_high: 422,
  booking_paused: 422,
  price_changed: 409,
  duplicate_order: 409,
  raise_too_large: 422,
  change_pending: 409,
  nothing_changed: 422,
  too_many_changes: 422,
  offer_closed: 409,
  order_not_invoiceable: 409,
  claim_too_large: 422,

  xls_file: 415,
  csv_file: 415,
  encrypted_file: 415,
  unreadable_file: 415,
  workbook_too_large: 413,
  too_many_rows: 422,
  no_orders_found: 422,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR;

export interface ErrorDetails {
  retryAfterSeconds?: number;
  routeProblem?: RouteProblem;
  /** With `forbidden`: what the member's role lacks. */
  permission?: Permission;
  /** The current price, with `price_changed`. */
  totalFen?: Fen;
  /** With `departure_unavailable`: the first departure that is open and fits the window. */
  nextDeparture?: Departure;
  /** With `latest_arrival_too_early`. */
  earliestArrivalAt?: Instant;
  /** With `booking_paused`: what the account must pay first. */
  overdueFen?: Fen;
  /** With `declared_value_too_high`. */
  maxDeclaredValueFen?: Fen;
  /** With `volume_too_large`. */
  maxVolumeM3?: number;
  /** With `limit_reached`, if a booking exceeds the limit on open orders. */
  maxOpenOrders?: number;
  /** With `invalid_request`, if a path parameter such as `orderId` is malformed. */
  isPathInvalid?: boolean;
}

export interface ErrorBody {
  error: { code: ErrorCode; message: string; details: ErrorDetails };
}

export const errorSchema: Schema<ErrorBody['error']> = defineObject({
  code: defineEnum(Object.keys(HTTP_STATUS_BY_ERROR) as ErrorCode[]),
  message: stringField,
  details: defineObject({}).unknown(),
});

/** An error response of the API. The server throws it, and the client throws it again. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** No response arrived from the API, so the request may or may not have taken effect. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
