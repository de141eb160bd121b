import { labeledAddressFields, type ParsedAddress } from '@coldchain/contract';
import {
  findPlaceByNames,
  getCenterPlace,
  splitPhoneExtension,
  type Address,
  type Place,
} from '@coldchain/domain';
import compact from 'lodash/compact';

export const ADDRESS_TEXT_FIELDS = ['text', 'contactName', 'contactPhone'] as const;

export type TextFieldName = (typeof ADDRESS_TEXT_FIELDS)[number] | 'otherPhones' | 'label';

/** A landline of 12 digits, or a service number of 10. `contactPhone` takes neither. */
const OTHER_LANDLINE = /^(?:0\d{11}|[48]00\d{7})$/;

export interface AddressFormState {
  place: Place | null;
  /** What the user typed, valid or not. `contactPhone` includes the extension. */
  inputs: Record<TextFieldName, string>;
  searchInput: string;
  /** The user typed or pasted `inputs.text`, so choosing a place must not overwrite it. */
  isStreetEdited: boolean;
}

export function createFormState(address: (Address & { label?: string }) | null): AddressFormState {
  const { text = '', contactName = '', otherPhones = '', label = '' } = address ?? {};
  const contactPhone = compact([address?.contactPhone, address?.contactExtension]).join('-');
  const inputs = { text, contactName, contactPhone, otherPhones, label };
  return { place: address, inputs, searchInput: '', isStreetEdited: false };
}

export function setInput(
  state: AddressFormState,
  field: TextFieldName,
  value: string,
): AddressFormState {
  const isStreetEdited = field === 'text' ? value !== '' : state.isStreetEdited;
  return { ...state, inputs: { ...state.inputs, [field]: value }, isStreetEdited };
}

/** `placeText` is the place's own street address, if it has one. */
export function selectPlace(
  state: AddressFormState,
  place: Place,
  placeText?: string,
): AddressFormState {
  const text = placeText && !state.isStreetEdited ? placeText : state.inputs.text;
  return { ...state, place, inputs: { ...state.inputs, text }, searchInput: '' };
}

/** Also clears a street address that came with the place. */
export function clearPlace(state: AddressFormState): AddressFormState {
  const text = state.isStreetEdited || state.place?.approximate ? state.inputs.text : '';
  return { ...state, place: null, inputs: { ...state.inputs, text } };
}

/** Fills the text fields that `parsed` has, and leaves the others. */
function fillInputs(state: AddressFormState, parsed: ParsedAddress): AddressFormState {
  return ADDRESS_TEXT_FIELDS.reduce((filled, field) => {
    const value = parsed[field];
    return value === null ? filled : setInput(filled, field, value);
  }, state);
}

export function applyParsedAddress(
  state: AddressFormState,
  parsed: ParsedAddress,
): AddressFormState {
  const filled = fillInputs(state, parsed);
  if (parsed.province !== null) {
    const place = findPlaceByNames(parsed);
    return { ...filled, place, searchInput: place ? '' : parsed.province };
  }
  if (!state.place || parsed.text === null) return filled;

  // The chosen city stays, but its exact coordinates belonged to the previous street.
  return { ...filled, place: getCenterPlace(state.place.cityCode, state.place.districtCode) };
}

/** Pasted text cannot declare a market, so another city only narrows the directory to that city. */
export function applyParsedMarketAddress(
  state: AddressFormState,
  parsed: ParsedAddress,
): AddressFormState {
  const filled = fillInputs(state, parsed);
  const regionName = parsed.city ?? parsed.district ?? parsed.province;
  const isSameCity = state.place && state.place.cityCode === findPlaceByNames(parsed)?.cityCode;
  return regionName === null || isSameCity
    ? filled
    : { ...filled, place: null, searchInput: regionName };
}

export function moveLandlineToOtherPhones(state: AddressFormState): AddressFormState {
  const { inputs } = state;
  if (!OTHER_LANDLINE.test(splitPhoneExtension(inputs.contactPhone).phone)) return state;

  const otherPhones = compact([inputs.contactPhone, inputs.otherPhones]).join(' / ');
  return { ...state, inputs: { ...inputs, contactPhone: '', otherPhones } };
}

/** The inputs as the fields of an address. They still have to be validated. */
export function readInputs({
  inputs,
}: AddressFormState): Record<TextFieldName, string> & { contactExtension?: string } {
  const { phone, extension } = splitPhoneExtension(inputs.contactPhone);
  return { ...inputs, contactPhone: phone, contactExtension: extension };
}

export function isInputValid(state: AddressFormState, field: TextFieldName): boolean {
  return !labeledAddressFields[field].validate(readInputs(state)[field]).error;
}
