import type { PlaceSuggestion } from '@coldchain/contract';
import {
  CITIES,
  computeHaversineKm,
  DEFAULT_CONFIG,
  estimateStraightLineLeg,
  getCenterPlace,
  getMarketPlace,
  searchCities,
  toSearchKey,
  type Point,
} from '@coldchain/domain';
import type { DistanceProvider, Geocoder } from '@coldchain/server';
import minBy from 'lodash/minBy';

const MAX_SUGGESTIONS = 10;
const MAX_DISTANCE_TO_CITY_KM = 300;

/** Treats whatever follows a city's Chinese name as a street in it: 苏州星湖街. */
function findStreets(text: string): PlaceSuggestion[] {
  return CITIES.flatMap(({ code, name, short }) => {
    const cityName = [name, short].find((prefix) => text.startsWith(prefix));
    const street = cityName && text.slice(cityName.length).trim();
    return street && /[路街道巷]/.test(street)
      ? [{ ...getCenterPlace(code), name: street, text: street }]
      : [];
  });
}

function searchBundledPlaces(text: string, cityCode?: string): PlaceSuggestion[] {
  const markets = DEFAULT_CONFIG.markets
    .filter(({ name, english }) => toSearchKey(name + english).includes(toSearchKey(text)))
    .map((market) => ({ ...getMarketPlace(market), name: market.name, text: market.name }));
  const cities = searchCities(text).map(({ code, name }) => ({
    ...getCenterPlace(code),
    name,
    text: '',
  }));

  return [...markets, ...cities, ...findStreets(text)]
    .filter((place) => cityCode === undefined || place.cityCode === cityCode)
    .slice(0, MAX_SUGGESTIONS);
}

function findNearestCity({ lat, lng }: Point): PlaceSuggestion | null {
  const measureKm = ({ center }: { center: Point }): number =>
    computeHaversineKm(center, { lat, lng });
  const city = minBy(CITIES, measureKm);
  if (!city || measureKm(city) > MAX_DISTANCE_TO_CITY_KM) return null;

  const text = `${lat.toFixed(4)}°N ${lng.toFixed(4)}°E`;
  return { ...getCenterPlace(city.code), lat, lng, approximate: false, name: city.name, text };
}

/** Matches against the bundled cities and markets. */
export const bundledGeocoder: Geocoder = {
  searchPlaces: (text, cityCode) => Promise.resolve(searchBundledPlaces(text, cityCode)),
  reverseGeocode: (point) => Promise.resolve(findNearestCity(point)),
};

export const straightLineDistanceProvider: DistanceProvider = {
  measureLeg: (from, to) => Promise.resolve(estimateStraightLineLeg(from, to)),
};
