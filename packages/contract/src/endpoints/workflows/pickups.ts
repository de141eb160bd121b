import type { EndpointTable } from '../../endpoint';
import { idField, instantField, reasonField } from '../../fields';
import { allowMissing, allowNull, defineObject, type Infer } from '../../schema';
import { latestArrivalField } from '../booking/latest-arrival';
import { orderParamsSchema, orderSchema, windowFields } from '../booking/orders';
import { requestedDepartureField } from '../booking/timetable';

const pickupChangeSchema = defineObject({
  ...windowFields,
  departure: requestedDepartureField,
  latestArrivalAt: latestArrivalField.description("Defaults to the order's. Null removes it."),
  appointmentAt: allowMissing(allowNull(instantField)).description(
    "Of `warehouseDelivery`, and after `windowStart`. Defaults to the order's. Null removes it.",
  ),
});
export type PickupChange = Infer<typeof pickupChangeSchema>;

const shownReasonField = reasonField.description('Shown to the shipper as written');

const unassignmentRequestSchema = defineObject({
  reason: shownReasonField,
  vehicleId: allowMissing(idField.empty(null)).description(
    'The vehicle to remove from the order. It tells a repeated request from a new one.',
  ),
});
export type UnassignmentRequest = Infer<typeof unassignmentRequestSchema>;

export const pickupEndpoints = {
  rescheduleOrder: {
    summary:
      'Set a new pickup window after the notice window_passed or no_show. A vehicle that cannot serve it is replaced.',
    method: 'PUT',
    path: '/v1/orders/:orderId/window',
    access: 'shipper',
    permission: 'dispatch',
    params: orderParamsSchema,
    body: pickupChangeSchema,
    reply: orderSchema,
  },
  replaceVehicle: {
    summary: 'Search for another vehicle, with a new pickup window, after the notice no_show',
    method: 'POST',
    path: '/v1/orders/:orderId/rematch',
    access: 'shipper',
    permission: 'dispatch',
    params: orderParamsSchema,
    body: pickupChangeSchema,
    reply: orderSchema,
  },
  releaseOrder: {
    summary: 'Give an order back before pickup, and lose access to it',
    method: 'POST',
    path: '/v1/carrier/orders/:orderId/release',
    access: 'carrier',
    params: orderParamsSchema,
    body: unassignmentRequestSchema,
  },
  rematchOrder: {
    summary: "Replace an order's vehicle before pickup, or offer an unmatched order again",
    method: 'POST',
    path: '/v1/operations/orders/:orderId/rematch',
    access: 'operations',
    params: orderParamsSchema,
    body: unassignmentRequestSchema,
    reply: orderSchema,
  },
  cancelOrderForOperations: {
    summary: 'Cancel an order before pickup, and notify its shipper and carrier',
    method: 'POST',
    path: '/v1/operations/orders/:orderId/cancel',
    access: 'operations',
    params: orderParamsSchema,
    body: defineObject({ reason: shownReasonField }),
    reply: orderSchema,
  },
} as const satisfies EndpointTable;
