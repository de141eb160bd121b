import { computeHaversineKm, type Point } from '../../common/geometry';
import { getCity } from './cities';

/** A geographic location with the fields that pricing needs. */
export interface Place extends Point {
  cityCode: string;
  districtCode: string | null;
  /** An entry of the market directory. */
  marketId: string | null;
  /** The coordinates are only the center of the city or district. */
  approximate: boolean;
}

export interface Address extends Place {
  /** Street, building and door. */
  text: string;
  contactName: string;
  contactPhone: string;
  /** Dialed after `contactPhone` answers. */
  contactExtension?: string;
  /** Further numbers as free text, such as a landline of 12 digits. */
  otherPhones?: string;
}

export const CONTACT_KEYS = [
  'contactName',
  'contactPhone',
  'contactExtension',
  'otherPhones',
] as const;
export type Contact = Pick<Address, (typeof CONTACT_KEYS)[number]>;

export function haveSameContact(first: Contact, second: Contact): boolean {
  return CONTACT_KEYS.every((key) => first[key] === second[key]);
}

/** A place as a client submits it: with the street of its address, if it has one yet. */
export type PlaceInput = Place & Partial<Pick<Address, 'text'>>;

export const MARKET_KINDS = ['produce', 'aquatic_frozen', 'meat_frozen', 'growing_belt'] as const;

export interface Market extends Point {
  id: string;
  name: string;
  english: string;
  kind: (typeof MARKET_KINDS)[number];
  cityCode: string;
  districtCode: string | null;
}

/** Inner Mongolia, Heilongjiang, Chongqing, Sichuan, Tibet, Gansu, Qinghai and Xinjiang. */
const LARGE_PREFECTURE_CODE = /^(?:15|23|50|51|54|62|63|65)/;

/** How far a city's territory can reach from its seat. */
function getMaxRadiusKm(cityCode: string): number {
  return LARGE_PREFECTURE_CODE.test(cityCode) ? 850 : 250;
}

/** A district without a center gets its city's, which `hasKnownLocation` keeps out of prices. */
export function getCenterPlace(cityCode: string, districtCode: string | null = null): Place {
  const city = getCity(cityCode);
  const center = city.districts.find(({ code }) => code === districtCode)?.center ?? city.center;
  return { cityCode, districtCode, marketId: null, ...center, approximate: true };
}

export function getMarketPlace({ id, cityCode, districtCode, lat, lng }: Market): Place {
  return { cityCode, districtCode, marketId: id, lat, lng, approximate: false };
}

/** Whether the district and the coordinates can belong to the city that the place names. */
export function isConsistentPlace(place: Place): boolean {
  const city = getCity(place.cityCode);
  const hasDistrict = city.districts.some(({ code }) => code === place.districtCode);
  const isNear =
    place.approximate || computeHaversineKm(place, city.center) <= getMaxRadiusKm(city.code);
  return isNear && (place.districtCode === null || hasDistrict);
}
