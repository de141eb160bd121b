import { DEFAULT_MAX_BODY_BYTES, type Endpoint } from '@coldchain/contract';
import { MINUTE } from '@coldchain/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { consumeRateLimit } from '../rate-limit';
import { authenticateToken, type Authenticators } from './authentication';
import { createBacklogLimit } from './backlog-limit';
import { getClientAddress } from './client-address';
import type { FileReply, Route } from './routes';
import { createInputParser } from './validation';

declare module 'fastify' {
  interface FastifyRequest {
    callerContext: Context;
  }
  interface FastifyContextConfig {
    isHighVolume?: boolean;
    /** Read by @fastify/cors. */
    cors?: false;
  }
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
): FastifyReply {
  if (fileName) {
    reply.header(
      'content-disposition',
      `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`,
    );
  }
  return reply.type(contentType).header('x-content-type-options', 'nosniff').send(content);
}

function sendResult(reply: FastifyReply, endpoint: Endpoint, result: unknown): unknown {
  reply.header('cache-control', 'no-store');
  if (endpoint.produces) return sendFile(reply, result as FileReply);
  if (!endpoint.reply) return reply.code(204).send();

  reply.type('application/json; charset=utf-8');
  return result;
}

export function registerRoutes(
  http: FastifyInstance,
  context: Context,
  { routes, authenticators }: { routes: Route[]; authenticators: Authenticators },
): void {
  http.decorateRequest('callerContext');

  for (const { endpoint, handler } of routes) {
    const parseInput = createInputParser(endpoint);
    const limitBacklog = createBacklogLimit();

    http.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES,
      config: endpoint.isHighVolume ? { isHighVolume: true, cors: false } : {},

      // Runs before the body is read, so a rejected request costs little.
      async onRequest(request) {
        if (endpoint.consumes) removeContentTypeParameters(request);
        request.callerContext =
          endpoint.access === 'guest'
            ? context
            : await authenticateToken(authenticators, endpoint.access, getBearerToken(request));
        await limitRequestRate(context, endpoint, request);
      },

      async handler(request, reply) {
        const input = parseInput(request);
        const result = await limitBacklog(request, () => handler(request.callerContext, input));
        return sendResult(reply, endpoint, result);
      },
    });
  }
}
