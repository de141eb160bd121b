/** Restricts a transaction to one shipper's rows through row-level security. */
import pg from 'pg';

const STATEMENT_NAME = 'enter_shipper_scope';

/**
 * Call once on each new connection. Table owners and superusers bypass row-level security, so the
 * role changes too. The statement returns no row, and both settings end with the transaction.
 */
export async function prepareShipperScope(client: pg.ClientBase): Promise<void> {
  await client.query(`
    prepare ${STATEMENT_NAME} (text) as
    select where set_config('role', 'coldchain_shipper', true) || set_config('jwt.sub', $1, true)
      || set_config('coldchain.account_id', $1, true) = ''
  `);
}

/** The SQL that enters the scope of `userId` in an open transaction. */
export function buildShipperScopeSql(userId: string): string {
  return `execute ${STATEMENT_NAME} (${pg.escapeLiteral(userId)})`;
}

/**
 * A query that runs in the scope of `userId` outside a transaction. `submit` is the driver's interface
 * for custom queries. No Sync message separates the two statements, so they share one implicit
 * transaction, and PostgreSQL skips the second if the first fails. `callback` gets both results.
 */
export function createScopedQuery(
  userId: string,
  config: pg.QueryConfig,
  callback: (error: Error | undefined, results: pg.QueryResult | pg.QueryResult[]) => void,
): pg.Query {
  // Without this mode, a query that has no parameters would not end with Sync.
  const extendedConfig = { queryMode: 'extended', ...config };
  const query = new pg.Query(extendedConfig, callback);
  const submitQuery = query.submit.bind(query);

  query.submit = (connection) => {
    connection.bind({ statement: STATEMENT_NAME, values: [userId] }, true);
    connection.execute({}, true);
    return submitQuery(connection);
  };
  return query;
}
