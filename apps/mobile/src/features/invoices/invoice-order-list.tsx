import type { InvoiceOrder } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import type { FlashListRef } from '@shopify/flash-list';
import compact from 'lodash/compact';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../i18n/format';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';

export function InvoiceOrderLines({ order }: { order: InvoiceOrder }): ReactNode {
  const { formatDay, formatRoute } = useFormat();

  return (
    <Column fill gap="xs">
      <Text>{formatRoute(order.cityCodes)}</Text>
      <Row spread>
        <Caption>
          {compact([order.number, formatDay(order.settledAt), order.reference]).join(' · ')}
        </Caption>
        <Text bold style={styles.amount}>
          {formatYuan(order.amountFen)}
        </Text>
      </Row>
    </Column>
  );
}

interface InvoiceOrderListProps {
  ref?: Ref<FlashListRef<InvoiceOrder>>;
  header: ReactNode;
  orders: InvoiceOrder[] | undefined;
  renderOrder: (order: InvoiceOrder) => ReactNode;
}

/** Virtualized, because an invoice can hold thousands of orders. */
export function InvoiceOrderList({
  ref,
  header,
  orders,
  renderOrder,
}: InvoiceOrderListProps): ReactNode {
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
