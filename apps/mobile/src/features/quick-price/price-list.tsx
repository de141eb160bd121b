import {
  listQuickPrices,
  type CityPair,
  type QuickPrice,
  type ServiceType,
  type TempBand,
} from '@coldchain/domain';
import { useIsFocused } from '@react-navigation/native';
import minBy from 'lodash/minBy';
import type { ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useServerTime } from '../../api/server-clock';
import { defineStrings } from '../../i18n/define-strings';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { useIsWithinDoubleTap } from '../../ui/double-tap';
import { Column } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { EMPTY_DRAFT } from '../booking/draft';
import { useReplaceDraft } from '../booking/replace-draft';
import { SplitAdviceBanner } from '../booking/steps/split-advice-banner';
import { useCardLayout } from './card-layout';
import type { SourcedDistance } from './city-distance';
import { PriceCard, UnavailableCard, type Advantage } from './price-cards';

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

function findAdvantage(price: QuickPrice, prices: QuickPrice[]): Advantage | null {
  if (prices.length === 1) return null;

  const isFastest = price === minBy(prices, ({ arrival }) => arrival?.to);
  if (price === minBy(prices, 'freightFen')) return isFastest ? 'cheapestAndFastest' : 'cheapest';
  return isFastest ? 'fastest' : null;
}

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
  const { hasColumns, priceSize } = useCardLayout(prices);

  function bookService(serviceType: ServiceType): void {
    replaceDraft({
      ...EMPTY_DRAFT,
      isUneditedCopy: true,
      furthestStep: 'route',
      serviceType,
      quotedCities: cities,
      tempBand,
      weightKg: String(weightKg),
      window: serviceType === 'dedicated' ? 'now' : null,
    });
  }

  return (
    <>
      {distance.source === 'straightLine' && <Banner tone="warning" title={t('straightLine')} />}
      <SplitAdviceBanner weightKg={weightKg} />
      <Column gap="sm" style={hasColumns && { flexDirection: 'row' }}>
        {services.map((service) => (
          <Column key={service.serviceType} fill={hasColumns}>
            {'freightFen' in service ? (
              <PriceCard
                price={service}
                priceSize={priceSize}
                advantage={findAdvantage(service, prices)}
                isInert={isInert}
                onPress={() => bookService(service.serviceType)}
              />
            ) : (
              <UnavailableCard {...service} />
            )}
          </Column>
        ))}
      </Column>
      <Caption>{t('assumptions')}</Caption>
      {confirmDialog}
    </>
  );
}
