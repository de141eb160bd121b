import pg from 'pg';

export async function connectClient(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client;
}

/** Ends and refuses all connections to a scratch database while `action` runs. */
export async function runDuringOutage(databaseUrl, action) {
  const url = new URL(databaseUrl);
  const databaseName = url.pathname.slice(1);
  url.pathname = '/postgres';
  const client = await connectClient(url.href);

  try {
    await client.query(`alter database ${databaseName} allow_connections false`);
    await client.query(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
      [databaseName],
    );
    return await action();
  } finally {
    await client.query(`alter database ${databaseName} allow_connections true`);
    await client.end();
  }
}
