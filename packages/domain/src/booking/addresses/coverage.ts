import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { getCity, type City, type Division } from '../places/cities';

export interface ProvinceGroup {
  province: Division;
  cities: City[];
}

/** Provinces and cities are in GB/T 2260 order, which puts each capital first. */
export function groupCitiesByProvince(cityCodes: readonly string[]): ProvinceGroup[] {
  const cities = sortBy(cityCodes).map(getCity);

  return uniq(cities.map(({ province }) => province)).map((province) => ({
    province,
    cities: cities.filter((city) => city.province === province),
  }));
}
