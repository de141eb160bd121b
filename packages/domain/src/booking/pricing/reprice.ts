import type { Fen } from '../../common/money';
import type { CouponTerms } from './coupons';
import { applyCoupon, computeFreightFen, type Priceable, type PriceLine } from './quote';
import type { Rates } from './rates';

type PriceableChanges = Partial<Pick<Priceable, 'distanceKm' | 'weightKg' | 'vehicleLengthM'>>;

/**
 * The first release did not store an order's rates, so `rates` can be later ones. If they do not give
 * `freightFen`, it changes in proportion to the formula, which keeps the order's price per km and tonne.
 */
function repriceFreight(
  freightFen: Fen,
  order: Priceable,
  changes: PriceableChanges,
  rates: Rates,
): Fen {
  const previousFen = computeFreightFen(order, rates);
  const changedFen = computeFreightFen({ ...order, ...changes }, rates);
  return freightFen === previousFen
    ? changedFen
    : Math.round((freightFen * changedFen) / previousFen);
}

/** Extras and raises stay. The coupon line is dropped if the new charges miss the coupon's minimum. */
export function repriceOrder(
  order: Priceable & { priceLines: PriceLine[] },
  changes: PriceableChanges,
  { rates, coupon }: { rates: Rates; coupon: CouponTerms | null },
): PriceLine[] {
  const raises = order.priceLines.filter(({ kind }) => kind === 'raise');
  const charges = order.priceLines
    .filter(({ kind }) => kind !== 'raise' && kind !== 'coupon')
    .map(({ kind, amountFen }) => ({
      kind,
      amountFen: kind === 'freight' ? repriceFreight(amountFen, order, changes, rates) : amountFen,
    }));
  return [...applyCoupon(charges, coupon), ...raises];
}

export function hasCouponLine(lines: readonly PriceLine[]): boolean {
  return lines.some(({ kind }) => kind === 'coupon');
}
