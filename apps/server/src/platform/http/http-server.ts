import type { Socket } from 'node:net';

import { ApiError, buildOpenApiDocument, SERVER_TIME_HEADER } from '@coldchain/contract';
import cors from '@fastify/cors';
import staticFiles from '@fastify/static';
import websocket from '@fastify/websocket';
import fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import once from 'lodash/once';

import type { Clock } from '../../ports';
import { sendError } from './error-handler';

const MAX_SOCKET_FRAME_BYTES = 2048;
const REQUEST_TIMEOUT_MS = 60_000;
const CONNECTION_CLEANUP_INTERVAL_MS = 200;
const PREFLIGHT_CACHE_SECONDS = 7200;

export interface HttpOptions extends Pick<FastifyServerOptions, 'logger' | 'trustProxy'> {
  /** An exported web app to serve beside the API. */
  webDirectory?: string;
}

/**
 * `close` waits for every connection. This ends those with no request in progress: keep-alive
 * connections, a browser's unused preconnections, and WebSockets that do not answer the handshake.
 */
function endIdleConnectionsOnClose(http: FastifyInstance): void {
  const sockets = new Set<Socket>();
  http.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });

  function endIdleConnections(): void {
    http.server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    for (const socket of http.websocketServer.clients) socket.terminate();
    if (sockets.size > 0) setTimeout(endIdleConnections, CONNECTION_CLEANUP_INTERVAL_MS);
  }

  http.addHook('preClose', (done) => {
    setTimeout(endIdleConnections, CONNECTION_CLEANUP_INTERVAL_MS);
    done();
  });
}

export async function createHttpServer(
  { logger, trustProxy, webDirectory }: HttpOptions,
  clock: Clock,
): Promise<FastifyInstance> {
  const http = fastify({
    logger,
    trustProxy,
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });

  http.addHook('onRequest', (_request, reply, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now());
    done();
  });
  http.removeContentTypeParser('text/plain');
  http.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  http.setErrorHandler(sendError);
  endIdleConnectionsOnClose(http);

  // Credentials are bearer tokens and never cookies, so allowing any origin exposes nothing.
  await http.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'content-disposition'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  await http.register(websocket, {
    options: { maxPayload: MAX_SOCKET_FRAME_BYTES },
    // Any client can cause a protocol error, so it is not logged as an error of the server.
    errorHandler(error, socket, request) {
      request.log.warn({ reason: error.message }, 'Socket closed after an error');
      socket.terminate();
    },
  });
  if (webDirectory) await http.register(staticFiles, { root: webDirectory, preCompressed: true });

  http.get('/health', () => ({ status: 'ok' }));
  http.get('/openapi.json', once(buildOpenApiDocument));

  http.setNotFoundHandler(({ method, url, headers }, reply) => {
    const isPageRequest =
      method === 'GET' && !url.startsWith('/v1/') && headers.accept?.includes('text/html');
    if (webDirectory && isPageRequest) return reply.sendFile('index.html');
    throw new ApiError('not_found', 'No route matches the method and path');
  });

  return http;
}
