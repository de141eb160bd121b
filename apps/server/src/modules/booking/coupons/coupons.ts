import { ApiError, type Coupon } from '@coldchain/contract';
import { getCouponState, type Instant } from '@coldchain/domain';
import type { Generated, Selectable } from 'kysely';

import type { ShipperContext } from '../../../platform/context';

interface CouponsTable extends Omit<Coupon, 'id' | 'state'> {
  id: Generated<string>;
  userId: string;
  /** The order that uses the coupon. */
  orderId: string | null;
}

declare module '../../../platform/database/tables' {
  interface Tables {
    coupons: CouponsTable;
  }
}

function toCoupon(row: Selectable<CouponsTable>, now: Instant): Coupon {
  const { id, valueFen, minOrderFen, expiresAt, source } = row;
  return { id, valueFen, minOrderFen, expiresAt, source, state: getCouponState(row, now) };
}

export async function listCoupons({ db, clock, userId }: ShipperContext): Promise<Coupon[]> {
  const rows = await db
    .selectFrom('coupons')
    .selectAll()
    .where('userId', '=', userId)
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
  { db }: ShipperContext,
  couponId: string,
  orderId: string | null,
): Promise<void> {
  await db.updateTable('coupons').set({ orderId }).where('id', '=', couponId).execute();
}
