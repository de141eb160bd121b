import { DEFAULT_CONFIG, getCenterPlace, getMarketPlace } from '@coldchain/domain';

import {
  clearPlace,
  createFormState,
  readInputs,
  readPlace,
  selectNamedPlace,
  selectPlace,
  setInput,
} from '../src/features/addresses/address-form-state';
import { applyParsedAddress } from '../src/features/addresses/apply-parsed-address';

const { markets } = DEFAULT_CONFIG;
const [MARKET] = markets;
const MARKET_PLACE = getMarketPlace(MARKET);
const FENGTAI = getCenterPlace(MARKET.cityCode, MARKET.districtCode);
const EXACT_PLACE = { ...MARKET_PLACE, marketId: null };

const EMPTY_STATE = createFormState(null, markets);
const MARKET_STATE = selectNamedPlace(EMPTY_STATE, MARKET_PLACE, MARKET.name);

const FENGTAI_NAMES = { province: '北京市', city: '北京市', district: '丰台区' };

function openAddress(overrides) {
  const contact = { contactName: '陈望舒', contactPhone: '13800000021' };
  return createFormState({ ...EXACT_PLACE, text: '菜仓路21号', ...contact, ...overrides }, markets);
}

function applyPaste(state, fields, options) {
  const contact = {
    contactName: null,
    contactPhone: null,
    contactExtension: null,
    otherPhones: null,
  };
  const address = { province: null, city: null, district: null, text: null };
  return applyParsedAddress(state, { ...contact, ...address, unplaced: [], ...fields }, options);
}

test('selecting a place keeps a typed street', () => {
  const state = setInput(EMPTY_STATE, 'text', 'Gate 3');

  expect(selectPlace(state, EXACT_PLACE, '菜仓路21号').inputs.text).toBe('Gate 3');
});

test.each([
  ['directly', openAddress()],
  ['after Change', clearPlace(openAddress())],
])('a pin chosen %s keeps the street of a reopened address', (_, state) => {
  expect(selectPlace(state, EXACT_PLACE, '鲜运路7号').inputs.text).toBe('菜仓路21号');
});

test('a search result replaces the street of a reopened address', () => {
  const state = selectNamedPlace(clearPlace(openAddress()), EXACT_PLACE, '鲜运路7号');

  expect(state.inputs.text).toBe('鲜运路7号');
});

test('selecting a market puts its name before a typed street', () => {
  const state = selectNamedPlace(setInput(EMPTY_STATE, 'text', '3-105'), MARKET_PLACE, MARKET.name);

  expect(state.inputs.text).toBe(`${MARKET.name} 3-105`);
});

test('selecting a market leaves a typed street number for the server to check', () => {
  const state = setInput(EMPTY_STATE, 'text', '鲜运路7号');

  expect(selectNamedPlace(state, MARKET_PLACE, MARKET.name).inputs.text).toBe('鲜运路7号');
});

test('clearing a place clears the street that came with it', () => {
  expect(clearPlace(MARKET_STATE).inputs.text).toBe('');
});

test("an unedited form returns the address's extension", () => {
  expect(readInputs(openAddress({ contactExtension: '5276' }))).toMatchObject({
    contactPhone: '13800000021',
    contactExtension: '5276',
  });
});

describe('typing a street', () => {
  test.each([
    ['a chosen market', MARKET_STATE],
    ['a stored market address', openAddress({ ...MARKET_PLACE, text: '东区3-105' })],
    ['a stored address', openAddress()],
    ["a geocoder's result", selectNamedPlace(EMPTY_STATE, EXACT_PLACE, '菜仓路21号')],
  ])('over %s leaves only its district', (_, state) => {
    expect(readPlace(setInput(state, 'text', '鲜运路7号'))).toEqual(FENGTAI);
  });

  test('over the street of a pin keeps the pin', () => {
    const state = selectPlace(EMPTY_STATE, EXACT_PLACE, '菜仓路21号');

    expect(readPlace(setInput(state, 'text', '冷库后门'))).toEqual(EXACT_PLACE);
  });

  test('with another door keeps the coordinates', () => {
    const state = openAddress({ text: '菜仓路21号1号门' });

    expect(readPlace(setInput(state, 'text', '菜仓路21号东门'))).toMatchObject(EXACT_PLACE);
  });

  test('with another stall keeps the market', () => {
    const state = openAddress({ ...MARKET_PLACE, text: `${MARKET.name}5号` });

    expect(readPlace(setInput(state, 'text', `${MARKET.name}8号`))).toMatchObject(MARKET_PLACE);
  });
});

describe('a pasted message', () => {
  test('keeps a typed field that it lacks', () => {
    const state = setInput(EMPTY_STATE, 'contactName', 'Dock office');

    expect(applyPaste(state, { text: '鲜运路7号' }).inputs.contactName).toBe('Dock office');
  });

  test("with a phone removes the previous contact's extension and other phones", () => {
    const state = openAddress({ contactExtension: '5276', otherPhones: '0571-80001234' });

    expect(applyPaste(state, { contactPhone: '13900000001' }).inputs).toMatchObject({
      contactPhone: '13900000001',
      otherPhones: '',
    });
  });

  test('with a landline of 12 digits keeps it under the other phones', () => {
    const fields = { contactPhone: '057180001234', contactExtension: '8' };

    expect(applyPaste(EMPTY_STATE, fields).inputs).toMatchObject({
      contactPhone: '',
      otherPhones: '057180001234-8',
    });
  });

  test('with only a street keeps a region that has no street yet', () => {
    const state = selectNamedPlace(EMPTY_STATE, FENGTAI, '');

    expect(applyPaste(state, { text: '鲜运路7号' }).place).toEqual(FENGTAI);
  });

  test('with the same street keeps the coordinates', () => {
    const fields = { ...FENGTAI_NAMES, text: '菜仓路21号3号门' };

    expect(applyPaste(openAddress(), fields).place).toMatchObject(EXACT_PLACE);
  });

  test('with another street in the same district drops the coordinates', () => {
    expect(applyPaste(openAddress(), { ...FENGTAI_NAMES, text: '鲜运路7号' }).place).toEqual(
      FENGTAI,
    );
  });

  test.each([
    ['only a street', { text: '鲜运路7号' }],
    ['only a province', { province: '河北省' }],
  ])('with %s drops the place of the previous address', (_, fields) => {
    expect(applyPaste(openAddress(FENGTAI), fields).place).toBeNull();
  });

  test('with only another city clears the previous street', () => {
    expect(applyPaste(openAddress(), { province: '上海市', city: '上海市' }).inputs.text).toBe('');
  });
});

describe('on the market line, a pasted message', () => {
  const pasteOverMarket = (fields) => applyPaste(MARKET_STATE, fields, { marketsOnly: true });

  test.each([
    ["a street in the market's district", { ...FENGTAI_NAMES, text: '鲜运路7号' }],
    ['only a street', { text: '鲜运路7号' }],
    ['only another district', { ...FENGTAI_NAMES, district: '朝阳区' }],
  ])('with %s drops the market', (_, fields) => {
    expect(pasteOverMarket(fields).place).toBeNull();
  });

  test.each([
    ['only a contact', { contactName: '陈望舒' }],
    ["the market's name", { ...FENGTAI_NAMES, text: `${MARKET.name}3-105` }],
  ])('with %s keeps the market', (_, fields) => {
    expect(pasteOverMarket(fields).place).toEqual(MARKET_PLACE);
  });

  test('with another city searches the directory', () => {
    const fields = { province: '上海市', city: '上海市', text: '鲜运路7号' };

    expect(pasteOverMarket(fields).searchInput).toBe('上海市');
  });
});
