import { ApiError } from '@coldchain/contract';
import { ACTIVE_CLAIM_STATES, OPEN_CLAIM_STATES } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';

/** A predicate on `orders`. Literal values let the planner use the partial index. */
export const HAS_OPEN_CLAIM = sql<boolean>`exists (
  select from claims
  where claims.order_id = orders.id
    and claims.state in (${sql.join(OPEN_CLAIM_STATES.map((state) => sql.lit(state)))})
)`;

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
