import type { OrderSummary } from '@coldchain/contract';
import {
  formatCelsius,
  formatYuan,
  isActive,
  isOnBoard,
  PROGRESS_STATUSES,
  type Instant,
} from '@coldchain/domain';
import { memo, type ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { useAppNavigation } from '../../navigation/routes';
import { Badge } from '../../ui/badge';
import { TouchableCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Caption, Text } from '../../ui/text';
import { useLatestReadings, useLiveConditions } from '../orders/conditions';
import { useOrderText } from '../orders/order-text';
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
  const readings = useLatestReadings(order.id) ?? order.latestReadings;
  const { reading, label, tone, icon } = useTemperatureStatus(readings, { ...order, pickedUpAt });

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
  const { formatDateTime, formatRoute } = useFormat();
  const { formatBand } = useOrderText();
  const { status, pickedUpAt } = order;
  const details = [
    formatDateTime(order.windowStart),
    terms(order.serviceType),
    order.reference ?? order.number,
  ];

  return (
    <TouchableCard onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
      <Column gap="xs">
        <Row spread>
          <Text bold>{formatRoute(order.cityCodes)}</Text>
          <StatusBadge order={order} />
        </Row>
        <Caption>{details.join(' · ')}</Caption>
      </Column>

      {isActive(status) && (
        <ProgressBar
          completedCount={PROGRESS_STATUSES.findIndex((step) => step === status) + 1}
          totalCount={PROGRESS_STATUSES.length}
        />
      )}

      <Row spread>
        <Row wrap fill>
          {isOnBoard(status) && pickedUpAt !== null && (
            <LiveTemperature order={order} pickedUpAt={pickedUpAt} />
          )}
          <Caption>{formatBand(order.tempBand)}</Caption>
          {order.hasException && (
            <Caption bold color="danger">
              {t('exception')}
            </Caption>
          )}
        </Row>
        <Text bold>{formatYuan(order.quoteFen)}</Text>
      </Row>
    </TouchableCard>
  );
});
