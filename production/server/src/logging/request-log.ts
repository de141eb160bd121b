import { telemetryEndpoints } from '@coldchain/contract';
import type { FastifyInstance } from 'fastify';

import { getRouteLabel, READINESS_ROUTE, STATIC_FILES_ROUTE } from '../http/routes';

/** Their successes are logged at debug level only. The metrics still count them. */
const HIGH_VOLUME_ROUTES = new Set([
  telemetryEndpoints.ingestReadings.path,
  telemetryEndpoints.ingestPositions.path,
  '/health',
  READINESS_ROUTE,
  STATIC_FILES_ROUTE,
]);

export function registerRequestLog(http: FastifyInstance): void {
  http.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    const route = getRouteLabel(request);
    const level = statusCode < 400 && HIGH_VOLUME_ROUTES.has(route) ? 'debug' : 'info';

    request.log[level](
      {
        method: request.method,
        route,
        statusCode,
        durationMs: Math.round(elapsedTime),
        clientAddress: request.ip,
      },
      'Request completed',
    );
    done();
  });
}
