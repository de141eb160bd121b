import { addMs, getCenterPlace, HOUR } from '@coldchain/domain';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { expect, test } from 'vitest';

import { importFile, importRows } from '../support/imports';

const REGIONS = [
  { names: ['浙江省', '杭州市', '余杭区'], codes: ['330100', '330110'] },
  { names: ['山东省', '潍坊市', '寿光市'], codes: ['370700', '370783'] },
  { names: ['吉林省', '长春市', '朝阳区'], codes: ['220100', '220104'] },
  { names: ['北京市', '北京市', '朝阳区'], codes: ['110100', '110105'] },
];
const BAND_TEXTS = {
  frozen: ['冷冻', '−18℃', 'Frozen'],
  chilled: ['冷藏', '0~4℃', 'chilled'],
  fresh: ['保鲜', '5-10度', 'Fresh'],
};

const orderArbitrary = fc.record({
  reference: fc.stringMatching(/^SO-\d{1,12}$/),
  region: fc.constantFrom(...REGIONS),
  street: fc.nat(998).map((number) => `物流大道${number + 1}号`),
  name: fc.constantFrom('李明', '王经理', '欧阳静'),
  phone: fc.integer({ min: 0, max: 999_999_999 }).map((digits) => 13_000_000_000 + digits),
  tempBand: fc.constantFrom(...Object.keys(BAND_TEXTS)),
  weightKg: fc.integer({ min: 1, max: 49_000 }),
  volumeM3: fc.integer({ min: 1, max: 900 }).map((tenths) => tenths / 10),
  pieces: fc.integer({ min: 1, max: 5000 }),
  day: fc.integer({ min: 9, max: 31 }),
  hour: fc.integer({ min: 1, max: 23 }),
});

const toWallClock = ({ day, hour }) => new Date(Date.UTC(2027, 0, day, hour));
const joinAddress = ({ region, street }) => region.names.join('') + street;

/** For each part of an order, the ways to write it as cells by heading. */
const SPELLINGS = [
  ['订单号', '客户单号', 'PO No.'].map((heading) => (order) => ({ [heading]: order.reference })),
  [
    (order) => ({ 收货地址: joinAddress(order), 收货人: order.name, 联系电话: order.phone }),
    (order) => ({ Address: joinAddress(order), Contact: order.name, Tel: `+86 ${order.phone}` }),
    (order) => ({ 收货信息: `${order.name}，${order.phone}，${joinAddress(order)}` }),
    ({ region: { names }, street, name, phone }) => ({
      省: names[0],
      市: names[1],
      '区/县': names[2],
      详细地址: street,
      联系人: name,
      手机: phone,
    }),
  ],
  ['温层', '温度要求', 'Temp'].map((heading, index) => (order) => ({
    [heading]: BAND_TEXTS[order.tempBand][index],
  })),
  [
    ({ weightKg }) => ({ '重量(吨)': weightKg / 1000 }),
    ({ weightKg }) => ({ 重量: `${weightKg / 1000}吨` }),
    ({ weightKg }) => ({ '毛重（斤）': weightKg * 2 }),
    ({ weightKg }) => ({ 'Weight kg': weightKg.toLocaleString('en') }),
  ],
  [({ volumeM3 }) => ({ 方数: volumeM3 }), ({ volumeM3 }) => ({ Volume: `${volumeM3} m³` })],
  [({ pieces }) => ({ 件数: pieces }), ({ pieces }) => ({ 数量: `${pieces}箱` })],
  [
    (order) => ({ 提货时间: toWallClock(order) }),
    ({ day, hour }) => ({ 装车时间: `1月${day}日${hour}点` }),
    ({ day, hour }) => ({ 'Pickup date': `2027/1/${day}`, 'Pickup time': `${hour}:00` }),
  ],
  [() => ({}), () => ({ 单价: 12.5, 业务员: '张敏' })],
];

const layoutArbitrary = fc.record({
  spellings: fc.tuple(...SPELLINGS.map((choices) => fc.constantFrom(...choices))),
  columnRanks: fc.array(fc.nat(), { minLength: 20, maxLength: 20 }),
  titleRowCount: fc.nat(3),
  blankRowCount: fc.nat(2),
  hasTotal: fc.boolean(),
  isPasted: fc.boolean(),
});

function layOutOrders(orders, { spellings, columnRanks, titleRowCount, blankRowCount, hasTotal }) {
  const records = orders.map((order) =>
    Object.assign({}, ...spellings.map((spell) => spell(order))),
  );
  const keys = Object.keys(records[0]);
  const headings = sortBy(keys, (key) => columnRanks[keys.indexOf(key)]);

  return [
    ...times(titleRowCount, () => ['冷链发货计划']),
    headings,
    ...records.flatMap((record) => [
      headings.map((key) => record[key]),
      ...times(blankRowCount, () => []),
    ]),
    ...(hasTotal ? [['合计', orders.length]] : []),
  ];
}

function formatPastedRows(rows) {
  const formatCell = (cell) =>
    cell instanceof Date ? cell.toISOString().slice(0, 16).replace('T', ' ') : cell;
  return rows.map((cells) => cells.map(formatCell).join('\t')).join('\n');
}

function buildExpectedDraft({ region, street, name, phone, day, hour, ...fields }) {
  const windowStart = addMs(toWallClock({ day, hour }).toISOString(), -8 * HOUR);
  const stop = {
    ...getCenterPlace(...region.codes),
    text: street,
    contactName: name,
    contactPhone: String(phone),
  };
  return { ...fields, stops: [stop], windowStart, windowEnd: addMs(windowStart, 3 * HOUR) };
}

test('orders written in any layout are read back unchanged', async () => {
  const ordersArbitrary = fc.array(orderArbitrary, { minLength: 1, maxLength: 4 });

  await fc.assert(
    fc.asyncProperty(ordersArbitrary, layoutArbitrary, async (orders, layout) => {
      const sheetRows = layOutOrders(orders, layout);

      const { rows } = await (layout.isPasted
        ? importFile(formatPastedRows(sheetRows))
        : importRows(sheetRows));

      expect(rows).toEqual(
        orders.map((order, index) => ({
          rowNumber: layout.titleRowCount + 2 + index * (layout.blankRowCount + 1),
          draft: buildExpectedDraft(order),
          problems: [{ code: 'missing', field: 'pickup' }],
        })),
      );
    }),
  );
});
