import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import castArray from 'lodash/castArray';
import type pg from 'pg';

import { hasTransientSqlstate, isConnectionLost, throwUnavailable } from './errors';
import { buildScopeSql, type ScopeParameters } from './scope';
import { runScopedQuery } from './scoped-query';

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
    private readonly getScopeParameters: () => ScopeParameters,
  ) {}

  async beginTransaction(): Promise<void> {
    this.isInTransaction = true;
    const scopeSql = buildScopeSql(this.getScopeParameters());
    await this.client.query(`begin; ${scopeSql}`).catch(this.rethrowError);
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
      : runScopedQuery(this.client, this.getScopeParameters(), config);
    // A text of several statements has one result for each.
    const result = castArray(await reply.catch(this.rethrowError)).at(-1);
    // Under load V8 pretenures `result.rows`, and any row left in it would need a major collection.
    const rows = result?.rows.splice(0) as Row[];
    return { rows, numAffectedRows: BigInt(result?.rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('Cursors are not supported in pipeline mode; use keyset pagination');
  }

  private readonly rethrowError = (error: Error): never => {
    if (!hasTransientSqlstate(error) && !isConnectionLost(this.client)) throw error;

    this.shouldDiscardClient = true;
    return throwUnavailable(error);
  };
}

/**
 * A Kysely driver that runs every query in a transaction with the scope of `getScopeParameters`. It
 * prepares statements, and reports transient failures as `unavailable`.
 */
export function createScopedDriver(
  pool: pg.Pool,
  getScopeParameters: () => ScopeParameters,
): Driver {
  return {
    init: () => Promise.resolve(),
    destroy: () => pool.end(),
    acquireConnection: async () =>
      new ScopedConnection(await pool.connect().catch(throwUnavailable), getScopeParameters),
    releaseConnection: (connection: ScopedConnection) => Promise.resolve(connection.release()),
    beginTransaction: (connection: ScopedConnection) => connection.beginTransaction(),
    commitTransaction: (connection: ScopedConnection) => connection.endTransaction('commit'),
    rollbackTransaction: (connection: ScopedConnection) => connection.endTransaction('rollback'),
  };
}
