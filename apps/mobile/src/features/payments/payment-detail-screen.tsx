import type { PaymentDetail } from '@coldchain/contract';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Card, TouchableCard } from '../../ui/card';
import { Row } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SubmitButton } from '../../ui/submit-button';
import { Caption, Heading } from '../../ui/text';
import { OrderAmountLines, OrderAmountList } from '../orders/order-amount-list';
import { PaymentSummary } from './payment-summary';
import { usePayment } from './queries';
import { usePaymentStrings } from './strings';

type PaymentOrder = PaymentDetail['orders'][number];

const useStrings = defineStrings({
  title: { en: 'Payment details', zh: '支付详情' },
  orders: { en: 'Orders in this payment', zh: '本次支付的运单' },
  payAgain: { en: 'Pay again', zh: '重新支付' },
  resume: { en: 'Continue or change the method', zh: '继续支付或更换方式' },
  duplicate: {
    en: 'Already paid, so this amount is refunded.',
    zh: '该运单此前已支付，重复款项原路退回。',
  },
  wrong_amount: {
    en: 'This did not match the amount due, so it is refunded.',
    zh: '与应付金额不符，款项原路退回。',
  },
});

function PaymentOrderCard({ order }: { order: PaymentOrder }): ReactNode {
  const t = useStrings();
  const navigation = useAppNavigation();
  const { id: orderId, amountFen, outcome } = order;

  return (
    <TouchableCard onPress={() => navigation.push('OrderDetail', { orderId })}>
      <Row>
        <OrderAmountLines order={order} amountFen={amountFen}>
          {outcome !== null && outcome !== 'settlement' && (
            <Caption bold color="warning">
              {t(outcome)}
            </Caption>
          )}
        </OrderAmountLines>
      </Row>
    </TouchableCard>
  );
}

function PaymentHeader({ payment }: { payment: PaymentDetail }): ReactNode {
  const t = useStrings();
  const paymentStrings = usePaymentStrings();

  return (
    <>
      {payment.state === 'created' && (
        <Banner
          tone="warning"
          title={paymentStrings('pending')}
          detail={paymentStrings('pendingBatchHint')}
        />
      )}
      <Card>
        <PaymentSummary payment={payment} />
      </Card>
      <Heading>{t('orders')}</Heading>
    </>
  );
}

export function PaymentDetailScreen({
  navigation,
  route,
}: ScreenProps<'PaymentDetail'>): ReactNode {
  const { paymentId } = route.params;
  const t = useStrings();
  const query = usePayment(paymentId);
  const orders = sortBy(query.data?.orders, ({ outcome }) => outcome === 'settlement');
  const isPending = query.data?.state === 'created';
  const mayHaveUnpaidOrders = orders.some(({ outcome }) => !outcome || outcome === 'wrong_amount');

  return (
    <Screen
      scrollable={false}
      title={t('title')}
      footer={
        mayHaveUnpaidOrders && (
          <SubmitButton
            variant={isPending ? 'tinted' : 'filled'}
            label={t(isPending ? 'resume' : 'payAgain')}
            onPress={() => navigation.replace('UnpaidOrders', { paymentId })}
          />
        )
      }
    >
      <OrderAmountList
        header={
          <QueryView query={query}>{(payment) => <PaymentHeader payment={payment} />}</QueryView>
        }
        orders={orders}
        renderOrder={(order) => <PaymentOrderCard order={order} />}
      />
    </Screen>
  );
}
