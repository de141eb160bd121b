/**
 * The usual headings, as sources of regular expressions over lower-case text without spaces or
 * punctuation. Of two headings with one meaning, the earlier entry is preferred.
 */
import type { ColumnMeaning } from '@coldchain/contract';

import { listUnitMeanings } from '../values/quantities';
import type { AddressPart, Side } from './column';

const WEIGHTS = listUnitMeanings('weightKg');
const DECLARED_VALUES = listUnitMeanings('declaredValueFen');

const PLANNED = '(?:计划|预计|预约|要求|期望|planned|requested)?';
const LOADING = `${PLANNED}(?:提货|装货|装车|取货|用车|pickup|loading|collection)`;
const SHIPPING = `${PLANNED}(?:发货|发运|发车|出货|出库|起运|ship|shipping|dispatch|gi|goodsissue)`;
const ARRIVAL = '(?:到货|送达|到达|交货|卸货|收货|到店|arrival|delivery)';
const SITE_CONTACT = '店长|店主|接货人';
const WHEN = '(?:日期|时间|日期时间|日|date|time|datetime)';

/** A quantity's heading can be followed by its unit. */
export const FIELD_HEADINGS: [ColumnMeaning[], string][] = [
  [
    ['reference'],
    '(?:自定义|客户|外部|参考)(?:订?单号|订单编号)|参考编?号|(?:your|customer)?ref(?:erence)?(?:no|number)?',
  ],
  [
    ['reference'],
    '(?:销售|采购)?订单(?:编?号)?|(?:销售|采购)?单号|(?:order|po|so)(?:no|number|id|单?号)?',
  ],
  [
    ['reference'],
    '(?:发货|出库|送货|配送|托运|运)单编?号|单据编?号|(?:shipment|delivery|document)(?:no|number|id)',
  ],
  [['reference'], '编号'],
  [['serviceType'], '(?:服务|运输|配送|用车)(?:类型|方式)|服务|service(?:type)?'],
  [['vehicleLength'], '车长|车型(?:要求)?|(?:truck|vehicle)(?:lengthm?|type)?'],
  [
    ['goodsName'],
    '(?:货物|货品|商品|产品|物料|存货|物品)(?:名称?|品名|描述)?|[品货]名|(?:goods|product|item|cargo|commodity)(?:name|description)?|material(?:name|description)',
  ],
  [
    ['goodsCategory'],
    '(?:货物|货品|商品|产品)(?:类别|类型|分类|种类|品类)|品类|类别|货类|(?:goods|product|cargo)?category|(?:goods|cargo)type',
  ],
  [
    ['temperature'],
    '(?:运输|储存|存储|储运|要求|货物|最低|最高)?(?:温度|温区|温层|温控|温带)(?:要求|范围|类型|区间|[上下]限)?c?|(?:储存|存储|储运|贮存|保存)(?:条件|方式)|冷冻冷藏|冷藏冷冻|storageconditions?|(?:min|max)?temp(?:erature)?(?:band|range|zone)?c?',
  ],
  [WEIGHTS, '总?毛重|gross(?:weight|wt)|gw'],
  [WEIGHTS, '(?:货物|发货|实际)?总?重量|[总货]重|(?:total)?(?:weight|wt)'],
  [WEIGHTS, '总?净重|net(?:weight|wt)|nw'],
  [['weightTonnes'], '吨[数位]?|tonnes|tons|tonnage'],
  [['weightKg'], '(?:公斤|千克)数?|kgs?'],
  [['weightJin'], '斤数?'],
  [listUnitMeanings('volumeM3'), '(?:货物)?总?体积|(?:total)?vol(?:ume)?'],
  [['volumeM3'], '总?方[数量]?|立方[米数]?|cbm|m3'],
  [['pieces'], '(?:货物|发货)?总?件数|pieces|pcs|packages'],
  [['pieces'], '总?[箱包袋筐]数|cartons|boxes|cases'],
  [['pieces', ...WEIGHTS], '(?:发货|出库|货物|实发)?总?数量|货量|qty|quantity'],
  [DECLARED_VALUES, '声明价值|保价(?:金额)?|保额|(?:declared|insured)value'],
  [DECLARED_VALUES, '总?货值|货物价值|(?:goods|cargo)value'],
  [
    ['pickupTime'],
    `${LOADING}(?:开始${WHEN}?|${WHEN}起|from|start)|最早${LOADING}${WHEN}?|开始时间|windowstart|earliestpickup`,
  ],
  [['pickupTime'], `${LOADING}(?:时间[段窗]?|时段|窗口|日期时间|time|datetime|window)`],
  [['pickupTime'], `${LOADING}(?:日期?|date)`],
  [['pickupTime'], `${SHIPPING}(?:时间段?|time)`],
  [['pickupTime'], `${SHIPPING}(?:日期?|date)`],
  [['pickupTime'], `${WHEN}|时间?段`],
  [
    ['pickupEndTime'],
    `${LOADING}(?:(?:结束|截止)${WHEN}?|${WHEN}止|to|until|end)|最[晚迟]${LOADING}${WHEN}?|结束时间|windowend|latestpickup`,
  ],
  [['latestArrival'], `(?:最[晚迟]|要求|latest)${ARRIVAL}${WHEN}?|(?:deliver|arrive)by|deadline`],
  [['latestArrival'], `${PLANNED}${ARRIVAL}${WHEN}`],
  [
    ['receiptReturn'],
    '(?:是否)?(?:需要)?(?:纸质)?回单(?:返还)?|paperreceipt(?:return)?|receiptreturn',
  ],
  [
    ['driverNote'],
    '(?:给司机的|司机|订单|发货|送货|配送)?(?:备注|留言)(?:信息|说明)?|说明|注意事项|(?:特殊|其他|运输|配送)要求|(?:driver)?(?:note|remark|comment|instruction)s?|noteforthedriver',
  ],
  [['pickupTime', 'latestArrival'], `${PLANNED}(?:送货|配送)${WHEN}`],
];

export const SIDE_PREFIXES: Record<Side, string> = {
  pickup:
    '发货|装货|装车|提货|取货|寄件|发件|出货|出库|始发|起运|出发|起始|起点|pickup|loading|(?:ship)?from|origin|sender|shipper|consignor',
  stop: '收货|卸货|送货|到货|交货|收件|配送|送达|到达|目的|终点|客户|门店|dropoff|delivery|(?:ship|deliver)?to|destination|receiver|recipient|consignee|customer|store|stop',
};

/** What follows a side's prefix, with its level. */
export const ADDRESS_HEADINGS: [AddressPart, number, string][] = [
  ['Region', -4, '省份?|province'],
  ['Region', -3, '城?市|省市区?县?|(?:所在)?地区|city|region'],
  ['Region', -2, '区县?|县区?|district|county'],
  ['Address', -1, '街道|乡?镇|乡镇街道|town'],
  ['Address', 0, '地址|地点|信息|address|location'],
  ['Address', 1, '(?:详细|具体|街道)地址|street(?:address)?'],
  ['Address', 2, '门牌号?|档口号?'],
  ['Contact', 0, '联系人(?:姓名)?|contact(?:name|person)?'],
  ['Contact', 0, '人|姓名|name|(?:联系)?人[及和](?:电话|联系方式)'],
  ['Contact', 0, SITE_CONTACT],
  [
    'Phone',
    0,
    `(?:联系人?|${SITE_CONTACT})?(?:电话|手机|座机)(?:号码?)?|联系方式|(?:contact)?(?:phone|mobile|tel|telephone)(?:no|number)?`,
  ],
  ['Site', 0, '(?:单位|公司|仓库?|门店|客户|方)(?:名称)?|名称|company|site|warehouse'],
];

/** Headings that are a prefix alone, or whose usual reading is not that of their parts. */
export const HEADING_SYNONYMS: [RegExp, string][] = [
  [/^(目的|到达|始发|出发|起运)[地站]$/, '$1城市'],
  [/^(.货)[地点]$|^([起终]点)$/, '$1$2地址'],
  [/^(客户|门店)$/, '$1名称'],
  [/^(?:仓库(?:名称)?|warehouse)$/, '发货仓库'],
  [/^(pickup|origin|dropoff|delivery|destination|(?:ship|deliver)?(?:from|to))$/, '$1address'],
  [/^(sender|shipper|consignor|receiver|recipient|consignee)$/, '$1name'],
  [/^(customer|store)(?:name)?$/, '$1company'],
];

export const UNIT_HEADING = '(?:重量|体积|计量|数量|基本)?单位|(?:weight|volume)?unit|uom';

/** What ERPs export beside an order. Its values can look like an order's, and need no question. */
export const IRRELEVANT_HEADING =
  '序号?|行号|no|id|名称|.*(?:单价|金额|运费|编码|代码|状态|规格|批[次号]|price|amount|status|code)|(?:制单|制表|创建|录入|审核|修改|更新|打印|下单|订单|单据|生产|业务|销售|经办|司机|车牌|单[件箱]?重|created|updated|order|sales|driver).*';
