import type { GiftCoupon } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';

import { useFormat } from '../../i18n/format';
import { useCouponStrings } from './strings';

type CouponText = Record<'amount' | 'minimum' | 'expiry', string>;

/** Returns a function that gives a coupon's terms in the user's language. */
export function useCouponText(): (coupon: GiftCoupon) => CouponText {
  const t = useCouponStrings();
  const { formatDay } = useFormat();

  return ({ valueFen, minOrderFen, expiresAt }) => ({
    amount: formatYuan(valueFen),
    minimum: t(minOrderFen > 0 ? 'minimum' : 'noMinimum', { amount: formatYuan(minOrderFen) }),
    expiry: t('expiry', { date: formatDay(expiresAt) }),
  });
}
