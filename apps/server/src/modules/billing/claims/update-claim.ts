/** What the shipper can do with a claim that she has filed. */
import { ApiError, type Claim, type ClaimAnswer, type Payee } from '@coldchain/contract';
import { countRemainingAnswers } from '@coldchain/domain';

import { runInTransaction, type ShipperContext } from '../../../platform/context';
import { lockClaim, transitionClaim } from './claim-events';
import { getClaim } from './read-claims';

export function answerClaim(
  context: ShipperContext,
  claimId: string,
  answer: ClaimAnswer,
): Promise<Claim> {
  return runInTransaction(context, async (transaction) => {
    const claim = await transitionClaim(transaction, claimId, {
      event: { type: 'answered', ...answer },
      state: 'submitted',
    });
    if (countRemainingAnswers(claim.events) < 0) {
      throw new ApiError('limit_reached', `Claim ${claimId} takes no more unrequested answers`);
    }
    return claim;
  });
}

export function withdrawClaim(context: ShipperContext, claimId: string): Promise<Claim> {
  return transitionClaim(context, claimId, { event: { type: 'withdrawn' }, state: 'withdrawn' });
}

export function setClaimPayee(
  context: ShipperContext,
  claimId: string,
  payee: Payee,
): Promise<Claim> {
  return runInTransaction(context, async (transaction) => {
    const { claim } = await lockClaim(transaction, claimId);
    if (claim.state !== 'approved') {
      throw new ApiError('conflict', `The payee cannot be set in state ${claim.state}`);
    }

    await transaction.db.updateTable('claims').set({ payee }).where('id', '=', claimId).execute();
    return getClaim(transaction, claimId);
  });
}
