/** The external services that an entry point passes to `createServer`. */
import type { PlaceSuggestion } from '@coldchain/contract';
import type { Fen, GatewayStatus, Instant, Leg, Point } from '@coldchain/domain';

export interface Clock {
  now(): Instant;
}

/** Providers in China send only pre-approved templates, so a message is a template and values. */
export type Sms =
  | { template: 'verification_code'; params: { code: string } }
  | { template: 'temperature_alert'; params: { orderNumbers: string; alertCount: string } };

export interface SubmittedSms {
  /** The `smsId` that `send` was given. */
  id: number;
  phone: string;
  /** Null if `send` gave none, for example because it timed out. */
  providerRef: string | null;
  sentAt: Instant;
}

export type SmsDeliveryStatus = 'pending' | 'delivered' | 'failed' | 'not_found';

export interface SmsSender {
  /**
   * Resolves with `providerRef` once the provider has accepted the message. Rejects with
   * `PermanentError` if no retry can succeed, and with `UnknownOutcomeError` if no reply arrived.
   */
  send(phone: string, sms: Sms, smsId?: number): Promise<string | null>;
  getDeliveryStatus(sms: SubmittedSms): Promise<SmsDeliveryStatus>;
}

export interface GatewayPayment {
  providerRef: string;
  /** The provider's checkout page. */
  payUrl: string;
  expiresAt: Instant;
}

export interface PaymentGateway {
  createPayment(orderId: string, amountFen: Fen): Promise<GatewayPayment>;
  /** Resolves with `declined` for a refusal. Rejects only if the status is unknown. */
  confirm(providerRef: string): Promise<GatewayStatus>;
  /**
   * Closes a checkout that an account has tried to pay. Resolves with false, and changes nothing, if
   * no account has tried yet or the checkout is already paid or closed.
   */
  close(providerRef: string): Promise<boolean>;
  /**
   * Resolves with the time of the payout, if the gateway states it. Must be idempotent: the server
   * repeats the call after any failure but a `PermanentError`.
   */
  refund(providerRef: string, amountFen: Fen): Promise<Instant | undefined>;
  /** Verifies the signature of a callback. Returns its `providerRef`, or null if it is invalid. */
  verifyCallback(fields: Record<string, string>): string | null;
}

/** Coordinates are BD-09. */
export interface Geocoder {
  searchPlaces(text: string, cityCode?: string): Promise<PlaceSuggestion[]>;
  reverseGeocode(point: Point): Promise<PlaceSuggestion | null>;
}

/** Coordinates are BD-09. */
export interface DistanceProvider {
  measureLeg(from: Point, to: Point): Promise<Leg>;
}

export interface Ports {
  clock: Clock;
  smsSender: SmsSender;
  paymentGateway: PaymentGateway;
  geocoder: Geocoder;
  distanceProvider: DistanceProvider;
}
