import { findSpans, isFollowedBy, joinPatterns, maskSpans, type Span } from './spans';

/** The field that a label introduces. `none` marks text that carries no information. */
export type LabelKind = 'name' | 'phone' | 'address' | 'note' | 'none';

export interface Label extends Span {
  kind: LabelKind;
}

const NOTE_LABEL = joinPatterns(
  /(?:备注|留言|货物|货品|品名|数量|件数|重量|温度|要求|车牌号?|(?:[提送到装卸收发]货)?(?:时间|日期))(?=[\s:】\]])/,
  /(?<!\p{Script=Han})(?:[收发]货)?(?:公司|单位)(?:名称)?(?=[:】\]])/u,
);

const ADDRESS_LABEL = joinPatterns(
  /(?:[收发提送取装卸退寄][货件]|详细|联系|所在|配送|我的|新|(?<!\p{Script=Han})(?:仓库|门店|公司))?(?:地址|地点|住址)(?:[改换][成为到]了?|(?:[改换变]|[发写]?错)了[哈啊哦呀]?|发[你您]|如下|[是在为])?/u,
  /所在地区?|省市区|目的地|(?<!\p{Script=Han})(?:地区|省份?|城?市|区县?|街道)(?=[:】\]])/u,
  // Without a colon, 美团提货点 is a site.
  /(?<!\p{Script=Han})[收发提送装卸]货[地点]|[收发提送装卸]货[地点](?=:)/u,
  /(?:[送发寄拉运]货?[到至往]|改[到送])(?![了达付])|(?<!\p{Script=Han})(?:[去到在送寄](?![了货件达后时付])|发(?= ))/u,
  /\baddress\b/,
);

const PHONE_LABEL = joinPatterns(
  /(?:联系人?|联络|[收发提][货件]人?|备用|固定|办公|[他她我]的?)?(?:电话|手机|座机|固话)(?:号码|号)?[是为]?/,
  /联系方式|(?:备用)?号码|虚拟号码?|备用号?|或者?|\b(?:tel|phone|mobile)\b/,
  /(?:打不通|联系不上|没人接)[就请再]?(?:拨?打)?/,
);

const NAME_LABEL = joinPatterns(
  /(?:现场|紧急)?(?:[收发提送取接装卸寄][货件](?:联系)?|联系|联络|负责|对接|签收|经办|下单|订货)人(?:姓名)?[是为叫]?/,
  /[收发提接装卸]货的人?[是叫]|(?<!\p{Script=Han})(?:采购|老板|店长|业务员|档主)[:是叫]/u,
  /(?:客户)?姓名|名字|(?:货主|客户|[仓库]管员?)(?![部处室区理]|中心|办公|服务|通道)|\b(?:name|contact)\b/,
  /(?:联系|找)(?!不)(?:一下)?|[交打]给|我[是叫]/,
  // 打铁巷 and 让胡路区 start with these verbs too.
  /(?<!\p{Script=Han})(?:问一下|[问打叫让给])(?!\p{Script=Han}{1,2}[路街道巷区镇村站]|电话|不)/u,
);

const FILLER = joinPatterns(
  // A label padded with spaces.
  /[收发提] +[货件] +人|联 +系 +人|姓 +名|电 +话|手 +机|地 +址/,
  // A region label between spaces: 省 甘肃 市 兰州 区 七里河区.
  /(?<!\S)(?:省份?|城?市|区县|县)(?!\S)|(?<!\S|[\da-z] )区(?= \S{2})/,
  // The label of a door number, which continues the street.
  /(?<!\p{Script=Han})(?:门牌|档口|摊位)号?(?=:)/u,
  // A heading such as 【提货】.
  /(?<![\p{L}\p{N}])[收发提送取装卸寄][货件]?(?:方|信息)?(?=[\s:】\])])/u,
  // The 收 ("to be received by") after a name.
  /(?<=\p{Script=Han}{2})(?<![丰秋麦签验接回代拒查不能人])收(?![\p{L}\p{N}])/u,
  // A chat app's emoticon.
  /\[(?:握手|抱拳|微笑|玫瑰|强|合十|呲牙|图片|位置|OK)\]/,
  // The number of a list item.
  /(?<![^\s,;])\d[.、)](?!\d)/,
  // A placeholder level from a region picker.
  /市辖[区县]|(?:(?<=[省 ])省|(?<=[区 ])自治区)?直辖县级行政(?:区划|单位)|其[他它]区|(?<=重庆市 ?)县/,
);

/** An earlier pattern takes precedence: 联系地址 is an address label, not the name label 联系. */
const PATTERNS: [LabelKind, RegExp][] = [
  ['note', NOTE_LABEL],
  ['address', ADDRESS_LABEL],
  ['phone', PHONE_LABEL],
  ['name', NAME_LABEL],
  ['none', FILLER],
];

/** `text` must have `phones` masked. */
export function findLabels(text: string, phones: Span[]): Label[] {
  // Elsewhere the word is part of a site or a remark: 手机市场, 到了打电话.
  const introducesPhone = (span: Span): boolean =>
    /^ ?[:】\]]/.test(text.slice(span.end)) ||
    phones.some((phone) => isFollowedBy(text, span, phone));

  const labels: Label[] = [];
  for (const [kind, pattern] of PATTERNS) {
    const matches = findSpans(maskSpans(text, labels), pattern);
    const spans = kind === 'phone' ? matches.filter(introducesPhone) : matches;
    labels.push(...spans.map((span) => ({ ...span, kind })));
  }
  return labels;
}
