/**
 * Between transactions, a pooled connection has the role `coldchain_shipper` and no `sub`, so it sees
 * no account's rows. Each transaction adds the rights of its scope, and they end with it.
 */
import type { Instant } from '@coldchain/domain';
import pg from 'pg';

import type { Actor } from '../actor';

export interface Scope {
  /** `owner` is the role that owns the tables, which bypasses row-level security. */
  access: 'owner' | { userId: string; accountId: string };
  actor: Actor;
}

/** The parameters of `SET_SCOPE_STATEMENT`. Null selects the setting's default. */
export type ScopeParameters = [
  role: string | null,
  userId: string | null,
  accountId: string | null,
  auditJson: string,
];

const SHIPPER_ROLE = 'coldchain_shipper';

/** A prepared statement that sets the scope of the current transaction, and returns no row. */
export const SET_SCOPE_STATEMENT = 'set_scope';

export const RESTRICT_SESSION_SQL = `
  set role ${SHIPPER_ROLE};
  prepare ${SET_SCOPE_STATEMENT} as select where concat(
    set_config('role', $1, true),
    set_config('jwt.sub', $2, true),
    set_config('coldchain.account_id', $3, true),
    set_config('coldchain.audit', $4, true)
  ) is null
`;

/** The audit log attributes the transaction's changes to `actor` at the time `now`. */
export function toScopeParameters({ access, actor }: Scope, now: Instant): ScopeParameters {
  const auditJson = JSON.stringify({ actor, at: now });
  if (access === 'owner') return [null, null, null, auditJson];
  return [SHIPPER_ROLE, access.userId, access.accountId, auditJson];
}

export function buildScopeSql(parameters: ScopeParameters): string {
  const literals = parameters.map((value) => (value === null ? 'null' : pg.escapeLiteral(value)));
  return `execute ${SET_SCOPE_STATEMENT}(${literals.join()})`;
}
