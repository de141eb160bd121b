import { goodsFields, pricingFields, type Order } from '@coldchain/contract';
import type { PlatformConfig } from '@coldchain/domain';
import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import map from 'lodash/map';
import pick from 'lodash/pick';

import { isSameAddress } from '../addresses/compare-address';
import type { Draft } from './draft';
import { parseDraft, toOrderValues } from './draft-validation';

const COMPARED_FIELDS = [
  'reference',
  'latestArrivalAt',
  'driverNote',
  ...Object.keys({ ...pricingFields, ...goodsFields }),
];

export interface BookedSubmission {
  requestId: string;
  order: Order;
  /** Differs from the draft's choice if that did not apply. Unknown if a lookup found `order`. */
  submittedCouponId?: string | null;
}

/** Whether `order`, which was created with `draft.requestId`, has everything that `draft` has. */
export function isOrderAsDrafted(
  { order, submittedCouponId }: BookedSubmission,
  draft: Draft,
  config: PlatformConfig,
): boolean {
  if (draft.submissionKind === 'original') return true;

  const values = toOrderValues(parseDraft(draft, config, order.createdAt));
  if (!values) return false;

  const hasChosenCoupon =
    !draft.couponChoice ||
    [draft.couponChoice.couponId, submittedCouponId].includes(order.couponId);
  const hasDraftedStops =
    isEqual(map(order.stops, 'pieces'), map(values.stops, 'pieces')) &&
    draft.stops.every((stop, index) => isSameAddress(order.stops[index]?.address, stop));
  const hasDraftedMailingAddress =
    !order.paperReceipt ||
    isSameAddress(order.paperReceipt.address, values.mailingAddress ?? values.pickup);
  // The window for `now` was computed shortly before `createdAt`, so it can be an earlier one.
  const hasDraftedWindow =
    draft.window === 'now'
      ? order.windowStart <= values.window.windowStart
      : isMatch(order, values.window);

  return (
    hasChosenCoupon &&
    hasDraftedWindow &&
    hasDraftedStops &&
    hasDraftedMailingAddress &&
    isEqual(order.warehouseDelivery, values.warehouseDelivery) &&
    isSameAddress(order.pickup, values.pickup) &&
    isMatch(order, pick(values, COMPARED_FIELDS))
  );
}
