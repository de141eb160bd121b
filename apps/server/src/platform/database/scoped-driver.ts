import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import castArray from 'lodash/castArray';
import type pg from 'pg';

import { hasTransientSqlstate, isConnectionLost, throwUnavailable } from './errors';

const MAX_PREPARED_STATEMENTS = 1000;
const MAX_PREPARED_PARAMETERS = 40;

const statementNames = new Map<string, string>();

/** Multi-row inserts vary in length, so a query with many parameters is not prepared. */
function getStatementName({ sql, parameters }: CompiledQuery): string | undefined {
  const isReusable = parameters.length > 0 && parameters.length <= MAX_PREPARED_PARAMETERS;
  if (isReusable && !statementNames.has(sql) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(sql, `statement_${statementNames.size}`);
  }
  return statementNames.get(sql);
}

class ScopedConnection implements DatabaseConnection {
  private isInTransaction = false;
  private shouldDiscardClient = false;

  constructor(
    private readonly client: pg.PoolClient,
    private readonly getBeginSql: () => string,
  ) {}

  async beginTransaction(): Promise<void> {
    this.isInTransaction = true;
    await this.client.query(this.getBeginSql()).catch(this.rethrowError);
  }

  async endTransaction(command: 'commit' | 'rollback'): Promise<void> {
    const result = await this.client.query(command).catch(this.rethrowError);
    this.isInTransaction = false;

    // PostgreSQL answers COMMIT of an aborted transaction with ROLLBACK, not with an error.
    if (command === 'commit' && result.command === 'ROLLBACK') {
      throw new Error('The transaction was rolled back because one of its statements failed');
    }
  }

  /** A transaction that has not ended would pass its scope to the client's next user. */
  release(): void {
    this.client.release(this.shouldDiscardClient || this.isInTransaction);
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const config = {
      name: getStatementName(query),
      text: query.sql,
      values: [...query.parameters],
    };
    const reply = this.isInTransaction
      ? this.client.query(config)
      : this.runInOwnTransaction(config);
    // A text of several statements has one result for each.
    const result = castArray(await reply.catch(this.rethrowError)).at(-1);
    // Under load V8 pretenures `result.rows`, and any row left in it would need a major collection.
    const rows = result?.rows.splice(0) as Row[];
    return { rows, numAffectedRows: BigInt(result?.rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('Cursors are not supported in pipeline mode; use keyset pagination');
  }

  /** Takes one round trip, because pipeline mode sends a query without waiting for earlier replies. */
  private async runInOwnTransaction(config: pg.QueryConfig): Promise<pg.QueryResult> {
    const replies = [
      this.client.query(this.getBeginSql()),
      this.client.query(config),
      this.client.query('commit'),
    ] as const;
    // The client must not return to the pool before its last reply, even after an error.
    await Promise.allSettled(replies);
    const [, result] = await Promise.all(replies);
    return result;
  }

  private readonly rethrowError = (error: Error): never => {
    if (!hasTransientSqlstate(error) && !isConnectionLost(this.client)) throw error;

    this.shouldDiscardClient = true;
    return throwUnavailable(error);
  };
}

/**
 * A Kysely driver that runs every query in a transaction that `getBeginSql` begins. It prepares
 * statements, and reports transient failures as `unavailable`.
 */
export function createScopedDriver(pool: pg.Pool, getBeginSql: () => string): Driver {
  return {
    init: () => Promise.resolve(),
    destroy: () => pool.end(),
    acquireConnection: async () =>
      new ScopedConnection(await pool.connect().catch(throwUnavailable), getBeginSql),
    releaseConnection: (connection: ScopedConnection) => Promise.resolve(connection.release()),
    beginTransaction: (connection: ScopedConnection) => connection.beginTransaction(),
    commitTransaction: (connection: ScopedConnection) => connection.endTransaction('commit'),
    rollbackTransaction: (connection: ScopedConnection) => connection.endTransaction('rollback'),
  };
}
