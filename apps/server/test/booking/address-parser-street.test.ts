import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseAddress } from '../../src/modules/booking/addresses/parser/parse-address';

const CONTACT = '陈望舒 13800000021';
const ADDRESS = '上海市嘉定区博园路1号';

const UNRELATED_TEXTS = [
  '2027-01-09',
  '2027/1/9 10:23',
  '1月9号',
  '01-09',
  '15号装车',
  '冻鸡 3000',
  '冻鸡3000',
  '巴沙鱼柳300件',
  '冷冻水产 3吨',
  '3000',
  '-18度',
  '沪A12345',
  '别迟到',
  '备注:走北门',
  '司机王师傅13900000001',
];

test.for([
  ['keeps the town', '广东省东莞市大岭山镇鲜贸路36号', '大岭山镇鲜贸路36号'],
  ['keeps place names', '新疆伊宁市北京路上海花园3栋', '北京路上海花园3栋'],
  ['keeps traditional characters', '廣東省深圳市羅湖區凍倉路16號', '凍倉路16號'],
  ['keeps an ambiguous district', '朝阳区鲜运路7号', '朝阳区鲜运路7号'],
  ['keeps a door number joined to the phone', '无锡市天鹏路3栋20118600000146', '天鹏路3栋201'],
  ['keeps a word that also starts remarks', '济南市历城区请福路3号', '请福路3号'],
  ['keeps a stall after a comma', '嘉定区博园路1号，冻品市场3-105', '博园路1号冻品市场3-105'],
  ['keeps a receiving door', '闵行区中春路7001号山姆收货部3号门', '中春路7001号山姆收货部3号门'],
  ['keeps a district that the province has twice', '江苏省鼓楼区中山北路8号', '鼓楼区中山北路8号'],
  ['keeps punctuation inside a number', '嘉定区312国道K12+300处A/B区', '312国道K12+300处A/B区'],
  ['keeps a first character that is also a verb', '武汉市江汉区 发展大道8号', '发展大道8号'],
  ['keeps a word that also labels names', '嘉定区博园路1号大客户部', '博园路1号大客户部'],
  ['keeps a word that also labels phones', '嘉定区博园路1号华为手机 陈望舒', '博园路1号华为手机'],
  ['joins numbers to their units', '嘉定区博园路 1 号 B 区 12 号', '博园路1号B区12号'],
  ['joins its parts', '长沙市雨花区 果运路46号 1栋 118', '果运路46号1栋118'],
  ['omits a postal code', '长沙市雨花区果运路46号,410000', '果运路46号'],
  ['omits a relay code', '抚州市临川区橘仓路58号[7305]', '橘仓路58号'],
  ['omits a remark', '明早六点前送到常州市菜运路62号到了先打电话', '菜运路62号'],
  ['omits a notice of change', '地址改了哈 陕西西安雁塔区果仓南路20号', '果仓南路20号'],
  ['omits region labels', '省 甘肃 市 兰州 区 七里河区 详细地址 百合路12号', '百合路12号'],
  ['omits a joined name', '南京市汇鲜路77号5栋许南乔', '汇鲜路77号5栋'],
  ['omits a repeated region', '地区：陕西省西安市 地址：西安市未央区丰仓路40号', '丰仓路40号'],
  ['omits a repeated town', '地区：嘉定区江桥镇 地址：嘉定区江桥镇博园路1号', '江桥镇博园路1号'],
  ['omits a second address', '嘉定区博园路1号，中春路7001号 3号门', '博园路1号'],
])('the street %s', ([, text, expectedStreet]) => {
  expect(parseAddress(text).text).toBe(expectedStreet);
});

describe.for(UNRELATED_TEXTS)('%s is unplaced', (text) => {
  const expected = {
    contactName: '陈望舒',
    contactPhone: '13800000021',
    text: '博园路1号',
    unplaced: [text],
  };

  test('before the contact', () => {
    expect(parseAddress(`${text}\n${CONTACT} ${ADDRESS}`)).toMatchObject(expected);
  });

  test('after the street', () => {
    expect(parseAddress(`${CONTACT} ${ADDRESS} ${text}`)).toMatchObject(expected);
  });
});

test.for(['冻鸡3000', '冻鸡 3000', '巴沙鱼柳300件', '1月9号', '从东门进'])(
  '%s is unplaced although no separator follows the street',
  (text) => {
    expect(parseAddress(ADDRESS + text)).toMatchObject({ text: '博园路1号', unplaced: [text] });
  },
);

test.for(['鲜达冷库 2027-01-09 10:23', '鲜达冷库 下午3:23', '10:23 鲜达冷库', '鲜达冷库:'])(
  'the chat header %s does not join the street',
  (header) => {
    expect(parseAddress(`${ADDRESS}\n${header}\n${CONTACT}`).text).toBe('博园路1号');
  },
);

test('labels are not unplaced', () => {
  const message = `【提货】\n收货人：陈望舒\n手机号码：13800000021\n固话：\n详细地址：${ADDRESS}`;

  expect(parseAddress(message).unplaced).toEqual([]);
});

test('every letter and digit of a message without labels is in the reply', () => {
  const parts = [
    ...UNRELATED_TEXTS,
    CONTACT,
    ADDRESS,
    '冻品市场3-105',
    '贵安新区',
    '0571-80001234',
  ];
  const separators = fc.constantFrom('', ' ', '，', '\n');

  fc.assert(
    fc.property(fc.shuffledSubarray(parts), separators, (messageParts, separator) => {
      const message = messageParts.join(separator);
      const reply = Object.values(parseAddress(message)).join();

      const lostCharacters = [...message.replace(/[^\p{L}\p{N}]/gu, '')].filter(
        (character) => !reply.includes(character),
      );
      expect(lostCharacters).toEqual([]);
    }),
    { numRuns: 300 },
  );
});
