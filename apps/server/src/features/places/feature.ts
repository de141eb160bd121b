import { placeEndpoints } from '@coldchain/contract';
import { toBd09 } from '@coldchain/domain';

import { callExternalService } from '../../platform/external-call';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';

export const placesFeature: Feature = {
  routes: defineRoutes(placeEndpoints, {
    searchPlaces: (context, { query }) =>
      callExternalService(context, 'The geocoder', () =>
        context.geocoder.searchPlaces(query.text, query.cityCode),
      ),
    reverseGeocode: async (context, { query }) => ({
      place: await callExternalService(context, 'The geocoder', () =>
        context.geocoder.reverseGeocode(toBd09(query, query.datum)),
      ),
    }),
  }),
};
