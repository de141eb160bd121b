import { labeledAddressFields } from '@coldchain/contract';
import {
  findMarket,
  getCenterPlace,
  splitPhoneExtension,
  type Address,
  type Market,
  type Place,
} from '@coldchain/domain';
import compact from 'lodash/compact';

export const ADDRESS_TEXT_FIELDS = ['text', 'contactName', 'contactPhone'] as const;

export type TextFieldName = (typeof ADDRESS_TEXT_FIELDS)[number] | 'otherPhones' | 'label';

/** A landline of 12 digits, or a service number of 10. `contactPhone` takes neither. */
const OTHER_LANDLINE = /^(?:0\d{11}|[48]00\d{7})$/;
const STREET_NUMBER = /[路街道巷] ?\d+ ?号/;

export interface AddressFormState {
  place: Place | null;
  /** What the user typed, valid or not. `contactPhone` includes the extension. */
  inputs: Record<TextFieldName, string>;
  searchInput: string;
  /** The user typed or pasted `inputs.text`, so choosing a place must not overwrite it. */
  isStreetEdited: boolean;
  /** The street that the form opened with, outside a market. Only a search result replaces it. */
  storedStreet: string | null;
  /** `place` applies while the street contains this text. Empty if it applies to any street. */
  placeKey: string;
}

/** A door or a stall after the street number does not move the address. */
export function getPlaceKey(street: string): string {
  return /^.*?\d ?号/.exec(street)?.[0] ?? street;
}

export function joinPhoneExtension(phone: string, extension?: string | null): string {
  return extension ? `${phone}-${extension}` : phone;
}

export function createFormState(
  address: (Address & { label?: string }) | null,
  markets: readonly Market[],
): AddressFormState {
  const { text = '', contactName = '', otherPhones = '', label = '' } = address ?? {};
  const contactPhone = joinPhoneExtension(address?.contactPhone ?? '', address?.contactExtension);
  const inputs = { text, contactName, contactPhone, otherPhones, label };
  const market = findMarket(address, markets);
  const placeKey = market && text.includes(market.name) ? market.name : getPlaceKey(text);
  const storedStreet = address && !market ? text : null;
  return { place: address, inputs, searchInput: '', isStreetEdited: false, storedStreet, placeKey };
}

/** Whether the street is the user's own text, from this form or from an earlier one. */
function hasUserStreet({ isStreetEdited, inputs, storedStreet }: AddressFormState): boolean {
  return isStreetEdited || inputs.text === storedStreet;
}

export function setInput(
  state: AddressFormState,
  field: TextFieldName,
  value: string,
): AddressFormState {
  const isStreetEdited = field === 'text' ? value !== '' : state.isStreetEdited;
  return { ...state, inputs: { ...state.inputs, [field]: value }, isStreetEdited };
}

export function appendToStreet(state: AddressFormState, piece: string): AddressFormState {
  return setInput(state, 'text', `${state.inputs.text} ${piece}`.trim());
}

/** `placeText` is the place's own street address, if it has one. */
export function selectPlace(
  state: AddressFormState,
  place: Place,
  placeText?: string,
): AddressFormState {
  const text = placeText && !hasUserStreet(state) ? placeText : state.inputs.text;
  return { ...state, place, inputs: { ...state.inputs, text }, searchInput: '', placeKey: '' };
}

/** For a search result. Its market or exact coordinates apply only to the resulting street. */
export function selectNamedPlace(
  state: AddressFormState,
  place: Place,
  placeText: string,
): AddressFormState {
  const storedStreet = placeText ? null : state.storedStreet;
  const selected = selectPlace({ ...state, storedStreet }, place, placeText);
  const { text } = selected.inputs;
  const isMarket = place.marketId !== null;
  if (isMarket && text.includes(placeText)) return { ...selected, placeKey: placeText };
  // The server asks the geocoder whether a street number lies in the market, so it stays as typed.
  if (!isMarket || STREET_NUMBER.test(text)) return { ...selected, placeKey: getPlaceKey(text) };

  // A stall alone does not tell the driver where to go.
  return { ...setInput(selected, 'text', `${placeText} ${text}`), placeKey: placeText };
}

/** Also clears a street address that came with the place. */
export function clearPlace(state: AddressFormState): AddressFormState {
  const text = hasUserStreet(state) || state.place?.approximate ? state.inputs.text : '';
  return { ...state, place: null, inputs: { ...state.inputs, text }, placeKey: '' };
}

/** Whether the market or the exact coordinates belong to a street that has been typed over. */
export function isPlaceStale({ place, inputs, placeKey }: AddressFormState): boolean {
  return place?.approximate === false && inputs.text !== '' && !inputs.text.includes(placeKey);
}

/** Of a stale place, only the city and the district remain. */
export function readPlace(state: AddressFormState): Place | null {
  const { place } = state;
  return place && isPlaceStale(state) ? getCenterPlace(place.cityCode, place.districtCode) : place;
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
