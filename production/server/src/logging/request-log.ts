import { ENDPOINTS } from '@coldchain/contract';
import type { FastifyInstance } from 'fastify';

import { getRouteLabel } from '../http/routes';

const READ_METHODS = new Set(['GET', 'HEAD']);
const TELEMETRY_ROUTES = new Set<string>([
  ENDPOINTS.ingestReports.path,
  ENDPOINTS.ingestReadings.path,
  ENDPOINTS.ingestPositions.path,
]);

/** Successful reads and telemetry uploads are logged only at level debug. Metrics still count them. */
export function registerRequestLog(http: FastifyInstance): void {
  const logsEveryRequest = http.log.level === 'debug';

  http.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    const isRoutine =
      READ_METHODS.has(request.method) || TELEMETRY_ROUTES.has(getRouteLabel(request));
    if (!logsEveryRequest && statusCode < 400 && isRoutine) return done();

    request.log.info(
      {
        method: request.method,
        route: getRouteLabel(request),
        statusCode,
        durationMs: Math.round(elapsedTime),
        clientAddress: request.ip,
      },
      'Request completed',
    );
    done();
  });
}
