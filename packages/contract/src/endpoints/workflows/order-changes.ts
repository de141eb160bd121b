import { CHANGE_KINDS, CHANGE_STATES } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import { fenField, idField, instantField, reasonField } from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
} from '../../schema';
import { orderParamsSchema, orderSchema, stopSeqField } from '../booking/orders';
import { addressInputSchema, contactFields, namedAddressSchema } from '../booking/places';
import { pricingFields, quoteFields, weightField } from '../booking/quotes';
import { departureField } from '../booking/timetable';
import { haulFields } from '../dispatch/trips';

const targetSeqField = allowNull(stopSeqField).description('Null for the pickup');
const requestIdField = idField.description(
  'Chosen by the client. A repeat returns the first change.',
);

const { priceLines: priceLinesField, ...distanceFields } = quoteFields;

const termsFields = {
  address: allowNull(namedAddressSchema).description('Null in a change of weight'),
  departure: departureField.description('Set if the address moves a line order to another lane'),
  weightKg: weightField,
  vehicleLengthM: pricingFields.vehicleLengthM,
  ...distanceFields,
};

const changeTermsSchema = defineObject({ ...termsFields, priceLines: priceLinesField });
/** An order's values before or after a change. */
export type ChangeTerms = Infer<typeof changeTermsSchema>;

const changeQuoteFields = { previous: changeTermsSchema, proposed: changeTermsSchema };
const changeQuoteSchema = defineObject(changeQuoteFields);
export type ChangeQuote = Infer<typeof changeQuoteSchema>;

export const orderChangeFields = {
  id: idField,
  orderId: idField,
  kind: defineEnum(CHANGE_KINDS),
  stopSeq: targetSeqField,
  state: defineEnum(CHANGE_STATES),
  declineReason: allowNull(reasonField),
  createdAt: instantField,
  closedAt: allowNull(instantField),
  ...changeQuoteFields,
};
const orderChangeSchema = defineObject(orderChangeFields);
export type OrderChange = Infer<typeof orderChangeSchema>;

const tripTermsSchema = defineObject({ ...termsFields, offeredFen: haulFields.offeredFen });
const tripChangeSchema = defineObject({
  ...orderChangeFields,
  previous: tripTermsSchema,
  proposed: tripTermsSchema,
});
/** A change as the carrier sees it. */
export type TripChange = Infer<typeof tripChangeSchema>;

export const contactUpdateSchema = defineObject({ stopSeq: targetSeqField, ...contactFields });
export type ContactUpdate = Infer<typeof contactUpdateSchema>;

const newAddressFields = { stopSeq: targetSeqField, address: addressInputSchema };
const newAddressSchema = defineObject(newAddressFields);
export type NewAddress = Infer<typeof newAddressSchema>;

const addressProposalSchema = defineObject({
  requestId: requestIdField,
  ...newAddressFields,
  expectedTotalFen: fenField.description('The new total that the shipper saw'),
});
export type AddressProposal = Infer<typeof addressProposalSchema>;

const weightProposalSchema = defineObject({ requestId: requestIdField, weightKg: weightField });
export type WeightProposal = Infer<typeof weightProposalSchema>;

const changeParamsSchema = defineObject({ orderId: idField, changeId: idField });
export type ChangeParams = Infer<typeof changeParamsSchema>;

const declineSchema = allowMissing(
  defineObject({ reason: allowMissing(reasonField.empty([null, ''])) }).empty(null),
);

export const orderChangeEndpoints = {
  updateOrderContact: {
    summary: 'Replace the contact of the pickup until pickup, or of a stop until it is unloaded',
    method: 'PUT',
    path: '/v1/orders/:orderId/contact',
    access: 'shipper',
    permission: 'dispatch',
    params: orderParamsSchema,
    body: contactUpdateSchema,
    reply: orderSchema,
  },
  listOrderChanges: {
    summary: "List an order's changes of address and weight, newest first",
    method: 'GET',
    path: '/v1/orders/:orderId/changes',
    access: 'shipper',
    permission: 'view',
    params: orderParamsSchema,
    reply: defineList(orderChangeSchema),
  },
  quoteAddressChange: {
    summary: "Price a new address at the order's own rates",
    method: 'POST',
    path: '/v1/orders/:orderId/change-quotes',
    access: 'shipper',
    permission: 'dispatch',
    maxRequestsPerMinute: 300,
    params: orderParamsSchema,
    body: newAddressSchema,
    reply: changeQuoteSchema,
  },
  proposeAddressChange: {
    summary: 'Propose a new address. It applies at once if no carrier has the order.',
    method: 'POST',
    path: '/v1/orders/:orderId/changes',
    access: 'shipper',
    permission: 'dispatch',
    params: orderParamsSchema,
    body: addressProposalSchema,
    reply: orderChangeSchema,
  },
  withdrawAddressChange: {
    summary: 'Withdraw a proposed address',
    method: 'POST',
    path: '/v1/orders/:orderId/changes/:changeId/withdraw',
    access: 'shipper',
    permission: 'dispatch',
    params: changeParamsSchema,
    reply: orderChangeSchema,
  },
  acceptWeightChange: {
    summary: "Accept the carrier's weight and its price",
    method: 'POST',
    path: '/v1/orders/:orderId/changes/:changeId/accept',
    access: 'shipper',
    permission: 'dispatch',
    params: changeParamsSchema,
    reply: orderChangeSchema,
  },
  declineWeightChange: {
    summary: "Decline the carrier's weight",
    method: 'POST',
    path: '/v1/orders/:orderId/changes/:changeId/decline',
    access: 'shipper',
    permission: 'dispatch',
    params: changeParamsSchema,
    body: declineSchema,
    reply: orderChangeSchema,
  },
  listTripChanges: {
    summary: "List an order's changes that were proposed to or by the carrier, newest first",
    method: 'GET',
    path: '/v1/carrier/orders/:orderId/changes',
    access: 'carrier',
    params: orderParamsSchema,
    reply: defineList(tripChangeSchema),
  },
  proposeWeightChange: {
    summary: 'Propose the weight that was found at pickup',
    method: 'POST',
    path: '/v1/carrier/orders/:orderId/changes',
    access: 'carrier',
    params: orderParamsSchema,
    body: weightProposalSchema,
    reply: tripChangeSchema,
  },
  withdrawWeightChange: {
    summary: 'Withdraw a proposed weight',
    method: 'POST',
    path: '/v1/carrier/orders/:orderId/changes/:changeId/withdraw',
    access: 'carrier',
    params: changeParamsSchema,
    reply: tripChangeSchema,
  },
  acceptAddressChange: {
    summary: "Accept the shipper's address and its price",
    method: 'POST',
    path: '/v1/carrier/orders/:orderId/changes/:changeId/accept',
    access: 'carrier',
    params: changeParamsSchema,
    reply: tripChangeSchema,
  },
  declineAddressChange: {
    summary: "Decline the shipper's address",
    method: 'POST',
    path: '/v1/carrier/orders/:orderId/changes/:changeId/decline',
    access: 'carrier',
    params: changeParamsSchema,
    body: declineSchema,
    reply: tripChangeSchema,
  },
} as const satisfies EndpointTable;
