import type { City, District, Division } from '@coldchain/domain';
import uniqBy from 'lodash/uniqBy';

import divisionAliases from './division-aliases.json';
import { toSimplified } from './normalize-text';
import zones from './zones.json';

/**
 * The city table lists neither zones nor localities. A zone, such as 雄安新区, is laid over districts
 * or cities. A locality is a town or an industrial park.
 */
export const LEVELS = { province: 0, city: 1, zone: 2, district: 3, locality: 4 };

/** One way to write a division: 章丘区 is official, 章丘市 an alias and 章丘 short. */
export interface Spelling {
  text: string;
  level: number;
  form: 'official' | 'alias' | 'short';
}

/** Former names and abbreviations that do not derive from the official name, which is the key. */
const ALIASES: Record<string, string[]> = divisionAliases;

/** The cities or districts in which each zone lies. */
const ZONES: [string, string[]][] = Object.entries(zones);

const ETHNIC_GROUP =
  '(?:[满回苗瑶侗壮彝藏羌畲傣佤黎土水各]|土家|朝鲜|布依|仡佬|仫佬|毛南|纳西|哈尼|拉祜|独龙|傈僳|裕固|保安|撒拉|达斡尔|白)族|蒙古|哈萨克|塔吉克|锡伯';
const DISTRICT_NAME = new RegExp(`^(.{2,}?)(?:(?:${ETHNIC_GROUP}).*|族?自治|新)?[市区县旗]$`);
const LOCALITY_NAME = /^(.{2,})(?:街道|镇|乡)$/;

function buildSpellings(
  level: number,
  { name, short }: { name: string; short?: string },
  suffixes: string[],
): Spelling[] {
  const shortNames = short === undefined ? [] : [short];
  const aliases = [
    ...shortNames.flatMap((shortName) => suffixes.map((suffix) => shortName + suffix)),
    ...(ALIASES[name] ?? []),
  ];
  // The parsed text is simplified too, which changes a few official names such as 乾县.
  const build = (form: Spelling['form'], texts: string[]): Spelling[] =>
    texts.map((text) => ({ text: toSimplified(text), level, form }));

  return uniqBy(
    [...build('official', [name]), ...build('alias', aliases), ...build('short', shortNames)],
    'text',
  );
}

export function listProvinceSpellings(province: Division): Spelling[] {
  return buildSpellings(LEVELS.province, province, ['省', '自治区']);
}

export function listCitySpellings(city: City): Spelling[] {
  const isPrefecture = city.name.endsWith('自治州');
  const suffixes = isPrefecture ? ['州', '自治州'] : ['地区', city.name.slice(-1)];
  return buildSpellings(LEVELS.city, city, suffixes);
}

/** Counties become cities and districts, and people keep writing the former suffix. */
export function listDistrictSpellings({ name }: District, city: City): Spelling[] {
  const short = DISTRICT_NAME.exec(name)?.[1];
  // 长沙 and 长沙市 are the city, never 长沙县.
  const names = short === city.short ? { name } : { name, short };
  return buildSpellings(LEVELS.district, names, ['区', '县', '市', '旗', '新区', '自治县']);
}

/** Lists the zones that can cover `district`, or without it those that can cover all of `city`. */
export function listZoneSpellings(city: City, district?: District): Spelling[] {
  const path = city.name + (district?.name ?? '');
  const listedNames = ZONES.flatMap(([name, regions]) =>
    regions.some((region) => path.startsWith(region)) ? [name] : [],
  );

  // Many cities have a zone of their own name, such as 兰州新区.
  return [...listedNames, `${city.short}新区`]
    .filter((name) => !city.districts.some((other) => other.name === name))
    .flatMap((name) => buildSpellings(LEVELS.zone, { name }, []));
}

export function listLocalitySpellings(name: string): Spelling[] {
  return buildSpellings(LEVELS.locality, { name, short: LOCALITY_NAME.exec(name)?.[1] }, []);
}
