import { defineStrings } from '../../i18n/define-strings';

export const useBookingStrings = defineStrings({
  service: { en: 'Service', zh: '服务类型' },
  route: { en: 'Pickup and drop-off', zh: '装卸货地址' },
  goods: { en: 'Goods', zh: '货物信息' },
  vehicle: { en: 'Vehicle length', zh: '车长' },
  window: { en: 'Pickup time', zh: '提货时间' },
  extras: { en: 'Extra services', zh: '增值服务' },
  coupon: { en: 'Coupon', zh: '优惠券' },
  summary: { en: 'Quote summary', zh: '确认下单' },

  progress: { en: 'Step {{number}} of {{total}}', zh: '第 {{number}} 步，共 {{total}} 步' },
  next: { en: 'Next', zh: '下一步' },
  done: { en: 'Done', zh: '完成' },
  submit: { en: 'Submit', zh: '提交运单' },
  bookAgain: { en: 'Book again', zh: '再来一单' },
  none: { en: 'None', zh: '无' },
  payLater: {
    en: 'Nothing to pay now. You pay when the goods are unloaded.',
    zh: '现在无需付款，卸货后再结算。',
  },
  booked: { en: 'Order {{number}} was submitted', zh: '运单 {{number}} 已提交' },
  notBooked: {
    en: 'This order was not booked. Submit it again.',
    zh: '本单未提交成功，请重新提交。',
  },
  unconfirmed: { en: 'Your last order is not confirmed yet', zh: '上一单的提交结果待确认' },
  unconfirmedDetail: {
    en: 'The order may have gone through. The app checks as soon as it reaches the server.',
    zh: '运单可能已经生成，连上服务器后将自动核实。',
  },
  pickupAddress: { en: 'Pickup address', zh: '装货地址' },
  dropoffAddress: { en: 'Drop-off address', zh: '卸货地址' },
});
