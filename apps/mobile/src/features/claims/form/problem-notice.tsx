import type { Order } from '@coldchain/contract';
import { isClaimOpen, type ClaimProblem } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { Banner } from '../../../ui/banner';
import { ClaimCard } from '../claim-card';
import { useOrderClaims } from '../queries';

const useStrings = defineStrings({
  claim_open: { en: 'This order already has an open claim.', zh: '该运单已有理赔正在处理。' },
  not_delivered: {
    en: 'You can claim once the goods are delivered or long overdue.',
    zh: '货物送达或严重超时后才能申请理赔。',
  },
  window_closed: {
    en: 'The time for a claim on this order has passed.',
    zh: '该运单已超过理赔申请期限。',
  },
  limit_used: {
    en: 'This order is already compensated up to its limit.',
    zh: '该运单的赔款已达赔付上限。',
  },
  too_many_claims: { en: 'This order cannot get another claim.', zh: '该运单不能再申请理赔。' },
});

/** Why `order` cannot get a claim, and its open claim if it has one. */
export function ProblemNotice({
  order,
  problem,
}: {
  order: Order;
  problem: ClaimProblem;
}): ReactNode {
  const t = useStrings();
  const openClaim = useOrderClaims(order).find(isClaimOpen);

  return (
    <>
      <Banner tone="warning" title={t([problem, 'too_many_claims'])} />
      {openClaim && <ClaimCard claim={openClaim} />}
    </>
  );
}
