import { orderChangeEndpoints } from '@coldchain/contract';

import { getOrderRow, REVIEW_CHANGE_JOB, toOrder, type RoutePlanner } from '../../modules/booking';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { defineJob } from '../../platform/jobs/jobs';
import { answerChange } from './answer-change';
import { listVisibleChanges, toOrderChange, toTripChange } from './parties';
import { proposeAddressChange, proposeWeightChange, quoteAddressChange } from './propose-change';
import { reviewPendingChange } from './review-change';
import { updateOrderContact } from './update-contact';

export function createOrderChangesFeature(planRoute: RoutePlanner): Feature {
  return {
    routes: defineRoutes(orderChangeEndpoints, {
      updateOrderContact: (context, { params, body }) =>
        updateOrderContact(context, params.orderId, body).then(toOrder),
      async listOrderChanges(context, { params }) {
        const order = await getOrderRow(context, params.orderId);
        return (await listVisibleChanges(context, order)).map(toOrderChange);
      },
      quoteAddressChange: (context, { params, body }) =>
        quoteAddressChange(context, planRoute, params.orderId, body),
      proposeAddressChange: (context, { params, body }) =>
        proposeAddressChange(context, planRoute, params.orderId, body).then(toOrderChange),
      withdrawAddressChange: (context, { params }) =>
        answerChange(context, params, 'withdrawn').then(toOrderChange),
      acceptWeightChange: (context, { params }) =>
        answerChange(context, params, 'accepted').then(toOrderChange),
      declineWeightChange: (context, { params, body }) =>
        answerChange(context, params, 'declined', body?.reason).then(toOrderChange),

      async listTripChanges(context, { params }) {
        const order = await getOrderRow(context, params.orderId);
        return (await listVisibleChanges(context, order)).map(toTripChange);
      },
      proposeWeightChange: (context, { params, body }) =>
        proposeWeightChange(context, params.orderId, body).then(toTripChange),
      withdrawWeightChange: (context, { params }) =>
        answerChange(context, params, 'withdrawn').then(toTripChange),
      acceptAddressChange: (context, { params }) =>
        answerChange(context, params, 'accepted').then(toTripChange),
      declineAddressChange: (context, { params, body }) =>
        answerChange(context, params, 'declined', body?.reason).then(toTripChange),
    }),
    tasks: [defineJob(REVIEW_CHANGE_JOB, reviewPendingChange)],
  };
}
