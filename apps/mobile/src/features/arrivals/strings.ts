import { defineStrings } from '../../i18n/define-strings';

export const useArrivalStrings = defineStrings({
  forecastTitle: { en: 'Arrival forecast', zh: '预计送达' },
  forecast: { en: 'Forecast delivery {{time}}', zh: '按计划预计 {{time}} 送达' },
  byPace: {
    en: "{{duration}} on the road at a truck's pace, with rests, plus loading and unloading. Traffic and weather can add to it.",
    zh: '按货车车速并含途中休息，路上约 {{duration}}，另计装卸时间。路况和天气可能造成延误。',
  },
  byTimetable: {
    en: 'By the timetable. Traffic and weather can add to it.',
    zh: '按班次时刻表预计，路况和天气可能造成延误。',
  },

  latestArrival: { en: 'Latest arrival', zh: '最晚送达时间' },
  latestArrivalHint: {
    en: 'Optional, such as before the 03:00 market',
    zh: '选填，如须赶凌晨 3 点的早市',
  },
  latestArrivalValue: { en: 'By {{time}}', zh: '{{time}} 前送达' },
  latestArrivalAtLastStop: {
    en: 'At the last stop by {{time}}',
    zh: '{{time}} 前到达最后一个卸货地',
  },
  latestArrivalUse: {
    en: 'The carrier sees this time, and we warn you if it comes into doubt.',
    zh: '承运方接单时可看到该时间，如有延误风险，我们会通知您。',
  },
  changeTime: { en: 'Change the time', zh: '修改时间' },
  arrivalDay: { en: 'Day of arrival', zh: '送达日期' },
  arrivalHour: { en: 'Hour of arrival', zh: '送达时刻' },

  earlyLoading: {
    en: 'To arrive in time, loading must start by {{loadBy}}.',
    zh: '须在 {{loadBy}} 前开始装货，才能按时送达。',
  },
  tooEarly: { en: 'Cannot arrive by {{latest}}', zh: '无法在 {{latest}} 前送达' },
  earlierPickup: {
    en: 'With this pickup, it arrives {{earliest}} at the earliest. Choose a pickup that starts by {{loadBy}}.',
    zh: '按所选提货时间，最早 {{earliest}} 送达。请改选 {{loadBy}} 前开始的提货时间。',
  },
  fasterService: {
    en: 'This departure arrives {{earliest}}. Choose an earlier one if there is one, or a dedicated vehicle that loads by {{loadBy}}.',
    zh: '该班次 {{earliest}} 送达。如有更早的班次可改选，或改用冷链专车并在 {{loadBy}} 前装货。',
  },
  laterArrival: {
    en: 'Even a dedicated vehicle with pickup now arrives {{earliest}} at the earliest.',
    zh: '即使用冷链专车立即提货，最早也要 {{earliest}} 送达。',
  },
  acceptLater: { en: 'Allow until {{time}}', zh: '改为 {{time}} 前送达' },
  lateAddress: {
    en: 'With this address, delivery is about {{time}}, after your latest arrival, {{latest}}.',
    zh: '改用该地址后预计 {{time}} 送达，晚于最晚送达时间 {{latest}}。',
  },
});
