import { PAYMENT_PROVIDER_TERMS } from '@coldchain/domain';

import { defineStrings } from '../../i18n/define-strings';
import { AWAITING_TRANSFER } from '../../i18n/terms';

export const usePaymentStrings = defineStrings({
  title: { en: 'Payment', zh: '支付运费' },
  amountDue: { en: 'Amount due', zh: '应付金额' },
  paid: { en: 'Paid', zh: '已支付' },
  invoicedEarlier: {
    en: 'The invoice has {{amount}}, the price before the adjustment. Open the invoice to follow its correction.',
    zh: '发票金额为调整前的 {{amount}}，红冲进度请在发票详情中查看。',
  },
  order: { en: 'Order {{number}}', zh: '运单 {{number}}' },
  pay: { en: 'Pay {{amount}}', zh: '支付 {{amount}}' },
  checkout: { en: 'Continue to payment', zh: '确认支付' },
  getTransferDetails: { en: 'Get the transfer details', zh: '获取转账信息' },
  payOtherwise: { en: 'Pay another way', zh: '改用其他方式支付' },
  payNow: { en: 'Pay now', zh: '去支付' },
  awaitingTransfer: AWAITING_TRANSFER,
  orderCount: { en: '{{count}} orders', zh: '{{count}} 个运单' },
  orderCount_one: { en: '1 order', zh: '1 个运单' },
  method: { en: 'Payment method', zh: '支付方式' },
  ...PAYMENT_PROVIDER_TERMS,
  wechatPayUnsupported: {
    en: 'For WeChat Pay, use the app or your phone’s own browser.',
    zh: '如需微信支付，请使用手机应用或手机自带浏览器。',
  },
  nothingDue: { en: 'Nothing to pay right now', zh: '当前无需支付' },
  pending: { en: 'Waiting for the payment result', zh: '正在等待支付结果' },
  pendingHint: {
    en: 'You will not be charged twice. To use another {{provider}} account, tap Pay again.',
    zh: '不会重复扣款。如需更换{{provider}}账号，请再次点击支付。',
  },
  pendingBatchHint: {
    en: 'The result appears here. You will not be charged twice.',
    zh: '支付结果会显示在这里，不会重复扣款。',
  },
  pendingBatch: {
    en: 'This order is in a pending payment of {{count}} orders',
    zh: '该运单正在合并支付（共 {{count}} 单）',
  },
  pendingTransfer: {
    en: 'Waiting for a bank transfer. If it has been sent, do not pay again.',
    zh: '正在等待对公转账到账，如已汇款请勿重复支付。',
  },
  viewPayment: { en: 'View payment', zh: '查看支付详情' },
  declined: { en: 'The payment failed.', zh: '支付失败。' },
  cancelled: { en: 'The transfer was cancelled.', zh: '本次转账已取消。' },
  rejected: {
    en: 'The transfer was not confirmed. Reason: {{reason}}',
    zh: '转账未能确认。原因：{{reason}}',
  },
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
