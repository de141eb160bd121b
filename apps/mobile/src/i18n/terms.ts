import { OUTCOME_TERMS, TERMS } from '@coldchain/presentation';

import { defineStrings } from './define-strings';

/** For the status of an order, payment or invoice from a newer server. */
export const UNKNOWN_STATUS = { en: 'Status updated', zh: '状态已更新' };
export const AWAITING_TRANSFER = { en: 'Awaiting confirmation', zh: '待确认到账' };

export const useTerms = defineStrings({
  ...TERMS,
  ...OUTCOME_TERMS,
  unknownStatus: UNKNOWN_STATUS,
  unknownPriceLine: { en: 'Other item', zh: '其他项目' },
});
