import {
  LIVE_CLOSE_CODES,
  LIVE_HEARTBEAT_INTERVAL_MS,
  LIVE_PATH,
  liveCommandSchema,
  parseValue,
  type LiveCommand,
  type LiveEvent,
} from '@coldchain/contract';
import random from 'lodash/random';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;
/** A socket that misses two heartbeats is treated as closed, even if the OS has not noticed. */
const IDLE_TIMEOUT_MS = 2.5 * LIVE_HEARTBEAT_INTERVAL_MS;

export type LiveClientEvent =
  LiveEvent | { type: 'disconnected' | 'membership_changed' | 'unauthorized' };

type Listener = (event: LiveClientEvent) => void;

/** The WebSocket of one account. It reconnects with backoff and restores its subscriptions. */
export class LiveClient {
  private socket?: WebSocket;
  private token?: string;
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private readonly listeners = new Set<Listener>();
  /** Has one entry per subscriber, so an order id can repeat. */
  private readonly subscribedOrderIds: string[] = [];

  constructor(
    private readonly apiUrl: string,
    private readonly getAccountId?: () => string | undefined,
  ) {}

  /** Connects with `token`, replacing any current connection. Undefined disconnects. */
  setToken(token: string | undefined): void {
    this.token = token;
    this.reconnectSocket();
  }

  /** Replaces the socket without delay, even if its `readyState` is `OPEN`. */
  reconnectSocket(): void {
    this.failureCount = 0;
    this.closeSocket();
    this.openSocket();
  }

  /** Returns a function that removes `listener`. */
  addListener(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Requests the order's readings and positions. Returns a function that unsubscribes. */
  subscribeToOrder(orderId: string): () => void {
    const orderIds = this.subscribedOrderIds;
    if (!orderIds.includes(orderId)) this.sendCommand({ type: 'subscribe', orderId });
    orderIds.push(orderId);

    return () => {
      orderIds.splice(orderIds.indexOf(orderId), 1);
      if (!orderIds.includes(orderId)) this.sendCommand({ type: 'unsubscribe', orderId });
    };
  }

  private openSocket(): void {
    const { token } = this;
    if (!token) return;

    this.socket = new WebSocket(this.apiUrl.replace(/^http/, 'ws') + LIVE_PATH);
    this.socket.onopen = () => {
      this.sendCommand({ type: 'authenticate', token, accountId: this.getAccountId?.() });
      for (const orderId of new Set(this.subscribedOrderIds))
        this.sendCommand({ type: 'subscribe', orderId });
    };
    this.socket.onmessage = ({ data }) => this.handleEvent(JSON.parse(String(data)) as LiveEvent);
    this.socket.onclose = ({ code }) => this.handleClose(code);
    this.resetIdleTimeout();
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;

    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private handleEvent(event: LiveEvent): void {
    // Not on `ready`: a socket that closes right after it must back off too.
    if (event.type === 'clock') this.failureCount = 0;
    this.resetIdleTimeout();
    this.emitEvent(event);
  }

  private handleClose(code?: number): void {
    this.closeSocket();
    if (code === LIVE_CLOSE_CODES.unauthorized) return this.emitEvent({ type: 'unauthorized' });

    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    this.timer = setTimeout(() => this.openSocket(), random(delayMs / 2, delayMs));
    const hasMembershipChanged = code === LIVE_CLOSE_CODES.membershipChanged;
    this.emitEvent({ type: hasMembershipChanged ? 'membership_changed' : 'disconnected' });
  }

  private resetIdleTimeout(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.handleClose(), IDLE_TIMEOUT_MS);
  }

  /** Skips an invalid `command`, such as one with an id from a mistyped URL: it would close the socket. */
  private sendCommand(command: LiveCommand): void {
    if (!parseValue(liveCommandSchema, command)) return;
    if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(command));
  }

  private emitEvent(event: LiveClientEvent): void {
    for (const listener of this.listeners) {
      try {
        listener(event);
      } catch (error) {
        // An uncaught error would skip the other listeners, and ends a release build.
        console.error(`A listener failed on a live event of type ${event.type}`, error);
      }
    }
  }
}
