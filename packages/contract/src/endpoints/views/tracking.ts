import type { EndpointTable } from '../../endpoint';
import { cityCodeField, instantField, pointFields, stringField } from '../../fields';
import { allowMissing, allowNull, defineList, defineObject, type Infer } from '../../schema';
import {
  goodsFields,
  orderParamsSchema,
  lateStepsField,
  orderStatusField,
  stopParamsSchema,
  stopSeqField,
} from '../booking/orders';
import { districtCodeField } from '../booking/places';
import { tempTargetFields } from '../booking/temp-target';
import { RECEIPT_CONTENT_TYPE, receiptSchema } from '../dispatch/receipts';
import { arrivalEstimateSchema } from '../monitoring/arrivals';
import { conditionsFields } from '../monitoring/telemetry';
import { temperatureRecordSchema } from '../monitoring/temperature';

const trackingLinkSchema = defineObject({
  stopSeq: stopSeqField,
  token: stringField.description('The page is at /track/{token} in the web app'),
  expiresAt: instantField,
});
export type TrackingLink = Infer<typeof trackingLinkSchema>;

export const destinationFields = {
  cityCode: cityCodeField,
  districtCode: districtCodeField,
  ...pointFields,
};

const trackedDeliverySchema = defineObject({
  orderNumber: stringField,
  status: orderStatusField.description(
    '`unloaded` once this stop is unloaded; `cancelled` also if its goods were lost; never `settled`',
  ),
  destination: defineObject(destinationFields),
  goodsName: goodsFields.goodsName,
  pieces: allowMissing(allowNull(goodsFields.pieces)).description(
    'Of this stop. Null if the order has several stops and does not divide its pieces.',
  ),
  plate: allowNull(stringField),
  lateSteps: lateStepsField,
  pickedUpAt: allowNull(instantField),
  arrivedAt: allowNull(instantField),
  unloadedAt: allowNull(instantField),
  arrival: allowNull(arrivalEstimateSchema),
  forecast: allowMissing(
    allowNull(defineObject({ from: instantField, to: instantField })),
  ).description('The arrival by the booking, until `arrival` has a position to start from'),
  ...tempTargetFields,
  ...conditionsFields,
  receipt: allowNull(receiptSchema),
});
export type TrackedDelivery = Infer<typeof trackedDeliverySchema>;

export const trackingEndpoints = {
  listTrackingLinks: {
    summary: "List an order's tracking links that are still valid",
    method: 'GET',
    path: '/v1/orders/:orderId/tracking-links',
    access: 'shipper',
    permission: 'dispatch',
    params: orderParamsSchema,
    reply: defineList(trackingLinkSchema),
  },
  createTrackingLink: {
    summary: "Create the tracking link for a stop's consignee, or return the one that is valid",
    method: 'PUT',
    path: '/v1/orders/:orderId/stops/:seq/tracking-link',
    access: 'shipper',
    permission: 'dispatch',
    params: stopParamsSchema,
    reply: trackingLinkSchema,
  },
  revokeTrackingLink: {
    summary: "Revoke a stop's tracking link",
    method: 'DELETE',
    path: '/v1/orders/:orderId/stops/:seq/tracking-link',
    access: 'shipper',
    permission: 'dispatch',
    params: stopParamsSchema,
  },
  getTrackedDelivery: {
    summary: "Get the progress of the delivery to the link's stop",
    method: 'GET',
    path: '/v1/tracking',
    access: 'tracking',
    maxRequestsPerMinute: 600,
    reply: trackedDeliverySchema,
  },
  getTrackedTemperature: {
    summary: "Get the temperature record from pickup until the link's stop is unloaded",
    method: 'GET',
    path: '/v1/tracking/temperature',
    access: 'tracking',
    maxRequestsPerMinute: 120,
    reply: temperatureRecordSchema,
  },
  getTrackedReceiptImage: {
    summary: "Get the image of the receipt signed at the link's stop",
    method: 'GET',
    path: '/v1/tracking/receipt-image',
    access: 'tracking',
    maxRequestsPerMinute: 120,
    produces: [RECEIPT_CONTENT_TYPE],
  },
} as const satisfies EndpointTable;
