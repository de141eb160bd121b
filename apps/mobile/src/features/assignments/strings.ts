import { CLOSE_OUTCOME_TERMS, RECORD_TERMS } from '@coldchain/presentation';

import { defineStrings } from '../../i18n/define-strings';

export const useAssignmentStrings = defineStrings({
  vehicles: RECORD_TERMS.vehicles,
  since: { en: 'Since {{time}}', zh: '{{time}} 起' },
  transferred: { en: 'Transferred to truck {{plate}}', zh: '已换车：{{plate}}' },
  transferDetail: {
    en: 'It took over from {{plate}} at {{time}}.\nReason: {{reason}}',
    zh: '{{time}} 接替 {{plate}}。\n原因：{{reason}}',
  },

  ...CLOSE_OUTCOME_TERMS,
  unknownOutcome: { en: 'The platform closed this trip', zh: '平台已结束运输' },
  closureDetail: {
    en: 'Closed at {{time}}.\nReason: {{reason}}',
    zh: '处理时间：{{time}}\n原因：{{reason}}',
  },
});
