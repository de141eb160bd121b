import { defineStrings } from '../../i18n/define-strings';

export const useMatchStrings = defineStrings({
  no_taker: { en: 'No carrier has accepted yet', zh: '暂无司机接单' },
  no_takerDetail: {
    en: 'It has been two hours. Offer more and we ask every carrier again, or cancel for free.',
    zh: '已等待两小时。加价后将重新通知司机，也可以免费取消。',
  },
  unknownNotice: { en: 'This order needs your attention', zh: '该运单需要您处理' },
  unknownNoticeDetail: { en: 'Update the app to see the details.', zh: '请更新应用后查看详情。' },
  no_capable_truck: { en: 'No registered truck can carry this load', zh: '暂无车辆能承运这批货物' },
  no_capable_truckDetail: {
    en: 'A higher offer will not help. Cancel and split it into smaller loads.',
    zh: '加价也无法匹配，建议取消后拆成多单发运。',
  },
  window_passed: { en: 'The pickup window has passed', zh: '提货时间已过' },
  window_passedDetail: {
    en: 'Choose a new time and we keep looking, or cancel for free.',
    zh: '重新选择时间后将继续找车，也可以免费取消。',
  },

  raise: { en: 'Raise offer', zh: '加价找车' },
  raiseBy: { en: 'Raise by', zh: '加价金额' },
  raiseInvalid: {
    en: 'Enter an amount between ¥0.01 and {{max}}',
    zh: '请输入 ¥0.01 至 {{max}} 之间的金额',
  },
  yuan: { en: 'CNY', zh: '元' },
  newTotal: { en: 'New total', zh: '加价后合计' },
  confirmRaise: { en: 'Confirm raise', zh: '确认加价' },
  raiseDone: { en: 'Offer raised. The total is now {{total}}.', zh: '已加价，合计 {{total}}。' },
  rescheduleDone: { en: 'Pickup time changed.', zh: '提货时间已更改。' },
  changeTooLate: {
    en: 'Order {{number}} changed meanwhile, so your change was not made.',
    zh: '运单 {{number}} 的状态已变化，本次修改未生效。',
  },
  reschedule: { en: 'Choose a new time', zh: '重选提货时间' },
  confirmWindow: { en: 'Confirm time', zh: '确认时间' },
});
