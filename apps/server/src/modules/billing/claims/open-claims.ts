import { OPEN_CLAIM_STATES } from '@coldchain/domain';
import { sql } from 'kysely';

/** A predicate on `orders`. Literal values let the planner use the partial index. */
export const HAS_OPEN_CLAIM = sql<boolean>`exists (
  select from claims
  where claims.order_id = orders.id
    and claims.state in (${sql.join(OPEN_CLAIM_STATES.map((state) => sql.lit(state)))})
)`;
