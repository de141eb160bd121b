import type { OrderSummary } from '@coldchain/contract';
import { isOnBoard, type Instant } from '@coldchain/domain';
import { formatCelsius } from '@coldchain/presentation';
import Flag from 'lucide-react-native/icons/flag';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactNode } from 'react';

import { useTerms } from '../../i18n/terms';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { OrderClaimBadge } from '../claims/claim-badges';
import { useLiveConditions, useSensorConditions } from '../orders/conditions';
import { useTemperatureStatus } from '../orders/temperature-status';
import { useOrderListStrings } from './strings';

function LiveTemperature({
  order,
  pickedUpAt,
}: {
  order: OrderSummary;
  pickedUpAt: Instant;
}): ReactNode {
  useLiveConditions(order.id);
  const conditions = useSensorConditions(order.id);
  const trip = { ...order, pickedUpAt };
  const { reading, label, tone, icon } = useTemperatureStatus(
    conditions ?? { latestReadings: [] },
    trip,
  );
  if (!conditions) return null;

  return (
    <Badge
      tone={tone}
      icon={icon}
      label={reading ? `${formatCelsius(reading.celsius)} ${label}` : label}
    />
  );
}

/** The order's temperature and problems. Renders nothing if it has neither. */
export function ConditionBadges({ order }: { order: OrderSummary }): ReactNode {
  const t = useOrderListStrings();
  const terms = useTerms();
  const { status, pickedUpAt, claimState, deliveryException, hasException } = order;
  const isMonitored = isOnBoard(status) && pickedUpAt !== null;
  if (!isMonitored && !deliveryException && !hasException && !claimState) return null;

  return (
    <Row wrap>
      {claimState && <OrderClaimBadge state={claimState} />}
      {deliveryException && (
        <Badge
          tone="danger"
          icon={PackageX}
          label={terms([deliveryException, 'deliveryException'])}
        />
      )}
      {isMonitored && <LiveTemperature order={order} pickedUpAt={pickedUpAt} />}
      {hasException && <Badge tone="danger" icon={Flag} label={t('exception')} />}
    </Row>
  );
}
