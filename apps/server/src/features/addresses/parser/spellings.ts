import type { City, District, Division } from '@coldchain/domain';
import uniqBy from 'lodash/uniqBy';

import divisionAliases from './division-aliases.json';
import { toSimplified } from './normalize-text';

/** A locality is a town or a development zone. The city table lists neither. */
export const LEVELS = { province: 0, city: 1, district: 2, locality: 3 };

/** One way to write a division: 章丘区 is official, 章丘市 an alias and 章丘 short. */
export interface Spelling {
  text: string;
  level: number;
  form: 'official' | 'alias' | 'short';
}

/** Former names and abbreviations that do not derive from the official name, which is the key. */
const ALIASES: Record<string, string[]> = divisionAliases;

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

export function listLocalitySpellings(name: string): Spelling[] {
  return buildSpellings(LEVELS.locality, { name, short: LOCALITY_NAME.exec(name)?.[1] }, []);
}
