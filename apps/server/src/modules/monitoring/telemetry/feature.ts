import { telemetryEndpoints } from '@coldchain/contract';

import type { Context } from '../../../platform/context';
import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { defineExpiryTask } from '../../../platform/jobs/expired-rows';
import { getConditions } from './conditions';
import type { Ingest } from './ingest-pipeline';
import { createTelemetryPublisher } from './live-telemetry';
import { createOrderLookup } from './order-cache';
import { createPositionIngest } from './store-positions';
import { createReadingIngest } from './store-readings';
import { createReportIngest } from './store-reports';
import { createVehicleTracker } from './vehicle-tracker';

/** Each row is a `ReportInput`. */
export type ReportIngest = Ingest;

export function createTelemetryFeature(
  serverContext: Context,
): Feature & { ingestReports: ReportIngest } {
  const publisher = createTelemetryPublisher(serverContext);
  const tracker = createVehicleTracker(serverContext);
  const ingestContext = {
    ...serverContext,
    findOrders: createOrderLookup(serverContext),
    publisher,
  };
  const ingestReports = createReportIngest(ingestContext, tracker);
  const ingestReadings = createReadingIngest(ingestContext);
  const ingestPositions = createPositionIngest(ingestContext);

  return {
    ingestReports,
    routes: defineRoutes(telemetryEndpoints, {
      ingestReports: ({ carrierId }, { body }) => ingestReports(carrierId, body.reports),
      ingestReadings: ({ carrierId }, { body }) => ingestReadings(carrierId, body.readings),
      ingestPositions: ({ carrierId }, { body }) => ingestPositions(carrierId, body.positions),
      getConditions: (context, { params }) => getConditions(context, params.orderId),
    }),
    tasks: [defineExpiryTask('telemetrySubscriptions')],
    shutdownHooks: [publisher.flush, tracker.stop],
  };
}
