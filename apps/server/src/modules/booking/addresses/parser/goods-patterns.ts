import { joinPatterns } from './spans';

const GOODS = joinPatterns(
  /(?:冷冻|冷藏|速冻|冰鲜|进口|[冻鲜活])(?:(?![路街道巷村镇园区库仓厂场站店城档行楼馆厅港部铺心司])\p{Script=Han}){1,4}/u,
  /\p{Script=Han}{1,3}[鸡鸭鹅鱼虾蟹贝蚝肉菜果瓜椒薯蒜菇莓橙柑蕉奶蛋爪翅腿骨饺丸糕]/u,
  /海鲜|生鲜|土豆|毛豆|葡萄|荔枝|榴莲|车厘子|冰淇淋|[牛羊猪]排/,
).source;

export const QUANTITY = joinPatterns(
  /-?\d+(?:[.~-]\d+)? ?多?(?:吨|件|箱|托|斤|公斤|千克|kg|度|°c?|车(?![间道位]))/,
  /[一两三四五六七八九十百千半]+多?(?:吨|件|箱|托|斤|公斤|度|车(?![间道位]))/,
  // These units also start the names of sites: 88方圆大厦.
  /\d+(?:\.\d+)?(?:立?方|[板包袋桶筐盒只头元块t])(?![\p{L}\p{N}])/u,
);

/** Goods with a number, which need not have a unit: 冻鸡 3000. */
export const CARGO = joinPatterns(
  new RegExp(
    `(?<![\\p{L}\\p{N}])(?:${GOODS})[ :x*×]?(?:${QUANTITY.source}|\\d+(?![\\d号栋幢楼室弄#-]))`,
    'u',
  ),
  new RegExp(`(?<![\\p{L}\\p{N}-])\\d+ ?(?:${GOODS})(?![\\p{L}\\p{N}]|[ :x*×]\\d)`, 'u'),
);

const ONLY_GOODS = new RegExp(`^(?:${GOODS})$`, 'u');
const STARTS_WITH_QUANTITY = new RegExp(`^(?:${QUANTITY.source})`, 'iu');

export function isGoods(text: string): boolean {
  return ONLY_GOODS.test(text);
}

export function startsWithQuantity(text: string): boolean {
  return STARTS_WITH_QUANTITY.test(text);
}
