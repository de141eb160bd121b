import {
  DEFAULT_PAGE_SIZE,
  SETTINGS_KEY_NAME,
  type AuditEntry,
  type AuditQuery,
  type Page,
} from '@coldchain/contract';
import { sql, type RawBuilder } from 'kysely';
import compact from 'lodash/compact';

import type { Context } from '../../platform/context';
import { toPage } from '../../platform/database/rows';

const ACTOR_NAME = sql<string | null>`case actor_kind
  when 'carrier' then (select name from carriers where id = actor_id)
  when 'operations' then
    coalesce((select name from operations_keys where id = actor_id), ${SETTINGS_KEY_NAME})
end`;
const ORDER_NUMBER = sql<string | null>`(select number from orders where id = order_id)`;

function matchesKey(keyId: string): RawBuilder<boolean> {
  const comparison = keyId === SETTINGS_KEY_NAME ? sql`is null` : sql`= ${keyId}`;
  return sql`actor_kind = 'operations' and actor_id ${comparison}`;
}

function listPredicates(query: AuditQuery): RawBuilder<boolean>[] {
  const { orderId, accountId, actorKind, keyId, from, to, cursor } = query;

  return compact([
    orderId && sql<boolean>`order_id = ${orderId}`,
    accountId && sql<boolean>`account_id = ${accountId}`,
    // A literal value lets the planner use the partial indexes.
    actorKind && sql<boolean>`actor_kind = ${sql.lit(actorKind)}`,
    keyId && matchesKey(keyId),
    from && sql<boolean>`at >= ${from}`,
    to && sql<boolean>`at <= ${to}`,
    cursor !== undefined &&
      sql<boolean>`(at, seq) < ((select at from audit_entries where seq = ${cursor}), ${cursor})`,
  ]);
}

/** Sorts by `at` before `seq`, so that one index serves both the order and a time range. */
export async function listAuditEntries(
  { db }: Context,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  const { limit = DEFAULT_PAGE_SIZE } = query;
  const rows = await db
    .selectFrom('auditEntries')
    .selectAll()
    .select([ACTOR_NAME.as('actorName'), ORDER_NUMBER.as('orderNumber')])
    .where((eb) => eb.and(listPredicates(query)))
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit);
}
