import { offerEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { toTrip } from '../trips/read-trips';
import { acceptOffer, declineOffer } from './answer-offer';
import { listOffers } from './list-offers';
import { getMatchProgress } from './match-progress';
import { matchingTasks } from './tasks';

export const matchingFeature: Feature = {
  routes: defineRoutes(offerEndpoints, {
    getMatchProgress: (context, { params }) => getMatchProgress(context, params.orderId),
    listOffers: (context, { query }) => listOffers(context, query),
    acceptOffer: (context, { params }) => acceptOffer(context, params.offerId).then(toTrip),
    declineOffer: (context, { params }) => declineOffer(context, params.offerId),
  }),
  tasks: matchingTasks,
};
