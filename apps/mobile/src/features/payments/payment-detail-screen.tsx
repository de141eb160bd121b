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
import { TransferActions } from './bank-transfer/transfer-actions';
import { LateMoneyBanner, TransferInstructions } from './bank-transfer/transfer-instructions';
import { PaymentSummary } from './payment-summary';
import { usePayment } from './queries';
import { usePaymentStrings } from './strings';

type PaymentOrder = PaymentDetail['orders'][number];
type OrderNote = 'settledOtherwise' | 'removed' | 'duplicate' | 'wrong_amount';
type OrderWithNote = PaymentOrder & { note: OrderNote | null };

const useStrings = defineStrings({
  title: { en: 'Payment details', zh: '支付详情' },
  orders: { en: 'Orders in this payment', zh: '本次支付的运单' },
  payAgain: { en: 'Pay again', zh: '重新支付' },
  resume: { en: 'Resume or change method', zh: '继续支付或更换方式' },
  settledOtherwise: { en: 'Settled outside this payment.', zh: '该运单已另行结清。' },
  removed: { en: 'No longer in this payment.', zh: '已移出本次支付。' },
  duplicate: {
    en: 'Already paid, so this amount is refunded.',
    zh: '该运单此前已支付，重复款项原路退回。',
  },
  wrong_amount: {
    en: 'This did not match the amount due, so it is refunded.',
    zh: '与应付金额不符，款项原路退回。',
  },
});

/** Why `payment` does not pay for this order. */
function findOrderNote(
  payment: PaymentDetail,
  { outcome, dueFen, isPending }: PaymentOrder,
): OrderNote | null {
  if (outcome !== null) return outcome === 'settlement' ? null : outcome;
  if (dueFen === 0) return 'settledOtherwise';
  return payment.state === 'created' && !isPending ? 'removed' : null;
}

/** Those with a note come first. */
function listOrdersWithNotes(payment: PaymentDetail): OrderWithNote[] {
  const orders = payment.orders.map((order) => ({ ...order, note: findOrderNote(payment, order) }));
  return sortBy(orders, ({ note }) => note === null);
}

function PaymentOrderCard({ order }: { order: OrderWithNote }): ReactNode {
  const t = useStrings();
  const navigation = useAppNavigation();
  const { id: orderId, amountFen, note } = order;

  return (
    <TouchableCard onPress={() => navigation.push('OrderDetail', { orderId })}>
      <Row>
        <OrderAmountLines order={order} amountFen={amountFen}>
          {note && (
            <Caption bold color="warning">
              {t(note)}
            </Caption>
          )}
        </OrderAmountLines>
      </Row>
    </TouchableCard>
  );
}

function PaymentStatus({ payment }: { payment: PaymentDetail }): ReactNode {
  const paymentStrings = usePaymentStrings();
  const isTransfer = payment.provider === 'bank_transfer';
  const isPending = payment.state === 'created';
  if (isTransfer && isPending) return <TransferInstructions payment={payment} />;

  return (
    <>
      {isPending && (
        <Banner
          tone="warning"
          title={paymentStrings('pending')}
          detail={paymentStrings('pendingBatchHint')}
        />
      )}
      <Card>
        <PaymentSummary payment={payment} />
      </Card>
      {isTransfer && payment.paidFen === null && <LateMoneyBanner />}
    </>
  );
}

function PaymentActions({ payment }: { payment: PaymentDetail }): ReactNode {
  const t = useStrings();
  const navigation = useAppNavigation();
  const isPending = payment.state === 'created';
  if (isPending && payment.provider === 'bank_transfer')
    return <TransferActions payment={payment} />;

  return (
    <SubmitButton
      variant={isPending ? 'tinted' : 'filled'}
      label={t(isPending ? 'resume' : 'payAgain')}
      onPress={() => navigation.replace('UnpaidOrders', { paymentId: payment.id })}
    />
  );
}

export function PaymentDetailScreen({ route }: ScreenProps<'PaymentDetail'>): ReactNode {
  const t = useStrings();
  const query = usePayment(route.params.paymentId);
  const orders = query.data ? listOrdersWithNotes(query.data) : [];
  const hasUnpaidOrder = orders.some(({ dueFen }) => dueFen > 0);

  const header = (
    <QueryView query={query}>
      {(payment) => (
        <>
          <PaymentStatus payment={payment} />
          <Heading>{t('orders')}</Heading>
        </>
      )}
    </QueryView>
  );

  return (
    <Screen
      scrollable={false}
      title={t('title')}
      footer={query.data && hasUnpaidOrder && <PaymentActions payment={query.data} />}
    >
      <OrderAmountList
        header={header}
        orders={orders}
        renderOrder={(order) => <PaymentOrderCard order={order} />}
      />
    </Screen>
  );
}
