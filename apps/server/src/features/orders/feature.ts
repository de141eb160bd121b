import { orderEndpoints } from '@coldchain/contract';

import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import type { QuoteService } from '../quotes/quote-service';
import { bookOrder } from './book-order';
import { cancelOrder } from './cancel-order';
import { getOrderRow, toOrder } from './read-order';
import { raiseOffer, rescheduleOrder } from './restart-matching';

export function createOrdersFeature(quotes: QuoteService): Feature {
  return {
    routes: defineRoutes(orderEndpoints, {
      bookOrder: (context, { body }) => bookOrder(context, quotes, body).then(toOrder),
      getOrder: (context, { params }) => getOrderRow(context, params.orderId).then(toOrder),
      cancelOrder: (context, { params }) => cancelOrder(context, params.orderId).then(toOrder),
      raiseOffer: (context, { params, body }) =>
        raiseOffer(context, params.orderId, body.amountFen).then(toOrder),
      rescheduleOrder: (context, { params, body }) =>
        rescheduleOrder(context, params.orderId, body).then(toOrder),
    }),
  };
}
