import { tripEndpoints } from '@coldchain/contract';

import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { getTrip, listTrips } from '../../modules/dispatch';
import { recordTripStep } from './record-progress';

export const tripsFeature: Feature = {
  routes: defineRoutes(tripEndpoints, {
    listTrips: (context, { query }) => listTrips(context, query),
    getTrip: (context, { params }) => getTrip(context, params.orderId),
    recordPickup: (context, { params, body }) =>
      recordTripStep(context, params.orderId, { ...body, kind: 'pickup', stopSeq: null }),
    recordDeparture: (context, { params, body }) =>
      recordTripStep(context, params.orderId, { ...body, kind: 'departure', stopSeq: null }),
    recordArrival: (context, { params, body }) =>
      recordTripStep(context, params.orderId, { ...body, kind: 'arrival', stopSeq: params.seq }),
    recordUnloading: (context, { params, body }) =>
      recordTripStep(context, params.orderId, { ...body, kind: 'unloading', stopSeq: params.seq }),
  }),
};
