import { orderEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { findOrderByRequestId } from './booked-orders';
import { cancelOrder } from './cancel-order';
import { sendCancellationNoticeTask } from './cancellation-notice';
import { getOrderRow, toOrder } from './read-order';
import { raiseOffer } from './restart-matching';

export const ordersFeature: Feature = {
  routes: defineRoutes(orderEndpoints, {
    async lookUpOrder(context, { query }) {
      const row = await findOrderByRequestId(context, query.requestId);
      return { order: row ? toOrder(row) : null };
    },
    getOrder: (context, { params }) => getOrderRow(context, params.orderId).then(toOrder),
    cancelOrder: (context, { params }) => cancelOrder(context, params.orderId).then(toOrder),
    raiseOffer: (context, { params, body }) =>
      raiseOffer(context, params.orderId, body.amountFen).then(toOrder),
  }),
  tasks: [sendCancellationNoticeTask],
};
