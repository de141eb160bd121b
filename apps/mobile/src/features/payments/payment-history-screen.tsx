import type { PaymentRecord } from '@coldchain/contract';
import { formatChinaDate, formatYuan, getRefundDueFen } from '@coldchain/domain';
import { formatClockTime } from '@coldchain/presentation';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { UNKNOWN_STATUS } from '../../i18n/terms';
import { useAppNavigation } from '../../navigation/routes';
import { Badge } from '../../ui/badge';
import { TouchableCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { usePayments } from './queries';
import { RefundRows } from './refund-rows';
import { usePaymentStrings } from './strings';

type DisplayState = PaymentRecord['state'] | 'refunding' | 'refundFailed' | 'closed';

const TONES: Record<DisplayState, Tone> = {
  created: 'warning',
  paid: 'success',
  failed: 'danger',
  closed: 'neutral',
  refunding: 'warning',
  refundFailed: 'warning',
  refunded: 'neutral',
};

const useStrings = defineStrings({
  title: { en: 'Payment history', zh: '支付记录' },
  empty: { en: 'No payments yet', zh: '暂无支付记录' },
  emptyHint: { en: 'You pay once the goods are unloaded.', zh: '货物卸货后再支付运费。' },
  created: { en: 'Pending', zh: '支付中' },
  paid: { en: 'Paid', zh: '已支付' },
  failed: { en: 'Failed', zh: '未成功' },
  closed: { en: 'Closed', zh: '已关闭' },
  unknownStatus: UNKNOWN_STATUS,
  refunding: { en: 'Refund on its way', zh: '退款中' },
  refundFailed: { en: 'Refund failed', zh: '退款未成功' },
  refunded: { en: 'Refunded', zh: '已退款' },
  refundedOn: { en: 'Returned on {{date}}', zh: '已于 {{date}} 退回' },
});

function getDisplayState(payment: PaymentRecord): DisplayState {
  if (payment.failure === 'superseded') return 'closed';
  if (getRefundDueFen(payment) === 0) return payment.state;
  return payment.failedRefundFen ? 'refundFailed' : 'refunding';
}

function PaymentCard({ payment }: { payment: PaymentRecord }): ReactNode {
  const t = useStrings();
  const paymentStrings = usePaymentStrings();
  const navigation = useAppNavigation();
  const { orderId, orderNumber, failure, refundedAt } = payment;
  const state = getDisplayState(payment);
  const time = payment.paidAt ?? payment.createdAt;

  return (
    <TouchableCard onPress={() => navigation.navigate('OrderDetail', { orderId })}>
      <Row spread wrap>
        <Text size="title" color={state === 'paid' ? 'text' : 'neutral'}>
          {formatYuan(payment.paidFen ?? payment.amountFen)}
        </Text>
        <Badge
          tone={state in TONES ? TONES[state] : 'neutral'}
          label={t([state, 'unknownStatus'])}
        />
      </Row>
      <Column gap="xs">
        <Row spread wrap>
          <Caption>{paymentStrings('order', { number: orderNumber })}</Caption>
          <Caption>{`${formatChinaDate(time)} ${formatClockTime(time)}`}</Caption>
        </Row>
        {failure !== null && (
          <Caption color="text">{paymentStrings([failure, 'declined'])}</Caption>
        )}
        {refundedAt !== null && (
          <Caption color="text">{t('refundedOn', { date: formatChinaDate(refundedAt) })}</Caption>
        )}
      </Column>
      {state === 'paid' && <RefundRows payments={[payment]} />}
    </TouchableCard>
  );
}

export function PaymentHistoryScreen(): ReactNode {
  const t = useStrings();

  return (
    <Screen scrollable={false} title={t('title')}>
      <PagedList
        query={usePayments()}
        renderItem={(payment) => <PaymentCard payment={payment} />}
        emptyState={<EmptyState icon={CreditCard} title={t('empty')} detail={t('emptyHint')} />}
      />
    </Screen>
  );
}
