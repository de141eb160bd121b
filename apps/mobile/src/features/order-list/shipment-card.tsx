import type { OrderSummary } from '@coldchain/contract';
import {
  formatYuan,
  getOrderPriceFen,
  type Instant,
  isActive,
  isOnBoard,
  PROGRESS_STATUSES,
} from '@coldchain/domain';
import { formatCelsius } from '@coldchain/presentation';
import Flag from 'lucide-react-native/icons/flag';
import PackageX from 'lucide-react-native/icons/package-x';
import { memo, type ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { useAppNavigation } from '../../navigation/routes';
import { Badge } from '../../ui/badge';
import { TouchableCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Caption, Text } from '../../ui/text';
import { OrderClaimBadge } from '../claims/claim-badges';
import { useLiveConditions, useSensorConditions } from '../orders/conditions';
import { useOrderText } from '../orders/order-text';
import { RouteTitle } from '../orders/route-title';
import { StatusBadge } from '../orders/status-badge';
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

export const ShipmentCard = memo(function ShipmentCard({
  order,
}: {
  order: OrderSummary;
}): ReactNode {
  const t = useOrderListStrings();
  const terms = useTerms();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormat();
  const { formatTarget } = useOrderText();
  const { status, pickedUpAt } = order;
  const isMonitored = isOnBoard(status) && pickedUpAt !== null;

  return (
    <TouchableCard onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
      <Column gap="xs">
        <Row spread>
          <Caption>{order.number}</Caption>
          <StatusBadge order={order} />
        </Row>
        {order.reference !== null && <Caption>{order.reference}</Caption>}
        <RouteTitle size="title" cityCodes={order.cityCodes} />
        <Caption>{`${formatDateTime(order.windowStart)} · ${terms(order.serviceType)}`}</Caption>
      </Column>

      {isActive(status) && (
        <ProgressBar
          completedCount={PROGRESS_STATUSES.findIndex((step) => step === status) + 1}
          totalCount={PROGRESS_STATUSES.length}
        />
      )}

      {(isMonitored || order.deliveryException || order.hasException || order.claimState) && (
        <Row wrap>
          {order.claimState && <OrderClaimBadge state={order.claimState} />}
          {order.deliveryException && (
            <Badge
              tone="danger"
              icon={PackageX}
              label={terms([order.deliveryException, 'deliveryException'])}
            />
          )}
          {isMonitored && <LiveTemperature order={order} pickedUpAt={pickedUpAt} />}
          {order.hasException && <Badge tone="danger" icon={Flag} label={t('exception')} />}
        </Row>
      )}

      <Row spread wrap>
        <Caption>{formatTarget(order)}</Caption>
        <Text bold>{formatYuan(getOrderPriceFen(order))}</Text>
      </Row>
    </TouchableCard>
  );
});
