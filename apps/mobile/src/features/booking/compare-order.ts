import {
  goodsFields,
  pricingFields,
  windowFields,
  type Order,
  type OrderRequest,
} from '@coldchain/contract';
import { normalizePhone, type Address } from '@coldchain/domain';
import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';

import type { Draft } from './draft';

const COMPARED_FIELDS = [
  'reference',
  ...Object.keys({ ...pricingFields, ...goodsFields, ...windowFields }),
];

/** Normalizes text as the server does, and omits the fields that `resolvePlace` can overwrite. */
function toExpectedAddress(address: Address): Partial<Address> {
  const isMarket = address.marketId !== null;

  return {
    cityCode: address.cityCode,
    text: address.text.trim(),
    contactName: address.contactName.trim(),
    contactPhone: normalizePhone(address.contactPhone),
    ...(!isMarket && pick(address, address.approximate ? ['districtCode'] : ['lat', 'lng'])),
  };
}

function isAddressAsRequested(address: Address | undefined, requested: Address): boolean {
  return (
    address !== undefined &&
    isMatch(address, toExpectedAddress(requested)) &&
    address.contactExtension === requested.contactExtension &&
    address.otherPhones === requested.otherPhones
  );
}

/**
 * False if `order` was created by an earlier submission with the same `requestId`, and the user
 * has edited the draft since.
 */
export function isOrderAsRequested(
  order: Order,
  request: OrderRequest,
  couponChoice: Draft['couponChoice'],
): boolean {
  // The earlier order uses up its coupon, which changes `request.couponId` without an edit.
  const hasChosenCoupon =
    !couponChoice || [couponChoice.couponId, request.couponId].includes(order.couponId);
  const hasRequestedStops =
    order.stops.length === request.stops.length &&
    request.stops.every((stop, index) => isAddressAsRequested(order.stops[index]?.address, stop));

  return (
    hasChosenCoupon &&
    hasRequestedStops &&
    isAddressAsRequested(order.pickup, request.pickup) &&
    isMatch(order, pick(request, COMPARED_FIELDS))
  );
}
