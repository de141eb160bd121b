import { pickupEndpoints } from '@coldchain/contract';

import { toOrder } from '../../modules/booking';
import { checkPickupTask } from '../../modules/dispatch';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { changeWindow } from './change-window';
import { cancelOrderForOperations, rematchOrder } from './operations-actions';
import { releaseOrder } from './release-order';

export const pickupsFeature: Feature = {
  routes: defineRoutes(pickupEndpoints, {
    rescheduleOrder: (context, { params, body }) =>
      changeWindow(context, params.orderId, body, 'reschedule').then(toOrder),
    replaceVehicle: (context, { params, body }) =>
      changeWindow(context, params.orderId, body, 'replaceVehicle').then(toOrder),
    releaseOrder: (context, { params, body }) => releaseOrder(context, params.orderId, body),
    rematchOrder: (context, { params, body }) =>
      rematchOrder(context, params.orderId, body).then(toOrder),
    cancelOrderForOperations: (context, { params, body }) =>
      cancelOrderForOperations(context, params.orderId, body.reason).then(toOrder),
  }),
  tasks: [checkPickupTask],
};
