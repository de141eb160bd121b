import type { ArrivalEstimate, Order, StopEstimate } from '@coldchain/contract';
import { hasTripEnded, SECOND } from '@coldchain/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getOrderKey } from '../../api/query-cache';
import { useApi } from '../../api/services';
import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const REFRESH_INTERVAL_MS = 30 * SECOND;

const useStrings = defineStrings({
  arrival: { en: 'Delivery about {{time}}', zh: '预计 {{time}} 送达' },
  stale: { en: 'No position since {{time}}', zh: '{{time}} 后无定位' },
});

interface ArrivalTextProps {
  estimate: ArrivalEstimate;
  /** For use inside a `HeroCard`. */
  isOnBrand?: boolean;
}

export function ArrivalText({ estimate, isOnBrand }: ArrivalTextProps): ReactNode {
  const t = useStrings();
  const { formatDateTime } = useFormat();

  return (
    <Row wrap>
      <Text bold size={isOnBrand ? 'body' : 'caption'} color={isOnBrand ? 'onBrand' : 'text'}>
        {t('arrival', { time: formatDateTime(estimate.arrivalAt) })}
      </Text>
      {estimate.isPositionStale && (
        <Badge tone="warning" label={t('stale', { time: formatDateTime(estimate.positionAt) })} />
      )}
    </Row>
  );
}

/** One estimate per stop that the vehicle has not reached, in stop order. */
export function useArrivalEstimates({ id: orderId, status, stops }: Order): StopEstimate[] {
  const api = useApi();
  const isUnderway = status !== 'pending_match' && !hasTripEnded(status);

  const { data: estimates = [] } = useQuery({
    queryKey: getOrderKey(orderId, 'arrivals'),
    queryFn: () => api.listArrivalEstimates({ params: { orderId } }),
    enabled: isUnderway,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return estimates.filter(({ stopSeq }) => isUnderway && !stops[stopSeq - 1]?.arrivedAt);
}
