import {
  MAX_STOPS,
  MAX_WEIGHT_KG,
  PRICE_LINE_KINDS,
  SERVICE_TYPES,
  VEHICLE_LENGTHS_M,
} from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import {
  booleanField,
  cityCodeField,
  countField,
  defineText,
  fenField,
  instantField,
  numberField,
} from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
  type Schema,
} from '../../schema';
import { freightBasisFields } from './freight-basis';
import { placeInputSchema } from './places';
import { tempTargetFields } from './temp-target';

const MAX_VOLUME_M3 = 1000;

export const serviceTypeField = defineEnum(SERVICE_TYPES);
export const tempBandField = tempTargetFields.tempBand;
export const vehicleLengthField = defineEnum(VEHICLE_LENGTHS_M);
export const weightField = numberField.greater(0).max(MAX_WEIGHT_KG);
export const volumeField = numberField.greater(0).max(MAX_VOLUME_M3);
export const warehouseFields = {
  name: defineText(100),
  appointmentNo: defineText(60),
  appointmentAt: allowMissing(instantField.empty([null, ''])),
};

export const loadFields = { ...tempTargetFields, weightKg: weightField, volumeM3: volumeField };

/** Everything besides the route that the price depends on. */
export const pricingFields = {
  serviceType: serviceTypeField,
  ...loadFields,
  tempRange: allowMissing(tempTargetFields.tempRange),
  vehicleLengthM: allowNull(vehicleLengthField),
  declaredValueFen: allowNull(fenField),
  receiptReturn: booleanField,
  warehouseDelivery: allowNull(defineObject(warehouseFields)),
};

export const quoteFields = {
  distanceKm: numberField,
  durationSec: countField.description("A truck's travel time, with rests and without handling"),
  legDurationsSec: allowMissing(defineList(countField)).description(
    'The part of `durationSec` that precedes each stop',
  ),
  distanceEstimated: booleanField,
  ...freightBasisFields,
  priceLines: defineList(
    defineObject({ kind: defineEnum(PRICE_LINE_KINDS), amountFen: numberField.integer() }),
  ),
};

export function defineStopList<Stop>(stop: Schema<Stop>): Schema<Stop[]> {
  return defineList(stop).min(1).max(MAX_STOPS.dedicated);
}

const quoteRequestSchema = defineObject({
  ...pricingFields,
  pickup: placeInputSchema,
  stops: defineStopList(placeInputSchema),
});
export type QuoteRequest = Infer<typeof quoteRequestSchema>;

const splitAdviceSchema = defineObject({
  loadCount: countField,
  payloadKg: weightField,
  volumeM3: volumeField,
});

export const splitAdviceField = allowMissing(allowNull(splitAdviceSchema)).description(
  "Set if `weightKg` exceeds the largest class's payload. It can be booked, but few trucks carry it.",
);

const quoteSchema = defineObject({ ...quoteFields, splitAdvice: splitAdviceField });
export type Quote = Infer<typeof quoteSchema>;

const cityDistanceSchema = defineObject({
  distanceKm: quoteFields.distanceKm,
  durationSec: quoteFields.durationSec,
});
export type CityDistance = Infer<typeof cityDistanceSchema>;

export const quoteEndpoints = {
  getCityDistance: {
    summary: 'Measure the road between the centers of two cities, as a quote would',
    method: 'GET',
    path: '/v1/city-distance',
    access: 'guest',
    acceptsShipperToken: true,
    maxRequestsPerMinute: 120,
    query: defineObject({ from: cityCodeField, to: cityCodeField }),
    reply: cityDistanceSchema,
  },
  createQuote: {
    summary: 'Price a shipment, before any coupon',
    method: 'POST',
    path: '/v1/quotes',
    access: 'guest',
    acceptsShipperToken: true,
    maxRequestsPerMinute: 300,
    body: quoteRequestSchema,
    reply: quoteSchema,
  },
} as const satisfies EndpointTable;
