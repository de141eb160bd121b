import {
  containsMarketName,
  findMarket,
  isNearMarket,
  toSearchKey,
  type Market,
  type RouteEnd,
  type RouteProblem,
  type ServiceType,
} from '@coldchain/domain';

import type { MapCaller } from '../places/map-budget';
import type { MapService } from '../places/map-service';

/** The end of a road's name, and a house number: 中春路7001号. */
const HOUSE_ADDRESS = /\p{Script=Han}{2}[路街道巷]\d+号/u;

/** True only if the geocoder finds the house address in `text`, and nowhere near `market`. */
async function isStreetOutsideMarket(
  maps: MapService,
  caller: MapCaller,
  text: string,
  market: Market,
): Promise<boolean> {
  const houseAddress = HOUSE_ADDRESS.exec(toSearchKey(text))?.[0];
  if (!houseAddress || containsMarketName(text, market)) return false;

  const suggestions = await maps.searchPlaces(caller, text, market.cityCode).catch(() => []);
  const matches = suggestions.filter(
    (place) => !place.approximate && toSearchKey(place.text).includes(houseAddress),
  );
  return matches.length > 0 && !matches.some((place) => isNearMarket(place, market));
}

/** Finds one of `ends` that has a market's id and coordinates, but the street of another place. */
export async function findMarketStreetProblem(
  maps: MapService,
  caller: MapCaller,
  serviceType: ServiceType,
  ends: readonly RouteEnd[],
  markets: readonly Market[],
): Promise<RouteProblem | null> {
  if (serviceType !== 'market') return null;

  const areOutside = await Promise.all(
    ends.map(async ({ place }) => {
      const market = findMarket(place, markets);
      return market && isStreetOutsideMarket(maps, caller, place.text ?? '', market);
    }),
  );

  const outsideEnd = ends.find((_, index) => areOutside[index]);
  if (!outsideEnd) return null;
  return { code: 'market_required', end: outsideEnd.end, cityCode: outsideEnd.place.cityCode };
}
