import { telemetryEndpoints } from '@coldchain/contract';
import type { FastifyInstance } from 'fastify';

import { getRouteLabel } from '../http/routes';

const READ_METHODS = new Set(['GET', 'HEAD']);
const INGEST_ROUTES = new Set<string>([
  telemetryEndpoints.ingestReadings.path,
  telemetryEndpoints.ingestPositions.path,
]);

/** Successful reads and telemetry uploads are logged only at level debug. Metrics still count them. */
export function registerRequestLog(http: FastifyInstance): void {
  const logsEveryRequest = http.log.level === 'debug';

  http.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    const route = getRouteLabel(request);
    const isHighVolume = READ_METHODS.has(request.method) || INGEST_ROUTES.has(route);
    if (!logsEveryRequest && statusCode < 400 && isHighVolume) return done();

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
