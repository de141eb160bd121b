/** The external services that an entry point passes to `createServer`. */
import type { IncomingHttpHeaders } from 'node:http';

import type { PlaceSuggestion } from '@coldchain/contract';
import type { Fen, GatewayStatus, Instant, Leg, PaymentProvider, Point } from '@coldchain/domain';

export interface Clock {
  now(): Instant;
}

/** Providers in China send only pre-approved templates, so a message is a template and values. */
export type Sms =
  | { template: 'verification_code'; params: { code: string } }
  | { template: 'temperature_alert'; params: { orderNumbers: string; alertCount: string } }
  | { template: 'driver_alert'; params: { plate: string; orderNumber: string; alertCount: string } }
  | { template: 'order_incident'; params: { orderNumber: string } };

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
  /** Whether `send` takes the template `order_incident`. */
  hasIncidentTemplate?: boolean;
  /**
   * Resolves with `providerRef` once the provider has accepted the message. Rejects with
   * `PermanentError` if no retry can succeed, and with `UnknownOutcomeError` if no reply arrived.
   */
  send(phone: string, sms: Sms, smsId?: number): Promise<string | null>;
  getDeliveryStatus(sms: SubmittedSms): Promise<SmsDeliveryStatus>;
}

/** Like an SMS, a call reads out a pre-approved template. */
export interface VoiceMessage {
  template: 'temperature_alert';
  params: { orderNumber: string; alertCount: string };
}

export type CallStatus = 'pending' | 'answered' | 'unanswered';

export interface VoiceCaller {
  /**
   * Resolves with `providerRef` once the provider has accepted the call. Rejects with
   * `PermanentError` if no retry can succeed, and with `UnknownOutcomeError` if no reply arrived.
   */
  placeCall(phone: string, message: VoiceMessage, callId: number): Promise<string>;
  getCallStatus(call: { providerRef: string; sentAt: Instant }): Promise<CallStatus>;
}

export interface GatewayPayment {
  providerRef: string;
  /** The provider's checkout page, which returns the payer to the web app. */
  payUrl: string;
  expiresAt: Instant;
}

export interface Checkout {
  providerRef: string;
  /** The first of the orders. */
  orderId: string;
  /** The id of a payment of several orders. Its payer returns to that payment, not to `orderId`. */
  batchId?: string;
  amountFen: Fen;
  createdAt: Instant;
  expiresAt: Instant;
}

export interface Payer {
  /** The address of the browser that opens the checkout. */
  ip: string;
  returnTo: 'web' | 'app';
}

/** `refundedAt` is missing if the gateway states no time. */
export type RefundStatus = { state: 'processing' } | { state: 'succeeded'; refundedAt?: Instant };

export interface GatewayCallback {
  headers: IncomingHttpHeaders;
  /** Exactly as received. */
  body: string;
}

export interface PaymentGateway {
  /** The parameters are those of `Checkout`. */
  createPayment(orderId: string, amountFen: Fen, batchId?: string): Promise<GatewayPayment>;
  /** A second URL of `checkout`, which returns the payer to the phone app. Creates no payment. */
  buildAppPayUrl(checkout: Checkout): Promise<string>;
  /** For a gateway whose `payUrl` is a page of this server: the URL that the page opens. */
  createProviderUrl?(checkout: Checkout, payer: Payer): Promise<string>;
  /** Resolves with `declined` for a refusal. Rejects only if the status is unknown. */
  confirm(providerRef: string): Promise<GatewayStatus>;
  /**
   * Closes a checkout that an account has tried to pay. Resolves with false, and changes nothing, if
   * no account has tried yet or the checkout is already paid or closed.
   */
  close(providerRef: string): Promise<boolean>;
  /**
   * Must pay out once per `refundKey`: the server repeats the call while the refund is `processing`,
   * and after any failure but a `PermanentError`.
   */
  refund(providerRef: string, amountFen: Fen, refundKey: string): Promise<RefundStatus>;
  /** Verifies the signature of a callback. Returns its `providerRef`, or null if it is invalid. */
  verifyCallback(callback: GatewayCallback): string | null;
}

/** Whom a map call serves, most urgent first. `arrival` is an arrival estimate. */
export type MapCallerKind = 'shipper' | 'guest' | 'arrival';

/** Coordinates are BD-09. A method can reject with `ProviderBusyError`. */
export interface MapPort {
  /** The calls of each method that the provider allows in a day. Absent if it has no limit. */
  dailyQuota?: number;
}

export interface Geocoder extends MapPort {
  searchPlaces(
    text: string,
    cityCode: string | undefined,
    callerKind: MapCallerKind,
  ): Promise<PlaceSuggestion[]>;
  reverseGeocode(point: Point, callerKind: MapCallerKind): Promise<PlaceSuggestion | null>;
}

export interface DistanceProvider extends MapPort {
  measureLeg(from: Point, to: Point, callerKind: MapCallerKind): Promise<Leg>;
}

export interface Email {
  to: string;
  subject: string;
  /** Plain text. */
  text: string;
  attachments: { fileName: string; contentType: string; content: Buffer }[];
}

export interface EmailSender {
  /**
   * Resolves once the mail server has accepted `email`. Rejects with `PermanentError` if no retry can
   * succeed, and with `UnknownOutcomeError` if it may have been sent. After any other error it was not.
   */
  send(email: Email): Promise<void>;
}

export interface Ports {
  clock: Clock;
  smsSender: SmsSender;
  /** Without it, nobody is called. */
  voiceCaller?: VoiceCaller;
  /** Without it, no invoice is emailed. */
  emailSender?: EmailSender;
  /** Shippers are offered the providers that have a gateway. A bank transfer needs none. */
  paymentGateways: Partial<Record<PaymentProvider, PaymentGateway>>;
  geocoder: Geocoder;
  distanceProvider: DistanceProvider;
}
