import { orderSubmissionEndpoints } from '@coldchain/contract';
import { findSplitAdvice } from '@coldchain/domain';

import { getConfig, toOrder, type QuoteService } from '../../modules/booking';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { submitOrder } from './submit-order';

export function createOrderSubmissionFeature(quotes: QuoteService): Feature {
  return {
    routes: defineRoutes(orderSubmissionEndpoints, {
      async bookOrder(context, { body }) {
        const { rates } = await getConfig(context);
        const order = toOrder(await submitOrder(context, quotes, body));
        return { ...order, splitAdvice: findSplitAdvice(rates.vehicles, order) ?? undefined };
      },
    }),
  };
}
