import { telemetryEndpoints } from '@coldchain/contract';

import type { Context } from '../../../platform/context';
import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { defineExpiryTask } from '../../../platform/jobs/expired-rows';
import { getConditions } from './conditions';
import { createOrderLookup } from './ingest-cache';
import { createIngestPipeline } from './ingest-pipeline';
import { createTelemetryPublisher } from './live-telemetry';
import { positionStore } from './store-positions';
import { readingStore } from './store-readings';

export function createTelemetryFeature(serverContext: Context): Feature {
  const publisher = createTelemetryPublisher(serverContext);
  const ingestContext = {
    ...serverContext,
    findOrders: createOrderLookup(serverContext),
    publisher,
  };
  const ingestReadings = createIngestPipeline(ingestContext, readingStore);
  const ingestPositions = createIngestPipeline(ingestContext, positionStore);

  return {
    routes: defineRoutes(telemetryEndpoints, {
      ingestReadings: ({ carrierId }, { body }) => ingestReadings(carrierId, body.readings),
      ingestPositions: ({ carrierId }, { body }) => ingestPositions(carrierId, body.positions),
      getConditions: (context, { params }) => getConditions(context, params.orderId),
    }),
    tasks: [defineExpiryTask('telemetrySubscriptions')],
    shutdownHooks: [publisher.flush],
  };
}
