import type { StartedPayment } from '@coldchain/contract';
import { formatYuan, getOrderPriceFen, listOrderActions } from '@coldchain/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Card, HeroCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import { useOrder } from '../orders/queries';
import { CheckoutControls } from './checkout-controls';
import { OrderPrice } from './order-price';
import { usePaymentStrings } from './strings';

export function PaymentScreen({ navigation, route }: ScreenProps<'Payment'>): ReactNode {
  const { orderId } = route.params;
  const t = usePaymentStrings();
  const query = useOrder(orderId);
  const isPayable = query.data !== undefined && listOrderActions(query.data).includes('pay');
  const dueFen = query.data ? getOrderPriceFen(query.data) : 0;

  function showPayment({ id: paymentId, provider }: StartedPayment): void {
    if (provider === 'bank_transfer') navigation.replace('PaymentDetail', { paymentId });
    else navigation.popTo('OrderDetail', { orderId });
  }

  return (
    <Screen
      title={t('title')}
      footer={
        isPayable && (
          <CheckoutControls orderIds={[orderId]} amountFen={dueFen} onStarted={showPayment} />
        )
      }
    >
      <QueryView query={query}>
        {(order) =>
          isPayable ? (
            <>
              {order.bankTransferStartedAt ? (
                <Banner tone="warning" title={t('pendingTransfer')} />
              ) : null}
              <HeroCard>
                <Caption bold color="onBrandMuted">
                  {t('amountDue')}
                </Caption>
                <Text size="display" color="onBrand">
                  {formatYuan(dueFen)}
                </Text>
                <Text color="onBrandMuted">{t('order', { number: order.number })}</Text>
              </HeroCard>
              <Card>
                <OrderPrice order={order} />
              </Card>
            </>
          ) : (
            <EmptyState icon={CircleCheck} title={t('nothingDue')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
