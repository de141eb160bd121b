import { arrivalEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { getOrderRow } from '../../booking';
import type { ArrivalEstimator } from './arrival-estimator';

export function createArrivalsFeature(estimateOrderArrivals: ArrivalEstimator): Feature {
  return {
    routes: defineRoutes(arrivalEndpoints, {
      listArrivalEstimates: async (context, { params }) =>
        estimateOrderArrivals(context, await getOrderRow(context, params.orderId)),
    }),
  };
}
