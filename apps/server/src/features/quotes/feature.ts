import { quoteEndpoints } from '@coldchain/contract';

import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { quoteShipment } from './quote-shipment';

export const quotesFeature: Feature = {
  routes: defineRoutes(quoteEndpoints, {
    createQuote: async (context, { body }) => (await quoteShipment(context, body)).quote,
  }),
};
