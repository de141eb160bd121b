import { readFileSync } from 'node:fs';

import { ENDPOINTS } from '@coldchain/contract';
import { CITIES, findPlaceByNames, getOfficialNames } from '@coldchain/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseAddress } from '../../src/modules/booking/addresses/parser/parse-address';

/** A nickname without a label cannot be distinguished from chat. */
const KNOWN_FAILURES = ['爱吃鱼的猫 19100000252 浙江省舟山市定海区海山路1号'];

const NO_FURTHER_PHONES = { contactExtension: null, otherPhones: null };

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

describe.for(['development', 'independent', 'messages'])('%s cases', (setName) => {
  for (const { kind, text, expected } of readCases(setName)) {
    test(`${kind}: ${text}`, { fails: KNOWN_FAILURES.includes(text) }, () => {
      expect(parseAddress(text)).toMatchObject({ ...NO_FURTHER_PHONES, ...expected });
    });
  }
});

test.for([
  ['two addresses', '从浙江省杭州市余杭区农仓路10号 送到 江苏省南京市江宁区汇鲜路77号'],
  ['a district outside the mainland', '台湾省台北市中山区南京东路5号'],
  ['a brand', '青岛啤酒经销部 13500000001'],
  ['a person', '李长安 13500000001 鲜运路7号'],
  ['a part of a site', '冷链园东区3号库'],
  ['a site that ends like a district', '食品城北区3号'],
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

test.for([
  ['贵安新区', '贵州省', null, null, '贵安新区'],
  ['贵阳市贵安新区', '贵州省', '贵阳市', null, '贵安新区'],
  ['浙江省杭州湾新区', '浙江省', '宁波市', '慈溪市', '杭州湾新区'],
  ['浙江省杭州湾上虞工业园', '浙江省', null, null, '杭州湾上虞工业园'],
  ['雄安新区', '河北省', '保定市', null, '雄安新区'],
  ['雄安新区容城县', '河北省', '保定市', '容城县', '雄安新区'],
  ['安新县', '河北省', '保定市', '安新县', ''],
  ['陕西省西咸新区泾阳县', '陕西省', '咸阳市', '泾阳县', '西咸新区'],
  ['洛阳新区', '河南省', '洛阳市', null, '洛阳新区'],
  ['滨湖新区', null, null, null, '滨湖新区'],
  ['重庆市两江新区', '重庆市', '重庆市', '两江新区', ''],
])('the area %s is in %s, %s, %s', ([area, province, city, district, streetStart]) => {
  const text = `${streetStart}冷链路8号`;

  expect(parseAddress(`${area}冷链路8号`)).toMatchObject({ province, city, district, text });
});

test.for([
  ['新疆伊犁哈萨克自治州塔城地区乌苏市', '塔城地区', '乌苏市'],
  ['伊犁州阿勒泰地区富蕴县', '阿勒泰地区', '富蕴县'],
  ['新疆伊犁塔城乌苏', '塔城地区', '乌苏市'],
  ['四川省资阳市简阳市', '成都市', '简阳市'],
  ['安徽省巢湖市和县', '马鞍山市', '和县'],
  ['山东莱芜市钢城区', '济南市', '钢城区'],
])('the county determines the prefecture of %s', ([region, city, district]) => {
  expect(parseAddress(`${region}冷库路8号`)).toMatchObject({
    city,
    district,
    contactName: null,
    text: '冷库路8号',
  });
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
          ...NO_FURTHER_PHONES,
          text: '汇鲜路77号',
          unplaced: [],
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
