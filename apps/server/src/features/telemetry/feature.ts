import { telemetryEndpoints } from '@coldchain/contract';

import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { defineExpiryTask } from '../../platform/jobs/expired-rows';
import { getConditions } from './conditions';
import { createIngestCache } from './ingest-cache';
import { createIngestPipeline } from './ingest-pipeline';
import { createTelemetryPublisher } from './live-telemetry';
import { storePositions } from './store-positions';
import { storeReadings } from './store-readings';

export function createTelemetryFeature(serverContext: Context): Feature {
  const publisher = createTelemetryPublisher(serverContext);
  const ingestContext = { ...serverContext, cache: createIngestCache(), publisher };
  const ingestReadings = createIngestPipeline(ingestContext, storeReadings);
  const ingestPositions = createIngestPipeline(ingestContext, storePositions);

  return {
    routes: defineRoutes(telemetryEndpoints, {
      ingestReadings: ({ carrierId }, { body }) =>
        ingestReadings({ carrierId, rows: body.readings }),
      ingestPositions: ({ carrierId }, { body }) =>
        ingestPositions({ carrierId, rows: body.positions }),
      getConditions: (context, { params }) => getConditions(context, params.orderId),
    }),
    tasks: [defineExpiryTask('telemetrySubscriptions')],
    shutdownHooks: [publisher.flush],
  };
}
