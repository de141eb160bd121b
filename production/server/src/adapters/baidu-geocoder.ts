import type { PlaceSuggestion } from '@coldchain/contract';
import { getCity, isConsistentPlace, type Place, type Point } from '@coldchain/domain';
import type { Geocoder } from '@coldchain/server';

import { parseAdcode } from './baidu-adcodes';
import { formatPoint, type BaiduClient } from './baidu-client';

const NATIONWIDE_REGION = '全国';
const MAX_QUERY_LENGTH = 45;

interface Region {
  province?: string;
  city?: string;
  district?: string;
  adcode?: string | number;
}

interface SearchResult extends Region {
  name: string;
  address?: string;
  location?: Point | null;
}

interface ReverseResult {
  formatted_address: string;
  addressComponent: Region;
}

/** Returns null for a place that an order would be refused for. */
function toPlace({ adcode = '' }: Region, { lat, lng }: Point): Place | null {
  const codes = parseAdcode(adcode);
  if (!codes) return null;

  const place = { ...codes, lat, lng, marketId: null, approximate: false };
  return isConsistentPlace(place) ? place : null;
}

/** Removes the leading names that the codes of `place` already state. */
function stripRegionNames(address: string, region: Region, place: Place): string {
  const { province = '', city = '', district = '' } = region;
  const isDistrictCoded = place.districtCode !== null || district === getCity(place.cityCode).name;

  let remainder = address;
  for (const name of isDistrictCoded ? [province, city, district] : [province, city]) {
    if (remainder.startsWith(name)) remainder = remainder.slice(name.length).replace(/^-/, '');
  }
  return remainder;
}

function toSuggestion(result: SearchResult): PlaceSuggestion | null {
  const { name, address = '', location } = result;
  const place = location && toPlace(result, location);
  if (!place) return null;

  const street = stripRegionNames(address, result, place);
  return { ...place, name, text: street.includes(name) ? street : `${street} ${name}`.trim() };
}

export function createBaiduGeocoder(client: BaiduClient, dailyQuota: number): Geocoder {
  return {
    dailyQuota,

    async searchPlaces(text, cityCode, callerKind) {
      const { results } = await client.sendRequest<{ results?: SearchResult[] | null }>(
        '/place/v3/suggestion',
        {
          query: text.slice(0, MAX_QUERY_LENGTH),
          region: cityCode === undefined ? NATIONWIDE_REGION : getCity(cityCode).name,
          region_limit: String(cityCode !== undefined),
          extensions_adcode: 'true',
        },
        callerKind,
      );
      return (results ?? []).map(toSuggestion).filter((suggestion) => suggestion !== null);
    },

    async reverseGeocode(point, callerKind) {
      const { result } = await client.sendRequest<{ result: ReverseResult }>(
        '/reverse_geocoding/v3/',
        { location: formatPoint(point), coordtype: 'bd09ll' },
        callerKind,
      );
      const place = toPlace(result.addressComponent, point);
      if (!place) return null;

      const text = stripRegionNames(result.formatted_address, result.addressComponent, place);
      return { ...place, name: text || getCity(place.cityCode).name, text };
    },
  };
}
