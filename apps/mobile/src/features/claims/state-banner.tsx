import type { Claim } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { Banner } from '../../ui/banner';

const useStrings = defineStrings({
  submitted: { en: 'We are reviewing your claim', zh: '理赔正在审核' },
  submittedDetail: { en: 'You are notified of every step.', zh: '每一步进展都会通知您。' },
  question: { en: 'We need more from you', zh: '请补充材料' },
  rejected: { en: 'Your claim was rejected', zh: '理赔申请被驳回' },
  approved: { en: 'Your claim is approved', zh: '理赔已通过' },
  needsPayee: {
    en: 'Tell us which bank account should get the compensation.',
    zh: '请填写收款账户，以便汇出赔款。',
  },
  awaitsTransfer: {
    en: 'You are notified when the compensation is sent.',
    zh: '赔款汇出后会通知您。',
  },
  transferred: { en: 'The compensation was sent', zh: '赔款已汇出' },
});

/** What has happened last, and what comes next. Renders nothing for a withdrawn claim. */
export function StateBanner({ claim }: { claim: Claim }): ReactNode {
  const t = useStrings();
  const lastText = claim.events.at(-1)?.text ?? undefined;

  switch (claim.state) {
    case 'submitted':
      return <Banner tone="primary" title={t('submitted')} detail={t('submittedDetail')} />;
    case 'information_requested':
      return <Banner tone="warning" title={t('question')} detail={lastText} />;
    case 'rejected':
      return <Banner tone="danger" title={t('rejected')} detail={lastText} />;
    case 'approved': {
      const detail = t(claim.payee ? 'awaitsTransfer' : 'needsPayee');
      return <Banner tone="success" title={t('approved')} detail={detail} />;
    }
    case 'completed': {
      const title = t(claim.transferredAt ? 'transferred' : 'approved');
      return <Banner tone="success" title={title} detail={lastText} />;
    }
    case 'withdrawn':
      return null;
  }
}
