import { arrivalEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { defineLeasedJob } from '../../../platform/jobs/leased-jobs';
import { CHECK_ARRIVAL_JOB, getOrderRow } from '../../booking';
import { createArrivalEstimator } from './arrival-estimator';
import { checkArrival } from './check-arrival';
import type { TravelTimeSource } from './travel-times';

/** Several checks can wait for the map at once, but a backlog of them uses one connection. */
const CHECK_LIMITS = { concurrency: 4, maxConnections: 1 };

export function createArrivalsFeature(measureTravelTimes: TravelTimeSource): Feature {
  const estimateOrderArrivals = createArrivalEstimator(measureTravelTimes);

  return {
    routes: defineRoutes(arrivalEndpoints, {
      listArrivalEstimates: async (context, { params }) =>
        estimateOrderArrivals(context, await getOrderRow(context, params.orderId)),
    }),
    tasks: [
      defineLeasedJob(
        CHECK_ARRIVAL_JOB,
        (context, orderId) => checkArrival(context, measureTravelTimes, orderId),
        CHECK_LIMITS,
      ),
    ],
  };
}
