import type { PaymentRecord } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import filter from 'lodash/filter';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/banner';
import { ValueRow } from '../../ui/rows';

const useStrings = defineStrings({
  refunded: { en: 'Refunded {{day}}', zh: '{{day}}已退款' },
  netPaid: { en: 'Net paid', zh: '实付' },
  pending: { en: 'A refund of {{amount}} is on its way', zh: '{{amount}} 退款中' },
  failed: { en: 'A refund of {{amount}} failed', zh: '{{amount}} 退款未成功' },
  failedDetail: {
    en: 'It is still owed to you. Customer service can send it again.',
    zh: '这笔款项仍应退还给您，客服可重新发起退款。',
  },
});

/** Only a refund that succeeded changes the net amount. Renders nothing without any refund. */
export function RefundRows({ payments }: { payments: PaymentRecord[] }): ReactNode {
  const t = useStrings();
  const { formatDay } = useFormat();
  const refunds = payments.flatMap((payment) => payment.refunds ?? []);
  const succeededRefunds = filter(refunds, { state: 'succeeded' });
  const netFen = sumBy(payments, 'paidFen') - sumBy(succeededRefunds, 'amountFen');
  const pendingFen = sumBy(filter(refunds, { state: 'pending' }), 'amountFen');
  const failedFen = sumBy(payments, ({ failedRefundFen = 0 }) => failedRefundFen);

  return (
    <>
      {succeededRefunds.map(({ id, amountFen, createdAt, refundedAt }) => (
        <ValueRow
          key={id}
          label={t('refunded', { day: formatDay(refundedAt ?? createdAt) })}
          value={formatYuan(-amountFen)}
        />
      ))}
      {succeededRefunds.length > 0 && <ValueRow label={t('netPaid')} value={formatYuan(netFen)} />}
      {pendingFen > 0 && (
        <Banner tone="primary" title={t('pending', { amount: formatYuan(pendingFen) })} />
      )}
      {failedFen > 0 && (
        <Banner
          tone="warning"
          title={t('failed', { amount: formatYuan(failedFen) })}
          detail={t('failedDetail')}
        />
      )}
    </>
  );
}
