import { orderSubmissionEndpoints } from '@coldchain/contract';

import { toOrder, type QuoteService } from '../../modules/booking';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { submitOrder } from './submit-order';

export function createOrderSubmissionFeature(quotes: QuoteService): Feature {
  return {
    routes: defineRoutes(orderSubmissionEndpoints, {
      bookOrder: (context, { body }) => submitOrder(context, quotes, body).then(toOrder),
    }),
  };
}
