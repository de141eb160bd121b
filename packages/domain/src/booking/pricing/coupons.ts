import orderBy from 'lodash/orderBy';

import type { Fen } from '../../common/money';
import { addMs, DAY, formatChinaDate, parseChinaDate, type Instant } from '../../common/time';

export const COUPON_STATES = ['available', 'used', 'expired'] as const;
export type CouponState = (typeof COUPON_STATES)[number];

export interface CouponTerms {
  valueFen: Fen;
  minOrderFen: Fen;
}

export interface Campaign {
  enabled: boolean;
  coupons: (CouponTerms & { validDays: number })[];
}

/** A coupon lasts to the end of its last day in China. */
export function computeCouponExpiry(grantedAt: Instant, validDays: number): Instant {
  return addMs(parseChinaDate(formatChinaDate(grantedAt)), (validDays + 1) * DAY - 1);
}

/** An order's hold outlasts the date, so a coupon that expires on the road is honoured. */
export function getCouponState(
  coupon: { expiresAt: Instant; orderId: string | null },
  now: Instant,
): CouponState {
  if (coupon.orderId !== null) return 'used';
  return coupon.expiresAt < now ? 'expired' : 'available';
}

export type CouponProblem = 'coupon_used' | 'coupon_expired' | 'coupon_below_minimum';

export function findCouponProblem(
  coupon: CouponTerms & { state: CouponState },
  subtotalFen: Fen,
): CouponProblem | null {
  if (coupon.state !== 'available') return `coupon_${coupon.state}`;
  return meetsMinimumOrder(coupon, subtotalFen) ? null : 'coupon_below_minimum';
}

export function meetsMinimumOrder(coupon: CouponTerms, subtotalFen: Fen): boolean {
  return subtotalFen >= coupon.minOrderFen;
}

/** The usable coupon that saves the most. Ties go to the smaller value, then the earlier expiry. */
export function findBestCoupon<
  Coupon extends CouponTerms & { state: CouponState; expiresAt: Instant },
>(coupons: readonly Coupon[], subtotalFen: Fen): Coupon | null {
  const usableCoupons = coupons.filter((coupon) => findCouponProblem(coupon, subtotalFen) === null);
  const getSavingFen = ({ valueFen }: Coupon): Fen => Math.min(valueFen, subtotalFen);

  return (
    orderBy(usableCoupons, [getSavingFen, 'valueFen', 'expiresAt'], ['desc', 'asc', 'asc'])[0] ??
    null
  );
}
