import { quoteEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { defineExpiryTask } from '../../../platform/jobs/expired-rows';
import { getMapCaller } from '../places/map-budget';
import type { MapService } from '../places/map-service';
import { measureCityDistance } from './city-distance';
import type { QuoteService } from './quote-service';

export function createQuotesFeature(quotes: QuoteService, maps: MapService): Feature {
  return {
    routes: defineRoutes(quoteEndpoints, {
      getCityDistance: (context, { query, clientAddress }) =>
        measureCityDistance(maps, getMapCaller(context, clientAddress), query),
      createQuote: (context, { body, clientAddress }) =>
        quotes.quoteShipment(getMapCaller(context, clientAddress), body),
    }),
    tasks: [defineExpiryTask('quotedDistances')],
  };
}
