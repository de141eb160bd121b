import type { Message, MessageType } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';

import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';

const useStrings = defineStrings({
  reduced: {
    en: 'Reduced by {{amount}} to {{total}}. Reason: {{reason}}',
    zh: '调减 {{amount}}，现为 {{total}}。原因：{{reason}}',
  },
  increased: {
    en: 'Increased by {{amount}} to {{total}}. Reason: {{reason}}',
    zh: '调增 {{amount}}，现为 {{total}}。原因：{{reason}}',
  },
  unpaid: {
    en: '{{amount}} is unpaid on {{count}} orders.',
    zh: '{{count}} 个运单共 {{amount}} 尚未支付。',
  },
  unpaid_one: { en: '{{amount}} is unpaid on this order.', zh: '1 个运单共 {{amount}} 尚未支付。' },
  beforePause: {
    en: '{{unpaid}} Pay by {{time}} to keep booking.',
    zh: '{{unpaid}}请在 {{time}} 前支付，逾期将暂停下单。',
  },
  duringPause: {
    en: '{{unpaid}} You can book again as soon as it is paid.',
    zh: '{{unpaid}}付清后立即恢复下单。',
  },
});

type Details = Required<Message['details']>;

interface PaymentMessageText {
  describeAdjustment: (adjustment: Details['adjustment']) => string;
  describeOverdue: (overdue: Details['overdue'], type: MessageType) => string;
}

export function usePaymentMessageText(): PaymentMessageText {
  const t = useStrings();
  const { formatDateTime } = useFormat();

  return {
    describeAdjustment: ({ amountFen, chargedFen, reason }) =>
      t(amountFen < 0 ? 'reduced' : 'increased', {
        amount: formatYuan(Math.abs(amountFen)),
        total: formatYuan(chargedFen),
        reason,
      }),
    describeOverdue({ orderCount, amountFen, pausesAt }, type) {
      const unpaid = t('unpaid', { count: orderCount, amount: formatYuan(amountFen) });
      if (type === 'booking_paused') return t('duringPause', { unpaid });
      return pausesAt ? t('beforePause', { unpaid, time: formatDateTime(pausesAt) }) : unpaid;
    },
  };
}
