import { findShorterStopOrder, formatYuan } from '@coldchain/domain';
import { formatNumber } from '@coldchain/presentation';
import Route from 'lucide-react-native/icons/route';
import { useMemo, type ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { useFormat } from '../../../i18n/format';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { useDraft, useUpdateDraft } from '../draft';
import { useDraftPrice } from '../draft-price';

const useStrings = defineStrings({
  saving: {
    en: 'Another stop order saves {{km}} km and {{amount}}',
    zh: '调整卸货顺序可少跑 {{km}} 公里，省 {{amount}}',
  },
  accept: { en: 'Reorder the stops', zh: '按此顺序卸货' },
});

/** The candidate order comes from straight-line distances, and its saving from two server quotes. */
export function ShorterRouteOffer(): ReactNode {
  const t = useStrings();
  const { formatRegion } = useFormat();
  const { pickup, stops } = useDraft();
  const updateDraft = useUpdateDraft();
  const reorderedStops = useMemo(
    () => pickup && findShorterStopOrder(pickup, stops),
    [pickup, stops],
  );
  const { data: currentPrice } = useDraftPrice();
  const { data: price } = useDraftPrice({ stops: reorderedStops ?? stops });
  if (!reorderedStops || !currentPrice || !price) return null;

  // Roads, or a coupon's minimum, can make the candidate the more expensive order.
  const savingKm = currentPrice.distanceKm - price.distanceKm;
  const savingFen = currentPrice.totalFen - price.totalFen;
  if (savingKm <= 0 || savingFen <= 0) return null;

  return (
    <Banner
      tone="success"
      icon={Route}
      title={t('saving', { km: formatNumber(savingKm), amount: formatYuan(savingFen) })}
      detail={reorderedStops.map(formatRegion).join(' → ')}
    >
      <Button label={t('accept')} onPress={() => updateDraft({ stops: reorderedStops })} />
    </Banner>
  );
}
