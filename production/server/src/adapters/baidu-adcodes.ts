import { getCity, isCityCode, type Place } from '@coldchain/domain';

/** Beijing, Tianjin, Shanghai and Chongqing, whose counties (5002xx) also belong to city xx0100. */
const MUNICIPALITY_PREFIXES = ['11', '12', '31', '50'];

function getParentCityCode(code: string): string {
  const provincePrefix = code.slice(0, 2);
  return MUNICIPALITY_PREFIXES.includes(provincePrefix)
    ? `${provincePrefix}0100`
    : `${code.slice(0, 4)}00`;
}

/**
 * Maps Baidu's county-level code to the domain's codes. Returns null outside the known cities, and
 * a null `districtCode` for a district that the domain lacks, such as a development zone.
 */
export function parseAdcode(
  adcode: string | number,
): Pick<Place, 'cityCode' | 'districtCode'> | null {
  const code = String(adcode);
  // A city without districts (东莞) or directly under its province (潜江) is its own adcode.
  const cityCode = [code, getParentCityCode(code)].find(isCityCode);
  if (!cityCode) return null;

  const district = getCity(cityCode).districts.find((candidate) => candidate.code === code);
  return { cityCode, districtCode: district?.code ?? null };
}
