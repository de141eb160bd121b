import type { Message } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';

import { defineStrings } from '../../i18n/define-strings';
import { useMessageStrings } from '../notifications/strings';

const useStrings = defineStrings({
  question: { en: 'We need more from you to decide your claim.', zh: '您的理赔需要补充材料。' },
  rejected: {
    en: 'Your claim was rejected. Tap to see the reason.',
    zh: '理赔申请被驳回，点击查看原因。',
  },
  approved: {
    en: 'Compensation of {{compensation}} is approved. Tell us which bank account to pay.',
    zh: '理赔已通过，赔款 {{compensation}}，请填写收款账户。',
  },
  transferred: {
    en: 'Compensation of {{compensation}} was sent to your bank account.',
    zh: '赔款 {{compensation}} 已汇至您的收款账户。',
  },
  reduced: {
    en: 'Your claim is approved, and the freight is reduced by {{reduction}}.',
    zh: '理赔已通过，运费调减 {{reduction}}。',
  },
});

type ClaimUpdate = NonNullable<Message['details']['claim']>;

/** Returns a function that gives the body of a `claim_updated` message. */
export function useClaimMessageText(): (claim: ClaimUpdate) => string {
  const t = useStrings();
  const messageStrings = useMessageStrings();

  return ({ state, compensationFen, freightReductionFen }) => {
    const amounts = {
      compensation: formatYuan(compensationFen),
      reduction: formatYuan(freightReductionFen),
    };
    if (state === 'information_requested') return t('question');
    if (state === 'completed') return t(compensationFen > 0 ? 'transferred' : 'reduced', amounts);
    if (state === 'approved' || state === 'rejected') return t(state, amounts);
    return messageStrings('claim_updatedBody');
  };
}
