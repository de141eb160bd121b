import { OUTCOME_TERMS } from '@coldchain/presentation';

import { defineStrings } from '../../i18n/define-strings';

export const useMessageStrings = defineStrings({
  matched: { en: 'Truck found', zh: '司机已接单' },
  matchedBody: { en: 'A carrier has accepted your order.', zh: '承运方已接单，可查看司机和车辆。' },
  unknownType: { en: 'Order update', zh: '运单动态' },
  unknownTypeBody: { en: 'Open the order for details.', zh: '请打开运单查看详情。' },
  unmatched: { en: 'No truck yet', zh: '暂未找到车辆' },
  unmatchedBody: { en: 'Open the order to see your options.', zh: '请打开运单选择处理方式。' },
  no_show: { en: 'Pickup missed', zh: '超时未提货' },
  no_showBody: {
    en: 'No pickup has been recorded. Take another truck, set a new time or cancel.',
    zh: '至今没有装货记录，您可以重新找车、改时间或取消。',
  },
  arrival_at_risk: { en: 'Delivery may be late', zh: '可能无法按时送达' },
  arrival_at_riskBody: {
    en: 'It may miss your latest arrival, {{latest}}.',
    zh: '可能无法在 {{latest}} 前送达。',
  },
  late_pickupRisk: {
    en: 'The goods are not picked up yet, and may miss your latest arrival, {{latest}}.',
    zh: '货物尚未提走，可能无法在 {{latest}} 前送达。',
  },
  no_positionRisk: {
    en: 'The truck reports no position. If it is standing still, it will miss your latest arrival, {{latest}}.',
    zh: '车辆没有上报定位，如果仍停在原地，将无法在 {{latest}} 前送达。',
  },
  delayRisk: {
    en: 'The truck is behind schedule, and may miss your latest arrival, {{latest}}.',
    zh: '车辆进度落后，可能无法在 {{latest}} 前送达。',
  },
  departure_wait: { en: 'A long wait for the departure', zh: '提货后需等待发车' },
  departure_waitBody: {
    en: 'The next departure is over two days after the pickup. If the goods cannot wait, cancel before the pickup.',
    zh: '最近的班次在提货两天后才发车。如货物无法等待，请在提货前取消运单。',
  },
  released: { en: 'The carrier gave the order back', zh: '承运方已退单' },
  releasedBody: { en: 'The order is waiting for another truck.', zh: '运单已退回待接单。' },
  rematched: { en: 'We took the truck off this order', zh: '平台已撤下原车' },
  rematchedBody: { en: 'The order is waiting for another truck.', zh: '运单已退回待接单。' },
  cancelled: { en: 'We cancelled this order', zh: '平台已取消运单' },
  cancelledBody: { en: 'Nothing was charged.', zh: '未产生任何费用。' },
  colleague_cancelled: { en: 'A colleague cancelled this order', zh: '同事已取消运单' },
  colleague_cancelledBody: {
    en: 'No truck will come. Open the order to see who cancelled it.',
    zh: '不会再有车辆提货，取消人见运单。',
  },
  statusReason: { en: 'Reason: {{reason}}', zh: '原因：{{reason}}' },
  address_accepted: { en: 'Address changed', zh: '地址已变更' },
  address_acceptedBody: {
    en: 'The new address and its price now apply.',
    zh: '新地址及其价格已生效。',
  },
  address_declined: { en: 'New address declined', zh: '地址变更被拒绝' },
  address_declinedBody: {
    en: 'The carrier did not agree. The address and the price stay as they were.',
    zh: '承运方未同意，地址和价格保持不变。',
  },
  address_lapsed: { en: 'Address not changed', zh: '地址变更已失效' },
  address_lapsedBody: {
    en: 'The carrier did not answer in time. The address and the price stay as they were.',
    zh: '承运方未及时答复，地址和价格保持不变。',
  },
  weight_proposed: { en: 'Weight to confirm', zh: '重量待确认' },
  weight_proposedBody: {
    en: 'The carrier found a different weight. Open the order to agree or decline.',
    zh: '承运方称得的重量与运单不符，请打开运单同意或拒绝。',
  },
  weight_withdrawn: { en: 'Weight change withdrawn', zh: '重量变更已撤回' },
  weight_withdrawnBody: {
    en: 'The weight and the price stay as they were.',
    zh: '重量和价格保持不变。',
  },
  transferred: { en: 'Transferred to another truck', zh: '承运方已换车' },
  transferredBody: {
    en: 'Truck {{plate}} now has this order. The driver is {{driverName}}.',
    zh: '本单改由 {{plate}} 承运，司机：{{driverName}}。',
  },
  driver_changed: { en: 'Driver details changed', zh: '司机信息已变更' },
  driver_changedBody: {
    en: '{{driverName}} drives {{plate}}. The order has the current phone number.',
    zh: '{{plate}} 现由{{driverName}}驾驶，最新电话见运单。',
  },
  closed: { en: 'The platform closed this trip', zh: '平台已结束运输' },
  closedBody: { en: 'The order is charged {{amount}}.', zh: '本单收费 {{amount}}。' },
  deliveredClosure: {
    en: 'We confirmed the unloading, which the carrier did not report. The order is charged {{amount}}.',
    zh: '承运方未上报卸货，已由平台确认。本单收费 {{amount}}。',
  },
  lostClosure: {
    en: 'Goods were lost. The order is charged {{amount}}. Open it to make a claim.',
    zh: '货物丢失，本单收费 {{amount}}。请打开运单申请理赔。',
  },
  temperature_alert: { en: 'Temperature alert', zh: '温度告警' },
  temperature_alertBody: { en: 'Check this shipment now.', zh: '请立即查看该运单。' },
  unloaded: { en: 'Goods unloaded', zh: '卸货完成' },
  unloadedBody: {
    en: 'All stops are done and the freight is final.',
    zh: '已全部卸货，运费已确定。',
  },
  unloadedWithException: {
    en: 'A receipt reports an exception. Check it before you pay.',
    zh: '签收有异常，支付前请先核对回单。',
  },
  delivery_exception: OUTCOME_TERMS.deliveryException,
  delivery_exceptionBody: { en: 'Open the order to see the receipt.', zh: '请打开运单查看回单。' },
  paper_receipt_mailed: { en: 'Paper receipt mailed', zh: '纸质回单已寄出' },
  paper_receipt_mailedBody: {
    en: '{{courier}}, tracking number {{trackingNumber}}',
    zh: '{{courier}}，快递单号 {{trackingNumber}}',
  },
  invoice_issued: { en: 'Invoice ready', zh: '发票已开具' },
  invoice_issuedBody: { en: 'Tap to get the PDF.', zh: '点击查看电子发票。' },
  invoice_rejected: { en: 'Invoice request declined', zh: '开票申请被驳回' },
  invoice_rejectedBody: {
    en: 'Tap to see the reason.',
    zh: '点击查看驳回原因。',
  },
  invoice_reversed: { en: 'Invoice reversed', zh: '发票已红冲' },
  invoice_reversedBody: { en: 'Tap to get the red-letter invoice.', zh: '点击查看红字发票。' },
  invoice_reversal_refused: { en: 'Invoice will not be redone', zh: '发票未予红冲' },
  invoice_reversal_refusedBody: {
    en: 'It stays valid. Tap to see the reason.',
    zh: '原发票仍然有效，点击查看原因。',
  },
  invoice_email_failed: { en: 'Invoice email not sent', zh: '发票邮件发送失败' },
  invoice_email_failedBody: {
    en: 'Tap to check the address and send it again.',
    zh: '点击核对邮箱并重新发送。',
  },
  price_adjusted: { en: 'Price adjusted', zh: '费用已调整' },
  price_adjustedBody: { en: 'Open the order to see why.', zh: '请打开运单查看原因。' },
  payment_reminder: { en: 'Freight is due', zh: '运费待支付' },
  payment_reminderBody: { en: 'Open the order to pay.', zh: '请打开运单支付。' },
  booking_paused: { en: 'Booking is paused', zh: '下单已暂停' },
  booking_pausedBody: {
    en: 'Pay the overdue freight to book again.',
    zh: '付清逾期运费后即可下单。',
  },
  claim_updated: { en: 'Claim update', zh: '理赔进展' },
  claim_updatedBody: { en: 'Open the claim for details.', zh: '请打开理赔单查看详情。' },
  bank_transfer_confirmed: { en: 'Bank transfer received', zh: '对公转账已到账' },
  bank_transfer_confirmedBody: { en: 'We received your transfer.', zh: '已收到您的转账。' },
  bank_transfer_rejected: { en: 'Bank transfer not confirmed', zh: '对公转账未能确认' },
  bank_transfer_rejectedBody: { en: 'The transfer is closed.', zh: '本次转账已关闭。' },
  manualRefund: {
    en: '{{amount}} was returned by bank transfer.',
    zh: '{{amount}} 已通过银行转账退回。',
  },
  refunded: { en: 'Refund sent', zh: '已退款' },
  refundedBody: { en: 'A payment was returned to the paying account.', zh: '款项已原路退回。' },
  wrong_amountRefund: {
    en: '{{amount}} was returned to the paying account, because it did not match the amount due on {{count}} orders.',
    zh: '因 {{count}} 个运单的支付金额与应付金额不符，{{amount}} 已原路退回。',
  },
  wrong_amountRefund_one: {
    en: '{{amount}} was returned to the paying account, because it did not match the amount due.',
    zh: '因支付金额与应付金额不符，{{amount}} 已原路退回。',
  },
  adjustmentRefund: {
    en: '{{amount}} was returned to the paying account, because the prices of {{count}} orders were reduced.',
    zh: '因 {{count}} 个运单运费调减，{{amount}} 已原路退回。',
  },
  adjustmentRefund_one: {
    en: '{{amount}} was returned to the paying account, because the price was reduced.',
    zh: '因运费调减，{{amount}} 已原路退回。',
  },
  duplicateRefund: {
    en: '{{amount}} was returned to the paying account, because {{count}} orders were already paid.',
    zh: '因 {{count}} 个运单重复支付，{{amount}} 已原路退回。',
  },
  duplicateRefund_one: {
    en: '{{amount}} was returned to the paying account, because the order was already paid.',
    zh: '因运单重复支付，{{amount}} 已原路退回。',
  },
  coupon_granted: { en: 'You have a new coupon', zh: '优惠券已到账' },
  coupon_grantedBody: {
    en: '{{amount}} off · {{minimum}} · {{expiry}}',
    zh: '{{amount}} 优惠券，{{minimum}}，{{expiry}}',
  },
  account_suspended: { en: 'Account suspended', zh: '账号已被限制下单' },
  account_suspendedBody: {
    en: 'You cannot book, but your existing orders continue. Reason: {{reason}}',
    zh: '暂时无法下单，已有运单不受影响。原因：{{reason}}',
  },
  account_reinstated: { en: 'Account reinstated', zh: '账号限制已解除' },
  account_reinstatedBody: {
    en: 'Your account is no longer suspended.',
    zh: '您的账号已恢复正常。',
  },
  unknownAccountType: { en: 'Account update', zh: '账号通知' },
  unknownAccountTypeBody: {
    en: 'Update the app to read this message.',
    zh: '请更新应用后查看此消息。',
  },

  overflow: { en: '{{count}} more new messages', zh: '另有 {{count}} 条新消息' },
  overflow_one: { en: '1 more new message', zh: '另有 1 条新消息' },
  overflowBody: { en: 'Open the inbox to catch up.', zh: '打开消息中心查看。' },
  alertsChannel: { en: 'Temperature alerts', zh: '温度告警' },
  updatesChannel: { en: 'Order updates', zh: '运单动态' },

  inbox: { en: 'Inbox', zh: '消息中心' },
  inboxWithUnread: { en: 'Inbox, {{unreadCount}} unread', zh: '消息中心，{{unreadCount}} 条未读' },
  unread: { en: 'Unread', zh: '未读' },
  markRead: { en: 'Mark as read', zh: '标为已读' },
  markAllRead: { en: 'Mark all read', zh: '全部已读' },
  empty: { en: 'No messages yet', zh: '暂无消息' },
  emptyDetail: {
    en: 'News about your trucks, temperatures and invoices arrives here.',
    zh: '接单、温度告警、卸货和发票消息都会显示在这里。',
  },
});
