import { defineStrings } from '../../i18n/define-strings';

export const usePaymentStrings = defineStrings({
  title: { en: 'Payment', zh: '支付运费' },
  amountDue: { en: 'Amount due', zh: '应付金额' },
  paid: { en: 'Paid', zh: '已支付' },
  invoicedEarlier: {
    en: 'The invoice has {{amount}}, the price before the adjustment. Customer service can correct it.',
    zh: '发票金额为调整前的 {{amount}}，如需红冲重开请联系客服。',
  },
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
    en: 'A new payment or a new price replaced this one. Nothing was charged.',
    zh: '因重新支付或费用调整，本次支付已关闭，未扣款。',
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
