import { sql } from 'kysely';
import noop from 'lodash/noop';
import { expect } from 'vitest';

import { holdLocks, queryRows, waitForBlockedQueries } from '../support/database';
import { getOutcome, sharedStackTest } from '../support/fixtures';

const INVALID_ACCOUNT_ID = '\0';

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

test('a prepared statement works on retry after a migration adds a column', async ({ db }) => {
  const selectRows = () => sql`select * from samples where id > ${0}`.execute(db);
  await sql`create table samples (id integer)`.execute(db);
  await selectRows();

  await sql`alter table samples add column name text`.execute(db);

  expect(await getOutcome(selectRows())).toBe('unavailable');
  expect(await getOutcome(selectRows())).toBe('ok');
});

test("a shipper's query does not run if entering the shipper's scope fails", async ({
  stack,
  db,
}) => {
  await sql`create table notes (text text)`.execute(db);
  const shipperDb = stack.server.context.getShipperDb(INVALID_ACCOUNT_ID);

  const insertion = sql`insert into notes values (${'unscoped'})`.execute(shipperDb);

  await expect(insertion).rejects.toThrow();
  expect(await queryRows(stack, 'select * from notes')).toEqual([]);
});

test('a connection stays usable after the scope of a query without parameters fails', async ({
  stack,
}) => {
  const shipperDb = stack.server.context.getShipperDb(INVALID_ACCOUNT_ID);
  await sql`select 1`.execute(shipperDb).catch(noop);

  expect(await queryRows(stack, 'select 1 as value')).toEqual([{ value: 1 }]);
});

test('a prepared statement works after the scope of its first use fails', async ({ stack, db }) => {
  const query = sql`select ${1}::integer as first_use`;
  await query.execute(stack.server.context.getShipperDb(INVALID_ACCOUNT_ID)).catch(noop);

  expect((await query.execute(db)).rows).toEqual([{ firstUse: 1 }]);
});

test('a single statement whose commit fails does not report success', async ({ db }) => {
  await sql`create table codes (code integer unique deferrable initially deferred)`.execute(db);

  const insertion = sql`insert into codes values (${1}), (${1})`.execute(db);

  await expect(insertion).rejects.toThrow('duplicate key');
});

test('a plain Error on a working connection is not reported as unavailable', async ({ db }) => {
  const error = new Error('Cannot serialize the parameter');
  const parameter = {
    toPostgres() {
      throw error;
    },
  };

  await expect(sql`select ${parameter}::text`.execute(db)).rejects.toBe(error);
});
