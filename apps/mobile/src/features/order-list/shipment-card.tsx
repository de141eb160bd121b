import type { OrderSummary } from '@coldchain/contract';
import { formatYuan, getOrderPriceFen, isActive, PROGRESS_STATUSES } from '@coldchain/domain';
import { memo, type ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { useAppNavigation } from '../../navigation/routes';
import { TouchableCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Caption, Text } from '../../ui/text';
import { useOrderText } from '../orders/order-text';
import { RouteTitle } from '../orders/route-title';
import { StatusBadge } from '../orders/status-badge';
import { ConditionBadges } from './condition-badges';

export const ShipmentCard = memo(function ShipmentCard({
  order,
}: {
  order: OrderSummary;
}): ReactNode {
  const terms = useTerms();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormat();
  const { formatTarget } = useOrderText();
  const { status } = order;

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

      <ConditionBadges order={order} />

      <Row spread wrap>
        <Caption>{formatTarget(order)}</Caption>
        <Text bold>{formatYuan(getOrderPriceFen(order))}</Text>
      </Row>
    </TouchableCard>
  );
});
