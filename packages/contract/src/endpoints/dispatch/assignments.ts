import { ASSIGNMENT_END_REASONS } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import { fenField, idField, instantField, shownReasonField, stringField } from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
} from '../../schema';
import { closeOutcomeField, orderParamsSchema } from '../booking/orders';
import { tripSchema } from './trips';

export const assignmentFields = {
  plate: stringField,
  driverName: allowNull(stringField).description('The last driver during the assignment'),
  startedAt: instantField,
  endedAt: allowNull(instantField),
  endReason: allowNull(defineEnum(ASSIGNMENT_END_REASONS)),
  endNote: allowNull(stringField).description('In the words of the carrier or of operations'),
};
const assignmentSchema = defineObject(assignmentFields);
export type Assignment = Infer<typeof assignmentSchema>;

const transferRequestSchema = defineObject({
  vehicleId: idField,
  reason: shownReasonField,
  at: allowMissing(instantField.empty(null)).description(
    'When the new vehicle took over: not in the future, and not before the acceptance, a step or another transfer. Defaults to now.',
  ),
});
export type TransferRequest = Infer<typeof transferRequestSchema>;

const closeRequestSchema = defineObject({
  outcome: closeOutcomeField.description('Applies to the stops that are not unloaded'),
  reason: shownReasonField,
  chargeFen: allowMissing(fenField).description(
    "At most the order's price. Defaults to that price if `delivered`, and to 0 if `lost`.",
  ),
  at: allowMissing(instantField.empty(null)).description(
    'Only with `delivered`: when the goods were unloaded. Defaults to now.',
  ),
});
export type CloseRequest = Infer<typeof closeRequestSchema>;

export const assignmentEndpoints = {
  listAssignments: {
    summary: 'List the vehicles that an order has had, oldest first',
    method: 'GET',
    path: '/v1/orders/:orderId/assignments',
    access: 'shipper',
    permission: 'view',
    params: orderParamsSchema,
    reply: defineList(assignmentSchema),
  },
  transferOrder: {
    summary: "Move an order to another of the carrier's vehicles, before or after pickup",
    method: 'POST',
    path: '/v1/carrier/orders/:orderId/transfer',
    access: 'carrier',
    params: orderParamsSchema,
    body: transferRequestSchema,
    reply: tripSchema,
  },
  closeOrder: {
    summary: 'End a trip that its carrier picked up and did not finish',
    method: 'POST',
    path: '/v1/operations/orders/:orderId/close',
    access: 'operations',
    params: orderParamsSchema,
    body: closeRequestSchema,
    reply: tripSchema,
  },
} as const satisfies EndpointTable;
