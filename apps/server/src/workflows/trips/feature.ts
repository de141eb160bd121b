import { tripEndpoints } from '@coldchain/contract';

import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { getTrip, listTrips } from '../../modules/dispatch';
import { recordArrival, recordDeparture, recordPickup, recordUnloading } from './record-progress';

export const tripsFeature: Feature = {
  routes: defineRoutes(tripEndpoints, {
    listTrips: (context, { query }) => listTrips(context, query),
    getTrip: (context, { params }) => getTrip(context, params.orderId),
    recordPickup: (context, { params }) => recordPickup(context, params.orderId),
    recordDeparture: (context, { params }) => recordDeparture(context, params.orderId),
    recordArrival: (context, { params }) => recordArrival(context, params.orderId, params.seq),
    recordUnloading: (context, { params }) => recordUnloading(context, params.orderId, params.seq),
  }),
};
