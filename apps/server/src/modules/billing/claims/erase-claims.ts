import { ApiError } from '@coldchain/contract';
import { ACTIVE_CLAIM_STATES } from '@coldchain/domain';

import type { Context } from '../../../platform/context';

export async function assertNoActiveClaims({ db }: Context, accountId: string): Promise<void> {
  const claim = await db
    .selectFrom('claims')
    .select(['number', 'state'])
    .where('accountId', '=', accountId)
    .where('state', 'in', ACTIVE_CLAIM_STATES)
    .limit(1)
    .executeTakeFirst();
  if (claim) {
    throw new ApiError('account_has_open_claims', `Claim ${claim.number} is still ${claim.state}`);
  }
}

/** Keeps each claim's amounts, steps and transfer reference. */
export async function eraseClaimData({ db }: Context, accountId: string): Promise<void> {
  await db.deleteFrom('claimPhotos').where('accountId', '=', accountId).execute();
  await db.updateTable('claims').set({ payee: null }).where('accountId', '=', accountId).execute();
  await db
    .updateTable('claimEvents')
    .set({ text: null, photoIds: [] })
    .where('accountId', '=', accountId)
    .execute();
  await db
    .updateTable('claimEvidence')
    .set({ report: null })
    .where('accountId', '=', accountId)
    .execute();
}
