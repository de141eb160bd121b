import compact from 'lodash/compact';

import { computeHaversineKm, type Point } from '../../common/geometry';
import {
  CITIES,
  findAbbreviatedDistrict,
  findLeadingCity,
  findLeadingDistrict,
  getCity,
  type District,
} from './cities';
import { getCenterPlace, getMarketPlace, type Market, type Place, type PlaceInput } from './place';

const MARKET_RADIUS_KM = 5;
const GROWING_BELT_RADIUS_KM = 50;
const CITY_CENTER_RADIUS_KM = 30;

export function isNearMarket(point: Point, market: Market): boolean {
  const radiusKm = market.kind === 'growing_belt' ? GROWING_BELT_RADIUS_KM : MARKET_RADIUS_KM;
  return computeHaversineKm(point, market) <= radiusKm;
}

export function containsMarketName(text: string, { name, english }: Market): boolean {
  return text.includes(name) || text.includes(english);
}

/** The district that starts `text`: one of `cityCode`, or else of any city that `text` names. */
function findStatedDistrict(cityCode: string, text: string): District | undefined {
  const cities = [getCity(cityCode), ...CITIES.filter(({ short }) => text.includes(short))];
  return compact(cities.map((city) => findLeadingDistrict(city, text)))[0];
}

/** Whether the codes of a place, or the start of its `text`, state another region than `region`. */
function statesOtherRegion(
  { cityCode, districtCode, text = '' }: PlaceInput,
  region: Pick<Place, 'cityCode' | 'districtCode'>,
): boolean {
  const cityCodes = [cityCode, findLeadingCity(text)?.code];
  const districtCodes = [districtCode, findStatedDistrict(cityCode, text)?.code];

  return (
    compact(cityCodes).some((code) => code !== region.cityCode) ||
    (region.districtCode !== null &&
      compact(districtCodes).some((code) => code !== region.districtCode))
  );
}

/** Whether the city, coordinates, district or street of `place` show that it is not in `market`. */
function isOutsideMarket(place: PlaceInput, market: Market, markets: readonly Market[]): boolean {
  const namedMarkets = markets.filter((other) => containsMarketName(place.text ?? '', other));

  return (
    statesOtherRegion(place, market) ||
    (!place.approximate && !isNearMarket(place, market)) ||
    (namedMarkets.length > 0 && !namedMarkets.includes(market))
  );
}

/** The district of `districtCode`, or else the one that starts `text`. */
function findDistrict({ cityCode, districtCode, text = '' }: PlaceInput): District | undefined {
  const city = getCity(cityCode);
  return (
    city.districts.find(({ code }) => code === districtCode) ?? findLeadingDistrict(city, text)
  );
}

function suggestsRemoteDistrict({ cityCode, text = '' }: PlaceInput): boolean {
  const city = getCity(cityCode);
  const center = findAbbreviatedDistrict(city, text)?.center ?? city.center;
  return computeHaversineKm(center, city.center) > CITY_CENTER_RADIUS_KM;
}

/** False if `place` is known only by a region that has no center, or that its street contradicts. */
export function hasKnownLocation(place: PlaceInput): boolean {
  if (!place.approximate) return true;
  if (statesOtherRegion(place, place)) return false;

  const district = findDistrict(place);
  return district ? district.center !== null : !suggestsRemoteDistrict(place);
}

function resolveWithoutMarket<Input extends PlaceInput>(place: Input): Input {
  if (!place.approximate) return { ...place, marketId: null };

  const { lat, lng } = getCenterPlace(place.cityCode, findDistrict(place)?.code);
  return { ...place, marketId: null, lat, lng };
}

/**
 * Overwrites untrusted fields: market coordinates come from `markets`, and approximate coordinates
 * from the city table. `marketId` becomes null if `markets` lacks it or `place` is outside that market.
 */
export function resolvePlace<Input extends PlaceInput>(
  place: Input,
  markets: readonly Market[],
): Input {
  const market = markets.find(({ id }) => id === place.marketId);
  if (market && !isOutsideMarket(place, market, markets)) {
    return { ...place, ...getMarketPlace(market) };
  }
  if (!market || !isNearMarket(place, market)) return resolveWithoutMarket(place);

  // The coordinates are left over from the market, so only the district locates the address.
  const district = findLeadingDistrict(getCity(place.cityCode), place.text ?? '');
  const districtCode = district?.code ?? place.districtCode;
  return resolveWithoutMarket({ ...place, districtCode, approximate: true });
}
