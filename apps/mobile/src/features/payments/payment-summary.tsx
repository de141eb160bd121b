import type { PaymentRecord } from '@coldchain/contract';
import { formatChinaDate, formatYuan, getRefundDueFen } from '@coldchain/domain';
import { formatClockTime } from '@coldchain/presentation';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { AWAITING_TRANSFER, UNKNOWN_STATUS } from '../../i18n/terms';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { RefundRows } from './refund-rows';
import { usePaymentStrings } from './strings';

type DisplayState =
  PaymentRecord['state'] | 'refunding' | 'refundFailed' | 'closed' | 'awaitingTransfer';

const TONES: Record<DisplayState, Tone> = {
  created: 'warning',
  awaitingTransfer: 'primary',
  paid: 'success',
  failed: 'danger',
  closed: 'neutral',
  refunding: 'warning',
  refundFailed: 'warning',
  refunded: 'neutral',
};

const useStrings = defineStrings({
  created: { en: 'Pending', zh: '支付中' },
  paid: { en: 'Paid', zh: '已支付' },
  failed: { en: 'Failed', zh: '未成功' },
  closed: { en: 'Closed', zh: '已关闭' },
  awaitingTransfer: AWAITING_TRANSFER,
  unknownStatus: UNKNOWN_STATUS,
  refunding: { en: 'Refund on its way', zh: '退款中' },
  refundFailed: { en: 'Refund failed', zh: '退款未成功' },
  refunded: { en: 'Refunded', zh: '已退款' },
  refundedOn: { en: 'Returned on {{date}}', zh: '已于 {{date}} 退回' },
});

function getDisplayState(payment: PaymentRecord): DisplayState {
  if (payment.provider === 'bank_transfer' && payment.state === 'created')
    return 'awaitingTransfer';
  if (payment.failure === 'superseded' || payment.failure === 'cancelled') return 'closed';
  if (getRefundDueFen(payment) === 0) return payment.state;
  return payment.failedRefundFen ? 'refundFailed' : 'refunding';
}

/** The content of a card: a payment's amount, state, method and refunds. */
export function PaymentSummary({ payment }: { payment: PaymentRecord }): ReactNode {
  const t = useStrings();
  const paymentStrings = usePaymentStrings();
  const { orderNumber, orderCount = 1, provider, failure, refundedAt } = payment;
  const state = getDisplayState(payment);
  const time = payment.paidAt ?? payment.createdAt;
  const subject =
    orderCount > 1
      ? paymentStrings('orderCount', { count: orderCount })
      : paymentStrings('order', { number: orderNumber });

  return (
    <>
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
          <Caption>{compact([subject, provider && paymentStrings(provider)]).join(' · ')}</Caption>
          <Caption>{`${formatChinaDate(time)} ${formatClockTime(time)}`}</Caption>
        </Row>
        {failure !== null && (
          <Caption color="text">
            {paymentStrings([failure, 'declined'], { reason: payment.rejectionReason ?? '' })}
          </Caption>
        )}
        {refundedAt !== null && (
          <Caption color="text">{t('refundedOn', { date: formatChinaDate(refundedAt) })}</Caption>
        )}
      </Column>
      {state === 'paid' && <RefundRows payments={[payment]} />}
    </>
  );
}
