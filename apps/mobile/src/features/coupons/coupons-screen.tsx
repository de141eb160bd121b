import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';
import { CouponList } from './coupon-list';
import { useCouponStrings } from './strings';

/** What a coupon's message opens. Unlike the Wallet tab, it goes on top of the current screen. */
export function CouponsScreen(): ReactNode {
  const t = useCouponStrings();

  return (
    <Screen title={t('coupons')}>
      <CouponList />
    </Screen>
  );
}
