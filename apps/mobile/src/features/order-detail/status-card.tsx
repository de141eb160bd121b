import type { Order } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { HeroCard } from '../../ui/card';
import { Caption, Heading, Text } from '../../ui/text';
import { ArrivalText, useArrivalEstimates } from '../arrivals/arrival-text';
import { listCityCodes } from '../orders/order-text';
import { useOrderDetailStrings } from './strings';

export function StatusCard({ order }: { order: Order }): ReactNode {
  const t = useOrderDetailStrings();
  const terms = useTerms();
  const { formatRegion, formatRoute } = useFormat();
  const [nextEstimate] = useArrivalEstimates(order);
  const nextStop = order.stops.find(({ unloadedAt }) => unloadedAt === null);

  return (
    <HeroCard>
      <Caption bold color="onBrandMuted">
        {formatRoute(listCityCodes(order))}
      </Caption>
      <Heading aria-live="polite" size="display" color="onBrand">
        {terms(order.status)}
      </Heading>
      <Text color="onBrandMuted">
        {t(order.status, { city: nextStop ? formatRegion(nextStop.address) : '' })}
      </Text>
      {nextEstimate && <ArrivalText isOnBrand estimate={nextEstimate} />}
    </HeroCard>
  );
}
