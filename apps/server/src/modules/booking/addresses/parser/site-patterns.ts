import { findSpans, joinPatterns } from './spans';

/** 3街12号 is an aisle of a market, not a road. */
const ROAD_NUMBER =
  /(?:[路道]|(?<![\da-z一二三四五六七八九十])[街巷]|胡同)(?:[东南西北中一二三四五]段)?\d/i;

const NUMBERED_UNIT =
  /[\da-z一二三四五六七八九十#](?:[号栋幢楼层室座区排组队弄期库仓档厅馆门房铺棚]|单元)|\d[#f](?![a-z])|[路街道巷]\d/i;

const SITE_SUFFIX = joinPatterns(
  /[路街巷弄村镇乡屯庄园苑区库仓厂场站店厦楼馆厅港室院档铺棚部处]|(?<!知)道|(?<!进)口/,
  /[东南西北前后正侧大号]门|门[卫岗面市]|[摊档铺仓库车]位|[月平货]台|车间|食堂|后厨/,
  /单元|中心|公司|集团|基地|码头|胡同|超市|商行|合作社|公寓|学校|[大中小]学|[贸鲜品发流产新商]城|[提货]点/,
  /对面|旁边?|附近|隔壁|楼[上下]|[院场园]内|[东南西北][侧边面]|路[东南西北]|[东南西北前行]\d+米/,
  /\b(?:road|street|avenue|building|room|gate)/,
).source;

const DOOR_NUMBER = '[ 附之甲乙东南西北-]?[a-z]?-?\\d[\\da-z./~+、#-]*';

/** The name of a business often ends in its trade. */
const TRADE = '物流|冷链|水产|海鲜|生鲜|冻品|食品|果业|肉业';

const ENDS_WITH_SITE = new RegExp(`(?:(?:${SITE_SUFFIX})(?:${DOOR_NUMBER})?|${TRADE})$`, 'iu');
const SITE_PART = new RegExp(
  `(?:${SITE_SUFFIX}|${NUMBERED_UNIT.source})(?:${DOOR_NUMBER}(?![\\d号栋幢楼层室座区排]))?`,
  'giu',
);

/** Function words, and the verbs that end an instruction. */
const CHAT = /[了吗吧呢啊哦嗯呀没这是要把我你他她们就]|[进到走卸装送]$/;

export function hasRoadNumber(text: string): boolean {
  return ROAD_NUMBER.test(text);
}

export function hasSiteSuffix(text: string): boolean {
  return ENDS_WITH_SITE.test(text);
}

export function isSiteName(text: string): boolean {
  return hasSiteSuffix(text) || NUMBERED_UNIT.test(text);
}

export function isChat(text: string): boolean {
  return CHAT.test(text);
}

/** The text after the last site or door number: 冻鸡 in 博园路1号冻鸡. Empty if there is no site. */
export function getTextAfterSite(text: string): string {
  return text.slice(findSpans(text, SITE_PART).at(-1)?.end ?? text.length);
}
