import { sql } from 'kysely';
import noop from 'lodash/noop';
import { expect } from 'vitest';

import { holdLocks, queryRows, waitForBlockedQueries } from './support/database';
import { getOutcome, sharedStackTest } from './support/fixtures';

const test = sharedStackTest.extend({ db: ({ stack }, use) => use(stack.server.context.db) });

test('a transaction that ignored a failed statement does not report success', async ({ db }) => {
  const result = db
    .transaction()
    .execute((transaction) => sql`select 1 / 0`.execute(transaction).catch(noop));

  await expect(result).rejects.toThrow('rolled back');
});

test('the transaction that a deadlock aborts is reported as unavailable', async ({ stack, db }) => {
  const lockInOrder = (firstKey, secondKey) =>
    db.transaction().execute(async (transaction) => {
      await sql`select pg_advisory_xact_lock(${firstKey})`.execute(transaction);
      await sql`select pg_advisory_xact_lock_shared(0)`.execute(transaction);
      await sql`select pg_advisory_xact_lock(${secondKey})`.execute(transaction);
    });
  const releaseLocks = await holdLocks(stack, 'select pg_advisory_xact_lock(0)');

  const outcomes = Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)].map(getOutcome));
  await waitForBlockedQueries(stack, 2);
  await releaseLocks();

  expect((await outcomes).sort()).toEqual(['ok', 'unavailable']);
});

test('PostgreSQL limits how long a connection can hold locks', async ({ stack }) => {
  const rows = await queryRows(
    stack,
    `select current_setting('statement_timeout') as statement_timeout,
      current_setting('idle_in_transaction_session_timeout') as idle_timeout`,
  );

  expect(rows).toEqual([{ statementTimeout: '12s', idleTimeout: '30s' }]);
});
