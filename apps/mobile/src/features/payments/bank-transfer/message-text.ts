import type { Message } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import compact from 'lodash/compact';

import { defineStrings } from '../../../i18n/define-strings';

const useStrings = defineStrings({
  received: {
    en: 'We received {{amount}} ({{reference}}).',
    zh: '已收到 {{amount}}（{{reference}}）。',
  },
  settled: { en: 'The freight is settled.', zh: '运费已结清。' },
  unpaid: { en: '{{amount}} is still unpaid.', zh: '仍有 {{amount}} 待支付。' },
  refund: {
    en: '{{amount}} will be returned to the paying account.',
    zh: '其中 {{amount}} 将退回付款账户。',
  },
  rejected: {
    en: 'The transfer of {{amount}} ({{reference}}) is closed. Reason: {{reason}}',
    zh: '{{amount}} 的转账（{{reference}}）已关闭。原因：{{reason}}',
  },
});

export function useBankTransferText(): (
  transfer: Required<Message['details']>['bankTransfer'],
) => string {
  const t = useStrings();

  return ({ reference, amountFen, refundFen, dueFen, rejectionReason: reason }) => {
    const amount = formatYuan(amountFen);
    if (reason) return t('rejected', { amount, reference, reason });

    return compact([
      t('received', { amount, reference }),
      refundFen > 0 && t('refund', { amount: formatYuan(refundFen) }),
      dueFen > 0 ? t('unpaid', { amount: formatYuan(dueFen) }) : t('settled'),
    ]).join('\n');
  };
}
