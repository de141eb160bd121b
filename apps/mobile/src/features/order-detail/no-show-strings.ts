import { defineStrings } from '../../i18n/define-strings';

export const useNoShowStrings = defineStrings({
  title: { en: 'The truck missed its pickup', zh: '司机超时未提货' },
  detail: {
    en: 'The window ended at {{time}}, and no pickup has been recorded. None of these choices costs extra.',
    zh: '提货时间已于 {{time}} 结束，至今没有装货记录。换车、改时间或取消均不另收费。',
  },

  replaceVehicle: { en: 'Find another truck', zh: '重新找车' },
  replaceVehicleDetail: {
    en: '{{plate}} loses this order for good. If your goods are already on it, call the driver instead.',
    zh: '{{plate}} 将不再承运本单。如果货物已装上该车，请先联系司机。',
  },
  replaceVehicleConfirm: { en: 'Start the search', zh: '开始找车' },
  reschedule: { en: 'Same truck, new time', zh: '原车改时间' },
  rescheduleDetail: {
    en: 'We tell the carrier. If {{plate}} cannot make the new time, we look for another truck.',
    zh: '我们会通知承运方。如果 {{plate}} 无法按新时间提货，将为您重新找车。',
  },
  rescheduleConfirm: { en: 'Confirm time', zh: '确认时间' },

  searchStarted: { en: 'We are looking for another truck.', zh: '正在为您重新找车。' },
  vehicleKept: {
    en: 'Pickup time changed. {{plate}} keeps the order.',
    zh: '提货时间已更改，仍由 {{plate}} 承运。',
  },
  vehicleReplaced: {
    en: 'That truck cannot make the new time, so we are looking for another.',
    zh: '原车无法按新时间提货，正在为您重新找车。',
  },
});
