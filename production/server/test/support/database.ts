import pg from 'pg';

export async function connectClient(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client;
}

/** Applies `change` to a scratch database, ends its connections, runs `action`, and applies `undo`. */
async function runWithAlteredDatabase(databaseUrl, { change, undo }, action) {
  const url = new URL(databaseUrl);
  const databaseName = url.pathname.slice(1);
  url.pathname = '/postgres';
  const client = await connectClient(url.href);

  try {
    await client.query(`alter database ${databaseName} ${change}`);
    await client.query(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
      [databaseName],
    );
    return await action();
  } finally {
    await client.query(`alter database ${databaseName} ${undo}`);
    await client.end();
  }
}

export function runDuringOutage(databaseUrl, action) {
  const clauses = { change: 'allow_connections false', undo: 'allow_connections true' };
  return runWithAlteredDatabase(databaseUrl, clauses, action);
}

export function runWhileReadOnly(databaseUrl, action) {
  const clauses = { change: 'set default_transaction_read_only = on', undo: 'reset all' };
  return runWithAlteredDatabase(databaseUrl, clauses, action);
}
