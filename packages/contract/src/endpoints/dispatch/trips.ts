import type { EndpointTable } from '../../endpoint';
import {
  definePage,
  fenField,
  idField,
  instantField,
  numberField,
  pageQueryFields,
  stringField,
} from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
} from '../../schema';
import { arrivalRiskField, latestArrivalField } from '../booking/latest-arrival';
import {
  driverNoteField,
  goodsFields,
  orderCloseOutcomeField,
  orderParamsSchema,
  orderStatusField,
  paperReceiptField,
  pendingChangeKindField,
  stopParamsSchema,
  stopSchema,
  windowFields,
} from '../booking/orders';
import { namedAddressSchema } from '../booking/places';
import { loadFields, pricingFields, serviceTypeField } from '../booking/quotes';
import { departureField } from '../booking/timetable';

/** What a carrier sees of an order before accepting it. */
export const haulFields = {
  serviceType: serviceTypeField,
  ...loadFields,
  ...goodsFields,
  ...windowFields,
  departure: departureField,
  latestArrivalAt: latestArrivalField,
  distanceKm: numberField,
  offeredFen: fenField.description('The freight line plus any raises'),
};

export const tripFields = {
  id: idField.description('The order id'),
  number: stringField,
  status: orderStatusField,
  closeOutcome: orderCloseOutcomeField,
  vehicleId: allowNull(idField),
  ...haulFields,
  receiptReturn: pricingFields.receiptReturn,
  paperReceipt: paperReceiptField,
  warehouseDelivery: pricingFields.warehouseDelivery,
  driverNote: driverNoteField,
  pickup: namedAddressSchema,
  stops: defineList(stopSchema),
  arrivalRisk: arrivalRiskField,
  pendingChangeKind: pendingChangeKindField,
  pickedUpAt: allowNull(instantField),
  unloadedAt: allowNull(instantField),
  updatedAt: instantField,
};

/** An accepted order as its carrier sees it. */
export const tripSchema = defineObject(tripFields);
export type Trip = Infer<typeof tripSchema>;

const tripQuerySchema = defineObject({
  ...pageQueryFields,
  state: allowMissing(defineEnum(['active', 'finished', 'unmailed'])).description(
    '`active` (the default): not yet unloaded, oldest first. `finished`: unloaded or cancelled, newest first. `unmailed`: unloaded, with a paper receipt to mail, oldest first.',
  ),
});
export type TripQuery = Infer<typeof tripQuerySchema>;

const stepReportSchema = allowMissing(
  defineObject({
    at: allowMissing(instantField.empty(null)).description(
      'When the step occurred: not in the future, and not before the acceptance or the previous step. Defaults to now.',
    ),
  }).empty(null),
);

export const tripEndpoints = {
  listTrips: {
    summary: "List the carrier's accepted orders",
    method: 'GET',
    path: '/v1/carrier/orders',
    access: 'carrier',
    query: tripQuerySchema,
    reply: definePage(tripSchema),
  },
  getTrip: {
    summary: "Get one of the carrier's orders",
    method: 'GET',
    path: '/v1/carrier/orders/:orderId',
    access: 'carrier',
    params: orderParamsSchema,
    reply: tripSchema,
  },
  recordPickup: {
    summary: 'Record that the goods are loaded. Temperature monitoring starts.',
    method: 'POST',
    path: '/v1/carrier/orders/:orderId/pickup',
    access: 'carrier',
    params: orderParamsSchema,
    body: stepReportSchema,
    reply: tripSchema,
  },
  recordDeparture: {
    summary: 'Record that the vehicle has left the pickup address',
    method: 'POST',
    path: '/v1/carrier/orders/:orderId/depart',
    access: 'carrier',
    params: orderParamsSchema,
    body: stepReportSchema,
    reply: tripSchema,
  },
  recordArrival: {
    summary: 'Record arrival at the next stop',
    method: 'POST',
    path: '/v1/carrier/orders/:orderId/stops/:seq/arrive',
    access: 'carrier',
    params: stopParamsSchema,
    body: stepReportSchema,
    reply: tripSchema,
  },
  recordUnloading: {
    summary: 'Record that a stop is unloaded. The last stop fixes the price and requests payment.',
    method: 'POST',
    path: '/v1/carrier/orders/:orderId/stops/:seq/unload',
    access: 'carrier',
    params: stopParamsSchema,
    body: stepReportSchema,
    reply: tripSchema,
  },
} as const satisfies EndpointTable;
