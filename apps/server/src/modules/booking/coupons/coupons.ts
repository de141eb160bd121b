import { ApiError, type Coupon } from '@coldchain/contract';
import { getCouponState, type Instant } from '@coldchain/domain';

import type { Context, ShipperContext } from '../../../platform/context';
import type { Row } from '../../../platform/database/tables';

function toCoupon(row: Row<'coupons'>, now: Instant): Coupon {
  const { id, valueFen, minOrderFen, expiresAt, source } = row;
  return { id, valueFen, minOrderFen, expiresAt, source, state: getCouponState(row, now) };
}

export async function listCoupons({ db, clock, accountId }: ShipperContext): Promise<Coupon[]> {
  const rows = await db
    .selectFrom('coupons')
    .selectAll()
    .where('accountId', '=', accountId)
    .orderBy('valueFen')
    .orderBy('id')
    .execute();
  return rows.map((row) => toCoupon(row, clock.now()));
}

export async function lockCoupon({ db, clock }: ShipperContext, couponId: string): Promise<Coupon> {
  const row = await db
    .selectFrom('coupons')
    .selectAll()
    .where('id', '=', couponId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Coupon ${couponId} not found`));
  return toCoupon(row, clock.now());
}

/** Marks the coupon as used by `orderId`, or releases it if `orderId` is null. */
export async function assignCoupon(
  { db }: Context,
  couponId: string,
  orderId: string | null,
): Promise<void> {
  await db.updateTable('coupons').set({ orderId }).where('id', '=', couponId).execute();
}
