import { defineStrings } from '../../../i18n/define-strings';

export const useBankTransferStrings = defineStrings({
  details: { en: 'Transfer details', zh: '转账信息' },
  accountName: { en: 'Account name', zh: '收款户名' },
  accountNumber: { en: 'Account number', zh: '收款账号' },
  bankName: { en: 'Bank', zh: '开户行' },
  amount: { en: 'Amount (yuan)', zh: '转账金额（元）' },
  reference: { en: 'Remark (required)', zh: '转账附言（必填）' },
  line: { en: '{{label}}: {{value}}', zh: '{{label}}：{{value}}' },
  hint: {
    en: 'We find your transfer by this remark, and tell you once the money has arrived.',
    zh: '我们凭附言核对款项，确认到账后会通知您。',
  },
  changed: { en: 'The amount was {{amount}}', zh: '金额有变，原为 {{amount}}' },
  changedDetail: {
    en: 'An order has a new price or another payment. Money that is already sent settles the orders that it covers, and we return the rest.',
    zh: '有运单已另行发起支付或调整了运费。如已汇款，到账后按运单结清，多余款项会退回。',
  },
  withdrawn: { en: 'Bank transfer is no longer offered', zh: '对公转账已停用' },
  withdrawnDetail: {
    en: 'Unless the money is already sent, cancel this transfer and pay another way.',
    zh: '如尚未汇款，请取消本次转账并改用其他支付方式。',
  },
  alreadySent: { en: 'Already sent the money?', zh: '已经汇款？' },
  alreadySentDetail: {
    en: 'Do not pay again. It settles the unpaid orders when it arrives, and we return the rest.',
    zh: '请勿重复支付。款项到账后仍会结清未付运单，多余款项会退回。',
  },
  share: { en: 'Send to your cashier', zh: '发给出纳' },
  copy: { en: 'Copy for your cashier', zh: '复制给出纳' },
  copiedName: { en: 'the transfer details', zh: '转账信息' },
  cancel: { en: 'Cancel the transfer', zh: '取消转账' },
  cancelTitle: { en: 'Cancel transfer {{reference}}?', zh: '取消转账 {{reference}}？' },
  cancelMessage: {
    en: 'Tell your cashier too. This does not call back money that is already sent.',
    zh: '请同时告知出纳。已汇出的款项不会因此撤回。',
  },
  keep: { en: 'Keep it', zh: '暂不取消' },
});
