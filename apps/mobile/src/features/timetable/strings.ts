import { defineStrings } from '../../i18n/define-strings';

export const useTimetableStrings = defineStrings({
  departure: { en: 'Departure', zh: '班次' },
  headline: {
    en: 'Cut-off {{cutoff}} · arrives {{arrivalDay}}',
    zh: '{{cutoff}} 截单 · {{arrivalDay}}送达',
  },
  times: {
    en: 'Leaves {{departs}} · due\u00a0{{arrives}}',
    zh: '{{departs}} 发车 · {{arrives}} 送达',
  },
  cutoffAt: { en: 'Cut-off', zh: '截单时间' },
  departsAt: { en: 'Scheduled departure', zh: '计划发车' },
  arrivesAt: { en: 'Scheduled arrival', zh: '计划送达' },
  later: { en: 'Later departures', zh: '更多班次' },
  closed: { en: 'No departures on {{dates}}', zh: '{{dates}}停运' },
  slots: {
    en: 'Pickup before the cut-off (China Standard Time)',
    zh: '截单前的提货时段（北京时间）',
  },
  missed: { en: 'Too late for the cut-off on {{cutoff}}', zh: '已赶不上 {{cutoff}} 截单的班次' },
  next: { en: 'Next departure: {{headline}}\n{{times}}', zh: '下一班：{{headline}}\n{{times}}' },
});
