import { defineStrings } from '../../i18n/define-strings';
import { UNKNOWN_STATUS } from '../../i18n/terms';

export const useChangeStrings = defineStrings({
  editContact: { en: 'Edit contact', zh: '修改联系人' },
  changeAddress: { en: 'Change address', zh: '变更地址' },
  actionOn: { en: '{{action}}: {{target}}', zh: '{{action}}：{{target}}' },
  contactHint: { en: 'The carrier is told at once.', zh: '保存后将立即通知承运方。' },
  contactSaved: { en: 'Contact saved.', zh: '联系人已更新。' },
  contactTooLate: {
    en: 'The contact was not changed: order {{number}} is already past that address.',
    zh: '联系人未能修改：运单 {{number}} 在该地的装卸已结束。',
  },

  seePrice: { en: 'See the new price', zh: '查看新价格' },
  backToAddress: { en: 'Back to the address', zh: '返回修改地址' },
  needsCarrier: {
    en: 'The order keeps its address and price until the carrier agrees.',
    zh: '承运方同意前，地址和价格保持不变。',
  },
  appliesAtOnce: {
    en: 'No carrier has this order yet, so the change applies at once.',
    zh: '本单尚无人接单，变更将立即生效。',
  },
  askCarrier: { en: 'Ask the carrier', zh: '提交给承运方' },
  confirmChange: { en: 'Confirm change', zh: '确认变更' },

  previousAddress: { en: 'Old address', zh: '原地址' },
  proposedAddress: { en: 'New address', zh: '新地址' },
  weight: { en: 'Weight', zh: '重量' },
  vehicleLength: { en: 'Priced length', zh: '计费车长' },
  distance: { en: 'Distance', zh: '里程' },
  difference: { en: 'Difference', zh: '差额' },
  more: { en: '{{amount}} more', zh: '多付 {{amount}}' },
  less: { en: '{{amount}} less', zh: '少付 {{amount}}' },
  samePrice: { en: 'Same price', zh: '价格不变' },
  ownRates: { en: 'Priced at the rates of your booking.', zh: '按下单时的费率计价。' },
  couponReturned: {
    en: "The new price is below the coupon's minimum, so the coupon goes back to your wallet.",
    zh: '新价格未达到优惠券使用门槛，优惠券退回钱包。',
  },
  linkRevoked: {
    en: 'Any tracking link for the old address stops working.',
    zh: '原地址的跟踪链接将失效。',
  },

  weightPending: { en: 'The carrier found a different weight', zh: '实际重量与运单不符' },
  addressPending: { en: 'Waiting for the carrier to agree', zh: '地址变更待承运方同意' },
  addressDeclined: { en: 'The carrier declined the new address', zh: '承运方拒绝了地址变更' },
  addressLapsed: { en: 'The new address was not agreed in time', zh: '地址变更未及时获得同意' },
  addressUnchanged: { en: 'The order still has the old address.', zh: '运单仍按原地址执行。' },
  review: { en: 'Review', zh: '查看并答复' },
  viewChange: { en: 'View change', zh: '查看变更' },

  accept: { en: 'Agree to {{total}}', zh: '同意，合计 {{total}}' },
  decline: { en: 'Decline', zh: '拒绝' },
  declineHint: {
    en: 'If you decline, the weight and the price stay. Before loading, the carrier can then give the order back.',
    zh: '拒绝后重量和价格不变；如尚未装货，承运方可能退单。',
  },
  withdraw: { en: 'Withdraw change', zh: '撤回变更' },
  declineReason: { en: 'Reason: {{reason}}', zh: '原因：{{reason}}' },
  answerTooLate: {
    en: 'This change had already closed. See how it ended under Changes.',
    zh: '该变更已结束，请在“变更记录”中查看结果。',
  },

  changes: { en: 'Changes', zh: '变更记录' },
  addressSubject: { en: '{{target}} address', zh: '{{target}}' },
  proposed: { en: 'Awaiting an answer', zh: '待答复' },
  accepted: { en: 'Changed', zh: '已变更' },
  declined: { en: 'Declined', zh: '已拒绝' },
  withdrawn: { en: 'Withdrawn', zh: '已撤回' },
  lapsed: { en: 'No longer applies', zh: '已失效' },
  unknownState: UNKNOWN_STATUS,

  proposedDone: { en: 'Sent to the carrier.', zh: '已提交给承运方。' },
  acceptedDone: {
    en: 'Order changed. The total is {{total}}.',
    zh: '运单已变更，合计 {{total}}。',
  },
  closedDone: { en: 'The order stays as it was.', zh: '运单保持不变。' },
});
