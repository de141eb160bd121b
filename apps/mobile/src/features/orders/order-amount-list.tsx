import { formatYuan, type Fen, type Instant } from '@coldchain/domain';
import type { FlashListRef } from '@shopify/flash-list';
import compact from 'lodash/compact';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../i18n/format';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';

interface OrderAmountLinesProps {
  order: { number: string; reference: string | null; cityCodes: string[] };
  amountFen: Fen;
  at?: Instant;
  /** Shown below the amount. */
  children?: ReactNode;
}

export function OrderAmountLines({
  order,
  amountFen,
  at,
  children,
}: OrderAmountLinesProps): ReactNode {
  const { formatDay, formatRoute } = useFormat();

  return (
    <Column fill gap="xs">
      <Row spread>
        <Text>{formatRoute(order.cityCodes)}</Text>
        <Text bold style={styles.amount}>
          {formatYuan(amountFen)}
        </Text>
      </Row>
      <Caption>{compact([order.number, at && formatDay(at), order.reference]).join(' · ')}</Caption>
      {children}
    </Column>
  );
}

interface OrderAmountListProps<Order> {
  ref?: Ref<FlashListRef<Order>>;
  header: ReactNode;
  orders: Order[] | undefined;
  renderOrder: (order: Order) => ReactNode;
}

/** Virtualized, because an invoice or a payment can hold hundreds of orders. */
export function OrderAmountList<Order extends { id: string }>({
  ref,
  header,
  orders,
  renderOrder,
}: OrderAmountListProps<Order>): ReactNode {
  return (
    <VirtualList
      ref={ref}
      data={orders}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.item}>{renderOrder(item)}</View>}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<Column gap="md">{header}</Column>}
    />
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
  content: { padding: SPACING.lg, paddingTop: SPACING.sm },
  item: { paddingTop: SPACING.sm },
});
