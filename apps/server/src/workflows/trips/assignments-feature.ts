import { assignmentEndpoints } from '@coldchain/contract';

import { getOrderRow } from '../../modules/booking';
import { listAssignments, toTrip } from '../../modules/dispatch';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { closeOrder } from './close-order';
import { transferOrder } from './transfer-order';

export const assignmentsFeature: Feature = {
  routes: defineRoutes(assignmentEndpoints, {
    listAssignments: async (context, { params }) =>
      listAssignments(context, await getOrderRow(context, params.orderId)),
    transferOrder: (context, { params, body }) =>
      transferOrder(context, params.orderId, body).then(toTrip),
    closeOrder: (context, { params, body }) =>
      closeOrder(context, params.orderId, body).then(toTrip),
  }),
};
