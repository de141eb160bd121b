import { findSpans, joinPatterns, maskSpans, type Span } from './spans';

/** The field that a label introduces. `none` marks text that is only removed. */
export type LabelKind = 'name' | 'address' | 'note' | 'none';

export interface Label extends Span {
  kind: LabelKind;
}

const NOTE_LABEL =
  /(?:备注|留言|货物|货品|品名|数量|重量|温度|要求|(?:[提送到装卸收发]货)?时间)(?=[ :】\]])/g;

const ADDRESS_LABEL = joinPatterns(
  /(?:[收发提送取装卸退寄][货件]|详细|联系|所在|配送|我的|新)?(?:地址|地点|住址)(?:[改换][成为到]了?|(?:[改换变]|[发写]?错)了[哈啊哦呀]?|发[你您]|如下|[是在为])?/,
  /所在地区?|省市区|目的地|[收发提送装卸]货[地点]|(?<!\p{Script=Han})(?:地区|省份?|城?市|区县?|街道)(?=[:】\]])/u,
  /(?:[送发寄拉运]货?[到至往]|改[到送])(?!了)|(?<!\p{Script=Han})[去到在送发寄](?![了货件达后时])/u,
  /\baddress\b/,
);

const PHONE_LABEL = joinPatterns(
  /(?:联系人?|联络|[收发提][货件]人?|备用|[他她我]的?)?(?:电话|手机|座机|固话)(?!市场|城|店)(?:号码|号)?[是为]?/,
  /联系方式|号码|虚拟号|\b(?:tel|phone|mobile)\b/,
);

const NAME_LABEL = joinPatterns(
  /(?:现场|紧急)?(?:[收发提送取接装卸寄][货件](?:联系)?|联系|联络|负责|对接|签收|经办|下单|订货)人(?:姓名)?[是为叫]?/,
  /[收发提接装卸]货的人?[是叫]|(?<!\p{Script=Han})(?:司机|采购|老板|店长|业务员|档主)[:是叫]/u,
  /(?:客户)?姓名|名字|货主|客户|[仓库]管员?|\b(?:name|contact)\b/,
  /(?:联系|找)(?:一下)?|[交打]给|我[是叫]|(?<!\p{Script=Han})(?:问一下|[问打叫让给])/u,
);

const NOISE = joinPatterns(
  // A label padded with spaces.
  /[收发提] +[货件] +人|联 +系 +人|姓 +名|电 +话|手 +机|地 +址/,
  // A region label between spaces: 省 甘肃 市 兰州 区 七里河区.
  /(?<!\S)(?:省份?|城?市|区县|县)(?!\S)|(?<!\S)区(?= \S{2})/,
  // A heading such as 【提货】.
  /(?<!\p{Script=Han})[收发提送取装卸寄][货件]?(?:方|信息)?(?=[ :】\])])/u,
  // The code of a marketplace's relay number, and a chat app's emoticon such as [握手].
  /[[(【]\d{4}[\])】]|\[(?:握手|抱拳|微笑|玫瑰|强|合十|呲牙|图片|位置|OK)\]/,
  // The number of a list item.
  /(?<![^ ,;])\d[.、)](?!\d)/,
  // A mention of someone in a group chat.
  /@[\p{L}\p{N}]{1,10}(?= )/u,
  // A placeholder level from a region picker.
  /市辖[区县]|(?:(?<=[省 ])省|(?<=[区 ])自治区)?直辖县级行政(?:区划|单位)|其[他它]区|(?<=重庆市 ?)县/,
  // An extension, a postal code, an order number or an identity card number.
  /(?:分机号?|邮编|邮政编码|[订运]?单号|身份证号?码?)[ :]*[\da-z]*|(?<![\da-z-])\d{6,}x?(?![\d号室])/,
  // A time such as 明早六点前.
  /(?:[今明后][天早晚]|[上中下]午|[早晚]上|凌晨)+(?!广场|花园|大厦)(?:[\d一二两三四五六七八九十]+点半?)?(?:[之以]?[前后]|左右)?[去到在送发]?/,
  /(?<!\d)\d{1,2}(?::\d\d|点半?)(?:[之以]?[前后]|左右)?/,
);

/** Includes a dash, unless a digit or a Latin letter follows it as in 3-1-1502. */
const PUNCTUATION = /[^\p{L}\p{N}·#\- ]|-(?![\da-z])/giu;

/** An earlier pattern takes precedence: 联系地址 is an address label, not the name label 联系. */
const PATTERNS: [LabelKind, RegExp][] = [
  ['note', NOTE_LABEL],
  ['address', ADDRESS_LABEL],
  ['none', PHONE_LABEL],
  ['name', NAME_LABEL],
  ['none', NOISE],
  ['none', PUNCTUATION],
];

/** Finds the parts of `text` that belong to no field. */
export function findLabels(text: string): Label[] {
  const labels: Label[] = [];
  for (const [kind, pattern] of PATTERNS) {
    const spans = findSpans(maskSpans(text, labels), pattern);
    labels.push(...spans.map((span) => ({ ...span, kind })));
  }
  return labels;
}
