import type { ParsedAddress } from '@coldchain/contract';
import { findPlaceByNames, type Place } from '@coldchain/domain';

import {
  ADDRESS_TEXT_FIELDS,
  getPlaceKey,
  moveLandlineToOtherPhones,
  setInput,
  type AddressFormState,
  joinPhoneExtension,
} from './address-form-state';

/** Fills the text fields that `parsed` has, and leaves the others. The phones count as one field. */
function fillInputs(state: AddressFormState, parsed: ParsedAddress): AddressFormState {
  const filled = ADDRESS_TEXT_FIELDS.reduce((current, field) => {
    const value = parsed[field];
    return value === null ? current : setInput(current, field, value);
  }, state);
  if (parsed.contactPhone === null) return filled;

  const contactPhone = joinPhoneExtension(parsed.contactPhone, parsed.contactExtension);
  const inputs = { ...filled.inputs, contactPhone, otherPhones: parsed.otherPhones ?? '' };
  return moveLandlineToOtherPhones({ ...filled, inputs });
}

function isRegionCompatible(place: Place, parsed: ParsedAddress): boolean {
  if (parsed.province === null) return true;

  const region = findPlaceByNames(parsed);
  return (
    region?.cityCode === place.cityCode && [null, place.districtCode].includes(region.districtCode)
  );
}

/** Whether `parsed` has the street of the form's place, or the first street of a chosen region. */
function canKeepPlace(
  { place, inputs, placeKey }: AddressFormState,
  parsed: ParsedAddress,
): boolean {
  if (!place || !isRegionCompatible(place, parsed)) return false;
  if (parsed.text === null) return true;

  const key = placeKey || getPlaceKey(inputs.text);
  return key === '' ? place.approximate : parsed.text.includes(key);
}

/** Another address replaces the whole place, so that no market or coordinates carry over. */
export function applyParsedAddress(
  state: AddressFormState,
  parsed: ParsedAddress,
  { marketsOnly = false } = {},
): AddressFormState {
  const hasAddress = parsed.province !== null || parsed.text !== null;
  if (!hasAddress || canKeepPlace(state, parsed)) return fillInputs(state, parsed);

  const cleared = state.isStreetEdited ? state : setInput(state, 'text', '');
  // Pasted text cannot declare a market, so its region only narrows the directory.
  const place = marketsOnly ? null : findPlaceByNames(parsed);
  const searchInput = place ? '' : (parsed.city ?? parsed.district ?? parsed.province ?? '');
  return { ...fillInputs(cleared, parsed), place, placeKey: '', searchInput };
}
