import { CITIES, type City, type District } from '../places/cities';
import { getCenterPlace, type Place } from '../places/place';

/** Full official names by administrative level. */
export interface OfficialNames {
  province: string | null;
  city: string | null;
  district: string | null;
}

/** GB/T 2260 gives the prefecture digits 90 to a county that is directly under its province. */
function isCountyLevel({ code }: City): boolean {
  return code.slice(2, 4) === '90';
}

export function getOfficialNames(city: City, district?: District): OfficialNames {
  const province = city.province.name;
  return isCountyLevel(city)
    ? { province, city: null, district: city.name }
    : { province, city: city.name, district: district?.name ?? null };
}

/** The inverse of `getOfficialNames`. Returns null if `names` identify no city. */
export function findPlaceByNames(names: OfficialNames): Place | null {
  const city = CITIES.find(({ name }) => name === (names.city ?? names.district));
  if (!city) return null;

  const district = city.districts.find(({ name }) => name === names.district);
  return getCenterPlace(city.code, district?.code);
}
