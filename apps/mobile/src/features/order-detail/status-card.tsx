import type { Order } from '@coldchain/contract';
import { hasTripEnded, isClaimActive } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { HeroCard } from '../../ui/card';
import { Caption, Heading, Text } from '../../ui/text';
import { ArrivalText, useArrivalEstimates } from '../arrivals/arrival-text';
import { StopForecast } from '../arrivals/forecast-text';
import { useClaimStrings } from '../claims/strings';
import { listCityCodes } from '../orders/order-text';
import { useStatusText } from './status-text';

export function StatusCard({ order }: { order: Order }): ReactNode {
  const terms = useTerms();
  const claimStrings = useClaimStrings();
  const { formatRoute } = useFormat();
  const currentStop = order.stops.find(({ unloadedAt }) => unloadedAt === null);
  const statusText = useStatusText(order, currentStop);
  const estimate = useArrivalEstimates(order).find(({ stopSeq }) => stopSeq === currentStop?.seq);
  // `statusText` names a stop only in transit.
  const isStopEvident = order.status === 'in_transit' || order.stops.length === 1;

  function getHeading(): string {
    if (hasTripEnded(order.status) && isClaimActive({ state: order.claimState })) {
      return claimStrings('inProgress');
    }
    if (order.closeOutcome === 'lost') return terms('lost');
    if (order.status === 'unloaded' && order.deliveryException) return terms('deliveryException');
    return terms([order.status, 'unknownStatus']);
  }

  return (
    <HeroCard>
      <Caption bold color="onBrandMuted">
        {formatRoute(listCityCodes(order))}
      </Caption>
      <Heading aria-live="polite" size="display" color="onBrand">
        {getHeading()}
      </Heading>
      <Text color="onBrandMuted">{statusText}</Text>
      {estimate && isStopEvident && <ArrivalText isOnBrand estimate={estimate} />}
      {!estimate && currentStop && isStopEvident && (
        <StopForecast isOnBrand order={order} stop={currentStop} />
      )}
    </HeroCard>
  );
}
