import {
  listQuickPrices,
  type CityPair,
  type QuickPrice,
  type ServiceType,
  type TempBand,
} from '@coldchain/domain';
import { useIsFocused } from '@react-navigation/native';
import compact from 'lodash/compact';
import minBy from 'lodash/minBy';
import type { ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useServerTime } from '../../api/server-clock';
import { defineStrings } from '../../i18n/define-strings';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { useIsWithinDoubleTap } from '../../ui/double-tap';
import { Caption } from '../../ui/text';
import { EMPTY_DRAFT } from '../booking/draft';
import { useReplaceDraft } from '../booking/replace-draft';
import { SplitAdviceBanner } from '../booking/steps/split-advice-banner';
import type { SourcedDistance } from './city-distance';
import { PriceCard, UnavailableCard } from './price-cards';

const useStrings = defineStrings({
  straightLine: {
    en: 'The road distance is unavailable, so these prices are rough estimates from the straight line.',
    zh: '暂时无法获取公路里程，以下运费按直线距离粗略估算。',
  },
  assumptions: {
    en: 'Estimates from city center to city center, by weight alone, before extra services and coupons. Bulky goods can cost more. You see the exact price before you submit.',
    zh: '以上按市中心之间的里程和重量预估，不含增值服务和优惠券；轻泡货的运费可能更高。提交运单前可看到准确运费。',
  },
});

interface PriceListProps {
  cities: CityPair;
  distance: SourcedDistance;
  tempBand: TempBand;
  weightKg: number;
}

export function PriceList({ cities, distance, tempBand, weightKg }: PriceListProps): ReactNode {
  const t = useStrings();
  const navigation = useAppNavigation();
  const { replaceDraft, confirmDialog } = useReplaceDraft(() =>
    navigation.navigate('NewOrder', { step: 'route' }),
  );
  // The second half of a double tap in the city picker would land on a card.
  const isInert = useIsWithinDoubleTap(String(useIsFocused()));
  const services = listQuickPrices(
    { ...cities, distance, tempBand, weightKg },
    useConfig(),
    useServerTime(),
  );
  const prices = services.filter((service) => 'freightFen' in service);

  function listAdvantages(price: QuickPrice): ('cheapest' | 'fastest')[] {
    if (prices.length === 1) return [];
    return compact([
      price === minBy(prices, 'freightFen') && 'cheapest',
      price === minBy(prices, ({ arrival }) => arrival?.to) && 'fastest',
    ]);
  }

  function bookService(serviceType: ServiceType): void {
    replaceDraft({
      ...EMPTY_DRAFT,
      isUneditedCopy: true,
      furthestStep: 'route',
      serviceType,
      quotedCities: cities,
      tempBand,
      weightKg: String(weightKg),
    });
  }

  return (
    <>
      {distance.source === 'straightLine' && <Banner tone="warning" title={t('straightLine')} />}
      <SplitAdviceBanner weightKg={weightKg} />
      {services.map((service) =>
        'freightFen' in service ? (
          <PriceCard
            key={service.serviceType}
            price={service}
            advantages={listAdvantages(service)}
            isInert={isInert}
            onPress={() => bookService(service.serviceType)}
          />
        ) : (
          <UnavailableCard key={service.serviceType} {...service} />
        ),
      )}
      <Caption>{t('assumptions')}</Caption>
      {confirmDialog}
    </>
  );
}
