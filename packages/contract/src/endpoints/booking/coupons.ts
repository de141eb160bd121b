import { COUPON_STATES } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import { fenField, idField, instantField } from '../../fields';
import { defineEnum, defineList, defineObject, type Infer } from '../../schema';

const termsFields = { valueFen: fenField, minOrderFen: fenField, expiresAt: instantField };

const giftCouponSchema = defineObject(termsFields);
export type GiftCoupon = Infer<typeof giftCouponSchema>;

const couponSchema = defineObject({
  id: idField,
  ...termsFields,
  state: defineEnum(COUPON_STATES),
  source: defineEnum(['welcome', 'promo']),
});
export type Coupon = Infer<typeof couponSchema>;

export const couponEndpoints = {
  getGift: {
    summary: 'List the coupons that claiming would grant. Empty once the gift is claimed.',
    method: 'GET',
    path: '/v1/gift',
    access: 'shipper',
    reply: defineList(giftCouponSchema),
  },
  claimGift: {
    summary: 'Claim the welcome gift, once per account',
    method: 'POST',
    path: '/v1/gift/claim',
    access: 'shipper',
    reply: defineList(couponSchema),
  },
  listCoupons: {
    summary: "List the shipper's coupons",
    method: 'GET',
    path: '/v1/coupons',
    access: 'shipper',
    reply: defineList(couponSchema),
  },
} as const satisfies EndpointTable;
