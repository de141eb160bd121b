import type { SavedAddress } from '@coldchain/contract';
import { normalizePhone, type Address } from '@coldchain/domain';
import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';

import { ADDRESS_TEXT_FIELDS } from './address-form-state';

/** Normalizes text as the server does, and omits the fields that `resolvePlace` can overwrite. */
function toExpectedAddress(address: Address): Partial<Address> {
  const isMarket = address.marketId !== null;
  const locationFields = address.approximate ? ['approximate', 'districtCode'] : ['lat', 'lng'];

  return {
    cityCode: address.cityCode,
    text: address.text.trim(),
    contactName: address.contactName.trim(),
    contactPhone: normalizePhone(address.contactPhone),
    ...(!isMarket && pick(address, locationFields)),
  };
}

/** Whether `stored` is what the server stores for `entered`. */
export function isSameAddress(stored: Address | undefined, entered: Address): boolean {
  return (
    stored !== undefined &&
    isMatch(stored, toExpectedAddress(entered)) &&
    stored.contactExtension === entered.contactExtension &&
    stored.otherPhones === entered.otherPhones
  );
}

function isSimilarAddress(entry: Address, address: Address): boolean {
  return (
    entry.cityCode === address.cityCode &&
    entry.districtCode === address.districtCode &&
    ADDRESS_TEXT_FIELDS.some((field) => entry[field] === address[field])
  );
}

export interface AddressReplacement {
  /** `similar` covers an edit that the entry's `previousVersions` do not record. */
  kind: 'corrected' | 'similar';
  entry: SavedAddress;
}

/** The entry of `addressBook` to offer in place of `address`, unless the book still has `address`. */
export function findAddressReplacement(
  address: Address,
  addressBook: readonly SavedAddress[],
): AddressReplacement | undefined {
  const matchesAddress = (stored: Address): boolean => isSameAddress(stored, address);
  if (addressBook.some(matchesAddress)) return undefined;

  const corrected = addressBook.find((entry) => entry.previousVersions?.some(matchesAddress));
  if (corrected) return { kind: 'corrected', entry: corrected };

  const [similar, ...others] = addressBook.filter((entry) => isSimilarAddress(entry, address));
  return similar && others.length === 0 ? { kind: 'similar', entry: similar } : undefined;
}
