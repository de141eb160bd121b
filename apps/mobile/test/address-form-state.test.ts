import { DEFAULT_CONFIG, getCenterPlace, getMarketPlace } from '@coldchain/domain';

import {
  applyParsedAddress,
  applyParsedMarketAddress,
  clearPlace,
  createFormState,
  selectPlace,
  setInput,
} from '../src/features/addresses/address-form-state';

const [BEIJING_MARKET] = DEFAULT_CONFIG.markets;
const EMPTY_STATE = createFormState(null);
const MARKET_STATE = selectPlace(EMPTY_STATE, getMarketPlace(BEIJING_MARKET), BEIJING_MARKET.name);

const PARSED_STREET = {
  contactName: null,
  contactPhone: null,
  province: null,
  city: null,
  district: null,
  text: '鲜运路7号',
};

test('selecting a place keeps a typed street', () => {
  const state = setInput(EMPTY_STATE, 'text', 'Gate 3');

  expect(selectPlace(state, MARKET_STATE.place, BEIJING_MARKET.name).inputs.text).toBe('Gate 3');
});

test('clearing a place clears the street that came with it', () => {
  expect(clearPlace(MARKET_STATE).inputs.text).toBe('');
});

test('a parsed message keeps a typed field that it lacks', () => {
  const state = setInput(EMPTY_STATE, 'contactName', 'Dock office');

  expect(applyParsedAddress(state, PARSED_STREET).inputs.contactName).toBe('Dock office');
});

test('a parsed street drops the coordinates of the previous one', () => {
  expect(applyParsedAddress(MARKET_STATE, PARSED_STREET).place).toEqual(
    getCenterPlace(BEIJING_MARKET.cityCode, BEIJING_MARKET.districtCode),
  );
});

test('a parsed province without a city drops the previous place', () => {
  expect(
    applyParsedAddress(MARKET_STATE, { ...PARSED_STREET, province: '河北省' }).place,
  ).toBeNull();
});

test("on the market line, a parsed address in the market's city keeps the market", () => {
  const parsed = { ...PARSED_STREET, province: '北京市', city: '北京市' };

  expect(applyParsedMarketAddress(MARKET_STATE, parsed).place).toEqual(MARKET_STATE.place);
});

test('on the market line, a parsed address in another city searches the directory', () => {
  const parsed = { ...PARSED_STREET, province: '上海市', city: '上海市' };

  expect(applyParsedMarketAddress(MARKET_STATE, parsed)).toMatchObject({
    place: null,
    searchInput: '上海市',
  });
});
