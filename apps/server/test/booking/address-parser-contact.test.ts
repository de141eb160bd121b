import { expect, test } from 'vitest';

import { parseAddress } from '../../src/modules/booking/addresses/parser/parse-address';

const ADDRESS = '上海市嘉定区博园路1号';

test.for(['·', '.', '．', '。', '•', '・', '∙', '. ', ' · '])(
  'a name with the dot %j is returned with a middle dot',
  (dot) => {
    const { contactName } = parseAddress(`阿依古丽${dot}吐尔逊 13800000021 ${ADDRESS}`);

    expect(contactName).toBe('阿依古丽·吐尔逊');
  },
);

test('a name with a period is split from the street before it', () => {
  expect(parseAddress(`${ADDRESS}肉孜.买买提13800000021`).contactName).toBe('肉孜·买买提');
});

test('a period that ends a name does not join it to the street', () => {
  expect(parseAddress('张丽。巴扎路8号。13800000021').contactName).toBe('张丽');
});

test("a chat message's sender is the contact if it names nobody else", () => {
  expect(parseAddress(`王建国 10:23\n${ADDRESS} 13800000021`).contactName).toBe('王建国');
});

test("a chat message's sender does not replace the contact", () => {
  expect(parseAddress(`王建国 10:23\n13800000021 陈望舒 ${ADDRESS}`).contactName).toBe('陈望舒');
});

test.for([
  '何小满 18400000031-5276',
  '何小满 18400000031 转 5276',
  '何小满 18400000031,5276',
  '何小满[5276] 18400000031',
  '何小满 18400000031（请拨打18400000031转5276）',
])('the extension of %s is kept', (contact) => {
  expect(parseAddress(`${contact} ${ADDRESS}`)).toMatchObject({
    contactPhone: '18400000031',
    contactExtension: '5276',
  });
});

test.for([',2027-01-09', '\n3000', '-300件', '-3号门', ' 3栋(1203)'])(
  '%j after a phone is no extension',
  (text) => {
    expect(parseAddress(`${ADDRESS} 18400000031${text}`).contactExtension).toBeNull();
  },
);

test.for([
  ['a mobile number', '13800000021'],
  ['a landline of 11 digits', '02180001234'],
])('%s is preferred, and a landline of 12 digits is kept as written', ([, contactPhone]) => {
  expect(parseAddress(`陈望舒 0571-80001234转8 ${ADDRESS} ${contactPhone}`)).toMatchObject({
    contactPhone,
    contactExtension: null,
    otherPhones: '0571-80001234转8',
  });
});

test.for([
  '司机：王师傅 13900000001 收货人：陈望舒 13800000021',
  '13900000001 王师傅 13800000021 收货人陈望舒',
])("the contact does not get another person's phone from %s", (contacts) => {
  expect(parseAddress(`${contacts} ${ADDRESS}`)).toMatchObject({
    contactName: '陈望舒',
    contactPhone: '13800000021',
    otherPhones: null,
  });
});
