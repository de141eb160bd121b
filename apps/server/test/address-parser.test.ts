import { readFileSync } from 'node:fs';

import { ENDPOINTS } from '@coldchain/contract';
import { CITIES, findPlaceByNames, getOfficialNames } from '@coldchain/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseAddress } from '../src/features/addresses/parser/parse-address';

/** A nickname without a label cannot be distinguished from chat. */
const KNOWN_FAILURES = ['爱吃鱼的猫 19100000252 浙江省舟山市定海区海山路1号'];

/** The cases are made up and model-labelled. */
function readCases(setName) {
  const file = new URL(`address-cases/${setName}.jsonl`, import.meta.url);
  return readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

const regionArbitrary = fc.constantFrom(
  ...CITIES.flatMap((city) =>
    [undefined, ...city.districts].map((district) => ({ city, district })),
  ),
);

describe.for(['development', 'independent'])('%s cases', (setName) => {
  for (const { kind, text, expected } of readCases(setName)) {
    test(`${kind}: ${text}`, { fails: KNOWN_FAILURES.includes(text) }, () => {
      expect(parseAddress(text)).toMatchObject(expected);
    });
  }
});

test.for([
  ['keeps the town', '广东省东莞市大岭山镇鲜贸路36号', '大岭山镇鲜贸路36号'],
  ['keeps place names', '新疆伊宁市北京路上海花园3栋', '北京路上海花园3栋'],
  ['keeps traditional characters', '廣東省深圳市羅湖區凍倉路16號', '凍倉路16號'],
  ['keeps an ambiguous district', '朝阳区鲜运路7号', '朝阳区鲜运路7号'],
  ['keeps a door number joined to the phone', '无锡市天鹏路3栋20118600000146', '天鹏路3栋201'],
  ['keeps a word that also starts remarks', '济南市历城区请福路3号', '请福路3号'],
  ['joins its parts', '长沙市雨花区 果运路46号 1栋 118', '果运路46号1栋118'],
  ['omits a postal code', '长沙市雨花区果运路46号,410000', '果运路46号'],
  ['omits a relay code', '抚州市临川区橘仓路58号[7305]', '橘仓路58号'],
  ['omits a remark', '明早六点前送到常州市菜运路62号到了先打电话', '菜运路62号'],
  ['omits a notice of change', '地址改了哈 陕西西安雁塔区果仓南路20号', '果仓南路20号'],
  ['omits region labels', '省 甘肃 市 兰州 区 七里河区 详细地址 百合路12号', '百合路12号'],
  ['omits a joined name', '南京市汇鲜路77号5栋许南乔', '汇鲜路77号5栋'],
  ['omits a repeated region', '地区：陕西省西安市 地址：西安市未央区丰仓路40号', '丰仓路40号'],
])('the street %s', ([, text, expectedStreet]) => {
  expect(parseAddress(text).text).toBe(expectedStreet);
});

test.for([
  ['two addresses', '从浙江省杭州市余杭区农仓路10号 送到 江苏省南京市江宁区汇鲜路77号'],
  ['a district outside the mainland', '台湾省台北市中山区南京东路5号'],
  ['a brand', '青岛啤酒经销部 13500000001'],
  ['a person', '李长安 13500000001 鲜运路7号'],
  ['a part of a site', '冷链园东区3号库'],
  ['a street', '中山北路8号'],
  ['a county in another province', '河北省寿光市菜乡路88号'],
])('no city is inferred from %s', ([, text]) => {
  expect(parseAddress(text)).toMatchObject({ city: null, district: null });
});

test("a company's city does not replace the address's", () => {
  expect(parseAddress('深圳市鲜达食品有限公司 东莞市鲜贸路36号').city).toBe('东莞市');
});

test('a name padded with a space is joined', () => {
  expect(parseAddress('南京市汇鲜路77号 13800000001 张 三').contactName).toBe('张三');
});

test.for([
  ['盛淮南', '盛淮南安徽省淮南市豆腐街5号'],
  ['王山东', '王山东 13800000001 潍坊市鲜运路5号'],
])('the name %s does not become part of the region after it', ([expectedName, text]) => {
  expect(parseAddress(text).contactName).toBe(expectedName);
});

test('a town determines its district', () => {
  expect(parseAddress('杭州市仓前街道农仓路10号').district).toBe('余杭区');
});

test('a town with a unique name determines its city', () => {
  expect(parseAddress('虎门镇鲜贸路36号 叶朗庭 19900000021').city).toBe('东莞市');
});

test('any region is parsed, in any field order and with any separator', () => {
  const fieldOrders = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
  const separators = fc.constantFrom('', ' ', '，', '\n');

  fc.assert(
    fc.property(
      regionArbitrary,
      fieldOrders,
      separators,
      ({ city, district }, order, separator) => {
        const address = `${city.province.short}${city.name}${district?.name ?? ''}汇鲜路77号`;
        const fields = ['许南乔', '15800000005', address];

        expect(parseAddress(order.map((index) => fields[index]).join(separator))).toEqual({
          ...getOfficialNames(city, district),
          contactName: '许南乔',
          contactPhone: '15800000005',
          text: '汇鲜路77号',
        });
      },
    ),
    { numRuns: 500 },
  );
});

test('a street named after another city never changes the city', () => {
  const cityArbitrary = fc.constantFrom(...CITIES);

  fc.assert(
    fc.property(cityArbitrary, cityArbitrary, (city, otherCity) => {
      const parsed = parseAddress(`${city.name}${otherCity.short}路8号`);

      expect(findPlaceByNames(parsed).cityCode).toBe(city.code);
    }),
    { numRuns: 300 },
  );
});

test('any text gives a valid reply', () => {
  const fragments = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('北京', '市', '城关镇', '收货人：', '13500000001', '张三', '号', '收', ' '),
  );

  fc.assert(
    fc.property(fc.array(fragments), (parts) => {
      const reply = parseAddress(parts.join(''));

      expect(ENDPOINTS.parseAddress.reply.validate(reply).error).toBeUndefined();
    }),
    { numRuns: 300 },
  );
});
