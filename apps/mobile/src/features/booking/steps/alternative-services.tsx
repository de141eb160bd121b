import type { QuoteRequest } from '@coldchain/contract';
import {
  forecastArrivals,
  formatYuan,
  listAlternativeServices,
  type ServiceType,
} from '@coldchain/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';

import { useConfig } from '../../../api/config';
import { defineStrings } from '../../../i18n/define-strings';
import { useTerms } from '../../../i18n/terms';
import { TouchableCard } from '../../../ui/card';
import { Icon, IconTile } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { ForecastText } from '../../arrivals/forecast-text';
import { SERVICE_ICONS } from '../../orders/service-summary';
import { useUpdateDraft } from '../draft';
import { useDraftPrice } from '../draft-price';
import { useDraftValues } from '../draft-validation';

const useStrings = defineStrings({
  switchTo: { en: 'Switch to {{service}}', zh: '改用{{service}}' },
  less: { en: '{{amount}} less', zh: '省 {{amount}}' },
  more: { en: '{{amount}} more', zh: '多 {{amount}}' },
});

function AlternativeService({ serviceType }: { serviceType: ServiceType }): ReactNode {
  const t = useStrings();
  const terms = useTerms();
  const updateDraft = useUpdateDraft();
  const { data: currentPrice } = useDraftPrice();
  const { data: price } = useDraftPrice({ serviceType });
  const { window } = useDraftValues({ serviceType });
  if (!currentPrice || !price) return null;

  const savingFen = currentPrice.totalFen - price.totalFen;
  const forecast = window && forecastArrivals({ ...price, ...window }).at(-1);
  return (
    <TouchableCard onPress={() => updateDraft({ serviceType })}>
      <Row gap="md">
        <IconTile icon={SERVICE_ICONS[serviceType]} />
        <Column fill>
          <Caption>{t('switchTo', { service: terms(serviceType) })}</Caption>
          <Text bold>{formatYuan(price.totalFen)}</Text>
          {savingFen !== 0 && (
            <Caption bold color={savingFen > 0 ? 'success' : 'neutral'}>
              {t(savingFen > 0 ? 'less' : 'more', { amount: formatYuan(Math.abs(savingFen)) })}
            </Caption>
          )}
          {forecast && <ForecastText forecast={forecast} />}
        </Column>
        <Icon icon={ArrowLeftRight} color="primary" />
      </Row>
    </TouchableCard>
  );
}

/** The price of `shipment` on each other service that can carry it. */
export function AlternativeServices({ shipment }: { shipment: QuoteRequest }): ReactNode {
  return listAlternativeServices(shipment, useConfig()).map((serviceType) => (
    <AlternativeService key={serviceType} serviceType={serviceType} />
  ));
}
