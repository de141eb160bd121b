import {
  ApiError,
  hasErrorCode,
  LIVE_CLOSE_CODES,
  liveCommandSchema,
  MAX_SOCKETS_PER_SHIPPER,
  MAX_SUBSCRIPTIONS_PER_SOCKET,
  parseValue,
  type LiveCommand,
  type LiveEvent,
} from '@coldchain/contract';
import attempt from 'lodash/attempt';
import type { WebSocket } from 'ws';

import { hashMemberKey } from '../../modules/identity';
import type { Context, ShipperContext } from '../../platform/context';
import { hashToken, REVOCATION_TOPIC } from '../../platform/credentials';
import { getMemberTopic, getUserTopic } from '../../platform/events/publish';
import { authenticateToken, type Authenticators } from '../../platform/http/authentication';
import { OrderSubscription } from './order-subscription';

/** A client that reads too slowly is disconnected rather than buffered without bound. */
const MAX_BUFFERED_BYTES = 512 * 1024;
const MAX_PENDING_COMMANDS = 2 * MAX_SUBSCRIPTIONS_PER_SOCKET;

type Unsubscribe = () => void;

function parseCommand(frame: Buffer): LiveCommand {
  const json = attempt((): unknown => JSON.parse(frame.toString()));
  const command = parseValue(liveCommandSchema, json);
  if (!command) throw new ApiError('invalid_request', 'The frame is not a valid command');
  return command;
}

function getCloseCode(error: unknown): number {
  if (hasErrorCode(error, 'unauthorized')) return LIVE_CLOSE_CODES.unauthorized;
  if (hasErrorCode(error, 'not_a_member')) return LIVE_CLOSE_CODES.membershipChanged;
  if (hasErrorCode(error, 'invalid_request')) return LIVE_CLOSE_CODES.invalidCommand;
  return LIVE_CLOSE_CODES.tryAgainLater;
}

/** One shipper's WebSocket: authentication, order subscriptions and event delivery. */
export class LiveConnection {
  private shipper?: ShipperContext;
  private readonly sessionSubscriptions: Unsubscribe[] = [];
  private readonly orderSubscriptions = new Map<string, OrderSubscription>();
  private commandQueue = Promise.resolve();
  private pendingCommandCount = 0;
  private isAwaitingPong = false;

  constructor(
    private readonly socket: WebSocket,
    private readonly context: Context,
    private readonly authenticators: Authenticators,
    private readonly onAuthenticated: () => void,
  ) {
    socket.on('message', (frame: Buffer) => this.enqueueCommand(frame));
    // `ws` answers every ping, so pings fill the send buffer too.
    socket.on('ping', () => this.terminateIfBufferFull());
    socket.on('pong', () => (this.isAwaitingPong = false));
    // A command in progress can still add a subscription, so cleanup waits for the queue.
    socket.on('close', () => void this.commandQueue.then(() => this.unsubscribeAll()));
  }

  close(code: number): void {
    this.socket.close(code);
  }

  sendTime(): void {
    if (this.shipper) this.sendEvent({ type: 'clock', now: this.context.clock.now() });
  }

  /** Also drops a client that never authenticated or did not answer the previous heartbeat. */
  sendHeartbeat(): void {
    if (this.isAwaitingPong || !this.shipper) return this.socket.terminate();

    this.isAwaitingPong = true;
    this.socket.ping();
    this.sendTime();
  }

  private enqueueCommand(frame: Buffer): void {
    if (this.pendingCommandCount >= MAX_PENDING_COMMANDS)
      return this.close(LIVE_CLOSE_CODES.invalidCommand);

    this.pendingCommandCount += 1;
    this.commandQueue = this.commandQueue
      .then(() => this.runCommand(parseCommand(frame)))
      .catch((error: unknown) => this.closeAfterError(error))
      .finally(() => (this.pendingCommandCount -= 1));
  }

  private closeAfterError(error: unknown): void {
    if (!(error instanceof ApiError)) this.context.log.error({ err: error }, 'Command failed');
    this.close(getCloseCode(error));
  }

  private async runCommand(command: LiveCommand): Promise<void> {
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (command.type === 'authenticate') return this.authenticate(command.token, command.accountId);
    if (!this.shipper) throw new ApiError('unauthorized', 'The first command must be authenticate');
    if (command.type === 'subscribe') return this.subscribeToOrder(this.shipper, command.orderId);
    this.unsubscribeFromOrder(command.orderId);
  }

  private async authenticate(token: string, accountId?: string): Promise<void> {
    const { bus, clock } = this.context;
    if (this.shipper) throw new ApiError('invalid_request', 'The socket is already authenticated');
    if (!bus.isConnected()) throw new ApiError('unavailable', 'The event bus is disconnected');

    // Subscribing before a lookup catches a revocation that commits while the lookup is in flight.
    // The member is known only after the first lookup, so her role needs a second one.
    this.closeOnRevocation(hashToken(token), LIVE_CLOSE_CODES.unauthorized);
    const member = await authenticateToken(this.authenticators, 'shipper', token, accountId);
    this.closeOnRevocation(hashMemberKey(member), LIVE_CLOSE_CODES.membershipChanged);
    this.shipper = await authenticateToken(this.authenticators, 'shipper', token, accountId);

    const userTopic = getUserTopic(this.shipper.userId);
    if (bus.countSubscribers(userTopic) >= MAX_SOCKETS_PER_SHIPPER) {
      throw new ApiError(
        'limit_reached',
        `The shipper has ${MAX_SOCKETS_PER_SHIPPER} open sockets`,
      );
    }

    this.sessionSubscriptions.push(
      bus.subscribe(this.shipper.accountId, this.sendPayload),
      bus.subscribe(userTopic, this.sendPayload),
      bus.subscribe(getMemberTopic(this.shipper), this.sendPayload),
    );
    this.onAuthenticated();
    this.sendEvent({ type: 'ready', now: clock.now() });
  }

  private closeOnRevocation(credentialHash: string, closeCode: number): void {
    this.sessionSubscriptions.push(
      this.context.bus.subscribe(REVOCATION_TOPIC, (revokedHash) => {
        if (revokedHash === credentialHash) this.close(closeCode);
      }),
    );
  }

  private async subscribeToOrder(shipper: ShipperContext, orderId: string): Promise<void> {
    if (this.orderSubscriptions.has(orderId))
      return this.sendEvent({ type: 'subscribed', orderId });
    if (this.orderSubscriptions.size >= MAX_SUBSCRIPTIONS_PER_SOCKET) {
      return this.sendEvent({ type: 'refused', orderId, code: 'limit_reached' });
    }

    const subscription = new OrderSubscription();
    this.orderSubscriptions.set(orderId, subscription);

    const isFound = await subscription.start(shipper, orderId, this.sendPayload);
    if (isFound) return this.sendEvent({ type: 'subscribed', orderId });

    this.unsubscribeFromOrder(orderId);
    this.sendEvent({ type: 'refused', orderId, code: 'not_found' });
  }

  private unsubscribeFromOrder(orderId: string): void {
    this.orderSubscriptions.get(orderId)?.stop();
    this.orderSubscriptions.delete(orderId);
  }

  private unsubscribeAll(): void {
    for (const unsubscribe of this.sessionSubscriptions) unsubscribe();
    for (const orderId of this.orderSubscriptions.keys()) this.unsubscribeFromOrder(orderId);
  }

  private terminateIfBufferFull(): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
  }

  private sendEvent(event: LiveEvent): void {
    this.sendPayload(JSON.stringify(event));
  }

  private readonly sendPayload = (payload: string): void => {
    const isSessionValid =
      this.shipper && this.shipper.session.expiresAt > this.context.clock.now();

    if (!isSessionValid) return this.close(LIVE_CLOSE_CODES.unauthorized);

    this.socket.send(payload);
    this.terminateIfBufferFull();
  };
}
