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

export const RESTRICT_SESSION_SQL = 'set role coldchain_shipper';

function buildSettingSql(name: string, value: string): string {
  return `set local ${name} = ${pg.escapeLiteral(value)};`;
}

function buildAccessSql(access: Scope['access']): string {
  if (access === 'owner') return 'set local role to default;';
  return (
    buildSettingSql('jwt.sub', access.userId) +
    buildSettingSql('coldchain.account_id', access.accountId)
  );
}

/** Begins a transaction whose changes the audit log attributes to `actor` at the time `now`. */
export function buildBeginSql({ access, actor }: Scope, now: Instant): string {
  const auditSql = buildSettingSql('coldchain.audit', JSON.stringify({ actor, at: now }));
  return `begin; ${buildAccessSql(access)} ${auditSql}`;
}
