import type { Instant, Reading } from '@coldchain/domain';
import Joi from 'joi';

import type { Position } from './endpoints/monitoring/telemetry';
import type { Message } from './endpoints/notifications/messages';
import type { ErrorCode } from './errors';
import { idField, stringField } from './fields';
import { allowMissing, defineEnum, defineObject, type Infer, type Schema } from './schema';

export const LIVE_PATH = '/v1/live';
export const LIVE_HEARTBEAT_INTERVAL_MS = 20_000;
export const MAX_SUBSCRIPTIONS_PER_SOCKET = 100;
/** Per user and server process. */
export const MAX_SOCKETS_PER_SHIPPER = 30;

export const LIVE_CLOSE_CODES = {
  invalidCommand: 1008,
  tryAgainLater: 1013,
  unauthorized: 4401,
  /** The user has a new role in the account, or none. */
  membershipChanged: 4403,
} as const;

const authenticateSchema = defineObject({
  type: defineEnum(['authenticate']),
  token: stringField,
  accountId: allowMissing(idField),
});

const subscriptionSchema = defineObject({
  type: defineEnum(['subscribe', 'unsubscribe']),
  orderId: idField,
});

/** What a client sends. The first command must be `authenticate`. */
export type LiveCommand = Infer<typeof authenticateSchema> | Infer<typeof subscriptionSchema>;

export const liveCommandSchema: Schema<LiveCommand> = Joi.alternatives<LiveCommand>(
  authenticateSchema,
  subscriptionSchema,
).required();

/** A shipper's data other than her orders. A client ignores a name that it does not know. */
export type LiveResource =
  | 'accountStanding'
  | 'addresses'
  | 'alertNotifications'
  | 'alertSettings'
  | 'claims'
  | 'coupons'
  | 'devices'
  | 'frequentRoutes'
  | 'inbox'
  | 'invoiceableOrders'
  | 'invoices'
  | 'invoiceTitles'
  | 'members'
  | 'payments'
  | 'profile'
  | 'statements'
  | 'userAccounts';

/** Sent to every socket of the account. A `message` goes only to those of its recipient. */
export type ShipperEvent =
  | { type: 'order'; orderId: string }
  | { type: 'invoice'; invoiceId: string }
  | { type: 'message'; message: Message }
  | { type: 'change'; resource: LiveResource };

/** Sent to the sockets that subscribed to the order. A carrier's retry can repeat one. */
export type TelemetryEvent =
  | ({ type: 'reading'; orderId: string } & Reading)
  | ({ type: 'position'; orderId: string } & Position);

export type LiveEvent =
  | { type: 'ready' | 'clock'; now: Instant }
  | { type: 'subscribed'; orderId: string }
  | { type: 'refused'; orderId: string; code: ErrorCode }
  | ShipperEvent
  | TelemetryEvent;
