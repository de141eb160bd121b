import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import noop from 'lodash/noop';
import pg from 'pg';

import { CONNECTION_TIMEOUT_MS } from '../database/connect';
import { EVENT_CHANNEL } from './publish';

const HEALTH_CHECK_INTERVAL_MS = 1000;

interface ListenerOptions {
  databaseUrl: string;
  log: FastifyBaseLogger;
  onNotification: (notification: string) => void;
  onDisconnect: () => void;
}

interface Listener {
  isConnected(): boolean;
  close(): Promise<void>;
}

/** Keeps one dedicated LISTEN connection open, and reconnects after it fails or stops answering. */
export async function listenForNotifications(options: ListenerOptions): Promise<Listener> {
  const shutdown = new AbortController();
  let activeClient: pg.Client | undefined;

  function discardClient(client: pg.Client, error: unknown): void {
    client.connection.stream.destroy();
    if (client !== activeClient) return;

    activeClient = undefined;
    options.log.warn({ err: error }, 'LISTEN connection lost');
    options.onDisconnect();
  }

  async function connectClient(): Promise<void> {
    const client = new pg.Client({
      connectionString: options.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    client.on('error', (error) => discardClient(client, error));
    client.on('notification', ({ payload = '' }) => options.onNotification(payload));

    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
      activeClient = client;
    } catch (error) {
      discardClient(client, error);
    }
  }

  async function monitorConnection(): Promise<void> {
    while (!shutdown.signal.aborted) {
      const client = activeClient;
      if (client)
        await client.query('select').catch((error: unknown) => discardClient(client, error));
      else await connectClient();

      await sleep(HEALTH_CHECK_INTERVAL_MS, undefined, { signal: shutdown.signal }).catch(noop);
    }
  }

  await connectClient();
  const monitoring = monitorConnection();

  return {
    isConnected: () => activeClient !== undefined,
    async close() {
      shutdown.abort();
      await monitoring;
      await activeClient?.end();
    },
  };
}
