import type { EndpointTable } from '../../endpoint';
import { countField, definePage, idField, reasonField, stringField } from '../../fields';
import { defineList, defineObject, type Infer } from '../../schema';
import { directoryQueryFields, suspensionField } from '../identity/suspension';

const carrierSummarySchema = defineObject({
  id: idField,
  name: stringField,
  suspension: suspensionField,
  keyIds: defineList(idField).description('A carrier without a key gets no offers'),
  vehicleCount: countField,
});
export type CarrierSummary = Infer<typeof carrierSummarySchema>;

const carrierQuerySchema = defineObject(directoryQueryFields);
export type CarrierQuery = Infer<typeof carrierQuerySchema>;

export const carrierDirectoryEndpoints = {
  listCarriers: {
    summary: 'List or search the carriers, newest first',
    method: 'GET',
    path: '/v1/operations/carriers',
    access: 'operations',
    query: carrierQuerySchema,
    reply: definePage(carrierSummarySchema),
  },
  suspendCarrier: {
    summary: "Withdraw a carrier's offers and send it no more. It finishes the orders that it has.",
    method: 'POST',
    path: '/v1/operations/carriers/:carrierId/suspend',
    access: 'operations',
    params: defineObject({ carrierId: idField }),
    body: defineObject({ reason: reasonField.description('Shown to the carrier') }),
    reply: carrierSummarySchema,
  },
  reinstateCarrier: {
    summary: "End a carrier's suspension",
    method: 'POST',
    path: '/v1/operations/carriers/:carrierId/reinstate',
    access: 'operations',
    params: defineObject({ carrierId: idField }),
    body: defineObject({ reason: reasonField }),
    reply: carrierSummarySchema,
  },
  getCarrierProfile: {
    summary: "Get the carrier's name, keys and vehicle count, and whether and why it is suspended",
    method: 'GET',
    path: '/v1/carrier/profile',
    access: 'carrier',
    reply: carrierSummarySchema,
  },
} as const satisfies EndpointTable;
