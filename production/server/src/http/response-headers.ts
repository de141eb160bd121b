import type { FastifyInstance } from 'fastify';

import { STATIC_FILES_ROUTE } from './routes';

/** Expo puts an MD5 hash of the content in the name of every bundle and asset. */
const HASHED_FILE_PATTERN = /^\/(?:_expo\/static|assets)\/[^?]*[\da-f]{32}/;
const CACHE_FOR_ONE_YEAR = 'public, max-age=31536000, immutable';

export function registerSecurityHeaders(http: FastifyInstance, publicUrl: string): void {
  const headers = {
    // The app at `publicUrl` frames the map page from a second origin. Script sources are
    // unrestricted, because Baidu publishes no list of the hosts that its map loads from.
    'content-security-policy': `base-uri 'self'; frame-ancestors ${publicUrl}; object-src 'none'`,
    // Baidu checks the Referer's origin against the browser key. Paths are never sent.
    'referrer-policy': 'strict-origin',
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
  };

  http.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}

/** Covers the web app's files, and the index.html that the not-found handler sends for its pages. */
export function registerCacheHeaders(http: FastifyInstance): void {
  http.addHook('onSend', (request, reply, _payload, done) => {
    const isStaticFile = request.routeOptions.url === STATIC_FILES_ROUTE && reply.statusCode < 400;
    const isImmutable = isStaticFile && HASHED_FILE_PATTERN.test(request.url);

    if (isStaticFile || request.is404) {
      reply.header('cache-control', isImmutable ? CACHE_FOR_ONE_YEAR : 'no-cache');
      reply.header('vary', 'accept-encoding');
    }
    done();
  });
}
