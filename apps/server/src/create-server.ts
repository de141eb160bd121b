import type { FastifyInstance } from 'fastify';

import { createFeatures } from './features';
import type { TerminalGateway } from './modules/monitoring';
import { SYSTEM_ACTOR } from './platform/actor';
import type { Context, Settings } from './platform/context';
import { createDatabaseHandles, createPool } from './platform/database/connect';
import { migrateDatabase } from './platform/database/migrate';
import { createEventBus } from './platform/events/event-bus';
import { mergeFeatures } from './platform/feature';
import { loadHashKeys } from './platform/hash-keys';
import { createHttpServer, type HttpOptions } from './platform/http/http-server';
import { registerRoutes } from './platform/http/register-routes';
import { createWorker, type Worker } from './platform/jobs/worker';
import type { Ports } from './ports';
import { registerLiveSocket } from './views/live/live-socket';
import { ENDPOINTS_BY_WORKLOAD } from './workloads';

export interface ServerOptions extends HttpOptions {
  ports: Ports;
  settings: Settings;
  /** Defaults to 16. The process opens one more connection, for LISTEN. */
  maxPoolSize?: number;
}

export interface Server {
  /** Not yet listening, so that an entry point can add hooks before it calls `listen`. */
  http: FastifyInstance;
  /** Not yet listening. */
  terminalGateway: TerminalGateway;
  /** Not yet started. */
  worker: Worker;
  context: Context;
  /** Sends the clock's time to every socket without waiting for the next heartbeat. */
  broadcastTime(): void;
  /** Finishes the requests, terminal messages and jobs in progress, then releases all connections. */
  close(): Promise<void>;
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const { ports, settings, maxPoolSize } = options;
  await migrateDatabase(settings.databaseUrl);

  const http = await createHttpServer(options, ports.clock);
  const pool = createPool(settings.databaseUrl, http.log, maxPoolSize);
  const handles = createDatabaseHandles(pool, ports.clock);
  const db = handles.getOwnerDb(SYSTEM_ACTOR);
  const hashKeys = await loadHashKeys({ db, settings, log: http.log });
  const bus = await createEventBus(settings.databaseUrl, http.log);
  const context: Context = {
    ...ports,
    ...handles,
    settings,
    hashKeys,
    actor: SYSTEM_ACTOR,
    db,
    bus,
    log: http.log,
  };

  const { features, terminalGateway } = createFeatures(context);
  const { routes, tasks, authenticators, shutdownHooks } = mergeFeatures(features);
  registerRoutes(http, context, {
    routes,
    authenticators,
    endpointsByWorkload: ENDPOINTS_BY_WORKLOAD,
  });
  const { broadcastTime } = registerLiveSocket(http, context, authenticators);
  const worker = createWorker(context, tasks);

  async function close(): Promise<void> {
    await Promise.all([http.close(), terminalGateway.close(), worker.stop()]);
    await Promise.all(shutdownHooks.map((runHook) => runHook()));
    await Promise.all([bus.close(), db.destroy()]);
  }

  return { http, terminalGateway, worker, context, broadcastTime, close };
}
