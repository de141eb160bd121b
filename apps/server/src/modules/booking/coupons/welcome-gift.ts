import { ApiError, type Coupon, type GiftCoupon } from '@coldchain/contract';
import { computeCouponExpiry } from '@coldchain/domain';

import { runInTransaction, type ShipperContext } from '../../../platform/context';
import { getProfile, markGiftClaimed } from '../../identity';
import { getConfig } from '../config/platform-config';
import { listCoupons } from './coupons';

export async function getGift(context: ShipperContext): Promise<GiftCoupon[]> {
  const [{ giftClaimed }, { campaign }] = await Promise.all([
    getProfile(context),
    getConfig(context),
  ]);
  if (giftClaimed || !campaign.enabled) return [];

  return campaign.coupons.map(({ validDays, ...terms }) => ({
    ...terms,
    expiresAt: computeCouponExpiry(context.clock.now(), validDays),
  }));
}

export function claimGift(context: ShipperContext): Promise<Coupon[]> {
  return runInTransaction(context, async (transaction) => {
    const { db, accountId } = transaction;
    const gift = await getGift(transaction);

    if (gift.length === 0 || !(await markGiftClaimed(transaction))) {
      throw new ApiError('gift_unavailable', 'The gift is already claimed or the campaign is off');
    }

    await db
      .insertInto('coupons')
      .values(gift.map((terms) => ({ ...terms, accountId, source: 'welcome' })))
      .execute();
    return listCoupons(transaction);
  });
}
