import { defineStrings } from '../../i18n/define-strings';

export const usePaymentStrings = defineStrings({
  title: { en: 'Payment', zh: '支付运费' },
  amountDue: { en: 'Amount due', zh: '应付金额' },
  order: { en: 'Order {{number}}', zh: '运单 {{number}}' },
  pay: { en: 'Pay {{amount}}', zh: '支付 {{amount}}' },
  checkout: { en: 'Continue to payment', zh: '确认支付' },
  nothingDue: { en: 'Nothing to pay right now', zh: '当前无需支付' },
  pending: { en: 'Waiting for the payment result', zh: '正在等待支付结果' },
  pendingHint: {
    en: 'You will not be charged twice. To use another Alipay account, tap Pay again.',
    zh: '不会重复扣款。如需更换支付宝账号，请再次点击支付。',
  },
  declined: { en: 'The payment failed.', zh: '支付失败。' },
  expired: { en: 'The payment timed out.', zh: '支付已超时。' },
  superseded: {
    en: 'Another payment replaced this one. Nothing was charged.',
    zh: '本次支付已被另一笔支付取代，未扣款。',
  },
  wrong_amount: {
    en: 'The amount paid did not match, so it is refunded.',
    zh: '支付金额不符，款项原路退回。',
  },
  duplicate: {
    en: 'The order was already paid, so this payment is refunded.',
    zh: '运单已支付，重复款项原路退回。',
  },
});
