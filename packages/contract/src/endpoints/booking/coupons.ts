import { COUPON_STATES } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import { countField, fenField, idField, instantField, reasonField } from '../../fields';
import { defineEnum, defineList, defineObject, type Infer } from '../../schema';

const MAX_ACCOUNTS_PER_GRANT = 500;

/** What a campaign or a grant gives to each account. */
export const couponTemplateFields = {
  valueFen: fenField.min(1),
  minOrderFen: fenField,
  validDays: countField.min(1).max(3650),
};

export const couponTermsFields = {
  valueFen: fenField,
  minOrderFen: fenField,
  expiresAt: instantField,
};

const giftCouponSchema = defineObject(couponTermsFields);
export type GiftCoupon = Infer<typeof giftCouponSchema>;

const couponSchema = defineObject({
  id: idField,
  ...couponTermsFields,
  state: defineEnum(COUPON_STATES),
  source: defineEnum(['welcome', 'promo']),
});
export type Coupon = Infer<typeof couponSchema>;

const couponGrantSchema = defineObject({
  requestId: idField.description('Chosen by the client. It gives each account at most one coupon.'),
  accountIds: defineList(idField).min(1).max(MAX_ACCOUNTS_PER_GRANT),
  ...couponTemplateFields,
  reason: reasonField,
});
export type CouponGrant = Infer<typeof couponGrantSchema>;

const couponGrantResultSchema = defineObject({
  grantedCount: countField.description('Includes accounts that an earlier request granted it to'),
  deletedAccountIds: defineList(idField).description('These were skipped'),
});
export type CouponGrantResult = Infer<typeof couponGrantResultSchema>;

export const couponEndpoints = {
  getGift: {
    summary: 'List the coupons that claiming would grant. Empty once the gift is claimed.',
    method: 'GET',
    path: '/v1/gift',
    access: 'shipper',
    permission: 'view',
    reply: defineList(giftCouponSchema),
  },
  claimGift: {
    summary: 'Claim the welcome gift, once per account',
    method: 'POST',
    path: '/v1/gift/claim',
    access: 'shipper',
    permission: 'manage',
    reply: defineList(couponSchema),
  },
  listCoupons: {
    summary: "List the shipper's coupons",
    method: 'GET',
    path: '/v1/coupons',
    access: 'shipper',
    permission: 'view',
    reply: defineList(couponSchema),
  },
  grantCoupons: {
    summary: 'Give each account a promo coupon, and notify it',
    method: 'POST',
    path: '/v1/operations/coupon-grants',
    access: 'operations',
    body: couponGrantSchema,
    reply: couponGrantResultSchema,
  },
} as const satisfies EndpointTable;
