import { Readable } from 'node:stream';

import { ACCOUNT_HEADER, DEFAULT_MAX_BODY_BYTES, type Endpoint } from '@coldchain/contract';
import { MINUTE } from '@coldchain/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';

import { attributeChanges } from '../audit-log';
import type { Context } from '../context';
import { assertPermission } from '../permissions';
import { consumeRateLimit } from '../rate-limit';
import { authenticateToken, OWN_ACCOUNT, type Authenticators } from './authentication';
import { createBacklogLimit } from './backlog-limit';
import { getClientAddress } from './client-address';
import type { FileReply, Route } from './routes';
import { createDownloadLimit, createUploadLimit } from './transfer-limits';
import { createInputParser } from './validation';
import {
  createWorkloadSchedulers,
  type EndpointsByWorkload,
  type WorkloadScheduler,
} from './workload-scheduler';

declare module 'fastify' {
  interface FastifyRequest {
    callerContext: Context;
  }
}

interface RoutingTable {
  routes: Route[];
  authenticators: Authenticators;
  endpointsByWorkload: EndpointsByWorkload;
}

function getBearerToken({ headers }: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

/**
 * A binary body needs only its media type. Fastify refuses a malformed parameter, such as the one in
 * Alipay's `application/x-www-form-urlencoded; text/html; charset=utf-8`.
 */
function removeContentTypeParameters({ headers }: FastifyRequest): void {
  headers['content-type'] &&= headers['content-type'].split(';')[0];
}

/** Resolves with undefined for a guest. */
async function authenticateRequest(
  authenticators: Authenticators,
  endpoint: Endpoint,
  request: FastifyRequest,
): Promise<Context | undefined> {
  const token = getBearerToken(request);
  const accountId = request.headers[ACCOUNT_HEADER]?.toString();

  if (endpoint.access === 'guest') {
    return endpoint.acceptsShipperToken && token
      ? authenticators.shipper?.(token, accountId)
      : undefined;
  }
  if (endpoint.access !== 'shipper')
    return authenticateToken(authenticators, endpoint.access, token);

  const selectedAccountId = endpoint.permission === 'self' ? OWN_ACCOUNT : accountId;
  const member = await authenticateToken(authenticators, 'shipper', token, selectedAccountId);
  assertPermission(member, endpoint.permission);
  return member;
}

async function limitRequestRate(
  context: Context,
  endpoint: Endpoint,
  request: FastifyRequest,
): Promise<void> {
  const { method, path, maxRequestsPerMinute: maxCount } = endpoint;
  if (maxCount === undefined) return;

  const key = `${method} ${path} ${getClientAddress(request)}`;
  await consumeRateLimit(context, key, [{ maxCount, windowMs: MINUTE }]);
}

function sendFile(
  reply: FastifyReply,
  { contentType, content, fileName }: FileReply,
  scheduler?: WorkloadScheduler,
): FastifyReply {
  reply.type(contentType).header('x-content-type-options', 'nosniff');
  if (fileName) {
    reply.header(
      'content-disposition',
      `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`,
    );
  }
  if (typeof content === 'string' || Buffer.isBuffer(content)) return reply.send(content);

  const chunks = scheduler?.scheduleChunks(reply, content) ?? content;
  return reply.send(Readable.from(chunks, { objectMode: false }));
}

function sendJson(reply: FastifyReply, endpoint: Endpoint, result: unknown): unknown {
  if (!endpoint.reply) return reply.code(204).send();

  reply.type('application/json; charset=utf-8');
  return result;
}

/** An endpoint that `consumes` JSON receives its bytes, because a signature covers them. */
function addRoute(http: FastifyInstance, { consumes }: Endpoint, options: RouteOptions): void {
  if (!consumes?.includes('application/json')) return void http.route(options);

  void http.register((scope, _, done) => {
    scope.removeContentTypeParser('application/json');
    scope.route(options);
    done();
  });
}

export function registerRoutes(
  http: FastifyInstance,
  context: Context,
  { routes, authenticators, endpointsByWorkload }: RoutingTable,
): void {
  http.decorateRequest('callerContext');
  const schedulers = createWorkloadSchedulers(endpointsByWorkload);
  const admitUpload = createUploadLimit();
  const trackDownload = createDownloadLimit();

  for (const { name, endpoint, handler } of routes) {
    const parseInput = createInputParser(endpoint);
    const limitBacklog = createBacklogLimit();
    const scheduler = schedulers.get(endpoint);

    addRoute(http, endpoint, {
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES,

      // Runs before the body is read, so a rejected request costs little.
      async onRequest(request, reply) {
        if (endpoint.consumes) removeContentTypeParameters(request);
        request.callerContext =
          (await authenticateRequest(authenticators, endpoint, request)) ?? context;
        await limitRequestRate(context, endpoint, request);
        if (scheduler && endpoint.consumes) await admitUpload(reply);
      },

      async handler(request, reply) {
        const input = parseInput(request);
        request.callerContext = attributeChanges(request.callerContext, name, input);
        const result = await limitBacklog(request, () =>
          scheduler
            ? scheduler.scheduleHandler(reply, (throttledContext) =>
                handler(throttledContext, input),
              )
            : handler(request.callerContext, input),
        );

        reply.header('cache-control', 'no-store');
        if (!endpoint.produces) return sendJson(reply, endpoint, result);

        const file = result as FileReply;
        trackDownload(reply, file);
        return sendFile(reply, file, scheduler);
      },
    });
  }
}
