import capitalize from 'lodash/capitalize';
import { customPinyin, pinyin } from 'pinyin-pro';

import corrections from './division-corrections.json';

export interface DivisionNames {
  name: string;
  short: string;
  pinyin: string;
  english?: string;
}

const ENGLISH_NAMES: Record<string, string> = corrections.englishNames;

const ETHNIC_GROUP =
  '(?:[满回苗瑶侗壮彝藏羌畲傣佤黎土水白怒各]|土家|朝鲜|布依|布朗|仡佬|仫佬|毛南|纳西|哈尼|拉祜|独龙|傈僳|景颇|普米|裕固|保安|东乡|撒拉|达斡尔)族' +
  '|(?:蒙古|哈萨克|柯尔克孜|维吾尔|塔吉克|锡伯)族?';
/** 矿区 is part of a name. 林区 is a level only in 神农架林区, not in 万柏林区. */
const LEVEL = '族?自治[州县区旗]|行政委员会|(?<=神农架)林区|[地新]区|(?<!矿)区|[省市盟县]';
const OFFICIAL_NAME = new RegExp(`^(.{2,}?)(?:${ETHNIC_GROUP})*(?:${LEVEL})$`);

// Place names read many characters differently from ordinary words.
customPinyin(corrections.readings);

function getShortName(name: string): string {
  return OFFICIAL_NAME.exec(name)?.[1] ?? name;
}

function toPinyin(shortName: string): string {
  const syllables = pinyin(shortName, { toneType: 'none' });
  return capitalize(syllables.replace(/ (?=[aeo])/g, "'").replaceAll(' ', ''));
}

/** A county keeps 县 in its short name if `nearbyNames` has a city of that name: 长沙县, 伊宁县. */
export function getDivisionNames(name: string, nearbyNames: string[] = []): DivisionNames {
  const baseName = getShortName(name);
  const isAmbiguous = name.endsWith('县') && nearbyNames.includes(`${baseName}市`);
  const short = isAmbiguous ? `${baseName}县` : baseName;
  return { name, short, pinyin: toPinyin(short), english: ENGLISH_NAMES[short] };
}
