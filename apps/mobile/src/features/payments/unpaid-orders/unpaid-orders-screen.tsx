import type { PayableOrder } from '@coldchain/contract';
import { formatYuan, MAX_ORDERS_PER_PAYMENT } from '@coldchain/domain';
import difference from 'lodash/difference';
import map from 'lodash/map';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import xor from 'lodash/xor';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';

import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { Banner } from '../../../ui/banner';
import { ChoiceCard } from '../../../ui/choice-card';
import { EmptyState } from '../../../ui/empty-state';
import { Column, Row } from '../../../ui/layout';
import { QueryView } from '../../../ui/query-view';
import { Screen } from '../../../ui/screen';
import { Caption, Text } from '../../../ui/text';
import { OrderAmountList } from '../../orders/order-amount-list';
import { CheckoutControls } from '../checkout-controls';
import { usePayment, useUnpaidOrders } from '../queries';
import { usePaymentStrings } from '../strings';
import { useUnpaidOrderStrings } from './strings';
import { listOrderMarks, UnpaidOrderCard } from './unpaid-order-card';

interface SelectAllCardProps {
  orders: PayableOrder[];
  selectedCount: number;
  onChange: (orderIds: string[]) => void;
}

function SelectAllCard({ orders, selectedCount, onChange }: SelectAllCardProps): ReactNode {
  const t = useUnpaidOrderStrings();
  const count = Math.min(orders.length, MAX_ORDERS_PER_PAYMENT);
  const isOverLimit = orders.length > count;
  const isSelected = selectedCount === count;

  return (
    <ChoiceCard
      role="checkbox"
      isSelected={isSelected}
      onPress={() => onChange(isSelected ? [] : map(orders, 'id'))}
    >
      <Column fill>
        <Text bold>{t(isOverLimit ? 'selectOldest' : 'selectAll', { count })}</Text>
        {isOverLimit && <Caption>{t('orderLimit', { count })}</Caption>}
      </Column>
    </ChoiceCard>
  );
}

function SelectionFooter({ orders }: { orders: PayableOrder[] }): ReactNode {
  const t = useUnpaidOrderStrings();
  const navigation = useAppNavigation();
  const amountFen = sumBy(orders, 'chargedFen');

  return (
    <>
      {orders.some((order) => order.hasPendingTransfer) && (
        <Banner tone="warning" title={t('transferWarning')} />
      )}
      <Row spread wrap role="group" aria-label={t('selection')}>
        <Text color="neutral">{t('selectedCount', { count: orders.length })}</Text>
        <Text size="title">{formatYuan(amountFen)}</Text>
      </Row>
      <CheckoutControls
        orderIds={map(orders, 'id')}
        amountFen={amountFen}
        onStarted={({ id: paymentId }) => navigation.replace('PaymentDetail', { paymentId })}
      />
    </>
  );
}

export function UnpaidOrdersScreen({ route }: ScreenProps<'UnpaidOrders'>): ReactNode {
  const t = useUnpaidOrderStrings();
  const paymentStrings = usePaymentStrings();
  const earlierPaymentId = route.params?.paymentId;
  const earlierPayment = usePayment(earlierPaymentId).data;
  const query = useUnpaidOrders();
  const [chosenIds, setChosenIds] = useState<string[]>();

  const orders = query.data ?? [];
  const [markedOrders, unmarkedOrders] = partition(
    orders,
    (order) => listOrderMarks(order).length > 0,
  );
  const defaultIds = earlierPaymentId
    ? map(earlierPayment?.orders, 'id')
    : map(unmarkedOrders, 'id');
  const wantedIds = new Set(chosenIds ?? defaultIds);
  const selectedOrders = orders
    .filter(({ id }) => wantedIds.has(id))
    .slice(0, MAX_ORDERS_PER_PAYMENT);
  const leftOutCount = difference(markedOrders, selectedOrders).length;

  const header = (
    <>
      {orders.length === 0 && (
        <EmptyState icon={CircleCheck} title={paymentStrings('nothingDue')} />
      )}
      {orders.length > 1 && (
        <SelectAllCard
          orders={orders}
          selectedCount={selectedOrders.length}
          onChange={setChosenIds}
        />
      )}
    </>
  );
  const footer = (
    <>
      {leftOutCount > 0 && <Caption>{t('leftOut', { count: leftOutCount })}</Caption>}
      <SelectionFooter orders={selectedOrders} />
    </>
  );

  return (
    <Screen scrollable={false} title={paymentStrings('title')} footer={orders.length > 0 && footer}>
      <OrderAmountList
        header={<QueryView query={query}>{() => header}</QueryView>}
        orders={[...markedOrders, ...unmarkedOrders]}
        renderOrder={(order) => (
          <UnpaidOrderCard
            order={order}
            isSelected={selectedOrders.includes(order)}
            onPress={() => setChosenIds(xor(map(selectedOrders, 'id'), [order.id]))}
          />
        )}
      />
    </Screen>
  );
}
