import { randomUUID } from 'node:crypto';

import type { FastifyBaseLogger } from 'fastify';

import { listenForNotifications } from './notification-listener';
import { decodeNotification, type BusEvent } from './publish';

type Subscriber = (payload: string) => void;

/** Delivers the events published by any server process to the subscribers in this one. */
export interface EventBus {
  processId: string;
  /** Returns a function that unsubscribes. */
  subscribe(topic: string, subscriber: Subscriber): () => void;
  countSubscribers(topic: string): number;
  /** Delivers `event` in this process only. */
  dispatch(event: BusEvent): void;
  isConnected(): boolean;
  /** Events published while the bus is disconnected are not replayed. */
  onDisconnect(callback: () => void): void;
  close(): Promise<void>;
}

export async function createEventBus(
  databaseUrl: string,
  log: FastifyBaseLogger,
): Promise<EventBus> {
  const processId = randomUUID();
  const subscribersByTopic = new Map<string, Set<Subscriber>>();
  const disconnectCallbacks: (() => void)[] = [];

  function subscribe(topic: string, subscriber: Subscriber): () => void {
    const subscribers = subscribersByTopic.get(topic) ?? new Set();
    subscribersByTopic.set(topic, subscribers.add(subscriber));

    return () => {
      if (subscribers.delete(subscriber) && subscribers.size === 0)
        subscribersByTopic.delete(topic);
    };
  }

  function dispatch({ topic, payload }: BusEvent): void {
    subscribersByTopic.get(topic)?.forEach((subscriber) => subscriber(payload));
  }

  const listener = await listenForNotifications({
    databaseUrl,
    log,
    onNotification: (notification) => decodeNotification(notification, processId).forEach(dispatch),
    onDisconnect: () => disconnectCallbacks.forEach((callback) => callback()),
  });

  return {
    ...listener,
    processId,
    subscribe,
    countSubscribers: (topic) => subscribersByTopic.get(topic)?.size ?? 0,
    dispatch,
    onDisconnect: (callback) => disconnectCallbacks.push(callback),
  };
}
