import { CompiledQuery } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

import { waitUntil } from './fixtures';

/** Query parameters take precedence over the other parts of a connection URL. */
export function overrideConnection(databaseUrl, parameters) {
  const url = new URL(databaseUrl);
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  return url.href;
}

/** Runs `statement` in a transaction that keeps its locks until the returned function is called. */
export async function holdLocks(stack, statement, values = []) {
  const client = new pg.Client(stack.server.context.settings.databaseUrl);
  // Dropping the database ends the connection of a test that failed before it released the locks.
  client.on('error', () => {});
  onTestFinished(() => client.end());

  await client.connect();
  // Without a timeout, the locks of a failed test would block its database's reset forever.
  await client.query("begin; set local idle_in_transaction_session_timeout = '90s'");
  await client.query(statement, values);
  return () => client.end();
}

export async function queryRows(stack, statement, values = []) {
  const { rows } = await stack.server.context.db.executeQuery(CompiledQuery.raw(statement, values));
  return rows;
}

export function waitForBlockedQueries(stack, expectedCount) {
  return waitUntil(async () => {
    const blockedQueries = await queryRows(
      stack,
      `select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    expect(blockedQueries.length).toBeGreaterThanOrEqual(expectedCount);
  });
}

/** Every row of every table, as sorted text. */
export async function listAllRows(stack) {
  const tables = await queryRows(
    stack,
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const selects = tables.map(
    ({ tablename }) => `select table_row::text as text from ${tablename} table_row`,
  );
  return (await queryRows(stack, selects.join(' union all '))).map(({ text }) => text).sort();
}
