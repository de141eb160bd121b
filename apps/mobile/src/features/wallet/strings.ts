import { defineStrings } from '../../i18n/define-strings';

export const useWalletStrings = defineStrings({
  wallet: { en: 'Wallet', zh: '钱包' },
  paidInMonth: { en: 'Net paid in {{month}}', zh: '{{month}}实付' },
  Statement: { en: 'Statement', zh: '月度对账' },
  Invoices: { en: 'Invoices', zh: '发票' },
  PaymentHistory: { en: 'Payments', zh: '支付记录' },
  Claims: { en: 'Claims', zh: '理赔' },
  compensationReceived: {
    en: 'Compensation received separately: {{amount}}',
    zh: '另收到赔款 {{amount}}',
  },
  unpaid: { en: 'To pay', zh: '待支付' },
  pendingTransfer: {
    en: '{{amount}} of this waits for a bank transfer',
    zh: '其中 {{amount}} 为对公转账，待确认到账',
  },
  viewOrders: { en: 'View the orders', zh: '查看运单' },
  moreOrders: { en: '{{count}} more', zh: '其余 {{count}} 单' },
  unpaidHint: {
    en: 'Unloaded by the end of this month, and still unpaid. The Excel file lists each order.',
    zh: '截至该月末已卸货、至今未支付的运单，明细见 Excel 对账单。',
  },
  coupons: { en: 'Coupons', zh: '优惠券' },

  statement: { en: 'Monthly statement', zh: '月度对账单' },
  previousMonth: { en: 'Previous month', zh: '上个月' },
  nextMonth: { en: 'Next month', zh: '下个月' },
  netPaid: { en: 'Net paid', zh: '实付' },
  payments: { en: 'Payments and refunds', zh: '收支' },
  paid: { en: 'Paid', zh: '支付' },
  refunded: { en: 'Refunded', zh: '退款' },
  compensation: { en: 'Compensation', zh: '赔款' },
  transferred: { en: 'Transferred', zh: '已汇至收款账户' },
  compensationHint: {
    en: 'Not part of the net amount paid, or of any invoice.',
    zh: '赔款不计入实付金额，也不影响开票金额。',
  },
  charges: { en: 'Orders settled this month', zh: '本月结算费用' },
  share: { en: 'Share as Excel file', zh: '分享 Excel 对账单' },
  fileName: { en: 'statement-{{month}}.xlsx', zh: '对账单-{{month}}.xlsx' },
  emptyMonth: { en: 'No payments this month', zh: '本月暂无收支' },
  netPaidHigher: {
    en: 'Net paid is {{amount}} higher, because a refund was not completed within the month.',
    zh: '实付比合计多 {{amount}}，因有退款未在当月完成。',
  },
  netPaidLower: {
    en: 'Net paid is {{amount}} lower, because of a refund that was due in an earlier month.',
    zh: '实付比合计少 {{amount}}，因当月退还了往月应退的款项。',
  },
  basisHint: {
    en: 'Payments and refunds count in the month they were made, in China time.',
    zh: '支付和退款按实际发生的月份（北京时间）入账。',
  },
});
