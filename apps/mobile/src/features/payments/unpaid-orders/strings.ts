import { defineStrings } from '../../../i18n/define-strings';
import { AWAITING_TRANSFER } from '../../../i18n/terms';

export const useUnpaidOrderStrings = defineStrings({
  selectAll: { en: 'Select all {{count}} orders', zh: '全选（{{count}} 单）' },
  selectOldest: { en: 'Select the oldest {{count}} orders', zh: '选择最早的 {{count}} 单' },
  orderLimit: {
    en: 'One payment covers at most {{count}} orders.',
    zh: '每次最多支付 {{count}} 单。',
  },
  leftOut: {
    en: '{{count}} marked orders are not selected. Tap one to pay it too.',
    zh: '{{count}} 个带标记的运单未勾选，如需支付请手动勾选。',
  },
  leftOut_one: {
    en: 'The marked order is not selected. Tap it to pay it too.',
    zh: '1 个带标记的运单未勾选，如需支付请手动勾选。',
  },
  openClaim: { en: 'Claim open', zh: '理赔中' },
  deliveryException: { en: 'Delivery exception', zh: '签收异常' },
  pendingTransfer: AWAITING_TRANSFER,
  transferWarning: {
    en: 'A selected order waits for a bank transfer. If that has been sent, do not pay again.',
    zh: '所选运单中有正在等待对公转账的，如已汇款请勿重复支付。',
  },
  selection: { en: 'Total to pay', zh: '应付合计' },
  selectedCount: { en: '{{count}} selected', zh: '已选 {{count}} 单' },
});
