import type { OrderSummary } from '@coldchain/contract';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { TouchableCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { RADII, SPACING } from '../../ui/theme';
import { StatusBadge } from '../orders/status-badge';
import { useOrderStrings } from '../orders/strings';
import { ConditionBadges } from './condition-badges';

/** The compact form of `ShipmentCard`. */
export const ShipmentRow = memo(function ShipmentRow({
  order,
}: {
  order: OrderSummary;
}): ReactNode {
  const t = useOrderStrings();
  const navigation = useAppNavigation();
  const { formatRoute } = useFormat();
  // A summary that the first release cached has no `consigneeNames`.
  const title = uniq(order.consigneeNames).join(t('listSeparator')) || order.number;

  return (
    <TouchableCard
      style={styles.row}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Row>
        <Column fill>
          <Text bold numberOfLines={1}>
            {title}
          </Text>
        </Column>
        <StatusBadge order={order} />
      </Row>
      <Row spread wrap gap="xs">
        <Caption color="text">
          {compact([formatRoute(order.cityCodes), order.plate]).join(' · ')}
        </Caption>
        <Caption numberOfLines={1}>{order.reference ?? order.number}</Caption>
      </Row>
      <ConditionBadges order={order} />
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
});
