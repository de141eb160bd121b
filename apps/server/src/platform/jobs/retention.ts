import {
  ACTIVE_CLAIM_STATES,
  addMs,
  HOUR,
  MINUTE,
  STATUSES_BY_FILTER,
  toInstant,
  type Instant,
} from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';
import map from 'lodash/map';
import max from 'lodash/max';

import type { Context } from '../context';
import { isAnyOf } from '../database/rows';
import type { Tables } from '../database/tables';
import type { Task } from './task';

export const RETENTION_BATCH_SIZE = 1000;
const EPOCH = toInstant(0);

interface RetentionRule {
  /** The time from which `retentionMs` counts. It needs an index. */
  timeColumn: string;
  retentionMs: number;
  /** A row that does not match is kept at any age. */
  predicate: RawBuilder<boolean>;
}

/** True if the order is under way, unpaid or under claim, and false if `orderIdColumn` is null. */
export function hasUnfinishedOrder(orderIdColumn: string): RawBuilder<boolean> {
  return sql`exists (
    select from orders where id = ${sql.ref(orderIdColumn)}
      and (${isAnyOf('status', STATUSES_BY_FILTER.active)} or ${isAnyOf('claimState', ACTIVE_CLAIM_STATES)})
  )`;
}

/** Returns the time at which the next batch starts, or null if this was the last. */
async function deleteBatch(
  { db, clock }: Context,
  table: keyof Tables,
  rule: RetentionRule,
  fromAt: Instant,
): Promise<Instant | null> {
  const time = sql.ref<Instant>(rule.timeColumn);
  const batch = sql`
    select ctid from ${sql.table(table)}
    where ${time} between ${fromAt} and ${addMs(clock.now(), -rule.retentionMs)} and ${rule.predicate}
    order by ${time}
    limit ${sql.lit(RETENTION_BATCH_SIZE)}
    for update skip locked
  `;

  const rows = await db
    .deleteFrom(table)
    .where(sql<boolean>`ctid = any(array(${batch}))`)
    .returning(time.as('at'))
    .execute();
  return rows.length < RETENTION_BATCH_SIZE ? null : (max(map(rows, 'at')) ?? null);
}

/** A task that applies `rule` once an hour. Its cursor keeps each batch from rereading the kept rows. */
export function defineRetentionTask(table: keyof Tables, rule: RetentionRule): Task {
  let nextRunAt = EPOCH;
  let cursor: Instant | null = null;

  return {
    name: `delete-expired-${table}`,
    intervalMs: MINUTE,
    maxDutyCycle: 0.25,
    async runNext(context) {
      const now = context.clock.now();
      if (now < nextRunAt) return false;

      cursor = await deleteBatch(context, table, rule, cursor ?? EPOCH);
      if (!cursor) nextRunAt = addMs(now, HOUR);
      return cursor !== null;
    },
  };
}
