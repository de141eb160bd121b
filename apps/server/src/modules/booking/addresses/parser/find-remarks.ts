/** Finds text that means something but belongs to no field. The reply lists it as unplaced. */
import { CARGO, isGoods, QUANTITY } from './goods-patterns';
import { isTypicalName } from './name-patterns';
import { findSpans, joinPatterns, maskSpans, type Span } from './spans';

const DATE = joinPatterns(
  /(?<![\d-])20[2-9]\d[-/.](?:0?[1-9]|1[0-2])[-/.][0-3]?\d(?![\d室-])/,
  /(?:(?:20)?\d\d年)?(?<!\d)\d{1,2}月\d{1,2}[日号]?/,
  // Without a leading zero or a time after it, 1-15 is a door number.
  /(?<![\p{L}\p{N}-])0[1-9][-/.][0-3]\d(?![\d号室档铺-])/u,
  /(?<![\p{L}\p{N}-])(?:\d\d\/)?(?:0?[1-9]|1[0-2])[-/.][0-3]?\d(?= {1,2}(?:[上下]午)?\d{1,2}:\d\d)/u,
  /(?<![\p{L}\p{N}#-])[0-3]?\d(?:日|号(?=[上中下]午|[早晚凌送到要]|[装发提卸][车货](?!\p{L})))/u,
  /(?:[下本这]周|星期|礼拜)[一二三四五六日天]|周[一二三四五六日末](?=[上中下早晚凌前送到要休不]|\P{L}|$)/u,
  // 昆明天宇路 does not contain "tomorrow".
  /(?:[今昨后]|(?<![昆三崇光文黎思高嵩东])明)[天早晚](?!广场|花园|大厦)/,
);

const TIME = joinPatterns(
  /[上中下]午|[早晚]上|凌晨/,
  /(?<![\d-])(?:\d{1,2}(?::\d\d|点半?)?[-~到至])?\d{1,2}(?:(?::\d\d){1,2}(?!\d)|点(?:半|钟|\d\d分?)?)(?:[之以]?[前后]|左右)?/,
  /(?<=[天早晚午上晨])[一二两三四五六七八九十]+点[半钟]?(?:[之以]?[前后]|左右)?/,
);

const NOISE = joinPatterns(
  DATE,
  TIME,
  // A mention of someone in a group chat.
  /@[\p{L}\p{N}]{1,10}(?=\s)/u,
  // A postal code, an order number or an identity card number.
  /(?:邮编|邮政编码|[订运]?单号|预约号|身份证号?码?)[ :]*[\da-z-]*|(?<![\da-z-])\d{6,}x?(?![\d号室])/,
);

/** A chat app heads a copied message with its sender, and a timestamp or a colon. */
const NICKNAME = '[^\\s\\d,:省市区县路街号][^\\s,:省市区县路街号]{0,19}';
const TIMESTAMP = `(?:(?:${DATE.source}) {0,2})?(?:[上中下]午|晚上)? ?\\d{1,2}(?::\\d\\d){1,2}`;
const SENDER = new RegExp(
  [
    `^${NICKNAME}(?: ${NICKNAME})??(?= {1,2}[[(]?${TIMESTAMP}[\\])]?:? ?\\n)`,
    `(?<=^\\[?${TIMESTAMP}\\]? {1,2})${NICKNAME}(?=:| ?\\n)`,
    `^${NICKNAME}(?=: ?(?:${TIMESTAMP})?\\n)`,
  ].join('|'),
  'gmu',
);

/** Words that start a remark, unless they start the name of a road: 请福路. */
const REMARK_START = joinPatterns(
  /到了|到后|到时|到达(?![区厅层口])|到货|到付|提前|麻烦|请|谢谢|多谢|辛苦|[你您]好|好的|收到|记得|注意|务必|尽快|加急/,
  /不要|不能|不用|需要|必须|可以|就行|即可|[这那][批车个票是边]|帮我|帮忙|我们|有事|[先再]打|全程|保持|零下/,
  /在(?:门口|现场|[这那]里)|等[你您]|本人|微信|同号|负责|进[门去]|打?电话|别[迟忘走开放停]|车?[放停](?:在|到|门口)/,
  /走\S{1,3}门|从\S{1,4}[进入]|(?:地库|车库|通道)?限高|一?共计?(?=\d)|签收|(?<![\p{L}\p{N}])(?:货|中国)(?![\p{L}\p{N}])/u,
  /(?:[提装卸收取送发接]货|[装卸]车)(?![区口台点处场部组科室站间厅楼仓库门位]|中心|[平月]台|通道|大厅|码头|窗口|办公室)/,
  QUANTITY,
);
/** A remark runs to the end of its word, unless a street number follows in that word. */
const REMARK = new RegExp(
  `(?:${REMARK_START.source})(?!\\p{Script=Han}?[路街巷]\\d)(?:(?=\\p{L}*[路街道巷]\\d)[送去到发]?|(?<rest>[\\p{L}\\p{N}]*))`,
  'giu',
);

/** Finds dates, times and reference numbers. */
export function findNoise(text: string): Span[] {
  return findSpans(text, NOISE);
}

export function findSenders(text: string): Span[] {
  return findSpans(text, SENDER);
}

/** `text` must have its phones and region masked, or a remark would run on into them. */
export function findRemarks(text: string, phones: Span[]): Span[] {
  const cargo = findSpans(text, CARGO);
  const remarks = [...maskSpans(text, cargo).matchAll(REMARK)].map((match) => {
    const span = { start: match.index, end: match.index + match[0].length };
    const rest = match.groups?.rest ?? '';
    const isName = isTypicalName(rest) && !isGoods(rest);
    const endsWithContact = isName && phones.some(({ start }) => start === span.end);
    return endsWithContact ? { ...span, end: span.end - rest.length } : span;
  });
  return [...cargo, ...remarks];
}
