import pg from 'pg';

import { buildScopeSql, SET_SCOPE_STATEMENT, type ScopeParameters } from './scope';

type QueryCallback = (error: Error | undefined, result: pg.QueryResult) => void;

/**
 * Sends `SET_SCOPE_STATEMENT` before the query, with no Sync message between them. PostgreSQL runs
 * both in one implicit transaction, and replies once it has ended.
 */
class ScopedQuery extends pg.Query {
  constructor(
    private readonly scopeParameters: ScopeParameters,
    config: pg.QueryConfig,
    callback: QueryCallback,
  ) {
    super(config, callback);
  }

  override submit = (connection: pg.Connection): void => {
    // One write instead of three, each of which would wake the backend.
    connection.stream.cork();
    try {
      connection.bind({ statement: SET_SCOPE_STATEMENT, values: this.scopeParameters }, true);
      connection.execute({}, true);
      return pg.Query.prototype.submit.call(this, connection);
    } finally {
      connection.stream.uncork();
    }
  };
}

/** Runs `config` in a transaction of its own, which has the scope `scopeParameters`. */
export async function runScopedQuery(
  client: pg.ClientBase,
  scopeParameters: ScopeParameters,
  config: pg.QueryConfig,
): Promise<pg.QueryResult> {
  // Without `values`, `pg` uses the simple protocol, in which one text is one implicit transaction.
  if (!config.values?.length)
    return client.query(`${buildScopeSql(scopeParameters)}; ${config.text}`);

  try {
    return await new Promise((resolve, reject) => {
      const callback: QueryCallback = (error, result) => (error ? reject(error) : resolve(result));
      client.query(new ScopedQuery(scopeParameters, config, callback));
    });
  } catch (error) {
    // The original stack has only the socket's frames.
    Error.captureStackTrace(error as Error);
    throw error;
  }
}
