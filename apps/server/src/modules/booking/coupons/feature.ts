import { couponEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { listCoupons } from './coupons';
import { grantCoupons } from './grant-coupons';
import { claimGift, getGift } from './welcome-gift';

export const couponsFeature: Feature = {
  routes: defineRoutes(couponEndpoints, {
    getGift,
    claimGift,
    listCoupons,
    grantCoupons: (context, { body }) => grantCoupons(context, body),
  }),
};
