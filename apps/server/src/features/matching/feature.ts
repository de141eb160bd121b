import { offerEndpoints } from '@coldchain/contract';

import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { defineJob } from '../../platform/jobs/jobs';
import { MATCH_ORDER_JOB } from '../orders/write-order';
import { toTrip } from '../trips/read-trips';
import { acceptOffer, declineOffer } from './answer-offer';
import { listOffers } from './list-offers';
import { matchOrder } from './match-order';

export const matchingFeature: Feature = {
  routes: defineRoutes(offerEndpoints, {
    listOffers: (context, { query }) => listOffers(context, query),
    acceptOffer: (context, { params }) => acceptOffer(context, params.offerId).then(toTrip),
    declineOffer: (context, { params }) => declineOffer(context, params.offerId),
  }),
  tasks: [defineJob(MATCH_ORDER_JOB, matchOrder)],
};
