import type { Coupon } from '@coldchain/contract';
import { COUPON_STATES, type CouponState } from '@coldchain/domain';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';

import { useCommonStrings } from '../../i18n/common-strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChipGrid } from '../../ui/chip-grid';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { QueryPlaceholder, QueryView } from '../../ui/query-view';
import { CouponTerms } from './coupon-terms';
import { useCoupons, useGift } from './queries';
import { useCouponStrings } from './strings';

const COUPONS_PER_PAGE = 10;

function NoCouponsState({ state }: { state: CouponState }): ReactNode {
  const t = useCouponStrings();
  const giftQuery = useGift();
  if (state !== 'available') return <EmptyState icon={Ticket} title={t(`${state}Empty`)} />;
  if (!giftQuery.data) return <QueryPlaceholder query={giftQuery} />;

  const isGiftUnclaimed = giftQuery.data.length > 0;
  return <EmptyState icon={Ticket} title={t(isGiftUnclaimed ? 'claimFirst' : 'availableEmpty')} />;
}

function CouponCards({ label, coupons }: { label: string; coupons: Coupon[] }): ReactNode {
  const t = useCommonStrings();
  const [shownCount, setShownCount] = useState(COUPONS_PER_PAGE);

  return (
    <>
      <Column role="list" aria-label={label} gap="md">
        {coupons.slice(0, shownCount).map((coupon) => (
          <Card key={coupon.id} role="listitem">
            <CouponTerms coupon={coupon} isUsable={coupon.state === 'available'} />
          </Card>
        ))}
      </Column>
      {coupons.length > shownCount && (
        <Button
          variant="plain"
          label={t('showMore')}
          onPress={() => setShownCount(shownCount + COUPONS_PER_PAGE)}
        />
      )}
    </>
  );
}

export function CouponList(): ReactNode {
  const t = useCouponStrings();
  const query = useCoupons();
  const [selectedState, setSelectedState] = useState<CouponState>('available');
  // A cached empty list is no evidence that the shipper has no coupons.
  const isEmptyAfterError = query.isError && query.data?.length === 0;

  return (
    <>
      <ChipGrid
        label={t('couponState')}
        options={COUPON_STATES.map((state) => ({ value: state, label: t(state) }))}
        value={selectedState}
        onChange={setSelectedState}
      />
      <QueryView query={isEmptyAfterError ? { ...query, data: undefined } : query}>
        {(allCoupons) => {
          const coupons = allCoupons.filter(({ state }) => state === selectedState);
          if (coupons.length === 0) return <NoCouponsState state={selectedState} />;

          return <CouponCards key={selectedState} label={t(selectedState)} coupons={coupons} />;
        }}
      </QueryView>
    </>
  );
}
