import type { EndpointTable } from '../../endpoint';
import {
  cityCodeField,
  countField,
  definePage,
  idField,
  instantField,
  numberField,
  pageQueryFields,
} from '../../fields';
import { defineList, defineObject, type Infer } from '../../schema';
import { orderParamsSchema } from '../booking/orders';
import { haulFields, tripSchema } from './trips';

export const offerFields = {
  id: idField,
  orderId: idField,
  vehicleId: idField,
  cityCodes: defineList(cityCodeField),
  pickupDistanceKm: numberField,
  ...haulFields,
  expiresAt: instantField,
};

const offerSchema = defineObject(offerFields);
export type Offer = Infer<typeof offerSchema>;

const offerParamsSchema = defineObject({ offerId: idField });

const matchProgressSchema = defineObject({ openOfferCount: countField });
export type MatchProgress = Infer<typeof matchProgressSchema>;

export const offerEndpoints = {
  getMatchProgress: {
    summary: "Count an order's offers that carriers can still accept",
    method: 'GET',
    path: '/v1/orders/:orderId/match-progress',
    access: 'shipper',
    permission: 'view',
    params: orderParamsSchema,
    reply: matchProgressSchema,
  },
  listOffers: {
    summary: "List the open offers to the carrier's vehicles",
    method: 'GET',
    path: '/v1/carrier/offers',
    access: 'carrier',
    query: defineObject(pageQueryFields),
    reply: definePage(offerSchema),
  },
  acceptOffer: {
    summary: 'Accept an offer. The first acceptance wins.',
    method: 'POST',
    path: '/v1/carrier/offers/:offerId/accept',
    access: 'carrier',
    params: offerParamsSchema,
    reply: tripSchema,
  },
  declineOffer: {
    summary: 'Decline an offer',
    method: 'POST',
    path: '/v1/carrier/offers/:offerId/decline',
    access: 'carrier',
    params: offerParamsSchema,
  },
} as const satisfies EndpointTable;
