import { telemetryEndpoints } from '@coldchain/contract';
import type { FastifyInstance } from 'fastify';

import { getRouteLabel, READINESS_ROUTE, STATIC_FILES_ROUTE } from '../http/routes';

/** Their successes are logged only if the level is debug. The metrics still count them. */
const HIGH_VOLUME_ROUTES = new Set([
  telemetryEndpoints.ingestReadings.path,
  telemetryEndpoints.ingestPositions.path,
  '/health',
  READINESS_ROUTE,
  STATIC_FILES_ROUTE,
]);

export function registerRequestLog(http: FastifyInstance): void {
  const logsEveryRequest = http.log.level === 'debug';

  http.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    const route = getRouteLabel(request);
    if (!logsEveryRequest && statusCode < 400 && HIGH_VOLUME_ROUTES.has(route)) return done();

    request.log.info(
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
