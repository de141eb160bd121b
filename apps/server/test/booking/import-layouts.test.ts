import { getCenterPlace } from '@coldchain/domain';
import map from 'lodash/map';
import { describe, expect, test } from 'vitest';

import { importCells, importFile, importRows, STOP, toChinaInstant } from '../support/imports';
import { buildWorkbook } from '../support/workbooks';

const PICKUP = '上海市浦东新区沪南路2000号';
const HEADINGS = ['单号', '收货地址', '重量(吨)'];
const BOTH_CONTACTS = {
  pickup: { cityCode: '310100', contactName: '王建国', contactPhone: '13800000000' },
  stops: [{ cityCode: '330100', contactName: '李明', contactPhone: '13900000001' }],
};
const BOTH_CONTACT_CELLS = [PICKUP, '王建国', '13800000000', STOP, '李明', '13900000001'];

const joinRows = (rows) => rows.map((cells) => cells.join('\t')).join('\r\n');

describe('rows', () => {
  const CLERK_ROWS = [
    [{ value: '1月12日发货计划', columnSpan: 3 }, null, null],
    ['制表人：张敏', null, '日期'],
    HEADINGS,
    ['A1', STOP, 6],
    [],
    ['杭州小计', null, 6],
    HEADINGS,
    ['A2', STOP, 2],
    [{ value: '合 计', columnSpan: 2 }, null, 8],
    ['审核：', '签字：'],
  ];

  test("orders keep the sheet's row numbers", async () => {
    expect((await importRows(CLERK_ROWS)).rows).toMatchObject([
      { rowNumber: 4, draft: { reference: 'A1', weightKg: 6000 } },
      { rowNumber: 8, draft: { reference: 'A2', weightKg: 2000 } },
    ]);
  });

  test('totals, repeated headings and footers are listed as skipped', async () => {
    expect((await importRows(CLERK_ROWS)).skippedRows).toEqual([
      { rowNumber: 6, reason: 'total' },
      { rowNumber: 7, reason: 'note' },
      { rowNumber: 9, reason: 'total' },
      { rowNumber: 10, reason: 'note' },
    ]);
  });

  test('an order whose note starts with 合计 is no total', async () => {
    const { rows } = await importRows([
      [...HEADINGS, '备注'],
      ['A1', STOP, 6, '合计3个托盘'],
    ]);

    expect(rows).toHaveLength(1);
  });

  test('a cell that is merged down applies to each of its rows, and no further', async () => {
    const { rows } = await importRows([
      ['温层', ...HEADINGS],
      [{ value: '冷冻', rowSpan: 2 }, 'A1', STOP, 6],
      [null, 'A2', STOP, 2],
      [null, 'A3', STOP, 2],
    ]);

    expect(map(rows, 'draft.tempBand')).toEqual(['frozen', 'frozen', undefined]);
  });

  test('同上 repeats the cell above', async () => {
    const { rows } = await importRows([
      HEADINGS,
      ['A1', STOP, 6],
      ['A2', '同上', 2],
      ['A3', '〃', 2],
    ]);

    expect(map(rows, 'draft.stops.0.text')).toEqual(Array(3).fill('良渚路8号'));
  });

  test('a weight that is merged down is not counted twice', async () => {
    const { rows } = await importRows([
      HEADINGS,
      ['A1', STOP, { value: 6, rowSpan: 2 }],
      ['A2', STOP, null],
    ]);

    expect(map(rows, 'draft.weightKg')).toEqual([undefined, undefined]);
    expect(map(rows[1].problems, 'code')).toContain('merged_quantity');
  });

  test('the orders are found after a cover and a customer list', async () => {
    const file = await buildWorkbook({
      封面: [['发货计划'], ['单位', '海产批发部']],
      客户: [
        ['客户名称', '电话'],
        ['良渚店', '13900000001'],
      ],
      明细: [HEADINGS, ['A1', STOP, 6]],
    });

    expect(await importFile(file)).toMatchObject({ sheetName: '明细', rows: [{ rowNumber: 2 }] });
  });

  test('sheetName selects another sheet', async () => {
    const file = await buildWorkbook({
      周一: [HEADINGS, ['A1', STOP, 6]],
      周二: [HEADINGS, ['B1', STOP, 6]],
    });

    expect(await importFile(file, { sheetName: '周二' })).toMatchObject({
      sheetNames: ['周一', '周二'],
      rows: [{ draft: { reference: 'B1' } }],
    });
  });
});

describe('line items', () => {
  const importWithSecondRow = (cells) =>
    importRows([[...HEADINGS, '品名', '温度'], ['A1', STOP, 6, '虾仁', '冷冻'], cells]);

  test.for([
    ['repeats the order', ['A1', STOP, 2, '鱿鱼', '冷冻']],
    ['has only goods', [null, null, 2, '鱿鱼']],
  ])('a row that %s is added to it', async ([, cells]) => {
    expect((await importWithSecondRow(cells)).rows).toMatchObject([
      { rowNumber: 2, lastRowNumber: 3, draft: { weightKg: 8000, goodsName: '虾仁、鱿鱼' } },
    ]);
  });

  test.for([
    ['the same goods', ['A1', STOP, 6, '虾仁', '冷冻']],
    ['another temperature', ['A1', STOP, 2, '酸奶', '冷藏']],
    ['another address', ['A1', PICKUP, 2, '鱿鱼', '冷冻']],
    ['an address but no reference', [null, STOP, 2, '鱿鱼', '冷冻']],
    ['an unreadable weight', ['A1', STOP, '待定', '鱿鱼', '冷冻']],
  ])('a row with %s stays separate', async ([, cells]) => {
    expect(map((await importWithSecondRow(cells)).rows, 'rowNumber')).toEqual([2, 3]);
  });

  test('a sum over the limit is a problem', async () => {
    const { rows } = await importWithSecondRow(['A1', STOP, 48, '鱿鱼', '冷冻']);

    expect(rows[0].problems).toContainEqual(
      expect.objectContaining({ code: 'out_of_range', field: 'weightKg' }),
    );
  });
});

describe('title rows', () => {
  const importWithTitle = (cells) => importRows([cells, HEADINGS, ['A1', STOP, 6]]);

  test.for([
    [[`发货地址：${PICKUP} 联系人：王建国 电话：13800000000`], { pickup: BOTH_CONTACTS.pickup }],
    [['发货日期：', '2027年1月12日'], { windowStart: toChinaInstant('2027-01-12T08:00') }],
    [['Ship date: Jan 12 9:00'], { windowStart: toChinaInstant('2027-01-12T09:00') }],
    [['制单：张敏', '温度要求：冷藏'], { tempBand: 'chilled' }],
  ])('%j applies to the orders', async ([cells, draft]) => {
    expect((await importWithTitle(cells)).rows).toMatchObject([{ draft }]);
  });

  test.for(['日期：1月7日', '打印日期：1月7日', '发货日期： 年 月 日'])(
    '%s is no pickup date',
    async (text) => {
      expect((await importWithTitle([text])).absentFields).toContain('pickupDate');
    },
  );
});

describe('headings', () => {
  test('two-row headings give each column its side and unit', async () => {
    const { rows } = await importRows([
      [
        { value: '单号', rowSpan: 2 },
        { value: '发货方', columnSpan: 3 },
        null,
        null,
        { value: '收货信息', columnSpan: 3 },
        null,
        null,
        '重量',
      ],
      [null, '地址', '联系人', '电话', '地址', '联系人', '电话', '(吨)'],
      ['A1', ...BOTH_CONTACT_CELLS, 6],
    ]);

    expect(rows).toMatchObject([{ draft: { ...BOTH_CONTACTS, reference: 'A1', weightKg: 6000 } }]);
  });

  test.for([
    ['发货地址', '联系人', '电话', '收货地址', '联系人', '电话'],
    ['装货地址', '发货人', '发货人电话', '卸货地址', '收货人', '收货人电话'],
    ['装货地', '发货人', '发货人手机', '卸货地', '联系人', '联系电话'],
    ['From', 'Sender', 'Sender phone', 'Ship to', 'Contact', 'Phone'],
  ])('%s, %s and %s belong to the pickup', async (headings) => {
    const { rows } = await importRows([headings, BOTH_CONTACT_CELLS]);

    expect(rows).toMatchObject([{ draft: BOTH_CONTACTS }]);
  });

  test("an ERP's other columns raise no question", async () => {
    const { questions } = await importCells({
      收货地址: STOP,
      收货人: '李明',
      '重量(kg)': 500,
      单价: 12.5,
      制单日期: '2027-01-07',
      业务员: '张敏',
      运输方式: '汽运',
      税率: 9,
    });

    expect(questions).toEqual([]);
  });
});

describe('questions', () => {
  const UNITLESS_ROWS = [
    ['收货地址', '重量'],
    [STOP, 6],
    [STOP, '800公斤'],
    [STOP, 2],
  ];

  test('a column without a unit is one question', async () => {
    expect((await importRows(UNITLESS_ROWS)).questions).toEqual([
      {
        letter: 'B',
        heading: '重量',
        samples: ['6', '800公斤', '2'],
        kind: 'unit',
        options: ['weightKg', 'weightTonnes', 'weightJin', 'ignored'],
      },
    ]);
  });

  test('the answer applies to the cells without a unit', async () => {
    const { rows } = await importRows(UNITLESS_ROWS, { answers: { B: 'weightTonnes' } });

    expect(map(rows, 'draft.weightKg')).toEqual([6000, 800, 2000]);
  });

  test('an unknown heading above addresses is a question', async () => {
    const { questions } = await importCells({ 去向: STOP });

    expect(questions).toMatchObject([{ heading: '去向', kind: 'meaning' }]);
  });

  test('two columns with one heading are one question', async () => {
    const { questions } = await importRows([
      [...HEADINGS, '重量(吨)'],
      ['A1', STOP, 6, 7],
    ]);

    expect(questions).toMatchObject([{ letter: 'C', options: ['weightTonnes', 'ignored'] }]);
  });
});

describe('pasted rows', () => {
  test('a quoted line break stays in its cell, and blank lines count', async () => {
    const text = joinRows([
      [...HEADINGS, '备注'],
      ['A1', STOP, 6, '"走北门\n先打电话"'],
      [],
      ['A2', STOP, 2, '5" 箱'],
    ]);

    expect((await importFile(text)).rows).toMatchObject([
      { rowNumber: 2, draft: { driverNote: '走北门 先打电话' } },
      { rowNumber: 4, draft: { driverNote: '5" 箱' } },
    ]);
  });

  test.for([' ', '    '])('%j in place of each tab gives the same rows', async (spaces) => {
    const text = joinRows([HEADINGS, ['A1', STOP, 6], [], ['A2', STOP, 2]]);

    expect(await importFile(text.replaceAll('\t', spaces))).toEqual(await importFile(text));
  });

  test('without headings, the values identify the columns', async () => {
    const text = joinRows([
      ['SO-1', '1月12日', STOP, '李明', '13900000001', '−18℃', '6吨', '18方', '300箱'],
    ]);

    expect(await importFile(text)).toMatchObject({
      questions: [],
      rows: [
        {
          rowNumber: 1,
          draft: {
            reference: 'SO-1',
            windowStart: toChinaInstant('2027-01-12T08:00'),
            stops: BOTH_CONTACTS.stops,
            tempBand: 'frozen',
            weightKg: 6000,
            volumeM3: 18,
            pieces: 300,
          },
        },
      ],
    });
  });

  test('without headings, goods are not taken for the contact', async () => {
    const { rows } = await importFile(joinRows([[`${STOP} 李明 13900000001`, '牛肉']]));

    expect(rows[0].draft.stops).toMatchObject(BOTH_CONTACTS.stops);
  });

  test('without headings, two addresses are one question', async () => {
    const { questions } = await importFile(joinRows([BOTH_CONTACT_CELLS]));

    expect(questions).toMatchObject([{ letter: 'A', kind: 'meaning' }]);
  });

  test('the side of one address decides that of the other columns', async () => {
    const answers = { A: 'pickupAddress' };

    expect(await importFile(joinRows([BOTH_CONTACT_CELLS]), { answers })).toMatchObject({
      questions: [],
      rows: [{ draft: BOTH_CONTACTS }],
    });
  });
});

describe('what a sheet lacks', () => {
  const pickup = {
    ...getCenterPlace('310100', '310115'),
    text: '沪南路2000号',
    contactName: '王建国',
    contactPhone: '13800000000',
  };
  const defaults = {
    pickup,
    serviceType: 'dedicated',
    tempBand: 'frozen',
    goodsCategory: 'aquatic',
    pickupHours: { startTime: '22:00', endTime: '01:00' },
    kgPerM3: 400,
    kgPerPiece: 20,
  };

  test('is listed once', async () => {
    const { absentFields } = await importCells({ 发货日期: '1月12日', 温度: '冷冻', 件数: 3 });

    expect(absentFields).toEqual([
      'pickup',
      'pickupHours',
      'serviceType',
      'goodsCategory',
      'volumeM3',
    ]);
  });

  test('comes from the defaults and pickupDate', async () => {
    const cells = { 收货地址: STOP, 收货人: '李明', 重量: '6吨' };

    expect(await importCells(cells, { defaults, pickupDate: '2027-01-12' })).toMatchObject({
      problems: [],
      draft: {
        pickup,
        serviceType: 'dedicated',
        tempBand: 'frozen',
        goodsCategory: 'aquatic',
        windowStart: toChinaInstant('2027-01-12T22:00'),
        windowEnd: toChinaInstant('2027-01-13T01:00'),
        volumeM3: 15,
        pieces: 300,
      },
    });
  });

  test("a default does not fill one row's empty cell", async () => {
    const { rows } = await importRows(
      [
        [...HEADINGS, '温度'],
        ['A1', STOP, 6, '冷藏'],
        ['A2', STOP, 6],
      ],
      { defaults },
    );

    expect(map(rows, 'draft.tempBand')).toEqual(['chilled', undefined]);
  });

  test('the default pickup gives another address only its contact', async () => {
    const { draft } = await importCells({ 发货地址: '苏州市吴中区东吴南路5号' }, { defaults });

    expect(draft.pickup).toMatchObject({
      cityCode: '320500',
      text: '东吴南路5号',
      contactName: '王建国',
    });
  });

  test("a site's name selects a saved address by its label, and never the default", async () => {
    const { rows } = await importRows(
      [
        ['发货仓库', ...HEADINGS],
        ['一号仓', 'A1', STOP, 6],
        ['二号仓', 'A2', STOP, 6],
      ],
      { defaults, addressBook: [{ ...pickup, text: '申江路1号', label: '一号仓' }] },
    );

    expect(map(rows, 'draft.pickup.text')).toEqual(['申江路1号', undefined]);
  });
});
