import { quoteEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { defineExpiryTask } from '../../../platform/jobs/expired-rows';
import { getMapCaller } from '../places/map-budget';
import type { QuoteService } from './quote-service';

export function createQuotesFeature(quotes: QuoteService): Feature {
  return {
    routes: defineRoutes(quoteEndpoints, {
      createQuote: (context, { body, clientAddress }) =>
        quotes.quoteShipment(getMapCaller(context, clientAddress), body),
    }),
    tasks: [defineExpiryTask('quotedDistances')],
  };
}
