import type { Coupon } from '@coldchain/contract';
import { findCouponProblem, formatYuan } from '@coldchain/domain';
import sortBy from 'lodash/sortBy';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { useIsSignedIn } from '../../../api/session';
import { defineStrings } from '../../../i18n/define-strings';
import { ChoiceCard } from '../../../ui/choice-card';
import { EmptyState } from '../../../ui/empty-state';
import { Column } from '../../../ui/layout';
import { QueryPlaceholder, QueryView } from '../../../ui/query-view';
import { Text } from '../../../ui/text';
import { CouponTerms } from '../../coupons/coupon-terms';
import { GiftLink } from '../../coupons/gift-link';
import { useCoupons, useGift } from '../../coupons/queries';
import { useCouponStrings } from '../../coupons/strings';
import { useUpdateDraft } from '../draft';
import { useDraftPrice, type DraftPrice } from '../draft-price';

const useStrings = defineStrings({
  guestTitle: { en: 'Coupons apply after you sign in', zh: '登录后可使用优惠券' },
  guestHint: {
    en: 'You sign in when you submit. New accounts get welcome coupons.',
    zh: '提交时登录，新用户可领取新人优惠券。',
  },
  noCoupon: { en: 'Do not use a coupon', zh: '不使用优惠券' },
  coupon_used: { en: 'Used on another order', zh: '已用于其他运单' },
  coupon_expired: { en: 'Expired', zh: '已过期' },
  coupon_below_minimum: {
    en: 'This order is {{shortfall}} below the minimum',
    zh: '还差 {{shortfall}} 可用',
  },
});

function CouponChoices({ coupons, price }: { coupons: Coupon[]; price: DraftPrice }): ReactNode {
  const t = useStrings();
  const updateDraft = useUpdateDraft();
  const chooseCoupon = (couponId: string | null): void =>
    updateDraft({ couponChoice: { couponId } });
  const choices = coupons.map((coupon) => ({
    coupon,
    problem: findCouponProblem(coupon, price.subtotalFen),
  }));

  return (
    <>
      {sortBy(choices, ({ problem }) => problem ?? '').map(({ coupon, problem }) => (
        <ChoiceCard
          key={coupon.id}
          isSelected={coupon.id === price.coupon?.id}
          disabled={problem !== null}
          onPress={() => chooseCoupon(coupon.id)}
        >
          <CouponTerms
            coupon={coupon}
            isUsable={problem === null}
            reason={
              problem
                ? t(problem, { shortfall: formatYuan(coupon.minOrderFen - price.subtotalFen) })
                : undefined
            }
          />
        </ChoiceCard>
      ))}
      <ChoiceCard isSelected={price.coupon === null} onPress={() => chooseCoupon(null)}>
        <Column fill>
          <Text>{t('noCoupon')}</Text>
        </Column>
      </ChoiceCard>
    </>
  );
}

export function CouponStep(): ReactNode {
  const t = useStrings();
  const couponStrings = useCouponStrings();
  const isSignedIn = useIsSignedIn();
  const couponsQuery = useCoupons();
  const giftQuery = useGift();
  const priceQuery = useDraftPrice();
  const { data: coupons = [] } = couponsQuery;

  if (!isSignedIn)
    return <EmptyState icon={Ticket} title={t('guestTitle')} detail={t('guestHint')} />;
  if (coupons.length > 0) {
    return (
      <QueryView query={priceQuery}>
        {(price) => <CouponChoices coupons={coupons} price={price} />}
      </QueryView>
    );
  }
  if (!couponsQuery.isSuccess) return <QueryPlaceholder query={couponsQuery} />;
  if (!giftQuery.isSuccess) return <QueryPlaceholder query={giftQuery} />;
  if (giftQuery.data.length > 0) return <GiftLink />;
  return <EmptyState icon={Ticket} title={couponStrings('noCoupons')} />;
}
