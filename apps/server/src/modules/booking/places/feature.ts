import { placeEndpoints } from '@coldchain/contract';
import { toBd09 } from '@coldchain/domain';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { getMapCaller } from './map-budget';
import type { MapService } from './map-service';

export function createPlacesFeature(maps: MapService): Feature {
  return {
    routes: defineRoutes(placeEndpoints, {
      searchPlaces: (context, { query, clientAddress }) =>
        maps.searchPlaces(getMapCaller(context, clientAddress), query.text, query.cityCode),
      reverseGeocode: (context, { query, clientAddress }) =>
        maps.reverseGeocode(getMapCaller(context, clientAddress), toBd09(query, query.datum)),
    }),
  };
}
