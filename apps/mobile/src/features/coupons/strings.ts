import { defineStrings } from '../../i18n/define-strings';

export const useCouponStrings = defineStrings({
  coupons: { en: 'Coupons', zh: '优惠券' },
  gift: { en: 'Welcome gift', zh: '新人礼包' },
  giftIntro: { en: 'in coupons for your first shipments', zh: '新人专享运费券，下单即可抵扣' },
  giftWaiting: { en: '{{amount}} in coupons is waiting for you', zh: '{{amount}} 运费券待领取' },
  giftOffer: { en: 'New accounts get {{amount}} in coupons', zh: '注册即领 {{amount}} 运费券' },
  noGift: { en: 'No gift to claim', zh: '暂无可领取的礼包' },
  giftInWallet: {
    en: 'Your welcome coupons are in your Wallet',
    zh: '新人礼包已领取，可在钱包中查看',
  },
  claimFirst: {
    en: 'Your coupons appear here once you claim the gift',
    zh: '领取新人礼包后，优惠券将显示在这里',
  },
  claim: { en: 'Claim', zh: '立即领取' },
  continue: { en: 'Continue', zh: '继续' },
  minimum: { en: 'On orders of {{amount}} or more', zh: '满 {{amount}} 可用' },
  noMinimum: { en: 'On any order', zh: '无门槛' },
  expiry: { en: 'Valid until {{date}}', zh: '有效期至 {{date}}' },
  noCoupons: { en: 'No coupons', zh: '暂无优惠券' },
  availableEmpty: { en: 'No coupons to use', zh: '暂无可使用的优惠券' },
  usedEmpty: { en: 'No used coupons', zh: '暂无已使用的优惠券' },
  expiredEmpty: { en: 'No expired coupons', zh: '暂无已过期的优惠券' },
  couponState: { en: 'Coupon status', zh: '优惠券状态' },
  available: { en: 'Available', zh: '可使用' },
  used: { en: 'Used', zh: '已使用' },
  expired: { en: 'Expired', zh: '已过期' },
});
