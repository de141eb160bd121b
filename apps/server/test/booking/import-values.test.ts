import { describe, expect, test } from 'vitest';

import { importCells, STOP, toChinaInstant } from '../support/imports';

const listCodes = (problems, field) =>
  problems.filter((problem) => problem.field === field).map(({ code }) => code);

test.for([
  [{ 重量: '6吨' }, { weightKg: 6000 }],
  [{ '重量(吨)': 1.005 }, { weightKg: 1005 }],
  [{ '重量（单位：吨）': '６' }, { weightKg: 6000 }],
  [{ '重量(吨)': '800公斤' }, { weightKg: 800 }],
  [{ 重量: '3001斤' }, { weightKg: 1500.5 }],
  [{ '毛重/KG': '6,000' }, { weightKg: 6000 }],
  [{ '*重量 Weight (t)': 6 }, { weightKg: 6000 }],
  [{ '净重(kg)': 900, '毛重(kg)': 1000 }, { weightKg: 1000 }],
  [{ 重量: { value: 6, format: '0"吨"' } }, { weightKg: 6000 }],
  [{ '重量(吨)': { value: 6.25, format: '0' } }, { weightKg: 6250 }],
  [{ 重量: 6, 单位: '吨' }, { weightKg: 6000 }],
  [{ 单位: '箱', 数量: 300 }, { pieces: 300 }],
  [
    { 数量: 300, 吨数: 6 },
    { pieces: 300, weightKg: 6000 },
  ],
  [{ 'Volume (m³)': 18.5 }, { volumeM3: 18.5 }],
  [{ 体积: '18方' }, { volumeM3: 18 }],
  [{ 保价: '20万' }, { declaredValueFen: 20_000_000 }],
  [{ '货值(元)': 1234.56 }, { declaredValueFen: 123_456 }],
  [{ 货值: { value: 5000, format: '"¥"#,##0.00' } }, { declaredValueFen: 500_000 }],
  [{ 客户单号: 202701120000123 }, { reference: '202701120000123' }],
  [{ 客户单号: { value: 12, format: '000000' } }, { reference: '000012' }],
  [
    { 品名: '带鱼', 品类: '海鲜' },
    { goodsName: '带鱼', goodsCategory: 'aquatic' },
  ],
  [
    { 运输方式: '整车', 车型: '9米6冷藏车' },
    { serviceType: 'dedicated', vehicleLengthM: 9.6 },
  ],
  [
    { 备注: '走北门\n先打电话', 回单: '是' },
    { driverNote: '走北门 先打电话', receiptReturn: true },
  ],
  [{ 储存条件: '-18℃以下冷冻保存' }, { tempBand: 'frozen' }],
  [{ '冷冻/冷藏': '冷藏' }, { tempBand: 'chilled' }],
  [
    { Weight: 4.2, 'Weight Unit': 'TO', Volume: 12, 'Volume Unit': 'M3' },
    { weightKg: 4200, volumeM3: 12 },
  ],
  [{ 溫度: '冷凍' }, { tempBand: 'frozen' }],
])('%j gives %j', async ([cells, fields]) => {
  const { draft, questions } = await importCells(cells);

  expect(draft).toMatchObject(fields);
  expect(questions).toEqual([]);
});

test.for([
  [{ 重量: 6 }, 'weightKg', 'unit_unknown'],
  [{ 重量: 6000 }, 'weightKg', 'unit_unknown'],
  [{ 'Weight (lb)': 6000 }, 'weightKg', 'unit_unknown'],
  [{ 货值: 20 }, 'declaredValueFen', 'unit_unknown'],
  [{ '重量(吨)': '6,5' }, 'weightKg', 'unreadable'],
  [{ '重量(吨)': '5-6' }, 'weightKg', 'unreadable'],
  [{ '重量(吨)': '30箱' }, 'weightKg', 'unreadable'],
  [{ '重量(吨)': 6000 }, 'weightKg', 'out_of_range'],
  [{ '重量(吨)': -6 }, 'weightKg', 'out_of_range'],
  [{ 件数: 1.5 }, 'pieces', 'out_of_range'],
  [{ 备注: '长'.repeat(600) }, 'driverNote', 'out_of_range'],
  [{ 客户单号: '2.02701E+11' }, 'reference', 'unreadable'],
  [{ 温度: '18℃' }, 'tempBand', 'unreadable'],
  [{ 温度: '常温' }, 'tempBand', 'unreadable'],
  [{ 温度: '不可冷冻' }, 'tempBand', 'unreadable'],
  [{ 温度: '-18-22℃' }, 'tempBand', 'unreadable'],
  [{ 温度: '-1℃' }, 'tempBand', 'unreadable'],
  [{ 温度: '-60℃' }, 'tempBand', 'out_of_range'],
  [{ 温层: '冷藏', 温度: -18 }, 'tempBand', 'conflicting'],
  [{ 温度: '冷冻/冷藏' }, 'tempBand', 'conflicting'],
  [{ 提货日期: '2月30日' }, 'windowStart', 'unreadable'],
  [{ 提货日期: '1/2/2027' }, 'windowStart', 'unreadable'],
  [{ 提货日期: 2.1 }, 'windowStart', 'unreadable'],
  [{ 提货日期: '尽快' }, 'windowStart', 'unreadable'],
  [{ 到货时间: '18:00' }, 'latestArrivalAt', 'unreadable'],
  [{}, 'weightKg', 'missing'],
])('%j leaves %s out as %s', async ([cells, field, code]) => {
  const { draft, problems } = await importCells(cells);

  expect(draft).not.toHaveProperty(field);
  expect(listCodes(problems, field)).toEqual([code]);
});

test.for([
  ['−18℃', 'frozen'],
  [-18, 'frozen'],
  ['零下18度', 'frozen'],
  ['冷冻（≤-18°C）', 'frozen'],
  ['0-4℃', 'chilled'],
  ['4℃', 'chilled'],
  ['Chilled', 'chilled'],
  ['保鲜', 'fresh'],
  ['-22℃以下', 'frozen', [null, -22]],
  ['-18~-22', 'frozen', [-22, -18]],
  ['2-8℃', 'chilled', [2, 8]],
  ['冷藏 2℃～8℃', 'chilled', [2, 8]],
  ['13±1℃', 'fresh', [12, 14]],
])('the temperature %s is %s, with the range %j', async ([cell, tempBand, range]) => {
  const { draft } = await importCells({ 温度要求: cell });

  expect(draft.tempBand).toBe(tempBand);
  expect(draft.tempRange).toEqual(range && { minCelsius: range[0], maxCelsius: range[1] });
});

describe('times', () => {
  test.for([
    [{ 提货时间: new Date('2027-01-12T09:30Z') }, '01-12T09:30', '01-12T12:30'],
    [{ 发货日期: new Date('2027-01-12T00:00Z') }, '01-12T08:00', '01-12T18:00'],
    [{ 发货日期: '1月12日' }, '01-12T08:00', '01-12T18:00'],
    [{ 发货日期: 20270112 }, '01-12T08:00', '01-12T18:00'],
    [{ 发货日期: 1.12 }, '01-12T08:00', '01-12T18:00'],
    [{ 发货日期: '2027-01-12 00:00:00' }, '01-12T08:00', '01-12T18:00'],
    [{ 发货日期: '1月8日' }, '01-08T10:15', '01-08T18:00'],
    [{ 提货时间: '2027-01-12 08:00-11:00' }, '01-12T08:00', '01-12T11:00'],
    [{ 提货时间: '2027-01-12T01:00:00Z' }, '01-12T09:00', '01-12T12:00'],
    [{ 提货时间: '2027年1月12日（周二）上午' }, '01-12T08:00', '01-12T12:00'],
    [{ 提货时间: '1月12号下午2点半-5点' }, '01-12T14:30', '01-12T17:00'],
    [{ 提货时间: '1/12 22:00~02:00' }, '01-12T22:00', '01-13T02:00'],
    [{ 提货时间: '明天10点前' }, '01-09T07:00', '01-09T10:00'],
    [{ 'Pickup time': 'Jan 12, 2027 2:00 PM' }, '01-12T14:00', '01-12T17:00'],
    [{ 日期: '1/12', 装车时间: { value: 0.375, format: 'h:mm' } }, '01-12T09:00', '01-12T12:00'],
    [{ 提货日期: '1/12', 提货时段: '8-11点' }, '01-12T08:00', '01-12T11:00'],
    [{ 日期: '1/7', 提货日期: '1/12' }, '01-12T08:00', '01-12T18:00'],
    [{ 提货开始时间: '1/12 20:00', 提货结束时间: '1/13 09:00' }, '01-12T20:00', '01-13T09:00'],
  ])('%j is the window from %s to %s', async ([cells, start, end]) => {
    const { draft, problems } = await importCells(cells);

    expect([draft.windowStart, draft.windowEnd]).toEqual(
      [start, end].map((time) => toChinaInstant(`2027-${time}`)),
    );
    expect(listCodes(problems, 'windowStart')).toEqual([]);
  });

  test('in December, 1月2日 is in the next year', async () => {
    const now = toChinaInstant('2026-12-30T10:00');

    const { draft } = await importCells({ 发货日期: '1月2日' }, { now });

    expect(draft.windowStart).toBe(toChinaInstant('2027-01-02T08:00'));
  });

  test.for([
    ['12月30日', 'window_in_past'],
    ['1月12日 11:00-08:00', 'window_reversed'],
    ['2027-06-01', 'window_too_far'],
  ])('the pickup time %s is %s', async ([cell, code]) => {
    const { problems } = await importCells({ 提货时间: cell });

    expect(listCodes(problems, 'windowStart')).toEqual([code]);
  });

  test.for([
    ['1月13日', '2027-01-13T23:59'],
    ['1月13日 6点前', '2027-01-13T06:00'],
  ])('the latest arrival %s is %s', async ([cell, time]) => {
    const { draft } = await importCells({ 要求到货时间: cell });

    expect(draft.latestArrivalAt).toBe(toChinaInstant(time));
  });
});

describe('addresses', () => {
  const ADDRESS = {
    cityCode: '330100',
    districtCode: '330110',
    text: '良渚路8号',
    contactName: '李明',
    contactPhone: '13900000001',
  };

  test.for([
    { 收货地址: STOP, 收货人: '李明', 收货电话: 13900000001 },
    { 收货信息: `李明 139-0000-0001 ${STOP}`, 收货电话: null },
    { 地址: STOP, '联系人/电话': '李明13900000001', 收货电话: null },
    { 详细地址: '良渚路8号', 区: '余杭区', 省: '浙江省', 市: '杭州市', 联系人: '李明' },
    { 目的地: '杭州', 收货地址: '余杭区良渚路8号', 收货人: '李明' },
    { 目的地: '杭州', 收货地址: STOP, 收货人: '李明' },
    { 'Delivery address': STOP, Consignee: '李明' },
    { Delivery: 80001234, Street: STOP, Consignee: '李明' },
    { 门店地址: STOP, 店长: '李明', 店长电话: 13900000001, 收货电话: null },
  ])('%j is one complete address', async (cells) => {
    const { draft, problems } = await importCells(cells);

    expect(draft.stops).toMatchObject([ADDRESS]);
    expect(listCodes(problems, 'stops')).toEqual([]);
  });

  test.for([
    [2180001234, { contactPhone: '02180001234' }],
    ['+86 139 0000 0001转52', { contactPhone: '13900000001', contactExtension: '52' }],
    ['13900000001/13900000002', { contactPhone: '13900000001', otherPhones: '13900000002' }],
    [{ value: 13900000001, format: '0.00E+00' }, { contactPhone: '13900000001' }],
  ])('the phone %j gives %j', async ([cell, phones]) => {
    const { draft } = await importCells({ 收货地址: STOP, 收货电话: cell });

    expect(draft.stops).toMatchObject([phones]);
  });

  test.for([
    [{ 收货电话: 1390000000 }, 'contactPhone', 'unreadable'],
    [{ 收货电话: '1.39E+10' }, 'contactPhone', 'unreadable'],
    [{ 收货地址: '人民路8号' }, 'cityCode', 'unreadable'],
    [{ 收货地址: STOP, 目的地: '北京' }, 'cityCode', 'conflicting'],
    [{ 目的地: '杭州' }, 'text', 'missing'],
  ])('%j leaves %s out as %s', async ([cells, addressField, code]) => {
    const { draft, problems } = await importCells(cells);

    expect(draft.stops[0]).not.toHaveProperty(addressField);
    expect(problems).toContainEqual(expect.objectContaining({ stopSeq: 1, addressField, code }));
  });

  test('directions after the street are kept', async () => {
    const { draft } = await importCells({ 收货地址: `${STOP}，走北门，找门卫` });

    expect(draft.stops[0].text).toMatch(/^良渚路8号.*北门.*门卫$/);
  });

  test.for(['目的地', '收货地址'])(
    'a city alone under %s is a place without a street',
    async (heading) => {
      const { draft } = await importCells({ [heading]: '杭州' });

      expect([draft.stops[0].cityCode, draft.stops[0].text]).toEqual(['330100', undefined]);
    },
  );

  test.for([
    [{ 收货地址: '上海江桥批发市场3区12号' }, 'jiangqiao'],
    [{ 收货地址: '上海市嘉定区江桥市场3区12号' }, 'jiangqiao'],
    [{ 收货单位: '上海江桥批发市场' }, 'jiangqiao'],
    [{ 收货地址: '上海市嘉定区江桥镇华江路8号' }, null],
    [{ 收货地址: '上海市浦东新区江桥市场' }, null],
    [{ 收货单位: '上海江桥批发市场', 收货地址: '上海市嘉定区华江路8号' }, null],
  ])('%j has the marketId %s', async ([cells, marketId]) => {
    const { draft } = await importCells(cells);

    expect(draft.stops).toMatchObject([{ cityCode: '310100', marketId, text: expect.any(String) }]);
  });

  test("a market's name stays whole if it starts with a district", async () => {
    const { draft } = await importCells({ 收货地址: '湛江霞山水产品批发市场12档' });

    expect(draft.stops[0].text).toMatch(/霞山水产品批发市场12档$/);
  });

  test('an English city is found', async () => {
    const { draft } = await importCells({ City: 'Hangzhou', Address: '8 Liangzhu Road' });

    expect(draft.stops).toMatchObject([{ cityCode: '330100', text: '8 Liangzhu Road' }]);
  });

  test('numbered columns are further stops', async () => {
    const { draft } = await importCells({
      卸货地址1: STOP,
      卸货地址2: '宁波市鄞州区中兴路1号',
      收货人电话2: '13900000002',
    });

    expect(draft.stops).toMatchObject([
      { cityCode: '330100', contactPhone: '13900000001' },
      { cityCode: '330200', contactPhone: '13900000002' },
    ]);
  });
});
