import { INVOICE_STATE_TERMS, PAYMENT_PROVIDER_TERMS, type Language } from '@coldchain/domain';
import { TERMS } from '@coldchain/presentation';
import mapValues from 'lodash/mapValues';

const STRINGS = {
  ...TERMS,
  ...INVOICE_STATE_TERMS,
  ...PAYMENT_PROVIDER_TERMS,
  ordersSheet: { en: 'Orders', zh: '运单明细' },
  ledgerSheet: { en: 'Payments', zh: '收支流水' },
  total: { en: 'Total', zh: '合计' },

  orderNumber: { en: 'Order', zh: '运单号' },
  reference: { en: 'Reference', zh: '自定义单号' },
  service: { en: 'Service', zh: '服务类型' },
  route: { en: 'Route', zh: '线路' },
  plate: { en: 'Plate', zh: '车牌号' },
  bookedBy: { en: 'Booked by', zh: '下单人' },
  settledAt: { en: 'Settled (China time)', zh: '结算时间（北京时间）' },
  price: { en: 'Price', zh: '结算金额' },
  paid: { en: 'Paid', zh: '支付' },
  refunded: { en: 'Refunded', zh: '退款' },
  net: { en: 'Net paid', zh: '实付' },
  invoiceState: { en: 'Invoice', zh: '发票状态' },
  invoiceTitle: { en: 'Invoice title', zh: '发票抬头' },
  adjustment: { en: 'Adjustment included in price', zh: '结算金额中的调整' },
  notRequested: { en: 'Not requested', zh: '未申请' },
  notInvoiceable: { en: 'Nothing to invoice', zh: '无需开票' },

  time: { en: 'Time (China time)', zh: '时间（北京时间）' },
  kind: { en: 'Type', zh: '类型' },
  payment: { en: 'Payment', zh: '支付' },
  refund: { en: 'Refund', zh: '退款' },
  amount: { en: 'Amount', zh: '金额' },
  providerRef: { en: 'Payment reference', zh: '支付单号' },
  provider: { en: 'Payment method', zh: '支付方式' },

  unpaidSheet: { en: 'Unpaid', zh: '待支付' },
  chargedAt: { en: 'Due since (China time)', zh: '应付时间（北京时间）' },
  note: { en: 'Note', zh: '备注' },
  openClaim: { en: 'Claim open', zh: '理赔中' },
  pendingTransfer: { en: 'Bank transfer awaiting confirmation', zh: '对公转账待确认到账' },
  amountDue: { en: 'Amount due', zh: '应付金额' },

  compensation: { en: 'Compensation', zh: '赔款' },
  claimNumber: { en: 'Claim', zh: '理赔单号' },
  transferReference: { en: 'Transfer reference', zh: '汇款流水号' },
};

export type Strings = Record<keyof typeof STRINGS, string>;

export function getStrings(language: Language): Strings {
  return mapValues(STRINGS, (translations) => translations[language]);
}
