import type { EndpointTable } from '../../endpoint';
import { booleanField, instantField } from '../../fields';
import { defineList, defineObject, type Infer } from '../../schema';
import { orderParamsSchema, stopSeqField } from '../booking/orders';

export const arrivalFields = {
  arrivalAt: instantField,
  positionAt: instantField.description('The time of the position that the estimate starts from'),
  isPositionStale: booleanField,
};

export const arrivalEstimateSchema = defineObject(arrivalFields);
export type ArrivalEstimate = Infer<typeof arrivalEstimateSchema>;

const stopEstimateSchema = defineObject({ stopSeq: stopSeqField, ...arrivalFields });
export type StopEstimate = Infer<typeof stopEstimateSchema>;

export const arrivalEndpoints = {
  listArrivalEstimates: {
    summary: 'Estimate the arrival at each stop not yet reached. Empty without a position.',
    method: 'GET',
    path: '/v1/orders/:orderId/arrivals',
    access: 'shipper',
    permission: 'view',
    params: orderParamsSchema,
    reply: defineList(stopEstimateSchema),
  },
} as const satisfies EndpointTable;
